import type { Production, QuickChange } from '../production/schema';
import { findOverloads, isOverlapping } from './intervals';
import { getBooking, getCapacity, getSchedule, type ResourceType } from './schedule';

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
    const isFull = findOverloads(others, getCapacity(production, type, id) - 1).length > 0;
    if (isFull) changesByResourceId.set(id, others[0].change);
  }
  return changesByResourceId;
}
