import { completeSearch } from '../../scripts/completeSearch';
import { buildProduction } from '../../test/support/builders';
import { getConflicts, listPairs } from '../schedule/conflicts';
import { searchVerdict } from './verdict';

const buildPair = (windowStartSec, totalSec) =>
  ['SR', 'SL'].map((station) => ({ windowStartSec, station, steps: [totalSec] }));
const findVerdict = (production) => completeSearch(searchVerdict(production));

test('only the conflicts that fit in turn are cleared', () => {
  const production = buildProduction([...buildPair(0, 20), ...buildPair(600, 40)]);
  expect(listPairs(getConflicts(production).groups).map(findVerdict(production).isPairCleared)).toEqual([
    true,
    false,
  ]);
});

test('a conflict is not cleared by turns that leave no time to walk', () => {
  expect(findVerdict(buildProduction(buildPair(0, 28))).clearedCount).toBe(0);
});

test('a change that a wait makes tight is counted', () => {
  expect(findVerdict(buildProduction(buildPair(0, 24)))).toMatchObject({ clearedCount: 1, tightCount: 1 });
});
