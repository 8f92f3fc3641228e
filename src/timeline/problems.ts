import { formatClock } from '../format/showClock';
import { formatCount } from '../format/text';
import type { Production } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { describeResource } from '../schedule/conflictText';
import type { Interval } from '../schedule/intervals';
import { getSchedule, type ResourceType } from '../schedule/schedule';
import { getActualEndSec } from './lanes';

/** `laneType` is the lane type in which the problem is visible, or null if it is visible in all. */
type Problem = Interval & { laneType: ResourceType | null; description: string };

/** Lists conflict groups and overruns in time order. */
export function listProblems(production: Production): Problem[] {
  const problems: Problem[] = getConflicts(production).groups.map((group) => ({
    startSec: group.startSec,
    endSec: group.endSec,
    laneType: group.resourceType,
    description: `${describeResource(production, group)} has ${formatCount(group.pairCount, 'conflict')}`,
  }));
  for (const booking of getSchedule(production).bookings) {
    const endSec = getActualEndSec(booking);
    if (endSec === booking.endSec) continue;
    const description = `${booking.change.cueLabel} overruns by ${formatClock(endSec - booking.endSec)}`;
    problems.push({ startSec: booking.startSec, endSec, laneType: null, description });
  }
  return problems.sort((first, second) => first.startSec - second.startSec);
}
