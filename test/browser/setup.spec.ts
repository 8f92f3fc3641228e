import { addRecords, buildProduction, setVenue } from '../support/builders';
import { expect, test } from './fixtures';

const CHANGES = [
  { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen' },
  { performer: 'Bo', toLook: 'Cook' },
];

async function openSetup(app, production, listName = 'Performers') {
  await app.seedProduction(production);
  await app.openTab('Setup');
  await app.tap(listName, 'radio');
}

test.describe('records', () => {
  test.beforeEach(({ app }) => openSetup(app, buildProduction(CHANGES)));

  test('swiping a performer asks with both counts, then removes them', async ({ app }) => {
    await app.dragByTouch(app.getControl('1 change: Ada'), -200, 0);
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

  test('a look that moves to another performer leaves its change, after a question', async ({ app }) => {
    await app.tap('Looks', 'radio');
    await app.tap('Cook');
    await app.tap('Ada', 'radio');
    await app.tap('Save');
    await expect(app.getText('Used by 1 change')).toBeVisible();
    await app.tap('Move');
    await expect(app.getText('No changes')).toBeVisible();
  });

  test('looks have a heading for each performer', async ({ app }) => {
    await app.tap('Looks', 'radio');
    await expect(app.getControl(/^(Ada|Bo)$/, 'heading')).toHaveCount(2);
  });

  test('a row leads to the changes that use it', async ({ app }) => {
    await app.tap('1 change: Bo');
    await expect(app.getChangeRow('QC 2')).toBeVisible();
    await expect(app.getChangeRow('QC 1')).toBeHidden();
  });

  test('any two records can be merged', async ({ app }) => {
    await app.tap('Ada');
    await app.tap('Merge with…');
    await app.tap('Bo', 'radio');
    await app.tap('Keep Bo');
    await expect(app.getControl('2 changes: Bo')).toBeVisible();
  });
});

test.describe('dressers', () => {
  test.beforeEach(({ app }) =>
    openSetup(app, addRecords(buildProduction(CHANGES), 'dresser', 'Sam', 'Theo'), 'Dressers'),
  );

  test('a double tap on a bin deletes one dresser', async ({ app }) => {
    await app.doubleTap('Delete Sam');
    await expect(app.getText('Removed Sam')).toBeVisible();
    await expect(app.getControl('Delete Theo')).toBeVisible();
  });

  test('a dresser with no changes is marked out and back in', async ({ app }) => {
    await app.tap('Sam');
    await app.tap('Mark out');
    await expect(app.getControl('Sam, Out')).toBeVisible();
    await app.tap('Mark back in: Sam');
    await expect(app.getControl('Sam')).toBeVisible();
  });

  test('marking out a dresser with changes opens the plan that covers them', async ({ app }) => {
    await app.tap('Kim');
    await app.tap('Mark out');
    await expect(app.getControl('Make a copy for tonight')).toBeVisible();
  });
});

test('merging near-twins reports the conflict that they hid', async ({ app }) => {
  const changes = [{ dressers: ['Zoe'] }, { dressers: ['Zoë'], station: 'SL', windowStartSec: 610 }];
  await openSetup(app, buildProduction(changes), 'Dressers');
  await app.tap(/^Are Zoe and Zoë the same/);
  await app.tap('Keep Zoë');
  await expect(app.getControl('This brings 1 conflict', 'dialog')).toBeVisible();
  await app.tap('Merge');
  await expect(app.getControl('2 changes: Zoë')).toBeVisible();
});

test.describe('sides and walks', () => {
  const withExit = buildProduction([{ performer: 'Ada', exitArea: 'Left' }]);

  test('a station shows its side and Holds only when asked', async ({ app }) => {
    await openSetup(app, buildProduction(CHANGES), 'Stations');
    await app.tap('SR');
    await expect(app.getField('Holds (changes at once)')).toBeHidden();
    await app.tap('Side, and how many it holds');
    await app.fillField('Holds (changes at once)', '2');
    await app.tap('Save');
    await expect(app.getControl('SR, Holds 2')).toBeVisible();
  });

  test('Holds outside its range is rejected inline', async ({ app }) => {
    await openSetup(app, withExit, 'Stations');
    await app.tap('SR');
    await app.fillField('Holds (changes at once)', '100');
    await app.tap('Save');
    await expect(app.getText('Use a whole number from 1 to 99')).toBeVisible();
  });

  test('a walk that causes an overrun names the change', async ({ app }) => {
    await openSetup(app, setVenue(withExit, { stations: { SR: { area: 'Right' } } }), 'Stations');
    await app.tap(/^Left to Right, Not timed/);
    await app.fillField('Seconds to walk', '50');
    await app.tap('Save');
    await expect(app.getControl('This brings 1 overrun', 'dialog')).toContainText('QC 1 (Ada)');
    await app.tap('Save anyway');
    await expect(app.getControl(/^Left to Right, 50 s/)).toBeVisible();
  });

  test('moving a station too far away names the change that overruns', async ({ app }) => {
    await openSetup(app, setVenue(withExit, { walks: { 'Left|Downstairs': 50 } }), 'Stations');
    await app.tap('SR');
    await app.tap('Downstairs', 'radio');
    await app.tap('Save');
    await expect(app.getControl('This brings 1 overrun', 'dialog')).toContainText('QC 1 (Ada)');
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('the changes of the selected record are listed beside it', async ({ app }) => {
    await openSetup(app, buildProduction(CHANGES));
    await app.tap('Bo');
    await expect(app.getChangeRow('QC 2')).toBeVisible();
  });
});
