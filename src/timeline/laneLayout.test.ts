import { buildProduction } from '../../test/support/builders';
import { findNearestBlock, listLabelSlots, listVisibleLanes, stackBlocks } from './laneLayout';
import { buildLanes } from './lanes';
import { listProblems } from './problems';

const WHOLE_SHOW = { startSec: 0, endSec: 36_000 };

const getLabel = (block) => block.booking.change.cueLabel;
const listDresserLanes = (production, viewport = WHOLE_SHOW, problem = undefined) =>
  listVisibleLanes(buildLanes(production, 'dresser'), viewport, problem);

test('only blocks inside the viewport are visible', () => {
  const [lane] = listDresserLanes(buildProduction([{}, {}, {}]), { startSec: 700, endSec: 800 });
  expect(lane.visibleBlocks.map(getLabel)).toEqual(['QC 2']);
});

test('overlapping windows are stacked', () => {
  const [lane] = listDresserLanes(buildProduction([0, 30, 60].map((windowStartSec) => ({ windowStartSec }))));
  const { blocks } = stackBlocks(lane, WHOLE_SHOW);
  expect(Object.fromEntries(blocks.map((block) => [getLabel(block), block.rowIndex]))).toEqual({
    'QC 1': 0,
    'QC 2': 1,
    'QC 3': 0,
  });
});

test('a label may extend to the next block of its own row', () => {
  const [lane] = listDresserLanes(
    buildProduction([0, 30, 200].map((windowStartSec) => ({ windowStartSec }))),
  );
  const slots = listLabelSlots(stackBlocks(lane, WHOLE_SHOW), WHOLE_SHOW);
  expect(Object.fromEntries(slots.map(({ block, endSec }) => [getLabel(block), endSec]))).toEqual({
    'QC 1': 200,
    'QC 2': WHOLE_SHOW.endSec,
    'QC 3': WHOLE_SHOW.endSec,
  });
});

test('the lane of the current problem comes first', () => {
  const production = buildProduction([{}, { dressers: ['Sam'], steps: [70] }]);
  const lanes = listDresserLanes(production, WHOLE_SHOW, listProblems(production)[0]);
  expect(lanes.map((lane) => lane.name)).toEqual(['Sam', 'Kim']);
});

describe('with 20 simultaneous changes, of which the last overruns', () => {
  const production = buildProduction(
    Array.from({ length: 20 }, (_, index) => ({ windowStartSec: 0, steps: [index === 19 ? 70 : 20] })),
  );
  const [lane] = listDresserLanes(production, WHOLE_SHOW, listProblems(production).at(-1));
  const rows = stackBlocks(lane, WHOLE_SHOW);

  test('the blocks that get no row are counted', () => {
    expect(rows).toMatchObject({ rowCount: 12, hiddenCount: 8 });
  });

  test('the marked block gets the top row', () => {
    expect(rows.blocks.find((block) => getLabel(block) === 'QC 20')).toMatchObject({
      rowIndex: 0,
      isMarked: true,
    });
  });
});

test('the nearest block is measured to its nearer end', () => {
  const production = buildProduction([{ windowStartSec: 0, windowLengthSec: 600 }, { windowStartSec: 700 }]);
  expect(getLabel(findNearestBlock(listDresserLanes(production)[0], 620))).toBe('QC 1');
});
