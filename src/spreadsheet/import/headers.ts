import { normalizeSearchText } from '../../format/text';

/** What a column can be imported as, with the label shown in the mapping list. */
export const COLUMN_FIELD_LABELS = {
  cueLabel: 'Cue label',
  cueOrder: 'Cue order',
  start: 'Window start (exit)',
  length: 'Window length',
  end: 'Window end (entrance)',
  performer: 'Performer',
  fromLook: 'From look',
  toLook: 'To look',
  looks: 'From → To looks',
  station: 'Station',
  dressers: 'Dressers',
  step: 'Step',
  stepDuration: 'Step time',
  stepNumber: 'Step number',
  stepOwner: 'Step done by',
  withPrevious: 'Step with previous',
  exitArea: 'Exit side',
  entranceArea: 'Entrance side',
  notes: 'Notes',
  unmapped: 'Notes, with this heading',
  excluded: 'Leave out',
};
export type ColumnField = keyof typeof COLUMN_FIELD_LABELS;

/** A heading names a field, or an ambiguous term that `guessMapping` resolves from the other columns. */
export type HeaderTerm =
  | ColumnField
  | 'time'
  | 'duration'
  | 'seconds'
  | 'from'
  | 'to'
  | 'number'
  | 'character'
  | 'scene'
  | 'change'
  | 'description';

const HEADINGS_BY_TERM: Record<Exclude<HeaderTerm, 'unmapped'>, string> = {
  cueLabel: 'cue, cue label, cue name, cue no, q, q no, lx, lx cue, qc, qc no, label, cue line, cue point',
  cueOrder: 'cue order, order, running order, seq, sequence',
  number: 'no, change no, id',
  start:
    'start, window start, start time, start at, cue time, exit, exit time, exit at, time off, off time, time out, clock, show clock, show time, running time, timecode, when, at',
  length:
    'length, window, window length, time available, available, available time, time allowed, change time, time to change, time for change, change length, how long, time offstage, offstage time',
  end: 'end, end time, window end, entrance, entrance time, enter, enter at, entry, re entry, reentry, re enter, re entrance, back on, time on, on time, time in',
  performer:
    'performer, performer name, actor, actor name, actress, cast, cast member, artist, artiste, dancer, singer, who, actor character, performer character',
  character: 'character, role, name',
  fromLook:
    'from look, look from, from costume, costume from, out of, change from, change out of, old look, start look, costume off, take off, wearing',
  toLook:
    'to look, look to, to costume, costume to, into, in to, change to, change into, new look, end look, costume on, put on',
  looks: 'from to, from to look, look, costume, outfit, costume change, out of into, from into, off on',
  from: 'from, off, out',
  to: 'to, on, in',
  change: 'change, quick change',
  station: 'station, where, location, place, position, side, wing, booth, area, change location, qc location',
  dressers:
    'dresser, dresser team, dresser name, dressed by, crew, team, wardrobe, wardrobe crew, helper, assist, assistant, assisted by, assigned to',
  step: 'step, step description, step name, action, task',
  description: 'description, what, detail',
  stepDuration: 'step sec, step second, step time, step duration, step length, action time, task time',
  stepNumber: 'step no, step order',
  duration: 'duration, dur, minute, min',
  seconds: 'second, sec',
  time: 'time, timing',
  scene: 'scene, page, pg, page no, act scene',
  stepOwner: 'by',
  withPrevious: 'with previou',
  exitArea: 'exit side',
  entranceArea: 'entrance side',
  notes: 'note, comment, remark',
  excluded: 'cumulative sec, buffer sec',
};

/** Lowercases, drops punctuation and reduces plurals, so that "Dresser(s)" and "DRESSERS" are equal. */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/#|№/g, ' no ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(number|num|nr)\b/g, 'no')
    .replace(/([a-rt-z])s\b/g, '$1')
    .trim();
}

const TERMS_BY_HEADING = new Map(
  Object.entries(HEADINGS_BY_TERM).flatMap(([term, headings]) =>
    headings.split(', ').map((heading) => [heading, term as HeaderTerm] as const),
  ),
);

const MAX_HEADING_LENGTH = 60;

export function findHeaderTerm(heading: string): HeaderTerm | undefined {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return undefined;
  const key = normalizeHeading(heading).replace(/^(dresser|crew) ?\d$/, '$1');
  return (
    TERMS_BY_HEADING.get(key) ??
    TERMS_BY_HEADING.get(key.replace(/ (in )?(s|sec|second|min|minute|mm ss)$/, ''))
  );
}

/** Words that identify a longer heading, in order of precedence: "Dresser notes" holds notes. */
const TERMS_BY_KEYWORD: Record<string, HeaderTerm> = {
  note: 'notes',
  location: 'station',
  station: 'station',
  dresser: 'dressers',
  performer: 'performer',
  actor: 'performer',
  length: 'length',
  duration: 'duration',
  start: 'start',
  entrance: 'end',
  cue: 'cueLabel',
};

/** The fallback for a heading that `findHeaderTerm` does not know. A count, as in "No. of dressers", has no term. */
export function findKeywordTerm(heading: string): HeaderTerm | undefined {
  const words = normalizeHeading(heading.slice(0, MAX_HEADING_LENGTH)).split(' ');
  if (words.some((word) => ['no', 'count', 'needed', 'required'].includes(word))) return undefined;
  return Object.entries(TERMS_BY_KEYWORD).find(([keyword]) => words.includes(keyword))?.[1];
}

/** Returns the seconds per unit that `heading` states, or null if it states none. */
export function findHeadingUnit(heading: string): 1 | 60 | null {
  if (/(^|[^a-z])(s|secs?|seconds?)(?![a-z])/i.test(heading)) return 1;
  return /(^|[^a-z])(m|mins?|minutes?)(?![a-z:])/i.test(heading) ? 60 : null;
}

export const MAX_HEADER_ROW_COUNT = 30;

/** Finds the first row with the most recognized headings. `score` is their number, at least 2. */
export function findHeaderRow(
  rows: readonly (readonly string[])[],
): { rowIndex: number; score: number } | null {
  const scores = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((row) => new Set(row.map(findHeaderTerm).filter(Boolean)).size);
  const score = Math.max(0, ...scores);
  return score < 2 ? null : { rowIndex: scores.indexOf(score), score };
}
