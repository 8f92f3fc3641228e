import { buildProduction } from '../../test/support/builders';
import { buildBoard } from './conflictBoard';

const buildOverlapping = (count) =>
  buildProduction(Array.from({ length: count }, () => ({ windowStartSec: 0, dressers: [] })));

test('three pairs at one station stay separate', () => {
  expect(buildBoard(buildOverlapping(3)).conflicts.items.map((item) => item.type)).toEqual([
    'pair',
    'pair',
    'pair',
  ]);
});

test.each([
  [4, 6],
  [12, 66],
  [1000, 499_500],
])('%i overlapping changes fold into one card of %i pairs', (changeCount, count) => {
  const { conflicts } = buildBoard(buildOverlapping(changeCount));
  expect([conflicts.count, conflicts.items.map((item) => item.type)]).toEqual([count, ['group']]);
});

test('changes without a time, station or dresser are counted as unchecked', () => {
  const production = buildProduction([
    {},
    { windowStartSec: null },
    { windowLengthSec: null },
    { steps: [null] },
    { station: '' },
    { dressers: [] },
  ]);
  expect(buildBoard(production).unchecked.count).toBe(5);
});
