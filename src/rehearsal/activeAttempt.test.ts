import { buildProduction, context } from '../../test/support/builders';
import {
  endAttempt,
  finishStep,
  listLaneProgress,
  listStepProgress,
  startAttempt,
  toggleAttemptPause,
  undoStepTap,
} from './activeAttempt';

const [change] = buildProduction([
  {
    dressers: ['Ana', 'Ben'],
    steps: [
      { description: 'Coat', durationSec: 9, by: 'Ana' },
      { description: 'Check', durationSec: 2, isWithPrevious: true },
      { description: 'Boots', durationSec: 15, by: 'Ben', isWithPrevious: true },
      { description: 'Hat', durationSec: 3, by: 'Ana', isWithPrevious: true },
      { description: 'Mic', durationSec: 4, by: 'Ben' },
    ],
  },
]).changes;

/** Finishes each named step at its number of seconds. */
function finishSteps(secondsByDescription) {
  return Object.entries(secondsByDescription).reduce(
    (active, [description, timeSec]) =>
      finishStep(
        active,
        change.steps.findIndex((step) => step.description === description),
        timeSec * 1000,
      ),
    startAttempt(change, 'steps', 0),
  );
}

test.each([
  [{}, ['Coat', 'Boots']],
  [{ Coat: 8 }, ['Boots', 'Hat']],
  [{ Boots: 7 }, ['Coat']],
  [{ Coat: 8, Hat: 11, Boots: 14 }, ['Check']],
  [{ Coat: 8, Hat: 11, Boots: 14, Check: 16 }, ['Mic']],
])('after %j the current steps are %j', (taps, expected) => {
  const current = listStepProgress(finishSteps(taps)).filter(({ isCurrent }) => isCurrent);
  expect(current.map(({ step }) => step.description)).toEqual(expected);
});

test('a lane whose owner waits shows their next step as not current', () => {
  expect(listLaneProgress(finishSteps({ Boots: 7 }))[1].next).toMatchObject({
    step: { description: 'Mic' },
    isCurrent: false,
  });
});

test('each step is measured from when its owner could begin it', () => {
  const active = finishSteps({ Coat: 8, Hat: 11, Boots: 14, Check: 16, Mic: 21 });
  const { steps, totalMs } = endAttempt(change, active, 21_000, context.now);
  expect(steps.map(({ measuredMs }) => measuredMs)).toEqual([8000, 2000, 14_000, 3000, 5000]);
  expect(totalMs).toBe(21_000);
});

test('a step that has not begun cannot be finished', () => {
  expect(finishSteps({ Mic: 3 }).taps).toEqual([]);
});

test('a step cannot be finished while the stopwatch is paused', () => {
  expect(finishStep(toggleAttemptPause(finishSteps({}), 1000), 0, 2000).taps).toEqual([]);
});

test('undo removes the latest tap, whatever its step', () => {
  expect(undoStepTap(finishSteps({ Boots: 7, Coat: 8 }))).toEqual(finishSteps({ Boots: 7 }));
});

test('an attempt that ends early keeps only its total', () => {
  expect(endAttempt(change, finishSteps({ Coat: 8 }), 25_000, context.now)).toMatchObject({
    steps: [],
    totalMs: 25_000,
  });
});

test('the whole mode times no step', () => {
  expect(startAttempt(change, 'whole', 0).steps).toEqual([]);
});
