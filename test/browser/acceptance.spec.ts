import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

const GREEN = 'rgb(23, 102, 58)';
const RED = 'rgb(176, 35, 27)';
const productionWithRecords = {
  ...buildProduction([{ performer: 'Ada' }, { performer: 'Bo', station: 'SL', dressers: ['Sam'] }]),
  changes: [],
};

async function fillChange(
  app,
  {
    label = 'LX 1',
    start = '10:00',
    length = '1:00',
    performer = 'Ada',
    station = 'SR',
    dresser = 'Kim',
    steps = ['20'],
  },
) {
  await app.tap('Add change');
  await app.fillField('Cue label', label);
  await app.fillField('Window start', start);
  await app.fillField('Window length', length);
  await app.tapLocator(app.getOption('Performer', new RegExp(`^${performer}`)));
  await app.tapLocator(app.getOption('Station', new RegExp(`^${station}`)));
  if (dresser) await app.tapLocator(app.getOption('Dressers', new RegExp(`^${dresser}`), 'checkbox'));
  for (const [index, seconds] of steps.entries())
    await app.addStep(index + 1, `Action ${index + 1}`, seconds);
}

async function addChange(app, fields, buttonName = 'Save') {
  await fillChange(app, fields);
  await app.tap(buttonName);
}

test('1. a fresh install is empty and makes no network request', async ({ app, page }) => {
  await expect(app.getText('No productions yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.context().setOffline(true);
  await app.createProduction('Hamlet');
  expect(urls).toEqual([]);
});

test('2. records appear in Setup and are selectable in the editor', async ({ app }) => {
  await app.createProduction('Hamlet');
  await app.openTab('Setup');
  for (const [type, name] of [
    ['Performer', 'Ada'],
    ['Look', 'Maid'],
    ['Look', 'Queen'],
    ['Station', 'SR'],
    ['Dresser', 'Kim'],
  ]) {
    await app.tap(`${type}s`, 'radio');
    await app.tap(`Add ${type.toLowerCase()}`);
    await app.fillField('Name', name);
    await app.tap('Save');
    await expect(app.getControl(`Delete ${name}`)).toBeVisible();
  }
  await app.reloadAndOpen('Hamlet');
  await app.tap('Add change');
  for (const [group, name, role] of [
    ['Performer', 'Ada'],
    ['From look', 'Maid'],
    ['To look', 'Queen'],
    ['Station', 'SR'],
    ['Dressers', 'Kim', 'checkbox'],
  ]) {
    await app.tapLocator(app.getOption(group, name, role));
    await expect(app.getOption(group, name, role)).toBeChecked();
  }
});

test.describe('with performers, stations and dressers', () => {
  test.beforeEach(({ app }) => app.seedProduction(productionWithRecords));

  test('3. steps of 20 s and 15 s in 45 s leave a green 0:10', async ({ app }) => {
    await fillChange(app, { length: '0:45', steps: ['20', '15'] });
    await expect(app.getControl('Total 0:35', 'group')).toBeInViewport();
    await expect(app.getControl(/^Buffer/, 'group').getByText('0:10 spare')).toHaveCSS('color', GREEN);
  });

  test('4. a third step of 15 s overruns in red and reaches the board', async ({ app }) => {
    await fillChange(app, { length: '0:45', steps: ['20', '15', '15'] });
    await expect(app.getControl(/^Buffer/, 'group').getByText('−0:05 Overrun')).toHaveCSS('color', RED);
    await app.tap('Save');
    await app.openTab('Conflicts');
    await expect(app.getControl('Overrun', 'heading')).toBeVisible();
    await expect(app.getChangeRow('LX 1')).toContainText('−0:05 Overrun');
  });

  test('5. overlapping changes at one station make one 30 s conflict', async ({ app }) => {
    await addChange(app, {});
    await addChange(app, { label: 'LX 2', start: '10:30', performer: 'Bo', dresser: 'Sam' });
    await app.openTab('Conflicts');
    await expect(app.getControl(/ s overlap/)).toHaveAccessibleName(
      'Station: SR, 30 s overlap, LX 1 (Ada) and LX 2 (Bo), from 10:30',
    );
  });

  test('6. touching changes with one dresser do not conflict', async ({ app }) => {
    await addChange(app, {});
    await addChange(app, { label: 'LX 2', start: '11:00', performer: 'Bo', station: 'SL' });
    await app.openTab('Conflicts');
    await expect(app.getText('No conflicts found in entered data')).toBeVisible();
  });

  test('7. approval without a dresser is blocked and names it', async ({ app }) => {
    await addChange(app, { dresser: null });
    await app.openChange('LX 1');
    await app.tap('Approve');
    await expect(app.getText('LX 1 (Ada) needs at least one dresser.')).toBeVisible();
    expect(await app.readStoredProductions()).toMatchObject([{ changes: [{ status: 'draft' }] }]);
  });

  test('8. editing a step returns the change to draft and off the run sheet', async ({ app }) => {
    await addChange(app, {}, 'Approve');
    await app.openTab('Run Sheet');
    await expect(app.getControl('LX 1', 'article')).toBeVisible();
    await app.openTab('Changes');
    await app.openChange('LX 1');
    await app.fillField('Step 1 seconds', '21');
    await app.tap('Save');
    await expect(app.getChangeRow('LX 1')).toContainText('Draft');
    await app.openTab('Run Sheet');
    await expect(app.getText('0 approved, 1 still draft')).toBeVisible();
    await expect(app.getControl('LX 1', 'article')).toBeHidden();
  });

  test('9. cue orders 3, 1, 2 are listed as 1, 2, 3', async ({ app, page }) => {
    for (const cueOrder of ['3', '1', '2']) {
      await fillChange(app, { label: `LX ${cueOrder}`, start: `${cueOrder}0:00` });
      await app.fillField('Cue order', cueOrder);
      await app.tap('Approve');
    }
    await app.openTab('Run Sheet');
    await expect(page.getByRole('article')).toContainText(['LX 1', 'LX 2', 'LX 3']);
  });

  test('10. the CSV export "Act 1" has one row per step', async ({ app }) => {
    await addChange(app, { steps: ['20', '15'] }, 'Approve');
    await app.openTab('Run Sheet');
    await app.tap('Export');
    await app.tap('CSV', 'radio');
    await app.fillField('File name', 'Act 1');
    const file = await app.downloadFile('Share CSV');
    expect(file.name).toBe('Act 1.csv');
    expect(file.text.split('\r\n')).toEqual([
      '\uFEFF"cue_order","cue_label","window_start","window_length","performer","from_look","to_look","station","dressers","step_no","step","step_sec","cumulative_sec","buffer_sec"',
      '"1","LX 1","0:10:00","0:01:00","Ada","","","SR","Kim","1","Action 1","20","20","25"',
      '"1","LX 1","0:10:00","0:01:00","Ada","","","SR","Kim","2","Action 2","15","35","25"',
      '',
    ]);
  });

  test('11. export is disabled without an approved change', async ({ app }) => {
    await addChange(app, {});
    await app.openTab('Run Sheet');
    await expect(app.getControl('Export')).toBeDisabled();
    await expect(app.getText('Approve at least one change to export')).toBeVisible();
  });

  test('12. deleting a used station clears it and returns both changes to draft', async ({ app }) => {
    await app.seedProduction(approveAll(buildProduction([{}, {}], 'Two changes')));
    await app.openTab('Setup');
    await app.tap('Stations', 'radio');
    await app.tap('Delete SR');
    await expect(app.getText('Used by 2 changes')).toBeVisible();
    await app.tap('Remove');
    await app.reloadAndOpen('Two changes');
    await expect(app.getControl(/^QC \d, .*Draft$/)).toHaveCount(2);
    expect((await app.readStoredProductions()).flatMap(({ changes }) => changes)).toMatchObject([
      { stationId: null },
      { stationId: null },
    ]);
  });
});
