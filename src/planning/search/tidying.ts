import { countConflicts, listNewNearConflicts } from './conflictCount';
import { isYieldDue, type Model, type Placement, type Task } from './model';
import { createPlacement, listWaitingStarts, scanNeighbors } from './placement';
import { revertTurns } from './reversion';

const MAX_PASS_COUNT = 6;
/** Reached only when hundreds of changes overlap. The plan is valid wherever the passes stop. */
const MAX_SHORTENING_WORK = 10_000_000;

/** Infinite for a placement that would cause a near conflict. */
function scorePlacement(model: Model, task: Task, placement: Placement): number {
  return listNewNearConflicts(model, task, placement).length > 0
    ? Infinity
    : countConflicts(model, task, placement);
}

/** Moves `task` to the start with the fewest conflicts at no extra cost: its current one, or else the earliest. */
function shortenWait(model: Model, task: Task): boolean {
  const { placement } = task;
  const durationSec = placement.endSec - placement.startSec;
  let best = { placement, conflictCount: scorePlacement(model, task, placement) };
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
    const conflictCount = scorePlacement(model, task, option);
    if ((conflictCount - best.conflictCount || getRank(option) - getRank(best.placement)) < 0)
      best = { placement: option, conflictCount };
  }
  task.placement = best.placement;
  return best.placement !== placement;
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

/** Removes what the search changed for no gain. */
export function* tidyPlan(model: Model): Generator<number, void> {
  yield* shareNewWork(model);
  const endWorkCount = model.workCount + MAX_SHORTENING_WORK;
  for (let pass = 0, isChanged = true; isChanged && pass < MAX_PASS_COUNT; pass += 1) {
    isChanged = false;
    for (const task of model.tasks) {
      if (task.isMovable && model.workCount < endWorkCount && shortenWait(model, task)) isChanged = true;
      if (isYieldDue(model)) yield 1;
    }
  }
  yield* revertTurns(model);
}
