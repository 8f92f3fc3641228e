import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await inspectScreen('changes');
  await app.tapFirst('Production menu');
  await inspectScreen('menu');
  await app.tap('Cancel');
  await app.tapFirst('Reorder');
  await inspectScreen('reorder');
  await app.tap('Back');

  await app.tap('Search');
  await app.getControl('Search changes', 'searchbox').fill('nobody');
  await app.getText('No changes match').waitFor();
  await inspectScreen('no-match');
  await app.tap('Close search');

  await app.tap('Select');
  await app.tapFirst('Select all');
  await inspectScreen('selection');
  await app.tap('Set…');
  await inspectScreen('set-menu');
  await app.tap('Time needed');
  await inspectScreen('set-time');
  await app.tap('Cancel');
  await app.tap('Done');

  await app.tapFirst(/Approved$/);
  await inspectScreen('editor');
  for (const group of ['Cue', 'Window', 'Who', 'Where', 'Dressers']) {
    await app.openGroup(group);
    await inspectScreen(`editor-${group.toLowerCase()}`);
  }
  await app.tap('Takes a turn', 'switch');
  await inspectScreen('editor-turn');
  await app.openGroup('Dressers');
  await app.openField('Step 2 description');
  await inspectScreen('editor-step');
  await app.tap('Who does it');
  await app.tap('Self', 'radio');
  await app.tap('With previous', 'checkbox');
  await inspectScreen('editor-step-owner');
  await app.closeEditor();
  await app.tap('Discard');

  await app.tap('Add change');
  await inspectScreen('new-change');
  await app.tap('Dresses self, turn, sides, section');
  await app.tap('Exit and entrance sides');
  await inspectScreen('new-change-options');
});
