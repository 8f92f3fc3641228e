import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { completeSearch } from '../../scripts/completeSearch';
import { replaceTeam } from '../../src/edits/teams';
import { applyPlan, searchPlan } from '../../src/planning/plan';
import { evaluatePlan } from '../../src/planning/planCost';
import { diffChange } from '../../src/production/changeFields';
import { defineProduction } from '../support/arbitraries';
import { context } from '../support/builders';
import {
  computeExpectedPlanCost,
  listNearConflicts,
  listNeedlessPatches,
  listPlanViolations,
} from '../support/ruleOracle';
import { defineStagedProduction, TICK_SEC } from '../support/stagedProductions';

function planProduction(production, absentCount = 0, keepsTeams = false) {
  const absentIds = production.dressers.slice(0, absentCount).map((dresser) => dresser.id);
  const plan = completeSearch(searchPlan(production, { absentIds, keepsTeams }));
  const planned = applyPlan(production, plan, context);
  return { plan, planned, absentIds, cost: computeExpectedPlanCost(production, planned, absentIds) };
}

function checkPlans(check, arbitrary = defineStagedProduction()) {
  fc.assert(
    fc.property(arbitrary, fc.nat(1), (production, absentCount) => {
      check(production, planProduction(production, absentCount));
    }),
  );
}

test('a plan double-books no dresser and makes nobody late by waiting', () =>
  checkPlans((_, { planned }) => expect(listPlanViolations(planned)).toEqual([])));

test('a plan keeps to the rules when times are missing', () =>
  checkPlans((_, { planned }) => expect(listPlanViolations(planned)).toEqual([]), defineProduction(6)));

test('a plan changes nothing but turns and teams, and enlarges no team', () =>
  checkPlans(
    (production, { planned }) => {
      const changedFields = planned.changes.flatMap((change, index) =>
        diffChange(production.changes[index], change),
      );
      expect(changedFields.filter((field) => !['waitSec', 'dresserIds', 'steps'].includes(field))).toEqual(
        [],
      );
    },
    defineStagedProduction({ maxChangeCount: 5 }),
  ));

test('undoing any new turn or team breaks a rule, adds a conflict or raises the cost', () =>
  checkPlans((production, { plan, planned, absentIds }) => {
    const unplanned = applyPlan(production, { ...plan, patches: [] }, context);
    expect(listNeedlessPatches(production, unplanned, planned, absentIds)).toEqual([]);
  }));

test('evaluatePlan agrees with the independent cost', () =>
  checkPlans(
    (production, { planned, cost }) => expect(evaluatePlan(production, planned).cost).toBe(cost),
    defineStagedProduction({ maxChangeCount: 5 }),
  ));

test('turns alone change no team', () => {
  fc.assert(
    fc.property(defineStagedProduction(), (production) => {
      const { planned } = planProduction(production, 0, true);
      expect(planned.changes.map((change) => change.dresserIds)).toEqual(
        production.changes.map((change) => change.dresserIds),
      );
    }),
  );
});

test('turns alone reduce no conflict to a walk that is too short', () => {
  fc.assert(
    fc.property(defineStagedProduction(), (production) => {
      const { planned } = planProduction(production, 0, true);
      expect(difference(listNearConflicts(planned), listNearConflicts(production))).toEqual([]);
    }),
  );
});

function listVariants(production, change, presentIds) {
  const teams = presentIds.reduce(
    (subsets, id) => subsets.flatMap((subset) => [subset, [...subset, id]]),
    [[]],
  );
  return teams
    .filter((team) => team.length <= change.teamSize)
    .flatMap((team) =>
      range(0, change.windowLengthSec, TICK_SEC).map((waitSec) => ({
        ...change,
        ...replaceTeam(change, team),
        waitSec,
      })),
    )
    .filter((variant) => listPlanViolations({ ...production, changes: [variant] }).length === 0);
}

function findLowestCost(production, absentIds, chosen = []) {
  const partial = { ...production, changes: chosen };
  if (listPlanViolations(partial).length > 0) return Infinity;
  if (chosen.length === production.changes.length)
    return computeExpectedPlanCost(production, partial, absentIds);
  const presentIds = production.dressers.map((dresser) => dresser.id).filter((id) => !absentIds.includes(id));
  const variants = listVariants(production, production.changes[chosen.length], presentIds);
  return Math.min(...variants.map((variant) => findLowestCost(production, absentIds, [...chosen, variant])));
}

const tinyProduction = defineStagedProduction({ maxChangeCount: 4, dressers: ['Kim', 'Sam'] });

test('the plan of a tiny show costs what an exhaustive search finds', () =>
  checkPlans(
    (production, { cost, absentIds }) => expect(cost).toBe(findLowestCost(production, absentIds)),
    tinyProduction,
  ));

test('planning a planned show changes nothing', () =>
  checkPlans((_, { planned }) => expect(planProduction(planned).plan.patches).toEqual([]), tinyProduction));
