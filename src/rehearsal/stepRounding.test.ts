import * as fc from 'fast-check';
import { timeSteps } from '../schedule/stepTimes';
import { roundStepDurations } from './stepRounding';

test.each([
  [
    [15_300, 15_300, 15_300],
    [16, 15, 15],
  ],
  [
    [14_600, 14_700, 14_800],
    [14, 15, 15],
  ],
  [
    [20_000, 200, 200],
    [18, 1, 1],
  ],
  [
    [200, 200],
    [1, 1],
  ],
])('consecutive steps of %j ms become %j s', (durationsMs, expected) => {
  const steps = durationsMs.map(() => ({ ownerId: null }));
  expect(roundStepDurations(steps, new Map(durationsMs.entries()))).toEqual(expected);
});

test('for any owners and groups, the rounded steps have the rounded exact total', () => {
  const stepArbitrary = fc.record({
    ownerId: fc.constantFrom(null, 'ana', 'ben', 'self'),
    isWithPrevious: fc.boolean(),
    exactMs: fc.integer({ min: 1000, max: 9000 }),
  });
  const getTotal = (steps, durations) =>
    timeSteps(steps.map((step, index) => ({ ...step, durationSec: durations[index] }))).totalSec;
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 12 }), (steps) => {
      const durationsMs = steps.map(({ exactMs }) => exactMs);
      const durationsSec = roundStepDurations(steps, new Map(durationsMs.entries()));
      expect(getTotal(steps, durationsSec)).toBe(Math.round(getTotal(steps, durationsMs) / 1000));
    }),
    { numRuns: 1000 },
  );
});
