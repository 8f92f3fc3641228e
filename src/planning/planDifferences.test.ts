import { buildProduction, context, editChange } from '../../test/support/builders';
import { deleteRecord } from '../edits/recordEdits';
import {
  describeDifferences,
  describeOutcome,
  describePlanScope,
  listAlteredChanges,
} from './planDifferences';

const listDifferences = (previous, next) =>
  listAlteredChanges(previous, next).map((change) => describeDifferences(previous, next, change));

test('turns are put into words', () => {
  const production = buildProduction(['Kit', 'Tom'].map((performer) => ({ performer, windowStartSec: 0 })));
  const next = editChange(editChange(production, 0, { waitSec: 0 }), 1, { waitSec: 20 });
  expect(listDifferences(production, next)).toEqual([
    ['Kit starts at once'],
    ['Kit first, then Tom. Tom waits 0:20'],
  ]);
});

test('a smaller team is listed with the time that it now takes', () => {
  const steps = ['Kim', 'Sam'].map((by) => ({
    description: 'Boot',
    durationSec: 20,
    by,
    isWithPrevious: true,
  }));
  const production = buildProduction([{ dressers: ['Kim', 'Sam'], steps }]);
  const next = deleteRecord(production, 'dresser', production.dressers[0].id, context);
  expect(listDifferences(production, next)).toEqual([['Kim, Sam → Sam', 'Takes 0:40 instead of 0:20']]);
});

test('a conflict that is cleared by taking a dresser off a change is not reported as a plain gain', () => {
  const production = buildProduction(['SL', 'SR'].map((station) => ({ station, windowStartSec: 0 })));
  expect(describeOutcome(production, editChange(production, 1, { dresserIds: [] }))).toBe(
    'From 1 conflict to none, but 1 change loses a dresser',
  );
});

test.each([
  [true, 'This is the best plan. It sets 1 turn and changes no team.'],
  [false, 'This plan sets 1 turn and changes no team.'],
])('with isProvenBest %s, the plan is described as "%s"', (isProvenBest, expected) => {
  const production = buildProduction();
  const patches = [{ id: production.changes[0].id, waitSec: 0 }];
  expect(describePlanScope(production, { patches, absentIds: [], isProvenBest })).toBe(expected);
});
