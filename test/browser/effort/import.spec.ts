import { getSamplePath } from '../../support/samples';
import { expect, test } from '../fixtures';

test('importing the musical takes at most 5 taps', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', getSamplePath('musical.csv'));
  await app.tap('Import 180 changes');
  await expect(app.getText('180 changes')).toBeVisible();
  expect(app.tapCount).toBe(4);
});
