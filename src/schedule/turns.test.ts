import { buildProduction, setVenue } from '../../test/support/builders';
import { describeTurn, describeWait, findAwaitedChange } from './turns';

const production = buildProduction([
  { performer: 'Kit', windowStartSec: 0, waitSec: 0 },
  { performer: 'Tom', windowStartSec: 0, waitSec: 20 },
  { performer: 'Ada', windowStartSec: 100, waitSec: 5 },
]);
const [kit, tom, ada] = production.changes;

test('a change waits for the one that has its dresser', () => {
  expect(findAwaitedChange(production, tom)).toBe(kit);
});

test('a change does not wait for one that ended before its performer arrived', () => {
  expect(findAwaitedChange(production, ada)).toBeUndefined();
});

test('only a positive wait is put into words', () => {
  expect([kit, tom].map((change) => describeWait(production, change))).toEqual(['', 'Tom waits 0:20']);
});

test('both changes of a turn say who goes first', () => {
  expect([kit, tom].map((change) => describeTurn(production, change))).toEqual([
    'Kit first, then Tom',
    'Kit first, then Tom. Tom waits 0:20',
  ]);
});

test('the middle of three turns names both neighbors', () => {
  const queue = buildProduction(
    ['Kit', 'Tom', 'Ada'].map((performer, index) => ({ performer, windowStartSec: 0, waitSec: 20 * index })),
  );
  expect(describeTurn(queue, queue.changes[1])).toBe('Kit first, then Tom, then Ada. Tom waits 0:20');
});

test('a change waits for the one that its dresser is still walking from', () => {
  const crossing = buildProduction([
    { windowStartSec: 0, waitSec: 0 },
    { windowStartSec: 25, waitSec: 5, station: 'SL' },
  ]);
  expect(findAwaitedChange(crossing, crossing.changes[1])).toBe(crossing.changes[0]);
});

test('a change does not wait for another in a room that holds both', () => {
  const shared = setVenue(
    buildProduction([
      { windowStartSec: 0, waitSec: 0 },
      { windowStartSec: 0, waitSec: 30, dressers: ['Sam'] },
    ]),
    { stations: { SR: { capacity: 2 } } },
  );
  expect(findAwaitedChange(shared, shared.changes[1])).toBeUndefined();
});
