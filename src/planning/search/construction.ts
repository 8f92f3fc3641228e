import { groupBy } from 'es-toolkit/array';
import { findExcessIntervals } from '../planCost';
import { isContested, isYieldDue, type Model, type Task } from './model';
import { createPlacement, findPlacementAt, insertTask } from './placement';

/** Marks the fewest of `tasks` as crowded, so that the search does not take relabeling them for an improvement. */
function markCrowdedTasks(model: Model, tasks: readonly Task[]): void {
  const stationed = tasks.filter((task) => task.booking.change.stationId !== null);
  for (const stationTasks of Object.values(
    groupBy(stationed, (task) => String(task.booking.change.stationId)),
  )) {
    const intervals = stationTasks.map((task) => ({
      startSec: task.placement.startSec,
      endSec: task.placement.endSec,
      task,
    }));
    for (const { task, startSec, endSec } of findExcessIntervals(intervals, stationTasks[0].capacity))
      task.placement = createPlacement(model, task, startSec, endSec, task.placement.team, true);
  }
}

/** Places every task: as it is now wherever its team is free, tightest deadline first, and otherwise at its cheapest. */
export function* constructPlan(model: Model): Generator<number, void> {
  const tasks = [...model.tasks].sort(
    (first, second) => first.deadlineSec - second.deadlineSec || first.index - second.index,
  );
  for (const task of tasks) {
    task.minCost = Math.floor(findPlacementAt(model, task, task.earliestStartSec, task.teamSize).cost);
    if (isYieldDue(model)) yield 0;
  }
  for (const task of tasks) {
    const { startSec, endSec, team, cost } = findPlacementAt(
      model,
      task,
      task.currentStartSec,
      task.currentTeam.length,
    );
    task.placement = createPlacement(model, task, startSec, endSec, team, false);
    task.isPlaced = cost < Infinity && task.currentTeam.every((dresser) => team.includes(dresser));
    if (isYieldDue(model)) yield 0;
  }
  markCrowdedTasks(
    model,
    tasks.filter((task) => task.isPlaced),
  );
  for (const task of tasks) {
    if (!task.isPlaced || isContested(task)) insertTask(model, task);
    if (isYieldDue(model)) yield 0;
  }
}
