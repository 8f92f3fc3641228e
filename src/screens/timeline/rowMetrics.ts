import { clamp } from 'es-toolkit/math';
import { MIN_TARGET_SIZE } from '../../ui/theme';

/** The vertical geometry of one row of blocks. `centerY` is the middle of the bar, from the top of the row. */
export type RowMetrics = { rowHeight: number; centerY: number; barHeight: number };

export const DETAILED_ROW_METRICS: RowMetrics = { rowHeight: MIN_TARGET_SIZE, centerY: 30, barHeight: 16 };

/** The lanes get about half of the window, and a lane has up to about four rows. */
const ROW_HEIGHT_FRACTION = 1 / 8;
const MIN_ROW_HEIGHT = 10;
const MAX_ROW_HEIGHT = 30;

/** Rows grow into the height that a few lanes would leave empty. */
export function getOverviewRowMetrics(windowHeight: number, laneCount: number): RowMetrics {
  const rowHeight = clamp(
    Math.round((windowHeight * ROW_HEIGHT_FRACTION) / laneCount),
    MIN_ROW_HEIGHT,
    MAX_ROW_HEIGHT,
  );
  return { rowHeight, centerY: rowHeight / 2, barHeight: Math.round(rowHeight * 0.8) };
}
