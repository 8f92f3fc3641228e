import { weakMapMemoize } from 'reselect';
import { formatClock, NOT_TIMED } from '../format/showClock';
import { formatCount } from '../format/text';
import type { ChangeFields, Step } from '../production/schema';

const MIN_SPARE_BUFFER_SEC = 10;

export type BufferBand = 'spare' | 'tight' | 'overrun' | 'untimed';
export type TimingInput = { windowLengthSec: number | null; steps: readonly Pick<Step, 'durationSec'>[] };
export type Timing = {
  /** Sum of the timed steps. */
  totalSec: number;
  /** Null without a window length. An upper bound while `untimedStepCount` is positive. */
  bufferSec: number | null;
  isOverrun: boolean;
  untimedStepCount: number;
  band: BufferBand;
};

function getBufferBand(bufferSec: number | null, untimedStepCount: number): BufferBand {
  if (bufferSec !== null && bufferSec < 0) return 'overrun';
  if (bufferSec === null || untimedStepCount > 0) return 'untimed';
  return bufferSec >= MIN_SPARE_BUFFER_SEC ? 'spare' : 'tight';
}

export const getTiming = weakMapMemoize(({ windowLengthSec, steps }: TimingInput): Timing => {
  let totalSec = 0;
  let untimedStepCount = 0;
  for (const { durationSec } of steps) {
    if (durationSec === null) untimedStepCount += 1;
    else totalSec += durationSec;
  }
  const bufferSec = windowLengthSec === null ? null : windowLengthSec - totalSec;
  const band = getBufferBand(bufferSec, untimedStepCount);
  return { totalSec, bufferSec, isOverrun: band === 'overrun', untimedStepCount, band };
});

export function hasMissingTime(change: ChangeFields): boolean {
  return (
    change.windowStartSec === null ||
    change.windowLengthSec === null ||
    getTiming(change).untimedStepCount > 0
  );
}

const BAND_LABELS = { spare: 'spare', tight: 'tight', overrun: 'Overrun' };

export function describeUntimedSteps(untimedStepCount: number): string {
  return `${formatCount(untimedStepCount, 'step')} not timed`;
}

export function describeBuffer({ bufferSec, band, untimedStepCount }: Timing): string {
  if (bufferSec === null) return NOT_TIMED;
  if (band === 'untimed') return describeUntimedSteps(untimedStepCount);
  const text = `${formatClock(bufferSec)} ${BAND_LABELS[band]}`;
  return untimedStepCount > 0 ? `${text}, ${describeUntimedSteps(untimedStepCount)}` : text;
}
