import { sumBy } from 'es-toolkit/math';
import { formatList, joinParts } from '../../../format/text';
import { isExportedRow, type Columns, type Row } from '../columns/columns';
import { quoteText } from '../importLog';
import type { SheetContext } from '../sheetContext';
import { parseTimeText } from '../timeText';
import { getGroupText, type RowGroup } from './rowGroups';

/** `state` completes both "Row 4 is" and "left out as". */
type Omission = { id: string; state: string; rows: readonly Row[]; isLikely: boolean };

/** Asks whether to leave `rows` out. Leaving out the first row of a change leaves out the whole change. */
function omitRows(
  groups: RowGroup[],
  { id, state, rows, isLikely }: Omission,
  { log }: SheetContext,
): RowGroup[] {
  if (rows.length === 0) return groups;
  const numbers = formatList(rows, (row) => String(row.number));
  const answer = log.askQuestion({
    id,
    text:
      rows.length === 1
        ? `Row ${numbers} is ${state}. Import it?`
        : `Rows ${numbers} are ${state}. Import them?`,
    options: [
      { value: 'omit', label: 'Leave out' },
      { value: 'keep', label: 'Include' },
    ],
    answer: isLikely ? 'omit' : 'keep',
  });
  if (answer === 'keep') return groups;
  const omittedRows = new Set(rows);
  return groups.flatMap((group) => {
    const isOmitted = (row: Row): boolean => omittedRows.has(row) || omittedRows.has(group.rows[0]);
    for (const row of group.rows.filter(isOmitted))
      log.reportSkippedRow({ rowNumber: row.number, reason: state, text: joinParts(row.cells, ', ') });
    return isOmitted(group.rows[0]) ? [] : { ...group, rows: group.rows.filter((row) => !isOmitted(row)) };
  });
}

function isStruckCell({ cells, struckCells }: Row, index: number): boolean {
  return cells[index] !== '' && cells[index] === struckCells?.[index];
}

/** A row is struck if its cue, its performer or most of its cells are. */
function isStruckRow(row: Row, { fields }: Columns): boolean {
  if (!row.struckCells) return false;
  const struckFields = fields.filter((_, index) => index < row.cells.length && isStruckCell(row, index));
  const filledCount = row.cells.filter(Boolean).length - (row.mergedIndexes?.length ?? 0);
  return (
    struckFields.includes('cueLabel') ||
    struckFields.includes('performer') ||
    struckFields.length * 2 > filledCount
  );
}

/** Empties and reports the struck cells of a row that is not struck as a whole. */
function removeStruckText(row: Row, { columns, log }: SheetContext): Row {
  if (!row.struckCells || isStruckRow(row, columns)) return row;
  row.struckCells.forEach((text, index) => {
    if (text !== '')
      log.reportProblem({
        rowNumber: row.number,
        heading: columns.headings[index],
        message: `${quoteText(text)} is struck through, so it is left out.`,
      });
  });
  return { ...row, cells: row.cells.map((text, index) => (isStruckCell(row, index) ? '' : text)) };
}

/** Two equal rows can be two changes, unless they have a time or both looks. */
function findRepeatedChanges(groups: readonly RowGroup[], columns: Columns): Omission {
  const keys = new Set<string>();
  const repeats = groups.filter((group) => {
    const inheritedTexts = (['cueLabel', 'performer', 'section'] as const).map((field) =>
      getGroupText(group, field, columns),
    );
    const key = [...inheritedTexts, ...group.rows.map((row) => row.cells.join('\t').trimEnd())].join('\n');
    const isRepeat = keys.has(key);
    keys.add(key);
    return isRepeat;
  });
  const isLikely = repeats.every((group) =>
    (['start', 'fromLook'] as const).some((field) => getGroupText(group, field, columns) !== ''),
  );
  return {
    id: 'repeated',
    state: 'the same as an earlier row',
    rows: repeats.map((group) => group.rows[0]),
    isLikely,
  };
}

/** A step can be done twice, but not under the same step number. */
function findRepeatedSteps(groups: readonly RowGroup[], columns: Columns): Omission {
  const isNumbered = columns.hasField('stepNumber');
  const rows = groups.flatMap((group) => {
    if (isExportedRow(group.rows[0], columns) && !isNumbered) return [];
    const keys = group.rows.map((row) => row.cells.join('\t'));
    const firstIndexes = new Map(keys.map((key, index) => [key, index] as const).reverse());
    return group.rows.filter((_, index) =>
      isNumbered ? firstIndexes.get(keys[index]) !== index : keys[index] === keys[index - 1],
    );
  });
  return { id: 'repeatedStep', state: 'the same as an earlier step', rows, isLikely: isNumbered };
}

/** Finds totals by their values, whatever their label: the last row of every change sums the steps above it. */
function findUnlabelledTotals(groups: readonly RowGroup[], columns: Columns): Omission {
  const getSeconds = (row: Row): number => parseTimeText(columns.getText(row, 'stepDuration'), 1) ?? 0;
  const candidates = columns.format === 'other' ? groups.filter((group) => group.rows.length > 2) : [];
  const lastRows = candidates.map((group) => group.rows[group.rows.length - 1]);
  const areSums = candidates.every((group, index) => {
    const seconds = getSeconds(lastRows[index]);
    return seconds > 0 && seconds === sumBy(group.rows.slice(0, -1), getSeconds);
  });
  const labels = new Set(lastRows.map((row) => columns.getText(row, 'step')));
  return {
    id: 'sum',
    state: 'the sum of the steps above',
    rows: areSums ? lastRows : [],
    // The same steps in every change can add up by chance.
    isLikely: areSums && labels.size === 1 && (labels.has('') || new Set(lastRows.map(getSeconds)).size > 1),
  };
}

/** Accounts for rows that are struck through, hidden, marked as cut, repeated or a sum. */
export function resolveDoubtfulRows(allGroups: RowGroup[], context: SheetContext): RowGroup[] {
  const { columns, table } = context;
  let groups = allGroups;
  const omitMatches = (
    id: string,
    state: string,
    isLikely: boolean,
    isMatch: (row: Row) => boolean,
  ): void => {
    groups = omitRows(
      groups,
      { id, state, isLikely, rows: groups.flatMap((group) => group.rows.filter(isMatch)) },
      context,
    );
  };
  omitMatches('struck', 'struck through', true, (row) => isStruckRow(row, columns));
  // A filter hides rows too, and a change that is missing does more harm than one too many.
  omitMatches('hidden', 'hidden', false, (row) => table.hiddenRowIndexes?.has(row.number - 1) ?? false);
  omitMatches(
    'cut',
    'marked as cut',
    false,
    (row) =>
      columns.format === 'other' &&
      row.cells.some(
        (text) => text !== '' && /^\W*(cut|deleted|cancell?ed)( (at|in) \w+)?\W*$|\(cut\)$/i.test(text),
      ),
  );
  groups = omitRows(groups, findRepeatedChanges(groups, columns), context);
  groups = omitRows(groups, findRepeatedSteps(groups, columns), context);
  groups = omitRows(groups, findUnlabelledTotals(groups, columns), context);
  return groups.map((group) => ({ ...group, rows: group.rows.map((row) => removeStruckText(row, context)) }));
}
