import { expect, test } from './fixtures';
import { pasteCells, pickSample } from './importSteps';

const UNCAST_CHART = 'Character,1.1,1.2,2.1\nPuck,x,,x\nSnug,,x,\nFlute,x,x,';

test('back-to-back changes are listed first', async ({ app }) => {
  await pickSample(app, 'charts/running-order.csv');
  await expect(app.getControl(/\(\d+\)$/, 'heading').first()).toHaveText('No scene to change in (7)');
});

test('changes with scenes between can be left out', async ({ app }) => {
  await pickSample(app, 'charts/running-order.csv');
  await app.tap('Leave out: Nothing');
  await app.tap(/^Changes with any scene between/, 'radio');
  await expect(app.getControl('Import 9 changes')).toBeVisible();
});

test('an imported back-to-back change stays marked', async ({ app }) => {
  await pasteCells(app, 'Actor,1.1,1.2\nKit,Puck,Snug');
  await app.tap('Import 1 change');
  await expect(app.getControl(/^1\.1, .*Back to back/)).toBeVisible();
});

test('a chart without actors asks who plays whom', async ({ app }) => {
  await pasteCells(app, UNCAST_CHART);
  await app.tap('Puck: not cast');
  await app.fillField('Performer', 'Kit');
  await app.tap('Next');
  await app.tap('Kit');
  await app.tap('Done');
  await expect(app.getControl('Import 2 changes')).toBeEnabled();
});

test('the user can say that the names of a chart are performers', async ({ app }) => {
  await pasteCells(app, 'Name,Opening,Robots,Finale\nKit,x,,x\nTom,,x,');
  await app.tap('A performer', 'radio');
  await expect(app.getText('Kit · Opening → Finale')).toBeVisible();
});
