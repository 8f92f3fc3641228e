import { writeXlsx } from 'hucre/xlsx';
import { describeProduction } from '../../scripts/describeProduction';
import { importProduction } from '../../scripts/importProduction';
import { DEFAULT_CHOICES, setAnswer } from '../../src/spreadsheet/import/importChoices';
import { readSpreadsheetText } from '../../src/spreadsheet/import/importFile';
import { buildProposal } from '../../src/spreadsheet/import/proposal';

/** Returns what the inspect script prints for `content`, which is text or bytes. */
export async function inspectContent(content) {
  const { production, problems } = await importProduction(Buffer.from(await content), 'Imported');
  return { ...describeProduction(production), problems };
}

export async function readChanges(content) {
  return (await inspectContent(content)).changes;
}

/** Builds a CSV file with one change for each of `texts`, which are the cells under `heading`. */
export function buildColumnCsv(heading, ...texts) {
  const rows = texts.map((text, index) => `Q${index + 1},Orla,"${text.replaceAll('"', '""')}"`);
  return [`Cue,Actor,"${heading}"`, ...rows].join('\n');
}

/** Builds an XLSX file. Each sheet is CSV text without quotes, or a sheet in hucre's format. */
export function buildWorkbook(sheetsByName) {
  const sheets = Object.entries(sheetsByName).map(([name, sheet]) =>
    typeof sheet === 'string' ? { name, rows: splitRows(sheet) } : { name, ...sheet },
  );
  return writeXlsx({ sheets });
}

export function splitRows(text) {
  return text.split('\n').map((line) => line.split(',').map((cell) => cell || null));
}

/** Returns the proposal for `text` after choosing the option called `label` in the question that has it. */
export function proposeWithAnswer(text, label) {
  const tables = readSpreadsheetText(text);
  const findOption = (question) => question.options.find((option) => option.label === label);
  const question = buildProposal(tables).questions.find(findOption);
  return buildProposal(tables, setAnswer(DEFAULT_CHOICES, question.id, findOption(question).value));
}
