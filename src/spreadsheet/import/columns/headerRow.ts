import { maxBy } from 'es-toolkit/array';
import { joinParts, truncateText } from '../../../format/text';
import { isSectionHeading } from '../cellText';
import { findExactField, isKnownHeading } from './headingMatches';
import { isUnitText } from './headingText';

export const MAX_HEADER_ROW_INDEX = 40;
/** The `rowIndex` of a table whose first row is data. */
export const NO_HEADER_ROW = -1;

const MIN_HEADER_SCORE = 1.5;
const MAX_SCORED_COLUMN_COUNT = 40;
const MAX_HEADING_LENGTH = 80;
const KEYWORD_PATTERN = /\b(cue|actor|performer|dresser|time|costume|change|scene|location)s?\b/i;

type Rows = readonly (readonly string[])[];

/** The headings of a table, which start at `rowIndex` and take `rowCount` rows. */
export type Header = { rowIndex: number; rowCount: number; headings: string[] };

/** Counts the distinct known headings in `cells`. Any that are known only by a keyword add a half. */
export function scoreHeaderRow(cells: readonly string[]): number {
  const texts = [...new Set(cells)].filter(Boolean).slice(0, MAX_SCORED_COLUMN_COUNT);
  if (texts.length < 2 || texts.some((text) => /^\d*:\d\d/.test(text))) return 0;
  const unknownTexts = texts.filter((text) => !isKnownHeading(text));
  const score =
    texts.length - unknownTexts.length + (unknownTexts.some((text) => KEYWORD_PATTERN.test(text)) ? 0.5 : 0);
  return score < MIN_HEADER_SCORE ? 0 : score;
}

/** True if most of the filled cells of a row are known headings. */
export function isHeaderRow(cells: readonly string[]): boolean {
  const texts = cells.filter(Boolean);
  if (texts.length < 2 || texts.some((text) => /^\w{0,2} ?\d/.test(text))) return false;
  // This runs for every row, so it stops as soon as a third of the cells are unknown.
  let unknownCount = 0;
  for (const text of texts) {
    if (!isKnownHeading(text)) unknownCount += 1;
    if (unknownCount * 3 >= texts.length) return false;
  }
  // A change from Student to Dancer has known headings too, but they all name one field.
  return new Set(texts.flatMap((text) => findExactField(text) ?? [])).size * 2 > texts.length;
}

function isSubheaderRow(cells: readonly string[], upperCells: readonly string[]): boolean {
  const ownTexts = cells.filter((text, index) => text !== '' && text !== '-' && text !== upperCells[index]);
  // A row of data fills its first column, whereas a heading that has no subheadings spans both rows.
  const firstIndex = upperCells.findIndex(Boolean);
  const hasSpanningHeading = !ownTexts.includes(cells[firstIndex]);
  if (ownTexts.length === 0 || ownTexts.some((text) => /\d[\d:.]/.test(text))) return false;
  if (hasSpanningHeading && ownTexts.every(isUnitText)) return true;
  const knownCount = ownTexts.filter((text) => isUnitText(text) || isKnownHeading(text)).length;
  return knownCount >= Math.max(2, hasSpanningHeading ? ownTexts.length / 2 : ownTexts.length);
}

/** A group heading spans the subheadings to its right or, if a run of subheadings starts without one, to its left. */
function spreadGroupHeadings(upperCells: readonly string[], subheadings: readonly string[]): string[] {
  const spreadOver = (indexes: readonly number[]): string[] => {
    const groups: string[] = [];
    let group = '';
    for (const index of indexes) {
      group = subheadings[index] && (upperCells[index] || group);
      groups[index] = group;
    }
    return groups;
  };
  const isComplete = (groups: readonly string[]): boolean =>
    subheadings.every((text, index) => text === '' || groups[index] !== '');
  const indexes = [...subheadings.keys()];
  const rightwardGroups = spreadOver(indexes);
  const leftwardGroups = spreadOver(indexes.reverse());
  return isComplete(leftwardGroups) && !isComplete(rightwardGroups) && subheadings.includes('')
    ? leftwardGroups
    : rightwardGroups;
}

/** Joins group headings such as "Exit" with the subheadings below them, such as "Time" and "Side". */
function combineHeaderRows(upperCells: readonly string[], lowerCells: readonly string[]): string[] {
  const subheadings = Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const text = lowerCells[index] ?? '';
    return text === '-' || text === upperCells[index] ? '' : text;
  });
  const groups = spreadGroupHeadings(upperCells, subheadings);
  return subheadings.map((text, index) => {
    if (text === '') return upperCells[index] ?? '';
    const combined = joinParts([groups[index], text], ' ');
    const isUnique = lowerCells.indexOf(text) === lowerCells.lastIndexOf(text);
    return isUnique && !isUnitText(text) && isKnownHeading(text) && !isKnownHeading(combined)
      ? text
      : combined;
  });
}

/** Reads the header that includes the row at `rowIndex`, with a row of groups above or of subheadings below. */
export function readHeader(rows: Rows, rowIndex: number): Header {
  if (rowIndex === NO_HEADER_ROW) return { rowIndex, rowCount: 1, headings: [] };
  const [above, cells, below] = [rowIndex - 1, rowIndex, rowIndex + 1].map((index) =>
    (rows[index] ?? []).map((text) => truncateText(text, MAX_HEADING_LENGTH).replace(/\s+/g, ' ')),
  );
  if (isSubheaderRow(below, cells))
    return { rowIndex, rowCount: 2, headings: combineHeaderRows(cells, below) };
  if (above.some(isKnownHeading) && !above.some((text) => isSectionHeading(text) && !isKnownHeading(text))) {
    const headings = combineHeaderRows(above, cells);
    if (scoreHeaderRow(headings) >= scoreHeaderRow(cells) + 1)
      return { rowIndex: rowIndex - 1, rowCount: 2, headings };
  }
  return { rowIndex, rowCount: 1, headings: cells };
}

/** Returns the first row that is nearly as good a header as the best, or NO_HEADER_ROW. */
export function findHeaderRowIndex(rows: Rows): number {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((cells, index) => ({ cells, index, score: scoreHeaderRow(cells) }))
    .filter(({ score }) => score > 0);
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) return NO_HEADER_ROW;
  const first = candidates.find(({ cells, score }) => score * 2 > best.score && isHeaderRow(cells));
  return Math.min(best.index, first?.index ?? best.index);
}
