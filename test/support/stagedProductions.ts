import * as fc from 'fast-check';
import { addRecords, buildProduction, setVenue } from './builders';

/** Every time in a staged production is a multiple of this, so an exhaustive search can try every wait. */
export const TICK_SEC = 5;

const defineSeconds = (minTickCount, maxTickCount) =>
  fc.integer({ min: minTickCount, max: maxTickCount }).map((tickCount) => tickCount * TICK_SEC);

/** Crowded productions with sides, walks, shared stations, turns and simultaneous steps. All times are known. */
export function defineStagedProduction({ maxChangeCount = 10, dressers = ['Kim', 'Sam', 'Zoë'] } = {}) {
  const area = fc.constantFrom('', '', 'SL', 'SR');
  const step = fc.record({
    description: fc.constant('Step'),
    durationSec: defineSeconds(1, 2),
    by: fc.constantFrom('', 'Self', ...dressers),
    isWithPrevious: fc.boolean(),
  });
  const change = fc.record({
    windowStartSec: defineSeconds(0, 2 * maxChangeCount),
    windowLengthSec: defineSeconds(2, 8),
    waitSec: fc.option(defineSeconds(0, 3), { freq: 2 }),
    exitArea: area,
    entranceArea: area,
    station: fc.constantFrom('', 'Left', 'Right', 'Corridor'),
    dressers: fc.shuffledSubarray(dressers, { maxLength: 2 }),
    teamSize: fc.nat(2),
    steps: fc.array(step, { minLength: 1, maxLength: 3 }),
  });
  return fc
    .tuple(fc.array(change, { minLength: 2, maxLength: maxChangeCount, size: 'max' }), defineSeconds(0, 5))
    .map(([changes, walkSec]) =>
      setVenue(addRecords(buildProduction(changes), 'dresser', ...dressers), {
        stations: { Left: { area: 'SL' }, Right: { area: 'SR', capacity: 2 } },
        walks: { 'SL|SR': walkSec },
      }),
    );
}
