import { isEqual } from 'es-toolkit/predicate';
import type { Chart } from '../charts/chart';
import { MAX_SCENE_COUNT } from '../charts/chartLimits';
import { recognizeChart } from '../charts/recognizeChart';
import { isSectionHeading } from './cellText';
import { resolveLayout } from './columns/sheetLayout';
import { MAX_COLUMN_COUNT, type Table } from './table';

/** A look that is merged across several scenes is worn in each. A merged title or heading starts its row. */
function fillWideMerges({ rows, wideMerges = [] }: Table): string[][] {
  if (wideMerges.length === 0 || rows.length > MAX_SCENE_COUNT) return rows;
  const filledRows = rows.map((cells) => [...cells]);
  for (const { startRow, startCol, endCol } of wideMerges) {
    const cells = filledRows[startRow] ?? [];
    if (!cells[startCol] || cells.findIndex(Boolean) === startCol || endCol >= MAX_COLUMN_COUNT) continue;
    for (let index = startCol + 1; index <= endCol; index += 1) cells[index] = cells[startCol];
  }
  return filledRows;
}

export function recognizeSheetChart(table: Table): Chart | null {
  return recognizeChart(fillWideMerges(table));
}

/** Reads `tables` as one costume plot that has a sheet for each performer. */
export function recognizePerformerSheets(tables: readonly Table[]): Chart | null {
  if (tables.length < 2) return null;
  const layouts = tables.map((table) => resolveLayout(table));
  const [{ headings, columns }] = layouts;
  const isSheetPerPerformer =
    !columns.hasField('performer') &&
    tables.every(({ name }, index) => !isSectionHeading(name) && isEqual(layouts[index].headings, headings));
  if (!isSheetPerPerformer) return null;
  const rows = layouts.flatMap((layout, index) =>
    layout.rows.map(({ cells }) => [tables[index].name, ...cells]),
  );
  return recognizeChart([['Actor', ...headings], ...rows]);
}
