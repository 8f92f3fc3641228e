import { splitParts } from '../../format/text';
import { parseTimeText } from './timeText';

const ARROW_PATTERN = /\s*(?:[-–—=]*>|[→⇒➔➜➝⟶➡]\uFE0F?)\s*/;

/** Bounds the backtracking of the separator patterns. Two valid look names are much shorter. */
const MAX_LOOK_PAIR_LENGTH = 300;

/** Splits "From → To". Returns null unless `text` has exactly one separator. */
export function splitLooks(text: string): { fromLook: string; toLook: string } | null {
  if (text.length > MAX_LOOK_PAIR_LENGTH) return null;
  for (const separator of [ARROW_PATTERN, /\s+(?:to|into)\s+/i, /\s+[-–—]\s+|\s*\/\s*/]) {
    const parts = text.split(separator);
    if (parts.length > 1) return parts.length === 2 ? { fromLook: parts[0], toLook: parts[1] } : null;
  }
  return null;
}

/** In the app's own CSV only ";" separates dressers, since a name may contain any other character. */
export function splitDressers(text: string, isAppExport: boolean): string[] {
  return splitParts(text, isAppExport ? ';' : /[;,/&+|\n]|\sand\s/i);
}

type StepText = { description: string; durationText: string };

/** Splits a cell that lists several steps, each with an optional time in parentheses: "Wig (8s); Shoes". */
export function splitSteps(text: string): StepText[] {
  return splitParts(text, /[;\n]/).map((line) => {
    const match = /^(.+)\(([^()]+)\)$/.exec(line);
    const isTimed = match !== null && parseTimeText(match[2], null) !== null;
    return isTimed
      ? { description: match[1].trim(), durationText: match[2] }
      : { description: line, durationText: '' };
  });
}

/** True for text that stands in for a name. As a record, "TBC" would cause false conflicts. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—?"“”]+|n\/a|none|nobody|tb[acd]|same|ditto)$/i.test(text);
}

export function isSectionHeading(text: string): boolean {
  return /^\W*(act|scene|part|interval|intermission|prologue|epilogue|(first|second|1st|2nd) (half|act))(?![a-z])/i.test(
    text,
  );
}

/** True for a row that holds only units, such as "(s)" or "mm:ss". */
export function isUnitsRow(cells: readonly string[]): boolean {
  return cells.every((cell) => /^(|-|\(.*\)|\[.*\]|s|secs?|seconds|mins?|minutes|(h+:)?m+:ss)$/i.test(cell));
}

export function isTotalsRow(cells: readonly string[]): boolean {
  return /^(grand |sub)?totals?:?$/i.test(cells.find(Boolean) ?? '');
}
