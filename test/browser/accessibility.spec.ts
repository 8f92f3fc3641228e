import { AxeBuilder } from '@axe-core/playwright';
import { approveAll } from '../support/builders';
import { buildLongestProduction } from '../support/longestProduction';
import { importSample } from '../support/samples';
import { expect, test } from './fixtures';
import { doubleTextSize, listLayoutFaults } from './layoutChecks';
import { visitEveryScreen } from './visitEveryScreen';

test.setTimeout(400_000);

async function inspectEveryScreen(app, production, listFaults) {
  const faultsByScreen = {};
  const inspectScreen = async (screenName) => {
    const faults = await listFaults();
    if (faults.length > 0) faultsByScreen[screenName] = faults;
    await app.page.screenshot({ path: test.info().outputPath(`${screenName}.png`) });
  };
  await expect(app.getText('No productions yet')).toBeVisible();
  await inspectScreen('first-launch');
  await app.seedProduction(production);
  await visitEveryScreen(app, inspectScreen);
  return faultsByScreen;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    const listViolations = async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    };
    expect(
      await inspectEveryScreen(app, approveAll(await importSample('farce.csv')), listViolations),
    ).toEqual({});
  });
}

test.describe('at 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('nothing clips or overlaps with the longest names', async ({ app, page }) => {
    expect(
      await inspectEveryScreen(app, buildLongestProduction(), () => page.evaluate(listLayoutFaults)),
    ).toEqual({});
  });

  test('nothing clips or overlaps at 200% text', async ({ app, page }) => {
    await page.addInitScript(doubleTextSize);
    await page.reload();
    expect(
      await inspectEveryScreen(app, approveAll(await importSample('farce.csv')), () =>
        page.evaluate(listLayoutFaults),
      ),
    ).toEqual({});
  });
});
