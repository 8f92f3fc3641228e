import { approveAll } from '../../support/builders';
import { importSample } from '../../support/samples';
import { expect, test } from '../fixtures';

test('tonight’s copy of the musical without Kim takes at most 8 taps', async ({ app }) => {
  const production = approveAll(await importSample('musical.csv'));
  await app.seedProduction(production);
  await app.openTab('Conflicts');
  app.resetCounts();
  await app.tap('A dresser is out');
  await app.tap('Kim', 'radio');
  await expect(app.getText(/^6 changes left with nobody.*QC \d+/)).toBeVisible();
  await app.tap('Make a copy for tonight');
  await app.tap(/^Re-approve/);
  await expect(app.getControl('6 changes left with nobody', 'dialog')).toContainText(/(QC \d+ .*){6}/);
  await app.tap('OK');
  expect(app.tapCount).toBe(5);
  await app.openTab('Run Sheet');
  await expect(app.getText('174 approved, 6 still draft')).toBeVisible();
  const stored = await app.readStoredProductions();
  expect(stored).toContainEqual(production);
  expect(JSON.stringify(stored.find(({ id }) => id !== production.id))).not.toContain('"Kim"');
});
