import { describeBuffer, getTiming } from './timing';

test.each([
  [45, [20, 15], 'spare', '0:10 spare'],
  [45, [36], 'tight', '0:09 tight'],
  [45, [45], 'tight', '0:00 tight'],
  [45, [20, 15, 15], 'overrun', '−0:05 Overrun'],
  [45, [], 'spare', '0:45 spare'],
  [null, [20], 'untimed', 'Not timed'],
  [45, [5, null], 'untimed', '1 step not timed'],
  [45, [50, null], 'overrun', '−0:05 Overrun, 1 step not timed'],
])('a window of %p s with steps %j is %s', (windowLengthSec, durations, band, text) => {
  const timing = getTiming({ windowLengthSec, steps: durations.map((durationSec) => ({ durationSec })) });
  expect([timing.band, describeBuffer(timing)]).toEqual([band, text]);
});
