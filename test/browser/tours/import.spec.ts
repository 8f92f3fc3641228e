import { getSamplePath } from '../../support/samples';
import { expect } from '../fixtures';
import { describeTour } from './describeTour';

const DOUBTFUL_CELLS = `Cue,Actor,Exit,Entrance,Dresser
Q1,Orla,7:42 PM,7:44 PM,Zoe
Q2,Orla & Tavi,7:50 PM,7:51 PM,Zoë (wig)
Updated 3/4/26`;

describeTour(async (app, inspectScreen) => {
  async function inspectPreview(screenName) {
    await expect(app.getControl('Start again')).toBeVisible();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await inspectScreen(screenName);
  }

  await app.tap('Back');
  // A phone lists the sources in a menu.
  await expect(app.getControl('Create')).toBeVisible();
  if (await app.getControl('Import').isVisible()) await app.tap('Import');
  await app.tap('Import a spreadsheet');
  await inspectScreen('import');
  await app.pickFile('Choose a file', getSamplePath('plays/dream.xlsx'));
  await inspectPreview('import-summary');
  // On a tablet the changes are always in view.
  if (await app.getControl('Changes', 'radio').isVisible()) await app.tap('Changes', 'radio');
  await inspectScreen('import-changes');
  await app.tap('Columns', 'radio');
  await inspectScreen('import-columns');

  await app.tap('Start again');
  await app.pickFile('Choose a file', getSamplePath('charts/marks-by-scene.csv'));
  await inspectPreview('import-chart');

  await app.tap('Start again');
  await app.fillField('Pasted cells', DOUBTFUL_CELLS);
  await inspectScreen('import-pasted');
  await app.tap('Read pasted cells');
  await inspectPreview('import-questions');
  await app.tap('Another time');
  await inspectScreen('import-time');
});
