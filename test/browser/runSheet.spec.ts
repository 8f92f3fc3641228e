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
  await expect(frame.locator('h2')).toHaveText([/^QC 1/, /^QC 3/]);
  await expect(frame.locator('header')).toContainText('Dresser: Kim');
});

test('Everyone is one tap away and names the drafts left out', async ({ app }) => {
  await app.tap('Export');
  await app.tap('Everyone', 'radio');
  await expect(app.getText(/^1 draft left out: QC 4 /)).toBeVisible();
});

test('the Wings view says what is next and where', async ({ app }) => {
  await app.tap('Wings view');
  await expect(app.getText('Next: QC 3 at SL')).toBeVisible();
});

test('the Wings view remembers the filter and the position across a reload', async ({ app }) => {
  await app.tap('Wings view');
  await app.tap('Next');
  await app.reloadAndOpen('Test show');
  await app.openTab('Run Sheet');
  await app.tap('Wings view');
  await expect(app.getControl('Dresser: Kim', 'heading')).toBeVisible();
  await expect(app.getControl('QC 3', 'heading')).toBeVisible();
});

test('the Wings view lists changes with nobody under "No dresser"', async ({ app }) => {
  await app.tap('Wings view');
  await app.tap('No dresser (1)');
  await app.tap(/^QC 4/, 'radio');
  await expect(app.getControl('QC 4', 'heading')).toBeVisible();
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
