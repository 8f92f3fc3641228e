import { splitParts, truncateText } from '../../format/text';
import { MAX_LENGTH } from '../../production/limits';
import { isDitto, isPlaceholder, splitOutsideBrackets } from '../import/cellText';

/** Returns the fraction of the non-empty `cells` that satisfy `predicate`, or 0 if all are empty. */
export function getFilledFraction(cells: readonly string[], predicate: (cell: string) => boolean): number {
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 0 ? 0 : filledCells.filter(predicate).length / filledCells.length;
}

export function isMostly(cells: readonly string[], predicate: (cell: string) => boolean): boolean {
  return getFilledFraction(cells, predicate) > 0.5;
}

export function countDistinct(cells: readonly string[]): number {
  return new Set(cells.filter(Boolean).map((cell) => cell.toLowerCase())).size;
}

/** True for a cell that says that somebody is not on stage. */
export function isAbsence(cell: string): boolean {
  return /^\(?([-–—_.☐□]*|0|n|no|false|n\/a|none|off|off[- ]?stage|(qc|(quick )?chang(e|ing))!*|v[./]?o\.?|o[./]s\.?)\)?$/i.test(
    cell,
  );
}

/** True for a cell that repeats the one before it: a ditto mark, an arrow or "cont.". */
export function isContinuation(cell: string): boolean {
  return isDitto(cell) || /^([→↓=…]+|-+>|same as last|cont(inued|'d|\.)?)$/i.test(cell);
}

/** True for x, ✓, • or "yes", also with a remark: "X (asleep)". */
export function isSymbolMark(cell: string): boolean {
  return /^[^\p{L}\d]{1,6}$|^\(?(x{1,3}|[a-z]|yes|on|on ?stage|in|true|present|here|appears|ent|speaks|sings|silent|enters?|exits?)\)?[*?!.]*( ?\(.*\))?$|^[x✓✔•] \S/iu.test(
    cell,
  );
}

/** True for a number, a page or a range of pages. */
export function isNumberMark(cell: string): boolean {
  return /^\(?((pp?|pgs?|pages?)\.? ?)?\d[-–—\d ,./&+]*\)?$/i.test(cell);
}

/** True for a mark that cannot be a quantity. */
export function isTick(cell: string): boolean {
  return cell === '1' || isSymbolMark(cell);
}

export function isMark(cell: string): boolean {
  return isSymbolMark(cell) || isNumberMark(cell);
}

/** Matches a footnote mark, or a remark about the scene rather than the look: "Maid (enters late)". */
const REMARK_PATTERN = /\*{1,3}$| ?\((qc|quick change|silent|asleep|(enters?|exits?|pp?\.? ?\d)[^()]*)\)/gi;

/** Splits "Oberon / Theseus". The slash of "w/", "3/4" and "Black/white suit" is part of a name. */
export function splitCellLooks(cell: string): string[] {
  const text = cell.replace(REMARK_PATTERN, '') || cell;
  if (/^[A-Z][^/]*\/[a-z][^/;>→\n]*$/.test(text)) return [text];
  const separated = text.replace(/\([^()]*\)|\b[wb]\/|\d\/\d|[/;→⇒➔➜⟶]|[-=]?>|,? then /gi, (match) =>
    /^[(\dwb]/i.test(match) ? match : '\n',
  );
  return splitParts(separated, '\n');
}

export function splitCast(cell: string): string[] {
  return splitOutsideBrackets(cell, /[,;/&+|•·\n]| and /gi).filter((name) => !isPlaceholder(name));
}

/** Splits a cell into one piece a line. Commas separate pieces only in a cell of one line. */
export function splitPieces(cell: string): string[] {
  // Long enough that the overflow of the garment notes is still reported.
  const text = truncateText(cell, 2 * MAX_LENGTH.garmentNotes);
  const pieces = text.includes('\n') ? splitParts(text, '\n') : splitOutsideBrackets(text, /[,;]/g);
  return pieces.map((piece) => piece.replace(/^[-•*] /, '')).filter((piece) => !isPlaceholder(piece));
}

/** Replaces each empty cell and ditto mark with the value before it. */
export function fillForward(cells: readonly string[]): string[] {
  let previous = '';
  return cells.map((cell) => {
    if (cell !== '' && !isContinuation(cell)) previous = cell;
    return previous;
  });
}

/** Replaces each ditto mark with the value before it, and leaves empty cells empty. */
export function resolveContinuations(cells: readonly string[]): string[] {
  return fillForward(cells).map((text, index) => cells[index] && text);
}

/** True for a column of changes: "Maid → Queen", "Maid / Queen" or "Maid to Queen". */
export function hasLookPairs(cells: readonly string[]): boolean {
  return isMostly(cells, (cell) => /[>→⇒➔➜⟶]|\S (in)?to \S|\p{L}{2} ?\//u.test(cell));
}
