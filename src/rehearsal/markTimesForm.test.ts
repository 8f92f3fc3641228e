import * as v from 'valibot';
import { buildProduction } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { markTimesFormSchema, setMarkTimes } from './markTimesForm';
import { listMeasuredWindows } from './measuredWindows';
import { resumeRunLate, toggleRunPause } from './runClock';

const production = buildProduction();

function typeTimes(run, exitSec, entranceSec) {
  const times = v.parse(markTimesFormSchema, { exitSec, entranceSec });
  return listMeasuredWindows(production, setMarkTimes(run, production.changes[0], times));
}

test.each([
  ['45', '', { exitSec: ['Use minutes:seconds'] }],
  ['', '0:50', { exitSec: ['Enter the exit too'] }],
  ['0:50', '0:50', { entranceSec: ['The entrance comes after the exit'] }],
])('exit %p with entrance %p is rejected', (exitSec, entranceSec, expected) => {
  expect(v.flatten(v.safeParse(markTimesFormSchema, { exitSec, entranceSec }).issues).nested).toEqual(
    expected,
  );
});

test.each([
  ['0:08', '0:50', [{ startSec: 8, lengthSec: 42 }]],
  ['0:10', '', [{ startSec: 10, lengthSec: null }]],
  ['', '', []],
])('exit %p with entrance %p replaces the tapped times', (exitSec, entranceSec, expected) => {
  const run = buildRun(production, [
    [10, 'exit', 0],
    [40, 'entrance', 0],
  ]);
  expect(typeTimes(run, exitSec, entranceSec)).toMatchObject(expected);
});

test('times can be typed for a change that was never tapped', () => {
  expect(typeTimes(buildRun(production, []), '0:08', '0:50')).toMatchObject([{ startSec: 8, lengthSec: 42 }]);
});

test('a typed time clears the clock fault of its mark', () => {
  const resumed = resumeRunLate(toggleRunPause(buildRun(production, [[10, 'exit', 0]]), 20_000), 90_000);
  const run = buildRun(production, [[90, 'entrance', 0]], resumed);
  expect(typeTimes(run, '0:10', '0:55')).toMatchObject([{ warning: null, isSelected: true }]);
});
