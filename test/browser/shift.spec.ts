import { approveAll, buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

const SHOW = [
  { cueLabel: 'Q1', performer: 'Ada', windowStartSec: 590, windowLengthSec: 177 },
  { cueLabel: 'Q2', performer: 'Bo', windowStartSec: 620, station: 'SL', dressers: ['Sam'] },
  { cueLabel: 'Q3', performer: 'Cy', windowStartSec: 900 },
];

function expectStoredWindows(app, expected) {
  const readWindows = async () =>
    (await app.readStoredProductions())[0].changes.map((change) => [
      change.windowStartSec,
      change.windowLengthSec,
    ]);
  return expect.poll(readWindows).toEqual(expected);
}

async function enterCut(app, pointText, amountText) {
  await app.tap('Shift times');
  await app.tap('Cut time', 'radio');
  await app.fillField('Time to cut', amountText);
  await app.tap('At a clock time', 'radio');
  await app.fillField('Cut begins at', pointText);
}

test.describe('a cut', () => {
  test.beforeEach(({ app }) => app.seedProduction(buildProduction(SHOW)));

  test('previews the window that spans it and the cue that moves', async ({ app }) => {
    await enterCut(app, '10:00', '2:32');
    await expect(app.getText('Q1 (Ada) · 2:57 → 0:25 long · 0:05 tight')).toBeVisible();
    await expect(app.getText('Q3 (Cy) · 15:00 → 12:28')).toBeVisible();
  });

  test('previews an overrun that it causes', async ({ app }) => {
    await enterCut(app, '10:00', '2:45');
    await expect(app.getText('1 overrun gained')).toBeVisible();
  });

  test('keeps a window inside it, untimed, by default', async ({ app }) => {
    await enterCut(app, '10:00', '2:32');
    await app.tap('Shift 3 changes');
    await expectStoredWindows(app, [
      [590, 25],
      [600, null],
      [748, 60],
    ]);
  });

  test('deletes a window inside it on request, in the same undo step', async ({ app }) => {
    await enterCut(app, '10:00', '2:32');
    await app.tap('Delete', 'radio');
    await app.tap('Shift 3 changes');
    await expectStoredWindows(app, [
      [590, 25],
      [748, 60],
    ]);
    await app.tap('Undo');
    await expectStoredWindows(app, [
      [590, 177],
      [620, 60],
      [900, 60],
    ]);
  });
});

test('a change that is last in cue order but timed before the chosen cue stays', async ({ app }) => {
  await app.seedProduction(buildProduction([SHOW[2], SHOW[1]]));
  await app.tap('Shift times');
  await app.tap(/^First cue after/);
  await app.tap(/^Q3, /, 'radio');
  await app.fillField('Time to add', '1:00');
  await app.tap('Shift 1 change');
  await expectStoredWindows(app, [
    [960, 60],
    [620, 60],
  ]);
});

test('moving a selected change onto another of its performer previews the warning', async ({ app }) => {
  await app.seedProduction(buildProduction([SHOW[1], { ...SHOW[2], performer: 'Bo' }]));
  await app.tap('Select');
  await app.tapLocator(app.getChangeRow('Q3', 'checkbox'));
  await app.tap('Shift');
  await app.tap('− Earlier', 'radio');
  await app.fillField('Shift by', '4:00');
  await expect(app.getText('1 warning gained')).toBeVisible();
});

test.describe('a double tap on Shift', () => {
  async function doubleTapShift(app, production) {
    await app.seedProduction(production);
    await app.tap('Shift times');
    await app.fillField('Time to add', '1:00');
    await app.doubleTap('Shift 1 change');
  }

  test('shifts once and stays on the Changes tab', async ({ app }) => {
    await doubleTapShift(app, buildProduction([SHOW[2]]));
    await expectStoredWindows(app, [[960, 60]]);
    await expect(app.getControl('Changes', 'tab')).toHaveAttribute('aria-selected', 'true');
  });

  test('does not answer the question about approval', async ({ app }) => {
    await doubleTapShift(app, approveAll(buildProduction([SHOW[2]])));
    await expect(app.getControl('1 approved change will return to draft', 'dialog')).toBeVisible();
    await expectStoredWindows(app, [[900, 60]]);
  });
});
