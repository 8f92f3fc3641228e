import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { applyBestPlan } from '../../scripts/inspect/applyBestPlan';
import { splitParts } from '../../src/format/text';
import { PAGE_MARGIN_PT, PAPER_SIZES } from '../../src/paperwork/paper';
import { buildSheet, SHEET_TYPES } from '../../src/paperwork/sheet';
import { renderSheetHtml } from '../../src/paperwork/sheetHtml';
import { getSheetScope, SAFETY_REMINDER } from '../../src/paperwork/sheetScope';
import { BLOCK_SHEET_TYPES, TRACK_SHEET_TYPES } from '../../src/paperwork/sheetTypes';
import { approveAll, buildProduction } from '../support/builders';
import { buildLongestProduction } from '../support/longestProduction';
import { importSample } from '../support/samples';

const PIXELS_PER_POINT = 4 / 3;

const createSheet = (production, type, options?) =>
  buildSheet(production, getSheetScope(production, null), type, new Date(), options);

/** Prints `sheet` with Chromium and returns the text of each page. */
async function printPages(page, sheet, paper) {
  await page.setViewportSize({
    width: Math.floor((PAPER_SIZES[paper].widthPt - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT),
    height: 1000,
  });
  await page.setContent(renderSheetHtml(sheet, { paper, hasCssMargins: true }));
  const path = test.info().outputPath(`${sheet.type}.pdf`);
  await page.pdf({ path, preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8', maxBuffer: 2 ** 26 })
    .split('\f')
    .slice(0, -1);
}

async function loadPlay(fileName, isPlanned = true) {
  const play = await importSample(`plays/${fileName}`);
  return approveAll(isPlanned ? applyBestPlan(play, []) : play);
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
    test(`${type} on ${paper}: every page of a play is numbered and ends with a row`, async ({ page }) => {
      const sheet = createSheet(await loadPlay('antony.xlsx'), type);
      const pages = await printPages(page, sheet, paper);
      const headings = sheet.parts.flatMap(({ heading, lines }) =>
        lines.flatMap((line) => (line.heading ? `${line.heading} ${heading}`.trim() : [])),
      );
      pages.forEach((text, index) => {
        const [lastLine, footer] = splitParts(text.replace(/ +/g, ' '), '\n').slice(-2);
        expect(footer).toBe(`Page ${index + 1} of ${pages.length}`);
        expect([...headings, SAFETY_REMINDER]).not.toContain(lastLine);
      });
    });

    test(`${type} on ${paper}: the longest names are not clipped`, async ({ page }) => {
      await printPages(page, createSheet(buildLongestProduction(), type), paper);
      expect(await listOverflowingElements(page)).toEqual([]);
    });
  }

  for (const type of [...BLOCK_SHEET_TYPES, ...TRACK_SHEET_TYPES]) {
    test(`${type} on ${paper}: all 50 steps of a change print`, async ({ page }) => {
      const sheet = createSheet(buildLongestProduction(), type, { hasFullSteps: type === 'stations' });
      const pages = await printPages(page, sheet, paper);
      expect(new Set(pages.join().match(/Do4-\d+/g)).size).toBe(50);
    });
  }

  for (const isPlanned of [false, true]) {
    const playName = `the Dream for eight ${isPlanned ? 'with' : 'without'} turns`;

    test(`the plot of ${playName} is at most 3 pages of ${paper}`, async ({ page }) => {
      const sheet = createSheet(await loadPlay('dream-for-eight.csv', isPlanned), 'plot');
      expect((await printPages(page, sheet, paper)).length).toBeLessThanOrEqual(3);
    });

    test(`each track of ${playName} is at most 2 pages of ${paper}`, async ({ page }) => {
      const play = await loadPlay('dream-for-eight.csv', isPlanned);
      for (const sheet of [createSheet(play, 'tracks'), createSheet(play, 'performers')]) {
        for (const part of sheet.parts) {
          const pages = await printPages(page, { ...sheet, parts: [part] }, paper);
          expect(pages.length, part.heading).toBeLessThanOrEqual(2);
        }
      }
    });
  }

  test(`the plot has at least 16 changes on each full page of ${paper}`, async ({ page }) => {
    const pages = await printPages(page, createSheet(await loadPlay('antony.xlsx'), 'plot'), paper);
    const rowCounts = pages.slice(0, -1).map((text) => countMatches(text, /\d:\d\d of \d+:\d\d/g));
    expect(Math.min(...rowCounts)).toBeGreaterThanOrEqual(16);
  });

  test(`the Run Sheet splits no change across pages of ${paper}`, async ({ page }) => {
    const play = await loadPlay('antony.xlsx');
    const sheet = createSheet(play, 'run');
    for (const text of await printPages(page, sheet, paper)) {
      const changes = text.match(/(?<=No\. )\d+/g).map((number) => sheet.scope.approved[number - 1]);
      expect(countMatches(text, /\d ?s +\d:\d\d/g)).toBe(changes.flatMap((change) => change.steps).length);
    }
  });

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
    const production = approveAll(buildProduction([change], `</title>${markup}`));
    const [text] = await printPages(page, createSheet(production, 'run'), paper);
    expect(countMatches(text, /<img src=x>/g)).toBe(7);
    expect(text).toMatch(/Inés Nguyễn[^]*衣装替え/);
    await expect(page.locator('img')).toHaveCount(0);
  });
}

for (const type of SHEET_TYPES) {
  test(`${type} turns no name into markup`, async ({ page }) => {
    const markup = '<img src=x>';
    const names = {
      cueLabel: markup,
      section: markup,
      performer: markup,
      exitArea: markup,
      dressers: [markup],
      notes: markup,
    };
    const steps = [{ description: markup, durationSec: 5, by: markup }];
    const production = buildProduction(
      [
        { ...names, steps, fromLook: markup, toLook: `${markup}2`, station: markup },
        { ...names, steps, toLook: markup, station: `${markup}2` },
      ],
      markup,
    );
    await printPages(page, createSheet(approveAll(production), type), 'A4');
    await expect(page.locator('img')).toHaveCount(0);
  });
}

/** Lists the words of the page that are laid out on more than one line. */
function listBrokenWords(page) {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.textContent.matchAll(/\p{L}+/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (range.getClientRects().length > 1) brokenWords.push(match[0]);
      }
    }
    return brokenWords;
  });
}

for (const type of SHEET_TYPES) {
  test(`${type} keeps ordinary long words whole`, async ({ page }) => {
    const change = { cueLabel: 'Intermission', performer: 'Bartholomew', station: 'Understage' };
    await printPages(page, createSheet(approveAll(buildProduction([change])), type), 'A4');
    expect(await listBrokenWords(page)).toEqual([]);
  });
}
