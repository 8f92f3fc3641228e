import { findExcessIntervals } from './planCost';

test('the long change leaves a station rather than the two short ones', () => {
  const intervals = [
    { startSec: 0, endSec: 100 },
    { startSec: 10, endSec: 20 },
    { startSec: 20, endSec: 30 },
  ];
  expect(findExcessIntervals(intervals, 1)).toEqual([intervals[0]]);
});
