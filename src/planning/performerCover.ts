import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { createRecordResolver } from '../edits/recordResolver';
import { joinParts, truncateText } from '../format/text';
import { MAX_LENGTH } from '../production/limits';
import { findRecord, findRecordByName, getUniqueNameKey, listChangesUsing } from '../production/records';
import type { Look, Production } from '../production/schema';
import { ValidationError } from '../production/validationError';

/** Counts the changes of the performer called `name`, who need not exist yet. */
export function countOwnChanges(production: Production, name: string): number {
  const performer = findRecordByName(production.performers, name);
  return performer ? listChangesUsing(production, 'performer', performer.id).length : 0;
}

/** A look is numbered if its new performer keeps another of the same name. */
function transferLooks(
  looks: readonly Look[],
  coverIdsByPerformerId: ReadonlyMap<string | null, string>,
): Look[] {
  const takenKeys = new Set(
    looks.filter((look) => !coverIdsByPerformerId.has(look.performerId)).map(getUniqueNameKey),
  );
  return looks.map((look) => {
    const performerId = coverIdsByPerformerId.get(look.performerId);
    if (performerId === undefined) return look;
    const transferred = { ...look, performerId };
    for (let number = 2; takenKeys.has(getUniqueNameKey(transferred)); number += 1) {
      const suffix = ` (${number})`;
      transferred.name = truncateText(look.name, MAX_LENGTH.name - suffix.length) + suffix;
    }
    takenKeys.add(getUniqueNameKey(transferred));
    return transferred;
  });
}

/** Each performer of `chainIds` takes the role of the one before. The last keeps their own if they have changes. */
function transferRoles(production: Production, chainIds: readonly string[]): Production['performers'] {
  return production.performers.map((performer) => {
    const chainIndex = chainIds.indexOf(performer.id);
    if (chainIndex < 1) return performer;
    const keepsOwnRole = performer.id === chainIds.at(-1) && countOwnChanges(production, performer.name) > 0;
    const coveredRole = findRecord(production, 'performer', chainIds[chainIndex - 1])?.role;
    const role = joinParts([keepsOwnRole && performer.role, coveredRole], ', ');
    return { ...performer, role: truncateText(role, MAX_LENGTH.role) };
  });
}

/**
 * Removes the performer `absentId`. The first of `coverNames` takes over their changes and looks, and each
 * later one those of the cover before. The last keeps any of their own. A new name creates a performer.
 * Throws ValidationError if anyone is named twice.
 */
export function coverPerformer(
  production: Production,
  absentId: string,
  coverNames: readonly string[],
  context: EditContext,
): Production {
  const resolver = createRecordResolver(production, context);
  const chainIds = [absentId];
  for (const name of coverNames) {
    const id = resolver.resolveId('performer', name);
    if (chainIds.includes(id))
      throw new ValidationError(
        `${name} is ${id === absentId ? 'out' : 'already covering'}. Choose someone else.`,
      );
    chainIds.push(id);
  }
  const coverIdsByPerformerId = new Map<string | null, string>(
    chainIds.slice(1).map((coverId, index) => [chainIds[index], coverId]),
  );
  const patches = production.changes.flatMap(({ id, performerId }) => {
    const coverId = coverIdsByPerformerId.get(performerId);
    return coverId === undefined ? [] : { id, performerId: coverId, isUnrehearsed: true };
  });
  // The tries timed another performer.
  const changes = production.changes.map((change) =>
    coverIdsByPerformerId.has(change.performerId) ? { ...change, attempts: [] } : change,
  );
  const performers = transferRoles(resolver.getProduction(), chainIds).filter(({ id }) => id !== absentId);
  const looks = transferLooks(production.looks, coverIdsByPerformerId);
  return patchChanges({ ...production, performers, looks, changes }, patches, context);
}
