import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { ValidationError } from '../../production/validationError';
import { MAX_HEADER_ROW_INDEX, scoreHeaderRow } from './columns/headerRow';
import {
  countColumns,
  isEmptyRow,
  MAX_COLUMN_COUNT,
  MAX_FILLED_ROW_COUNT,
  MAX_ROW_COUNT,
  type Table,
} from './table';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 50_000;
const MARKDOWN_RULE_PATTERN = /^[\s|:+=-]*$|^\|?( ?:?-{3,}:? ?\|){2}/;
const TABLE_NAME = 'Sheet 1';

/** True if the text between two quotation marks is several cells, so that the marks are literal. */
function isCellRange(content: string, delimiter: string): boolean {
  const isBoundary = (character: string): boolean => `${delimiter}\n`.includes(character);
  if (!content.includes(delimiter)) return false;
  const unpadded = content.replaceAll(' ', '');
  return delimiter === '\t' || (isBoundary(unpadded[0]) && isBoundary(unpadded[unpadded.length - 1]));
}

/**
 * Quotes each cell that starts with a literal quotation mark, such as a ditto mark or a line of dialogue.
 * Spreadsheets put those on the clipboard unescaped, and a CSV parser would read on to the next mark.
 */
function escapeLiteralQuotes(text: string, delimiter: string): string {
  const cellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^${delimiter}\\n]*)`, 'g');
  const quotedPattern = new RegExp(`"([^"]*(?:""[^"]*)*)" *(?=[${delimiter}\\n]|$)`, 'y');
  const parts: string[] = [];
  let copiedLength = 0;
  for (let match = cellPattern.exec(text); match; match = cellPattern.exec(text)) {
    const [, boundary, literalCell] = match;
    quotedPattern.lastIndex = cellPattern.lastIndex - literalCell.length;
    const content = quotedPattern.exec(text)?.[1];
    parts.push(text.slice(copiedLength, match.index), boundary);
    if (content !== undefined && !isCellRange(content, delimiter)) {
      parts.push(`"${content}"`);
      cellPattern.lastIndex = quotedPattern.lastIndex;
    } else {
      // In a CSV file an unclosed quotation mark means truncation, which the parser reports.
      const isUnclosed = delimiter !== '\t' && /^"[^"]+$/.test(literalCell.trim());
      parts.push(isUnclosed ? literalCell : `"${literalCell.replaceAll('"', '""')}"`);
    }
    copiedLength = cellPattern.lastIndex;
  }
  return parts.join('') + text.slice(copiedLength);
}

function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  const isEveryCellQuoted = new RegExp(`^"[^"]*"[${delimiter}]"`).test(text);
  const csv = isEveryCellQuoted ? text : escapeLiteralQuotes(text, delimiter);
  return Papa.parse<string[]>(csv, { delimiter, newline: '\n', preview: maxRowCount });
}

/** Picks the delimiter that yields the best header row, and then the one that splits the most rows. */
function chooseDelimiter(sample: string): string {
  const scoreDelimiter = (delimiter: string): number => {
    const rows = parseRows(sample, delimiter, MAX_HEADER_ROW_INDEX).data;
    const splitRowRatio = rows.filter((row) => row.length > 1).length / (MAX_HEADER_ROW_INDEX + 1);
    return Math.max(0, ...rows.map(scoreHeaderRow)) + splitRowRatio;
  };
  const delimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  return maxBy(delimiters, scoreDelimiter) ?? ',';
}

function stripMarkdown(row: string[], hasLeadingPipe: boolean): string[] {
  if (MARKDOWN_RULE_PATTERN.test(row.join('|'))) return [];
  return row.slice(hasLeadingPipe && row.length > 1 ? 1 : 0).map((cell) =>
    cell
      .replace(/\*\*|__|`|^#+ /g, '')
      .replace(/^ *([*_])([^*_]+)\1 *$/, '$2')
      .replace(/<br ?\/?>/gi, '\n')
      .replaceAll('&#124;', '|'),
  );
}

function isTooLarge(rows: readonly string[][]): boolean {
  return (
    rows.length > MAX_ROW_COUNT ||
    rows.filter((row) => !isEmptyRow(row)).length > MAX_FILLED_ROW_COUNT ||
    countColumns(rows) > MAX_COLUMN_COUNT
  );
}

/** Reads CSV, TSV, a Markdown table or pasted cells. */
export function parseDelimitedText(source: string): Table {
  const text = source
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .trimEnd();
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  const isMarkdown = delimiter === '|';
  const { data, errors } = parseRows(
    isMarkdown ? text.replaceAll('\\|', '&#124;') : text,
    delimiter,
    MAX_ROW_COUNT + 1,
  );
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new ValidationError(
      `Row ${(quoteError.row ?? 0) + 1} has a cell that starts with a quotation mark (") but does not end with one. Remove that mark, or save the sheet again as CSV or XLSX.`,
    );
  }
  if (isTooLarge(data)) return { name: TABLE_NAME, rows: [], isTooLarge: true };
  const hasLeadingPipe = data.every((row) => row.length === 1 || row[0].trim() === '');
  const rows = isMarkdown ? data.map((row) => stripMarkdown(row, hasLeadingPipe)) : data;
  return {
    name: TABLE_NAME,
    rows: rows.map((row) => row.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim())),
  };
}
