import { buildProduction, context, setVenue } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { assertStorable } from '../production/integrity';
import { getTiming } from '../schedule/schedule';
import { applyMeasuredWindows } from './applyMeasuredWindows';
import { listMeasuredWindows } from './measuredWindows';

function applyRun(production, run) {
  const applied = applyMeasuredWindows(production, listMeasuredWindows(production, run), context);
  assertStorable(applied);
  return applied;
}

describe('changes from a scene chart', () => {
  const fields = {
    cueLabel: '1.1',
    windowStartSec: null,
    windowLengthSec: null,
    isBackToBack: true,
    steps: [],
  };
  const production = buildProduction([fields, fields]);

  test('get their times and stay marked', () => {
    const { changes } = applyRun(
      production,
      buildRun(production, [
        [10, 'exit', 0],
        [35, 'entrance', 0],
      ]),
    );
    expect(changes[0]).toMatchObject({ windowStartSec: 10, windowLengthSec: 25, isBackToBack: true });
  });

  test('are ordered within their cue by their measured exits', () => {
    const { changes } = applyRun(
      production,
      buildRun(production, [
        [10, 'exit', 1],
        [30, 'exit', 0],
      ]),
    );
    expect(changes).toMatchObject([
      { cueOrder: 1, windowStartSec: 10 },
      { cueOrder: 2, windowStartSec: 30 },
    ]);
  });
});

test('changes that had times keep their cue order', () => {
  const production = buildProduction([{ cueLabel: '1.1' }, { cueLabel: '1.1' }]);
  const { changes } = applyRun(
    production,
    buildRun(production, [
      [10, 'exit', 1],
      [30, 'exit', 0],
    ]),
  );
  expect(changes).toMatchObject([{ windowStartSec: 30 }, { windowStartSec: 10 }]);
});

test('a turn and a walk count against the measured window', () => {
  const production = setVenue(buildProduction([{ waitSec: 15, exitArea: 'Left' }]), {
    stations: { SR: { area: 'Right' } },
    walks: { 'Left|Right': 8 },
  });
  const applied = applyRun(
    production,
    buildRun(production, [
      [10, 'exit', 0],
      [50, 'entrance', 0],
    ]),
  );
  expect(getTiming(applied, applied.changes[0]).bufferSec).toBe(-3);
});
