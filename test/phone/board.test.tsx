import { screen } from '@testing-library/react-native';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

test('the timeline moves to a conflict and opens its change', async () => {
  await launchApp(buildSmallShow());
  await pressControl(/^Conflicts/, 'tab');
  await pressControl('Next problem');
  await pressControl(/^LX 41/, 'link');
  expect(await screen.findByDisplayValue('44:45')).toBeOnTheScreen();
});

test('a dresser search shows progress and can be cancelled', async () => {
  await launchApp(buildSmallShow());
  await pressControl(/^Conflicts/, 'tab');
  await pressControl('Fix dresser conflicts');
  expect(screen.getByText('Looking for the best plan: 0%')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(await screen.findByText('20 s overlap')).toBeOnTheScreen();
});
