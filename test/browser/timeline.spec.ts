import { buildProduction } from '../support/builders';
import { importSample } from '../support/samples';
import { expect, test } from './fixtures';

const buildShow = () =>
  buildProduction([
    {},
    { windowStartSec: 630, station: 'SL' },
    { windowStartSec: 2800 },
    { windowStartSec: 3100, dressers: ['Sam'] },
    { windowStartSec: 5000 },
  ]);

async function openTimeline(app, production) {
  await app.seedProduction(production);
  await app.openTab('Conflicts');
  await app.tap('Timeline');
}

test('Next problem zooms to blocks that open their change', async ({ app }) => {
  await openTimeline(app, buildShow());
  await app.tap('Next problem');
  await app.tap(/^QC 2 .*overlaps another change, in this problem$/, 'link');
  await expect(app.getControl(/^QC 2/, 'heading')).toBeVisible();
});

test('each problem of the musical is in view and marked', async ({ app }) => {
  await openTimeline(app, await importSample('musical.csv'));
  for (let number = 1; number <= 12; number += 1) {
    await app.tap('Next problem');
    await expect(app.getText(new RegExp(`^Problem ${number} of`))).toBeVisible();
    await expect(app.getControl(/in this problem$/, 'link').first()).toBeInViewport();
  }
});

test('a double tap on Next problem moves on twice', async ({ app }) => {
  await openTimeline(app, await importSample('musical.csv'));
  await app.doubleTap('Next problem');
  await expect(app.getText(/^Problem 2 of/)).toBeVisible();
});

test('a tap zooms to the nearest change of the tapped lane', async ({ app, page }) => {
  await openTimeline(app, buildShow());
  const { y } = await app.getCenter(app.getText('Sam'));
  // The position of QC 3, which is in Kim's lane.
  await page.touchscreen.tap(231, y);
  await expect(app.getControl(/^QC/, 'link')).toHaveAccessibleName(/^QC 4/);
});

test('dragging by touch pans the timeline', async ({ app }) => {
  await openTimeline(app, buildShow());
  await app.tap('Next problem');
  await expect(app.getText('9:50 to 12:20')).toBeVisible();
  await app.dragByTouch(app.getControl(/^QC 2/, 'link'), -150, 0);
  await expect(app.getText(/^1[01]:\d\d to 13:\d\d$/)).toBeVisible();
});

test('dragging a block with a mouse pans and does not open it', async ({ app, page }) => {
  await openTimeline(app, buildShow());
  await app.tap('Next problem');
  const { x, y } = await app.getCenter(app.getControl(/^QC 2/, 'link'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 60, y, { steps: 20 });
  await page.mouse.up();
  await expect(app.getText(/^10:\d\d to 12:\d\d$/)).toBeVisible();
});

for (const viewport of [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
]) {
  test.describe(`on a tablet ${viewport.width} points wide`, () => {
    test.use({ viewport });

    test('the lanes fill the height of the pane', async ({ app }) => {
      await app.seedProduction(buildShow());
      await app.openTab('Conflicts');
      const getTop = async (locator) => (await locator.boundingBox()).y;
      const controlsTop = await getTop(app.getControl('Next problem'));
      await expect.poll(() => getTop(app.page.getByText('Tap to zoom'))).toBeGreaterThan(controlsTop - 80);
    });

    test('a fix on the board does not send Next problem backwards', async ({ app }) => {
      await app.seedProduction(
        buildProduction([0, 10, 20].map((windowStartSec) => ({ windowStartSec, station: '', dressers: [] }))),
      );
      await app.openTab('Conflicts');
      await app.doubleTap('Next problem');
      await app.tapLocator(app.getControl('Dresses self').nth(1));
      await app.tap('Next problem');
      await expect(app.getText(/^Problem 2 of 2\. QC 3/)).toBeInViewport();
    });
  });
}
