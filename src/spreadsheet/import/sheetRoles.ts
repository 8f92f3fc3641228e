import { memoizeByIdentity } from '../../production/memoize';
import type { Chart } from '../charts/chart';
import { isSectionHeading } from './cellText';
import { recognizePerformerSheets, recognizeSheetChart } from './chartSheets';
import { isCertainPlot, isLikelyPlot, listColumnFields, selectPlots } from './plotSelection';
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

const SUPERSEDED_NAME_PATTERN =
  /\b(old|copy|backup|archived?|previous|superseded|do not use|template|example)\b/i;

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
    (!recordLayout.hasOtherColumns || recordLayout.type === 'walks' || !isLikelyPlot(table));
  const chart = isRecordList || isCertainPlot(table) ? null : recognizeSheetChart(table);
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
    chart !== null || listColumnFields(table).length > 0;
  const candidates = current.some(isUsable) ? current : readable;
  const plots = selectPlots(candidates.filter(({ chart }) => !chart).map(({ table }) => table));
  const assignRole = (selected: readonly Table[], patch: Partial<SheetAnalysis>): SheetAnalysis[] =>
    sheets.map((sheet) => (selected.includes(sheet.table) ? { ...sheet, ...patch } : sheet));
  if (plots.some(isLikelyPlot)) return assignRole(plots, { role: 'changes' });
  const charts = selectCharts(candidates);
  if (charts.length > 0) return assignRole(charts, { role: 'chart' });
  const chart = recognizePerformerSheets(plots);
  return assignRole(plots, chart ? { role: 'chart', chart } : { role: 'changes' });
});
