import { buildProduction } from '../support/builders';
import { openRunThrough, setElapsedTime, setWallClockBack, tapAtTimes } from './clockDriver';
import { expect, test } from './fixtures';

const DAY_SEC = 86_400;
const FIRST_EXIT_TAPS = [
  [0, 'Start the clock'],
  [10, 'Exit QC 1 (Ada)'],
];
const FIRST_WINDOW_TAPS = [...FIRST_EXIT_TAPS, [50, 'Entrance QC 1 (Ada)']];

async function readWindows(app) {
  const [{ changes }] = await app.readStoredProductions();
  return changes.map((change) => [change.windowStartSec, change.windowLengthSec]);
}

test.describe('timing a run-through', () => {
  test.beforeEach(({ app }) =>
    openRunThrough(
      app,
      buildProduction([
        { performer: 'Ada', steps: [10, 20] },
        { performer: 'Bo', windowStartSec: null, windowLengthSec: null },
        { performer: 'Cy' },
      ]),
    ),
  );

  test('overlapping changes are measured, previewed and applied in one undo step', async ({ app }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [100, 'Exit QC 1 (Ada)'],
      [110, 'Exit QC 2 (Bo)'],
      [125, 'Entrance QC 1 (Ada)'],
      [150, 'Entrance QC 2 (Bo)'],
      [151, 'Skip: QC 3 (Cy)'],
      [152, 'Finish'],
    ]);
    await expect(app.getText('2 conflicts gained')).toBeVisible();
    await expect(app.getText('1 overrun gained')).toBeVisible();
    await app.tap('Apply 2 windows');
    await app.tap('Re-approve 2 changes');
    await expect
      .poll(() => readWindows(app))
      .toEqual([
        [100, 25],
        [110, 40],
        [840, 60],
      ]);
    await app.tap(/^Undo: Applied 2 windows/);
    await expect
      .poll(() => readWindows(app))
      .toEqual([
        [600, 60],
        [null, null],
        [840, 60],
      ]);
  });

  test('a hold and an undone tap are not measured', async ({ app }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [10, 'Exit QC 1 (Ada)'],
      [11, 'Undo tap'],
      [20, 'Exit QC 1 (Ada)'],
      [30, 'Pause'],
      [330, 'Resume'],
      [360, 'Entrance QC 1 (Ada)'],
      [361, 'Finish'],
    ]);
    await expect(app.getText('Measured: 0:20 for 0:40')).toBeVisible();
  });

  test('a reload two hours in keeps the clock and the open change', async ({ app, page }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [7200, 'Exit QC 1 (Ada)'],
    ]);
    await setElapsedTime(app, 7230);
    await app.reloadAndOpen('Test show');
    await app.tap('Return to the run-through');
    await expect(page.getByRole('timer')).toHaveText('2:00:30');
    await tapAtTimes(app, [
      [7245, 'Entrance QC 1 (Ada)'],
      [7246, 'Finish'],
    ]);
    await expect(app.getText('Measured: 2:00:00 for 0:45')).toBeVisible();
  });

  test('a run from a cue starts at its time and omits earlier changes', async ({ app, page }) => {
    await app.tap(/^Start from/);
    await app.tap(/^QC 3/, 'radio');
    await app.tap('Start the clock');
    await expect(page.getByRole('timer')).toHaveText('14:00');
    await expect(app.getControl(/^Exit /)).toHaveCount(1);
  });

  test('out-of-range and unticked measurements are kept but not applied', async ({ app }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [10, 'Exit QC 1 (Ada)'],
      [20, 'Exit QC 2 (Bo)'],
      [50, 'Entrance QC 2 (Bo)'],
      [60, 'Exit QC 3 (Cy)'],
      [90, 'Entrance QC 3 (Cy)'],
      [3611, 'Entrance QC 1 (Ada)'],
      [3612, 'Finish'],
    ]);
    await expect(app.getText('Measured: 0:10 for 1:00:01')).toBeVisible();
    await expect(app.getText(/^Out of range/)).toBeVisible();
    await app.tap('QC 3 (Cy)', 'checkbox');
    await app.tap('Apply 1 window');
    await app.tap('Leave in draft');
    await expect
      .poll(() => readWindows(app))
      .toEqual([
        [600, 60],
        [20, 30],
        [840, 60],
      ]);
  });

  test('a tap while the clock is paused says so and is not stored', async ({ app }) => {
    await tapAtTimes(app, [...FIRST_EXIT_TAPS, [20, 'Pause'], [300, 'Entrance QC 1 (Ada)']]);
    await expect(app.getControl('The clock is paused', 'dialog')).toBeVisible();
    await app.tap('Stay paused');
    await expect(app.getControl('Entrance QC 1 (Ada)')).toBeVisible();
  });

  test('a tap that resumes a paused clock is flagged and unticked', async ({ app }) => {
    await tapAtTimes(app, [
      ...FIRST_EXIT_TAPS,
      [20, 'Pause'],
      [300, 'Entrance QC 1 (Ada)'],
      [302, 'Resume and keep this tap'],
      [303, 'Finish'],
    ]);
    await expect(app.getText(/the clock had been left paused/)).toBeVisible();
    await expect(app.getControl('QC 1 (Ada)', 'checkbox')).not.toBeChecked();
  });

  test('a window across a set-back of the clock is right, and unticked', async ({ app }) => {
    await tapAtTimes(app, FIRST_EXIT_TAPS);
    await setWallClockBack(app, 3600);
    await tapAtTimes(app, [
      [50, 'Entrance QC 1 (Ada)'],
      [51, 'Finish'],
    ]);
    await expect(app.getText('Measured: 0:10 for 0:40')).toBeVisible();
    await expect(app.getControl('QC 1 (Ada)', 'checkbox')).not.toBeChecked();
  });

  test('an early tap is taken back without losing later ones', async ({ app }) => {
    await tapAtTimes(app, [
      ...FIRST_WINDOW_TAPS,
      [52, 'Exit QC 2 (Bo)'],
      [60, 'Entrance QC 2 (Bo)'],
      [61, 'Mend or skip QC 1 (Ada)'],
      [62, 'Take back the entrance'],
      [65, 'Entrance QC 1 (Ada)'],
      [66, 'Finish'],
    ]);
    await expect(app.getText(/^Measured/)).toHaveText(['Measured: 0:10 for 0:55', 'Measured: 0:52 for 0:08']);
  });

  test('a time is corrected by typing in the review', async ({ app }) => {
    await tapAtTimes(app, [
      ...FIRST_WINDOW_TAPS,
      [51, 'Finish'],
      [52, 'Mend QC 1 (Ada)'],
      [53, 'Type the times'],
    ]);
    await app.fillField('Exit', '0:05');
    await app.tap('Save');
    await expect(app.getText('Measured: 0:05 for 0:45')).toBeVisible();
  });

  test('an unplanned change becomes a draft', async ({ app }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [700, 'Unplanned change'],
      [705, 'Mend or skip Unplanned 1'],
      [706, 'Say who changed'],
    ]);
    await app.tap('Bo', 'radio');
    await tapAtTimes(app, [
      [730, 'Entrance Unplanned 1 (Bo)'],
      [731, 'Finish'],
      [732, 'Apply 1 window'],
    ]);
    await expect.poll(() => readWindows(app)).toContainEqual([700, 30]);
  });

  test('an unticked window stays unticked after Back to the clock', async ({ app }) => {
    await tapAtTimes(app, [...FIRST_WINDOW_TAPS, [51, 'Finish']]);
    await app.tap('QC 1 (Ada)', 'checkbox');
    await app.tap('Back to the clock');
    await app.tap('Finish');
    await expect(app.getControl('QC 1 (Ada)', 'checkbox')).not.toBeChecked();
  });

  test('days later, an applied run is dated, marked applied and stopped', async ({ app, page }) => {
    await tapAtTimes(app, [
      ...FIRST_WINDOW_TAPS,
      [55, 'Finish'],
      [120, 'Apply 1 window'],
      [121, 'Leave in draft'],
      [3 * DAY_SEC, 'Production menu'],
      [3 * DAY_SEC, 'Time a run-through'],
    ]);
    await expect(app.getText('Started 8 Jan 2027, 19:30')).toBeVisible();
    await expect(app.getText('Applied 8 Jan 2027, 19:32')).toBeVisible();
    await app.tap('Back to the clock');
    await expect(page.getByRole('timer')).toHaveText('0:55');
  });
});
