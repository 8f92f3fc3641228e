import { approveAll, buildProduction, listLabels } from '../support/builders';
import { importSample } from '../support/samples';
import { expect, test } from './fixtures';

/** QC 1 and QC 3 are drafts, because they have no steps. */
const production = approveAll(
  buildProduction([
    { performer: 'Ann', toLook: 'Rags', steps: [] },
    { performer: 'Ann', toLook: 'Gown', station: 'SL', dressers: ['Zoë'], steps: [5, 10] },
    { performer: 'Cy', dressers: [], steps: [] },
  ]),
);

function getRows(app, role = 'button') {
  return app.getControl(/, (Draft|Approved)$/, role);
}

/** Counts the rows that lie wholly above the tab bar. */
async function countRowsInView(app) {
  const tabBar = await app.page.getByRole('tablist').boundingBox();
  return getRows(app).evaluateAll(
    (rows, limit) => rows.filter((row) => row.getBoundingClientRect().bottom <= limit).length,
    tabBar.y,
  );
}

async function searchFor(app, query) {
  await app.getControl('Search changes', 'searchbox').fill(query);
}

for (const fileName of ['plays/dream.xlsx', 'plays/dream-for-eight.csv']) {
  test(`a phone shows at least 7 changes of ${fileName}`, async ({ app }) => {
    await app.seedProduction(await importSample(fileName));
    await expect.poll(() => countRowsInView(app)).toBeGreaterThanOrEqual(7);
  });
}

for (const [width, height, fileName] of [
  [820, 1180, 'plays/dream.xlsx'],
  [1180, 820, 'plays/dream.xlsx'],
  [768, 1024, 'plays/dream-for-eight.csv'],
  [1024, 768, 'plays/dream-for-eight.csv'],
]) {
  test(`a ${width} × ${height} tablet shows at least 14 changes of ${fileName} beside the editor`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.seedProduction(await importSample(fileName));
    await app.tapLocator(getRows(app).first());
    await expect(app.getControl('Save')).toBeInViewport();
    await expect.poll(() => countRowsInView(app)).toBeGreaterThanOrEqual(14);
  });
}

test('sections are headings', async ({ app }) => {
  await app.seedProduction(
    buildProduction([{ section: 'Act 1' }, { section: 'Act 1' }, { section: 'Act 2' }]),
  );
  await expect(app.getControl(/^Act/, 'heading')).toHaveText(['Act 1', 'Act 2']);
});

for (const filter of ['All 60', 'Approved 60']) {
  test(`a new change scrolls into view from the filter ${filter}`, async ({ app }) => {
    await app.seedProduction(approveAll(buildProduction(Array(60).fill({}))));
    await app.tap(filter, 'radio');
    await app.tap('Add change');
    await app.fillField('Cue label', 'Bows');
    await app.tap('Not timed yet', 'switch');
    await app.tap('Save');
    await expect(app.getChangeRow('Bows')).toBeInViewport({ ratio: 1 });
  });
}

test.describe('with three changes', () => {
  test.beforeEach(({ app }) => app.seedProduction(production));

  test('filters show counts, and a mark that is in use is a filter', async ({ app }) => {
    await expect(app.getControl('Filter', 'radiogroup').getByRole('radio')).toHaveText([
      'All 3',
      'Overrun 0',
      'Conflicted 0',
      'Draft 2',
      'Approved 1',
      'No dresser 1',
    ]);
    await app.tap('No dresser 1', 'radio');
    await expect(getRows(app)).toHaveText([/^QC 3/]);
  });

  test('Save and next keeps to the filter, and ends at the list', async ({ app }) => {
    await app.tap('Draft 2', 'radio');
    await app.openChange('QC 1');
    await app.tap('Save and next');
    await expect(app.getControl('QC 3 (Cy)', 'heading')).toBeVisible();
    await app.tap('Save and next');
    await expect(app.getControl('Draft 2', 'radio')).toBeChecked();
  });

  test('a search matches every word in some field, and turns reordering off', async ({ app }) => {
    await app.tap('Search');
    await searchFor(app, 'Ann Rags');
    await expect(getRows(app)).toHaveText([/^QC 1/]);
    await searchFor(app, 'zoe 12:00');
    await expect(getRows(app)).toHaveText([/^QC 2/]);
    await expect(app.getControl('Reorder')).toBeDisabled();
  });

  test('a record in Setup leads to all its changes, each time', async ({ app }) => {
    await app.tap('Approved 1', 'radio');
    for (let visitCount = 0; visitCount < 2; visitCount += 1) {
      await app.openTab('Setup');
      await app.tap(/2 changes/);
      await expect(getRows(app)).toHaveText([/Ann/, /Ann/]);
      await app.tap('Stop showing only Ann');
      await expect(getRows(app)).toHaveCount(3);
    }
  });

  test('a dragged cue keeps its new order after a reload', async ({ app }) => {
    await app.tap('Reorder');
    await app.dragByTouch(app.getControl('Drag QC 1 (Ann)'), 0, 125);
    await expect(app.getText('3. QC 1 (Ann)')).toBeVisible();
    await app.reloadAndOpen('Test show');
    const [{ changes }] = await app.readStoredProductions();
    expect(listLabels(changes)).toEqual(['QC 2', 'QC 3', 'QC 1']);
  });

  test.describe('Select', () => {
    test.beforeEach(({ app }) => app.tap('Select'));

    async function setForAll(app, menuItem) {
      await app.tap('Select all');
      await app.tap('Set…');
      await app.tap(menuItem);
    }

    test('Select all under a second search keeps the first selection', async ({ app }) => {
      await app.tap('Search');
      for (const query of ['Rags', 'Cy']) {
        await searchFor(app, query);
        await expect(getRows(app, 'checkbox')).toHaveText([new RegExp(query)]);
        await app.tap('Select all');
      }
      await expect(app.getText('2 selected, 1 not shown')).toBeVisible();
      await app.tap('Delete');
      await expect(app.getText('QC 1 (Ann) and QC 3 (Cy)')).toBeVisible();
    });

    test('deleting a selection is one step to undo and redo', async ({ app }) => {
      await app.tapLocator(app.getChangeRow('QC 1', 'checkbox'));
      await app.tapLocator(app.getChangeRow('QC 3', 'checkbox'));
      await app.tap('Delete');
      await app.tap('Delete');
      await app.tap('Undo');
      await expect(app.getText('3 changes')).toBeVisible();
      await app.tap('Redo: Deleted 2 changes');
      await expect(app.getText('1 change')).toBeVisible();
    });

    test('a new station is set for all, with the offer to approve again', async ({ app }) => {
      await setForAll(app, 'Station');
      await app.tap('New');
      await app.fillField('Name', 'Dock');
      await app.tap('Save');
      await app.tap('Re-approve 1 change');
      await expect(getRows(app, 'checkbox')).toContainText([/DraftDock/, /ApprovedDock/, /DraftDock/]);
    });

    test('dressers are set for all', async ({ app }) => {
      await setForAll(app, 'Dressers');
      await app.tap('Zoë', 'checkbox');
      await app.tap('Set');
      await expect(getRows(app, 'checkbox')).toContainText(['Zoë', 'Zoë', 'Zoë']);
    });

    test('"Dresses self" is set for all', async ({ app }) => {
      await setForAll(app, /^Dresses self/);
      await app.tap('Leave in draft');
      await expect(getRows(app, 'checkbox').filter({ hasText: 'Dresses self' })).toHaveCount(3);
    });

    test('a section is set for all', async ({ app }) => {
      await setForAll(app, 'Section');
      await app.getField('Section').fill('Act 1');
      await app.tap('Set');
      await expect(app.getControl('Act 1', 'heading')).toBeVisible();
    });

    test('the time needed leaves typed steps alone, and says so', async ({ app }) => {
      await setForAll(app, 'Time needed');
      await expect(app.getText('1 change has several steps and will be left alone')).toBeVisible();
      await app.fillField('Seconds', '40');
      await app.tap('Set');
      await expect(getRows(app, 'checkbox')).toContainText(['0:40 of 1:00', '0:15 of 1:00', '0:40 of 1:00']);
    });
  });
});
