import { formatClock } from '../format/showClock';
import { formatList, MAX_LISTED_ITEM_COUNT } from '../format/text';
import { formatChangeNames, getChangeName } from '../production/changeNames';
import { getRecordName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { findConflictingBookings, getConflicts, type ConflictPair, type ConflictResource } from './conflicts';
import { getOverlapSec } from './intervals';

export function describeResource(
  production: Production,
  { resourceType, resourceId }: ConflictResource,
): string {
  return `${resourceType === 'station' ? 'Station' : 'Dresser'}: ${getRecordName(production, resourceType, resourceId)}`;
}

/** Returns one sentence for each resource over which `change` is in conflict. */
export function describeChangeConflicts(production: Production, change: QuickChange): string[] {
  const groups = getConflicts(production).groupsByChangeId.get(change.id) ?? [];
  return groups.map((group) => {
    const { own, bookings, count } = findConflictingBookings(group, change.id, MAX_LISTED_ITEM_COUNT);
    const others = formatList(
      bookings,
      (other) => `${getChangeName(production, other.change)} for ${formatClock(getOverlapSec(other, own))}`,
      count,
    );
    const resourceName = getRecordName(production, group.resourceType, group.resourceId);
    return `Conflict: ${group.resourceType} ${resourceName} is shared with ${others}`;
  });
}

export function describePair(production: Production, { changeA, changeB }: ConflictPair): string {
  return formatChangeNames(production, [changeA, changeB]);
}

/** Formats "Q4 (Ada) and Q5 (Bo) · Dresser: Kim, 0:30". */
export function describeConflict(production: Production, pair: ConflictPair): string {
  return `${describePair(production, pair)} · ${describeResource(production, pair)}, ${formatClock(pair.overlapSec)}`;
}
