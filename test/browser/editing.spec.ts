import { approveAll, buildProduction, listLabels } from '../support/builders';
import { expect, test } from './fixtures';

const approved = approveAll(
  buildProduction([
    { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen', steps: [5, 10, 15] },
    { performer: 'Bo', station: 'SL', dressers: ['Zoë'] },
    { performer: 'Cy' },
  ]),
);

const production = {
  ...approved,
  performers: approved.performers.map((performer) => ({ ...performer, role: 'Chorus' })),
  looks: approved.looks.map((look) => ({ ...look, garmentNotes: 'Apron' })),
};

async function readChanges(app) {
  return (await app.readStoredProductions())[0].changes;
}

async function copyFirstChange(app, menuItem) {
  await app.tapFirst(/^QC 1, .*Ada/);
  await app.tap('Copy change');
  await app.tap(menuItem);
}

test.beforeEach(({ app }) => app.seedProduction(production));

test.describe('steps', () => {
  test('a dragged step keeps its new position and its typed text', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Step 1 description', 'Wig off');
    await app.dragByTouch(app.getControl('Drag step 1'), 0, 120);
    await expect(app.getField('Step 3 description')).toHaveValue('Wig off');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('Draft');
    expect((await readChanges(app))[0].steps).toMatchObject([
      { durationSec: 10 },
      { durationSec: 15 },
      { description: 'Wig off', durationSec: 5 },
    ]);
  });

  test('the form still scrolls by touch after a tap on a drag handle', async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 600 });
    await app.openChange('QC 1');
    await app.getField('Notes').scrollIntoViewIfNeeded();
    await app.getControl('Drag step 2').tap();
    await expect(app.getSummaryRow('Cue')).not.toBeInViewport();
    await app.dragByTouch(app.getControl(/^Step 1 description/), 0, 330);
    await expect(app.getSummaryRow('Cue')).toBeInViewport();
  });

  test('steps can be moved and deleted with buttons', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openField('Step 3 description');
    await app.tap('Move up');
    await app.openField('Step 1 description');
    await app.tap('Delete step');
    await expect(app.getControl('Step 1 seconds, 15 s')).toBeVisible();
    await expect(app.getControl('Total 0:25', 'group')).toBeVisible();
  });

  test('a typed step is completed with a used step and its time', async ({ app }) => {
    await app.tap('Add change');
    await app.tap('Add step');
    await app.fillField('Step 1 description', 'n 3');
    await app.tap('Use Action 3 · 15 s');
    await expect(app.getField('Step 1 seconds')).toHaveValue('15');
  });

  test('Return moves from the description to the seconds', async ({ app, page }) => {
    await app.tap('Add change');
    await app.tap('Add step');
    await expect(app.getField('Step 1 description')).toBeFocused();
    await page.keyboard.type('Hat on\n12');
    await expect(app.getControl('Total 0:12', 'group')).toBeVisible();
  });

  test('steps by different people overlap when joined', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openField('Step 2 description');
    await app.tap('Who does it');
    await app.tap('Kim', 'radio');
    await app.openField('Step 3 description');
    await app.tap('Self', 'radio');
    await app.tap('With previous', 'checkbox');
    await expect(app.getControl('Total 0:20', 'group')).toBeVisible();
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('0:20 of 1:00');
  });

  test('Save opens the step that has an error', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Step 1 seconds', '601');
    await app.openField('Step 3 description');
    await app.tap('Save');
    await expect(app.getField('Step 1 seconds')).toBeFocused();
    await expect(app.getText('Use 1 to 600 seconds')).toBeVisible();
  });
});

test.describe('fields', () => {
  test('a saved change opens one group of options at a time', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Who');
    await app.openGroup('Where');
    await expect(app.getOption('Station', 'SR')).toBeChecked();
    await expect(app.getControl('Performer', 'group')).toBeHidden();
  });

  test('Save reopens the group that has an error', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Window length', '45');
    await app.openGroup('Who');
    await app.tap('Save');
    await expect(app.getField('Window length')).toBeFocused();
    await expect(app.getText('Use minutes:seconds')).toBeVisible();
  });

  test('the colon key types into a time field', async ({ app, page }) => {
    await app.tap('Add change');
    await app.getField('Window start').pressSequentially('75');
    await app.tap('Type a colon in Window start');
    await page.keyboard.type('00');
    await expect(app.getField('Window start')).toHaveValue('75:00');
  });

  test('a duplicate cue order offers to insert and shift', async ({ app }) => {
    await app.openChange('QC 3');
    await app.fillField('Cue order', '1');
    await app.tap('Save');
    await app.tap('Insert and shift later cues by 1');
    await app.openChange('QC 2');
    await expect(app.getSummaryRow('Cue')).toContainText('no. 3');
  });

  test('pickers mark who and what is busy, with the change', async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Window start', '10:30');
    await app.fillField('Window length', '1:00');
    await expect(app.getOption('Dressers', 'Kim, busy: QC 1 (Ada)', 'checkbox')).toBeVisible();
    await expect(app.getOption('Station', 'SR, busy: QC 1 (Ada)')).toBeVisible();
  });

  test('a tap on the chosen performer changes nothing', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Who');
    await app.tap('Ada', 'radio');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/Ada, Maid → Queen.*Approved$/);
  });

  test('looks return with their performer', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Who');
    await app.tap('Bo', 'radio');
    await expect(app.getControl('Who: Bo')).toBeVisible();
    await app.tap('Ada', 'radio');
    await expect(app.getControl('Who: Ada · Maid → Queen')).toBeVisible();
  });

  test('"Dresses self" stands in for a dresser at approval', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Dressers');
    await app.tap('Dresses self', 'switch');
    await app.tap('Save and approve');
    await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/Dresses self.*Approved$/);
  });

  test('a turn clears a conflict, and its wait comes out of the buffer', async ({ app }) => {
    await app.openChange('QC 3');
    await app.fillField('Window start', '10:30');
    await expect(app.getSummaryRow('Dressers')).toContainText('Kim busy: QC 1 (Ada)');
    await app.openGroup('Dressers');
    await app.tap('Takes a turn', 'switch');
    await app.fillField('Wait before the steps', '0:30');
    await expect(app.getControl('Buffer 0:10 spare', 'group')).toBeVisible();
    await app.tap('Save');
    await expect(app.getChangeRow('QC 3')).toHaveAccessibleName(/Kim, after Ada, .* 0:10 spare, Draft$/);
  });
});

test.describe('"Not timed yet"', () => {
  test('empty times are errors until it is on', async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Cue label', 'Pg 4');
    await app.tap('Save');
    await expect(app.getText('Use minutes:seconds')).toHaveCount(2);
    await app.tap('Not timed yet', 'switch');
    await expect(app.getText('Use minutes:seconds')).toHaveCount(0);
    await app.tap('Save');
    await expect(app.getChangeRow('Pg 4')).toContainText(/Not timed.*No steps/);
  });

  test('it takes effect on a timed change', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Window');
    await app.tap('Not timed yet', 'switch');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('Not timed');
    expect((await readChanges(app))[0]).toMatchObject({ windowStartSec: null, windowLengthSec: null });
  });

  test('it carries over Save and next', async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Cue label', 'Pg 4');
    await app.tap('Not timed yet', 'switch');
    await app.tap('Save and next');
    await expect(app.getField('Cue order')).toHaveValue('5');
    await expect(app.getControl('Not timed yet', 'switch')).toBeChecked();
  });
});

test.describe('saving and leaving', () => {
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

  test('a double tap on Keep editing does not press the button behind it', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Notes', 'Typed');
    await app.tap('Back');
    await app.doubleTap('Keep editing');
    await app.tap('Back');
    await app.tap('Discard');
    await expect(app.getControl('Nothing to undo')).toBeVisible();
  });

  test('Save and next opens the following change, then a new one', async ({ app }) => {
    await app.openChange('QC 2');
    await app.tap('Save and next');
    await expect(app.getControl('QC 3 (Cy)', 'heading')).toBeVisible();
    await app.tap('Save and next');
    await expect(app.getField('Cue order')).toHaveValue('4');
  });

  test('Save and next keeps the same group open', async ({ app }) => {
    await app.openChange('QC 1');
    await app.openGroup('Window');
    await app.tap('Save and next');
    await expect(app.getField('Window start')).toHaveValue('12:00');
  });

  test('a double tap on Save and next advances once', async ({ app }) => {
    await app.openChange('QC 1');
    await app.doubleTap('Save and next');
    await expect(app.getControl('QC 2 (Bo)', 'heading')).toBeVisible();
  });

  test('an edited approved change says that it will be a draft, and can be approved at once', async ({
    app,
  }) => {
    await app.openChange('QC 1');
    await app.fillField('Step 1 seconds', '6');
    await expect(app.getText('Saving makes this a draft.')).toBeVisible();
    await expect(app.getText('Approved')).toBeHidden();
    await app.tap('Save and approve');
    await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/Total 0:31.*Approved$/);
  });

  test('a note leaves an approved change approved', async ({ app }) => {
    await app.openChange('QC 1');
    await app.fillField('Notes', 'Check the zip');
    await expect(app.getControl('Save and approve')).toBeHidden();
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('Approved');
  });

  test('undoing Return to draft restores the status and keeps everything typed', async ({ app }) => {
    await app.openChange('QC 1');
    await app.addStep(4, 'Gloves', '7');
    await app.tap('Return to draft');
    await app.fillField('Notes', 'Check the zip');
    await app.tap('Undo');
    await expect(app.getControl('Return to draft')).toBeVisible();
    await expect(app.getField('Step 4 description')).toHaveValue('Gloves');
    await expect(app.getField('Notes')).toHaveValue('Check the zip');
  });
});

test.describe('new changes and copies', () => {
  test('a new change goes where its time says, in the look that is worn there', async ({ app }) => {
    await app.tap('Add change');
    await app.fillField('Cue label', 'QC 1b');
    await app.tap('Ada', 'radio');
    await app.fillField('Window start', '11:20');
    await app.fillField('Window length', '0:30');
    await expect(app.getText('By its time this is no. 2, before QC 2 (Bo).')).toBeVisible();
    await app.tap('Save');
    await app.tap('Insert and shift later cues by 1');
    await expect(app.getChangeRow('QC 1b')).toContainText('Out of Queen');
    expect(listLabels(await readChanges(app))).toEqual(['QC 1', 'QC 1b', 'QC 2', 'QC 3']);
  });

  test('a duplicate is offered the cue order after its source', async ({ app }) => {
    await copyFirstChange(app, 'Duplicate');
    await expect(app.getField('Cue order')).toHaveValue('2');
  });

  test('leaving an unsaved duplicate asks first', async ({ app }) => {
    await copyFirstChange(app, 'Duplicate');
    await expect(app.getControl('New change', 'heading')).toBeVisible();
    await app.tap('Back');
    await expect(app.getControl('Discard unsaved changes?', 'dialog')).toBeVisible();
  });

  test('a change is copied to all other performers', async ({ app }) => {
    await copyFirstChange(app, 'Copy to other performers');
    await app.tap('Select all');
    await app.tap('Copy');
    await expect(app.getControl(/^QC 1, .*Maid → Queen/)).toHaveCount(3);
  });

  test('a copied look keeps its garment notes', async ({ app }) => {
    await copyFirstChange(app, 'Copy to other performers');
    await app.tap('Bo, Chorus', 'checkbox');
    await app.tap('Copy');
    await expect(app.getText('4 changes')).toBeVisible();
    const [{ looks }] = await app.readStoredProductions();
    expect(looks.map((look) => look.garmentNotes)).toEqual(['Apron', 'Apron', 'Apron', 'Apron']);
  });

  test('a performer who has a copy cannot be given another', async ({ app }) => {
    await copyFirstChange(app, 'Copy to other performers');
    await app.tap('Bo, Chorus', 'checkbox');
    await app.tap('Copy');
    await copyFirstChange(app, 'Copy to other performers');
    await expect(app.getControl('Bo, Chorus · already changes at this cue', 'checkbox')).toBeDisabled();
  });
});
