import { addRecords, buildProduction, context, getRecordId, listIds } from '../../test/support/builders';
import { createBulkEdit, createTeamPatch, createTimeNeededPatch, getSelfChangePatch } from './bulkEdits';

const production = addRecords(
  buildProduction([
    { steps: [] },
    { teamSize: 3, steps: [{ description: 'Into armour', durationSec: 5, by: 'Kim' }] },
    { steps: [5, 10], dressers: [], isSelfChange: true },
  ]),
  'dresser',
  'Sam',
);
const samId = getRecordId(production, 'dresser', 'Sam');

function patchAll(getPatch) {
  return createBulkEdit(listIds(production.changes), getPatch)(production, context).changes;
}

test('only the selected changes are edited', () => {
  const edit = createBulkEdit([production.changes[1].id], () => ({ section: 'Act 2' }));
  expect(edit(production, context).changes.map((change) => change.section)).toEqual(['', 'Act 2', '']);
});

test('a team sets the planned size and inherits steps', () => {
  expect(patchAll(createTeamPatch([samId]))[1]).toMatchObject({ teamSize: 1, steps: [{ ownerId: samId }] });
});

test('a team ends "Dresses self"', () => {
  expect(patchAll(createTeamPatch([samId]))[2]).toMatchObject({ dresserIds: [samId], isSelfChange: false });
});

test('"Dresses self" empties the team', () => {
  expect(patchAll(getSelfChangePatch)[1]).toMatchObject({ dresserIds: [], teamSize: 0, isSelfChange: true });
});

test('the time needed becomes the one step of a change with none', () => {
  expect(patchAll(createTimeNeededPatch(40))[0].steps).toMatchObject([{ durationSec: 40 }]);
});

test('the time needed keeps the description of a single step', () => {
  expect(patchAll(createTimeNeededPatch(40))[1].steps).toMatchObject([
    { description: 'Into armour', durationSec: 40 },
  ]);
});

test('the time needed leaves a change with several steps alone', () => {
  expect(patchAll(createTimeNeededPatch(40))[2]).toBe(production.changes[2]);
});
