import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { isSameTeam } from '../production/changeFields';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { findOverlapGroups } from '../schedule/intervals';
import { getSchedule, getWindow } from '../schedule/schedule';
import { searchExactly } from './exactSearch';
import { searchLocally } from './localSearch';
import type { Search, Task } from './task';

const MAX_EXACT_TASK_COUNT = 120;

export type Reassignment = { change: QuickChange; dresserIds: string[] };
/** `reassignments` is in cue order. `isCutShort` is true when optimality was not proven. */
export type DresserPlan = { reassignments: Reassignment[]; isCutShort: boolean };

function listReassignments(
  production: Production,
  getTeam: (change: QuickChange) => string[],
): Reassignment[] {
  return production.changes
    .map((change) => ({ change, dresserIds: getTeam(change) }))
    .filter(({ change, dresserIds }) => !isSameTeam(change.dresserIds, dresserIds));
}

/** Proposes teams with no dresser conflict and without `absentIds`. Untimed changes only lose absent dressers. */
export function* planDressers(production: Production, absentIds: readonly string[]): Search<DresserPlan> {
  const isPresent = (id: string): boolean => !absentIds.includes(id);
  const candidateIds = production.dressers.map((dresser) => dresser.id).filter(isPresent);
  const { groupsByChangeId } = getConflicts(production);
  const needsPlanning = (change: QuickChange): boolean =>
    !change.dresserIds.every(isPresent) ||
    (groupsByChangeId.get(change.id) ?? []).some((group) => group.resourceType === 'dresser');
  const staffedBookings = getSchedule(production).bookings.filter(
    ({ change }) => change.dresserIds.length > 0,
  );

  const teamsByChange = new Map<QuickChange, string[]>();
  let isCutShort = false;
  for (const { items: bookings } of findOverlapGroups(staffedBookings, 1)) {
    if (!bookings.some(({ change }) => needsPlanning(change))) continue;
    const tasks = bookings.map(({ startSec, endSec, change }): Task => ({
      startSec,
      endSec,
      candidateIds,
      teamSize: change.dresserIds.length,
      rehearsedIds: change.dresserIds,
    }));
    const optimalTeams = tasks.length <= MAX_EXACT_TASK_COUNT ? yield* searchExactly(tasks) : null;
    if (!optimalTeams) isCutShort = true;
    const teams = optimalTeams ?? (yield* searchLocally(tasks));
    bookings.forEach(({ change }, index) => teamsByChange.set(change, teams[index]));
  }
  const reassignments = listReassignments(
    production,
    (change) => teamsByChange.get(change) ?? change.dresserIds.filter(isPresent),
  );
  return { reassignments, isCutShort };
}

/** Gives every change of `absentId` to `substituteId`. This can create conflicts. */
export function planSubstitution(
  production: Production,
  absentId: string,
  substituteId: string,
): DresserPlan {
  const reassignments = listReassignments(production, (change) => [
    ...new Set(change.dresserIds.map((id) => (id === absentId ? substituteId : id))),
  ]);
  return { reassignments, isCutShort: false };
}

export function applyPlan(production: Production, plan: DresserPlan, context: EditContext): Production {
  return patchChanges(
    production,
    plan.reassignments.map(({ change, dresserIds }) => ({ id: change.id, dresserIds })),
    context,
  );
}

/** Lists the changes that `plan` leaves with nobody, leaves with a smaller team, or could not check. */
export function summarizePlan(
  production: Production,
  plan: DresserPlan,
): Record<'unstaffed' | 'shortHanded' | 'unchecked', QuickChange[]> {
  const teamSizes = new Map(
    plan.reassignments.map(({ change, dresserIds }) => [change.id, dresserIds.length]),
  );
  const getTeamSize = (change: QuickChange): number => teamSizes.get(change.id) ?? change.dresserIds.length;
  return {
    unstaffed: production.changes.filter((change) => getTeamSize(change) === 0),
    shortHanded: production.changes.filter(
      (change) => getTeamSize(change) > 0 && getTeamSize(change) < change.dresserIds.length,
    ),
    unchecked: production.changes.filter((change) => getWindow(change) === null),
  };
}
