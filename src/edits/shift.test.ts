import { approveAll, buildProduction, context, editChange, listIds } from '../../test/support/builders';
import { getTiming } from '../schedule/schedule';
import { shiftClock, shiftWindows } from './shift';

const buildWindows = (...windows) =>
  approveAll(
    buildProduction(
      windows.map(([windowStartSec, windowLengthSec]) => ({ windowStartSec, windowLengthSec })),
    ),
  );
const listWindows = ({ changes }) => changes.map((change) => [change.windowStartSec, change.windowLengthSec]);

describe('shiftWindows', () => {
  const production = buildWindows([60, 60], [null, 60], [35_000, 60]);
  const shiftAll = (offsetSec) => shiftWindows(production, listIds(production.changes), offsetSec, context);

  test('moves timed changes into draft and leaves untimed ones alone', () => {
    expect(shiftAll(-60).changes.map((change) => [change.windowStartSec, change.status])).toEqual([
      [0, 'draft'],
      [null, 'approved'],
      [34_940, 'draft'],
    ]);
  });

  test.each([
    [-61, 'QC 1 (Performer 1) would start at −0:01'],
    [1000, 'QC 3 (Performer 3) would start at 10:00:00'],
  ])('rejects an offset of %i s whole', (offsetSec, message) => {
    expect(() => shiftAll(offsetSec)).toThrow(message);
  });
});

describe('shiftClock', () => {
  const CUT = { pointSec: 100, offsetSec: -50 };
  const ADDITION = { pointSec: 100, offsetSec: 50 };

  test.each([
    ['ends where it begins', [60, 40], [60, 40]],
    ['spans it', [60, 140], [60, 90]],
    ['ends inside it', [60, 60], [60, 40]],
    ['starts inside it', [120, 60], [100, 30]],
    ['lies inside it', [110, 20], [100, null]],
    ['equals it', [100, 50], [100, null]],
    ['starts where it ends', [150, 60], [100, 60]],
    ['follows it and has no length', [200, null], [150, null]],
    ['has no start', [null, 60], [null, 60]],
  ])('a cut from 100 to 150 s and a window that %s', (_, window, expected) => {
    expect(listWindows(shiftClock(buildWindows(window), CUT, context))).toEqual([expected]);
  });

  test.each([
    ['ends there', [60, 40], [60, 40]],
    ['spans it', [60, 60], [60, 110]],
    ['starts there', [100, 60], [150, 60]],
  ])('50 s added at 100 s and a window that %s', (_, window, expected) => {
    expect(listWindows(shiftClock(buildWindows(window), ADDITION, context))).toEqual([expected]);
  });

  test('a change that is last in cue order but earlier in time stays', () => {
    const production = buildWindows([100, 30], [20, 30]);
    expect(shiftClock(production, ADDITION, context).changes[1]).toBe(production.changes[1]);
  });

  test('a window that spans a cut loses its buffer and its approval', () => {
    const next = shiftClock(buildWindows([600, 177]), { pointSec: 610, offsetSec: -152 }, context);
    expect(getTiming(next, next.changes[0]).bufferSec).toBe(5);
    expect(next.changes[0].status).toBe('draft');
  });

  test('a turn stays in a shortened window, where it shows as an overrun', () => {
    const next = shiftClock(editChange(buildWindows([60, 140]), 0, { waitSec: 80 }), CUT, context);
    expect(getTiming(next, next.changes[0]).bufferSec).toBe(90 - 80 - 20);
  });

  test('a window left with no time loses its turn', () => {
    const next = shiftClock(editChange(buildWindows([100, 50]), 0, { waitSec: 10 }), CUT, context);
    expect(next.changes[0].waitSec).toBeNull();
  });

  test('a point after the last entrance returns the same production', () => {
    const production = buildWindows([20, 30]);
    expect(shiftClock(production, CUT, context)).toBe(production);
  });

  test('a window that would outgrow its limit rejects the edit', () => {
    expect(() => shiftClock(buildWindows([0, 3600]), ADDITION, context)).toThrow(
      'QC 1 (Performer 1) would last 1:00:50, over the limit of 1:00:00',
    );
  });
});
