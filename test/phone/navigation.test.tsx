import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

test('no screen goes back on a swipe that starts away from the edge', async () => {
  await launchApp(buildSmallShow());
  await pressControl('Run Sheet', 'tab');
  await pressControl('Wings view');
  // From iOS 26, react-native-screens treats an unset prop as true.
  const isEnabledByScreen = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(({ props }) => props.fullScreenSwipeEnabled ?? true);
  expect(isEnabledByScreen).toEqual([false, false, false]);
});
