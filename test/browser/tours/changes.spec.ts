import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await inspectScreen('changes');
  await app.tapFirst('Production menu');
  await inspectScreen('menu');
  await app.tap('Cancel');
  await app.tapFirst('Reorder');
  await inspectScreen('reorder');
  await app.tap('Back');
  await app.tap('Select');
  await app.tapFirst('Select all');
  await inspectScreen('selection');
  await app.tap('Done');

  await app.tapFirst(/Approved$/);
  await inspectScreen('editor');
  await app.getField('Notes').scrollIntoViewIfNeeded();
  await inspectScreen('editor-steps');
});
