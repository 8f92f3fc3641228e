import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

const production = approveAll(
  buildProduction([
    { performer: 'Ada', steps: [55] },
    { performer: 'Bo', windowStartSec: 600, station: 'SL', dressers: ['Sam'], steps: [55] },
  ]),
);

test.beforeEach(async ({ app }) => {
  await app.seedProduction(production);
  await app.openTab('Conflicts');
});

async function planWithoutKim(app) {
  await app.tap('A dresser is out');
  await app.tap('Kim', 'radio');
}

async function enterName(app, name) {
  await app.fillField('Name', name);
  await app.tap('Save');
}

async function chooseNewSubstitute(app, name) {
  await planWithoutKim(app);
  await app.tap('One substitute', 'radio');
  await app.tap('New dresser');
  await enterName(app, name);
}

/** Returns the stored original and copy, once there are exactly those two. */
async function readOriginalAndCopy(app) {
  await expect.poll(() => app.readStoredProductions()).toHaveLength(2);
  const stored = await app.readStoredProductions();
  return {
    original: stored.find(({ id }) => id === production.id),
    copy: stored.find(({ id }) => id !== production.id),
  };
}

test('a new substitute goes into tonight’s copy and not into the original', async ({ app }) => {
  await chooseNewSubstitute(app, 'Lee');
  await app.tap('Make a copy for tonight');
  const { original, copy } = await readOriginalAndCopy(app);
  expect(original).toEqual(production);
  expect(copy.dressers).toMatchObject([{ name: 'Kim', isOut: true }, { name: 'Sam' }, { name: 'Lee' }]);
});

test('going back forgets a new substitute', async ({ app }) => {
  await chooseNewSubstitute(app, 'Lee');
  await expect(app.getText('Kim → Lee')).toBeVisible();
  await app.tap('Back');
  await expect(app.getControl('Nothing to undo')).toBeVisible();
});

test('the absent dresser is refused as a new substitute', async ({ app }) => {
  await chooseNewSubstitute(app, ' kim');
  await expect(app.getText('They are out, or covering already')).toBeVisible();
});

test('a dresser who is out is offered by no fix and no later plan', async ({ app }) => {
  await planWithoutKim(app);
  await app.tap('Apply here');
  await expect(app.getText(/Nobody is free/)).toBeVisible();
  await app.tap('Fix dresser conflicts');
  await expect(app.getText('No better turns or teams were found')).toBeVisible();
});

test('the preview says what one more dresser would clear', async ({ app }) => {
  await planWithoutKim(app);
  await expect(
    app.getText(/^One more dresser would clear the 1 change left with nobody.*QC 1 \(Ada\)$/),
  ).toBeVisible();
});

test('the preview says that it cannot share out an untimed change', async ({ app }) => {
  await app.seedProduction(buildProduction([{ windowStartSec: null }, { dressers: ['Sam'] }], 'Untimed'));
  await app.openTab('Conflicts');
  await planWithoutKim(app);
  await expect(app.getText(/^1 change is not timed, so a plan can’t tell who is free/)).toBeVisible();
});

test('a double tap makes one copy for tonight, and stays on its board', async ({ app }) => {
  await planWithoutKim(app);
  await app.doubleTap('Make a copy for tonight');
  await expect(app.getText('Still to settle: 1 change with no dresser')).toBeVisible();
  expect(await app.readStoredProductions()).toHaveLength(2);
});

test('two copies for tonight have different titles that say who is out', async ({ app }) => {
  await planWithoutKim(app);
  await app.tap('Make a copy for tonight');
  await expect(app.getControl(/^Test show \(\d+ \w+, without Kim\)$/, 'heading')).toBeVisible();
  await app.tap('Back');
  await app.openProduction('Test show');
  await app.openTab('Conflicts');
  await planWithoutKim(app);
  await app.tap('Make a copy for tonight');
  await expect(app.getControl(/^Test show \(\d+ \w+, without Kim 2\)$/, 'heading')).toBeVisible();
});

test('a cover who has changes of their own is covered in turn, in the copy alone', async ({ app }) => {
  await app.tap('A performer is out');
  await app.tap('Ada', 'radio');
  await app.tapLocator(app.getOption('Who covers Ada’s 1 change?', 'Bo'));
  await app.tapLocator(app.getOption('Who takes Bo’s own 1 change?', 'New performer', 'button'));
  await enterName(app, 'Cy');
  await app.tap('Make a copy for tonight');
  await app.openTab('Changes');
  await expect(app.getChangeRow('QC 1')).toHaveAccessibleName(/Bo.*Not rehearsed/);
  await expect(app.getChangeRow('QC 2')).toHaveAccessibleName(/Cy.*Not rehearsed/);
  expect((await readOriginalAndCopy(app)).original).toEqual(production);
});
