import Papa from 'papaparse';
import { ValidationError } from '../../production/validationError';
import { unescapeFormula } from '../csvFormat';
import { findHeaderRow, MAX_HEADER_ROW_COUNT } from './headers';
import { MAX_ROW_COUNT, type Table } from './table';

const DELIMITERS = ['\t', ',', ';', '|'];

function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  // Splitting on LF also covers CRLF and mixed line ends, because cells are trimmed afterwards.
  const isCrOnly =
    Papa.parse(text, { delimiter, preview: 1 }).meta.linebreak === '\r' && !text.includes('\r\n');
  return Papa.parse<string[]>(text, { delimiter, newline: isCrOnly ? '\r' : '\n', preview: maxRowCount });
}

/** Picks the delimiter that yields the best header row. Counting delimiters is misled by title rows. */
function chooseDelimiter(text: string): string {
  const delimiters = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  const scores = delimiters.map(
    (delimiter) => findHeaderRow(parseRows(text, delimiter, MAX_HEADER_ROW_COUNT).data)?.score ?? 0,
  );
  return delimiters[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Reads CSV, TSV or pasted cells. */
export function parseDelimitedText(text: string): Table {
  const { data, errors } = parseRows(
    text.trimEnd(),
    chooseDelimiter(text.slice(0, 20_000)),
    MAX_ROW_COUNT + 1,
  );
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new ValidationError(
      `Row ${(quoteError.row ?? 0) + 1} has a cell that starts with a quotation mark (") but does not end with one. Remove that mark, or save the sheet again as CSV or XLSX.`,
    );
  }
  return { name: 'Sheet 1', rows: data.map((row) => row.map((cell) => unescapeFormula(cell.trim()))) };
}
