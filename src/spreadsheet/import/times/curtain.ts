import { uniq } from 'es-toolkit/array';
import type { ImportLog } from '../importLog';
import type { Table } from '../table';
import { formatTimeOfDay, getSecondsAfter, parseTimeOfDay, SECONDS_PER_DAY } from './timeOfDay';

const HALF_HOUR_SEC = 1800;
const MAX_FIRST_EXIT_SEC = 4 * 3600;
const TITLE_ROW_COUNT = 10;
const CURTAIN_PATTERN =
  /\b(?:curtain|(?:show|performance)(?: starts?| time)?|lights up)(?: up| rises?)?\W{1,5}(?:at )?(\d{1,2}(?:[:.]\d\d(?: ?[ap]m)?| ?[ap]m))/i;

/** Finds a curtain time in the title rows, as in "Curtain up 7:30 pm". */
function findStatedCurtain(tables: readonly Table[]): number | null {
  const titleText = tables.flatMap(({ rows }) => rows.slice(0, TITLE_ROW_COUNT).flat()).join(' ');
  return parseTimeOfDay(CURTAIN_PATTERN.exec(titleText)?.[1] ?? '');
}

/** AM and PM are omitted, since the sheet may not state them and the result does not depend on them. */
function formatCurtainTime(timeSec: number): string {
  return formatTimeOfDay(timeSec).replace(/ [AP]M$/, '');
}

/** Asks when the curtain rose. The likeliest answer is a stated time, or the half hour before the first exit. */
export function askCurtainTime(firstTimeSec: number, tables: readonly Table[], log: ImportLog): number {
  const halfHourSec = firstTimeSec - (firstTimeSec % HALF_HOUR_SEC);
  const candidates = [0, 1, 2].map(
    (count) => (halfHourSec - count * HALF_HOUR_SEC + SECONDS_PER_DAY) % SECONDS_PER_DAY,
  );
  const statedSec = findStatedCurtain(tables);
  const elapsedSec = statedSec === null ? Infinity : getSecondsAfter(statedSec, firstTimeSec);
  if (elapsedSec <= Math.min(MAX_FIRST_EXIT_SEC, firstTimeSec)) candidates.unshift(firstTimeSec - elapsedSec);
  const answer = log.askQuestion({
    id: 'curtain',
    text: `The sheet has times of day, from ${formatCurtainTime(firstTimeSec)}. When did the curtain rise?`,
    options: uniq(candidates).map((timeSec) => ({
      value: String(timeSec),
      label: formatCurtainTime(timeSec),
    })),
    answer: String(candidates[0]),
    timeInput: {
      label: 'The curtain rose at',
      example: '7:30',
      parse: parseTimeOfDay,
      format: formatCurtainTime,
    },
  });
  return Number(answer);
}
