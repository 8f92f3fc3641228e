import { findOverloads, isOverlapping, type Interval } from '../../schedule/intervals';
import { MIN_SPARE_BUFFER_SEC } from '../../schedule/timing';
import { PLAN_COSTS } from '../planCost';
import {
  drawIndex,
  getDurationSec,
  isWithinWalk,
  placeTask,
  type Model,
  type Placement,
  type Task,
} from './model';

/** Breaks ties in favor of the start that a change has now. Summed over a whole production it stays below 1. */
const RETIMING_COST = 1 / 1024;
/** What one scan costs beyond its neighbors, in units of `workCount`. */
const WORK_PER_SCAN = 16;
/** Bounds the cost of an insertion where hundreds of changes overlap. */
const MAX_START_COUNT = 16;

function isStationFull({ capacity, neighbors }: Task, interval: Interval): boolean {
  const occupants = neighbors
    .filter(({ task, sharesStation }) => sharesStation && task.isPlaced && !task.placement.isCrowded)
    .map(({ task }) => task.placement)
    .filter((placement) => isOverlapping(placement, interval))
    .sort((first, second) => first.startSec - second.startSec);
  return findOverloads(occupants, capacity - 1).length > 0;
}

/** Marks the dressers who cannot do `task` from `startSec` to `endSec`. Returns true if its station has no room then. */
export function scanNeighbors(model: Model, task: Task, startSec: number, endSec: number): boolean {
  const { busyScans } = model;
  const { neighbors } = task;
  const scan = (model.scanCount += 1);
  model.workCount += neighbors.length + WORK_PER_SCAN;
  let occupantCount = 0;
  // Indexed loops, here and below: without a JIT, an iterator costs more than the body.
  for (let index = 0; index < neighbors.length; index += 1) {
    const neighbor = neighbors[index];
    if (!neighbor.task.isPlaced || !isWithinWalk(neighbor, startSec, endSec)) continue;
    const { team, isCrowded } = neighbor.task.placement;
    for (let member = 0; member < team.length; member += 1) busyScans[team[member]] = scan;
    if (neighbor.sharesStation && !isCrowded) occupantCount += 1;
  }
  if (occupantCount < task.capacity) return false;
  return task.capacity === 1 || isStationFull(task, { startSec, endSec });
}

/** Chooses up to `maxSize` dressers whom the last scan left free: the current team first, then substitutes at random. */
function chooseTeam(model: Model, { currentTeam }: Task, maxSize: number): number[] {
  const { busyScans, scanCount } = model;
  const team: number[] = [];
  if (maxSize > 0 && model.dresserIds.length > 0 && model.drawRandom() < model.randomDresserProbability) {
    const dresser = drawIndex(model, model.dresserIds.length);
    if (busyScans[dresser] !== scanCount) team.push(dresser);
    busyScans[dresser] = scanCount;
  }
  const firstMember = maxSize < currentTeam.length ? drawIndex(model, currentTeam.length) : 0;
  for (let offset = 0; offset < currentTeam.length && team.length < maxSize; offset += 1) {
    const dresser = currentTeam[(firstMember + offset) % currentTeam.length];
    if (busyScans[dresser] !== scanCount) team.push(dresser);
    busyScans[dresser] = scanCount;
  }
  if (team.length === maxSize || model.keepsTeams) return team;
  const dresserCount = model.dresserIds.length;
  const firstDresser = drawIndex(model, dresserCount);
  for (let offset = 0; offset < dresserCount; offset += 1) {
    const dresser = (firstDresser + offset) % dresserCount;
    if (busyScans[dresser] !== scanCount && team.push(dresser) === maxSize) break;
  }
  return team;
}

function getTeamCost(model: Model, { teamSize, currentTeam }: Task, team: readonly number[]): number {
  if (model.keepsTeams) return PLAN_COSTS.crowded * (teamSize - team.length);
  let cost = PLAN_COSTS.unfilled * (teamSize - team.length);
  if (team.length === 0 && teamSize > 0) cost += PLAN_COSTS.unstaffed;
  for (let member = 0; member < currentTeam.length; member += 1) {
    if (!team.includes(currentTeam[member])) cost += PLAN_COSTS.moved;
  }
  return cost;
}

/** Infinite when a wait would leave a negative buffer. */
function getTimingCost(task: Task, startSec: number, endSec: number): number {
  const bufferSec = task.deadlineSec - endSec;
  if (startSec === task.earliestStartSec)
    return bufferSec < 0 && startSec + task.durationSec <= task.deadlineSec ? PLAN_COSTS.madeLate : 0;
  if (bufferSec < 0) return Infinity;
  return bufferSec < MIN_SPARE_BUFFER_SEC ? PLAN_COSTS.madeTight : 0;
}

export function createPlacement(
  model: Model,
  task: Task,
  startSec: number,
  endSec: number,
  team: number[],
  isCrowded: boolean,
): Placement {
  const cost =
    getTeamCost(model, task, team) +
    getTimingCost(task, startSec, endSec) +
    (isCrowded ? PLAN_COSTS.crowded : 0) +
    (startSec === task.currentStartSec ? 0 : RETIMING_COST);
  return { startSec, endSec, team, isCrowded, cost };
}

/** A smaller team can take longer, and fewer dressers may be free for that long, so the scan repeats until both agree. */
export function findPlacementAt(model: Model, task: Task, startSec: number, maxTeamSize: number): Placement {
  for (let scannedSec = task.durationSec; ;) {
    const isCrowded = scanNeighbors(model, task, startSec, startSec + scannedSec);
    const team = chooseTeam(model, task, maxTeamSize);
    const durationSec = getDurationSec(task, team);
    if (durationSec <= scannedSec)
      return createPlacement(model, task, startSec, startSec + durationSec, team, isCrowded);
    scannedSec = durationSec;
  }
}

/** Lists, in order, the starts after a wait at which a neighbor frees a dresser or the station. */
export function listWaitingStarts(model: Model, task: Task): number[] {
  const { neighbors, earliestStartSec } = task;
  const latestStartSec = task.deadlineSec - task.durationSec;
  const startsSec: number[] = [];
  if (!task.isMovable || latestStartSec <= earliestStartSec) return startsSec;
  model.workCount += neighbors.length;
  for (let index = 0; index < neighbors.length; index += 1) {
    const neighbor = neighbors[index];
    const startSec = neighbor.task.placement.endSec + neighbor.walkSec;
    if (
      startSec > earliestStartSec &&
      startSec <= latestStartSec &&
      neighbor.task.isPlaced &&
      !startsSec.includes(startSec)
    )
      startsSec.push(startSec);
  }
  if (startsSec.length > 1) startsSec.sort((first, second) => first - second);
  // The last start, which follows every other task, is always kept.
  while (startsSec.length > MAX_START_COUNT) {
    startsSec.splice(drawIndex(model, startsSec.length - 1), 1);
    model.workCount += WORK_PER_SCAN;
  }
  return startsSec;
}

/** Places `task` at its cheapest start, with at most `maxTeamSize` dressers. */
export function insertTask(model: Model, task: Task, maxTeamSize = task.teamSize): void {
  let best = findPlacementAt(model, task, task.currentStartSec, maxTeamSize);
  if (best.cost > task.minCost) {
    const startsSec = listWaitingStarts(model, task);
    if (task.earliestStartSec < task.currentStartSec) startsSec.unshift(task.earliestStartSec);
    for (let index = 0; index < startsSec.length && best.cost >= task.minCost + 1; index += 1) {
      const placement = findPlacementAt(model, task, startsSec[index], maxTeamSize);
      if (placement.cost < best.cost) best = placement;
    }
  }
  placeTask(task, best);
}
