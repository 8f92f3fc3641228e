import * as fc from 'fast-check';
import { patchChanges } from '../../src/edits/changes';
import { shiftWindows } from '../../src/edits/shift';
import { findConflictFix } from '../../src/planning/availability';
import { getDresserDemand } from '../../src/planning/demand';
import { hasApprovalIssues, listApprovalIssues } from '../../src/schedule/changeIssues';
import { getConflicts, listPairs } from '../../src/schedule/conflicts';
import { findNewProblems } from '../../src/schedule/problemDiff';
import { defineProduction } from '../support/arbitraries';
import { context, listIds } from '../support/builders';

function listActiveChangesBySecond(production) {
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
function countSharedSeconds(production) {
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

const getPairKey = (pair) => `${pair.changeA.id} ${pair.changeB.id} ${pair.resourceId}`;

test('conflict pairs equal a second-by-second count', () => {
  fc.assert(
    fc.property(defineProduction(), (production) => {
      const { groups, pairCount } = getConflicts(production);
      const expected = Object.entries(countSharedSeconds(production)).sort();
      expect(
        listPairs(groups)
          .map((pair) => [getPairKey(pair), pair.overlapSec])
          .sort(),
      ).toEqual(expected);
      expect(pairCount).toBe(expected.length);
    }),
  );
});

test('the conflicts gained by a shift equal the difference of two counts', () => {
  fc.assert(
    fc.property(defineProduction(), fc.nat(8), fc.nat(60), (previous, firstIndex, offsetSec) => {
      const next = shiftWindows(previous, listIds(previous.changes.slice(firstIndex)), offsetSec, context);
      const previousCounts = countSharedSeconds(previous);
      const expected = Object.keys(countSharedSeconds(next)).filter((key) => !(key in previousCounts));
      expect(findNewProblems(previous, next).pairs.map(getPairKey).sort()).toEqual(expected.sort());
    }),
  );
});

test('a one-tap fix removes its conflict and creates none', () => {
  fc.assert(
    fc.property(defineProduction(8), (production) => {
      const previousKeys = Object.keys(countSharedSeconds(production));
      for (const pair of listPairs(getConflicts(production).groups)) {
        const fix = findConflictFix(production, pair);
        if (!fix) continue;
        const keys = Object.keys(countSharedSeconds(patchChanges(production, [fix.patch], context)));
        expect(keys).not.toContain(getPairKey(pair));
        expect(previousKeys).toEqual(expect.arrayContaining(keys));
      }
    }),
  );
});

test('peak dresser demand equals a second-by-second count', () => {
  fc.assert(
    fc.property(defineProduction(), (production) => {
      const counts = listActiveChangesBySecond(production).map((active) =>
        active.reduce((sum, change) => sum + Math.max(1, change.dresserIds.length), 0),
      );
      const dresserCount = Math.max(...counts);
      fc.pre(dresserCount > 0);
      expect(getDresserDemand(production).peak).toMatchObject({
        dresserCount,
        startSec: counts.indexOf(dresserCount),
      });
    }),
  );
});

test('hasApprovalIssues agrees with listApprovalIssues', () => {
  fc.assert(
    fc.property(defineProduction(4), (production) => {
      for (const change of production.changes)
        expect(hasApprovalIssues(production, change)).toBe(listApprovalIssues(production, change).length > 0);
    }),
  );
});
