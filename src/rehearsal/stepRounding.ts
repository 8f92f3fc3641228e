import { maxBy, minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { STEP_DURATION_RANGE } from '../production/limits';
import type { Step } from '../production/schema';
import { listStepPhases } from './stepPhases';
import { roundToSeconds } from './stopwatch';

type Share = { exactMs: number; minSec: number };

/** Rounds `shares` to seconds that sum to `totalSec`, by largest remainder, as far as their minimums allow. */
function apportionSeconds(totalSec: number, shares: readonly Share[]): number[] {
  const parts = shares.map((share) => ({
    ...share,
    roundedSec: Math.max(share.minSec, roundToSeconds(share.exactMs)),
  }));
  const getRemainderMs = (part: (typeof parts)[number]): number => part.exactMs - part.roundedSec * 1000;
  const errorSec = totalSec - sumBy(parts, (part) => part.roundedSec);
  for (let count = 0; count < Math.abs(errorSec); count += 1) {
    const reducibleParts = parts.filter((part) => part.roundedSec > part.minSec);
    const adjustedPart = errorSec > 0 ? maxBy(parts, getRemainderMs) : minBy(reducibleParts, getRemainderMs);
    if (adjustedPart) adjustedPart.roundedSec += Math.sign(errorSec);
  }
  return parts.map((part) => part.roundedSec);
}

/**
 * Rounds `durationsMs`, keyed by step index, to whole seconds whose total is the rounded exact total.
 * Rounding each alone would turn three steps of 15.3 s into 45 s. A step with no duration gets null.
 */
export function roundStepDurations(
  steps: readonly Step[],
  durationsMs: ReadonlyMap<number, number>,
): (number | null)[] {
  const { minSec } = STEP_DURATION_RANGE;
  const phases = listStepPhases(steps).map((phase) =>
    phase.map((sequence) =>
      sequence.flatMap((stepIndex) => {
        const exactMs = durationsMs.get(stepIndex);
        return exactMs === undefined ? [] : { stepIndex, exactMs, minSec };
      }),
    ),
  );
  const sumExactMs = (shares: readonly Share[]): number => sumBy(shares, (share) => share.exactMs);
  const phaseShares = phases.map((sequences) => ({
    exactMs: Math.max(...sequences.map(sumExactMs)),
    minSec: Math.max(...sequences.map((sequence) => sequence.length * minSec)),
  }));
  const phasesSec = apportionSeconds(roundToSeconds(sumExactMs(phaseShares)), phaseShares);

  const durationsSec: (number | null)[] = steps.map(() => null);
  phases.forEach((sequences, phaseIndex) => {
    const phaseSec = phasesSec[phaseIndex];
    for (const sequence of sequences) {
      const exactMs = sumExactMs(sequence);
      const isLongest = exactMs === phaseShares[phaseIndex].exactMs;
      const sequenceSec = isLongest ? phaseSec : Math.min(phaseSec, roundToSeconds(exactMs));
      apportionSeconds(sequenceSec, sequence).forEach((durationSec, position) => {
        durationsSec[sequence[position].stepIndex] = durationSec;
      });
    }
  });
  return durationsSec;
}
