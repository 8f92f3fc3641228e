import { getCapacity, getSchedule, type Booking, type ResourceType, type ScheduleInput } from './schedule';
import type { Venue } from './walks';

/** The bookings of one resource, which takes `capacity` changes at once. */
type ResourceBookings<Type> = {
  resourceType: Type;
  resourceId: string;
  capacity: number;
  bookings: Booking[];
};

/** Collects what `derive` finds on every resource of `types`. After an edit it runs only on the affected ones. */
export function memoizeByResource<Type extends ResourceType, Item>(
  types: readonly Type[],
  derive: (resource: ResourceBookings<Type>, venue: Venue) => Item[],
): (production: ScheduleInput) => Item[] {
  const itemsByList = new WeakMap<Booking[], Item[]>();
  return (production) =>
    types.flatMap((resourceType) =>
      [...getSchedule(production).byResource[resourceType]].flatMap(([resourceId, bookings]) => {
        const capacity = getCapacity(production, resourceType, resourceId);
        const items =
          itemsByList.get(bookings) ?? derive({ resourceType, resourceId, capacity, bookings }, production);
        itemsByList.set(bookings, items);
        return items;
      }),
    );
}
