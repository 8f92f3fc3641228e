import { buildProduction } from '../support/builders';
import { openRunThrough, tapAtTimes } from './clockDriver';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) =>
  openRunThrough(app, buildProduction([{ performer: 'Ada' }, { performer: 'Bo' }])),
);

test('a double tap on Start the clock only starts it', async ({ app }) => {
  await app.doubleTap('Start the clock');
  await expect(app.getControl('Pause')).toBeVisible();
  await expect(app.getControl('Undo tap')).toBeDisabled();
});

test('a double tap on Exit records no entrance', async ({ app }) => {
  await app.tap('Start the clock');
  await app.doubleTap('Exit QC 1 (Ada)');
  await expect(app.getText('Last tap: Exit QC 1 (Ada)')).toBeVisible();
});

test('a double tap on the next exit records one exit', async ({ app }) => {
  await app.tap('Start the clock');
  await app.doubleTap('Next exit: QC 1 (Ada)');
  await expect(app.getControl('Next exit: QC 2 (Bo)')).toBeVisible();
});

test('a double tap on Entrance records one entrance', async ({ app }) => {
  await tapAtTimes(app, [
    [0, 'Start the clock'],
    [10, 'Exit QC 1 (Ada)'],
    [12, 'Exit QC 2 (Bo)'],
  ]);
  await app.doubleTap('Entrance QC 1 (Ada)');
  await expect(app.getText('Last tap: Entrance QC 1 (Ada)')).toBeVisible();
});

test('a double tap on Finish applies nothing', async ({ app }) => {
  await tapAtTimes(app, [
    [0, 'Start the clock'],
    [10, 'Exit QC 1 (Ada)'],
  ]);
  await app.doubleTap('Finish');
  await expect(app.getControl('Apply 1 window')).toBeVisible();
});
