import { buildProduction } from '../../test/support/builders';
import { getShowBounds, listTicks, panViewport, zoomViewport } from './viewport';

const BOUNDS = { startSec: 0, endSec: 1000 };
const VIEWPORT = { startSec: 400, endSec: 600 };

test('the bounds cover the whole window of a change with a turn', () => {
  expect(getShowBounds(buildProduction([{ waitSec: 30 }]))).toEqual({ startSec: 590, endSec: 670 });
});

test.each([
  [2, { startSec: 450, endSec: 550 }],
  [1000, { startSec: 495, endSec: 505 }],
  [0.01, BOUNDS],
])('a zoom by %d gives %j', (scale, expected) => {
  expect(zoomViewport(VIEWPORT, scale, BOUNDS)).toEqual(expected);
});

test('a pan stops at the bounds', () => {
  expect(panViewport(VIEWPORT, 5, BOUNDS)).toEqual({ startSec: 800, endSec: 1000 });
});

test('ticks are round times', () => {
  expect(listTicks(VIEWPORT, 45)).toEqual([420, 480, 540]);
});
