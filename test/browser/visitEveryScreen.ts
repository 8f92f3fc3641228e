import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

/**
 * Calls `inspectScreen` on every screen. Starts on the Changes tab of a production whose first change is
 * approved and has steps, and that has a dresser conflict.
 */
export async function visitEveryScreen(app: AppDriver, inspectScreen: (screenName: string) => Promise<void>) {
  const tapFirst = (name, role?) => app.getControl(name, role).first().click();
  const visitScreen = async (screenName, buttonName, closeName = 'Back') => {
    await tapFirst(buttonName);
    await inspectScreen(screenName);
    await app.tap(closeName);
  };

  await inspectScreen('changes');
  await visitScreen('menu', 'Production menu', 'Cancel');
  await visitScreen('reorder', 'Reorder');
  await app.tap('Shift times');
  await visitScreen('picker', /^From cue/, 'Cancel');
  await app.fillField('Shift by', '2:00');
  await inspectScreen('shift');
  await visitScreen('reapproval', /^Shift \d/, 'Cancel');
  await app.tap('Back');
  await app.tap('Select');
  await visitScreen('selection', 'Select all', 'Done');

  await tapFirst(/Approved$/);
  await inspectScreen('editor');
  await app.getField('Notes').scrollIntoViewIfNeeded();
  await inspectScreen('editor-steps');
  await app.tap('Rehearse');
  let nowMs = Date.now();
  await app.page.clock.setFixedTime(nowMs);
  for (const stepMs of [21_000, 17_000, 13_000]) {
    await app.tap('Start a try');
    for (let index = 0; await app.getControl('Step done').isVisible(); index += 1) {
      await app.page.clock.setFixedTime((nowMs += stepMs));
      if (stepMs === 13_000 && index === 1) await inspectScreen('stopwatch');
      await app.tap('Step done');
    }
  }
  await inspectScreen('tries');
  await app.tap('Back');
  await app.tap('Back');

  await app.openTab('Conflicts');
  await inspectScreen('conflicts');
  await app.tap(/^Busiest moment/);
  await app.tap('Full-screen timeline');
  await inspectScreen('timeline');
  await visitScreen('timeline-list', 'Show as a list');
  await app.tap('A dresser is out');
  await app.page.getByRole('radio').first().click();
  await expect(app.getControl('Apply here')).toBeVisible();
  await inspectScreen('plan');
  await app.tap('Back');
  await app.tap(/^Conflicts/, 'radio');
  await inspectScreen('board');
  if (await app.getControl(/^Show all/).count()) await visitScreen('pairs', /^Show all/);

  await app.openTab('Run Sheet');
  await inspectScreen('run-sheet');
  await visitScreen('export', 'Export');
  await visitScreen('wings', 'Wings view');

  await app.openTab('Setup');
  await app.tap('Looks', 'radio');
  await inspectScreen('setup');
  await visitScreen('record', 'Add look', 'Cancel');
  await visitScreen('paste-names', 'Paste names', 'Cancel');

  await app.tap('Production menu');
  await app.tap('Time a run-through');
  await inspectScreen('run-setup');
  await app.tap('Start the clock');
  await tapFirst(/^Exit /);
  await app.page.clock.setFixedTime(nowMs + 31_000);
  await inspectScreen('run-timer');
  await tapFirst(/^Entrance /);
  await visitScreen('run-review', 'Finish');

  await app.tap('Production menu');
  await app.tap('Import a spreadsheet');
  await inspectScreen('import');
  await app.pickFile('Choose a file', 'test/fixtures/samples/no-clock.csv');
  await expect(app.getControl('Import 4 changes')).toBeVisible();
  await inspectScreen('import-problems');
  await app.tap('Changes', 'radio');
  await inspectScreen('import-changes');
  await app.tap('Columns', 'radio');
  await inspectScreen('import-columns');
  await app.tap('Back');

  await app.tap('Back');
  await inspectScreen('productions');
  await visitScreen('new-production', 'Create', 'Cancel');
}
