import { sumBy } from 'es-toolkit/math';
import {
  drawIndex,
  drawItem,
  getExcessCost,
  isContested,
  isYieldDue,
  type Model,
  type Placement,
  type Task,
} from './model';
import { reinsertTasks, swapDressers, undoMove } from './moves';

const INITIAL_TEMPERATURE = 30;
const SWAP_PROBABILITY = 0.3;
const RANDOM_DRESSER_PROBABILITY = 0.1;
const MAX_SEED_CANDIDATE_COUNT = 10;
const WORK_PER_CONTESTED_PAIR = 36_000;
/** About five seconds without a JIT. Larger shows share it out. */
const MAX_TOTAL_WORK = 50_000_000;
/** With the teams fixed there are far fewer plans to try. */
const FIXED_TEAMS_WORK_FRACTION = 0.1;

/** Contested tasks that compete with each other, and their neighbors. `budget` is in units of `workCount`. */
type Region = { tasks: Task[]; budget: number };

function* findRegions(model: Model): Generator<number, Region[]> {
  const unvisited = new Set(model.tasks.filter((task) => isContested(task) && task.neighbors.length > 0));
  const regions: Region[] = [];
  for (const first of unvisited) {
    const tasks = new Set([first]);
    let pairCount = 0;
    for (const task of tasks) {
      if (!unvisited.delete(task)) continue;
      pairCount += 1 + task.neighbors.filter((neighbor) => isContested(neighbor.task)).length;
      for (const neighbor of task.neighbors) tasks.add(neighbor.task);
      model.workCount += 2 * task.neighbors.length;
      if (isYieldDue(model)) yield 0;
    }
    regions.push({ tasks: [...tasks], budget: pairCount * WORK_PER_CONTESTED_PAIR });
  }
  const scale =
    (model.keepsTeams ? FIXED_TEAMS_WORK_FRACTION : 1) *
    Math.min(1, MAX_TOTAL_WORK / sumBy(regions, (region) => region.budget));
  return regions.map(({ tasks, budget }) => ({ tasks, budget: budget * scale }));
}

/** Favors the tasks with the most to gain. */
function chooseSeed(model: Model, tasks: readonly Task[]): Task {
  let seed = drawItem(model, tasks);
  for (let count = drawIndex(model, MAX_SEED_CANDIDATE_COUNT); count >= 0; count -= 1) {
    const other = drawItem(model, tasks);
    if (getExcessCost(other) > getExcessCost(seed)) seed = other;
  }
  return seed;
}

/** Simulated annealing, which ends on the best placements that it saw. It yields whenever a pause is due. */
function* annealRegion(model: Model, { tasks, budget }: Region): Generator<void, void> {
  const endWorkCount = model.workCount + budget;
  const bestPlacements = new Map<Task, Placement>();
  let costAboveBest = 0;
  while (model.workCount < endWorkCount) {
    const seed = chooseSeed(model, tasks);
    if (costAboveBest === 0 && !isContested(seed) && !tasks.some(isContested)) break;
    const remainingFraction = (endWorkCount - model.workCount) / budget;
    // A uniform threshold stands in for the exponential one, because Math.log differs between engines.
    const maxCostDelta =
      2 *
      INITIAL_TEMPERATURE *
      remainingFraction *
      remainingFraction *
      remainingFraction *
      model.drawRandom();
    const canSwap = seed.placement.team.length > 0 && !model.keepsTeams;
    const move =
      canSwap && model.drawRandom() < SWAP_PROBABILITY
        ? swapDressers(model, seed)
        : reinsertTasks(model, seed, maxCostDelta);
    if (move.costDelta > maxCostDelta) {
      undoMove(move);
    } else {
      move.tasks.forEach((task, index) => {
        if (!bestPlacements.has(task)) bestPlacements.set(task, move.previous[index]);
        // A move can push a cost beyond the region, where nothing else would remove it.
        if (isContested(task) && !tasks.includes(task)) tasks.push(task);
      });
      if (costAboveBest + move.costDelta < 0) bestPlacements.clear();
      costAboveBest = Math.max(0, costAboveBest + move.costDelta);
    }
    if (isYieldDue(model)) yield;
  }
  for (const [task, placement] of bestPlacements) task.placement = placement;
}

/** Lowers the cost of a valid plan by moves that keep it valid. Yields its progress from 0 to 1. */
export function* improvePlan(model: Model): Generator<number, void> {
  model.randomDresserProbability = model.keepsTeams ? 0 : RANDOM_DRESSER_PROBABILITY;
  const regions = yield* findRegions(model);
  const totalBudget = sumBy(regions, (region) => region.budget);
  const firstWorkCount = model.workCount;
  for (const region of regions) {
    const annealing = annealRegion(model, region);
    while (!annealing.next().done) yield Math.min(1, (model.workCount - firstWorkCount) / totalBudget);
  }
}
