import { buildProduction, context, editChange } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { deleteChanges, saveChange } from '../edits/changes';
import { applyMeasuredWindows } from './applyMeasuredWindows';
import { getAppliedAtMs, listMeasuredWindows, selectWindows } from './measuredWindows';
import { markRunApplied } from './runClock';
import { skipChanges } from './runMarks';

const production = buildProduction([{}, {}]);
const run = buildRun(production, [
  [10.4, 'exit', 0],
  [40.6, 'entrance', 0],
  [40.7, 'exit', 1],
]);

function listSelection(...args) {
  return listMeasuredWindows(...args).map(({ isSelected }) => isSelected);
}

function selectAll(source, sourceRun, isSelected) {
  return selectWindows(sourceRun, listMeasuredWindows(source, sourceRun), isSelected);
}

test('consecutive windows do not overlap after rounding', () => {
  expect(listMeasuredWindows(production, run)).toMatchObject([
    { startSec: 10, lengthSec: 31 },
    { startSec: 41 },
  ]);
});

test('a window without an entrance keeps its planned length', () => {
  expect(listMeasuredWindows(production, run)[1].measuredChange).toMatchObject({
    windowStartSec: 41,
    windowLengthSec: 60,
  });
});

test('a skipped change is omitted', () => {
  expect(listMeasuredWindows(production, skipChanges(run, [production.changes[1]]))).toMatchObject([
    { startSec: 10 },
  ]);
});

test('a deleted change is omitted', () => {
  expect(listMeasuredWindows(deleteChanges(production, [production.changes[0].id]), run)).toMatchObject([
    { startSec: 41 },
  ]);
});

test.each([10.2, 3611])('a window from 10 s to %p s is out of range', (entranceSec) => {
  const source = buildRun(production, [
    [10, 'exit', 0],
    [entranceSec, 'entrance', 0],
  ]);
  expect(listMeasuredWindows(production, source)).toMatchObject([
    { warning: 'outOfRange', isSelectable: false },
  ]);
});

test('a window that equals the plan cannot be selected', () => {
  const source = buildRun(production, [
    [600, 'exit', 0],
    [660, 'entrance', 0],
  ]);
  expect(listMeasuredWindows(production, source)).toMatchObject([
    { isAlreadyPlanned: true, isSelectable: false },
  ]);
});

test('only a window with a mark after a clock fault is flagged and deselected', () => {
  const source = buildRun(production, [[70, 'entrance', 1]], { ...run, clockFault: 'setBack' });
  expect(listMeasuredWindows(production, source)).toMatchObject([
    { warning: null, isSelected: true },
    { warning: 'setBack', isSelected: false },
  ]);
});

test('a window that was edited after its exit is deselected', () => {
  expect(listSelection(editChange(production, 0, { windowLengthSec: 50 }), run)).toEqual([false, true]);
});

test('an edit of another field leaves the window selected', () => {
  expect(listSelection(editChange(production, 0, { notes: 'Mic' }), run)).toEqual([true, true]);
});

test('a flagged window can be selected', () => {
  const edited = editChange(production, 0, { windowLengthSec: 50 });
  expect(listSelection(edited, selectAll(edited, run, true))).toEqual([true, true]);
});

test('a selection lapses when the window is edited', () => {
  const edited = editChange(production, 0, { windowLengthSec: 50 });
  expect(listSelection(edited, selectAll(production, run, true))).toEqual([false, true]);
});

describe('an applied run', () => {
  const laterContext = { ...context, now: '2027-01-09T10:00:00.000Z' };
  const applied = applyMeasuredWindows(production, listMeasuredWindows(production, run), laterContext);
  const appliedRun = markRunApplied(selectAll(production, run, true), laterContext.now);

  test('has its date', () => {
    expect(getAppliedAtMs(applied, appliedRun)).toBe(Date.parse(laterContext.now));
  });

  test('selects nothing, even after a window is edited back to its old times', () => {
    expect(listSelection(saveChange(applied, production.changes[0], laterContext), appliedRun)).toEqual([
      false,
      false,
    ]);
  });

  test('is unapplied again after Undo', () => {
    expect(getAppliedAtMs(production, appliedRun)).toBeNull();
  });
});
