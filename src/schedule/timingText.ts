import { formatClock, formatOptionalClock, NOT_TIMED } from '../format/showClock';
import { formatCount, joinParts } from '../format/text';
import type { Timing } from './timing';

const BAND_LABELS = { spare: 'spare', understaffed: 'if staffed', tight: 'tight', overrun: 'Overrun' };

/** Says why the total or a walk is not known. Returns an empty string when both are. */
export function describeUntimedParts({ stepSpans, untimedStepCount, hasUntimedWalk }: Timing): string {
  if (stepSpans.length === 0) return 'No steps';
  if (untimedStepCount === 0) return hasUntimedWalk ? 'Walk not timed' : '';
  return `${formatCount(untimedStepCount, 'step')}${hasUntimedWalk ? ' and a walk' : ''} not timed`;
}

export function describeBuffer(timing: Timing): string {
  const { bufferSec, band } = timing;
  if (bufferSec === null) return NOT_TIMED;
  if (band === 'untimed') return describeUntimedParts(timing);
  return joinParts([`${formatClock(bufferSec)} ${BAND_LABELS[band]}`, describeUntimedParts(timing)], ', ');
}

/** Formats the total as "0:35", as "0:35+" with untimed steps, or as `fallback` when no step is timed. */
export function formatTotal({ totalSec, untimedStepCount }: Timing, fallback = 'not timed'): string {
  if (totalSec === 0) return fallback;
  return formatClock(totalSec) + (untimedStepCount > 0 ? '+' : '');
}

export function describeTotals(timing: Timing): string {
  const { walkSec, waitingSec } = timing;
  return joinParts([
    `Total ${formatTotal(timing)}`,
    walkSec > 0 && `Walk ${formatClock(walkSec)}`,
    waitingSec > 0 && `Wait ${formatClock(waitingSec)}`,
    `Window ${formatOptionalClock(timing.windowLengthSec, 'not timed')}`,
  ]);
}
