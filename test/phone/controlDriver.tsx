import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <NavigationContainer>{children}</NavigationContainer>
    </GestureHandlerRootView>
  );
}

/** Renders shared controls without the app, and waits for the icon font. */
export async function renderControls(element) {
  render(element, { wrapper: Providers });
  await act(async () => {});
}

/** Sends `element` the responder events of one touch, so that React Native's own Pressability makes the press. */
export function sendTouch(element, { startMs, durationMs = 60, x = 100, y = 100 }) {
  const createEvent = (timestamp) => ({
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { timestamp, pageX: x, pageY: y, touches: [], changedTouches: [] },
  });
  return act(async () => {
    element.props.onResponderGrant(createEvent(startMs));
    element.props.onResponderRelease(createEvent(startMs + durationMs));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
