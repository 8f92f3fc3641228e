import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.seedProduction(buildProduction());
  await app.tap('Back');
});

async function runCardCommand(app, name) {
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
  await expect(app.getControl(/^Hamlet, Studio · 1 change, /)).toBeVisible();
});

test('a production is duplicated', async ({ app }) => {
  await runCardCommand(app, 'Duplicate');
  await app.openProduction('Test show (copy)');
  await expect(app.getChangeRow('QC 1')).toBeVisible();
});

test('duplicating twice gives distinct titles', async ({ app }) => {
  await runCardCommand(app, 'Duplicate');
  await runCardCommand(app, 'Duplicate');
  await expect(app.getText('Test show (copy)')).toBeVisible();
  await expect(app.getText('Test show (copy 2)')).toBeVisible();
});

test('duplicating keeps the undo history of the original', async ({ app }) => {
  await runCardCommand(app, 'Rename');
  await app.fillField('Venue (optional)', 'Studio');
  await app.tap('Save');
  await runCardCommand(app, 'Duplicate');
  await app.openProduction('Test show');
  await expect(app.getControl('Undo: Renamed the production')).toBeEnabled();
});

test('a production is deleted for good after a confirmation that names it', async ({ app, page }) => {
  await runCardCommand(app, 'Delete');
  await expect(app.getText('Delete “Test show”?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.getText('No productions yet')).toBeVisible();
  await page.reload();
  await expect(app.getText('No productions yet')).toBeVisible();
});

test('a double tap on Cancel of Delete only cancels', async ({ app, page }) => {
  await runCardCommand(app, 'Delete');
  await app.doubleTap('Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getControl('More for Test show')).toBeVisible();
});

test('a card says whether its production is ready', async ({ app }) => {
  await app.seedProduction(approveAll(buildProduction([{}], 'Tour')));
  await app.tap('Back');
  await expect(app.getControl(/^Tour, 1 change, 1 of 1 approved, Ready, /)).toBeVisible();
  await expect(app.getControl(/^Test show, 1 change, 0 of 1 approved, Edited/)).toBeVisible();
});
