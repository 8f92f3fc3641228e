import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

async function readCenter(app, name, role = 'button') {
  return app.getCenter(app.getControl(name, role).last());
}

/** Makes an edit that ends on the Changes tab with a toast. */
async function addTime(app) {
  await app.tap('Shift times');
  await app.fillField('Time to add', '1:00');
  await app.tap('Shift 2 changes');
  await app.tap('Re-approve 2 changes');
}

function failWrites({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
}

test.beforeEach(({ app }) => app.seedProduction(approveAll(buildProduction([{}, {}]))));

test('while a toast offers Undo, a tap where + was still adds a change', async ({ app, page }) => {
  const center = await readCenter(app, 'Add change');
  await addTime(app);
  await expect(app.getControl('Undo')).toBeVisible();
  await app.waitForTapGuard(center);
  await page.mouse.click(center.x, center.y);
  await expect(app.getField('Cue label')).toBeVisible();
});

for (const [tabName, actionName] of [
  ['Run Sheet', 'Export'],
  ['Setup', /^Add performer/],
]) {
  test(`a toast does not move the main action of ${tabName}`, async ({ app }) => {
    await addTime(app);
    await app.openTab(tabName);
    await expect(app.getControl('Undo')).toBeHidden();
    const center = await readCenter(app, actionName);
    await app.tap(/^Undo: /);
    await expect(app.getText(/^Undone: /)).toBeVisible();
    expect(await readCenter(app, actionName)).toEqual(center);
  });
}

test('a tab with no main action still shows the toast', async ({ app }) => {
  await addTime(app);
  await app.openTab('Conflicts');
  await app.tap(/^Undo: /);
  await expect(app.getText(/^Undone: /)).toBeVisible();
});

test('the Not saved banner moves neither the filters nor +', async ({ app }) => {
  const readCenters = async () => [
    await readCenter(app, /^All/, 'radio'),
    await readCenter(app, 'Add change'),
  ];
  const centers = await readCenters();
  await failWrites(app);
  await addTime(app);
  await expect(app.getControl('Retry')).toBeVisible();
  expect(await readCenters()).toEqual(centers);
});
