import * as fc from 'fast-check';
import { runEdit } from '../../src/edits/edit';
import { buildSheet } from '../../src/paperwork/sheet';
import { getSheetScope } from '../../src/paperwork/sheetScope';
import { assignCarries } from '../../src/paperwork/tracks/carryAssignment';
import { buildTrack } from '../../src/paperwork/tracks/track';
import { createWingsPosition, findWingsIndex } from '../../src/paperwork/tracks/wingsPosition';
import { listCarries } from '../../src/schedule/costumes';
import { timeSteps } from '../../src/schedule/stepTimes';
import { getDresserWalkSec, getWalkSec } from '../../src/schedule/walks';
import { commandArbitrary, createEdit } from '../support/arbitraries';
import { approveAll, buildProduction, context, listIds, setVenue } from '../support/builders';

const WALKS_SEC = { 'Left|Right': 14, 'Left|Below': 30, 'Right|Below': 35 };
const STATIONS = {
  SL: { area: 'Left' },
  SR: { area: 'Right' },
  Room: { area: 'Below', capacity: 3 },
  Hall: {},
};
const defineRarelyNull = (arbitrary) => fc.option(arbitrary, { freq: 12 });
const area = fc.constantFrom('', 'Left', 'Right');

const changeArbitrary = fc
  .record({
    windowStartSec: defineRarelyNull(fc.integer({ min: 0, max: 150 })),
    windowLengthSec: defineRarelyNull(fc.integer({ min: 1, max: 90 })),
    waitSec: fc.option(fc.nat(60), { freq: 2 }),
    performer: fc.constantFrom('Ada', 'Bo'),
    looks: fc.shuffledSubarray(['Maid', 'Queen', 'Ghost'], { minLength: 2 }),
    station: fc.constantFrom(...Object.keys(STATIONS)),
    exitArea: area,
    entranceArea: area,
    dressers: fc.shuffledSubarray(['Kim', 'Sam', 'Lee'], { maxLength: 2 }),
    isSelfChange: fc.boolean(),
    steps: fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 3 }),
  })
  .map(({ looks: [fromLook, toLook], ...change }) => ({ ...change, fromLook, toLook }));

function buildShow(changes) {
  const spread = changes.map((change, index) => ({
    ...change,
    windowStartSec: change.windowStartSec === null ? null : change.windowStartSec + 60 * index,
  }));
  return approveAll(setVenue(buildProduction(spread), { stations: STATIONS, walks: WALKS_SEC }));
}

/** Runs `check(production)` on random shows after random edits. */
function checkAfterEdits(check) {
  fc.assert(
    fc.property(
      fc.array(changeArbitrary, { minLength: 2, maxLength: 14, size: 'max' }),
      fc.array(commandArbitrary, { maxLength: 8 }),
      (changes, commands) => {
        const applyCommand = (production, command) =>
          runEdit(production, createEdit(command), context).value ?? production;
        check(commands.reduce(applyCommand, buildShow(changes)));
      },
    ),
  );
}

function listPeople({ dressers, performers, changes }) {
  return [
    ...dressers.map(({ id, name }) => ({
      owner: { type: 'dresser', id },
      name,
      sheetType: 'tracks',
      ownChanges: changes.filter((change) => change.dresserIds.includes(id)),
    })),
    ...performers.map(({ id, name }) => ({
      owner: { type: 'performer', id },
      name,
      sheetType: 'performers',
      ownChanges: changes.filter((change) => change.performerId === id),
    })),
  ];
}

/** When a person is due at `change` and released from it, from its stored fields alone. NaN is not timed. */
function computeExpectedTimes(production, change, type) {
  const areaId = production.stations.find(({ id }) => id === change.stationId)?.areaId ?? null;
  const walkInSec = getWalkSec(production, change.exitAreaId, areaId);
  const exitSec = change.windowStartSec ?? NaN;
  const entranceSec = exitSec + (change.windowLengthSec ?? NaN);
  const workStartSec = exitSec + walkInSec + (change.waitSec ?? 0);
  const workEndSec = workStartSec + timeSteps(change.steps).totalSec;
  if (Number.isNaN(entranceSec)) return { dueSec: exitSec, releaseSec: NaN };
  if (type === 'dresser' && change.waitSec !== null) return { dueSec: workStartSec, releaseSec: workEndSec };
  const walkOutSec = type === 'performer' ? getWalkSec(production, areaId, change.entranceAreaId) : 0;
  return { dueSec: exitSec, releaseSec: Math.max(entranceSec, workEndSec + walkOutSec) };
}

const sortIds = (changes) => listIds(changes).sort();

test('every change is printed once on the track of each of its people', () =>
  checkAfterEdits((production) => {
    for (const { name, sheetType, ownChanges } of listPeople(production)) {
      const { parts } = buildSheet(production, getSheetScope(production, null), sheetType, new Date());
      const lines = parts.find((part) => part.heading === name)?.lines ?? [];
      expect(sortIds(lines.flatMap(({ row }) => row.change ?? []))).toEqual(sortIds(ownChanges));
    }
  }));

test('Next in the Wings view reaches every change of its person once', () =>
  checkAfterEdits((production) => {
    for (const { owner, ownChanges } of listPeople(production)) {
      const changes = buildTrack(production, owner).stops.map((stop) => stop.change);
      const shown = changes.map((change) => {
        const position = createWingsPosition(production, change, owner.type);
        return changes[findWingsIndex(production, changes, position, owner.type)];
      });
      expect(sortIds(shown)).toEqual(sortIds(ownChanges));
    }
  }));

test('a track runs in the order in which its person is due', () =>
  checkAfterEdits((production) => {
    for (const { owner } of listPeople(production)) {
      const dueTimesSec = buildTrack(production, owner)
        .stops.map(({ change }) => computeExpectedTimes(production, change, owner.type).dueSec)
        .filter(Number.isFinite);
      expect(dueTimesSec).toEqual([...dueTimesSec].sort((first, second) => first - second));
    }
  }));

test('each stated gap is the true one', () =>
  checkAfterEdits((production) => {
    for (const { owner } of listPeople(production)) {
      const { stops } = buildTrack(production, owner);
      const times = stops.map(({ change }) => computeExpectedTimes(production, change, owner.type));
      expect(stops.slice(0, -1).map(({ transition }) => transition.gapSec ?? NaN)).toEqual(
        times.slice(1).map(({ dueSec }, index) => dueSec - times[index].releaseSec),
      );
    }
  }));

test('each carry is on exactly one dresser’s track, or listed as having nobody', () =>
  checkAfterEdits((production) => {
    const { parts } = buildSheet(production, getSheetScope(production, null), 'tracks', new Date());
    const keys = parts.flatMap(({ lines }) =>
      lines.flatMap(({ row }) => (row.label === 'Carry' ? row.key : [])),
    );
    expect(keys.sort()).toEqual(
      listCarries(production)
        .map(({ use }) => `carry ${use.id}`)
        .sort(),
    );
  }));

test('a look is carried between coming off and going on', () =>
  checkAfterEdits((production) => {
    for (const { removal, use, trip } of assignCarries(production).filter((carry) => carry.trip)) {
      const arrivalSec = trip.startSec + getDresserWalkSec(production, removal.stationId, use.stationId);
      expect(trip.startSec).toBeGreaterThanOrEqual(
        computeExpectedTimes(production, removal, 'dresser').releaseSec,
      );
      expect(arrivalSec).toBeLessThanOrEqual(computeExpectedTimes(production, use, 'dresser').dueSec);
    }
  }));

test('a dresser has time to walk to each carry and on from it', () =>
  checkAfterEdits((production) => {
    const describeTrip = ({ trip, removal, use }) => ({
      trip,
      dueSec: trip.startSec,
      releaseSec: trip.endSec,
      fromId: removal.stationId,
      toId: use.stationId,
    });
    for (const { id } of production.dressers) {
      const { openingCarries, stops } = buildTrack(production, { type: 'dresser', id });
      const duties = [
        ...openingCarries.map(describeTrip),
        ...stops.flatMap(({ change, carries }) => [
          {
            ...computeExpectedTimes(production, change, 'dresser'),
            fromId: change.stationId,
            toId: change.stationId,
          },
          ...carries.map(describeTrip),
        ]),
      ];
      duties.slice(1).forEach((next, index) => {
        const previous = duties[index];
        // Two changes, or two looks of one trip.
        if (previous.trip === next.trip) return;
        expect(
          previous.releaseSec + getDresserWalkSec(production, previous.toId, next.fromId),
        ).toBeLessThanOrEqual(next.dueSec);
      });
    }
  }));
