import { buildProduction } from '../../test/support/builders';
import { buildLanes, clipLanes } from './lanes';

const lanes = buildLanes(
  buildProduction([
    { windowStartSec: 0 },
    { windowStartSec: 30, steps: [70] },
    { windowStartSec: 90 },
    { dressers: [] },
  ]),
  'dresser',
);

test('overlapping windows are stacked and marked, and an overrun extends its block', () => {
  expect(lanes[0].blocks).toMatchObject([
    { rowIndex: 0, isOverlapping: true },
    { rowIndex: 1, isOverlapping: true, endSec: 90, actualEndSec: 100 },
    { rowIndex: 0, isOverlapping: false },
  ]);
});

test('unassigned changes get a lane of their own', () => {
  expect(lanes.map((lane) => lane.name)).toEqual(['Kim', 'No dresser']);
});

test('only blocks inside the viewport are kept', () => {
  expect(
    clipLanes(lanes, { startSec: 95, endSec: 105 }, 12).flatMap((lane) =>
      lane.blocks.map((block) => block.change.cueLabel),
    ),
  ).toEqual(['QC 2', 'QC 3']);
});
