import { isMajority } from '../../majority';
import { PLAUSIBLE_WINDOW } from '../times/durationReading';
import { parseTimeText } from '../timeText';
import { WINDOW_FIELDS } from './columnFields';
import { findGuess, MIN_CERTAIN_SCORE, type ColumnGuess } from './columnGuess';
import type { Row } from './columns';

/** A length column with a lower score has a heading that could also mean the time needed. */
const MIN_EXPLICIT_LENGTH_SCORE = 90;

/** Lists the seconds in `timeColumns` for each of `rows` that has a time in all of them. */
function listRowTimes(timeColumns: readonly ColumnGuess[], rows: readonly Row[]): number[][] {
  return rows
    .map(({ cells }) => timeColumns.flatMap(({ index }) => parseTimeText(cells[index] ?? '', 1) ?? []))
    .filter((times) => times.length === timeColumns.length);
}

/** Two columns of show times, the second always a little later, are exit and entrance whatever their headings. */
function resolveClockPair(columns: ColumnGuess[], rows: readonly Row[]): void {
  const [exit, entrance, ...others] = columns.filter(({ cellType }) => cellType === 'clock');
  if (!entrance || others.length > 0 || exit.field === 'cueLabel' || findGuess(columns, 'end')) return;
  const start = findGuess(columns, 'start') ?? exit;
  const isPair =
    (start === exit || start === entrance) &&
    (entrance.field === 'unmapped' || entrance.score < MIN_CERTAIN_SCORE) &&
    isMajority(
      listRowTimes([exit, entrance], rows),
      ([exitSec, entranceSec]) => entranceSec > exitSec && entranceSec <= exitSec + PLAUSIBLE_WINDOW.maxSec,
    );
  if (!isPair) return;
  exit.field = 'start';
  entrance.field = 'end';
}

/** A second column of times, headed just "Time" or "Length", is whichever field the first leaves open. */
function resolveSpareColumn(columns: ColumnGuess[]): void {
  const length = findGuess(columns, 'length');
  const spare = columns.find(({ key, field }) => field === 'unmapped' && /^(time|timing|length)$/.test(key));
  if (!length || !spare) return;
  if (/avail|allow|allot/.test(length.key) && !findGuess(columns, 'timeNeeded')) spare.field = 'timeNeeded';
  else if (!findGuess(columns, 'start') && spare.samples.every((text) => text.includes(':')))
    spare.field = 'start';
}

/** Without an entrance, a "Time off" of short times is a length. Beside one, "Change time" can be the time needed. */
export function resolveWindowColumns(columns: ColumnGuess[], rows: readonly Row[]): void {
  resolveClockPair(columns, rows);
  resolveSpareColumn(columns);
  const [start, length, end] = WINDOW_FIELDS.map((field) => findGuess(columns, field));
  if (start && !length && !end && start.cellType === 'duration' && /\boff/.test(start.key))
    start.field = 'length';
  if (!start || !length || !end || findGuess(columns, 'timeNeeded')) return;
  if (length.score >= MIN_EXPLICIT_LENGTH_SCORE && !length.key.includes('change')) return;
  const isWindowLength = isMajority(
    listRowTimes([start, length, end], rows),
    ([startSec, lengthSec, endSec]) => startSec + lengthSec === endSec,
  );
  if (!isWindowLength) length.field = 'timeNeeded';
}
