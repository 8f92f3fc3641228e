import { approveAll } from '../../support/builders';
import { importSample } from '../../support/samples';
import { expect, test } from '../fixtures';

test('moving 80 approved changes by two minutes and re-approving them takes 7 taps', async ({ app }) => {
  const production = approveAll(await importSample('farce.csv'));
  await app.seedProduction(production);
  app.resetCounts();
  await app.tap('Shift times');
  await app.tap(/^First cue after/);
  await app.tap('Search', 'searchbox');
  await app.page.keyboard.type('QC 41');
  await app.tap(/^QC 41, /, 'radio');
  await app.fillField('Time to add', '2:00');
  await app.tap('Shift 80 changes');
  await app.tap('Re-approve 80 changes');
  await expect(app.getText(/^Added 2:00 at /)).toBeVisible();
  const expected = production.changes.map((change, index) => ({
    status: 'approved',
    windowStartSec: change.windowStartSec + (index < 40 ? 0 : 120),
  }));
  expect(await app.readStoredProductions()).toMatchObject([{ changes: expected }]);
  expect(app.tapCount).toBe(7);
});
