import { formatClock } from '../format/showClock';
import { formatCount } from '../format/text';
import { formatChangeNames, getChangeName } from '../production/changeNames';
import { getRecordName } from '../production/records';
import type { Production } from '../production/schema';
import { getConflicts, type ConflictGroup } from '../schedule/conflicts';
import type { Interval } from '../schedule/intervals';
import { getSchedule, type Booking, type ResourceType } from '../schedule/schedule';
import { getStaffingProblem, STAFFING_LABELS } from '../schedule/staffing';
import { getBlockEndSec } from './blocks';
import { getLaneId } from './lanes';

/** Where a problem lies in the order of problems. `key` identifies it across edits. */
export type ProblemPosition = Interval & { key: string };

export type Problem = ProblemPosition & {
  laneType: ResourceType;
  laneId: string;
  changeIds: string[];
  description: string;
};

export function comparePositions(first: ProblemPosition, second: ProblemPosition): number {
  return first.startSec - second.startSec || Number(first.key > second.key) - Number(first.key < second.key);
}

function createConflictProblem(production: Production, group: ConflictGroup): Problem {
  const changes = group.claims.map(({ booking }) => booking.change);
  const changeIds = changes.map(({ id }) => id);
  const resourceName = getRecordName(production, group.resourceType, group.resourceId);
  const [first, second] = group.claims;
  return {
    key: `conflict ${group.resourceId} ${changeIds[0]}`,
    // The first overlap of the group.
    startSec: second.startSec,
    endSec: Math.min(first.endSec, second.endSec),
    laneType: group.resourceType,
    laneId: group.resourceId,
    changeIds,
    description: `${resourceName} has ${formatCount(group.pairCount, 'conflict')}: ${formatChangeNames(production, changes)}`,
  };
}

function listChangeProblems(production: Production, booking: Booking): Problem[] {
  const { change, window } = booking;
  const createProblem = (kind: string, { startSec, endSec }: Interval, text: string): Problem => ({
    key: `${kind} ${change.id}`,
    startSec,
    endSec,
    laneType: 'dresser',
    laneId: getLaneId(change, 'dresser'),
    changeIds: [change.id],
    description: `${getChangeName(production, change)}: ${text}`,
  });
  const problems: Problem[] = [];
  const staffingProblem = getStaffingProblem(change);
  if (staffingProblem)
    problems.push(createProblem('staffing', booking.work, STAFFING_LABELS[staffingProblem]));
  if (booking.timing.isOverrun) {
    const overrun = { startSec: window.endSec, endSec: getBlockEndSec(booking) };
    problems.push(
      createProblem('overrun', overrun, `Overrun by ${formatClock(overrun.endSec - overrun.startSec)}`),
    );
  }
  return problems;
}

/** Lists the conflict groups, overruns and understaffed changes that have a time, in time order. */
export function listProblems(production: Production): Problem[] {
  return [
    ...getConflicts(production).groups.map((group) => createConflictProblem(production, group)),
    ...getSchedule(production).bookings.flatMap((booking) => listChangeProblems(production, booking)),
  ].sort(comparePositions);
}
