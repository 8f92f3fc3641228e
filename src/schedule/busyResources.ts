import type { Production, QuickChange } from '../production/schema';
import { isOverlapping } from './intervals';
import { getBooking, getCapacity, getSchedule, type Booking, type ResourceType } from './schedule';

/** True when `bookings`, which are sorted by start, leave no room at some second. */
function isFull(bookings: readonly Booking[], capacity: number): boolean {
  let open: Booking[] = [];
  return bookings.some((booking) => {
    open = [...open.filter((other) => other.endSec > booking.startSec), booking];
    return open.length >= capacity;
  });
}

/**
 * Maps each of `resourceIds` that has no room when `change` needs it to the first other change that books
 * it then. `change` may be unsaved.
 */
export function findBusyResources(
  production: Production,
  type: ResourceType,
  change: QuickChange,
  resourceIds: readonly string[],
): Map<string, QuickChange> {
  const changesByResourceId = new Map<string, QuickChange>();
  const booking = getBooking(production, change);
  if (!booking) return changesByResourceId;
  const interval = type === 'performer' ? booking.window : booking;
  const bookingsByResourceId = getSchedule(production).byResource[type];
  for (const id of resourceIds) {
    const others = (bookingsByResourceId.get(id) ?? []).filter(
      (other) => isOverlapping(other, interval) && other.change.id !== change.id,
    );
    if (isFull(others, getCapacity(production, type, id))) changesByResourceId.set(id, others[0].change);
  }
  return changesByResourceId;
}
