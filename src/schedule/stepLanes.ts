import { sortBy } from 'es-toolkit/array';
import { SELF_OWNER_ID, type Step } from '../production/schema';
import { appendToGroup } from './grouping';

/** The steps of one person. `ownerId` is null for the steps that name nobody. */
export type StepLane = { ownerId: string | null; stepIndexes: number[] };

/** Lists the dressers in order of their first step, then the performer, then the steps that name nobody. */
export function listStepLanes(steps: readonly Pick<Step, 'ownerId'>[]): StepLane[] {
  const indexesByOwnerId = new Map<string | null, number[]>();
  steps.forEach((step, index) => appendToGroup(indexesByOwnerId, step.ownerId, index));
  const getRank = ({ ownerId }: StepLane): number => [SELF_OWNER_ID, null].indexOf(ownerId);
  return sortBy(
    Array.from(indexesByOwnerId, ([ownerId, stepIndexes]) => ({ ownerId, stepIndexes })),
    [getRank, (lane) => lane.stepIndexes[0]],
  );
}
