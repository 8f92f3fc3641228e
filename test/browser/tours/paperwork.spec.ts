import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.openTab('Run Sheet');
  await inspectScreen('run-sheet');
  await app.tapFirst('Export');
  await inspectScreen('export');
  await app.tap('Back');
  await app.tapFirst('Wings view');
  await inspectScreen('wings');
  await app.tap('Back');
});
