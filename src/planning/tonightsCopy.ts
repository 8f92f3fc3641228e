import { format } from 'date-fns/format';
import type { Edit, EditContext } from '../edits/edit';
import { createDistinctTitle } from '../edits/productions';
import type { Production } from '../production/schema';

/** `absentName` is the dresser or performer who is out, or empty. */
type CopyOptions = { edit: Edit; absentName: string; existingTitles: readonly string[] };

/**
 * Returns a new production: `production` after `edit`, under a dated title that says who is out.
 * Records and changes keep their ids, so the revision log of `production` applies to the copy too.
 */
export function createTonightsCopy(
  production: Production,
  { edit, absentName, existingTitles }: CopyOptions,
  context: EditContext,
): Production {
  const note = `${format(new Date(context.now), 'd MMM')}, ${absentName ? `without ${absentName}` : 'new plan'}`;
  const title = createDistinctTitle(production.title, note, existingTitles);
  return {
    ...edit(production, context),
    id: context.createId(),
    title,
    createdAt: context.now,
    updatedAt: context.now,
    lastBackupAt: null,
  };
}
