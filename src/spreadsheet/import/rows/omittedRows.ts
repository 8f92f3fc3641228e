import { sumBy } from 'es-toolkit/math';
import { formatList, joinParts } from '../../../format/text';
import { isExportedRow, type Columns, type Row } from '../columns/columns';
import type { SheetContext } from '../sheetContext';
import { parseTimeText } from '../timeText';
import { getGroupText, type RowGroup } from './rowGroups';
import { isStruckRow, removeStruckText } from './struckRows';

const CUT_PATTERN = /^\W*(cut|deleted|cancell?ed)( (at|in) \w+)?\W*$|\(cut\)$/i;

/** `state` completes both "Row 4 is" and "left out as". */
type Omission = { id: string; state: string; rows: readonly Row[]; isLikely: boolean };

type OmissionFinder = (groups: readonly RowGroup[], columns: Columns) => Omission;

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

function createRowFinder(isMatch: (row: Row) => boolean, question: Omit<Omission, 'rows'>): OmissionFinder {
  return (groups) => ({ ...question, rows: groups.flatMap((group) => group.rows.filter(isMatch)) });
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
  const isStruck = (row: Row): boolean => isStruckRow(row, columns);
  const isHidden = (row: Row): boolean => table.hiddenRowIndexes?.has(row.number - 1) ?? false;
  const isCut = (row: Row): boolean =>
    columns.format === 'other' && row.cells.some((text) => text !== '' && CUT_PATTERN.test(text));
  const finders: OmissionFinder[] = [
    createRowFinder(isStruck, { id: 'struck', state: 'struck through', isLikely: true }),
    // A filter hides rows too, and a change that is missing does more harm than one too many.
    createRowFinder(isHidden, { id: 'hidden', state: 'hidden', isLikely: false }),
    createRowFinder(isCut, { id: 'cut', state: 'marked as cut', isLikely: false }),
    findRepeatedChanges,
    findRepeatedSteps,
    findUnlabelledTotals,
  ];
  let groups = allGroups;
  for (const findOmission of finders) groups = omitRows(groups, findOmission(groups, columns), context);
  return groups.map((group) => ({ ...group, rows: group.rows.map((row) => removeStruckText(row, context)) }));
}
