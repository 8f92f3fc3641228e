import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';
import { pasteCells } from './importSteps';

const production = approveAll(
  buildProduction([{ performer: 'Ada' }, { performer: 'Bo' }, { performer: 'Cy' }]),
);

async function readChanges(app) {
  await expect(app.getControl('Add change')).toBeVisible();
  const [{ changes }] = await app.readStoredProductions();
  return changes.map(({ cueLabel, windowLengthSec, status }) => `${cueLabel} ${windowLengthSec} ${status}`);
}

test.beforeEach(async ({ app }) => {
  await app.seedProduction(production);
  await app.tap('Production menu');
  await pasteCells(app, 'Cue,Actor,Length\nQC 1,Ada,0:15\nQC 2,Bo,1:00\nQC 2a,Di,0:45');
});

test('an update keeps a missing change and untouched approvals', async ({ app }) => {
  await app.tap('Update');
  expect(await readChanges(app)).toEqual([
    'QC 1 15 draft',
    'QC 2 60 approved',
    'QC 2a 45 draft',
    'QC 3 60 approved',
  ]);
});

test('a ticked missing change is deleted', async ({ app }) => {
  await app.tap(/^QC 3 \(Cy\)/, 'checkbox');
  await app.tap('Update');
  expect(await readChanges(app)).toHaveLength(3);
});

test('unticking a change takes its overrun out of the preview', async ({ app }) => {
  await expect(app.getControl('Brings 1 overrun and 1 short team')).toBeVisible();
  await app.tap(/^QC 1 \(Ada\), Length: 1:00 → 0:15/, 'checkbox');
  await expect(app.getControl('Brings 1 short team')).toBeVisible();
});

test('an update is one undo step', async ({ app }) => {
  await app.tap('Update');
  await app.tap('Undo: Updated from the sheet: 1 added, 1 changed');
  await expect
    .poll(() => readChanges(app))
    .toEqual(['QC 1 60 approved', 'QC 2 60 approved', 'QC 3 60 approved']);
});

test('the rows can be added as new changes instead', async ({ app }) => {
  await app.tap('Add as new instead');
  await app.tap('Import 3 changes');
  expect(await readChanges(app)).toHaveLength(6);
});
