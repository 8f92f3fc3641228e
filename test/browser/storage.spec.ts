import { readFileSync } from 'node:fs';
import { buildProduction } from '../support/builders';
import { fillStorage, freeStorage, relaunchWithEntries } from './deviceEvents';
import { expect, test } from './fixtures';

const storageV1 = JSON.parse(readFileSync('test/fixtures/schema-1/storage.json', 'utf8'));
const workspaceV1Key = Object.keys(storageV1).find((key) => key.startsWith('workspace:'));

test.describe('a damaged production', () => {
  test.beforeEach(({ app }) => relaunchWithEntries(app.page, { 'production:damaged': '{"title":' }));

  test('is flagged, and its raw data can be shared', async ({ app }) => {
    await expect(app.getText('Could not open')).toBeVisible();
    expect((await app.downloadFile('Share raw data')).text).toBe('{"title":');
  });

  test('says why Retry failed', async ({ app }) => {
    await app.tap('Retry');
    await expect(app.getControl('Still could not open it', 'dialog')).toContainText('Its data is damaged.');
  });
});

test.describe('an edit in a full store', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.seedProduction(buildProduction());
    await fillStorage(page);
    await app.tap('Production menu');
    await app.tap('Rename');
    await app.fillField('Venue (optional)', 'The Studio Theatre');
    await app.tap('Save');
  });

  test('shows "Not saved" with the production and the cause', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText(/^Not saved.*“Test show”: Storage is full/);
  });

  test('asks before leaving', async ({ app }) => {
    await app.tap('Back');
    await app.tap('Stay');
    await expect(app.getControl('Production menu')).toBeVisible();
  });

  test('is saved by Retry once there is space', async ({ app, page }) => {
    await expect(app.getText('Not saved')).toBeVisible();
    await freeStorage(page);
    await app.tap('Retry');
    await expect(app.getText('Not saved')).toBeHidden();
    expect(await app.readStoredProductions()).toMatchObject([{ venue: 'The Studio Theatre' }]);
  });

  test('is in the backup that a failed Retry offers', async ({ app }) => {
    await app.tap('Retry');
    const { text } = await app.downloadFile('Share a backup file');
    expect(JSON.parse(text).venue).toBe('The Studio Theatre');
  });
});

test('a backup has the measurements of a run-through that filled the store', async ({ app, page }) => {
  await app.seedProduction(buildProduction());
  await app.tap('Production menu');
  await app.tap('Time a run-through');
  await app.tap('Start the clock');
  await fillStorage(page);
  await app.tapFirst(/^Next exit/);
  await app.tapFirst(/^Entrance /);
  await app.tap('Retry');
  const { text } = await app.downloadFile('Share a backup file');
  expect(JSON.parse(text).workspace.runThrough.marks).toMatchObject([{ type: 'exit' }, { type: 'entrance' }]);
});

test('a wiped key-value store is recovered at launch, and the user is told', async ({ app, page }) => {
  await app.createProduction('Hamlet');
  // The index is written after the replica.
  await expect.poll(() => page.evaluate(() => localStorage.getItem('productions:index'))).toContain('Hamlet');
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(/Recovered from a second copy.*“Hamlet”/);
  await app.openProduction('Hamlet');
});

test('a production of format 1 opens with its unfinished run-through', async ({ app, page }) => {
  await relaunchWithEntries(page, storageV1);
  await app.openProduction('Every field 🎭');
  await expect(app.getControl(/^Return to the run-through/)).toBeVisible();
});

test('a production whose only workspace is one byte short opens, and the loss is named', async ({
  app,
  page,
}) => {
  await relaunchWithEntries(page, { ...storageV1, [workspaceV1Key]: storageV1[workspaceV1Key].slice(0, -1) });
  await app.openProduction('Every field 🎭');
  await expect(page.getByRole('alert')).toContainText('Damaged and lost: the run-through');
});

test('dismissing the report of a loss moves no control', async ({ app, page }) => {
  await relaunchWithEntries(page, { ...storageV1, [workspaceV1Key]: '{' });
  await app.openProduction('Every field 🎭');
  const listCenters = async () => [
    await app.getCenter(app.getControl('Select')),
    await app.getCenter(app.getControl('Add change')),
  ];
  const centersWithBanner = await listCenters();
  await app.tap('OK');
  expect(await listCenters()).toEqual(centersWithBanner);
});
