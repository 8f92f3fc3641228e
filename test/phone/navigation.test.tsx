import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { ConflictsTab } from '../../src/screens/conflicts/ConflictsTab';
import { PRELOAD_DELAY_MS } from '../../src/screens/home/usePreloadedTabs';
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

test.each([
  ['a phone stays upright', { width: 844, height: 390 }, 'portrait_up'],
  ['a tablet rotates', { width: 820, height: 1180 }, undefined],
])('%s', async (_name, size, expectedOrientation) => {
  Dimensions.set({ window: Dimensions.get('window'), screen: { ...Dimensions.get('screen'), ...size } });
  await launchApp(buildSmallShow());
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.screenOrientation).toBe(
    expectedOrientation,
  );
});

test('the other tabs are mounted in the background after a production opens', async () => {
  await launchApp(buildSmallShow());
  expect(screen.UNSAFE_queryByType(ConflictsTab)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(PRELOAD_DELAY_MS));
  expect(screen.UNSAFE_queryByType(ConflictsTab)).not.toBeNull();
  expect(screen.getByRole('tab', { name: 'Changes' })).toBeSelected();
});
