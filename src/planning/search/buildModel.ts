import { memoize } from 'es-toolkit/function';
import { replaceTeam } from '../../edits/teams';
import { listPresentDressers } from '../../production/records';
import type { Production } from '../../production/schema';
import { getBooking, getCapacity, type Booking } from '../../schedule/schedule';
import { timeSteps } from '../../schedule/stepTimes';
import { getDresserWalkSec, getLongestDresserWalkSec } from '../../schedule/walks';
import { isYieldDue, type Model, type Task } from './model';
import { createRandom } from './random';

const SEED = 20_270_109;
const WORK_PER_TASK = 200;

function createDurationGetter(
  booking: Booking,
  isMovable: boolean,
  dresserIds: readonly string[],
): Task['computeDurationSec'] {
  const { change, work, startSec, endSec } = booking;
  if (!change.steps.some((step) => step.isWithPrevious)) return null;
  const durationsByTeam = new Map<string, number>();
  return (team) => {
    const key = team.join();
    let durationSec = durationsByTeam.get(key);
    if (durationSec === undefined) {
      const { totalSec } = timeSteps(
        replaceTeam(
          change,
          team.map((dresser) => dresserIds[dresser]),
        ).steps,
      );
      durationSec = isMovable ? totalSec : Math.max(endSec, work.startSec + totalSec) - startSec;
      durationsByTeam.set(key, durationSec);
    }
    return durationSec;
  };
}

function createTask(
  production: Production,
  booking: Booking,
  model: Model,
  dresserIndexes: Map<string, number>,
): Task {
  const { change, timing, window, work } = booking;
  const isMovable = timing.isFullyTimed;
  const { startSec, endSec } = isMovable ? work : { startSec: booking.startSec, endSec: booking.releaseSec };
  const currentTeam = change.dresserIds.flatMap((id) => dresserIndexes.get(id) ?? []);
  const computeDurationSec = model.keepsTeams
    ? null
    : createDurationGetter(booking, isMovable, model.dresserIds);
  return {
    index: model.tasks.length,
    booking,
    isMovable,
    hasTurn: isMovable || change.waitSec !== null,
    earliestStartSec: isMovable ? startSec - (change.waitSec ?? 0) : startSec,
    currentStartSec: startSec,
    deadlineSec: window.endSec - (timing.walkOutSec ?? 0),
    durationSec: endSec - startSec,
    longestDurationSec: computeDurationSec?.([]) ?? endSec - startSec,
    computeDurationSec,
    teamSize: model.keepsTeams ? currentTeam.length : change.teamSize,
    currentTeam,
    capacity: change.stationId === null ? Infinity : getCapacity(production, 'station', change.stationId),
    neighbors: [],
    placement: { startSec, endSec, team: currentTeam, isCrowded: false, cost: 0 },
    isPlaced: false,
    minCost: 0,
  };
}

function getLatestEndSec(task: Task): number {
  return Math.max(
    task.booking.window.endSec,
    task.booking.releaseSec,
    task.earliestStartSec + task.longestDurationSec,
  );
}

function* linkNeighbors(production: Production, model: Model): Generator<number, void> {
  const { tasks } = model;
  const longestWalkSec = getLongestDresserWalkSec(production);
  for (const task of tasks) {
    const { stationId } = task.booking.change;
    const getWalkSecTo = memoize((otherStationId: string | null) =>
      getDresserWalkSec(production, stationId, otherStationId),
    );
    const latestEndSec = getLatestEndSec(task);
    for (
      let index = task.index + 1;
      tasks[index]?.booking.window.startSec < latestEndSec + longestWalkSec;
      index += 1
    ) {
      const other = tasks[index];
      const walkSec = getWalkSecTo(other.booking.change.stationId);
      const sharesStation = stationId !== null && stationId === other.booking.change.stationId;
      const canCompete = sharesStation || (task.teamSize > 0 && other.teamSize > 0);
      model.workCount += 4;
      if (!canCompete || other.booking.window.startSec >= latestEndSec + walkSec) continue;
      task.neighbors.push({ task: other, walkSec, sharesStation });
      other.neighbors.push({ task, walkSec, sharesStation });
    }
    if (isYieldDue(model)) yield 0;
  }
}

/** Builds one unplaced task for each change with a window, in order of exit. */
export function* buildModel(
  production: Production,
  absentIds: readonly string[],
  keepsTeams: boolean,
): Generator<number, Model> {
  const dresserIds = listPresentDressers(production)
    .map((dresser) => dresser.id)
    .filter((id) => !absentIds.includes(id));
  const model: Model = {
    tasks: [],
    dresserIds,
    keepsTeams,
    drawRandom: createRandom(SEED),
    randomDresserProbability: 0,
    busyScans: new Int32Array(dresserIds.length),
    scanCount: 0,
    workCount: 0,
    lastYieldWorkCount: 0,
  };
  const bookings: Booking[] = [];
  for (const change of production.changes) {
    const booking = getBooking(production, change);
    if (booking) bookings.push(booking);
    model.workCount += WORK_PER_TASK;
    if (isYieldDue(model)) yield 0;
  }
  bookings.sort(
    (first, second) =>
      first.window.startSec - second.window.startSec || first.change.cueOrder - second.change.cueOrder,
  );
  const dresserIndexes = new Map(dresserIds.map((id, index) => [id, index]));
  for (const booking of bookings) model.tasks.push(createTask(production, booking, model, dresserIndexes));
  yield* linkNeighbors(production, model);
  return model;
}
