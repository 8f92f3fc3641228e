import { DEFAULT_CHART_ANSWERS } from '../../src/spreadsheet/charts/chartAnswers';
import { proposeChartChanges } from '../../src/spreadsheet/charts/chartProposal';
import { recognizeChart } from '../../src/spreadsheet/charts/recognizeChart';

/** Parses a sheet that has one row a line, "|" between cells and "¶" for a line break inside a cell. */
export function parseSheet(text) {
  return text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim().replaceAll('¶', '\n')));
}

export function proposeFromSheet(text, answers = {}) {
  return proposeChartChanges(recognizeChart(parseSheet(text)), { ...DEFAULT_CHART_ANSWERS, ...answers });
}

/** Lists the changes of a proposal as sorted lines like "Kit: Puck > Snug". */
export function listLookChanges({ content }) {
  return content.changes.map((change) => `${change.performer}: ${change.fromLook} > ${change.toLook}`).sort();
}
