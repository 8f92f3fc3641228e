import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

const production = approveAll(
  buildProduction([
    { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen', steps: [5, 10, 15] },
    { performer: 'Bo', station: 'SL', dressers: ['Zoë'] },
    { performer: 'Cy' },
  ]),
);

test.beforeEach(({ app }) => app.seedProduction(production));

test.describe('editor', () => {
  test('a dragged step keeps its new position and its typed text', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Step 1 description', 'Wig off');
    await app.getField('Notes').scrollIntoViewIfNeeded();
    await app.dragByTouch(app.getControl('Drag step 1'), 0, 105);
    await expect(app.getField('Step 3 description')).toHaveValue('Wig off');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('Draft');
    const [{ changes }] = await app.readStoredProductions();
    expect(changes[0].steps).toMatchObject([
      { durationSec: 10 },
      { durationSec: 15 },
      { description: 'Wig off', durationSec: 5 },
    ]);
  });

  test('the form still scrolls by touch after a tap on a drag handle', async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 600 });
    await app.openChange('QC 1');
    await app.getControl('Drag step 2').tap();
    await expect(app.getField('Cue label')).not.toBeInViewport();
    await app.dragByTouch(app.getText('Steps'), 0, 250);
    await app.dragByTouch(app.getText('From look'), 0, 330);
    await expect(app.getField('Cue label')).toBeInViewport();
  });

  test('steps can be moved and deleted with buttons', async ({ app }) => {
    await app.openChange('QC 1');
    await app.tap('Move or delete step 3');
    await app.tap('Move up');
    await app.tap('Move or delete step 1');
    await app.tap('Delete step');
    await expect(app.getField('Step 1 seconds')).toHaveValue('15');
    await expect(app.getControl('Total 0:25', 'group')).toBeVisible();
  });

  test('leaving with unsaved changes offers Keep editing and Discard', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Cue label', 'Typed');
    await app.tap('Back');
    await app.tap('Keep editing');
    await expect(app.getField('Cue label')).toHaveValue('Typed');
    await app.tap('Back');
    await app.tap('Discard');
    await expect(app.getChangeRow('QC 1')).toContainText('Approved');
  });

  test('the colon key types into a time field', async ({ app, page }) => {
    await app.tap('Add change');
    await app.getField('Window start').pressSequentially('75');
    await app.tap('Type a colon in Window start');
    await page.keyboard.type('00');
    await expect(app.getField('Window start')).toHaveValue('75:00');
  });

  test('empty times are errors until "Not timed yet" is on', async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Cue label', 'Pg 4');
    await app.tap('Save');
    await expect(app.getText('Use minutes:seconds')).toHaveCount(2);
    await app.tap('Not timed yet', 'switch');
    await expect(app.getText('Use minutes:seconds')).toHaveCount(0);
    await app.tap('Save');
    await expect(app.getChangeRow('Pg 4')).toContainText(/Not timed.*No steps/);
  });

  test('a duplicate cue order offers to insert and shift', async ({ app }) => {
    await app.openChange('QC 3');
    await app.fillField('Cue order', '1');
    await app.tap('Save');
    await app.tap('Insert and shift later cues by 1');
    await app.openChange('QC 2');
    await expect(app.getField('Cue order')).toHaveValue('3');
  });

  test('only the first performer of a new change prefills the from-look', async ({ app }) => {
    await app.tap('Add change');
    await app.tap('Ada', 'radio');
    await expect(app.getOption('From look', 'Queen')).toBeChecked();
    await app.tap('Bo', 'radio');
    await app.tap('Ada', 'radio');
    await expect(app.getOption('From look', 'Queen')).not.toBeChecked();
  });

  test('pickers mark who and what is busy, with the cue', async ({ app }) => {
    await app.openChange('QC 2');
    await app.fillField('Window start', '10:30');
    await expect(app.getOption('Dressers', 'Kim, busy: QC 1', 'checkbox')).toBeVisible();
    await expect(app.getOption('Station', 'SR, busy: QC 1')).toBeVisible();
  });

  test('a typed step is completed with a used step and its time', async ({ app }) => {
    await app.tap('Add change');
    await app.tap('Add step');
    await app.fillField('Step 1 description', 'n 3');
    await app.tap('Use Action 3 · 15 s');
    await expect(app.getField('Step 1 seconds')).toHaveValue('15');
  });

  test('Save and next opens the following change, then a new one', async ({ app }) => {
    await app.openChange('QC 2');
    await app.tap('Save and next');
    await expect(app.getField('Cue label')).toHaveValue('QC 3');
    await app.tap('Save and next');
    await expect(app.getField('Cue order')).toHaveValue('4');
  });

  test('Return to draft stays in the editor with nothing unsaved', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Notes', 'Check the zip');
    await app.tap('Return to draft');
    await expect(app.getControl('Approve')).toBeVisible();
    await app.tap('Back');
    await expect(app.getChangeRow('QC 1')).toContainText('Draft');
  });

  test('a change is copied to several performers', async ({ app }) => {
    await app.openChange('QC 1');
    await app.tap('Copy change');
    await app.tap('Copy to other performers');
    await app.tap('Bo', 'checkbox');
    await app.tap('Cy', 'checkbox');
    await app.tap('Copy');
    await expect(app.getControl(/^QC 1, .*Maid → Queen/)).toHaveCount(3);
  });
});

test.describe('Changes tab', () => {
  test('a dragged cue keeps its new order after a reload', async ({ app }) => {
    await app.tap('Reorder');
    await app.dragByTouch(app.getControl('Drag QC 1'), 0, 125);
    await expect(app.getText('3. QC 1')).toBeVisible();
    await app.reloadAndOpen('Test show');
    await app.openChange('QC 1');
    await expect(app.getField('Cue order')).toHaveValue('3');
  });

  test('search ignores accents and turns reordering off', async ({ app }) => {
    await app.tap('Search');
    await app.getControl('Search changes', 'searchbox').fill('zoe');
    await expect(app.getControl(/^QC \d, /)).toContainText(['QC 2']);
    await expect(app.getText('1 change')).toBeVisible();
    await expect(app.getControl('Reorder')).toBeDisabled();
  });

  test('deleting a selection is one step to undo and redo', async ({ app }) => {
    await app.tap('Select');
    await app.getChangeRow('QC 1', 'checkbox').click();
    await app.getChangeRow('QC 3', 'checkbox').click();
    await app.tap('Delete');
    await app.tap('Delete');
    await app.tap('Undo');
    await expect(app.getText('Undone: Deleted 2 changes')).toBeVisible();
    await expect(app.getText('3 changes')).toBeVisible();
    await app.tap('Redo: Deleted 2 changes');
    await expect(app.getText('1 change')).toBeVisible();
  });

  test('a shift previews the conflicts that it gains', async ({ app }) => {
    await app.tap('Select');
    await app.getChangeRow('QC 3', 'checkbox').click();
    await app.tap('Shift');
    await app.tap('− Earlier', 'radio');
    await app.fillField('Shift by', '4:00');
    await expect(app.getText('2 conflicts gained')).toBeVisible();
  });
});

test.describe('Setup', () => {
  test.beforeEach(({ app }) => app.openTab('Setup'));

  test('swiping a performer asks with both counts, then removes them', async ({ app }) => {
    await app.dragByTouch(app.getControl('Ada'), -140, 0);
    await expect(app.getControl('Used by 1 change', 'dialog')).toContainText(
      'Their 2 looks will be deleted too.',
    );
    await app.tap('Remove');
    await expect(app.getText('Removed Ada')).toBeVisible();
    await expect(app.getControl('Ada')).toBeHidden();
  });

  test('a duplicate name is rejected inline', async ({ app }) => {
    await app.tap('Add performer');
    await app.fillField('Name', ' ADA ');
    await app.tap('Save');
    await expect(app.getText('There is already a performer named Ada')).toBeVisible();
  });

  test('Save and next adds records one after another', async ({ app }) => {
    await app.tap('Add performer');
    await app.fillField('Name', 'Di');
    await app.tap('Save and next');
    await expect(app.getField('Name')).toBeFocused();
    await app.fillField('Name', 'Ed');
    await app.tap('Save');
    await expect(app.getControl(/^Delete (Di|Ed)$/)).toHaveCount(2);
  });

  test('a pasted list adds only the new names', async ({ app }) => {
    await app.tap('Paste names');
    await app.fillField('Names, one on each line', 'Di\nada\n\nEd');
    await app.tap('Add');
    await expect(app.getText('Added 2 performers')).toBeVisible();
  });

  test('moving a used look to another performer asks first', async ({ app }) => {
    await app.tap('Looks', 'radio');
    await app.tap('Maid, Ada');
    await app.tap('Bo', 'radio');
    await app.tap('Save');
    await expect(app.getText('Used by 1 change')).toBeVisible();
    await app.tap('Move');
    await expect(app.getControl('Maid, Bo')).toBeVisible();
  });
});
