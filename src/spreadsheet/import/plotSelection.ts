import { difference, intersection, maxBy, orderBy, uniq } from 'es-toolkit/array';
import { isMajority } from '../majority';
import { isSectionHeading } from './cellText';
import { DRESSING_FIELDS, WINDOW_FIELDS, type ColumnField } from './columns/columnFields';
import { MIN_CERTAIN_SCORE } from './columns/columnGuess';
import { resolveLayout } from './columns/sheetLayout';
import type { Table } from './table';

/** A sheet with this score has a window, both looks, or a name that says that it lists changes. */
const MIN_PLOT_SCORE = 3;

export function listColumnFields(table: Table): ColumnField[] {
  return uniq(resolveLayout(table).columns.fields).filter(
    (field) => !['unmapped', 'excluded', 'notes'].includes(field),
  );
}

/** Rates how much a sheet looks like a list of changes rather than of pieces, props or people. */
function scorePlot(table: Table): number {
  const { columns, guesses, rows } = resolveLayout(table);
  const hasAny = (...fields: ColumnField[]): boolean => fields.some(columns.hasField);
  const hasLookPairs = guesses.some(({ field, cellType }) => field === 'looks' && cellType === 'lookPair');
  const hasTimes = hasAny(...WINDOW_FIELDS, 'timeNeeded');
  const evidence: [boolean, number][] = [
    [hasTimes, 1],
    // With nobody and nothing to change, the times are those of scenes.
    [hasTimes && hasAny(...DRESSING_FIELDS), 2],
    [hasLookPairs || (hasAny('fromLook') && hasAny('toLook')), 3],
    [/change|\bqc/i.test(table.name), 3],
    [hasAny('dressers'), 2],
    [hasAny('step'), 2],
    [hasAny('cueLabel') && hasAny('performer'), 1],
    [
      guesses.some(({ key }) =>
        /\b(date|day|size|price|cost|source|phone|email|chest|waist|prop)\b/.test(key),
      ),
      -2,
    ],
  ];
  const score = evidence.reduce((sum, [isTrue, weight]) => sum + (isTrue ? weight : 0), 0);
  return (
    (hasAny('cueLabel', 'performer') && rows.length > 0 ? score : 0) + listColumnFields(table).length / 100
  );
}

export function isLikelyPlot(table: Table): boolean {
  return scorePlot(table) >= MIN_PLOT_SCORE;
}

/** True for a sheet that cannot also be read as a chart. */
export function isCertainPlot(table: Table): boolean {
  const { columns, guesses } = resolveLayout(table);
  const { format, hasField } = columns;
  const hasCueOrWindow = guesses.some(
    ({ field, score }) =>
      (field === 'cueLabel' || WINDOW_FIELDS.includes(field)) && score > MIN_CERTAIN_SCORE,
  );
  return format !== 'other' || (hasField('fromLook') && hasField('toLook') && hasCueOrWindow);
}

/** True if `table` is another part of the plot in `main`, such as its next act. */
function isSiblingPlot(table: Table, main: Table): boolean {
  const [fields, mainFields] = [table, main].map(listColumnFields);
  const sharedCount = intersection(fields, mainFields).length;
  if (sharedCount === fields.length && sharedCount === mainFields.length) return sharedCount > 0;
  if (sharedCount < 2) return false;
  if (isSectionHeading(table.name)) return true;
  const lacksPerformers = mainFields.includes('performer') && !fields.includes('performer');
  return isLikelyPlot(table) && sharedCount * 2 > mainFields.length && !lacksPerformers;
}

function listChangeKeys(table: Table): string[] {
  const { columns, rows } = resolveLayout(table);
  return rows
    .filter((row) => columns.getText(row, 'performer') !== '')
    .map((row) =>
      (['cueLabel', 'performer', 'toLook'] as const).map((field) => columns.getText(row, field)).join('\n'),
    );
}

/** Leaves out each sheet that mostly repeats a fuller one, as another version or one dresser's view does. */
export function selectPlots(tables: readonly Table[]): Table[] {
  const main = maxBy(tables, scorePlot);
  const siblings = tables.filter((table) => main && (table === main || isSiblingPlot(table, main)));
  const seenKeys = new Set<string>();
  const entries = siblings.map((table) => ({
    table,
    keys: listChangeKeys(table),
    score: Math.floor(scorePlot(table)),
  }));
  const repeats = orderBy(entries, ['score', ({ keys }) => keys.length], ['desc', 'desc']).filter(
    ({ table, keys }) => {
      const isRepeat = !isSectionHeading(table.name) && isMajority(keys, (key) => seenKeys.has(key));
      for (const key of keys) seenKeys.add(key);
      return isRepeat;
    },
  );
  return difference(
    siblings,
    repeats.map(({ table }) => table),
  );
}
