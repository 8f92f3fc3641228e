import { clamp } from 'es-toolkit/math';
import { memoizeByLists } from '../production/memoize';
import type { Interval } from '../schedule/intervals';
import { getSchedule, SCHEDULE_LISTS } from '../schedule/schedule';
import { getBlockEndSec } from './blocks';

const MIN_SPAN_SEC = 10;
export const FOCUS_SPAN_SEC = 150;
const PADDING_SEC = 10;
const TICK_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 2700, 3600, 7200, 10_800];

export function getSpanSec({ startSec, endSec }: Interval): number {
  return endSec - startSec;
}

/** The interval that shows every timed change. */
export const getShowBounds = memoizeByLists(SCHEDULE_LISTS, (production): Interval => {
  const { bookings } = getSchedule(production);
  const endSec = Math.max(0, ...bookings.map(getBlockEndSec));
  const startSec = Math.min(endSec, ...bookings.map(({ window }) => window.startSec));
  return { startSec: Math.max(0, startSec - PADDING_SEC), endSec: endSec + PADDING_SEC };
});

/** Returns the viewport of `spanSec` that is closest to being centered on `centerSec` inside `bounds`. */
function createViewport(centerSec: number, spanSec: number, bounds: Interval): Interval {
  const clampedSpanSec = clamp(spanSec, MIN_SPAN_SEC, getSpanSec(bounds));
  const startSec = clamp(centerSec - clampedSpanSec / 2, bounds.startSec, bounds.endSec - clampedSpanSec);
  return { startSec, endSec: startSec + clampedSpanSec };
}

function getCenterSec({ startSec, endSec }: Interval): number {
  return (startSec + endSec) / 2;
}

export function clampViewport(viewport: Interval, bounds: Interval): Interval {
  return createViewport(getCenterSec(viewport), getSpanSec(viewport), bounds);
}

/** A `scale` above 1 zooms in. */
export function zoomViewport(viewport: Interval, scale: number, bounds: Interval): Interval {
  return createViewport(getCenterSec(viewport), getSpanSec(viewport) / scale, bounds);
}

/** Moves the viewport later by `fraction` of its span. */
export function panViewport(viewport: Interval, fraction: number, bounds: Interval): Interval {
  return createViewport(
    getCenterSec(viewport) + fraction * getSpanSec(viewport),
    getSpanSec(viewport),
    bounds,
  );
}

/** Zooms in on `target`, or on its beginning when it is too long for blocks to be readable. */
export function focusViewport(target: Interval, bounds: Interval): Interval {
  const shownSpanSec = Math.min(getSpanSec(target), FOCUS_SPAN_SEC - 2 * PADDING_SEC);
  return createViewport(target.startSec + shownSpanSec / 2, FOCUS_SPAN_SEC, bounds);
}

/** Lists round times inside `viewport`, at least `minStepSec` apart. */
export function listTicks(viewport: Interval, minStepSec: number): number[] {
  const stepSec = TICK_STEPS_SEC.find((step) => step >= minStepSec) ?? Math.ceil(minStepSec / 3600) * 3600;
  const ticks: number[] = [];
  for (let tick = Math.ceil(viewport.startSec / stepSec) * stepSec; tick < viewport.endSec; tick += stepSec)
    ticks.push(tick);
  return ticks;
}
