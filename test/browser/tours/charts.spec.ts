import { approveAll } from '../../support/builders';
import { importSample } from '../../support/samples';
import { expect } from '../fixtures';
import { pickSample } from '../importSteps';
import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  async function inspectPreview(screenName) {
    await expect(app.getControl('Start again')).toBeVisible();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await inspectScreen(screenName);
  }

  await app.seedProduction(approveAll(await importSample('plays/dream.xlsx')));
  await app.tap('Production menu');
  await pickSample(app, 'plays/dream-revised.xlsx');
  await inspectPreview('update');
  await app.tap('Update');

  await app.tap('Production menu');
  await pickSample(app, 'charts/running-order.csv');
  await inspectPreview('chart-changes');

  await app.tap('Start again');
  await app.fillField('Pasted cells', ',Palace,Hut,Wood\nPuck,x,,x\nSnug,,x,x\nFlute,x,x,');
  await app.tap('Read pasted cells');
  await inspectPreview('chart-questions');
  await app.tap('Puck: not cast');
  await app.fillField('Performer', 'Kit');
  await app.tap('Next');
  await inspectScreen('chart-casting');
  await app.tap('Kit');
  await app.tap('Done');
  await app.tap(/^To check/, 'radio');
  await inspectPreview('chart-problems');
});
