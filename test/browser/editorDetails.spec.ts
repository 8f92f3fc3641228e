import { MAX_STEP_COUNT } from '../../src/production/limits';
import { addRecords, buildProduction, setVenue } from '../support/builders';
import { expect, test } from './fixtures';

async function openOnlyChange(app, production) {
  await app.seedProduction(production);
  await app.openChange('QC 1');
}

test.describe('layout', () => {
  test('the summary and first three steps show without scrolling', async ({ app }) => {
    const steps = ['Kim', 'Sam', 'Self', ''].map((by) => ({
      description: 'Shop coat on, top button only',
      durationSec: 5,
      by,
    }));
    await openOnlyChange(
      app,
      buildProduction([{ dressers: ['Kim', 'Sam'], teamSize: 3, isBackToBack: true, steps }]),
    );
    await expect(app.getSummaryRow('Cue')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl(/^Step 3 description/)).toBeInViewport({ ratio: 1 });
  });

  test('long step text wraps, also while it is edited', async ({ app }) => {
    const description = 'Unhook the bodice from the top, then ease it over the radio pack without the aerial';
    const isClipped = (element) =>
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight;
    await openOnlyChange(app, buildProduction([{ steps: [{ description, durationSec: 5 }] }]));
    expect(await app.getText(description).evaluate(isClipped)).toBe(false);
    await app.openField('Step 1 description');
    expect(await app.getField('Step 1 description').evaluate(isClipped)).toBe(false);
  });

  test('fifty steps mount only the inputs of one step and the notes', async ({ app, page }) => {
    await openOnlyChange(app, buildProduction([{ steps: Array(MAX_STEP_COUNT).fill(1) }]));
    await app.fillField('Step 50 seconds', '2');
    await expect(app.getControl('Total 0:51', 'group')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(3);
  });
});

test.describe('a short-handed change', () => {
  test.beforeEach(({ app }) => openOnlyChange(app, buildProduction([{ teamSize: 2 }])));

  test('is not green, and stays short-handed when saved', async ({ app }) => {
    await expect(app.getControl('Buffer 0:40 if staffed', 'group')).toBeVisible();
    await app.fillField('Notes', 'Ask for cover');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toContainText('Short-handed');
  });

  test('can accept the smaller team', async ({ app }) => {
    await app.openGroup('Dressers');
    await app.tap('1 is enough');
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/0:40 spare, Draft$/);
  });
});

test('a replacement inherits the steps of the dresser they replace', async ({ app }) => {
  const production = buildProduction([{ steps: [{ description: 'Hat', durationSec: 5, by: 'Kim' }] }]);
  await openOnlyChange(app, addRecords(production, 'dresser', 'Sam'));
  await app.openGroup('Dressers');
  await app.tap('Kim', 'checkbox');
  await app.tap('Sam', 'checkbox');
  await expect(app.getControl('Step 1 description, Hat, by Sam')).toBeVisible();
});

test('a dresser who is out is not offered', async ({ app }) => {
  const production = buildProduction();
  await openOnlyChange(app, {
    ...production,
    dressers: [...production.dressers, { id: 'sam', name: 'Sam', isOut: true }],
  });
  await app.openGroup('Dressers');
  await expect(app.getOption('Dressers', /./, 'checkbox')).toHaveAccessibleName('Kim');
});

test('an exit side takes its walk out of the buffer', async ({ app }) => {
  const venue = { stations: { SR: { area: 'Right' } }, walks: { 'Left|Right': 14 } };
  await openOnlyChange(app, setVenue(buildProduction(), venue));
  await app.openGroup('Window');
  await app.tapLocator(app.getOption('Exit side', 'Left'));
  await expect(app.getControl('Walk 0:14', 'group')).toBeVisible();
  await app.tap('Save');
  await expect(app.getChangeRow('QC 1')).toContainText('0:26 spare');
});

for (const [field, mark] of [
  ['isBackToBack', 'Back to back'],
  ['isUnrehearsed', 'Not rehearsed'],
]) {
  test(`"${mark}" can be cleared`, async ({ app }) => {
    await app.seedProduction(buildProduction([{ [field]: true }]));
    await expect(app.getChangeRow('QC 1')).toContainText(mark);
    await app.openChange('QC 1');
    await app.tap(`Clear ${mark}`);
    await app.tap('Save');
    await expect(app.getChangeRow('QC 1')).not.toContainText(mark);
  });
}
