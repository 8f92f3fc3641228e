export function listActiveChangesBySecond(production) {
  return Array.from({ length: 300 }, (_, second) =>
    production.changes.filter(
      ({ windowStartSec, windowLengthSec }) =>
        windowStartSec !== null &&
        windowLengthSec !== null &&
        second >= windowStartSec &&
        second < windowStartSec + windowLengthSec,
    ),
  );
}

/** The oracle: maps "changeA changeB resource" to the number of seconds in which both use it. */
export function countSharedSeconds(production) {
  const counts = {};
  for (const active of listActiveChangesBySecond(production)) {
    active.forEach((first, index) => {
      for (const second of active.slice(index + 1)) {
        const sharedIds = [first.stationId, ...first.dresserIds].filter(
          (id) => id !== null && [second.stationId, ...second.dresserIds].includes(id),
        );
        for (const key of sharedIds.map((id) => `${first.id} ${second.id} ${id}`))
          counts[key] = (counts[key] ?? 0) + 1;
      }
    });
  }
  return counts;
}

export const getPairKey = (pair) => `${pair.changeA.id} ${pair.changeB.id} ${pair.resourceId}`;
