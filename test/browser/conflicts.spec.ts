import { addRecords, approveAll, buildProduction } from '../support/builders';
import { importSample } from '../support/samples';
import { expect, test } from './fixtures';

const ALL_CLEAR = 'No conflicts found in entered data';

test.describe('with one dresser conflict', () => {
  test.beforeEach(async ({ app }) => {
    const production = buildProduction([
      { performer: 'Ada' },
      { performer: 'Bo', windowStartSec: 630, station: 'SL' },
    ]);
    await app.seedProduction(addRecords(approveAll(production), 'dresser', 'Zoë'));
    await app.openTab('Conflicts');
    await expect(app.getText('1 conflict clears if changes take turns')).toBeVisible();
  });

  test('tapping the card opens the first change', async ({ app }) => {
    await app.tap(/^Dresser: Kim, 30 s overlap/);
    await expect(app.getControl(/^QC 1/, 'heading')).toBeVisible();
  });

  test('a row of the picture opens the other change', async ({ app }) => {
    await app.tap('Open QC 2 (Bo)');
    await expect(app.getControl(/^QC 2/, 'heading')).toBeVisible();
  });

  for (const fixLabel of ['Ada first, then Bo', 'Give QC 2 (Bo) to Zoë']) {
    test(`“${fixLabel}” clears the board`, async ({ app }) => {
      await app.tap(fixLabel);
      await app.tap('Re-approve 1 change');
      await expect(app.getText(ALL_CLEAR)).toBeVisible();
    });
  }

  test('a plan and its re-approval are one undo step', async ({ app }) => {
    await app.tap('Fix dresser conflicts');
    await app.tap('Apply here');
    await expect(app.getText(ALL_CLEAR)).toBeVisible();
    await app.tap('Undo: Applied the dresser plan');
    await expect(app.getText('30 s overlap')).toBeVisible();
    await expect(app.getControl('Nothing to undo')).toBeVisible();
  });

  test('a plan leaves its changes in draft if re-approval is switched off', async ({ app }) => {
    await app.tap('Fix dresser conflicts');
    await app.tap('Re-approve 1 change', 'switch');
    await app.tap('Apply here');
    await expect(app.getText(ALL_CLEAR)).toBeVisible();
    await expect
      .poll(() => app.readStoredProductions())
      .toMatchObject([{ changes: [{ status: 'draft' }, { status: 'approved' }] }]);
  });
});

for (const [name, prepareProduction] of [
  ['freshly imported', (production) => production],
  ['approved', approveAll],
]) {
  test(`the play, ${name}, goes from 43 conflicts to its one clash in 3 taps`, async ({ app }) => {
    await app.seedProduction(prepareProduction(await importSample('plays/dream-for-eight.csv')));
    app.resetCounts();
    await app.openTab('Conflicts');
    await expect(app.getText('42 of 43 conflicts clear if changes take turns')).toBeVisible();
    await app.tap('Fix dresser conflicts');
    await app.tap('Apply here');
    await expect(app.getText('1 conflict needs your decision')).toBeVisible();
    await expect(app.getControl(/^Station: SR booth, \d+ s overlap/)).toBeInViewport();
    expect(app.tapCount).toBe(3);
  });
}

test('“Turns only” applies what the verdict promises, and changes no team', async ({ app }) => {
  const buildClash = (windowStartSec, totalSec) =>
    ['SR', 'SL'].map((station) => ({ windowStartSec, station, steps: [totalSec] }));
  await app.seedProduction(buildProduction([...buildClash(0, 15), ...buildClash(600, 50)]));
  await app.openTab('Conflicts');
  await expect(app.getText('1 of 2 conflicts clears if changes take turns')).toBeVisible();
  await app.tap('Fix dresser conflicts');
  await app.tap('Turns only', 'radio');
  await expect(app.getText('This plan sets 2 turns and changes no team.')).toBeVisible();
  await app.tap('Apply here');
  await expect(app.getText('1 conflict needs your decision')).toBeVisible();
});

test('one tap marks the nine changes of the play that have no dresser as self-changes', async ({ app }) => {
  await app.seedProduction(await importSample('plays/dream-for-eight.csv'));
  await app.openTab('Conflicts');
  await app.tap('No dresser 9', 'radio');
  await app.tap('Mark all 9 “Dresses self”');
  await expect(app.getControl('Conflicts, 43 problems', 'tab')).toBeVisible();
});

for (const fixLabel of ['Let them take turns', 'SR holds 4']) {
  test(`“${fixLabel}” clears a folded card`, async ({ app }) => {
    const change = { windowStartSec: 0, dressers: [], isSelfChange: true, steps: [10] };
    await app.seedProduction(buildProduction(Array(4).fill(change)));
    await app.openTab('Conflicts');
    await app.tap(fixLabel);
    await expect(app.getText(ALL_CLEAR)).toBeVisible();
  });
}

test('a double tap on a fix does not apply the fix of the next card', async ({ app }) => {
  const changes = [0, 0, 600, 600].map((windowStartSec) => ({ windowStartSec, station: '' }));
  await app.seedProduction(buildProduction(changes));
  await app.openTab('Conflicts');
  await expect(app.getText('All 2 conflicts clear if changes take turns')).toBeVisible();
  await app.doubleTap('Performer 1 first, then Performer 2');
  await expect(app.getText('1 conflict clears if changes take turns')).toBeVisible();
});

test('a short-handed change keeps the board from saying that all is clear', async ({ app }) => {
  await app.seedProduction(addRecords(buildProduction([{ teamSize: 2 }]), 'dresser', 'Sam'));
  await app.openTab('Conflicts');
  await expect(app.getText('Still to settle: 1 short-handed change')).toBeVisible();
  await app.tap('Add Sam');
  await expect(app.getText(ALL_CLEAR)).toBeVisible();
});

test('a section chip lists its cards at once', async ({ app }) => {
  await app.seedProduction(await importSample('musical.csv'));
  await app.openTab('Conflicts');
  await app.tap('Overrun 22', 'radio');
  await expect(app.getControl(/Overrun, /).nth(3)).toBeInViewport();
});

test('an empty board counts the changes that it could not check', async ({ app }) => {
  await app.seedProduction(buildProduction([{ windowStartSec: null }, { station: '' }]));
  await app.openTab('Conflicts');
  await expect(app.getText(ALL_CLEAR)).toBeVisible();
  await expect(app.getText(/^2 changes could not be fully checked/)).toBeVisible();
});

test('1,000 overlapping changes make one card whose pairs can be fixed', async ({ app }) => {
  const changes = Array.from({ length: 1000 }, () => ({ windowStartSec: 600, dressers: [] }));
  await app.seedProduction(addRecords(buildProduction(changes), 'station', 'SL'));
  await app.openTab('Conflicts');
  await app.tap('Show all 499,500 pairs');
  await app.tap('Move QC 2 (Performer 2) to SL');
  await expect(app.getText('498,501 pairs')).toBeVisible();
});
