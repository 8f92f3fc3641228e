import { uniq } from 'es-toolkit/array';
import { formatCount } from '../../../format/text';
import { isMajority } from '../../majority';
import { isSameText } from '../cellText';
import { WINDOW_FIELDS, type ColumnField } from '../columns/columnFields';
import { isExportedRow, type Columns } from '../columns/columns';
import { quoteText } from '../importLog';
import type { SheetContext } from '../sheetContext';
import { getGroupText, type RowGroup } from './rowGroups';

const CUE_FIELDS: readonly ColumnField[] = ['cueLabel', 'cueOrder', 'section', 'excluded', ...WINDOW_FIELDS];

/** A group with an empty cell, and the group directly above it. */
type Gap = { group: RowGroup; previous: RowGroup };

function listGaps(groups: readonly RowGroup[], field: ColumnField, columns: Columns): Gap[] {
  const firstIndex = groups.findIndex((group) => getGroupText(group, field, columns) !== '');
  return groups.flatMap((group, index) =>
    firstIndex !== -1 &&
    index > firstIndex &&
    getGroupText(group, field, columns) === '' &&
    !isExportedRow(group.rows[0], columns)
      ? { group, previous: groups[index - 1] }
      : [],
  );
}

function fillGaps(gaps: readonly Gap[], field: ColumnField, columns: Columns): void {
  for (const { group, previous } of gaps) group.inherited[field] = getGroupText(previous, field, columns);
}

function isLeftOfCue(field: ColumnField, { fields }: Columns): boolean {
  return fields.find((other) => other === field || other === 'cueLabel' || other === 'performer') === field;
}

function hasContinuedLook({ group, previous }: Gap, columns: Columns): boolean {
  const fromLook = getGroupText(group, 'fromLook', columns);
  return fromLook !== '' && isSameText(fromLook, getGroupText(previous, 'toLook', columns));
}

/** True if the sheet is arranged by `field`, so that an empty cell more likely means the same name than none. */
function isWrittenOnce(
  groups: readonly RowGroup[],
  gaps: readonly Gap[],
  field: ColumnField,
  columns: Columns,
): boolean {
  const texts = groups.map((group) => getGroupText(group, field, columns));
  const names = texts.filter(Boolean);
  if (texts[0] !== '' && gaps.length > 1 && uniq(names).length === names.length) return true;
  if (field !== 'performer') return false;
  const isEverRepeated = texts.some((text, index) => text !== '' && text === texts[index - 1]);
  return (
    (isLeftOfCue(field, columns) && !isEverRepeated) ||
    isMajority(gaps, (gap) => hasContinuedLook(gap, columns))
  );
}

/** Fills a column by which the sheet is grouped, where each name is written only on its first row. */
function inheritNames(groups: readonly RowGroup[], field: ColumnField, { columns, log }: SheetContext): void {
  const gaps = listGaps(groups, field, columns);
  if (gaps.length === 0 || (field !== 'performer' && !isLeftOfCue(field, columns))) return;
  const [{ group, previous }] = gaps;
  const others = gaps.length > 1 ? ` and ${formatCount(gaps.length - 1, 'other row')}` : '';
  const answer = log.askQuestion({
    id: `inherit:${field}`,
    text: `${quoteText(columns.getHeading(field))} is empty on row ${group.rows[0].number}${others}. Does that mean the same as above, ${quoteText(getGroupText(previous, field, columns))}?`,
    options: [
      { value: 'above', label: 'Same as above' },
      { value: 'empty', label: 'Leave empty' },
    ],
    answer: isWrittenOnce(groups, gaps, field, columns) ? 'above' : 'empty',
  });
  if (answer === 'above') fillGaps(gaps, field, columns);
}

/** Shares a window among the performers under one cue. A performer's next change has its own window. */
function inheritWindow({ group, previous }: Gap, columns: Columns): void {
  const isShared = (field: ColumnField): boolean =>
    isSameText(getGroupText(group, field, columns), getGroupText(previous, field, columns));
  const isEmpty = (field: ColumnField): boolean => getGroupText(group, field, columns) === '';
  if (isShared('performer') || !(isEmpty('start') || isShared('start'))) return;
  const fields = isEmpty('length') && isEmpty('end') ? WINDOW_FIELDS : (['start'] as const);
  for (const field of fields) group.inherited[field] = getGroupText(previous, field, columns);
}

/** Fills the cells that people leave empty to mean "as above". Omits a row that only states the cue of those below. */
export function inheritValues(groups: readonly RowGroup[], context: SheetContext): RowGroup[] {
  const { columns } = context;
  const isCueOnly = ({ rows }: RowGroup): boolean =>
    rows.length === 1 &&
    rows[0].cells.every((text, index) => text === '' || CUE_FIELDS.includes(columns.fields[index]));
  const cueGaps = listGaps(groups, 'cueLabel', columns).filter(
    ({ group, previous }) => group.scope === previous.scope,
  );
  const cueHeadings = new Set(cueGaps.map(({ previous }) => previous).filter(isCueOnly));
  const changeGroups = groups.filter((group) => !cueHeadings.has(group) || !columns.hasField('performer'));

  if (columns.hasField('section')) fillGaps(listGaps(groups, 'section', columns), 'section', columns);
  for (const field of ['performer', 'dressers', 'station'] as const)
    inheritNames(changeGroups, field, context);
  fillGaps(cueGaps, 'cueLabel', columns);

  // A scene or a page that is written on every row can hold several exits, but a cue is one moment.
  const isCueColumn = /cue|^(q|lx)/i.test(columns.getHeading('cueLabel'));
  groups.slice(1).forEach((group, index) => {
    const previous = groups[index];
    const cueLabel = getGroupText(group, 'cueLabel', columns);
    const isUnderSameCue =
      cueLabel !== '' &&
      cueLabel === getGroupText(previous, 'cueLabel', columns) &&
      cueLabel !== group.scope.values.cueLabel;
    if (
      isUnderSameCue &&
      (isCueColumn || group.inherited.cueLabel === cueLabel) &&
      !isExportedRow(group.rows[0], columns)
    )
      inheritWindow({ group, previous }, columns);
  });
  return changeGroups;
}
