import { uniq } from 'es-toolkit/array';
import { formatList } from '../../format/text';
import { joinCharts, type Chart } from '../charts/chart';
import type { ChartAnswers } from '../charts/chartAnswers';
import { proposeChartChanges, type ChartProposal } from '../charts/chartProposal';
import { getNameKey, type RecordName } from './contentNames';
import { quoteText, type ImportLog } from './importLog';
import { concatRecords, readRecordSheets, type SheetSource } from './plotContent';
import { chooseTwinReplacements } from './twinQuestions';

export type ChartReading = { chart: Chart; proposal: ChartProposal };

function reportFormatting({
  table: { struckTexts = [], hiddenRowIndexes = new Set() },
  log,
}: SheetSource): void {
  if (struckTexts.length > 0)
    log.reportProblem({
      message: `What is struck through is left out: ${formatList(struckTexts, ({ text }) => quoteText(text))}.`,
    });
  if (hiddenRowIndexes.size > 0)
    log.reportProblem({
      message: `Hidden rows are read too: ${formatList([...hiddenRowIndexes], (index) => String(index + 1))}.`,
    });
}

/** Performers are merged before the changes are found, since a change follows from one person's scenes. */
function mergePerformers(chart: Chart, existingNames: readonly RecordName[], log: ImportLog): Chart {
  const createName = (name: string): RecordName => ({ type: 'performer', name, performer: '' });
  const names = uniq(chart.appearances.map(({ performer }) => performer))
    .filter(Boolean)
    .map(createName);
  const replacements = chooseTwinReplacements(names, existingNames, log);
  if (replacements.size === 0) return chart;
  const appearances = chart.appearances.map((appearance) => ({
    ...appearance,
    performer: replacements.get(getNameKey(createName(appearance.performer))) ?? appearance.performer,
  }));
  return { ...chart, appearances };
}

/** Reads the sheets whose role is `chart` as one show. Returns null if there are none. */
export function readCharts(
  sheets: readonly SheetSource[],
  answers: ChartAnswers,
  existingNames: readonly RecordName[],
  log: ImportLog,
): ChartReading | null {
  const chartSheets = sheets.filter(({ role }) => role === 'chart');
  const charts = chartSheets.flatMap((sheet) => sheet.chart ?? []);
  if (charts.length === 0) return null;
  chartSheets.forEach(reportFormatting);
  const chart = mergePerformers(charts.length === 1 ? charts[0] : joinCharts(charts), existingNames, log);
  const proposal = proposeChartChanges(chart, answers);
  const records = concatRecords([proposal.content.records, readRecordSheets(sheets, false)]);
  return { chart, proposal: { ...proposal, content: { ...proposal.content, records } } };
}
