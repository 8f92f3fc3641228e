import { approveAll, buildProduction, context, editChange } from '../../test/support/builders';
import { getTiming } from '../schedule/schedule';
import {
  applyMeasuredDurations,
  createAttempt,
  getAttemptTotalSec,
  getMeasuredOverrunSec,
  listStepMeasurements,
  setAttempts,
} from './attempts';

/** Records each list of split times, in seconds, on a change with steps of 10 and 20 s in a 60 s window. */
function recordAttempts(...splitLists) {
  const production = approveAll(buildProduction([{ steps: [10, 20] }]));
  const [change] = production.changes;
  return setAttempts(
    production,
    change.id,
    splitLists.map((splits) =>
      createAttempt(
        change,
        splits.map((seconds) => seconds * 1000),
        context.now,
      ),
    ),
  );
}

const applyAndListDurations = (production, source) =>
  applyMeasuredDurations(production, production.changes[0], source, context).changes[0].steps.map(
    (step) => step.durationSec,
  );

test('recording leaves the plan and the approval alone', () => {
  expect(recordAttempts([30, 70]).changes[0]).toMatchObject({
    status: 'approved',
    steps: [{ durationSec: 10 }, { durationSec: 20 }],
  });
});

test('the last ten attempts are kept', () => {
  const { attempts } = recordAttempts(...Array.from({ length: 11 }, (_, index) => [1, 10 + index]))
    .changes[0];
  expect(attempts.map(getAttemptTotalSec)).toEqual([11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
});

test.each([
  ['latestSec', [8, 25]],
  ['slowestSec', [14, 25]],
])('%s is applied per step', (source, expected) => {
  expect(applyAndListDurations(recordAttempts([14, 30], [8, 33]), source)).toEqual(expected);
});

test.each(['latestSec', 'slowestSec'])('out-of-range measurements are not applied as %s', (source) => {
  expect(applyAndListDurations(recordAttempts([0.2, 700]), source)).toEqual([10, 20]);
});

test('measurements follow their steps through an edit', () => {
  const production = recordAttempts([14, 30]);
  const steps = [
    { ...production.changes[0].steps[1], description: 'Reworded' },
    { id: 'new', description: 'Hat', durationSec: 5 },
  ];
  expect(
    listStepMeasurements(editChange(production, 0, { steps }).changes[0]).map(({ latestSec }) => latestSec),
  ).toEqual([16, null]);
});

test.each([
  [64, 4],
  [60, null],
])('a latest attempt of %i s has a measured overrun of %p', (totalSec, expected) => {
  const rehearsed = recordAttempts([30, 90], [30, totalSec]);
  const [change] = rehearsed.changes;
  expect(getMeasuredOverrunSec(change, getTiming(rehearsed, change))).toBe(expected);
});
