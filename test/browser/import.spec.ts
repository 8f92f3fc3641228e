import { describeProduction } from '../../scripts/describeProduction';
import { buildProduction } from '../support/builders';
import { getSamplePath, importSample } from '../support/samples';
import { expect, test } from './fixtures';

async function pasteCells(app, text) {
  await app.tap('Import a spreadsheet');
  await app.fillField('Pasted cells', text);
  await app.tap('Read pasted cells');
}

for (const fileName of ['farce.csv', 'musical.csv', 'no-clock.csv', 'steps-below.csv', 'excel-times.xlsx']) {
  test(`${fileName} imports as the inspect script reads it`, async ({ app }) => {
    await app.tap('Import a spreadsheet');
    await app.pickFile('Choose a file', getSamplePath(fileName));
    await app.tap(/^Import \d+ changes$/);
    await expect(app.getControl('Add change')).toBeVisible();
    expect((await app.readStoredProductions()).map(describeProduction)).toEqual([
      describeProduction(await importSample(fileName)),
    ]);
  });
}

test('an ambiguous Time column blocks the import until the user chooses', async ({ app }) => {
  await pasteCells(app, 'Cue\tTime\nA1\t1:30');
  await expect(app.getControl(/^Import \d/)).toBeDisabled();
  await app.tap('“Time” is: Choose');
  await app.tap('Window length', 'radio');
  await app.tap('Import 1 change');
  await expect(app.getChangeRow('A1')).toContainText('Window 1:30');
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

test('an import into the open production flags repeats and is one undo step', async ({ app }) => {
  await app.seedProduction(buildProduction([{ performer: 'Ada' }]));
  await app.tap('Production menu');
  await pasteCells(app, 'Cue\tActor\nQC 1\tAda\nQC 2\tBo\nQC 3\tBo');
  await app.tap('Leave out 1 likely repeat', 'switch');
  await app.tap('Import 2 changes');
  await expect(app.getText('3 changes')).toBeVisible();
  await app.tap('Undo: Imported 2 changes');
  await expect(app.getText('1 change')).toBeVisible();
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
