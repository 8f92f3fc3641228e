import { median } from 'es-toolkit/math';
import { isMajority } from '../../majority';
import { splitLooks } from '../cells/lookText';
import { splitSteps } from '../cells/stepText';
import { isBackstageLocation, isPlaceholder, isStageSide, parseFlag } from '../cellText';
import { extractTime } from '../times/annotatedTime';
import { parseClockCell, splitClockRange } from '../times/clockCell';

/** What most cells of a column hold. A `clock` is a point in the show, and a `code` is a letter such as A or B. */
export type CellType =
  | 'empty'
  | 'flag'
  | 'integer'
  | 'decimal'
  | 'clock'
  | 'duration'
  | 'side'
  | 'location'
  | 'code'
  | 'timedSteps'
  | 'lookPair'
  | 'text';

/** Quick changes are shorter than this, and most of a show's cues are later. */
const MIN_CLOCK_MEDIAN_SEC = 300;
const MIN_ASCENDING_RATIO = 0.7;

function isTime(text: string): boolean {
  return (
    parseClockCell(splitClockRange(text)[0]) !== null ||
    (/^\W*(\d|about|approx|only)|^.{0,8}\d:\d\d.{0,4}$/i.test(text) && extractTime(text, 1) !== null)
  );
}

/** In order of precedence. */
const CELL_TESTS: [CellType, (text: string) => boolean][] = [
  ['integer', (text) => /^\d+$/.test(text)],
  ['decimal', (text) => /^\d+([.,]\d+)?$/.test(text)],
  ['flag', (text) => parseFlag(text) !== null || /^(qc|quick|fast|maybe|!+)!*$/i.test(text)],
  ['duration', isTime],
  ['side', isStageSide],
  ['code', (text) => /^((cast|team|group) \w+|\w+ (cast|team)|[a-z]([ /&+,]+[a-z])*|both)$/i.test(text)],
  ['timedSteps', (text) => splitSteps(text).some((step) => step.durationText !== '')],
  ['location', isBackstageLocation],
  ['lookPair', (text) => splitLooks(text, true) !== null],
];

function isShowClock(texts: readonly string[]): boolean {
  const times = texts.flatMap((text) => parseClockCell(splitClockRange(text)[0])?.writtenSec ?? []);
  const ascendingCount = times.filter((time, index) => index === 0 || time >= times[index - 1]).length;
  return (
    times.length * 2 > texts.length &&
    median(times) >= MIN_CLOCK_MEDIAN_SEC &&
    ascendingCount >= times.length * MIN_ASCENDING_RATIO
  );
}

export function findCellType(samples: readonly string[]): CellType {
  const texts = samples.filter((text) => /^no$/i.test(text) || !isPlaceholder(text));
  if (texts.length === 0) return 'empty';
  const type = CELL_TESTS.find(([, isMatch]) => isMajority(texts, isMatch))?.[0] ?? 'text';
  return (type === 'duration' || type === 'decimal') && isShowClock(texts) ? 'clock' : type;
}
