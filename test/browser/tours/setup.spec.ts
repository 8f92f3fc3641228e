import { addRecords, buildProduction, setVenue } from '../../support/builders';
import { describeTour } from './describeTour';

/** On a tablet a row is selected first, and edited from the pane beside the list. */
async function editRecord(app, name) {
  await app.tap(name);
  if (await app.getControl('Edit').isVisible()) await app.tap('Edit');
}

describeTour(async (app, inspectScreen) => {
  await app.openTab('Setup');
  await inspectScreen('performers');
  await app.tap('Looks', 'radio');
  await inspectScreen('looks');
  await app.tap('Add look');
  await inspectScreen('new-look');
  await app.tap('Cancel');
  await app.tap('Paste names');
  await inspectScreen('paste-names');
  await app.tap('Cancel');

  const changes = [{ exitArea: 'SL', dressers: ['Zoe'] }, { dressers: ['Zoë'] }];
  const venue = setVenue(buildProduction(changes, 'Venue'), { stations: { SR: { area: 'Prompt side' } } });
  await app.seedProduction(addRecords(venue, 'dresser', 'Sam'));
  await app.openTab('Setup');
  await app.tap('Stations', 'radio');
  await inspectScreen('stations');
  await editRecord(app, 'SR, Prompt side');
  await inspectScreen('edit-station');
  await app.tap('Cancel');
  await app.tap(/^SL to Prompt side/);
  await app.fillField('Seconds to walk', '50');
  await inspectScreen('walk');
  await app.tap('Save');
  await app.getControl('Save anyway').waitFor();
  await inspectScreen('new-problems');
  await app.tap('Save anyway');

  await app.tap('Dressers', 'radio');
  await app.tap('Sam');
  await inspectScreen('dresser');
  await app.tap('Mark out');
  await inspectScreen('dressers');
  await app.tap(/^Are Zoe and Zoë the same/);
  await inspectScreen('merge');
});
