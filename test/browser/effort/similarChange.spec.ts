import { importSample } from '../../support/samples';
import { expect, test } from '../fixtures';

test('a five-step change like an earlier one takes 10 taps and 17 keystrokes', async ({ app }) => {
  await app.seedProduction(await importSample('farce.csv'));
  app.resetCounts();
  await app.tap('Add change');
  await app.fillField('Cue label', 'QC 121');
  await app.fillField('Window start', '1:55:00');
  await app.fillField('Window length', '0:45');
  await app.tap('Hiro Brandt', 'radio');
  await app.tapLocator(app.getOption('To look', 'Sailor'));
  await app.tap('SR wing', 'radio');
  await app.tap('Kim', 'checkbox');
  await app.tap('Copy steps');
  await app.tap(/^QC 1 \(/, 'radio');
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
