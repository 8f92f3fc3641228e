import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

const VIEWPORT_PATTERN = /^\d+:\d\d to \d+:\d\d$/;

beforeEach(async () => {
  await launchApp(buildSmallShow());
  await pressControl(/^Conflicts/, 'tab');
  await pressControl(/^(Full-screen t|T)imeline$/);
  await pressControl('Next problem');
});

/** As in Yoga, a view inherits `direction`, and the root takes it from the locale. */
function resolveDirection(element, localeDirection) {
  if (!element) return localeDirection;
  const ownDirection = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.direction;
  return ownDirection || resolveDirection(element.parent, localeDirection);
}

const getViewportText = () => screen.getByText(VIEWPORT_PATTERN).props.children;

test('a block opens its change', async () => {
  await pressControl(/^LX 41/, 'link');
  expect(await screen.findByRole('heading', { name: /^LX 41/ })).toBeOnTheScreen();
});

test('in a right-to-left locale, ticks, blocks and arrows run left to right like the SVG bars', () => {
  const elements = [
    screen.getByText('45:00', { includeHiddenElements: true }),
    screen.getByRole('link', { name: /^LX 41/ }),
    screen.getByRole('button', { name: 'Earlier' }),
  ];
  expect(elements.map((element) => resolveDirection(element, 'rtl'))).toEqual(['ltr', 'ltr', 'ltr']);
});

test('a drag is committed on release, not while it moves', async () => {
  const initialText = getViewportText();
  const pan = createGestureController('timeline-pan');
  await act(async () => {
    pan.begin();
    pan.activate();
    pan.update({ translationX: 200 });
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(getViewportText()).toBe(initialText);
  await act(async () => pan.end());
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(getViewportText()).not.toBe(initialText);
});
