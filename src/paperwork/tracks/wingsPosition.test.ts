import { buildProduction } from '../../../test/support/builders';
import { deleteChanges } from '../../edits/changes';
import { createWingsPosition, findWingsIndex } from './wingsPosition';

const timed = buildProduction([{}, {}, {}, {}]);
const untimed = buildProduction(Array(4).fill({ windowStartSec: null }));

/** Returns the cue shown after the changes at `deletedIndexes` are deleted while the view is on `index`. */
function findCueAfterDeletion(production, index, deletedIndexes) {
  const position = createWingsPosition(production, production.changes[index], 'dresser');
  const next = deleteChanges(
    production,
    deletedIndexes.map((deletedIndex) => production.changes[deletedIndex].id),
  );
  return next.changes[findWingsIndex(next, next.changes, position, 'dresser')].cueLabel;
}

test.each([
  ['stays on its change when an earlier one is deleted', timed, 2, [0], 'QC 3'],
  ['moves to the next change when its own is deleted', timed, 1, [0, 1], 'QC 3'],
  ['moves to the next change in a show with no clock', untimed, 1, [1], 'QC 3'],
  ['moves back when the last change is deleted', timed, 3, [3], 'QC 3'],
])('the position %s', (_, production, index, deletedIndexes, expected) => {
  expect(findCueAfterDeletion(production, index, deletedIndexes)).toBe(expected);
});

test('a track with no stored position starts at the top', () => {
  expect(findWingsIndex(timed, timed.changes, undefined, 'dresser')).toBe(0);
});

test('a bare change id from format 1 is a position', () => {
  expect(findWingsIndex(timed, timed.changes, timed.changes[2].id, 'dresser')).toBe(2);
});
