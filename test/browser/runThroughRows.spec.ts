import { sortBy, uniq } from 'es-toolkit/array';
import { getChangeName } from '../../src/production/changeNames';
import { getWindow } from '../../src/schedule/schedule';
import { buildProduction } from '../support/builders';
import { importSample } from '../support/samples';
import { openRunThrough, tapAtTimes } from './clockDriver';
import { expect, test } from './fixtures';

test('a group exits in one tap', async ({ app }) => {
  await openRunThrough(app, buildProduction([...Array(3).fill({ windowStartSec: 60 }), {}]));
  await app.tap('Start the clock');
  await app.tap(/^Next exit/);
  await expect(app.getControl(/^Entrance /)).toHaveCount(3);
});

test('no row moves when one is tapped', async ({ app }) => {
  await openRunThrough(app, buildProduction([{}, {}, {}]));
  await app.tap('Start the clock');
  const lastButton = app.getControl(/^Exit QC 3/);
  const expected = await app.getCenter(lastButton);
  for (const name of [/^Exit QC 2/, /^Exit QC 1/, /^Entrance QC 1/]) {
    await app.tap(name);
    expect(await app.getCenter(lastButton)).toEqual(expected);
  }
});

/** Runs in the page. Resolves, once any scrolling has ended, to whether a tap on the element's center hits it. */
async function isReachable(element) {
  for (let stillFrameCount = 0, top; stillFrameCount < 5;) {
    await new Promise(requestAnimationFrame);
    stillFrameCount = top === element.getBoundingClientRect().top ? stillFrameCount + 1 : 0;
    top = element.getBoundingClientRect().top;
  }
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** Taps the musical as planned from QC 14 to `lastCueOrder`, and lists the controls that needed a scroll. */
async function listScrolledTaps(app, lastCueOrder) {
  test.slow();
  const musical = await importSample('musical.csv');
  await openRunThrough(app, musical);
  await app.tap(/^Start from/);
  await app.tap(/^QC 14\b/, 'radio');
  await app.tap('Start the clock');
  const changes = musical.changes.slice(13, lastCueOrder);
  const exits = uniq(changes.map((change) => change.windowStartSec)).map((timeSec) => ({
    timeSec,
    name: /^Next exit/,
  }));
  const entrances = changes.map((change) => ({
    timeSec: getWindow(change).endSec,
    name: `Entrance ${getChangeName(musical, change)}`,
  }));
  const scrolledNames = [];
  for (const { timeSec, name } of sortBy([...exits, ...entrances], ['timeSec'])) {
    if (!(await app.getControl(name).evaluate(isReachable))) scrolledNames.push(name);
    await tapAtTimes(app, [[timeSec - changes[0].windowStartSec, name]]);
  }
  return scrolledNames;
}

test('QC 14 to QC 32 of the musical, tapped alone, need at most one scroll', async ({ app }) => {
  expect((await listScrolledTaps(app, 32)).length).toBeLessThanOrEqual(1);
});

test('with the later changes that overlap them, they need no scroll', async ({ app }) => {
  expect(await listScrolledTaps(app, 42)).toEqual([]);
});

test('a run carries on after every change has been deleted', async ({ app }) => {
  const production = buildProduction();
  await openRunThrough(app, production);
  await tapAtTimes(app, [
    [0, 'Start the clock'],
    [2, /^Next exit/],
  ]);
  await app.seedProduction({ ...production, changes: [] });
  await tapAtTimes(app, [
    [4, 'Return to the run-through'],
    [5, 'Unplanned change'],
    [35, 'Entrance Unplanned 1'],
  ]);
  await expect(app.getText(/^0:05 for 0:30/)).toBeVisible();
});
