import { buildProduction } from '../../test/support/builders';
import { describeWait, findAwaitedChange } from './turns';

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
