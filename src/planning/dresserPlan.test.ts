import * as fc from 'fast-check';
import { completeSearch } from '../../scripts/completeSearch';
import {
  approveAll,
  buildProduction,
  context,
  getRecordId,
  listIds,
  listLabels,
} from '../../test/support/builders';
import { scorePlan } from '../../test/support/planScore';
import { importSample, readExpected } from '../../test/support/samples';
import { resolveNames } from '../production/changeNames';
import { getConflicts } from '../schedule/conflicts';
import { applyPlan, planDressers, planSubstitution, summarizePlan } from './dresserPlan';

// A frozen clock disables the solver's timeout, so results do not depend on the speed of the machine.
jest.useFakeTimers();

/** Plans, asserts that the result is valid, and returns its score. */
function planAndScore(production, absentIds) {
  const plan = completeSearch(planDressers(production, absentIds));
  const planned = applyPlan(production, plan, context);
  const teams = planned.changes.map((change) => change.dresserIds);
  expect(getConflicts(planned).groups.filter((group) => group.resourceType === 'dresser')).toEqual([]);
  expect(teams.flat().filter((id) => absentIds.includes(id))).toEqual([]);
  expect(teams.filter((team, index) => team.length > production.changes[index].dresserIds.length)).toEqual(
    [],
  );
  return { ...scorePlan(production, teams, absentIds), isCutShort: plan.isCutShort };
}

function searchExhaustively(production, absentIds) {
  const { changes } = production;
  const presentIds = listIds(production.dressers).filter((id) => !absentIds.includes(id));
  const subsets = presentIds.reduce((all, id) => [...all, ...all.map((subset) => [...subset, id])], [[]]);
  const isOverlapping = (first, second) =>
    first.windowStartSec < second.windowStartSec + second.windowLengthSec &&
    second.windowStartSec < first.windowStartSec + first.windowLengthSec;
  let assignments = [[]];
  for (const change of changes) {
    assignments = assignments.flatMap((teams) => {
      const busyIds = teams.filter((_, index) => isOverlapping(change, changes[index])).flat();
      return subsets
        .filter((team) => team.length <= change.dresserIds.length && !team.some((id) => busyIds.includes(id)))
        .map((team) => [...teams, team]);
    });
  }
  const scores = assignments.map((teams) => scorePlan(production, teams, absentIds));
  return scores.sort(
    (first, second) =>
      first.unstaffed - second.unstaffed || first.unfilled - second.unfilled || first.moved - second.moved,
  )[0];
}

describe.each(['farce.csv', 'musical.csv'])('%s', (fileName) => {
  const { bestPlan, bestPlanWithout } = readExpected(fileName);
  test.each([['nobody', bestPlan], ...Object.entries(bestPlanWithout)])(
    'the plan without %s has the proven best counts',
    async (name, expected) => {
      const production = await importSample(fileName);
      const absentIds = listIds(production.dressers.filter((dresser) => dresser.name === name));
      expect(planAndScore(production, absentIds)).toEqual({ ...expected, isCutShort: false });
    },
  );
});

test('the plan equals exhaustive search on tiny shows', () => {
  const change = fc.record({
    windowStartSec: fc.nat(12),
    windowLengthSec: fc.integer({ min: 1, max: 8 }),
    dressers: fc.subarray(['Kim', 'Sam', 'Zoë']),
  });
  fc.assert(
    fc.property(fc.array(change, { minLength: 2, maxLength: 6 }), fc.nat(1), (changes, absentCount) => {
      const production = buildProduction(changes);
      const absentIds = listIds(production.dressers).slice(0, absentCount);
      expect(planAndScore(production, absentIds)).toEqual({
        ...searchExhaustively(production, absentIds),
        isCutShort: false,
      });
    }),
    { numRuns: 300 },
  );
});

test('a chain too long to prove gets a valid, fully staffed plan that is marked as cut short', () => {
  const changes = Array.from({ length: 300 }, (_, index) => ({
    windowStartSec: index * 25,
    dressers: [`Dresser ${Math.floor(index / 2) % 3}`],
  }));
  expect(planAndScore(buildProduction(changes), [])).toMatchObject({ unstaffed: 0, isCutShort: true });
});

test('an untimed change loses the absent dresser and is listed as unchecked', () => {
  const production = buildProduction([{ windowStartSec: null, dressers: ['Kim', 'Sam'] }]);
  const summary = summarizePlan(
    production,
    completeSearch(planDressers(production, [getRecordId(production, 'dresser', 'Kim')])),
  );
  expect([summary.unchecked, summary.shortHanded, summary.unstaffed].map(listLabels)).toEqual([
    ['QC 1'],
    ['QC 1'],
    [],
  ]);
});

test('a substitute takes the whole track, and those changes return to draft', () => {
  const production = approveAll(
    buildProduction([{ dressers: ['Kim'] }, { dressers: ['Kim', 'Sam'] }, { dressers: ['Zoë'] }]),
  );
  const plan = planSubstitution(
    production,
    getRecordId(production, 'dresser', 'Kim'),
    getRecordId(production, 'dresser', 'Sam'),
  );
  const planned = applyPlan(production, plan, context);
  expect(planned.changes.map((change) => [resolveNames(planned, change).dressers, change.status])).toEqual([
    [['Sam'], 'draft'],
    [['Sam'], 'draft'],
    [['Zoë'], 'approved'],
  ]);
});
