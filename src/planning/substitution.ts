import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { saveRecord } from '../edits/recordEdits';
import { createRecordResolver } from '../edits/recordResolver';
import { replaceTeam } from '../edits/teams';
import { findRecord, listChangesUsing } from '../production/records';
import type { Production } from '../production/schema';
import { ValidationError } from '../production/validationError';

/**
 * Gives the changes and steps of the dresser `absentId` to the dresser `substituteName`, who is created if
 * need be, and marks the absent one out. This can create conflicts. Throws ValidationError if the substitute is out.
 */
export function substituteDresser(
  production: Production,
  absentId: string,
  substituteName: string,
  context: EditContext,
): Production {
  const absent = findRecord(production, 'dresser', absentId);
  if (!absent) return production;
  const resolver = createRecordResolver(production, context);
  const substituteId = resolver.resolveId('dresser', substituteName);
  if (substituteId === absentId || findRecord(production, 'dresser', substituteId)?.isOut)
    throw new ValidationError(`${substituteName} is out. Choose someone else.`);
  const patches = listChangesUsing(production, 'dresser', absentId).map((change) =>
    replaceTeam(change, [...new Set(change.dresserIds.map((id) => (id === absentId ? substituteId : id)))]),
  );
  const substituted = patchChanges(resolver.getProduction(), patches, context);
  return saveRecord(substituted, 'dresser', { ...absent, isOut: true }, context);
}
