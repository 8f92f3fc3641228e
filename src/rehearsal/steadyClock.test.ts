import { createSteadyClock } from './steadyClock';

test.each([
  ['ordinary time passes', 90_000, 90_000, { nowMs: 90_000, offsetMs: 0 }],
  ['the device sleeps', 90_000, 1000, { nowMs: 90_000, offsetMs: 0 }],
  ['a time sync corrects 1 s', 89_000, 90_000, { nowMs: 89_000, offsetMs: 0 }],
  ['the clock is set back an hour', -3_510_000, 90_000, { nowMs: 90_000, offsetMs: 3_600_000 }],
  [
    'the clock is set back by less than the time between samples',
    30_000,
    90_000,
    { nowMs: 90_000, offsetMs: 60_000 },
  ],
])('the reading after %s', (_, wallMs, uptimeMs, expected) => {
  const samples = [
    { wallMs: 0, uptimeMs: 0 },
    { wallMs, uptimeMs },
  ];
  const readClock = createSteadyClock(() => samples.shift());
  expect(readClock()).toEqual(expected);
});
