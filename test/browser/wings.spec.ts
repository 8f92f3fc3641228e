import { deleteChanges } from '../../src/edits/changes';
import { approveAll, buildProduction, editChange } from '../support/builders';
import { expect, test } from './fixtures';

/** Kim's QC 2 is a draft, and she has to carry Ada's Maid after QC 1. */
const production = editChange(
  approveAll(
    buildProduction([
      { performer: 'Ada', fromLook: 'Maid' },
      { performer: 'Bo' },
      { station: 'SL' },
      { dressers: [] },
      { performer: 'Ada', toLook: 'Maid', station: 'SL', dressers: ['Sam'] },
      { dressers: ['Sam'] },
    ]),
  ),
  1,
  { windowLengthSec: 50 },
);

async function openWings(app, dresserName?) {
  await app.openTab('Run Sheet');
  if (dresserName) {
    await app.tap(/^(By dresser|Dresser: )/, 'radio');
    await app.tap(dresserName, 'radio');
  }
  await app.tap('Wings view');
}

const expectCue = (app, cueLabel) => expect(app.getControl(cueLabel, 'heading')).toBeVisible();

test.describe('on Kim’s track', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedProduction(production);
    await openWings(app, 'Kim');
  });

  test('a draft comes next, with its true gap', async ({ app }) => {
    await expect(app.getText('Next: QC 2 (Bo) at SR')).toBeVisible();
    await expect(app.getText('1:00 after this one · Not approved')).toBeVisible();
  });

  test('a carry and the move back are in view', async ({ app }) => {
    await expect(app.getText('Carry Ada’s Maid to SL')).toBeInViewport();
    await expect(app.getText('Move to SR: leave by 11:50 (0:10 walk)')).toBeInViewport();
  });

  test('Next repeats on a double tap', async ({ app }) => {
    await app.doubleTap('Next');
    await expectCue(app, 'QC 3');
  });

  test('the filter and position survive a reload', async ({ app }) => {
    await app.tap('Next');
    await app.reloadAndOpen('Test show');
    await openWings(app);
    await expect(app.getControl('Dresser: Kim', 'heading')).toBeVisible();
    await expectCue(app, 'QC 2');
  });

  test('From the top is one tap from the last change', async ({ app }) => {
    await app.doubleTap('Next');
    await app.tap('From the top');
    await expectCue(app, 'QC 1');
  });

  test('From the top holds when another change becomes the first', async ({ app }) => {
    await app.tap('Next');
    await app.tap('From the top');
    await app.seedProduction(editChange(production, 2, { windowStartSec: 0 }));
    await openWings(app);
    await expectCue(app, 'QC 3');
  });

  test('looking at a "No dresser" change keeps the position', async ({ app }) => {
    await app.tap('Next');
    await app.tap('No dresser (1)');
    await app.tap(/^QC 4/, 'radio');
    await expectCue(app, 'QC 4');
    await app.tap('Back to the track');
    await expectCue(app, 'QC 2');
  });

  test('each dresser has their own position', async ({ app }) => {
    await app.tap('Next');
    await app.tap('Back');
    await openWings(app, 'Sam');
    await expectCue(app, 'QC 5');
    await app.tap('Next');
    await app.tap('Back');
    await openWings(app, 'Kim');
    await expectCue(app, 'QC 2');
  });

  test('deleting the current change moves on to the next', async ({ app }) => {
    await app.tap('Next');
    await app.seedProduction(deleteChanges(production, [production.changes[1].id]));
    await openWings(app);
    await expectCue(app, 'QC 3');
  });
});

test('Go to a cue opens at the current one', async ({ app }) => {
  await app.seedProduction(buildProduction(Array(60).fill({})));
  await openWings(app);
  await app.tap('Go to a cue');
  await app.getControl('Search', 'searchbox').fill('Performer 51');
  await app.tap(/^QC 51\b/, 'radio');
  await app.tap('Go to a cue');
  await expect(app.getControl(/^QC 51\b/, 'radio')).toBeInViewport();
});

test('a note is in view above eight steps on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.seedProduction(buildProduction([{ steps: Array(8).fill(5), notes: 'Release at left hip' }, {}]));
  await openWings(app, 'Kim');
  await expect(app.getText('Release at left hip')).toBeInViewport({ ratio: 1 });
});

test('a dresser sees the turn and which steps are their own', async ({ app }) => {
  const steps = [
    { description: 'Coat on', durationSec: 20, by: 'Kim' },
    { description: 'Boots on', durationSec: 9, by: 'Sam', isWithPrevious: true },
  ];
  await app.seedProduction(
    buildProduction([
      { performer: 'Tom', windowStartSec: 0, waitSec: 20, dressers: ['Kim', 'Sam'], steps },
      { performer: 'Kit', windowStartSec: 0, waitSec: 0 },
    ]),
  );
  await openWings(app, 'Kim');
  await app.tap('Next');
  await expect(app.getText('Kit first, then Tom. Tom waits 0:20, until 0:20')).toBeVisible();
  await expect(app.getText(/^\d\. /)).toHaveText(['1. Coat on (You)', '2. Boots on (Sam, with previous)']);
});

test('the details of conflicts do not push a carry out of view', async ({ app }) => {
  const overlapping = { windowStartSec: 0, dressers: ['Kim', 'Sam', 'Lee', 'Jo'] };
  await app.seedProduction(
    buildProduction([
      ...Array(3).fill(overlapping),
      { ...overlapping, performer: 'Ada', fromLook: 'Maid' },
      { performer: 'Ada', toLook: 'Maid', station: 'SL' },
    ]),
  );
  await openWings(app, 'Kim');
  await app.tap('Go to a cue');
  await app.tap(/^QC 4\b/, 'radio');
  await expect(app.getText(/^Carry Ada’s Maid from SR/)).toBeInViewport({ ratio: 1 });
});
