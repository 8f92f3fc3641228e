// The rules written again as directly as possible, sharing no code with src.

const sum = (values) => values.reduce((total, value) => total + value, 0);

function computeExpectedTotalSec(steps) {
  const groups = [];
  for (const step of steps) {
    if (!step.isWithPrevious) groups.push([]);
    groups.at(-1).push(step);
  }
  return sum(
    groups.map((group) => {
      const sumOwned = (ownerId) =>
        sum(group.filter((step) => step.ownerId === ownerId).map((step) => step.durationSec));
      return (
        Math.max(0, ...group.filter((step) => step.ownerId).map((step) => sumOwned(step.ownerId))) +
        sumOwned(null)
      );
    }),
  );
}

const findStation = (production, change) => production.stations.find(({ id }) => id === change.stationId);

function findEnteredWalkSec({ walks }, from, to) {
  if (!from || !to) return undefined;
  return from === to
    ? 0
    : walks.find(({ areaIds }) => areaIds.includes(from) && areaIds.includes(to))?.durationSec;
}

/** Returns null for a change with no window. `releaseSec` counts an overrun as time worked. */
export function computeExpectedBooking(production, change) {
  const { windowStartSec, windowLengthSec, waitSec } = change;
  if (windowStartSec === null || windowLengthSec === null) return null;
  const areaId = findStation(production, change)?.areaId;
  const workStartSec =
    windowStartSec + (findEnteredWalkSec(production, change.exitAreaId, areaId) ?? 0) + (waitSec ?? 0);
  const workEndSec = workStartSec + computeExpectedTotalSec(change.steps);
  const windowEndSec = windowStartSec + windowLengthSec;
  const [startSec, endSec] = waitSec === null ? [windowStartSec, windowEndSec] : [workStartSec, workEndSec];
  const bufferSec =
    windowEndSec - workEndSec - (findEnteredWalkSec(production, areaId, change.entranceAreaId) ?? 0);
  return { change, areaId, startSec, endSec, releaseSec: Math.max(endSec, workEndSec), bufferSec };
}

const listBookings = (production) =>
  production.changes.flatMap((change) => computeExpectedBooking(production, change) ?? []);

/** Lists the ways in which `production` breaks the rules that every plan keeps. */
export function listPlanViolations(production) {
  const bookings = listBookings(production);
  const violations = [];
  bookings.forEach((first, index) => {
    const { cueLabel, dresserIds, stationId, waitSec } = first.change;
    if (waitSec > 0 && first.bufferSec < 0) violations.push(`${cueLabel} waits and overruns`);
    for (const second of bookings.slice(index + 1)) {
      if (!dresserIds.some((id) => second.change.dresserIds.includes(id))) continue;
      const isSameStation = stationId !== null && stationId === second.change.stationId;
      const walkSec = isSameStation ? 0 : (findEnteredWalkSec(production, first.areaId, second.areaId) ?? 10);
      const gapSec = Math.max(second.startSec - first.releaseSec, first.startSec - second.releaseSec);
      if (gapSec < walkSec) violations.push(`${cueLabel} and ${second.change.cueLabel} share a dresser`);
    }
  });
  return violations;
}

/** Admits changes in order of their end, which leaves out the fewest. */
function countCrowdedChanges(bookings, capacity) {
  const loadsBySecond = new Map();
  let crowdedCount = 0;
  for (const { startSec, releaseSec } of [...bookings].sort(
    (first, second) => first.releaseSec - second.releaseSec,
  )) {
    const seconds = Array.from({ length: releaseSec - startSec }, (_, offset) => startSec + offset);
    if (seconds.some((second) => loadsBySecond.get(second) === capacity)) crowdedCount += 1;
    else for (const second of seconds) loadsBySecond.set(second, (loadsBySecond.get(second) ?? 0) + 1);
  }
  return crowdedCount;
}

export function computeExpectedPlanCost(previous, next, absentIds) {
  const bookings = listBookings(next);
  const changeCosts = next.changes.map((change, index) => {
    const original = previous.changes[index];
    const { dresserIds } = change;
    const bufferSec = computeExpectedBooking(next, change)?.bufferSec;
    const movedIds = original.dresserIds.filter((id) => !absentIds.includes(id) && !dresserIds.includes(id));
    return (
      (original.teamSize > 0 && dresserIds.length === 0 ? 100 : 0) +
      (bufferSec < 0 && computeExpectedBooking(previous, original).bufferSec >= 0 ? 50 : 0) +
      20 * (original.teamSize - dresserIds.length) +
      (change.waitSec > 0 && bufferSec < 10 ? 3 : 0) +
      movedIds.length
    );
  });
  const crowdedCounts = next.stations.map(({ id, capacity }) =>
    countCrowdedChanges(
      bookings.filter(({ change }) => change.stationId === id),
      capacity,
    ),
  );
  return sum(changeCosts) + 10 * sum(crowdedCounts);
}
