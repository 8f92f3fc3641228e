import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tap('Shift times');
  await app.tapFirst(/^From cue/);
  await inspectScreen('picker');
  await app.tap('Cancel');
  await app.fillField('Shift by', '2:00');
  await inspectScreen('shift');
  await app.tapFirst(/^Shift \d/);
  await inspectScreen('reapproval');
  await app.tap('Cancel');
  await app.tap('Back');
});
