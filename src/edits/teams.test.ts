import { addRecords, buildProduction, context, editChange } from '../../test/support/builders';
import { getTiming } from '../schedule/schedule';
import { getStaffingProblem } from '../schedule/staffing';
import { deleteRecord, saveRecord } from './recordEdits';
import { replaceTeam } from './teams';

const steps = [
  { description: 'Coat', durationSec: 11, by: 'Kim' },
  { description: 'Boots', durationSec: 15, by: 'Sam', isWithPrevious: true },
];
const production = addRecords(
  buildProduction([{ dressers: ['Kim', 'Sam'], steps, waitSec: 0 }]),
  'dresser',
  'Zoë',
);
const [kim, sam, zoe] = production.dressers;
const [change] = production.changes;

test('a replacement inherits the steps of the dresser who leaves', () => {
  expect(replaceTeam(change, [kim.id, zoe.id]).steps.map((step) => step.ownerId)).toEqual([kim.id, zoe.id]);
});

test.each([
  ['deleted', deleteRecord(production, 'dresser', sam.id, context)],
  ['marked out', saveRecord(production, 'dresser', { ...sam, isOut: true }, context)],
])('a dresser who is %s leaves the change short-handed and longer', (_, next) => {
  expect([getStaffingProblem(next.changes[0]), getTiming(next, next.changes[0]).totalSec]).toEqual([
    'shortHanded',
    26,
  ]);
});

test('a dresser who is out cannot be put on a team', () => {
  const next = editChange(saveRecord(production, 'dresser', { ...zoe, isOut: true }, context), 0, {
    dresserIds: [kim.id, zoe.id],
  });
  expect(next.changes[0].dresserIds).toEqual([kim.id]);
});

test('a change loses its turn when a step loses its time', () => {
  expect(
    editChange(production, 0, { steps: [{ ...change.steps[0], durationSec: null }] }).changes[0].waitSec,
  ).toBeNull();
});

test('a new team of 21 is refused', () => {
  const dressers = Array.from({ length: 21 }, (_, index) => `Dresser ${index}`);
  expect(() => buildProduction([{ dressers }])).toThrow('at most 20 dressers');
});
