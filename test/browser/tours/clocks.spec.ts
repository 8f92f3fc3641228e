import { buildProduction, setVenue } from '../../support/builders';
import { installDeviceClock, setElapsedTime } from '../clockDriver';
import { describeTour } from './describeTour';

const SHORTEST_PHONE = { width: 320, height: 568 };

function buildProductionWithLanes() {
  const steps = [
    { description: 'Blue dress off', durationSec: 6, by: 'Ana' },
    { description: 'Alice band off', durationSec: 3, by: 'Self', isWithPrevious: true },
    { description: 'Shop coat on, top button only', durationSec: 11, by: 'Ana' },
    { description: 'Work boots on', durationSec: 15, by: 'Ben', isWithPrevious: true },
    { description: 'Check mic', durationSec: 3 },
  ];
  const change = {
    performer: 'Freya',
    dressers: ['Ana', 'Ben'],
    exitArea: 'SL',
    waitSec: 10,
    isUnrehearsed: true,
    steps,
  };
  return setVenue(buildProduction([change], 'Lanes'), {
    stations: { SR: { area: 'SR' } },
    walks: { 'SL|SR': 14 },
  });
}

async function tourAttempts(app, inspectScreen, advanceTime) {
  await app.tapFirst(/Approved$/);
  await app.tap('Rehearse');
  for (const stepSec of [21, 17, 13]) {
    await app.tap('Start a try');
    for (let index = 0; await app.getControl('Step done').isVisible(); index += 1) {
      await advanceTime(stepSec);
      if (stepSec === 13 && index === 1) await inspectScreen('stopwatch');
      await app.tap('Step done');
    }
  }
  await inspectScreen('tries');
}

async function tourRunThrough(app, inspectScreen, advanceTime) {
  await app.tap('Production menu');
  await app.tap('Time a run-through');
  await inspectScreen('run-setup');
  await app.tap('Start the clock');
  for (const name of [/^Next exit/, /^Next exit/, /^Entrance /, /^Skip/, /^Next exit/, 'Unplanned change']) {
    await advanceTime(31);
    await app.tapFirst(name);
  }
  await inspectScreen('run-timer');
  await app.tapFirst(/^Mend or skip/);
  await inspectScreen('run-mark-menu');
  await app.tap('Type the times');
  await inspectScreen('run-mark-times');
  await app.tap('Cancel');
  await advanceTime(20);
  await app.tap('Pause');
  await inspectScreen('run-paused');
  await app.tapFirst(/^Entrance /);
  await inspectScreen('run-paused-tap');
  await app.tap('Resume and keep this tap');
  await app.tap('Finish');
  await inspectScreen('run-review');
}

async function tourLanes(app, inspectScreen, advanceTime) {
  await app.openChange('QC 1');
  await app.tap('Rehearse');
  await inspectScreen('lanes-ready');
  await app.tap('Start a try');
  await advanceTime(4);
  await inspectScreen('lanes');
  await app.tap('Stop');
  await inspectScreen('stop-question');
  await app.tap('Discard');
  await app.tap('Whole change', 'radio');
  await app.tap('Start a try');
  await advanceTime(41);
  await inspectScreen('whole-change');
  await app.tap('Change done');
  await inspectScreen('whole-change-result');
}

describeTour(async (app, inspectScreen) => {
  let elapsedSec = 0;
  const advanceTime = (seconds) => setElapsedTime(app, (elapsedSec += seconds));
  const [{ title }] = await app.readStoredProductions();
  const { width } = app.page.viewportSize();
  // Both clocks have fixed parts above and below a scrolling area, so the shortest phone is their worst case.
  if (width === SHORTEST_PHONE.width) await app.page.setViewportSize(SHORTEST_PHONE);
  await installDeviceClock(app);
  for (const tour of [tourAttempts, tourRunThrough]) {
    await app.reloadAndOpen(title);
    await tour(app, inspectScreen, advanceTime);
  }
  await app.seedProduction(buildProductionWithLanes());
  await tourLanes(app, inspectScreen, advanceTime);
});
