import { buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 1180, height: 820 } });

test.beforeEach(async ({ app }) => {
  await app.seedProduction(buildProduction([{ performer: 'Ada' }, { performer: 'Bo' }]));
  await app.openChange('QC 1');
});

test.describe('with unsaved typing', () => {
  test.beforeEach(({ app }) => app.fillField('Notes', 'Typed'));

  for (const [name, leave] of Object.entries({
    'another row': (app) => app.openChange('QC 2'),
    'a new change': (app) => app.tap('Add change'),
    'another tab': (app) => app.openTab('Setup'),
    'closing the editor': (app) => app.tap('Close editor'),
    'leaving the production': (app) => app.tap('Back'),
  })) {
    test(`${name} asks first`, async ({ app }) => {
      await leave(app);
      await app.tap('Keep editing');
      await expect(app.getField('Notes')).toHaveValue('Typed');
      await leave(app);
      await app.tap('Discard');
      await expect(app.page.getByRole('dialog')).toBeHidden();
      await expect(app.getControl('QC 1 (Ada)', 'heading')).toBeHidden();
    });
  }

  for (const [width, height] of [
    [820, 1180],
    [600, 960],
  ]) {
    test(`rotating to ${width} × ${height} keeps it`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await app.tap('Save');
      await expect(app.getControl('Undo: Edited QC 1 (Ada)')).toBeVisible();
    });
  }

  test('after Save, another row opens without a question', async ({ app }) => {
    await app.tap('Save');
    await app.openChange('QC 2');
    await expect(app.getControl('QC 2 (Bo)', 'heading')).toBeVisible();
  });
});

test('Undo reverts a saved field and keeps an unsaved one', async ({ app }) => {
  await app.addStep(2, 'Gloves', '7');
  await app.tap('Save');
  await app.fillField('Notes', 'Typed');
  await app.tap('Undo: Edited QC 1 (Ada)');
  await expect(app.getControl('Total 0:20', 'group')).toBeVisible();
  await expect(app.getField('Notes')).toHaveValue('Typed');
});

test('undoing a new station takes it out of the form', async ({ app }) => {
  await app.openGroup('Where');
  await app.tap('New station');
  await app.fillField('Name', 'Dock');
  await app.tap('Save');
  await expect(app.getControl('Where: Dock')).toBeVisible();
  await app.tap('Undo: Added Dock');
  await expect(app.getControl('Where: No station')).toBeVisible();
});

test.describe('undoing the addition of the open change', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Cue label', 'Bows');
    await app.tap('Not timed yet', 'switch');
    await app.tap('Save');
  });

  test('closes the editor', async ({ app }) => {
    await app.tap('Undo: Added Bows');
    await expect(app.getControl('Close editor')).toBeHidden();
  });

  test('keeps unsaved typing as a new change', async ({ app }) => {
    await app.fillField('Notes', 'Typed');
    await app.tap('Undo: Added Bows');
    await expect(app.getControl('New change', 'heading')).toBeVisible();
    await expect(app.getField('Notes')).toHaveValue('Typed');
  });
});
