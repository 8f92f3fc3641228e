import { buildProduction, context } from '../../../test/support/builders';
import { applyFix } from './fix';
import { findBulkSelfChangeFix, getStaffingAdvice } from './staffingFixes';

test.each([
  ['no dresser', { dressers: [] }, ['Add Kim', 'Dresses self']],
  ['half its team', { dressers: ['Sam'], teamSize: 2 }, ['Add Kim']],
  [
    'a dresser who is free later',
    { dressers: [], windowStartSec: 630, station: 'SL' },
    ['Add Kim, after a 0:40 wait', 'Dresses self'],
  ],
  ['no free dresser', { dressers: [], windowStartSec: 600 }, ['Dresses self']],
  ['no time', { dressers: [], windowStartSec: null }, ['Dresses self']],
])('the fixes of a change with %s', (_, fields, expected) => {
  const production = buildProduction([{}, fields]);
  expect(getStaffingAdvice(production, production.changes[1]).fixes.map((fix) => fix.label)).toEqual(
    expected,
  );
});

test('marking self-changes in bulk leaves out a change that lost its dresser', () => {
  const production = buildProduction([0, 0, 1].map((teamSize) => ({ dressers: [], teamSize })));
  const fixed = applyFix(production, findBulkSelfChangeFix(production), context);
  expect(fixed.changes.map((change) => change.isSelfChange)).toEqual([true, true, false]);
});

test('a show with no dressers is told where to add one', () => {
  const production = buildProduction([{ dressers: [] }]);
  expect(getStaffingAdvice(production, production.changes[0]).note).toBe('Add a dresser under Setup.');
});
