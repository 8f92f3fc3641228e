import { screen } from '@testing-library/react-native';
import { buildProduction, setVenue } from '../support/builders';
import { launchApp, pressControl, typeText } from './phoneDriver';

async function saveWalk(text) {
  await launchApp(setVenue(buildProduction([{ exitArea: 'Left' }]), { stations: { SR: { area: 'Right' } } }));
  await pressControl(/^Setup/, 'tab');
  await pressControl('Stations', 'radio');
  await pressControl(/^Left to Right/);
  await typeText('Seconds to walk', text);
  await pressControl('Save');
}

test('a walk that causes no problem is saved without a question', async () => {
  await saveWalk('14');
  expect(await screen.findByText('14 s')).toBeOnTheScreen();
});

test('a walk that is not a number of seconds is rejected inline', async () => {
  await saveWalk('far');
  expect(await screen.findByText('Use 0 to 3,600 seconds')).toBeOnTheScreen();
});
