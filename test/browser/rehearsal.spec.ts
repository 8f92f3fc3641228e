import { approveAll, buildProduction, setVenue } from '../support/builders';
import { installDeviceClock, setElapsedTime, tapAtTimes } from './clockDriver';
import { expect, test } from './fixtures';

async function openRehearsal(app, production) {
  await installDeviceClock(app);
  await app.seedProduction(approveAll(production));
  await app.openChange('QC 1');
  await app.tap('Rehearse');
}

async function applyLatestAttempt(app) {
  for (const name of ['Use these times', 'Latest try', 'Leave in draft']) await app.tap(name);
}

async function readStepDurations(app) {
  const [{ changes }] = await app.readStoredProductions();
  return changes[0].steps.map((step) => step.durationSec);
}

test.describe('rehearsing a change', () => {
  test.beforeEach(async ({ app }) => {
    await openRehearsal(app, buildProduction([{ steps: [10, 20] }]));
    await app.tap('Start a try');
  });

  test('the window counts down by timestamps, without ticks in between', async ({ app, page }) => {
    await setElapsedTime(app, 41);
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
    await applyLatestAttempt(app);
    await app.tap('Back');
    await expect(app.getControl('Total 0:34', 'group')).toBeVisible();
  });

  test('Back asks before an unfinished try is lost', async ({ app }) => {
    await tapAtTimes(app, [
      [8, 'Step done'],
      [9, 'Back'],
      [12, 'Keep timing'],
      [31, 'Step done'],
    ]);
    await expect(app.getText('Latest try 0:31')).toBeVisible();
  });

  test('a stopped try can keep its total, as read when Stop was tapped', async ({ app }) => {
    await tapAtTimes(app, [
      [33, 'Stop'],
      [40, 'Keep the total'],
    ]);
    await expect(app.getText('Latest try 0:33')).toBeVisible();
  });

  test('a double tap on Step done ends one step', async ({ app }) => {
    await app.doubleTap('Step done');
    await expect(app.getControl('Step done')).toContainText('Action 2');
  });

  test('a double tap on the last Step done only records the try', async ({ app }) => {
    await tapAtTimes(app, [[8, 'Step done']]);
    await setElapsedTime(app, 30);
    await app.doubleTap('Step done');
    await expect(app.getText('Latest try 0:30')).toBeVisible();
    await expect(app.getControl('Each step', 'radio')).toBeChecked();
  });
});

test('three steps of 15.3 s in a 0:45 window stay an overrun in the plan', async ({ app }) => {
  await openRehearsal(app, buildProduction([{ windowLengthSec: 45, steps: [10, 10, 10] }]));
  await tapAtTimes(app, [
    [0, 'Start a try'],
    [15.3, 'Step done'],
    [30.6, 'Step done'],
    [45.9, 'Step done'],
  ]);
  await applyLatestAttempt(app);
  await expect.poll(() => readStepDurations(app)).toEqual([16, 15, 15]);
});

test('each person’s lane is timed by its own button', async ({ app }) => {
  const steps = [
    { description: 'Coat', durationSec: 9, by: 'Ana' },
    { description: 'Boots', durationSec: 15, by: 'Ben', isWithPrevious: true },
    { description: 'Hat', durationSec: 3, by: 'Ana', isWithPrevious: true },
    { description: 'Mic', durationSec: 4, by: 'Self' },
  ];
  await openRehearsal(app, buildProduction([{ performer: 'Freya', dressers: ['Ana', 'Ben'], steps }]));
  await tapAtTimes(app, [
    [0, 'Start a try'],
    [11, 'Step done: Ana'],
    [13, 'Step done: Ben'],
    [16, 'Step done: Ana'],
    [22, 'Step done: Freya'],
  ]);
  await applyLatestAttempt(app);
  await expect.poll(() => readStepDurations(app)).toEqual([11, 13, 5, 6]);
});

test('a change with steps can be timed as a whole', async ({ app }) => {
  await openRehearsal(app, buildProduction([{ steps: [10, 20] }]));
  await app.tap('Whole change', 'radio');
  await tapAtTimes(app, [
    [0, 'Start a try'],
    [42, 'Change done'],
  ]);
  await expect(app.getText('Latest try 0:42')).toBeVisible();
});

test('a change with no steps gets one from its try', async ({ app }) => {
  await openRehearsal(app, buildProduction([{ steps: [] }]));
  await tapAtTimes(app, [
    [0, 'Start a try'],
    [40, 'Change done'],
    [41, 'Use these times'],
    [42, 'Latest try'],
  ]);
  await expect.poll(() => readStepDurations(app)).toEqual([40]);
});

test('the countdown excludes the walks and the turn', async ({ app, page }) => {
  const venue = { stations: { SR: { area: 'Right' } }, walks: { 'Left|Right': 8 } };
  await openRehearsal(app, setVenue(buildProduction([{ waitSec: 15, exitArea: 'Left' }]), venue));
  await expect(page.getByRole('timer')).toContainText('left of 0:37');
});

test('the current step is in view at 320 × 568', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRehearsal(app, buildProduction([{ steps: Array(8).fill(5) }]));
  await app.tap('Start a try');
  for (let number = 1; number <= 8; number += 1) {
    await expect(app.getControl('Step done').getByText(`Action ${number}`)).toBeInViewport({ ratio: 1 });
    await app.tap('Step done');
  }
});
