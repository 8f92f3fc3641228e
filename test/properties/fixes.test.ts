import * as fc from 'fast-check';
import { patchChanges } from '../../src/edits/changes';
import { findConflictFix } from '../../src/planning/availability';
import { getDresserDemand } from '../../src/planning/demand';
import { getConflicts, listPairs } from '../../src/schedule/conflicts';
import { defineProduction } from '../support/arbitraries';
import { context } from '../support/builders';
import { countSharedSeconds, getPairKey, listActiveChangesBySecond } from '../support/secondBySecond';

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
