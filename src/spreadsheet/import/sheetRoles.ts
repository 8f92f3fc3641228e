import { difference, intersection, maxBy, orderBy, uniq } from 'es-toolkit/array';
import { memoizeByIdentity } from '../../production/memoize';
import type { Chart } from '../charts/chart';
import { recognizeChart } from '../charts/recognizeChart';
import { isSectionHeading } from './cellText';
import type { ColumnField } from './columns/columnFields';
import { resolveLayout } from './columns/sheetLayout';
import { findRecordSheetLayout, type RecordSheetLayout } from './records/recordSheetLayout';
import type { Table } from './table';

export type SheetRole = 'changes' | 'chart' | 'records' | 'unused';

/** What a sheet can be read as. `role` is the likeliest choice. */
export type SheetAnalysis = {
  table: Table;
  role: SheetRole;
  chart: Chart | null;
  recordLayout: RecordSheetLayout | null;
};

/** A sheet with this score has a window, both looks, or a name that says that it lists changes. */
const MIN_PLOT_SCORE = 3;
const SUPERSEDED_NAME_PATTERN =
  /\b(old|copy|backup|archived?|previous|superseded|do not use|template|example)\b/i;

function listFields(table: Table): ColumnField[] {
  return uniq(resolveLayout(table).columns.fields).filter(
    (field) => !['unmapped', 'excluded', 'notes'].includes(field),
  );
}

/** Rates how much a sheet looks like a list of changes rather than of pieces, props or people. */
function scorePlot(table: Table): number {
  const { columns, guesses, rows } = resolveLayout(table);
  const hasAny = (...fields: ColumnField[]): boolean => fields.some(columns.hasField);
  const hasLookPairs = guesses.some(({ field, cellType }) => field === 'looks' && cellType === 'lookPair');
  const evidence: [boolean, number][] = [
    [hasAny('start', 'length', 'end', 'timeNeeded'), 3],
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
  return (hasAny('cueLabel', 'performer') && rows.length > 0 ? score : 0) + listFields(table).length / 100;
}

/** True if `table` is another part of the plot in `main`, such as its next act. */
function isSiblingPlot(table: Table, main: Table): boolean {
  const [fields, mainFields] = [table, main].map(listFields);
  const sharedCount = intersection(fields, mainFields).length;
  if (sharedCount === fields.length && sharedCount === mainFields.length) return sharedCount > 0;
  return (
    sharedCount >= 2 &&
    (isSectionHeading(table.name) ||
      (scorePlot(table) >= MIN_PLOT_SCORE && sharedCount * 2 > mainFields.length))
  );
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
function selectPlots(tables: readonly Table[]): Table[] {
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
      const isRepeat =
        !isSectionHeading(table.name) && keys.filter((key) => seenKeys.has(key)).length * 2 > keys.length;
      for (const key of keys) seenKeys.add(key);
      return isRepeat;
    },
  );
  return difference(
    siblings,
    repeats.map(({ table }) => table),
  );
}

/** Charts are parts of one show if they are acts or have no scene in common. Otherwise they are rival views. */
function selectCharts(sheets: readonly SheetAnalysis[]): Table[] {
  const sceneNames = new Set<string>();
  return sheets.flatMap(({ table, chart }) => {
    if (!chart || (!isSectionHeading(table.name) && chart.scenes.some(({ name }) => sceneNames.has(name))))
      return [];
    for (const { name } of chart.scenes) sceneNames.add(name);
    return table;
  });
}

function analyzeSheet(table: Table, isOnlySheet: boolean): SheetAnalysis {
  const recordLayout = isOnlySheet ? null : findRecordSheetLayout(table);
  const isRecordList =
    recordLayout !== null &&
    (!recordLayout.hasOtherColumns || recordLayout.type === 'walks' || scorePlot(table) < MIN_PLOT_SCORE);
  const isExported = resolveLayout(table).columns.format !== 'other';
  const chart = isRecordList || isExported ? null : recognizeChart(table.rows);
  return { table, chart, recordLayout, role: isRecordList && !table.isHidden ? 'records' : 'unused' };
}

/** Decides what each sheet holds. A list of changes takes precedence over a chart. */
export const analyzeSheets = memoizeByIdentity((tables: readonly Table[]): SheetAnalysis[] => {
  const sheets = tables.map((table) => analyzeSheet(table, tables.length === 1));
  const readable = sheets.filter(
    ({ table, role }) => role === 'unused' && !table.isTooLarge && !table.isHidden,
  );
  const current = readable.filter(({ table }) => !SUPERSEDED_NAME_PATTERN.test(table.name));
  const isUsable = ({ table, chart }: SheetAnalysis): boolean =>
    chart !== null || listFields(table).length > 0;
  const candidates = current.some(isUsable) ? current : readable;
  const plots = selectPlots(candidates.filter(({ chart }) => !chart).map(({ table }) => table));
  const charts = plots.some((table) => scorePlot(table) >= MIN_PLOT_SCORE) ? [] : selectCharts(candidates);
  const [role, selected] = charts.length > 0 ? (['chart', charts] as const) : (['changes', plots] as const);
  return sheets.map((sheet) => (selected.includes(sheet.table) ? { ...sheet, role } : sheet));
});
