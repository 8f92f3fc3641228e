import { getSamplePath, readExpected } from '../../support/samples';
import { expect, test } from '../fixtures';

test('importing the musical takes at most 5 taps', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', getSamplePath('musical.csv'));
  await app.tap('Import 180 changes');
  await expect(app.getText('180 changes')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test('a chart of marks becomes a production in at most 6 taps', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', getSamplePath('charts/marks-by-scene.csv'));
  await app.tap(`Import ${readExpected('charts/marks-by-scene.csv').length} changes`);
  await expect(app.getControl('Add change')).toBeVisible();
  expect(app.tapCount).toBe(4);
});
