import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.openTab('Setup');
  await app.tap('Looks', 'radio');
  await inspectScreen('setup');
  await app.tapFirst('Add look');
  await inspectScreen('record');
  await app.tap('Cancel');
  await app.tapFirst('Paste names');
  await inspectScreen('paste-names');
  await app.tap('Cancel');
});
