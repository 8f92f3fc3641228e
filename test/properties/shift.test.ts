import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { shiftClock } from '../../src/edits/shift';
import { createShiftEdit } from '../../src/edits/shiftOutcome';
import { approveAll, buildProduction, context, listIds } from '../support/builders';

const SHOW_LENGTH_SEC = 120;
const RUNS = { numRuns: 1000 };

const productionArbitrary = fc
  .array(fc.record({ windowStartSec: fc.nat(40), windowLengthSec: fc.integer({ min: 1, max: 30 }) }), {
    minLength: 1,
    maxLength: 8,
  })
  .map((changes) => approveAll(buildProduction(changes)));
const shiftArbitrary = fc.record({
  pointSec: fc.nat(60),
  offsetSec: fc.integer({ min: -30, max: 30 }).filter(Boolean),
});

const listWindows = ({ changes }) => changes.map((change) => [change.windowStartSec, change.windowLengthSec]);

/** Models the show as an array of its seconds, splices it, and finds where each window's seconds are now. */
function spliceWindows(production, { pointSec, offsetSec }) {
  const seconds = range(SHOW_LENGTH_SEC);
  if (offsetSec < 0) seconds.splice(pointSec, -offsetSec);
  else seconds.splice(pointSec, 0, ...Array(offsetSec).fill(NaN));
  return listWindows(production).map(([startSec, lengthSec]) => {
    const isInWindow = (second) => second >= startSec && second < startSec + lengthSec;
    const firstIndex = seconds.findIndex(isInWindow);
    return firstIndex < 0
      ? [pointSec, null]
      : [firstIndex, seconds.findLastIndex(isInWindow) - firstIndex + 1];
  });
}

function checkProperty(assertProperty) {
  fc.assert(fc.property(productionArbitrary, shiftArbitrary, assertProperty), RUNS);
}

test('every window matches a second-by-second model, in any cue order', () => {
  checkProperty((production, shift) => {
    expect(listWindows(shiftClock(production, shift, context))).toEqual(spliceWindows(production, shift));
  });
});

test('deleting removes exactly the windows that the model leaves empty', () => {
  checkProperty((production, shift) => {
    const next = createShiftEdit(shift, listIds(production.changes))(production, context);
    const expected = spliceWindows(production, shift).filter(([, lengthSec]) => lengthSec !== null);
    expect(listWindows(next)).toEqual(expected);
  });
});

test('a change stays approved if and only if the model leaves its window alone', () => {
  checkProperty((production, shift) => {
    const windows = listWindows(production);
    const expected = spliceWindows(production, shift).map((window, index) =>
      String(window) === String(windows[index]) ? 'approved' : 'draft',
    );
    expect(shiftClock(production, shift, context).changes.map((change) => change.status)).toEqual(expected);
  });
});

test('cutting the time that was added restores every window', () => {
  checkProperty((production, { pointSec, offsetSec }) => {
    const amountSec = Math.abs(offsetSec);
    const longer = shiftClock(production, { pointSec, offsetSec: amountSec }, context);
    const restored = shiftClock(longer, { pointSec, offsetSec: -amountSec }, context);
    expect(listWindows(restored)).toEqual(listWindows(production));
  });
});
