import { approveAll } from '../support/builders';
import { getSamplePath, importSample } from '../support/samples';
import { expect, test } from './fixtures';

test('a five-step change like an earlier one takes at most 12 taps and 20 keystrokes', async ({ app }) => {
  await app.seedProduction(await importSample('farce.csv'));
  await app.tap('Add change');
  await app.fillField('Cue label', 'QC 121');
  await app.fillField('Window start', '1:55:00');
  await app.fillField('Window length', '0:45');
  await app.tap('Hiro Brandt', 'radio');
  await app.tapLocator(app.getOption('To look', 'Sailor'));
  await app.tap('SR wing', 'radio');
  await app.tap('Kim', 'checkbox');
  await app.tap('Copy steps');
  await app.tap(/^QC 1 · /, 'radio');
  await app.tap('Save');
  await expect(app.getText('121 changes')).toBeVisible();
  const [{ changes }] = await app.readStoredProductions();
  expect(changes[120]).toMatchObject({
    cueOrder: 121,
    fromLookId: expect.any(String),
    steps: [{}, {}, {}, {}, {}],
  });
  expect([app.tapCount, app.keystrokeCount]).toEqual([10, 17]);
});

test('moving 80 approved changes by two minutes and re-approving them takes at most 8 taps', async ({
  app,
}) => {
  const production = approveAll(await importSample('farce.csv'));
  await app.seedProduction(production);
  await app.tap('Shift times');
  await app.tap(/^From cue/);
  await app.tap('Search', 'searchbox');
  await app.page.keyboard.type('QC 41');
  await app.tap(/^QC 41, /, 'radio');
  await app.fillField('Shift by', '2:00');
  await app.tap('Shift 80 changes');
  await app.tap('Re-approve 80 changes');
  await expect(app.getText('Shifted 80 changes 2:00 later')).toBeVisible();
  const expected = production.changes.map((change, index) => ({
    status: 'approved',
    windowStartSec: change.windowStartSec + (index < 40 ? 0 : 120),
  }));
  expect(await app.readStoredProductions()).toMatchObject([{ changes: expected }]);
  expect(app.tapCount).toBe(7);
});

test('importing the musical takes at most 5 taps', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', getSamplePath('musical.csv'));
  await app.tap('Import 180 changes');
  await expect(app.getText('180 changes')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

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
