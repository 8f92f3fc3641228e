import { readFileSync } from 'node:fs';
import { completeSearch } from '../../scripts/completeSearch';
import { describeProduction } from '../../scripts/describeProduction';
import { addRecords, buildProduction, context, getRecordId, setVenue } from '../../test/support/builders';
import {
  computeExpectedPlanCost,
  listNeedlessPatches,
  listPlanViolations,
} from '../../test/support/ruleOracle';
import { getSamplePath, importSample, readExpected } from '../../test/support/samples';
import { duplicateProduction } from '../edits/productions';
import { listChangesUsing } from '../production/records';
import { getConflicts } from '../schedule/conflicts';
import { findNewProblems } from '../schedule/problemDiff';
import { applyPlan, searchPlan } from './plan';

function planProduction(production, absentName = '') {
  const absentIds = absentName ? [getRecordId(production, 'dresser', absentName)] : [];
  const plan = completeSearch(searchPlan(production, { absentIds }));
  return { ...plan, planned: applyPlan(production, plan, context) };
}

const readPlans = (name) => JSON.parse(readFileSync(getSamplePath(`${name}.plans.json`), 'utf8'));
const SAMPLES = [
  ['farce.csv', readPlans('farce'), 0.02],
  ['musical.csv', readPlans('musical'), 0.1],
  ['ensemble.csv', readPlans('ensemble'), 0.02],
  ['plays/dream-for-eight.csv', readPlans('plays/dream-for-eight'), 0.02],
  ['plays/dream.xlsx', readExpected('plays/dream.xlsx').plans, 0.02],
  ['plays/antony.xlsx', readExpected('plays/antony.xlsx').plans, 0.02],
];

test.each(
  SAMPLES.flatMap(([fileName, plans, tolerance]) =>
    Object.entries(plans).map(([absentName, { cost }]) => [fileName, absentName, cost, tolerance]),
  ),
)(
  'the plan for %s without %p is valid and costs about %i',
  async (fileName, absentName, knownCost, tolerance) => {
    const production = await importSample(fileName);
    const { planned, absentIds } = planProduction(production, absentName);
    expect(listPlanViolations(planned)).toEqual([]);
    expect(computeExpectedPlanCost(production, planned, absentIds)).toBeLessThanOrEqual(
      knownCost + Math.max(5, tolerance * knownCost),
    );
  },
);

test.each(['plays/dream-for-eight.csv', 'plays/antony.xlsx', 'farce.csv'])(
  'the plan for %s touches no change that has no need of it',
  async (fileName) => {
    const production = await importSample(fileName);
    expect(listNeedlessPatches(production, production, planProduction(production).planned, [])).toEqual([]);
  },
);

test.each(['ensemble.csv', 'musical.csv'])('turns alone add no warning to %s', async (fileName) => {
  const production = await importSample(fileName);
  const planned = applyPlan(
    production,
    completeSearch(searchPlan(production, { keepsTeams: true })),
    context,
  );
  expect(findNewProblems(production, planned).warnings).toEqual([]);
});

test('turns leave the Dream for eight with its one real clash', async () => {
  const { planned } = planProduction(await importSample('plays/dream-for-eight.csv'));
  expect(getConflicts(planned).pairCount).toBe(1);
});

// Windows are 60 s and steps take 20 s, unless given.
test('the change with less time goes first, and an unrelated one is left alone', () => {
  const { planned } = planProduction(
    buildProduction([{ windowStartSec: 0, windowLengthSec: 300 }, { windowStartSec: 0 }, {}]),
  );
  expect(planned.changes.map((change) => change.waitSec)).toEqual([20, 0, null]);
});

test('a turn that works is kept', () => {
  expect(
    planProduction(
      buildProduction([
        { windowStartSec: 0, waitSec: 25 },
        { windowStartSec: 0, waitSec: 2 },
      ]),
    ).patches,
  ).toEqual([]);
});

test('a change with an untimed walk is never made to wait', () => {
  const production = setVenue(
    buildProduction([
      { windowStartSec: 0, windowLengthSec: 25 },
      { windowStartSec: 0, exitArea: 'Foyer' },
    ]),
    {
      stations: { SR: { area: 'Wing' } },
    },
  );
  expect(planProduction(production).planned.changes[1].waitSec).toBeNull();
});

test('the changes of an absent dresser are shared evenly', () => {
  const { planned } = planProduction(
    addRecords(buildProduction(Array(9).fill({})), 'dresser', 'Ana', 'Ben', 'Cy'),
    'Kim',
  );
  expect(planned.dressers.map(({ id }) => listChangesUsing(planned, 'dresser', id).length)).toEqual([
    0, 3, 3, 3,
  ]);
});

test('a dresser who was planned out stays out of later plans', () => {
  const production = addRecords(
    buildProduction([
      { windowStartSec: 0, steps: [50] },
      { windowStartSec: 0, steps: [50] },
    ]),
    'dresser',
    'Sam',
  );
  const { planned } = planProduction(planProduction(production, 'Kim').planned);
  expect(listChangesUsing(planned, 'dresser', getRecordId(planned, 'dresser', 'Kim'))).toEqual([]);
});

test.each([
  ['costs nothing', [20], true],
  ['leaves a change with nobody', [50], false],
])('a plan that %s is proven best: %p, %p', (_, steps, expected) => {
  expect(planProduction(buildProduction(Array(2).fill({ windowStartSec: 0, steps }))).isProvenBest).toBe(
    expected,
  );
});

test('a plan that leaves an untimed change without its dresser is not proven best', () => {
  const production = addRecords(buildProduction([{ windowStartSec: null }]), 'dresser', 'Sam');
  expect(planProduction(production, 'Kim').isProvenBest).toBe(false);
});

test('the same show under other ids gets the same plan', async () => {
  const production = await importSample('farce.csv');
  const [first, second] = [production, duplicateProduction(production, 'Copy', context)].map((show) =>
    describeProduction(planProduction(show).planned),
  );
  expect(second).toEqual(first);
});
