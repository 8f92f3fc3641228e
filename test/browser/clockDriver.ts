import { approveAll } from '../support/builders';

const START_MS = Date.parse('2027-01-08T19:30:00Z');

/**
 * Freezes `Date.now` and `performance.now` at values that survive a reload. Playwright's own clock also
 * replaces `Event.timeStamp` with the time of its first read, which the double-tap guard depends on.
 */
export function installDeviceClock(app) {
  return app.page.addInitScript((startMs) => {
    const readMs = (key) => Number(sessionStorage.getItem(key)) * 1000;
    Date.now = () => Math.round(startMs + readMs('elapsedSec') - readMs('setBackSec'));
    performance.now = () => readMs('elapsedSec');
  }, START_MS);
}

export function setElapsedTime(app, elapsedSec) {
  return app.page.evaluate((value) => sessionStorage.setItem('elapsedSec', value), elapsedSec);
}

/** Moves only the wall clock, as the device's settings do. */
export function setWallClockBack(app, setBackSec) {
  return app.page.evaluate((value) => sessionStorage.setItem('setBackSec', value), setBackSec);
}

/** Performs each of `taps`, given as `[elapsedSec, controlName]`. */
export async function tapAtTimes(app, taps) {
  for (const [elapsedSec, name] of taps) {
    await setElapsedTime(app, elapsedSec);
    await app.tap(name);
  }
}

export async function openRunThrough(app, production) {
  await installDeviceClock(app);
  await app.seedProduction(approveAll(production));
  await app.tap('Production menu');
  await app.tap('Time a run-through');
}
