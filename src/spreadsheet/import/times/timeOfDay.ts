import { formatClockWithHours } from '../../../format/showClock';

export const SECONDS_PER_DAY = 86_400;
const SECONDS_PER_HALF_DAY = SECONDS_PER_DAY / 2;

/** Parses "7:42 PM", "7.42pm", "8pm" or "19:42:10" into seconds after midnight. */
export function parseTimeOfDay(text: string): number | null {
  const match = /^(\d{1,2})(?:[:.h]([0-5]\d))?(?:[:.]([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/i.exec(
    text.trim(),
  );
  if (!match || Number(match[1]) > 23) return null;
  const [, hours, minutes = '0', seconds = '0', meridiem] = match;
  const writtenSec = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (!meridiem) return writtenSec;
  return (writtenSec % SECONDS_PER_HALF_DAY) + (meridiem.toLowerCase() === 'p' ? SECONDS_PER_HALF_DAY : 0);
}

/** Formats seconds after midnight as "7:42 PM" or "7:42:10 PM". */
export function formatTimeOfDay(timeSec: number, hasSeconds = timeSec % 60 !== 0): string {
  const clockText = formatClockWithHours(timeSec % SECONDS_PER_HALF_DAY).replace(/^0:/, '12:');
  return `${hasSeconds ? clockText : clockText.slice(0, -3)} ${timeSec < SECONDS_PER_HALF_DAY ? 'AM' : 'PM'}`;
}

/** Counts modulo 12 hours, so that a missing "PM" and a show that passes midnight both work. */
export function getSecondsAfter(curtainSec: number, timeSec: number): number {
  return (timeSec - curtainSec + SECONDS_PER_DAY) % SECONDS_PER_HALF_DAY;
}
