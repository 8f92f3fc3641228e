import { computeExpectedBooking } from './ruleOracle';

const SHOW_LENGTH_SEC = 400;

function listActiveChangesBySecond(production) {
  const bookings = production.changes.flatMap((change) => computeExpectedBooking(production, change) ?? []);
  return Array.from({ length: SHOW_LENGTH_SEC }, (_, second) =>
    bookings
      .filter(({ startSec, endSec }) => startSec <= second && second < endSec)
      .map(({ change }) => change),
  );
}

/** The oracle: maps "changeA changeB resource" of each conflict to the number of seconds in which both use it. */
export function countSharedSeconds(production) {
  const counts = {};
  const conflictKeys = new Set();
  for (const active of listActiveChangesBySecond(production)) {
    for (const { id, capacity = 1 } of [...production.stations, ...production.dressers]) {
      const users = active.filter((change) => [change.stationId, ...change.dresserIds].includes(id));
      for (const key of users.flatMap((first, index) =>
        users.slice(index + 1).map((second) => `${first.id} ${second.id} ${id}`),
      )) {
        counts[key] = (counts[key] ?? 0) + 1;
        if (users.length > capacity) conflictKeys.add(key);
      }
    }
  }
  return Object.fromEntries([...conflictKeys].map((key) => [key, counts[key]]));
}

export const getPairKey = (pair) => `${pair.changeA.id} ${pair.changeB.id} ${pair.resourceId}`;
