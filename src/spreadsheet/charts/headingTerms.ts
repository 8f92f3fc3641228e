import { normalizeSearchText } from '../../format/text';

const HEADINGS_BY_TERM = {
  performer:
    'actor, actress, performer, cast, cast member, player, played by, performed by, danced by, sung by, artist, artiste, dancer, singer, student, pupil, child, children, kid, skater, person, people, people involved, line up, participant, talent, member, company member, featuring, starring, on stage, onstage, who is on, who s on, who is in it, who s in it',
  character: 'character, role, part, dramatis personae, playing, as',
  /** Either a performer or a character. */
  person: 'name, who, track',
  scene: 'scene, sc, scene no, sc no, act scene, act sc, act and scene, french scene, unit, beat, appears in',
  title:
    'title, song, musical no, dance, routine, item, sketch, skit, performance, programme, program, running order, turn, segment',
  number: 'no, order, seq, sequence, id, slot, song no, item no, dance no',
  act: 'act, act no, half, section',
  page: 'page, pg, p, pp, page no, pg no, script page, page range, start page',
  length:
    'length, duration, dur, time, timing, running time, run time, runtime, run, last, how long, minute, min, second, sec',
  start: 'start, start time, start at, begin, clock, elapsed, cumulative, running total',
  look: 'costume, look, outfit, wear, wearing, dress, costume no, look no, costume description, attire, dressed as, what they wear',
  pieces:
    'piece, garment, costume piece, costume item, description, detail, accessories, element, component, clothing, clothes, consist of',
  total: 'total, subtotal, grand total, sum, headcount',
  other:
    'note, comment, remark, location, setting, set, place, time of day, music, track no, lighting, sound, prop, synopsis, summary, count, appearance, understudy, cover, gender, age, size, line, choreographer, choreography, teacher, class, style, genre',
};

/** What the heading of a row or column of a chart says that it holds. */
export type ChartTerm = keyof typeof HEADINGS_BY_TERM;

const MAX_HEADING_LENGTH = 60;

/** Splits `heading` into lowercase, singular words, without anything in brackets. */
function listWords(heading: string): string[] {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return [];
  const text = normalizeSearchText(heading)
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/#|\b(numbers?|num|nr)\b/g, ' no ')
    .replace(/([a-z][a-rt-z])s\b/g, '$1');
  return text.match(/[\p{L}\d]+/gu) ?? [];
}

const TERMS_BY_HEADING = new Map(
  Object.entries(HEADINGS_BY_TERM).flatMap(([term, headings]) =>
    headings.split(', ').map((heading) => [listWords(heading).join(' '), term as ChartTerm] as const),
  ),
);

/** Words that qualify a heading without changing its term, as in "Actor name" and "Approx. length". */
const FILLER_WORDS = new Set('name list title approx approximate est estimated in mm ss h m s'.split(' '));

/** Words that describe a change, which a chart never lists. */
const PLOT_WORDS = new Set(
  `cue q lx qc from to into out off on in before after old new next change changing quick exit entrance enter
  entry window available allowed allotted needed buffer station where side wing booth hold dresser dressed crew
  helper assistant step action task preset`.split(/\s+/),
);
/** Words that may accompany PLOT_WORDS in a heading. */
const NEUTRAL_WORDS = new Set('of at by for re back end label'.split(' '));

function findTermOfWords(words: readonly string[]): ChartTerm | undefined {
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word));
  const exactTerm = TERMS_BY_HEADING.get(words.join(' ')) ?? TERMS_BY_HEADING.get(significantWords.join(' '));
  if (exactTerm || significantWords.length === 0) return exactTerm;
  if (/\btotal\b|^no (of|on|in)\b|^(cast|scene|head) (count|size)$/.test(words.join(' '))) return 'total';
  // A compound of known words: "Scene length", "Scene / Song", "Character / Actor".
  const terms = significantWords.map((word) => TERMS_BY_HEADING.get(word));
  if (terms.includes(undefined)) return undefined;
  return terms.filter((term) => term === 'length' || term === 'other').at(-1) ?? terms[0];
}

export function findChartTerm(heading: string): ChartTerm | undefined {
  return findTermOfWords(listWords(heading));
}

export function isPersonTerm(term: string | undefined): boolean {
  return term === 'performer' || term === 'character' || term === 'person';
}

/** True for a heading of a list of changes, such as "Exit time". A song title like "Into the Woods" is not one. */
export function isPlotHeading(heading: string): boolean {
  const words = listWords(heading);
  return (
    words.some((word) => PLOT_WORDS.has(word)) &&
    findTermOfWords(words) === undefined &&
    words.every(
      (word) =>
        PLOT_WORDS.has(word) || NEUTRAL_WORDS.has(word) || TERMS_BY_HEADING.has(word) || /^\d$/.test(word),
    )
  );
}

/** For a heading that names both, such as "Character (Actor)", tells whether the performer comes first. */
export function findIsPerformerFirst(heading: string): boolean | undefined {
  const terms = listWords(heading.replace(/[()[\]]/g, ' ')).map((word) => TERMS_BY_HEADING.get(word));
  if (!terms.includes('performer') || !terms.includes('character')) return undefined;
  return terms.indexOf('performer') < terms.indexOf('character');
}

/** True for a heading of a list of changes that a stage manager's running order has too. */
export function isStagingHeading(heading: string): boolean {
  return /\b(cue|q|lx|enter|entrance|exit|side|wing)s?\b/i.test(heading);
}
