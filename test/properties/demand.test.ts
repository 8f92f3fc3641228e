import * as fc from 'fast-check';
import { getBookedDemand, getUnavoidableDemand } from '../../src/planning/demand';
import { computeExpectedBooking } from '../support/ruleOracle';
import { defineStagedProduction, TICK_SEC } from '../support/stagedProductions';

function countPeak(bookings, countDressers) {
  const countAt = (timeSec) =>
    bookings
      .filter(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec)
      .reduce((count, { change }) => count + countDressers(change), 0);
  return Math.max(...bookings.map(({ startSec }) => countAt(startSec)));
}

/** Lists the booking of `change` under every wait that does not make it late. */
function listPossibleBookings(production, change) {
  const computeBooking = (waitSec) => computeExpectedBooking(production, { ...change, waitSec });
  const waitCount = Math.max(0, computeBooking(0).bufferSec) / TICK_SEC + 1;
  return Array.from({ length: waitCount }, (_, index) => computeBooking(index * TICK_SEC));
}

test('the peak of dressers booked equals a direct count', () => {
  fc.assert(
    fc.property(defineStagedProduction(), (production) => {
      const bookings = production.changes.map((change) => computeExpectedBooking(production, change));
      expect(getBookedDemand(production).peak?.dresserCount ?? 0).toBe(
        countPeak(bookings, (change) => change.dresserIds.length),
      );
    }),
  );
});

test('no order of turns needs fewer dressers than the unavoidable demand', () => {
  fc.assert(
    fc.property(defineStagedProduction({ maxChangeCount: 5 }), (production) => {
      const schedules = production.changes.reduce(
        (partials, change) =>
          listPossibleBookings(production, change).flatMap((booking) =>
            partials.map((partial) => [...partial, booking]),
          ),
        [[]],
      );
      const peaks = schedules.map((bookings) => countPeak(bookings, (change) => change.teamSize));
      expect(getUnavoidableDemand(production).peak?.dresserCount ?? 0).toBeLessThanOrEqual(
        Math.min(...peaks),
      );
    }),
  );
});
