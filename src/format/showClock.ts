export const CLOCK_FORMAT_MESSAGE = 'Use minutes:seconds';
export const NOT_TIMED = 'Not timed';

/** Parses mm:ss (minutes are unbounded) or h:mm:ss into seconds. Returns null for any other text. */
export function parseClock(text: string): number | null {
  const trimmed = text.trim();
  if (!/^\d{1,9}(:[0-5]\d){1,2}$/.test(trimmed)) return null;
  return trimmed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Formats non-negative `seconds` as h:mm:ss. */
export function formatClockWithHours(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}

/** Formats `seconds` as m:ss, or as h:mm:ss from one hour. Negative values get U+2212. */
export function formatClock(seconds: number): string {
  if (seconds < 0) return `−${formatClock(-seconds)}`;
  if (seconds >= 3600) return formatClockWithHours(seconds);
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

export function formatClockRange(fromSec: number, toSec: number): string {
  return `${formatClock(fromSec)} to ${formatClock(toSec)}`;
}

export function formatOptionalClock(seconds: number | null, fallback = NOT_TIMED): string {
  return seconds === null ? fallback : formatClock(seconds);
}

export function formatStepDuration(durationSec: number | null, fallback = NOT_TIMED): string {
  return durationSec === null ? fallback : `${durationSec} s`;
}

/** Formats a window as "10:00 for 0:45". */
export function formatWindow(startSec: number | null, lengthSec: number | null): string {
  if (startSec === null)
    return lengthSec === null ? 'not timed' : `${formatClock(lengthSec)} long, start not timed`;
  return lengthSec === null
    ? `${formatClock(startSec)}, length not timed`
    : `${formatClock(startSec)} for ${formatClock(lengthSec)}`;
}
