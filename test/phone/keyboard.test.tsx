import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useRevealFocusedInput } from '../../src/ui/useRevealFocusedInput';

const createView = (top, height) => ({ measureInWindow: (report) => report(0, top, 320, height) });

test.each([
  ['scrolls to an input below the shrunken viewport', 500, [[200]]],
  ['leaves a visible input where it is', 200, []],
])('an open keyboard %s', (_, inputTop, expectedCalls) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  TextInput.State = { currentlyFocusedInput: () => createView(inputTop, 44) };
  const scrollBy = jest.fn();
  const { result } = renderHook(() => useRevealFocusedInput(scrollBy));
  result.current.ref.current = createView(100, 300);
  result.current.onLayout();
  expect(scrollBy.mock.calls).toEqual(expectedCalls);
});
