import { AxeBuilder } from '@axe-core/playwright';
import { approveAll, editChange } from '../../support/builders';
import { buildLongestProduction } from '../../support/longestProduction';
import { importSample } from '../../support/samples';
import { AppDriver } from '../appDriver';
import { expect, test } from '../fixtures';
import { doubleTextSize, listLayoutFaults } from '../layoutChecks';

/** Visits screens, starting on the Changes tab of a production whose first change is approved and that has conflicts. */
type Tour = (app: AppDriver, inspectScreen: (screenName: string) => Promise<void>) => Promise<void>;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const CONDITIONS = [
  { name: 'light phone', viewport: PHONE, runsAxe: true },
  { name: 'dark phone', viewport: PHONE, runsAxe: true, colorScheme: 'dark' },
  { name: '320 points with the longest names', viewport: SMALL_PHONE, usesLongestNames: true },
  { name: '320 points at 200% text', viewport: SMALL_PHONE, doublesText: true },
  { name: 'upright tablet', viewport: { width: 820, height: 1180 } },
  {
    name: 'dark tablet on its side',
    viewport: { width: 1180, height: 820 },
    runsAxe: true,
    colorScheme: 'dark',
  },
];

async function buildTourProduction() {
  const play = await importSample('plays/dream-for-eight.csv');
  return approveAll(editChange(play, 0, { isSelfChange: true }));
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Defines one test for each condition. Each saves a screenshot of every screen that `tour` inspects. */
export function describeTour(tour: Tour) {
  for (const {
    name,
    viewport,
    colorScheme = 'light',
    runsAxe,
    usesLongestNames,
    doublesText,
  } of CONDITIONS) {
    test.describe(name, () => {
      test.use({ viewport, colorScheme });

      test('no screen has a layout or accessibility fault', async ({ app, page }) => {
        test.setTimeout(300_000);
        if (doublesText) await page.addInitScript(doubleTextSize);
        await app.seedProduction(usesLongestNames ? buildLongestProduction() : await buildTourProduction());
        const faultsByScreen = {};
        await tour(app, async (screenName) => {
          const faults = [
            ...(await page.evaluate(listLayoutFaults)),
            ...(runsAxe ? await listAxeViolations(page) : []),
          ];
          if (faults.length > 0) faultsByScreen[screenName] = faults;
          await page.screenshot({ path: test.info().outputPath(`${screenName}.png`) });
        });
        expect(faultsByScreen).toEqual({});
      });
    });
  }
}
