export const CSV_COLUMNS = [
  'cue_order',
  'cue_label',
  'window_start',
  'window_length',
  'performer',
  'from_look',
  'to_look',
  'station',
  'dressers',
  'step_no',
  'step',
  'step_sec',
  'cumulative_sec',
  'buffer_sec',
];

// Leading apostrophes are part of the pattern so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
