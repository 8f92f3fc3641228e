import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { PAGE_MARGIN_PT, PAPER_SIZES } from '../../src/paperwork/paper';
import { buildSheet, SHEET_TYPES } from '../../src/paperwork/sheet';
import { renderSheetHtml } from '../../src/paperwork/sheetHtml';
import { getSheetScope } from '../../src/paperwork/sheetScope';
import { approveAll, buildProduction, listLabels } from '../support/builders';
import { buildLongestProduction } from '../support/longestProduction';
import { importSample } from '../support/samples';

const PIXELS_PER_POINT = 4 / 3;

/** Prints a sheet with Chromium and returns the text of each page. */
async function printPages(page, production, type, paper) {
  await page.setViewportSize({
    width: Math.floor((PAPER_SIZES[paper].widthPt - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT),
    height: 1000,
  });
  await page.setContent(
    renderSheetHtml(buildSheet(production, getSheetScope(production, null), type, new Date()), {
      paper,
      hasCssMargins: true,
    }),
  );
  const path = test.info().outputPath(`${type}.pdf`);
  await page.pdf({ path, preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8', maxBuffer: 2 ** 26 })
    .split('\f')
    .slice(0, -1);
}

function listOverflowingElements(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('*')]
      .filter((element) => element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
      .map((element) => element.outerHTML.slice(0, 80)),
  );
}

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

for (const paper of Object.keys(PAPER_SIZES)) {
  for (const type of SHEET_TYPES) {
    test(`${type} on ${paper}: the musical has no split change, blank page or clipped text`, async ({
      page,
    }) => {
      const pages = await printPages(page, approveAll(await importSample('musical.csv')), type, paper);
      // A block starts with its totals and ends with its stamp.
      const startCounts = pages.map((text) => countMatches(text, /Total \d/g));
      expect(pages.map((text) => countMatches(text, /musical · Printed/g))).toEqual(startCounts);
      expect(startCounts).not.toContain(0);
      expect(startCounts.reduce((sum, count) => sum + count)).toBe(await page.locator('article').count());
      expect(await listOverflowingElements(page)).toEqual([]);
    });

    test(`${type} on ${paper}: the longest names and 50 steps all print`, async ({ page }) => {
      const pages = await printPages(page, buildLongestProduction(), type, paper);
      expect(new Set(pages.join().match(/Do4-\d+/g)).size).toBe(50);
      expect(await listOverflowingElements(page)).toEqual([]);
    });
  }

  test(`markup, accents and CJK print as text on ${paper}`, async ({ page }) => {
    const markup = '<img src=x>';
    const change = {
      cueLabel: markup,
      performer: 'Inés Nguyễn',
      toLook: '衣装替え',
      station: markup,
      dressers: [markup],
      notes: markup,
      steps: [{ description: markup, durationSec: 5 }],
    };
    const [text] = await printPages(
      page,
      approveAll(buildProduction([change], `</title>${markup}`)),
      'run',
      paper,
    );
    expect(countMatches(text, /<img src=x>/g)).toBe(7);
    expect(text).toMatch(/Inés Nguyễn[^]*衣装替え/);
    await expect(page.locator('img')).toHaveCount(0);
  });
}

test('each dresser’s pages hold exactly their changes', async ({ page }) => {
  const production = approveAll(await importSample('musical.csv'));
  const pages = await printPages(page, production, 'tracks', 'A4');
  for (const { id, name } of production.dressers) {
    const trackText = pages.filter((text) => text.includes(`${name} · musical · Printed`)).join('\n');
    expect(trackText.match(/QC \d+(?= +\d+:\d\d)/g)).toEqual(
      listLabels(production.changes.filter((change) => change.dresserIds.includes(id))),
    );
  }
});
