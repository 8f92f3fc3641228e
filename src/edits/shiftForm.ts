import { sortBy } from 'es-toolkit/array';
import { CLOCK_FORMAT_MESSAGE, formatClock, parseClock } from '../format/showClock';
import { isInRange, WINDOW_START_RANGE, type TimeRange } from '../production/limits';
import { findChange } from '../production/records';
import type { Production } from '../production/schema';
import type { Result } from '../production/validationError';
import { hasStartTime, type ClockShift, type StartedChange } from './shift';

const AMOUNT_RANGE: TimeRange = { ...WINDOW_START_RANGE, minSec: 1, message: 'Use 0:01 to 9:59:59' };

export type SelectionShift = { changeIds: readonly string[]; offsetSec: number };
export type Shift = ClockShift | SelectionShift;

export type ShiftFormValues = {
  /** Earlier cuts time, and later adds it. */
  direction: 'earlier' | 'later';
  amountText: string;
  /** When set, only these changes move, and the fields below are ignored. */
  selectedIds?: readonly string[];
  pointType: 'cue' | 'time';
  /** The time is added or cut directly before this change's exit, so the exit moves by the whole amount. */
  changeId: string;
  /** Where the added or cut time begins. */
  pointText: string;
};

/** `shift` is null when either field has an error. */
export type ParsedShiftForm = { shift: Shift | null; amountError?: string; pointError?: string };

/** Lists the changes that can mark a point on the clock, in time order. */
export function listPointChanges(production: Production): StartedChange[] {
  return sortBy(production.changes.filter(hasStartTime), ['windowStartSec', 'cueOrder']);
}

export function createShiftForm(production: Production, selectedIds?: readonly string[]): ShiftFormValues {
  const changeId = listPointChanges(production).at(0)?.id ?? '';
  return { direction: 'later', amountText: '', selectedIds, pointType: 'cue', changeId, pointText: '' };
}

function parseTime(text: string, range: TimeRange): Result<number> {
  const value = parseClock(text);
  if (value === null) return { ok: false, message: CLOCK_FORMAT_MESSAGE };
  return isInRange(value, range) ? { ok: true, value } : { ok: false, message: range.message };
}

function resolvePoint(production: Production, values: ShiftFormValues, offsetSec: number): Result<number> {
  if (values.pointType === 'time') return parseTime(values.pointText, WINDOW_START_RANGE);
  const change = findChange(production, values.changeId);
  if (!change || !hasStartTime(change)) return { ok: false, message: 'Choose a cue that has a time' };
  const pointSec = change.windowStartSec + Math.min(0, offsetSec);
  if (pointSec >= 0) return { ok: true, value: pointSec };
  return {
    ok: false,
    message: `Only ${formatClock(change.windowStartSec)} of the show comes before this cue`,
  };
}

export function parseShiftForm(production: Production, values: ShiftFormValues): ParsedShiftForm {
  const amount = parseTime(values.amountText, AMOUNT_RANGE);
  const amountError = amount.ok ? undefined : amount.message;
  const offsetSec = (amount.ok ? amount.value : 0) * (values.direction === 'later' ? 1 : -1);
  if (values.selectedIds)
    return { shift: amount.ok ? { changeIds: values.selectedIds, offsetSec } : null, amountError };
  const point = resolvePoint(production, values, offsetSec);
  if (!point.ok) return { shift: null, amountError, pointError: point.message };
  return { shift: amount.ok ? { pointSec: point.value, offsetSec } : null, amountError };
}
