import { describeProduction } from '../../scripts/describeProduction';
import { buildProduction } from '../support/builders';
import { importSample } from '../support/samples';
import { receiveFile } from './deviceEvents';
import { expect, test } from './fixtures';
import { pasteCells, pickSample } from './importSteps';

/** Accepts the preview and returns the stored production, with names in place of ids. */
async function finishImport(app) {
  await app.tap(/^Import \d+ changes?$/);
  await expect(app.getControl('Add change')).toBeVisible();
  return describeProduction((await app.readStoredProductions())[0]);
}

for (const fileName of [
  'farce.csv',
  'no-clock.csv',
  'plays/dream.xlsx',
  'reported/excel-97.xls',
  'reported/open-document.ods',
  'reported/utf-16.txt',
  'charts/running-order.csv',
]) {
  test(`${fileName} imports as the inspect script reads it`, async ({ app }) => {
    await pickSample(app, fileName);
    expect(await finishImport(app)).toEqual(describeProduction(await importSample(fileName)));
  });
}

test('the preview counts and names what it will create', async ({ app }) => {
  await pickSample(app, 'reported/dresser-duties.csv');
  await expect(app.getControl('2 dressers, Pim and Wren')).toBeVisible();
  await expect(app.getText('Every row was read.')).toBeVisible();
});

test('a struck row is accounted for and can be included', async ({ app }) => {
  await pickSample(app, 'reported/struck-rows.xlsx');
  await expect(app.getText(/^Row 3: .* is left out as struck through/)).toBeVisible();
  await expect(app.getText('Every row was read.')).toBeHidden();
  await app.tap('Include', 'radio');
  await expect(app.getControl('Import 3 changes')).toBeVisible();
});

test('near-twins can be merged', async ({ app }) => {
  await pasteCells(app, 'Cue\tDresser\nQ1\tJhon\nQ2\tJohn');
  await app.tap('Merge as “John”', 'radio');
  await expect(app.getControl('1 dresser, John')).toBeVisible();
});

test('times of day count from a typed curtain time', async ({ app }) => {
  await pasteCells(app, 'Cue\tExit\tEntrance\nQ1\t7:42 PM\t7:44 PM');
  await app.tap('Another time');
  await app.fillField('The curtain rose at', '7:35');
  await app.tap('Use this time');
  expect((await finishImport(app)).changes).toMatchObject([{ windowStartSec: 420, windowLengthSec: 120 }]);
});

test('a sheet can be left out', async ({ app }) => {
  await pickSample(app, 'reported/sheet-per-act.xlsx');
  await app.tap('Columns', 'radio');
  await app.tap(/^The sheet “Act 2” is/);
  await app.tap('Left out', 'radio');
  await expect(app.getControl('Import 1 change')).toBeEnabled();
});

test.describe('a corrected column', () => {
  const CELLS = 'Cue\tActor\tPal\nQ1\tAda\tKim';

  test.beforeEach(async ({ app }) => {
    await pasteCells(app, CELLS);
    await app.tap('Columns', 'radio');
    await app.tap(/^“Pal” is/);
    await app.tap('Dressers', 'radio');
  });

  for (const label of ['Back', 'Start again']) {
    test(`survives ${label}, as does the pasted text`, async ({ app }) => {
      await app.tap(label);
      await expect(app.getField('Pasted cells')).toHaveValue(CELLS);
      await app.tap('Read pasted cells');
      await expect(app.getControl('1 dresser, Kim')).toBeVisible();
    });
  }

  test('survives choosing the header row again', async ({ app }) => {
    await app.tap('Header row: Row 1');
    await app.tap(/^Row 1,/, 'radio');
    await expect(app.getControl('“Pal” is: Dressers')).toBeVisible();
  });

  test('is not discarded without a question', async ({ app }) => {
    await app.tap('Back');
    await app.tap('Back');
    await expect(app.getControl('Discard unsaved changes?', 'dialog')).toBeVisible();
  });
});

test('notes that do not fit block the import until a column is left out', async ({ app }) => {
  await pasteCells(app, `Cue\tActor\tScript\nA1\tAda\t${'word '.repeat(300)}`);
  await expect(app.getText(/^Row 2, Notes: .*Leave a column out/)).toBeVisible();
  await expect(app.getControl('Import 1 change')).toBeDisabled();
  await app.tap('Columns', 'radio');
  await app.tap(/^“Script” is/);
  await app.tap('Leave out', 'radio');
  await expect(app.getControl('Import 1 change')).toBeEnabled();
});

test('an import into the open production is one undo step', async ({ app }) => {
  await app.seedProduction(buildProduction());
  await app.tap('Production menu');
  await pasteCells(app, 'Cue\tActor\nQC 2\tBo\nQC 3\tBo');
  await app.tap('Import 2 changes');
  await expect(app.getText('3 changes')).toBeVisible();
  await app.tap('Undo: Imported 2 changes');
  await expect(app.getText('1 change')).toBeVisible();
});

test('a revised sheet can be directed to a production on the phone', async ({ app }) => {
  await app.seedProduction(await importSample('plays/dream.xlsx'));
  await app.tap('Back');
  await app.tap('Import');
  await pickSample(app, 'plays/dream-revised.xlsx');
  await app.tap('Import into: A new production');
  await app.tap('plays/dream', 'radio');
  await app.tap('Update');
  await expect(app.getControl('Undo: Updated from the sheet: 1 added, 8 changed')).toBeVisible();
});

test('an exported spreadsheet does not differ from its production', async ({ app }) => {
  await app.seedProduction(await importSample('plays/dream.xlsx'));
  await app.tap('Production menu');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(/^Export as a spreadsheet/),
  ]);
  await app.tap('Production menu');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', await download.path());
  await expect(app.getText(/Nothing differs/)).toBeVisible();
});

test('the import screen offers an empty template', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  expect((await app.downloadFile('Get an empty template')).name).toBe('Quick change template.xlsx');
});

test('an oversized file gets a message and changes nothing', async ({ app }) => {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', {
    name: 'large.csv',
    mimeType: 'text/csv',
    buffer: Buffer.alloc(5_000_001),
  });
  await expect(app.getText(/larger than 5 MB/)).toBeVisible();
  expect(await app.readStoredProductions()).toEqual([]);
});

test('a received file replaces the open preview', async ({ app, page }) => {
  await pickSample(app, 'no-clock.csv');
  await expect(app.getControl('Import 4 changes')).toBeVisible();
  await receiveFile(page, 'Plot.csv', 'Cue,Performer,Length\nLX 1,Ada,0:45');
  await app.tap('Open now');
  await expect(app.getControl('Import 1 change')).toBeVisible();
});
