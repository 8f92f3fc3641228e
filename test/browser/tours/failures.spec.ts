import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tap('Shift times');
  await app.fillField('Time to add', '0:01');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  await app.tap(/^Shift \d/);
  await app.tap('Leave in draft');
  await app.getControl('Retry').waitFor();
  await inspectScreen('not-saved');

  await app.tap('Shift times');
  await inspectScreen('not-saved-above-footer');
  await app.page.evaluate(() => {
    // React logs the error that a boundary catches.
    console.error = () => {};
    // A picker normalizes its search text while it renders.
    Reflect.deleteProperty(String.prototype, 'normalize');
  });
  await app.tap(/^First cue after/);
  await app.getControl('Go back').waitFor();
  await inspectScreen('error');
});
