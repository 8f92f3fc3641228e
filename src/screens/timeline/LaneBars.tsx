import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Interval } from '../../schedule/intervals';
import { listWalks } from '../../timeline/blocks';
import type { LaneRows } from '../../timeline/laneLayout';
import { useColors, type ColorName } from '../../ui/theme';
import { formatBar, type PlotScale } from './plotScale';
import type { RowMetrics } from './rowMetrics';

/** The parts of a block, in drawing order. */
export const PART_COLORS = {
  window: 'inputBorder',
  booked: 'chartFill',
  conflictBooked: 'dangerFill',
  walk: 'muted',
  steps: 'accent',
  conflictSteps: 'danger',
  overrun: 'warningFill',
} satisfies Record<string, ColorName>;

type Part = keyof typeof PART_COLORS;

const CONFLICT_BOOKED_OPACITY = 0.4;
export const WINDOW_HEIGHT = 2;
export const WALK_HEIGHT = 6;

function buildPaths(
  { blocks }: LaneRows,
  scale: PlotScale,
  metrics: RowMetrics,
): Partial<Record<Part, string>> {
  const { rowHeight, centerY, barHeight } = metrics;
  const paths: Partial<Record<Part, string>> = {};
  for (const block of blocks) {
    const { booking, isConflicted } = block;
    const addBar = (part: Part, interval: Interval, height: number): void => {
      const top = block.rowIndex * rowHeight + centerY - height / 2;
      paths[part] = (paths[part] ?? '') + formatBar(scale, interval, top, height);
    };
    addBar('window', booking.window, WINDOW_HEIGHT);
    addBar(isConflicted ? 'conflictBooked' : 'booked', booking, barHeight);
    addBar(isConflicted ? 'conflictSteps' : 'steps', booking.work, barHeight);
    // In detail the overrun is hatched by BlockLink. In the overview a walk is too short to see.
    if (scale.isDetailed) listWalks(block).forEach((walk) => addBar('walk', walk, WALK_HEIGHT));
    else addBar('overrun', { startSec: booking.window.endSec, endSec: block.endSec }, barHeight);
  }
  return paths;
}

type Props = { rows: LaneRows; scale: PlotScale; metrics: RowMetrics };

/** Draws any number of blocks as one path for each part. */
export function LaneBars({ rows, scale, metrics }: Props): ReactElement {
  const colors = useColors();
  const paths = buildPaths(rows, scale, metrics);
  return (
    <Svg aria-hidden width={scale.canvasWidth} height={rows.rowCount * metrics.rowHeight}>
      {(Object.keys(PART_COLORS) as Part[])
        .filter((part) => paths[part])
        .map((part) => (
          <Path
            key={part}
            d={paths[part]}
            fill={colors[PART_COLORS[part]]}
            fillOpacity={part === 'conflictBooked' ? CONFLICT_BOOKED_OPACITY : 1}
          />
        ))}
    </Svg>
  );
}
