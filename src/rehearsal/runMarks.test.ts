import { buildProduction } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { getChangeProgress, indexMarks, removeMark, skipChanges, undoLastTap } from './runMarks';

const production = buildProduction([{}, {}, {}]);
const [firstChange] = production.changes;

function listProgress(run) {
  return production.changes.map(({ id }) => getChangeProgress(indexMarks(run.marks).get(id)));
}

test('a repeated mark keeps the first time', () => {
  expect(
    buildRun(production, [
      [5, 'exit', 0],
      [9, 'exit', 0],
    ]).marks,
  ).toMatchObject([{ showMs: 5000 }]);
});

test('an entrance without an exit is ignored', () => {
  expect(buildRun(production, [[5, 'entrance', 0]]).marks).toEqual([]);
});

test('undo removes every mark of a group exit, and no earlier one', () => {
  const run = buildRun(production, [
    [5, 'exit', 0],
    [5, 'exit', 1, 2],
  ]);
  expect(listProgress(undoLastTap(run))).toEqual(['offstage', 'waiting', 'waiting']);
});

test.each([
  ['entrance', 'offstage'],
  ['exit', 'waiting'],
])('removing an early %s leaves its change %s and keeps later taps', (type, expected) => {
  const run = buildRun(production, [
    [5, 'exit', 0, 1],
    [9, 'entrance', 0],
    [12, 'entrance', 1],
    [20, 'exit', 2],
  ]);
  expect(listProgress(removeMark(run, firstChange.id, type))).toEqual([expected, 'measured', 'offstage']);
});

test('removing a skip restores the exit before it', () => {
  const run = skipChanges(buildRun(production, [[5, 'exit', 0]]), production.changes);
  expect(listProgress(removeMark(run, firstChange.id, 'skip'))).toEqual(['offstage', 'skipped', 'skipped']);
});
