import * as fc from 'fast-check';
import { patchChanges } from '../../src/edits/changes';
import { hasApprovalIssues, listApprovalIssues } from '../../src/schedule/changeIssues';
import { getConflicts, listPairs } from '../../src/schedule/conflicts';
import { findNewProblems } from '../../src/schedule/problemDiff';
import { defineProduction } from '../support/arbitraries';
import { context } from '../support/builders';
import { countSharedSeconds, getPairKey } from '../support/secondBySecond';
import { defineStagedProduction } from '../support/stagedProductions';

const anyProduction = fc.oneof(defineProduction(), defineStagedProduction());

test('conflict pairs equal a second-by-second count', () => {
  fc.assert(
    fc.property(anyProduction, (production) => {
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
    fc.property(anyProduction, fc.nat(8), fc.nat(60), (previous, firstIndex, offsetSec) => {
      const patches = previous.changes
        .slice(firstIndex)
        .map(({ id, windowStartSec }) => ({ id, windowStartSec: windowStartSec + offsetSec }));
      const next = patchChanges(previous, patches, context);
      const previousCounts = countSharedSeconds(previous);
      const expected = Object.keys(countSharedSeconds(next)).filter((key) => !(key in previousCounts));
      expect(findNewProblems(previous, next).pairs.map(getPairKey).sort()).toEqual(expected.sort());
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
