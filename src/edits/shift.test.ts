import { approveAll, buildProduction, context, listIds } from '../../test/support/builders';
import { shiftWindows } from './shift';

const production = approveAll(
  buildProduction([{ windowStartSec: 60 }, { windowStartSec: null }, { windowStartSec: 35_000 }]),
);
const shiftAll = (offsetSec) => shiftWindows(production, listIds(production.changes), offsetSec, context);

test('a shift moves timed changes into draft and leaves untimed ones alone', () => {
  expect(shiftAll(-60).changes.map((change) => [change.windowStartSec, change.status])).toEqual([
    [0, 'draft'],
    [null, 'approved'],
    [34_940, 'draft'],
  ]);
});

test.each([
  [-61, 'QC 1 would start at −0:01'],
  [1000, 'QC 3 would start at 10:00:00'],
])('a shift of %i s is rejected whole', (offsetSec, message) => {
  expect(() => shiftAll(offsetSec)).toThrow(message);
});
