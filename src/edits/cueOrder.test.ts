import { approveAll, buildProduction, editChange } from '../../test/support/builders';
import { moveChange } from './cueOrder';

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
