import { clamp } from 'es-toolkit/math';
import { memoizeByLists } from '../production/memoize';
import type { Interval } from '../schedule/intervals';
import { getSchedule, SCHEDULE_LISTS } from '../schedule/schedule';
import { getActualEndSec } from './lanes';

const MIN_SPAN_SEC = 10;
const MIN_FOCUS_SPAN_SEC = 150;
const PADDING_SEC = 10;
const TICK_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 2700, 3600, 7200, 10_800];

export function getSpanSec({ startSec, endSec }: Interval): number {
  return endSec - startSec;
}

/** The interval that shows every timed change. */
export const getShowBounds = memoizeByLists(SCHEDULE_LISTS, (production): Interval => {
  const { bookings } = getSchedule(production);
  return {
    startSec: Math.max(0, (bookings.at(0)?.startSec ?? 0) - PADDING_SEC),
    endSec: Math.max(0, ...bookings.map(getActualEndSec)) + PADDING_SEC,
  };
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

export function focusViewport(target: Interval, bounds: Interval): Interval {
  return createViewport(
    getCenterSec(target),
    Math.max(MIN_FOCUS_SPAN_SEC, getSpanSec(target) + 2 * PADDING_SEC),
    bounds,
  );
}

/** Lists round times inside `viewport`, at least `minStepSec` apart. */
export function listTicks(viewport: Interval, minStepSec: number): number[] {
  const stepSec = TICK_STEPS_SEC.find((step) => step >= minStepSec) ?? Math.ceil(minStepSec / 3600) * 3600;
  const ticks: number[] = [];
  for (let tick = Math.ceil(viewport.startSec / stepSec) * stepSec; tick < viewport.endSec; tick += stepSec)
    ticks.push(tick);
  return ticks;
}
