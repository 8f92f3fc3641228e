import { uniq } from 'es-toolkit/array';
import { formatList, normalizeName } from '../../format/text';
import { joinCharts, type Chart } from '../charts/chart';
import type { ChartAnswers } from '../charts/chartAnswers';
import { splitCast } from '../charts/chartCells';
import { proposeChartChanges, type ChartProposal } from '../charts/chartProposal';
import { isPlaceholder } from './cellText';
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

/** Maps each character on a cast list, by `normalizeName`, to its performer. */
function readCasting(sheets: readonly SheetSource[]): Map<string, string> {
  const entries = sheets.flatMap(({ table, role, recordLayout }) => {
    if (role !== 'records' || recordLayout?.type !== 'performers') return [];
    const { headerRowIndex, columnIndexes } = recordLayout;
    return table.rows
      .slice(headerRowIndex + 1)
      .flatMap((cells) =>
        splitCast(cells[columnIndexes.role] ?? '').map(
          (character) => [normalizeName(character), cells[columnIndexes.name] ?? ''] as const,
        ),
      );
  });
  return new Map(entries.filter(([, performer]) => !isPlaceholder(performer)));
}

function applyCasting(chart: Chart, casting: ReadonlyMap<string, string>): Chart {
  const appearances = chart.appearances.map((appearance) => ({
    ...appearance,
    performer: appearance.performer || (casting.get(normalizeName(appearance.character)) ?? ''),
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
  const charts = uniq(chartSheets.flatMap((sheet) => sheet.chart ?? []));
  if (charts.length === 0) return null;
  chartSheets.forEach(reportFormatting);
  const chart = mergePerformers(applyCasting(joinCharts(charts), readCasting(sheets)), existingNames, log);
  const proposal = proposeChartChanges(chart, answers);
  const records = concatRecords([proposal.content.records, readRecordSheets(sheets, false)]);
  return { chart, proposal: { ...proposal, content: { ...proposal.content, records } } };
}
