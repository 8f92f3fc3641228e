import { serializeDocument } from '../../../src/production/serialization';
import { startRunThrough } from '../../../src/rehearsal/runThrough';
import { approveAll, buildProduction, editChange } from '../../support/builders';
import { fillStorage, freeStorage, receiveBackup, relaunchWithEntries } from '../deviceEvents';
import { expect } from '../fixtures';
import { describeTour } from './describeTour';

function buildOtherEntries() {
  const productions = [
    { ...approveAll(buildProduction([{}, {}, {}], 'Twelfth Night')), venue: 'Studio' },
    buildProduction([], 'Spring tour'),
  ];
  return Object.fromEntries(
    productions.map((production) => [
      `production:${production.id}`,
      serializeDocument({
        ...production,
        createdAt: '2026-12-01T10:00:00.000Z',
        updatedAt: '2026-12-02T10:00:00.000Z',
      }),
    ]),
  );
}

describeTour(async (app, inspectScreen) => {
  const { page } = app;
  const [production] = await app.readStoredProductions();
  const inspectWhenVisible = async (text, screenName) => {
    await expect(app.getText(text)).toBeVisible();
    await inspectScreen(screenName);
  };

  await relaunchWithEntries(page, {
    ...buildOtherEntries(),
    'production:damaged': '{',
    [`production:${production.id}`]: '{',
    [`workspace:${production.id}:sheetFilter`]: '{',
    [`workspace:${production.id}:runThrough`]: JSON.stringify(startRunThrough(null, 0, Date.now())),
  });
  await inspectWhenVisible('Recovered from a second copy', 'recovered');
  await app.tap('OK');
  await inspectScreen('productions');
  await app.tapFirst('Create');
  await inspectScreen('new-production');
  await app.tap('Cancel');
  await app.tap('About');
  await inspectScreen('about');

  const edited = editChange(production, 0, { windowLengthSec: 20, notes: 'Mind the train' });
  const backup = { ...edited, updatedAt: '2026-12-01T10:00:00.000Z', changes: edited.changes.slice(0, -1) };
  await receiveBackup(page, backup, { runThrough: startRunThrough(null, 0, 1000) });
  await inspectWhenVisible('Open the file now?', 'received-file');
  await app.tap('Open now');
  await inspectWhenVisible('Replace with this backup?', 'replace');
  await app.tap('Cancel');

  await app.openProduction(production.title);
  await inspectWhenVisible('Not everything could be opened', 'workspace-loss');
  await app.tap('OK');
  await app.tap('Production menu');
  await inspectScreen('production-menu');
  await app.downloadFile(/^Share a backup file/);
  await inspectWhenVisible('Did you save the backup file?', 'backup-shared');
  await fillStorage(page);
  await app.tap('Yes, I saved it');
  await inspectWhenVisible('Not saved', 'not-saved');
  await freeStorage(page);
  await app.tap('Retry');
  await expect(app.getText('Not saved')).toBeHidden();

  await page.evaluate(() => {
    localStorage.clear();
    indexedDB.deleteDatabase('replica');
  });
  await relaunchWithEntries(page, { 'production:damaged': '{' });
  await inspectWhenVisible('Could not open', 'could-not-open');
  await app.tap('Delete');
  await app.tap('Delete');
  await inspectWhenVisible('No productions yet', 'first-launch');
});
