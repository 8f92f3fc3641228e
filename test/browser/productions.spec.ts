import { buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.seedProduction(buildProduction()));

async function runCardCommand(app, name) {
  await app.tap('Back');
  await app.tap('More for Test show');
  await app.tap(name);
}

test('a production is renamed', async ({ app, page }) => {
  await runCardCommand(app, 'Rename');
  await app.fillField('Title', 'Hamlet');
  await app.fillField('Venue (optional)', 'Studio');
  await app.tap('Save');
  await expect(app.getText('Hamlet')).toBeVisible();
  await page.reload();
  await expect(app.getControl(/^Hamlet, Studio · 1 change, Edited/)).toBeVisible();
});

test('a production is duplicated', async ({ app }) => {
  await runCardCommand(app, 'Duplicate');
  await app.openProduction('Test show (copy)');
  await expect(app.getChangeRow('QC 1')).toBeVisible();
});

test('a production is deleted after a confirmation that names it', async ({ app }) => {
  await runCardCommand(app, 'Delete');
  await expect(app.getText('Delete “Test show”?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.getText('No productions yet')).toBeVisible();
  expect(await app.readStoredProductions()).toEqual([]);
});

test('a backup file opens as a new production', async ({ app }) => {
  await app.tap('Production menu');
  const { name, text } = await app.downloadFile('Share a backup file, No backup file yet');
  await app.tap('Back');
  await expect(app.getControl(/^Test show, .*Backup file made/)).toBeVisible();
  await app.tap('Import');
  await app.pickFile('Open a backup file', { name, mimeType: 'application/json', buffer: Buffer.from(text) });
  await expect(app.getControl('Test show (restored)', 'heading')).toBeVisible();
  expect(await app.readStoredProductions()).toHaveLength(2);
});

test('a damaged production is flagged and its raw data can be shared', async ({ app, page }) => {
  await page.evaluate(() => localStorage.setItem('production:damaged', '{"title":'));
  await page.reload();
  await expect(app.getText('Could not open')).toBeVisible();
  expect((await app.downloadFile('Share raw data')).text).toBe('{"title":');
  await app.openProduction('Test show');
});

test('a full store shows "Not saved", asks before leaving, and saves on Retry', async ({ app, page }) => {
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // The quota is exceeded, so the next iteration tries half as much.
      }
    }
  });
  await app.openChange('QC 1');
  await app.fillField('Notes', 'Mind the train');
  await app.tap('Save');
  await expect(app.getText('Not saved')).toBeVisible();
  await app.tap('Back');
  await app.tap('Stay');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('Retry');
  await expect(app.getText('Not saved')).toBeHidden();
  expect(await app.readStoredProductions()).toMatchObject([{ changes: [{ notes: 'Mind the train' }] }]);
});
