import { PLAN_COSTS } from '../planCost';
import {
  drawIndex,
  drawItem,
  getDurationSec,
  getExcessCost,
  isWithinWalk,
  placeTask,
  type Model,
  type Placement,
  type Task,
} from './model';
import { createPlacement, findPlacementAt, insertTask, listWaitingStarts } from './placement';

const MAX_WITHDRAWN_COUNT = 5;
const EJECTION_PROBABILITY = 0.5;
const SMALL_TEAM_PROBABILITY = 0.3;
const WORK_PER_MOVE = 40;

/** A move has already replaced the placements of `tasks`. `previous[i]` is what `tasks[i]` had before. */
export type Move = { tasks: Task[]; previous: Placement[]; costDelta: number };

export function undoMove({ tasks, previous }: Move): void {
  for (let index = 0; index < previous.length; index += 1) {
    tasks[index].placement = previous[index];
    tasks[index].isPlaced = true;
  }
}

/** Lists the tasks that keep `dresser` from doing `task` between `startSec` and `endSec`. */
function listBlockers(
  model: Model,
  { neighbors }: Task,
  startSec: number,
  endSec: number,
  dresser: number,
): Task[] {
  const blockers: Task[] = [];
  model.workCount += neighbors.length;
  for (let index = 0; index < neighbors.length; index += 1) {
    const neighbor = neighbors[index];
    if (isWithinWalk(neighbor, startSec, endSec) && neighbor.task.placement.team.includes(dresser))
      blockers.push(neighbor.task);
  }
  return blockers;
}

/** Adds tasks that are placed within the windows of `tasks`, each at a random index from `firstIndex` on. */
function addNearbyTasks(model: Model, tasks: Task[], targetCount: number, firstIndex: number): void {
  for (let attempt = 0; attempt < 3 * targetCount && tasks.length < targetCount; attempt += 1) {
    const { neighbors, earliestStartSec, deadlineSec, placement } = drawItem(model, tasks);
    const neighbor = drawItem(model, neighbors);
    if (
      isWithinWalk(neighbor, earliestStartSec, Math.max(deadlineSec, placement.endSec + 1)) &&
      !tasks.includes(neighbor.task)
    )
      tasks.splice(firstIndex + drawIndex(model, tasks.length + 1 - firstIndex), 0, neighbor.task);
  }
}

/**
 * Withdraws `seed` and a few tasks around it, and inserts them again in a random order. An ejection puts
 * `seed` first, at a random start, and withdraws whatever keeps one dresser from it. Stops early, with
 * tasks still withdrawn, once the cost has risen by more than `maxCostDelta`.
 */
export function reinsertTasks(model: Model, seed: Task, maxCostDelta: number): Move {
  model.workCount += WORK_PER_MOVE;
  const isEjection = model.drawRandom() < EJECTION_PROBABILITY;
  const seedStartSec = isEjection
    ? drawItem(model, [seed.earliestStartSec, ...listWaitingStarts(model, seed)])
    : 0;
  const tasks = isEjection
    ? [
        seed,
        ...listBlockers(
          model,
          seed,
          seedStartSec,
          seedStartSec + seed.longestDurationSec,
          drawIndex(model, model.dresserIds.length),
        ),
      ]
    : [seed];
  addNearbyTasks(model, tasks, 1 + drawIndex(model, MAX_WITHDRAWN_COUNT), isEjection ? 1 : 0);

  const move: Move = { tasks, previous: [], costDelta: 0 };
  for (let index = 0; index < tasks.length; index += 1) {
    move.previous.push(tasks[index].placement);
    move.costDelta -= getExcessCost(tasks[index]);
    tasks[index].isPlaced = false;
  }
  // Sometimes teams start small and are filled afterwards, so that the first task cannot take every dresser.
  const startsSmall = move.costDelta <= -PLAN_COSTS.unfilled && model.drawRandom() < SMALL_TEAM_PROBABILITY;
  const unfinished: Task[] = [];
  for (let index = 0; index < tasks.length && move.costDelta <= maxCostDelta; index += 1) {
    const task = tasks[index];
    const teamSize =
      startsSmall && task.teamSize > 1 ? 1 + drawIndex(model, task.teamSize - 1) : task.teamSize;
    if (isEjection && task === seed) placeTask(task, findPlacementAt(model, task, seedStartSec, teamSize));
    else insertTask(model, task, teamSize);
    if (teamSize < task.teamSize) unfinished.splice(drawIndex(model, unfinished.length + 1), 0, task);
    else move.costDelta += getExcessCost(task);
  }
  for (let index = 0; index < unfinished.length && move.costDelta <= maxCostDelta; index += 1) {
    insertTask(model, unfinished[index]);
    move.costDelta += getExcessCost(unfinished[index]);
  }
  return move;
}

/** Exchanges two dressers on `seed` and on every task that this forces in turn (a Kempe chain). No start moves. */
export function swapDressers(model: Model, seed: Task): Move {
  const { team } = seed.placement;
  const displaced = seed.currentTeam.filter((dresser) => !team.includes(dresser));
  const first = drawItem(model, team);
  const second = drawItem(model, [...displaced, drawIndex(model, model.dresserIds.length)]);
  const move: Move = { tasks: team.includes(second) ? [] : [seed], previous: [], costDelta: 0 };
  model.workCount += WORK_PER_MOVE;
  for (const task of move.tasks) {
    const { placement } = task;
    const { startSec, endSec, isCrowded } = placement;
    const [outgoing, incoming] = placement.team.includes(first) ? [first, second] : [second, first];
    const swappedTeam = placement.team.map((dresser) => (dresser === outgoing ? incoming : dresser));
    move.previous.push(placement);
    task.placement = createPlacement(model, task, startSec, endSec, swappedTeam, isCrowded);
    move.costDelta +=
      getDurationSec(task, swappedTeam) === endSec - startSec
        ? task.placement.cost - placement.cost
        : Infinity;
    for (const blocker of listBlockers(model, task, startSec, endSec, incoming)) {
      if (!move.tasks.includes(blocker)) move.tasks.push(blocker);
    }
    model.workCount += WORK_PER_MOVE;
  }
  return move;
}
