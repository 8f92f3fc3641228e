import { formatDateTime } from '../format/dateText';
import { formatClock, formatClockRange, formatWindow } from '../format/showClock';
import { getChangeName } from '../production/changeNames';
import { WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../production/limits';
import type { Production } from '../production/schema';
import type { MarkedTimes, MeasuredWindow, WindowWarning } from './measuredWindows';
import { listLastTapMarks } from './runMarks';
import type { RunRow } from './runRows';
import type { MarkType, RunThrough } from './runThrough';

export const MARK_LABELS: Record<MarkType, string> = { exit: 'Exit', entrance: 'Entrance', skip: 'Skip' };

export const WINDOW_WARNING_MESSAGES: Record<WindowWarning, string> = {
  outOfRange:
    `Out of range, so it can’t be applied. A window starts by ${formatClock(WINDOW_START_RANGE.maxSec)} ` +
    `and lasts ${formatClockRange(WINDOW_LENGTH_RANGE.minSec, WINDOW_LENGTH_RANGE.maxSec)}.`,
  editedSince: 'Edited since this run. Applying it may undo that edit.',
  lateResume: 'Check this time: the clock had been left paused.',
  setBack: 'Check this time: the phone’s clock was set back.',
};

/** Names the tap that Undo tap would remove. Returns an empty string when there is none. */
export function describeLastTap(rows: readonly RunRow[], production: Production, run: RunThrough): string {
  const marks = listLastTapMarks(run);
  if (marks.length === 0) return '';
  const change = rows.find((row) => row.change.id === marks[0].changeId)?.change;
  const changeName = change ? getChangeName(production, change) : 'of a deleted change';
  return `Last tap: ${MARK_LABELS[marks[0].type]} ${marks.length > 1 ? `${marks.length} together` : changeName}`;
}

export function formatRunDate(timeMs: number): string {
  return formatDateTime(new Date(timeMs).toISOString());
}

export function describeRunStart({ startedAtMs }: RunThrough): string {
  return startedAtMs === null ? 'Date not recorded' : `Started ${formatRunDate(startedAtMs)}`;
}

export function describeMeasuredTimes({ startSec, lengthSec }: MarkedTimes): string {
  return `Measured: ${lengthSec === null ? `only the exit, at ${formatClock(startSec)}` : formatWindow(startSec, lengthSec)}`;
}

export function describePlannedTimes({ change, isUnplanned, isAlreadyPlanned }: MeasuredWindow): string {
  if (isUnplanned) return 'Not in the plan. Applying it adds a draft.';
  return `Planned: ${isAlreadyPlanned ? 'the same' : formatWindow(change.windowStartSec, change.windowLengthSec)}`;
}
