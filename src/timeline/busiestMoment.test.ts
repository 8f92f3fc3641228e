import { addRecords, buildProduction, context } from '../../test/support/builders';
import { saveRecord } from '../edits/recordEdits';
import { findBusiestMoment } from './busiestMoment';

const buildSimultaneous = (count, fields) =>
  buildProduction(Array.from({ length: count }, () => ({ windowStartSec: 600, ...fields })));

test.each([
  [3, 20, '3 dressers booked; you have 1'],
  [3, 21, 'Needs 2 dressers even with turns; you have 1'],
  [3, 31, 'Needs 3 dressers even with turns; you have 1'],
])('%i changes of %i s in one minute: %s', (count, totalSec, expected) => {
  expect(findBusiestMoment(buildSimultaneous(count, { steps: [totalSec] })).description).toBe(expected);
});

test('a dresser who is out is not counted', () => {
  const production = addRecords(buildSimultaneous(2, { steps: [50] }), 'dresser', 'Sam');
  const withoutSam = saveRecord(production, 'dresser', { ...production.dressers[1], isOut: true }, context);
  expect(findBusiestMoment(withoutSam).description).toBe('Needs 2 dressers even with turns; you have 1');
});

test('self-changes neither book nor need a dresser', () => {
  expect(
    findBusiestMoment(buildSimultaneous(2, { steps: [50], dressers: [], isSelfChange: true })),
  ).toBeNull();
});
