import type { Interval } from '../../schedule/intervals';
import type { Booking } from '../../schedule/schedule';

/** When a task holds its dressers and station, and who they are. Dressers are indexes into `Model.dresserIds`. */
export type Placement = Interval & {
  team: number[];
  /** A crowded task pays for its station and takes no room there. */
  isCrowded: boolean;
  cost: number;
};

/** Another task that can be near enough in time to compete for a dresser. */
export type Neighbor = { task: Task; walkSec: number; sharesStation: boolean };

/** A change with a window, as the search sees it. */
export type Task = {
  index: number;
  booking: Booking;
  /** False when the change keeps its booking, because its total or a walk is not known. */
  isMovable: boolean;
  /** Every movable task has a turn during the search. Tidying removes the needless ones. */
  hasTurn: boolean;
  /** The start with no wait. */
  earliestStartSec: number;
  /** The start with the wait that the change has now. */
  currentStartSec: number;
  /** The last end that leaves a buffer of 0. */
  deadlineSec: number;
  /** With the team that the change has now. */
  durationSec: number;
  /** With no dresser. */
  longestDurationSec: number;
  /** Null when the team makes no difference to `durationSec`. */
  computeDurationSec: ((team: readonly number[]) => number) | null;
  teamSize: number;
  /** The present dressers that the change has now. */
  currentTeam: number[];
  capacity: number;
  neighbors: Neighbor[];
  placement: Placement;
  /** False while `placement` is withdrawn, so that other tasks ignore it. */
  isPlaced: boolean;
  /** The cost of the task with no competition. */
  minCost: number;
};

export type Model = {
  tasks: Task[];
  /** The present dressers. */
  dresserIds: string[];
  /** With this set, a dresser who is left out of a placement stays on the change, in conflict. */
  keepsTeams: boolean;
  drawRandom: () => number;
  /** How often a team starts with any dresser and not one of its own. It gets the search out of local optima. */
  randomDresserProbability: number;
  /** A dresser is unavailable in the current scan if their entry equals `scanCount`, so a new scan clears nothing. */
  busyScans: Int32Array;
  scanCount: number;
  /** Counts neighbors visited. Budgets use this and not a clock, so that every device finds the same plan. */
  workCount: number;
  lastYieldWorkCount: number;
};

/** A few milliseconds without a JIT. */
const WORK_PER_YIELD = 20_000;

export function isYieldDue(model: Model): boolean {
  if (model.workCount - model.lastYieldWorkCount < WORK_PER_YIELD) return false;
  model.lastYieldWorkCount = model.workCount;
  return true;
}

export function drawIndex(model: Model, length: number): number {
  return Math.floor(model.drawRandom() * length);
}

export function drawItem<Item>(model: Model, items: readonly Item[]): Item {
  return items[Math.floor(model.drawRandom() * items.length)];
}

/** True when one dresser could not do both `neighbor` and a task from `startSec` to `endSec`. */
export function isWithinWalk(
  { task: { placement }, walkSec }: Neighbor,
  startSec: number,
  endSec: number,
): boolean {
  return startSec < placement.endSec + walkSec && placement.startSec < endSec + walkSec;
}

/** The part of the placement in which `task` can have a conflict. Without a turn, that excludes an overrun. */
export function getBookedInterval({ hasTurn, placement, booking }: Task): Interval {
  return hasTurn ? placement : booking.window;
}

/** Returns the `waitSec` of the change under its placement. */
export function getWaitSec(task: Task): number | null {
  if (!task.hasTurn) return null;
  return task.isMovable ? task.placement.startSec - task.earliestStartSec : task.booking.change.waitSec;
}

export function getDurationSec(task: Task, team: readonly number[]): number {
  return task.computeDurationSec && team.length < task.teamSize
    ? task.computeDurationSec(team)
    : task.durationSec;
}

/** What competition adds to the cost of `task`. */
export function getExcessCost(task: Task): number {
  return task.placement.cost - task.minCost;
}

/** Costs below 1 only break ties. */
export function isContested(task: Task): boolean {
  return getExcessCost(task) >= 1;
}

export function placeTask(task: Task, placement: Placement): void {
  task.placement = placement;
  task.isPlaced = true;
}
