import type { Interval } from '../schedule/intervals';

/** A timed change as the solver sees it. Lists of tasks are sorted by start. */
export type Task = Interval & {
  /** The upper bound on the team: its size before planning. */
  teamSize: number;
  /** The dressers that may be assigned. */
  candidateIds: readonly string[];
  /** The team before planning. Keeping a member is better than substituting one. */
  rehearsedIds: readonly string[];
};

/** `teams[i]` holds the dresser ids assigned to task i. */
export type Teams = string[][];

/** A computation that the caller can suspend or abandon. It yields the show time, in seconds, that it has reached. */
export type Search<Value> = Generator<number, Value>;
