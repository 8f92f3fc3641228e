import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tap('Shift times');
  await app.tap('Shift');
  await inspectScreen('shift-invalid');
  await app.tap(/^First cue after/);
  await inspectScreen('picker');
  await app.tap('Cancel');
  await app.fillField('Time to add', '2:00');
  await inspectScreen('shift-add');
  await app.tap('Cut time', 'radio');
  const [firstExitText] = (await app.getControl(/^First cue after/).innerText()).match(/\d+(:\d\d)+/);
  await app.tap('At a clock time', 'radio');
  await app.fillField('Cut begins at', firstExitText);
  await app.fillField('Time to cut', '19:30');
  await app.tap('Delete', 'radio');
  await inspectScreen('shift-cut');
  await app.page.mouse.wheel(0, 2000);
  await inspectScreen('shift-cut-end');
  await app.tap('Keep untimed', 'radio');
  await app.tap(/^Shift \d/);
  await inspectScreen('reapproval');
  await app.tap('Leave in draft');
  await inspectScreen('toast');
});
