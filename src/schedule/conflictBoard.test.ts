import { buildProduction } from '../../test/support/builders';
import { buildBoard } from './conflictBoard';

const SELF_CHANGE = { windowStartSec: 0, dressers: [], isSelfChange: true };

const buildOverlapping = (count) => buildProduction(Array.from({ length: count }, () => SELF_CHANGE));
const listCounts = (sections) => sections.map(({ title, count }) => [title, count]);
const listItemTypes = (section) => section.items.map((item) => item.type);

test('three pairs at one station stay separate', () => {
  expect(listItemTypes(buildBoard(buildOverlapping(3))[0])).toEqual(['pair', 'pair', 'pair']);
});

test.each([
  [4, 6],
  [12, 66],
  [1000, 499_500],
])('%i overlapping changes fold into one card of %i pairs', (changeCount, count) => {
  expect(buildBoard(buildOverlapping(changeCount))).toMatchObject([{ count, items: [{ type: 'group' }] }]);
});

describe('when turns clear every pair but that of the first two changes', () => {
  const outcome = { isPairCleared: ({ changeB }) => changeB.cueOrder > 2, isGroupCleared: () => false };

  test('that pair gets its own card, out of the folded group', () => {
    expect(buildBoard(buildOverlapping(5), outcome).map(listItemTypes)).toEqual([['pair'], ['group']]);
  });

  test('everything that needs a decision comes before what turns clear', () => {
    const production = buildProduction([
      SELF_CHANGE,
      SELF_CHANGE,
      SELF_CHANGE,
      { steps: [70] },
      { dressers: [] },
      { teamSize: 2 },
    ]);
    expect(listCounts(buildBoard(production, outcome))).toEqual([
      ['Needs your decision', 1],
      ['Overrun', 1],
      ['No dresser', 1],
      ['Short-handed', 1],
      ['Clear by taking turns', 2],
    ]);
  });
});

test('changes without a time or a station are listed as not fully checked', () => {
  const production = buildProduction([
    {},
    { windowStartSec: null },
    { windowLengthSec: null },
    { steps: [null] },
    { station: '' },
  ]);
  expect(listCounts(buildBoard(production))).toEqual([['Not fully checked', 4]]);
});
