import { addRecords, approveAll, buildProduction } from '../support/builders';
import { importSample } from '../support/samples';
import { expect, test } from './fixtures';

test.describe('with one dresser conflict', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedProduction(
      addRecords(
        approveAll(buildProduction([{}, { windowStartSec: 630, station: 'SL' }, { windowStartSec: 5000 }])),
        'dresser',
        'Zoë',
      ),
    );
    await app.openTab('Conflicts');
  });

  test('tapping the card opens the first change', async ({ app }) => {
    await app.tap(/^Dresser: Kim, 30 s overlap/);
    await expect(app.getField('Cue label')).toHaveValue('QC 1');
  });

  test('the offered fix clears the board', async ({ app }) => {
    await app.tap('Give QC 2 to Zoë');
    await app.tap('Re-approve 1 change');
    await expect(app.getText('No conflicts found in entered data')).toBeVisible();
  });

  test('a plan and its re-approval are one undo step', async ({ app }) => {
    await app.tap('Fix dresser conflicts');
    await app.tap('Apply here');
    await app.tap('Re-approve 1 change');
    await expect(app.getText('No conflicts found in entered data')).toBeVisible();
    await app.tap('Undo: Applied the dresser plan');
    await expect(app.getText('30 s overlap')).toBeVisible();
    await expect(app.getControl('Nothing to undo')).toBeVisible();
  });

  test('a whole track goes to a new substitute', async ({ app }) => {
    await app.tap('A dresser is out');
    await app.tap('Kim', 'radio');
    await app.tap('One substitute', 'radio');
    await app.tap('New dresser');
    await app.fillField('Name', 'Lee');
    await app.tap('Save');
    await expect(app.getText('Kim → Lee')).toHaveCount(3);
  });

  test('Next problem zooms to blocks that open their change', async ({ app }) => {
    await app.tap('Next problem');
    await expect(app.getControl(/^QC/, 'link')).toHaveCount(2);
    await app.tap('QC 2, 10:30 to 11:30, overlaps another change', 'link');
    await expect(app.getField('Cue label')).toHaveValue('QC 2');
  });

  test('dragging the timeline pans it', async ({ app }) => {
    await app.tap('Next problem');
    await app.tap('Full-screen timeline');
    await expect(app.getText('9:50 to 12:20')).toBeVisible();
    await app.dragByTouch(app.getControl(/^QC 2/, 'link'), -150, 0);
    await expect(app.getText(/^1[01]:\d\d to 13:\d\d$/)).toBeVisible();
  });
});

test('a section chip lists its cards at once, below a tall timeline', async ({ app }) => {
  await app.seedProduction(await importSample('musical.csv'));
  await app.openTab('Conflicts');
  await app.tap('Overrun (22)', 'radio');
  await expect(app.getControl(/Overrun, /).nth(3)).toBeInViewport();
});

test('an empty board counts the changes that it could not check', async ({ app }) => {
  await app.seedProduction(buildProduction([{ windowStartSec: null }, { dressers: [] }]));
  await app.openTab('Conflicts');
  await expect(app.getText('No conflicts found in entered data')).toBeVisible();
  await expect(app.getText(/^2 changes could not be fully checked/)).toBeVisible();
});

test('1,000 overlapping changes make one card whose pairs can be fixed', async ({ app }) => {
  const changes = Array.from({ length: 1000 }, () => ({ windowStartSec: 600, dressers: [] }));
  await app.seedProduction(addRecords(buildProduction(changes), 'station', 'SL'));
  await app.openTab('Conflicts');
  await app.tap('Show all 499,500 pairs');
  await app.tap('Move QC 2 to SL');
  await expect(app.getText('498,501 pairs')).toBeVisible();
});
