import { getElapsedMs, startStopwatch, togglePause } from './stopwatch';

test('a stopwatch counts from its initial reading', () => {
  expect(getElapsedMs(startStopwatch(1000, 500), 4000)).toBe(3500);
});

test('paused time is not counted', () => {
  const resumed = togglePause(togglePause(startStopwatch(0), 5000), 60_000);
  expect(getElapsedMs(resumed, 62_000)).toBe(7000);
});
