import { countTimes } from '../cells/stepText';
import { isSameText } from '../cellText';
import type { ColumnField } from '../columns/columnFields';
import { hasStep, isExportedRow, type Columns, type Row } from '../columns/columns';
import type { HeadingScope, ScopedRow } from './headings';
import type { InheritedValues } from './rowText';

/** The rows of one change. The first identifies it. */
export type RowGroup = { rows: Row[]; scope: HeadingScope; inherited: InheritedValues };

/** Fields in which a different value means a different change. */
const IDENTITY_FIELDS: readonly ColumnField[] = [
  'cueOrder',
  'cueLabel',
  'section',
  'performer',
  'surname',
  'start',
  'end',
  'fromLook',
  'toLook',
  'looks',
];
const DETAIL_FIELDS: readonly ColumnField[] = ['notes', 'unmapped', 'excluded', 'dressers', 'stepNumber'];

/** True for a step listed below its change, with its time in the column of the window length. */
export function hasStepTimeInLengthColumn(row: Row, columns: Columns): boolean {
  return (
    !columns.hasField('stepDuration') &&
    columns.getText(row, 'length') !== '' &&
    columns.getText(row, 'cueLabel') === '' &&
    columns.getText(row, 'performer') === '' &&
    countTimes(columns.getText(row, 'step')) === 0
  );
}

/** True if `row` has the cue and performer of `firstRow`, but is that performer's next change in the scene. */
function isSecondChange(row: Row, firstRow: Row, columns: Columns): boolean {
  if (isExportedRow(row, columns)) return false;
  const isDifferent = (field: ColumnField): boolean => {
    const [text, firstText] = [columns.getText(row, field), columns.getText(firstRow, field)];
    return text !== '' && firstText !== '' && !isSameText(text, firstText);
  };
  const isStepList = (text: string): boolean => countTimes(text) > 1 || /[;\n]/.test(text);
  const isNamed = columns.getText(row, 'cueLabel') !== '' || columns.getText(row, 'performer') !== '';
  return (
    (isDifferent('length') && !hasStepTimeInLengthColumn(row, columns)) ||
    (isNamed &&
      !columns.hasField('stepDuration') &&
      (isDifferent('station') || isStepList(columns.getText(firstRow, 'step')))) ||
    (columns.getText(row, 'stepNumber') === '1' && columns.getText(firstRow, 'stepNumber') === '1')
  );
}

/** Also ignores a final full stop. */
function isSameName(first: string, second: string): boolean {
  return first === second || isSameText(first.replace(/\.$/, ''), second.replace(/\.$/, ''));
}

/** True when `row` adds a step or details to the change that starts at `firstRow`. */
function continuesChange(row: Row, firstRow: Row, columns: Columns): boolean {
  if (!hasStep(row, columns))
    return row.cells.every(
      (cell, index) =>
        cell === '' || DETAIL_FIELDS.includes(columns.fields[index]) || row.mergedIndexes?.includes(index),
    );
  const hasSameIdentity = IDENTITY_FIELDS.every((field) => {
    const text = columns.getText(row, field);
    return text === '' || isSameName(text, columns.getText(firstRow, field));
  });
  return hasSameIdentity && !isSecondChange(row, firstRow, columns);
}

export function groupRows(scopedRows: readonly ScopedRow[], columns: Columns): RowGroup[] {
  const groups: RowGroup[] = [];
  const groupsByCueOrder = new Map<string, RowGroup>();
  for (const { row, scope } of scopedRows) {
    // A cue order reunites the steps of a change after the sheet has been sorted by another column.
    const cueOrder = columns.getText(row, 'cueOrder');
    const group = groupsByCueOrder.get(cueOrder) ?? groups.at(-1);
    if (group && (group.scope === scope || cueOrder !== '') && continuesChange(row, group.rows[0], columns)) {
      group.rows.push(row);
      continue;
    }
    const newGroup = { rows: [row], scope, inherited: { ...scope.values } };
    groups.push(newGroup);
    if (cueOrder !== '') groupsByCueOrder.set(cueOrder, newGroup);
  }
  return groups;
}

/** Returns the text of `field` on the first row of `group`, or else the inherited one. */
export function getGroupText(group: RowGroup, field: ColumnField, columns: Columns): string {
  return columns.getText(group.rows[0], field) || (group.inherited[field] ?? '');
}
