import { buildProduction, context } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { FINISH_GRACE_PERIOD_MS, finishRun, markRunApplied, syncRunClock, toggleRunPause } from './runClock';
import { getElapsedMs, isRunning } from './stopwatch';

const DAY_MS = 86_400_000;
const run = buildRun(buildProduction(), [[100, 'exit', 0]]);

function readShowClock(source, nowMs, offsetMs = 0) {
  const { stopwatch, clockFault } = syncRunClock(source, { nowMs, offsetMs });
  return { showSec: getElapsedMs(stopwatch, nowMs) / 1000, isRunning: isRunning(stopwatch), clockFault };
}

test('a run that needs no correction keeps its identity', () => {
  expect(syncRunClock(run, { nowMs: 130_000, offsetMs: 0 })).toBe(run);
});

test('a set-back while the app is open is compensated and flagged', () => {
  expect(readShowClock(run, 130_000, 60_000)).toMatchObject({ showSec: 130, clockFault: 'setBack' });
});

test('the compensation survives a relaunch', () => {
  const compensated = syncRunClock(run, { nowMs: 130_000, offsetMs: 60_000 });
  expect(readShowClock(compensated, 80_000, 0).showSec).toBe(140);
});

test('after a set-back while the app was closed, the run continues from its last tap, flagged', () => {
  expect(readShowClock(run, -3_000_000)).toEqual({ showSec: 100, isRunning: true, clockFault: 'setBack' });
});

test('a set-back during a pause is no fault', () => {
  expect(readShowClock(toggleRunPause(run, 110_000), 130_000, 60_000).clockFault).toBeNull();
});

test('a run that was left running for a day stops at its last tap', () => {
  expect(readShowClock(run, DAY_MS)).toMatchObject({ showSec: 100, isRunning: false });
});

test('a mistaken Finish loses no time', () => {
  expect(readShowClock(finishRun(run, 110_000), 150_000)).toMatchObject({ showSec: 150, isRunning: true });
});

test('after the grace period, a finished run stops where it was finished', () => {
  const nowMs = 111_000 + FINISH_GRACE_PERIOD_MS;
  expect(readShowClock(finishRun(run, 110_000), nowMs)).toMatchObject({ showSec: 110, isRunning: false });
});

test('an applied run stops where it was finished', () => {
  const applied = markRunApplied(finishRun(run, 110_000), context.now);
  expect(readShowClock(applied, 150_000)).toMatchObject({ showSec: 110, isRunning: false });
});
