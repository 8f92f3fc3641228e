import * as fc from 'fast-check';
import { completeSearch } from '../../scripts/completeSearch';
import { saveRecord } from '../../src/edits/recordEdits';
import { getConflictAdvice } from '../../src/planning/fixes/conflictAdvice';
import { applyFix } from '../../src/planning/fixes/fix';
import { listGroupFixes } from '../../src/planning/fixes/groupFixes';
import { getStaffingAdvice } from '../../src/planning/fixes/staffingFixes';
import { searchVerdict } from '../../src/planning/verdict';
import { buildBoard } from '../../src/schedule/conflictBoard';
import { getConflicts, listPairs } from '../../src/schedule/conflicts';
import { getSchedule } from '../../src/schedule/schedule';
import { context, editChange } from '../support/builders';
import { computeExpectedBooking, listPlanViolations } from '../support/ruleOracle';
import { defineStagedProduction, TICK_SEC } from '../support/stagedProductions';

const TICKS_SEC = Array.from({ length: 50 }, (_, index) => index * TICK_SEC);

const markLastDresserOut = (production) =>
  saveRecord(production, 'dresser', { ...production.dressers.at(-1), isOut: true }, context);

function clearFirstDuration(production) {
  const [first, ...rest] = production.changes[0].steps;
  return editChange(production, 0, { steps: [{ ...first, durationSec: null }, ...rest] });
}

const productionArbitrary = fc
  .tuple(
    defineStagedProduction({ dressers: ['Kim', 'Sam', 'Zoë', 'Lee'] }),
    fc.subarray([markLastDresserOut, clearFirstDuration]),
  )
  .map(([production, edits]) => edits.reduce((current, edit) => edit(current), production));

/** Lists the changes that share a resource beyond its capacity at each tick. Bookings last until `endField`. */
function listOverloads(production, endField) {
  const bookings = production.changes.map((change) => computeExpectedBooking(production, change));
  return [...production.stations, ...production.dressers].flatMap(({ id, capacity = 1 }) => {
    const own = bookings.filter(({ change }) => [change.stationId, ...change.dresserIds].includes(id));
    return TICKS_SEC.map((timeSec) => ({
      resourceId: id,
      timeSec,
      changes: own
        .filter((booking) => booking.startSec <= timeSec && timeSec < booking[endField])
        .map(({ change }) => change),
    })).filter(({ changes }) => changes.length > capacity);
  });
}

const getPairKey = ({ resourceId, changeA, changeB }) => `${resourceId} ${changeA.id} ${changeB.id}`;

function listPairKeys(production) {
  return listOverloads(production, 'endSec').flatMap(({ resourceId, changes }) =>
    changes.flatMap((changeA, index) =>
      changes.slice(index + 1).map((changeB) => getPairKey({ resourceId, changeA, changeB })),
    ),
  );
}

const listOverloadKeys = (production) =>
  listOverloads(production, 'releaseSec').map(({ resourceId, timeSec }) => `${resourceId} ${timeSec}`);

/** Calls `assertFix` with every fix that the board offers for random productions, and the production that it gives. */
function assertForEveryFix(assertFix) {
  let fixCount = 0;
  fc.assert(
    fc.property(productionArbitrary, (previous) => {
      const verdict = completeSearch(searchVerdict(previous));
      const offers = [
        ...buildBoard(previous, verdict)
          .flatMap((section) => section.items)
          .filter((item) => item.type === 'group')
          .map((item) => ({ fixes: listGroupFixes(previous, item, verdict.planned) })),
        ...listPairs(getConflicts(previous).groups).flatMap((pair) =>
          [false, true].map((needsDecision) => ({
            pair,
            ...getConflictAdvice(previous, pair, needsDecision),
          })),
        ),
        ...getSchedule(previous).understaffed.map((change) => getStaffingAdvice(previous, change)),
      ];
      for (const { pair, fixes } of offers) {
        for (const fix of fixes) assertFix({ previous, next: applyFix(previous, fix, context), fix, pair });
        fixCount += fixes.length;
      }
    }),
  );
  expect(fixCount).toBeGreaterThan(0);
}

test('a fix clears its conflict', () => {
  assertForEveryFix(({ next, pair }) => {
    if (pair) expect(listPairKeys(next)).not.toContain(getPairKey(pair));
  });
});

test('a fix adds no conflict', () => {
  assertForEveryFix(({ previous, next }) => {
    expect(listPairKeys(previous)).toEqual(expect.arrayContaining(listPairKeys(next)));
  });
});

test('a fix adds no short walk and no wait that overruns', () => {
  assertForEveryFix(({ previous, next }) => {
    expect(listPlanViolations(previous)).toEqual(expect.arrayContaining(listPlanViolations(next)));
  });
});

test('a turn leaves a shared dresser the time to walk between its two changes', () => {
  assertForEveryFix(({ next, fix, pair }) => {
    if (fix.patches.length === 2)
      expect(listPlanViolations(next)).not.toContain(
        `${pair.changeA.cueLabel} and ${pair.changeB.cueLabel} share a dresser`,
      );
  });
});

test('a fix overloads no station at a new time, counting overruns', () => {
  assertForEveryFix(({ previous, next }) => {
    const isStationKey = (key) => previous.stations.some(({ id }) => key.startsWith(`${id} `));
    expect(listOverloadKeys(previous)).toEqual(
      expect.arrayContaining(listOverloadKeys(next).filter(isStationKey)),
    );
  });
});

test('a fix makes nobody late, or later', () => {
  const getLatenessSec = (production, index) =>
    Math.max(0, -computeExpectedBooking(production, production.changes[index]).bufferSec);
  assertForEveryFix(({ previous, next }) => {
    expect(
      next.changes.filter((_, index) => getLatenessSec(next, index) > getLatenessSec(previous, index)),
    ).toEqual([]);
  });
});

test('a fix makes no team larger than planned, except to give a change its first dresser', () => {
  assertForEveryFix(({ previous, next }) => {
    const isOversized = ({ dresserIds }, index) =>
      dresserIds.length > Math.max(1, previous.changes[index].teamSize);
    expect(next.changes.filter(isOversized)).toEqual([]);
  });
});

test('a fix uses no dresser who is out', () => {
  assertForEveryFix(({ previous, fix }) => {
    const usedIds = fix.patches.flatMap((patch) => patch.dresserIds ?? []);
    expect(previous.dressers.filter(({ id, isOut }) => isOut && usedIds.includes(id))).toEqual([]);
  });
});
