import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

const START_MS = Date.parse('2027-01-08T19:30:00Z');

function setClock(app, elapsedSec) {
  return app.page.clock.setFixedTime(START_MS + elapsedSec * 1000);
}

/** Performs each tap at its number of seconds after START_MS. */
async function tapAtTimes(app, taps) {
  for (const [elapsedSec, name] of taps) {
    await setClock(app, elapsedSec);
    await app.tap(name);
  }
}

async function readWindows(app) {
  const [{ changes }] = await app.readStoredProductions();
  return changes.map((change) => [change.windowStartSec, change.windowLengthSec]);
}

test.beforeEach(async ({ app }) => {
  await setClock(app, 0);
  await app.seedProduction(
    approveAll(buildProduction([{ steps: [10, 20] }, { windowStartSec: null, windowLengthSec: null }, {}])),
  );
});

test.describe('rehearsing a change', () => {
  test.beforeEach(async ({ app }) => {
    await app.openChange('QC 1');
    await app.tap('Rehearse');
    await app.tap('Start a try');
  });

  test('the window counts down by timestamps, without ticks in between', async ({ app, page }) => {
    await setClock(app, 41);
    await expect(page.getByRole('timer')).toContainText('0:19');
  });

  test('a pause is not measured', async ({ app }) => {
    await tapAtTimes(app, [
      [5, 'Pause'],
      [105, 'Resume'],
      [112, 'Step done'],
      [130, 'Step done'],
    ]);
    await expect(app.getText('Latest try 0:30')).toBeVisible();
  });

  test('an undone tap, even the last, leaves no trace', async ({ app }) => {
    await tapAtTimes(app, [
      [3, 'Step done'],
      [4, 'Undo tap'],
      [12, 'Step done'],
      [13, 'Step done'],
      [15, 'Undo tap'],
      [37, 'Step done'],
    ]);
    const [{ changes }] = await app.readStoredProductions();
    expect(changes[0].attempts).toMatchObject([{ steps: [{ measuredMs: 12_000 }, { measuredMs: 25_000 }] }]);
  });

  test('an overrunning try survives a reload, shows on the row and keeps the approval', async ({ app }) => {
    await tapAtTimes(app, [
      [30, 'Step done'],
      [64, 'Step done'],
    ]);
    await app.reloadAndOpen('Test show');
    await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/Latest try overran by 0:04, Approved$/);
  });

  test('Use these times applies only the measurements in range', async ({ app }) => {
    await tapAtTimes(app, [
      [14, 'Step done'],
      [714, 'Step done'],
    ]);
    await expect(app.getText(/^700 s is outside/)).toBeVisible();
    for (const name of ['Use these times', 'Latest try', 'Leave in draft', 'Back']) await app.tap(name);
    await expect(app.getField('Step 1 seconds')).toHaveValue('14');
    await expect(app.getField('Step 2 seconds')).toHaveValue('20');
    await expect(app.getControl('Total 0:34', 'group')).toBeVisible();
  });
});

test.describe('timing a run-through', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('Production menu');
    await app.tap('Time a run-through');
  });

  test('overlapping changes are measured, previewed and applied in one undo step', async ({ app }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [100, 'Exit QC 1'],
      [110, 'Exit QC 2'],
      [125, 'Entrance QC 1'],
      [150, 'Entrance QC 2'],
      [151, 'Skip QC 3'],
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
      [10, 'Exit QC 1'],
      [11, 'Undo tap'],
      [20, 'Exit QC 1'],
      [30, 'Pause'],
      [330, 'Resume'],
      [360, 'Entrance QC 1'],
      [361, 'Finish'],
    ]);
    await expect(app.getText('Measured: 0:20 for 0:40')).toBeVisible();
  });

  test('a reload two hours in keeps the clock and the open change', async ({ app, page }) => {
    await tapAtTimes(app, [
      [0, 'Start the clock'],
      [7200, 'Exit QC 1'],
    ]);
    await setClock(app, 7230);
    await app.reloadAndOpen('Test show');
    await app.tap('Return to the run-through');
    await expect(page.getByRole('timer')).toHaveText('2:00:30');
    await tapAtTimes(app, [
      [7245, 'Entrance QC 1'],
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
      [10, 'Exit QC 1'],
      [20, 'Exit QC 2'],
      [50, 'Entrance QC 2'],
      [60, 'Exit QC 3'],
      [90, 'Entrance QC 3'],
      [3611, 'Entrance QC 1'],
      [3612, 'Finish'],
    ]);
    await expect(app.getText('Measured: 0:10 for 1:00:01')).toBeVisible();
    await expect(app.getText(/^Out of range/)).toBeVisible();
    await app.tap('QC 3', 'checkbox');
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
});
