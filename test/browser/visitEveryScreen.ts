import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

/**
 * Calls `inspect` on every screen. Starts on the Changes tab of a production whose first change is
 * approved and has steps, and that has a dresser conflict.
 */
export async function visitEveryScreen(app: AppDriver, inspect: (screenName: string) => Promise<void>) {
  const tapFirst = (name, role?) => app.getControl(name, role).first().click();
  const visit = async (screenName, buttonName, closeName = 'Back') => {
    await tapFirst(buttonName);
    await inspect(screenName);
    await app.tap(closeName);
  };

  await inspect('changes');
  await visit('menu', 'Production menu', 'Cancel');
  await visit('reorder', 'Reorder');
  await app.tap('Shift times');
  await visit('picker', /^From cue/, 'Cancel');
  await app.fillField('Shift by', '2:00');
  await inspect('shift');
  await visit('reapproval', /^Shift \d/, 'Cancel');
  await app.tap('Back');
  await app.tap('Select');
  await visit('selection', 'Select all', 'Done');

  await tapFirst(/Approved$/);
  await inspect('editor');
  await app.getField('Notes').scrollIntoViewIfNeeded();
  await inspect('editor-steps');
  await app.tap('Rehearse');
  let nowMs = Date.now();
  await app.page.clock.setFixedTime(nowMs);
  for (const stepMs of [21_000, 17_000, 13_000]) {
    await app.tap('Start a try');
    for (let index = 0; await app.getControl('Step done').isVisible(); index += 1) {
      await app.page.clock.setFixedTime((nowMs += stepMs));
      if (stepMs === 13_000 && index === 1) await inspect('stopwatch');
      await app.tap('Step done');
    }
  }
  await inspect('tries');
  await app.tap('Back');
  await app.tap('Back');

  await app.openTab('Conflicts');
  await inspect('conflicts');
  await app.tap(/^Busiest moment/);
  await app.tap('Full-screen timeline');
  await inspect('timeline');
  await visit('timeline-list', 'Show as a list');
  await app.tap('A dresser is out');
  await app.page.getByRole('radio').first().click();
  await expect(app.getControl('Apply here')).toBeVisible();
  await inspect('plan');
  await app.tap('Back');
  await app.tap(/^Conflicts/, 'radio');
  await inspect('board');
  if (await app.getControl(/^Show all/).count()) await visit('pairs', /^Show all/);

  await app.openTab('Run Sheet');
  await inspect('run-sheet');
  await visit('export', 'Export');
  await visit('wings', 'Wings view');

  await app.openTab('Setup');
  await app.tap('Looks', 'radio');
  await inspect('setup');
  await visit('record', 'Add look', 'Cancel');
  await visit('paste-names', 'Paste names', 'Cancel');

  await app.tap('Production menu');
  await app.tap('Time a run-through');
  await inspect('run-setup');
  await app.tap('Start the clock');
  await tapFirst(/^Exit /);
  await app.page.clock.setFixedTime(nowMs + 31_000);
  await inspect('run-timer');
  await tapFirst(/^Entrance /);
  await visit('run-review', 'Finish');

  await app.tap('Production menu');
  await app.tap('Import a spreadsheet');
  await inspect('import');
  await app.pickFile('Choose a file', 'test/fixtures/samples/no-clock.csv');
  await expect(app.getControl('Import 4 changes')).toBeVisible();
  await inspect('import-problems');
  await app.tap('Changes', 'radio');
  await inspect('import-changes');
  await app.tap('Columns', 'radio');
  await inspect('import-columns');
  await app.tap('Back');

  await app.tap('Back');
  await inspect('productions');
  await visit('new-production', 'Create', 'Cancel');
}
