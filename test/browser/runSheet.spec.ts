import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.seedProduction(
    approveAll(buildProduction([{}, { dressers: ['Sam'] }, { station: 'SL' }, { dressers: [] }])),
  );
  await app.openTab('Run Sheet');
  await app.tap('By dresser', 'radio');
  await app.tap('Kim', 'radio');
});

test('the PDF holds what the filter shows and names its scope', async ({ app, page }) => {
  await app.tap('Export');
  await app.tap('Share PDF');
  const frame = page.frameLocator('#print-frame');
  await expect(frame.locator('h3')).toHaveText([/^QC 1/, /^QC 3/]);
  await expect(frame.locator('header')).toContainText('Dresser: Kim');
});

test('Everyone is one tap away and names the drafts left out', async ({ app }) => {
  await app.tap('Export');
  await app.tap('Everyone', 'radio');
  await expect(app.getText(/^1 draft left out: QC 4 /)).toBeVisible();
});

test('the tab names the drafts that it leaves out', async ({ app }) => {
  await app.tap('All', 'radio');
  await expect(app.getText('1 draft left out: QC 4 (Performer 4)')).toBeVisible();
});

test('tracks can be exported when nothing is approved', async ({ app, page }) => {
  await app.seedProduction(buildProduction([{}], 'Drafts only'));
  await app.openTab('Run Sheet');
  await app.tap('Print tracks with drafts');
  await app.tap('Share PDF');
  await expect(page.frameLocator('#print-frame').locator('section')).toContainText(
    /Kim[^]*QC 1[^]*Not approved/,
  );
});

test('a long picker finds names typed with smart punctuation or without accents', async ({ app }) => {
  const performers = ["O'Neill", 'Søren', 'Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'];
  const production = approveAll(buildProduction(performers.map((performer) => ({ performer }))));
  await app.seedProduction({ ...production, title: 'Large cast' });
  await app.openTab('Run Sheet');
  await app.tap('By performer', 'radio');
  await app.getControl('Search', 'searchbox').fill('o’neill');
  await expect(app.getControl('Søren', 'radio')).toBeHidden();
  await expect(app.getControl("O'Neill", 'radio')).toBeVisible();
  await app.getControl('Search', 'searchbox').fill('soren');
  await expect(app.getControl("O'Neill", 'radio')).toBeHidden();
  await expect(app.getControl('Søren', 'radio')).toBeVisible();
});
