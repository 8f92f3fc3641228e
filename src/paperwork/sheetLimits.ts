import { sumBy } from 'es-toolkit/math';
import type { Sheet } from './sheet';
import { NOTHING_APPROVED_MESSAGE } from './sheetScope';

/** Every dresser's track repeats the steps of a shared change, so large teams multiply a sheet's size. */
const MAX_PRINTED_LINE_COUNT = 100_000;

export function findSizeError({ parts }: Sheet): string | null {
  const lineCount = sumBy(parts, ({ lines }) =>
    sumBy(lines, ({ row }) => 1 + (row.kind === 'change' ? row.change.steps.length : 0)),
  );
  return lineCount > MAX_PRINTED_LINE_COUNT
    ? 'One file holds at most 100,000 rows and steps. Export one dresser at a time.'
    : null;
}

/** Says why `sheet` cannot be exported, or returns null if it can. */
export function findExportError(sheet: Sheet): string | null {
  if (sheet.type === 'run' && sheet.scope.approved.length === 0) return NOTHING_APPROVED_MESSAGE;
  return sheet.parts.length === 0 ? 'There is nothing on this sheet yet' : findSizeError(sheet);
}
