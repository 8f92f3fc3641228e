import { buildProduction, context, listIds, listLabels } from '../../test/support/builders';
import { createShiftEdit, describeShift, diffWindows, listSkippedChanges } from './shiftOutcome';

const production = buildProduction([
  { cueLabel: 'Before', windowStartSec: 0 },
  { cueLabel: 'Spanning', windowStartSec: 90, windowLengthSec: 200 },
  { cueLabel: 'Inside', windowStartSec: 110 },
  { cueLabel: 'After', windowStartSec: 300 },
  { cueLabel: 'Untimed', windowStartSec: null },
]);
const allIds = listIds(production.changes);
const CUT = { pointSec: 100, offsetSec: -100 };

test.each([
  ['kept', []],
  ['deleted', allIds],
])('the diff classifies each window when the emptied one is %s', (_, deletedIds) => {
  expect(diffWindows(production, createShiftEdit(CUT, deletedIds)(production, context))).toMatchObject({
    moved: [{ next: { cueLabel: 'After' } }],
    resized: [{ next: { cueLabel: 'Spanning' } }],
    emptied: [{ cueLabel: 'Inside' }],
  });
});

test('a change chosen for deletion under a longer cut survives if its window has time left', () => {
  const { changes } = createShiftEdit(CUT, allIds)(production, context);
  expect(listLabels(changes)).toEqual(['Before', 'Spanning', 'After', 'Untimed']);
});

test.each([
  ['a cut', CUT, ['Untimed']],
  ['a selection that excludes it', { changeIds: [allIds[0]], offsetSec: 5 }, []],
])('whether a change with no start is listed as skipped by %s', (_, shift, expected) => {
  expect(listLabels(listSkippedChanges(production, shift))).toEqual(expected);
});

test.each([
  ['Cut 1:40 at 1:40', CUT],
  ['Added 0:30 at 10:00', { pointSec: 600, offsetSec: 30 }],
  ['Shifted 4 changes 0:05 later', { changeIds: allIds, offsetSec: 5 }],
])('describes "%s"', (expected, shift) => {
  expect(describeShift(production, shift)).toBe(expected);
});
