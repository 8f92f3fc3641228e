import { buildProduction, listLabels } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { deleteChanges } from '../edits/changes';
import { findScrollTargetIndex, listNextExitGroup, listRunRows } from './runRows';
import { startRunThrough } from './runThrough';
import { addUnplannedChange } from './unplannedChanges';

const UNTIMED = { windowStartSec: null, windowLengthSec: null };

function listRowLabels(production, run) {
  return listRunRows(production, run).map(({ change }) => change.cueLabel);
}

describe('listRunRows', () => {
  test('puts the soonest entrance first', () => {
    const production = buildProduction([{ windowLengthSec: 600 }, {}, {}]);
    expect(listRowLabels(production, buildRun(production, []))).toEqual(['QC 2', 'QC 3', 'QC 1']);
  });

  test('keeps an untimed change after the one before it', () => {
    const production = buildProduction([UNTIMED, {}, UNTIMED, {}]);
    expect(listRowLabels(production, buildRun(production, []))).toEqual(['QC 1', 'QC 2', 'QC 3', 'QC 4']);
  });

  test('is unaffected by marks', () => {
    const production = buildProduction([{}, {}, {}]);
    const run = buildRun(production, [
      [1, 'exit', 2],
      [2, 'exit', 0],
      [3, 'entrance', 0],
    ]);
    expect(listRowLabels(production, run)).toEqual(['QC 1', 'QC 2', 'QC 3']);
  });

  test('starts at the same time when the first cue has been deleted', () => {
    const production = buildProduction([{}, {}, {}]);
    const { id, windowStartSec } = production.changes[1];
    expect(listRowLabels(deleteChanges(production, [id]), startRunThrough(id, windowStartSec, 0))).toEqual([
      'QC 3',
    ]);
  });

  test('puts an unplanned change at its row index', () => {
    const production = buildProduction([{}, {}]);
    const run = addUnplannedChange(production, buildRun(production, []), { changeId: 'new', rowIndex: 1 }, 0);
    expect(listRowLabels(production, run)).toEqual(['QC 1', 'Unplanned 1', 'QC 2']);
  });
});

describe('listNextExitGroup', () => {
  const SCENE = { ...UNTIMED, cueLabel: '1.1' };

  test.each([
    ['one planned start', [{ windowStartSec: 5 }, { windowStartSec: 5 }, { windowStartSec: 6 }], 2],
    ['one untimed cue', [SCENE, SCENE, UNTIMED], 2],
    ['one cue with two starts', [{ cueLabel: '1.1' }, { cueLabel: '1.1' }], 1],
    [
      'one performer twice',
      [
        { ...SCENE, performer: 'Ada' },
        { ...SCENE, performer: 'Ada' },
      ],
      1,
    ],
  ])('with %s', (_, changes, expectedCount) => {
    const production = buildProduction(changes);
    expect(listNextExitGroup(production, buildRun(production, []))).toEqual(
      production.changes.slice(0, expectedCount),
    );
  });

  test('omits a member who has already exited', () => {
    const production = buildProduction(Array(3).fill({ windowStartSec: 5 }));
    expect(listLabels(listNextExitGroup(production, buildRun(production, [[1, 'exit', 1]])))).toEqual([
      'QC 1',
      'QC 3',
    ]);
  });
});

test.each([
  ['no scroll while every offstage row is visible', { startIndex: 0, endIndex: 2 }, null],
  ['a scroll past the completed rows when one is below', { startIndex: 0, endIndex: 1 }, 1],
  ['a scroll back to an exit that is above', { startIndex: 3, endIndex: 4 }, 2],
])('an exit causes %s', (_, visible, expected) => {
  const production = buildProduction(Array(5).fill({}));
  const run = buildRun(production, [
    [1, 'exit', 0, 1],
    [2, 'entrance', 0],
    [3, 'exit', 2],
  ]);
  const exitedIds = [production.changes[2].id];
  expect(findScrollTargetIndex(listRunRows(production, run), run, exitedIds, visible)).toBe(expected);
});
