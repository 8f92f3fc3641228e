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

/** Lists the pairs of bookings that share a dresser and have less than the walk between them. */
function listDresserClashes(production) {
  const bookings = listBookings(production);
  const clashes = [];
  bookings.forEach((first, index) => {
    const { cueLabel, dresserIds, stationId } = first.change;
    for (const second of bookings.slice(index + 1)) {
      if (!dresserIds.some((id) => second.change.dresserIds.includes(id))) continue;
      const isSameStation = stationId !== null && stationId === second.change.stationId;
      const walkSec = isSameStation ? 0 : (findEnteredWalkSec(production, first.areaId, second.areaId) ?? 10);
      const gapSec = Math.max(second.startSec - first.releaseSec, first.startSec - second.releaseSec);
      const isConflict = first.startSec < second.endSec && second.startSec < first.endSec;
      if (gapSec < walkSec) clashes.push({ name: `${cueLabel} and ${second.change.cueLabel}`, isConflict });
    }
  });
  return clashes;
}

/** Lists the ways in which `production` breaks the rules that every plan keeps. */
export function listPlanViolations(production) {
  return [
    ...listBookings(production)
      .filter(({ change, bufferSec }) => change.waitSec > 0 && bufferSec < 0)
      .map(({ change }) => `${change.cueLabel} waits and overruns`),
    ...listDresserClashes(production).map(({ name }) => `${name} share a dresser`),
  ];
}

/** Lists the pairs that one dresser cannot do, although their bookings do not overlap. */
export function listNearConflicts(production) {
  return listDresserClashes(production)
    .filter(({ isConflict }) => !isConflict)
    .map(({ name }) => name);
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

/** Lists the pairs of changes that share a second in which their station has more than it holds. */
function listStationConflicts(production) {
  const conflicts = new Set();
  for (const { id, capacity } of production.stations) {
    const bookings = listBookings(production).filter(({ change }) => change.stationId === id);
    for (const { startSec } of bookings) {
      const occupantIds = bookings
        .filter((booking) => booking.startSec <= startSec && startSec < booking.endSec)
        .map(({ change }) => change.id);
      if (occupantIds.length <= capacity) continue;
      occupantIds.forEach((firstId, index) =>
        occupantIds.slice(index + 1).forEach((secondId) => conflicts.add(`${firstId} ${secondId}`)),
      );
    }
  }
  return [...conflicts];
}

/**
 * Lists the changes of `next` whose new turn, new team or both could be undone with no violation, no new
 * conflict and no higher cost. `unplanned` is `previous` without the dressers `absentIds`.
 */
export function listNeedlessPatches(previous, unplanned, next, absentIds) {
  const cost = computeExpectedPlanCost(previous, next, absentIds);
  const conflicts = new Set(listStationConflicts(next));
  const isAsGood = (production) =>
    listPlanViolations(production).length === 0 &&
    listStationConflicts(production).every((conflict) => conflicts.has(conflict)) &&
    computeExpectedPlanCost(previous, production, absentIds) <= cost;
  const getPlanKey = ({ waitSec, dresserIds }) => `${waitSec} ${dresserIds.toSorted()}`;
  return next.changes
    .filter((change, index) => {
      const original = unplanned.changes[index];
      return [original, { ...original, waitSec: change.waitSec }, { ...change, waitSec: original.waitSec }]
        .filter((undone) => getPlanKey(undone) !== getPlanKey(change))
        .some((undone) => isAsGood({ ...next, changes: next.changes.with(index, undone) }));
    })
    .map((change) => change.cueOrder);
}
