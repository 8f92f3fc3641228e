import { maxBy } from 'es-toolkit/array';
import { formatClock } from '../format/showClock';
import { getPerformerLabel } from '../production/changeNames';
import type { ChangeFields, Production, QuickChange } from '../production/schema';
import { findFirstStartIndex } from './intervals';
import { getBooking, getResourceIds, getSchedule, type Booking } from './schedule';

/** Returns the last of `bookings` to finish while the performer of `waiting` waits. */
function findAwaitedBooking(bookings: readonly Booking[], waiting: Booking): Booking | undefined {
  const previous: Booking | undefined = bookings[findFirstStartIndex(bookings, waiting.startSec) - 1];
  const arrivalSec = waiting.startSec - (waiting.change.waitSec ?? 0);
  return previous && previous.releaseSec > arrivalSec && previous.endSec <= waiting.startSec
    ? previous
    : undefined;
}

/** Returns the change that has a dresser or the station of `change` while its performer waits. */
export function findAwaitedChange(production: Production, change: QuickChange): QuickChange | undefined {
  const booking = change.waitSec ? getBooking(production, change) : null;
  if (!booking) return undefined;
  const { byResource } = getSchedule(production);
  const awaited = (['dresser', 'station'] as const).flatMap((type) =>
    getResourceIds(change, type).flatMap(
      (id) => findAwaitedBooking(byResource[type].get(id) ?? [], booking) ?? [],
    ),
  );
  return maxBy(awaited, ({ releaseSec }) => releaseSec)?.change;
}

/** Formats "Kit first, then Tom". */
export function describeTurnOrder(production: Production, first: QuickChange, second: QuickChange): string {
  return `${getPerformerLabel(production, first)} first, then ${getPerformerLabel(production, second)}`;
}

/** Formats "Tom waits 0:30". Returns an empty string for a change that does not wait. */
export function describeWait(production: Production, change: ChangeFields): string {
  return change.waitSec
    ? `${getPerformerLabel(production, change)} waits ${formatClock(change.waitSec)}`
    : '';
}
