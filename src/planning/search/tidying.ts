import { findOverloads, getOverlapSec, isOverlapping, type Interval } from '../../schedule/intervals';
import { isYieldDue, type Model, type Placement, type Task } from './model';
import { createPlacement, listWaitingStarts, scanNeighbors } from './placement';
const MAX_PASS_COUNT = 6;
/** Reached only when hundreds of changes overlap. The plan is valid wherever the passes stop. */
const MAX_SHORTENING_WORK = 10_000_000;

/** Counts the conflicts that `task` would have during `interval`. Infinite if that would double-book a dresser. */
function countConflicts(model: Model, task: Task, interval: Interval): number {
  const getTeam = ({ currentTeam, placement }: Task): number[] =>
    model.keepsTeams ? currentTeam : placement.team;
  const occupants: Interval[] = [];
  let dresserConflictCount = 0;
  model.workCount += 4 * task.neighbors.length;
  for (const { task: other, walkSec, sharesStation } of task.neighbors) {
    if (getOverlapSec(other.placement, interval) + walkSec <= 0) continue;
    if (sharesStation) occupants.push(other.placement);
    for (const dresser of getTeam(other)) if (getTeam(task).includes(dresser)) dresserConflictCount += 1;
  }
  if (dresserConflictCount > 0 && !model.keepsTeams) return Infinity;
  if (task.capacity === 1) return dresserConflictCount + occupants.length;
  const overloads = findOverloads(
    occupants.sort((first, second) => first.startSec - second.startSec),
    task.capacity - 1,
  );
  return (
    dresserConflictCount +
    occupants.filter((occupant) => overloads.some((overload) => isOverlapping(overload, occupant))).length
  );
}

/** Moves `task` to the start with the fewest conflicts at no extra cost: its current one, or else the earliest. */
function shortenWait(model: Model, task: Task): boolean {
  const { placement } = task;
  const durationSec = placement.endSec - placement.startSec;
  let best = { placement, conflictCount: countConflicts(model, task, placement) };
  if (best.conflictCount === 0 && placement.startSec === task.currentStartSec) return false;
  const getRank = ({ startSec }: Placement): number => (startSec === task.currentStartSec ? -1 : startSec);
  for (const startSec of new Set([
    task.currentStartSec,
    task.earliestStartSec,
    ...listWaitingStarts(model, task),
  ])) {
    const endSec = startSec + durationSec;
    const option = createPlacement(
      model,
      task,
      startSec,
      endSec,
      placement.team,
      scanNeighbors(model, task, startSec, endSec),
    );
    if (Math.floor(option.cost) > placement.cost) continue;
    const conflictCount = countConflicts(model, task, option);
    if ((conflictCount - best.conflictCount || getRank(option) - getRank(best.placement)) < 0)
      best = { placement: option, conflictCount };
  }
  task.placement = best.placement;
  return best.placement !== placement;
}

/** Gives a change that had no turn its whole window again, unless that adds a conflict. Returns true if it did. */
function removeNeedlessTurn(model: Model, task: Task): boolean {
  const { placement, booking } = task;
  if (booking.change.waitSec !== null) return false;
  const workEndSec = task.earliestStartSec + placement.endSec - placement.startSec;
  const interval = { startSec: booking.startSec, endSec: Math.max(booking.endSec, workEndSec) };
  if (countConflicts(model, task, interval) > countConflicts(model, task, placement)) return false;
  task.placement = { ...placement, ...interval };
  return true;
}

/** Hands each substitute's place to the free dresser with the least new work. The cost stays the same. */
function* shareNewWork(model: Model): Generator<number, void> {
  const listSubstitutes = ({ placement, currentTeam }: Task): number[] =>
    placement.team.filter((dresser) => !currentTeam.includes(dresser));
  const tasks = model.tasks.filter((task) => listSubstitutes(task).length > 0);
  const newCounts = model.dresserIds.map(() => 0);
  for (const dresser of tasks.flatMap(listSubstitutes)) newCounts[dresser] += 1;
  for (let isChanged = true; isChanged;) {
    isChanged = false;
    for (const task of tasks) {
      scanNeighbors(model, task, task.placement.startSec, task.placement.endSec);
      for (const substitute of listSubstitutes(task)) {
        const { team } = task.placement;
        const other = newCounts.findIndex(
          (count, dresser) =>
            count + 1 < newCounts[substitute] &&
            model.busyScans[dresser] !== model.scanCount &&
            !team.includes(dresser) &&
            !task.currentTeam.includes(dresser),
        );
        if (other === -1) continue;
        task.placement = {
          ...task.placement,
          team: team.map((dresser) => (dresser === substitute ? other : dresser)),
        };
        newCounts[substitute] -= 1;
        newCounts[other] += 1;
        isChanged = true;
      }
      if (isYieldDue(model)) yield 1;
    }
  }
}

/** Removes what the search changed for no gain. Returns the wait of each task, which is null for no turn. */
export function* tidyPlan(model: Model): Generator<number, (number | null)[]> {
  yield* shareNewWork(model);
  const endWorkCount = model.workCount + MAX_SHORTENING_WORK;
  for (let pass = 0, isChanged = true; isChanged && pass < MAX_PASS_COUNT; pass += 1) {
    isChanged = false;
    for (const task of model.tasks) {
      if (task.isMovable && model.workCount < endWorkCount && shortenWait(model, task)) isChanged = true;
      if (isYieldDue(model)) yield 1;
    }
  }
  const waitsSec: (number | null)[] = [];
  for (const task of model.tasks) {
    if (!task.isMovable) waitsSec.push(task.booking.change.waitSec);
    else
      waitsSec.push(removeNeedlessTurn(model, task) ? null : task.placement.startSec - task.earliestStartSec);
    if (isYieldDue(model)) yield 1;
  }
  return waitsSec;
}
