import { findOverloads, getOverlapSec, isOverlapping, type Interval } from '../../schedule/intervals';
import { getHeldInterval } from '../../schedule/schedule';
import { getBookedInterval, isWithinWalk, type Model, type Task } from './model';

function countSharedDressers(model: Model, first: Task, second: Task): number {
  const firstTeam = model.keepsTeams ? first.currentTeam : first.placement.team;
  const secondTeam = model.keepsTeams ? second.currentTeam : second.placement.team;
  let count = 0;
  for (const dresser of secondTeam) if (firstTeam.includes(dresser)) count += 1;
  return count;
}

/** Counts the conflicts that `task` would have during `interval`. Infinite if that would double-book a dresser. */
export function countConflicts(model: Model, task: Task, interval: Interval): number {
  const occupants: Interval[] = [];
  let dresserConflictCount = 0;
  model.workCount += 4 * task.neighbors.length;
  for (const { task: other, walkSec, sharesStation } of task.neighbors) {
    if (getOverlapSec(other.placement, interval) + walkSec <= 0) continue;
    // A crowded task has paid for its station, so it matters only where it would show as a conflict.
    const occupant = other.placement.isCrowded ? getBookedInterval(other) : other.placement;
    if (sharesStation && isOverlapping(occupant, interval)) occupants.push(occupant);
    dresserConflictCount += countSharedDressers(model, task, other);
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

/**
 * Lists the tasks that would newly compete with `task` only during a walk or an overrun, if it took `turn`.
 * That shows as a warning, so it would take a conflict off the board unsolved. Empty unless the teams are kept.
 */
export function listNewNearConflicts(model: Model, task: Task, turn: Interval): Task[] {
  if (!model.keepsTeams) return [];
  model.workCount += 4 * task.neighbors.length;
  const nearby = task.neighbors.filter((neighbor) => isWithinWalk(neighbor, turn.startSec, turn.endSec));
  const canFillStation = nearby.filter((neighbor) => neighbor.sharesStation).length >= task.capacity;
  return nearby
    .filter(({ task: other, walkSec, sharesStation }) => {
      if (isOverlapping(turn, getBookedInterval(other))) return false;
      const wasNearConflict =
        !isOverlapping(task.booking, other.booking) &&
        getOverlapSec(getHeldInterval(task.booking), getHeldInterval(other.booking)) + walkSec > 0;
      return (
        !wasNearConflict && ((sharesStation && canFillStation) || countSharedDressers(model, task, other) > 0)
      );
    })
    .map((neighbor) => neighbor.task);
}
