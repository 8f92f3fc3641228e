import { sumBy } from 'es-toolkit/math';
import type { Sheet } from './sheet';
import { NOTHING_APPROVED_MESSAGE } from './sheetScope';

/** Every dresser's track repeats the steps of a shared change, so large teams multiply a sheet's size. */
const MAX_PRINTED_LINE_COUNT = 100_000;

/** Says why `sheet` cannot be exported, or returns null if it can. */
export function findExportError({ type, scope, parts }: Sheet): string | null {
  if (type === 'run' && scope.approved.length === 0) return NOTHING_APPROVED_MESSAGE;
  if (parts.length === 0) return 'There is nothing on this sheet yet';
  const lineCount = sumBy(parts, ({ lines }) =>
    sumBy(lines, ({ row }) => 1 + (row.kind === 'change' ? row.change.steps.length : 0)),
  );
  return lineCount > MAX_PRINTED_LINE_COUNT
    ? 'One file holds at most 100,000 rows and steps. Export one dresser at a time.'
    : null;
}
