import type { Step } from '../production/schema';
import { listStepLanes } from '../schedule/stepLanes';
import { groupSteps } from '../schedule/stepTimes';

/** Sequences of step indexes that start together, one for each person at work. */
type StepPhase = number[][];

/**
 * Splits `steps` into phases that run one after another. The owned steps of a group are one phase,
 * and each of its steps with no owner is a phase after that.
 */
export function listStepPhases(steps: readonly Step[]): StepPhase[] {
  return groupSteps(steps).flatMap((group) => {
    const firstIndex = steps.indexOf(group[0]);
    const ownedPhase: StepPhase = [];
    const unownedPhases: StepPhase[] = [];
    for (const { ownerId, stepIndexes } of listStepLanes(group)) {
      const sequence = stepIndexes.map((index) => firstIndex + index);
      if (ownerId === null) unownedPhases.push(...sequence.map((index) => [[index]]));
      else ownedPhase.push(sequence);
    }
    return ownedPhase.length > 0 ? [ownedPhase, ...unownedPhases] : unownedPhases;
  });
}

export function hasConcurrentSteps(steps: readonly Step[]): boolean {
  return listStepPhases(steps).some((phase) => phase.length > 1);
}

/** `splitsMs[i]` is the elapsed time at which step i ended, or undefined if it has not. */
export type Splits = readonly (number | undefined)[];

/** Returns the elapsed time at which each step began, or undefined for a step that has not. */
export function listStepStartsMs(steps: readonly Step[], splitsMs: Splits): Splits {
  const startsMs: (number | undefined)[] = steps.map(() => undefined);
  let phaseStartMs = 0;
  for (const phase of listStepPhases(steps)) {
    for (const sequence of phase) {
      sequence.forEach((stepIndex, position) => {
        startsMs[stepIndex] = position === 0 ? phaseStartMs : splitsMs[sequence[position - 1]];
      });
    }
    const endsMs = phase.flat().map((stepIndex) => splitsMs[stepIndex]);
    if (!endsMs.every((endMs) => endMs !== undefined)) break;
    phaseStartMs = Math.max(...endsMs);
  }
  return startsMs;
}
