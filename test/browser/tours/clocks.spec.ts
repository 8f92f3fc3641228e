import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tapFirst(/Approved$/);
  await app.tap('Rehearse');
  let nowMs = Date.now();
  await app.page.clock.setFixedTime(nowMs);
  for (const stepMs of [21_000, 17_000, 13_000]) {
    await app.tap('Start a try');
    for (let index = 0; await app.getControl('Step done').isVisible(); index += 1) {
      await app.page.clock.setFixedTime((nowMs += stepMs));
      if (stepMs === 13_000 && index === 1) await inspectScreen('stopwatch');
      await app.tap('Step done');
    }
  }
  await inspectScreen('tries');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Production menu');
  await app.tap('Time a run-through');
  await inspectScreen('run-setup');
  await app.tap('Start the clock');
  await app.tapFirst(/^Exit /);
  await app.page.clock.setFixedTime(nowMs + 31_000);
  await inspectScreen('run-timer');
  await app.tapFirst(/^Entrance /);
  await app.tapFirst('Finish');
  await inspectScreen('run-review');
  await app.tap('Back');
});
