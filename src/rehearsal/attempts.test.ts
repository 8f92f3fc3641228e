import { approveAll, buildProduction, context, editChange, setVenue } from '../../test/support/builders';
import { parseDocument } from '../production/document';
import { serializeDocument } from '../production/serialization';
import { getTiming } from '../schedule/schedule';
import {
  applyMeasuredDurations,
  createAttempt,
  createWholeAttempt,
  deleteLatestAttempt,
  getAttemptTotalSec,
  getMeasuredOverrunSec,
  getMeasuredTiming,
  recordAttempt,
  setAttempts,
} from './attempts';
import { listStepMeasurements } from './stepMeasurements';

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

test.each(['latestSec', 'slowestSec'])(
  'a measurement above the step limit is not applied as %s',
  (source) => {
    expect(applyAndListDurations(recordAttempts([14, 700]), source)).toEqual([14, 20]);
  },
);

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

function recordWholeAttempt(production, totalSec) {
  const [change] = production.changes;
  return recordAttempt(production, change, createWholeAttempt(change, totalSec * 1000, context.now));
}

test('a format 1 attempt totals its steps', () => {
  expect(getAttemptTotalSec({ totalMs: null, steps: [{ measuredMs: 9200 }, { measuredMs: 5400 }] })).toBe(15);
});

describe('a change that is not rehearsed', () => {
  const production = recordWholeAttempt(approveAll(buildProduction([{ isUnrehearsed: true }])), 30);

  test('loses the mark, and keeps its approval, when an attempt is recorded', () => {
    expect(production.changes[0]).toMatchObject({ isUnrehearsed: false, status: 'approved' });
  });

  test('regains the mark when that attempt is deleted', () => {
    expect(deleteLatestAttempt(production, production.changes[0]).changes[0].isUnrehearsed).toBe(true);
  });
});

describe('an attempt of the whole change', () => {
  test.each([
    ['becomes the one step of a change with none', [], 40, [40]],
    ['adds no step if it is above the step limit', [], 700, []],
    ['is the duration of a single step', [null], 40, [40]],
    ['scales several steps', [10, 20], 40, [13, 27]],
    ['invents no time for an untimed step', [10, null], 40, [10, null]],
  ])('%s', (_, steps, totalSec, expected) => {
    expect(
      applyAndListDurations(recordWholeAttempt(buildProduction([{ steps }]), totalSec), 'latestSec'),
    ).toEqual(expected);
  });

  test('survives storage', () => {
    const production = recordWholeAttempt(buildProduction([{ steps: [] }]), 40);
    expect(parseDocument(serializeDocument(production)).production).toEqual(production);
  });
});

test.each([
  ['timed walk and a turn count', { 'Left|Right': 8 }, { bufferSec: -3, band: 'overrun' }],
  ['walk that is not timed prevents an all-clear', {}, { band: 'untimed' }],
])('in the verdict, a %s', (_, walks, expected) => {
  const production = setVenue(buildProduction([{ waitSec: 15, exitArea: 'Left' }]), {
    stations: { SR: { area: 'Right' } },
    walks,
  });
  expect(getMeasuredTiming(production, production.changes[0], 40)).toMatchObject(expected);
});
