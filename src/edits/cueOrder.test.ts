import { approveAll, buildProduction, editChange } from '../../test/support/builders';
import { findImpliedCueOrder, moveChange } from './cueOrder';

const production = approveAll(
  buildProduction([{ cueOrder: 1 }, { cueOrder: 2 }, { cueOrder: 7 }, { cueOrder: 9 }]),
);
const listCues = ({ changes }) => changes.map((change) => `${change.cueOrder}: ${change.cueLabel}`);

test('a duplicate cue order shifts every other cue at or after it, across gaps', () => {
  expect(listCues(editChange(production, 3, { cueOrder: 2 }))).toEqual([
    '1: QC 1',
    '2: QC 4',
    '3: QC 2',
    '8: QC 3',
  ]);
});

test('a free cue order shifts nothing', () => {
  expect(listCues(editChange(production, 3, { cueOrder: 3 }))).toEqual([
    '1: QC 1',
    '2: QC 2',
    '3: QC 4',
    '7: QC 3',
  ]);
});

test('moving a change reuses the existing numbers', () => {
  expect(listCues(moveChange(production, 0, 2))).toEqual(['1: QC 2', '2: QC 3', '7: QC 1', '9: QC 4']);
});

test('moving a change alters nothing but its number', () => {
  expect(moveChange(production, 0, 2).changes[2]).toEqual({ ...production.changes[0], cueOrder: 7 });
});

test.each([
  ['before every change', [600, 700], 100, 1],
  ['between two changes', [600, 700], 650, 2],
  ['equal to another start', [600, 700], 600, 2],
  ['after every change', [600, 700], 900, 3],
  ['unknown', [600, 700], null, 3],
  ['after the timed changes, which untimed ones follow', [600, null], 650, 3],
  ['later than all but one misplaced change', [9000, 600, 700], 800, 4],
])('a start that is %s implies its cue order', (_, startsSec, startSec, expected) => {
  const timed = buildProduction(startsSec.map((windowStartSec) => ({ windowStartSec })));
  expect(findImpliedCueOrder(timed, startSec)).toBe(expected);
});

test('an implied cue order uses a gap in the numbers', () => {
  expect(findImpliedCueOrder(production, 730)).toBe(3);
});
