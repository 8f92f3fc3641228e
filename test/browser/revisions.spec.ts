import { approveAll, buildProduction, editChange } from '../support/builders';
import { expect, test } from './fixtures';

const original = approveAll(buildProduction([{}, { dressers: ['Sam'] }]));
const kimEdited = editChange(original, 0, { notes: 'Mind the wig' });
const bothEdited = editChange(kimEdited, 1, { notes: 'Mind the hem' });

const getPrinted = (page, selector) => page.frameLocator('#print-frame').locator(selector);

async function openTracksExport(app, production) {
  await app.seedProduction(production);
  await app.openTab('Run Sheet');
  await app.tap('Export');
  await app.tap('Dresser Tracks', 'radio');
}

test.beforeEach(async ({ app, page }) => {
  await openTracksExport(app, original);
  await app.tap('Share PDF');
  await expect(getPrinted(page, 'h1')).toHaveText(['Kim', 'Sam']);
  await openTracksExport(app, kimEdited);
});

test('the export screen says what differs', async ({ app }) => {
  await expect(app.getText('Kim: QC 1 (Performer 1) at 10:00 · Changed: Notes')).toBeVisible();
});

test('only the affected tracks can be exported', async ({ app, page }) => {
  await app.tap('Dresser Tracks, Kim');
  await app.tap('Share PDF');
  await expect(getPrinted(page, 'header')).toHaveText([/^\s*Kim.*Revision 2[^]*Since revision 1: 1 changed/]);
});

test('a second export has the same marks', async ({ app, page }) => {
  await app.tap('Share PDF');
  await app.tap('Yes, it went out');
  await openTracksExport(app, kimEdited);
  await app.tap('Share PDF');
  await expect(getPrinted(page, '.revised')).toHaveText([/QC 1/]);
});

test('a revision that has gone out is not asked about again', async ({ app }) => {
  await app.tap('Share PDF');
  await app.tap('Yes, it went out');
  await app.tap('Share PDF');
  await app.tap('Back');
  await expect(app.getControl('Wings view')).toBeVisible();
});

test('tonight’s copy is marked against the sheets that the crew has', async ({ app, page }) => {
  await app.tap('Back');
  await app.openTab('Conflicts');
  await app.tap('A dresser is out');
  await app.tap('Kim', 'radio');
  await app.tap('Make a copy for tonight');
  await app.openTab('Run Sheet');
  await app.tap('Export');
  await app.tap(/^Dresser Tracks, /);
  await app.tap('Share PDF');
  await expect(getPrinted(page, '.revised')).toHaveText([/New\s+QC 1/]);
});

for (const [answer, expectedRows] of [
  ['Not yet', [/QC 1/, /QC 2/]],
  ['Yes, it went out', [/QC 2/]],
] as const) {
  test(`after "${answer}", the next revision marks ${expectedRows.length} of 2 edited rows`, async ({
    app,
    page,
  }) => {
    await app.tap('Share PDF');
    await app.tap(answer);
    await openTracksExport(app, bothEdited);
    await app.tap('Share PDF');
    await expect(getPrinted(page, '.revised')).toHaveText(expectedRows);
  });
}
