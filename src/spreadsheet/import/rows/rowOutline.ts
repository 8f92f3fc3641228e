import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import type { ColumnField } from '../columns/columnFields';
import { hasStep, isExportedRow, type Columns, type Row } from '../columns/columns';
import { getCueShape } from './rowText';
import { classifyRow, classifyTitleRow, type RowType } from './rowTypes';
import { getRowKey, type TableBody } from './tableBody';

export type TypedRow = RowType & { row: Row };

/** Corrects the type of a row with one value, which depends on the row below it. */
function correctByNextRow(current: TypedRow, next: TypedRow | undefined, columns: Columns): TypedRow {
  const { row } = current;
  if (current.type === 'name' && !next) return { row, type: 'skipped', reason: 'a remark' };
  if (next?.type !== 'data' || isExportedRow(next.row, columns)) return current;
  const isNextEmpty = (field: ColumnField): boolean => columns.getText(next.row, field) === '';
  const isCueWithStepsBelow =
    current.type === 'name' &&
    hasStep(next.row, columns) &&
    isNextEmpty('cueLabel') &&
    isNextEmpty('performer');
  if (isCueWithStepsBelow) return { row, type: 'data' };
  if (current.type === 'name' && columns.getText(row, 'cueLabel') !== '' && isNextEmpty('cueLabel'))
    return { row, type: 'label', values: { cueLabel: current.text } };
  const performer = columns.getText(row, 'performer');
  const isPerformerHeading =
    current.type === 'data' &&
    performer !== '' &&
    isNextEmpty('performer') &&
    !isNextEmpty('cueLabel') &&
    row.cells.filter(Boolean).length === 1;
  return isPerformerHeading ? { row, type: 'label', values: { performer } } : current;
}

/** Where the performers are in the first column, a footer there would be read as one more performer. */
function countFooterRows(rows: readonly Row[], columns: Columns): number {
  if (columns.fields.find((field) => field !== 'excluded') !== 'performer') return 0;
  const loneRows = takeRightWhile(
    rows,
    (row) => row.cells.filter(Boolean).length === 1 && columns.getText(row, 'performer') !== '',
  );
  const lastDataRow = rows[rows.length - loneRows.length - 1];
  if (!lastDataRow) return 0;
  const performerRows = takeWhile(
    loneRows,
    (row, index) =>
      row.number === lastDataRow.number + index + 1 &&
      !/[:/]|\d\d| [a-z]/.test(columns.getText(row, 'performer')),
  );
  return loneRows.length - performerRows.length;
}

/** "Role: Bess" names the performer only where no heading such as "Actor: Orla" does. */
function skipRoleLabels(typedRows: TypedRow[]): TypedRow[] {
  const labels: TypedRow[] = typedRows.filter(
    (typedRow) => typedRow.type === 'label' && typedRow.values.performer,
  );
  const roleLabels = new Set(labels.filter(({ row }) => /^(role|char|part)/.test(getRowKey(row.cells))));
  if (roleLabels.size === labels.length) return typedRows;
  return typedRows.map((typedRow) =>
    roleLabels.has(typedRow) ? { row: typedRow.row, type: 'skipped', reason: 'a heading' } : typedRow,
  );
}

/** Gives each non-empty row of `body` a type, in row order. */
export function outlineRows({ titleRows, rows }: TableBody, columns: Columns): TypedRow[] {
  const titleKeys = new Set(titleRows.map((row) => getRowKey(row.cells)));
  const isCertainChange = (row: Row): boolean =>
    columns.hasField('performer')
      ? /^\D/.test(columns.getText(row, 'performer'))
      : row.cells.filter(Boolean).length > 1;
  const cueShapes = new Set(
    rows
      .filter(isCertainChange)
      .map((row) => columns.getText(row, 'cueLabel'))
      .filter(Boolean)
      .map(getCueShape),
  );

  const footerRowCount = countFooterRows(rows, columns);
  const typedRows: TypedRow[] = [];
  let next: TypedRow | undefined;
  for (const row of [...rows].reverse()) {
    const rowType: RowType =
      typedRows.length < footerRowCount
        ? { type: 'skipped', reason: 'a remark' }
        : classifyRow(row, columns, cueShapes);
    const isRepeatedTitle =
      titleKeys.size > 0 && ['data', 'name'].includes(rowType.type) && titleKeys.has(getRowKey(row.cells));
    const typedRow: TypedRow = isRepeatedTitle
      ? { row, type: 'skipped', reason: 'a title' }
      : correctByNextRow({ ...rowType, row }, next, columns);
    if (typedRow.type !== 'skipped') next = typedRow;
    typedRows.push(typedRow);
  }

  const typedTitleRows = titleRows.map((row): TypedRow => ({ ...classifyTitleRow(row), row }));
  // Where names head the later blocks of a sheet, the name of the first block is above the header.
  const lastTitle = typedTitleRows.at(-1);
  const [text, ...otherTexts] = lastTitle?.row.cells.filter(Boolean) ?? [];
  if (
    lastTitle?.type === 'skipped' &&
    otherTexts.length === 0 &&
    next?.type === 'data' &&
    typedRows.some(({ type }) => type === 'name')
  )
    typedTitleRows[typedTitleRows.length - 1] = { row: lastTitle.row, type: 'name', text };
  return skipRoleLabels([...typedTitleRows, ...typedRows.reverse()]);
}
