import { patchChanges, type ChangePatch } from '../../edits/changes';
import type { EditContext } from '../../edits/edit';
import { saveRecord } from '../../edits/recordEdits';
import type { Production, Station } from '../../production/schema';

/** What one tap on the board does. `label` is for the button, and `description` for the undo history. */
export type Fix = { label: string; description: string; patches: ChangePatch[]; station?: Station };

export function applyFix(
  production: Production,
  { patches, station }: Fix,
  context: EditContext,
): Production {
  const patched = patchChanges(production, patches, context);
  return station ? saveRecord(patched, 'station', station, context) : patched;
}
