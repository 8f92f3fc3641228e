import { getSamplePath } from '../support/samples';
import { expect, test } from './fixtures';
import { listLayoutFaults } from './layoutChecks';

// Follows docs/guide.md, and saves the screenshots that the manual shows.

async function saveScreenshot(app, name) {
  expect(await app.page.evaluate(listLayoutFaults)).toEqual([]);
  await app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

async function importChart(app) {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'docs/dream-scenes.csv');
  await app.fillField('Title', 'Dream');
  await saveScreenshot(app, 'chart');
  await app.tap('Import 50 changes');
  for (const name of ['Select', 'Select all', 'Set…']) await app.tap(name);
  await saveScreenshot(app, 'set');
  for (const name of ['Cancel', 'Done']) await app.tap(name);
}

async function updateFromPlot(app) {
  for (const name of ['Production menu', 'Import a spreadsheet']) await app.tap(name);
  await app.pickFile('Choose a file', getSamplePath('plays/dream-for-eight.csv'));
  await expect(app.getText('47 changed, 3 missing')).toBeVisible();
  await saveScreenshot(app, 'update');
  await app.tap('Update');
}

async function clearProblems(app) {
  await app.openTab('Conflicts');
  await expect(app.getText('42 of 43 conflicts clear if changes take turns')).toBeVisible();
  await expect(app.getControl(/^SR booth holds 2/)).toBeEnabled();
  await saveScreenshot(app, 'board');
  await app.tap('Fix dresser conflicts');
  await expect(app.getText('From 43 conflicts to 1')).toBeVisible();
  await saveScreenshot(app, 'plan');
  await app.tap('Apply here');
  await app.tap(/^SR booth holds 2/);
  await app.tap(/^Mark all/);
}

async function approveChanges(app) {
  await app.openTab('Changes');
  for (const name of ['Select', 'Select all', 'Approve']) await app.tap(name);
  await app.tapLocator(app.page.getByRole('dialog').getByRole('button', { name: 'Approve' }));
  await app.reloadAndOpen('Dream');
  await saveScreenshot(app, 'changes');
  await app.openChange('1.1 end');
  await saveScreenshot(app, 'editor');
  await app.closeEditor();
}

async function openTonightsTrack(app) {
  await app.openTab('Conflicts');
  await app.tap('A dresser is out');
  await app.tap(/^Ana/, 'radio');
  await expect(app.getText(/^One more dresser would/)).toBeVisible();
  await saveScreenshot(app, 'absence');
  await app.tap('Make a copy for tonight');
  await app.openTab('Run Sheet');
  await app.tap(/^By dresser/, 'radio');
  await app.tapLocator(app.page.getByRole('dialog').getByRole('radio', { name: 'Ben' }));
  await app.tap('Export');
  await app.tap('Dresser Tracks', 'radio');
  await saveScreenshot(app, 'export');
  await app.tap('Back');
  await app.tap('Wings view');
  await app.tap('Next');
  await saveScreenshot(app, 'wings');
}

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
})) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${colorScheme} ${device}`, () => {
      test.use({ viewport, colorScheme });

      test('the guide’s play goes from its scene chart to tonight’s track', async ({ app }) => {
        test.slow();
        await importChart(app);
        await updateFromPlot(app);
        await clearProblems(app);
        await approveChanges(app);
        await openTonightsTrack(app);
        await expect(app.getControl('Dresser: Ben', 'heading')).toBeVisible();
      });
    });
  }
}
