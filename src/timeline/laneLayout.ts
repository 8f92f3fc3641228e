import { minBy, partition } from 'es-toolkit/array';
import { findFirstStartIndex, getOverlapSec, isOverlapping, type Interval } from '../schedule/intervals';
import type { Block } from './blocks';
import type { Lane } from './lanes';
import type { Problem } from './problems';

const MAX_IDLE_LANE_COUNT = 12;
const MAX_ROW_COUNT = 12;

/** A lane as it is listed. `markedIds` are the ids of its changes that the current problem involves. */
export type VisibleLane = Lane & { visibleBlocks: Block[]; markedIds: ReadonlySet<string> };

/**
 * Lists the lanes to show in `viewport`. The lane of `problem` comes first, so that it is on screen.
 * Above MAX_IDLE_LANE_COUNT lanes, those with no visible block are dropped.
 */
export function listVisibleLanes(
  lanes: readonly Lane[],
  viewport: Interval,
  problem?: Problem,
): VisibleLane[] {
  const visibleLanes = lanes
    .map((lane) => ({
      ...lane,
      visibleBlocks: lane.blocks.filter((block) => isOverlapping(block, viewport)),
      markedIds: new Set(lane.id === problem?.laneId ? problem.changeIds : []),
    }))
    .filter((lane) => lanes.length <= MAX_IDLE_LANE_COUNT || lane.visibleBlocks.length > 0);
  return partition(visibleLanes, (lane) => lane.markedIds.size > 0).flat();
}

export type StackedBlock = Block & { rowIndex: number; isMarked: boolean };

/** `blocks` are sorted by row, then start. `hiddenCount` counts the visible blocks that did not fit in MAX_ROW_COUNT rows. */
export type LaneRows = { blocks: StackedBlock[]; rowCount: number; hiddenCount: number };

/** `row` must be disjoint and sorted by start. */
function hasRoom(row: readonly Interval[], block: Block): boolean {
  const index = findFirstStartIndex(row, block.endSec);
  return index === 0 || row[index - 1].endSec <= block.startSec;
}

/**
 * Stacks the blocks of `lane` that lie in `overscan` so that none covers another. Marked blocks get the
 * top rows, and blocks outside the viewport only fill the rows that the visible ones need.
 */
export function stackBlocks(lane: VisibleLane, overscan: Interval): LaneRows {
  const rows: StackedBlock[][] = [[]];
  const isMarked = (block: Block): boolean => lane.markedIds.has(block.booking.change.id);

  function insertBlock(block: Block, maxRowCount: number): void {
    const freeIndex = rows.findIndex((row) => hasRoom(row, block));
    const rowIndex = freeIndex === -1 ? rows.length : freeIndex;
    if (rowIndex >= maxRowCount) return;
    const row = (rows[rowIndex] ??= []);
    row.splice(findFirstStartIndex(row, block.endSec), 0, { ...block, rowIndex, isMarked: isMarked(block) });
  }

  for (const block of partition(lane.visibleBlocks, isMarked).flat()) insertBlock(block, MAX_ROW_COUNT);
  const hiddenCount = lane.visibleBlocks.length - rows.flat().length;
  const visibleBlocks = new Set(lane.visibleBlocks);
  for (const block of lane.blocks) {
    if (!visibleBlocks.has(block) && isOverlapping(block, overscan)) insertBlock(block, rows.length);
  }
  return { blocks: rows.flat(), rowCount: rows.length, hiddenCount };
}

/** The time from the start of `block` to the start of the next in its row, over which its label may extend. */
type LabelSlot = Interval & { block: StackedBlock };

export function listLabelSlots({ blocks }: LaneRows, viewport: Interval): LabelSlot[] {
  return blocks
    .map((block, index) => {
      const next = blocks.at(index + 1);
      return {
        block,
        startSec: block.startSec,
        endSec: next?.rowIndex === block.rowIndex ? next.startSec : viewport.endSec,
      };
    })
    .filter(({ block }) => isOverlapping(block, viewport));
}

export function findNearestBlock(lane: VisibleLane, timeSec: number): Block | undefined {
  return minBy(
    lane.visibleBlocks,
    ({ booking }) => -getOverlapSec(booking, { startSec: timeSec, endSec: timeSec }),
  );
}
