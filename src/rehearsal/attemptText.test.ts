import { computeTiming } from '../schedule/timing';
import { describeDeductions } from './attemptText';

test.each([
  [{}, ''],
  [{ walkInSec: 8, walkOutSec: 6, waitSec: 10 }, '1:00 window, less 0:14 walking and 0:10 waiting'],
  [{ walkOutSec: null }, '1:00 window, less a walk not timed'],
])('the deductions of %j read %p', (fields, expected) => {
  expect(describeDeductions(computeTiming({ windowLengthSec: 60, steps: [], ...fields }))).toBe(expected);
});
