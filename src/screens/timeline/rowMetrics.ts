import { sumBy } from 'es-toolkit/math';
import { MIN_TARGET_SIZE } from '../../ui/theme';

/** The vertical geometry that every lane shares. */
export type RowMetrics = {
  rowHeight: number;
  /** The middle of the bar, from the top of the row. */
  centerY: number;
  barHeight: number;
  /** True when a row has room for a line of text above its bars. */
  hasLabels: boolean;
  /** Added to each lane, so that together they fill the chart. */
  spareHeight: number;
};

const MIN_ROW_HEIGHT = 10;
const MIN_LABELED_ROW_HEIGHT = 28;
const MAX_ROW_HEIGHT = 52;
const LABEL_HEIGHT = 16;
/** The vertical padding and border of a lane. */
const LANE_INSET = 5;

export function getLaneHeight(rowCount: number, rowHeight: number): number {
  return Math.max(MIN_TARGET_SIZE, rowCount * rowHeight + LANE_INSET);
}

/** Returns the tallest rows with which lanes of `rowCounts` rows fit in `height`. Detailed rows stay large enough to tap. */
export function fitRows(rowCounts: readonly number[], height: number, isDetailed: boolean): RowMetrics {
  const getTotalHeight = (candidateHeight: number): number =>
    sumBy(rowCounts, (rowCount) => getLaneHeight(rowCount, candidateHeight));
  const minRowHeight = isDetailed ? MIN_TARGET_SIZE : MIN_ROW_HEIGHT;
  let rowHeight = MAX_ROW_HEIGHT;
  while (rowHeight > minRowHeight && getTotalHeight(rowHeight) > height) rowHeight -= 1;
  const hasLabels = rowHeight >= MIN_LABELED_ROW_HEIGHT;
  const barSlotHeight = hasLabels ? rowHeight - LABEL_HEIGHT : rowHeight;
  return {
    rowHeight,
    centerY: rowHeight - barSlotHeight / 2,
    barHeight: Math.round(barSlotHeight * (isDetailed ? 0.6 : 0.8)),
    hasLabels,
    spareHeight: Math.floor(Math.max(0, height - getTotalHeight(rowHeight)) / Math.max(1, rowCounts.length)),
  };
}
