import { startRunThrough } from '../../src/rehearsal/runThrough';
import { buildProduction, editChange } from '../support/builders';
import { receiveBackup, receiveFile } from './deviceEvents';
import { expect, test } from './fixtures';

const production = buildProduction();
const edited = editChange(production, 0, { windowStartSec: 630 });
const newer = { ...edited, updatedAt: '2027-01-08T21:00:00.000Z' };
const older = { ...edited, updatedAt: '2027-01-08T12:00:00.000Z' };
const NEWER_COPY_WARNING = /^The copy on this device is newer/;

const readStartsSec = async (app) =>
  (await app.readStoredProductions()).map(({ changes }) => changes[0].windowStartSec).sort();

const readStepDescription = async (app) =>
  (await app.readStoredProductions())[0].changes[0].steps[0].description;

test.beforeEach(({ app }) => app.seedProduction(production));

test.describe('sharing a backup', () => {
  for (const [answer, expectedLabel] of [
    ['Yes, I saved it', /^Test show, [^]*Backup file made/],
    ['No', /^Test show, [^]*No backup file yet/],
  ] as const) {
    test(`is recorded according to the answer "${answer}"`, async ({ app }) => {
      await app.tap('Production menu');
      await app.downloadFile('Share a backup file, No backup file yet');
      await app.tap(answer);
      await app.tap('Back');
      await expect(app.getControl(expectedLabel)).toBeVisible();
    });
  }
});

test.describe('picking a backup', () => {
  async function pickBackup(app, text) {
    await app.tap('Back');
    await app.tap('Import');
    await app.pickFile('Open a backup file', {
      name: 'Backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  test('that equals the local copy says so', async ({ app }) => {
    await pickBackup(app, JSON.stringify(production));
    await expect(app.getText('Already up to date')).toBeVisible();
  });

  test('that is invalid is refused in plain words', async ({ app }) => {
    await pickBackup(app, JSON.stringify({ ...production, title: 7 }));
    await expect(app.getText('This file is damaged or is not a Quick Change backup.')).toBeVisible();
  });
});

test.describe('a newer backup of the open show', () => {
  test.beforeEach(({ page }) => receiveBackup(page, newer));

  test('lists its differences', async ({ app, page }) => {
    await expect(page.getByRole('dialog')).toContainText('QC 1 (Performer 1)ChangedStart: 10:00 → 10:30');
    await expect(app.getText(NEWER_COPY_WARNING)).toBeHidden();
  });

  test('replaces it', async ({ app }) => {
    await app.doubleTap('Replace');
    await expect.poll(() => readStartsSec(app)).toEqual([630]);
  });

  test('can be undone after it replaced the show', async ({ app }) => {
    await app.tap('Replace');
    await app.tap('Undo: Replaced with a backup');
    await expect.poll(() => readStartsSec(app)).toEqual([600]);
  });

  test('is kept beside it under a distinct title', async ({ app }) => {
    await app.tap('Keep both');
    await expect(app.getControl('Test show (restored)', 'heading')).toBeVisible();
    await expect.poll(() => readStartsSec(app)).toEqual([600, 630]);
  });

  test('asks which copy to compare once there are two', async ({ app, page }) => {
    await app.tap('Keep both');
    await expect(app.getControl('Production menu')).toBeVisible();
    await receiveBackup(page, newer);
    await app.tap(/^Test show, Edited/);
    await app.tap('Replace');
    await expect.poll(() => readStartsSec(app)).toEqual([630, 630]);
  });
});

test('an older backup warns that the local copy is newer', async ({ app, page }) => {
  await receiveBackup(page, older);
  await expect(app.getText(NEWER_COPY_WARNING)).toBeVisible();
});

test('a backup of another show opens with its run-through', async ({ app, page }) => {
  const other = { ...buildProduction([{}], 'Hamlet'), createdAt: '2026-12-01T10:00:00.000Z' };
  await receiveBackup(page, other, { runThrough: startRunThrough(null, 0, Date.now()) });
  await expect(app.getControl('Hamlet', 'heading')).toBeVisible();
  await expect(app.getControl(/^Return to the run-through/)).toBeVisible();
});

test('a received spreadsheet opens in the import preview', async ({ app, page }) => {
  await receiveFile(page, 'Plot.csv', 'Cue,Performer,Start,Length\nLX 1,Ada,10:00,0:45');
  await expect(app.getControl('Import 1 change')).toBeVisible();
});

test('a received file waits for a dialog with typing in it', async ({ app, page }) => {
  await app.tap('Production menu');
  await app.tap('Rename');
  await app.fillField('Venue (optional)', 'Studio');
  await receiveBackup(page, newer);
  await app.tap('Save');
  await expect(page.getByRole('dialog')).toContainText('Venue: Studio → none');
});

test.describe('a file received while the editor has unsaved typing', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openChange('QC 1');
    await app.fillField('Step 1 description', 'Wig off');
    await receiveBackup(page, newer);
  });

  test('asks before discarding it', async ({ app }) => {
    await app.tap('Open now');
    await app.tap('Keep editing');
    await app.tap('Save');
    await expect.poll(() => readStepDescription(app)).toBe('Wig off');
  });

  test('opens once it is discarded', async ({ app }) => {
    await app.tap('Open now');
    await app.tap('Discard');
    await expect(app.getText('Replace with this backup?')).toBeVisible();
  });

  test('opens later, on the return to Productions', async ({ app }) => {
    await app.tap('Later');
    await app.tap('Save');
    await app.tap('Back');
    await expect(app.getText('Replace with this backup?')).toBeVisible();
  });
});

test('on a tablet, a received file asks before discarding the typing in the editor pane', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.openChange('QC 1');
  await app.fillField('Step 1 description', 'Wig off');
  await receiveBackup(page, newer);
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect.poll(() => readStepDescription(app)).toBe('Wig off');
});
