import { expect } from '../fixtures';
import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tap('Production menu');
  await app.tap('Import a spreadsheet');
  await inspectScreen('import');
  await app.pickFile('Choose a file', 'test/fixtures/samples/no-clock.csv');
  await expect(app.getControl('Import 4 changes')).toBeVisible();
  await inspectScreen('import-problems');
  await app.tap('Changes', 'radio');
  await inspectScreen('import-changes');
  await app.tap('Columns', 'radio');
  await inspectScreen('import-columns');
  await app.tap('Back');
});
