import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardContext,
} from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ClockField } from '../../src/ui/ClockField';
import { Dialog } from '../../src/ui/Dialog';
import { CARET_MARGIN, FormScrollView } from '../../src/ui/FormScrollView';
import { Input, WrappingInput } from '../../src/ui/TextField';
import { renderControls } from './controlDriver';

// These tests run the library's own JavaScript, so only its native module is replaced.
jest.mock('react-native-keyboard-controller', () => {
  jest.requireActual('react-native').NativeModules.KeyboardController = {
    getConstants: () => ({ keyboardBorderRadius: 0 }),
    viewPositionInWindow: async () => ({ x: 0, y: 0 }),
    ...Object.fromEntries(
      ['addListener', 'removeListeners', 'preload', 'setInputMode', 'setDefaultMode'].map((name) => [
        name,
        jest.fn(),
      ]),
    ),
  };
  return jest.requireActual('react-native-keyboard-controller');
});

const KEYBOARD_HEIGHT = 300;
const WINDOW = Dimensions.get('window');

function emitKeyboardEvent(name, height) {
  return act(async () => DeviceEventEmitter.emit(`KeyboardController::${name}`, { height }));
}

// The library logs that the test renderer's views have no native tags.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a dialog that opens while the keyboard is up sits above it', async () => {
  const captureKeyboard = jest.fn();
  const KeyboardProbe = () => captureKeyboard(useKeyboardContext().reanimated);
  await renderControls(
    <KeyboardProvider>
      <KeyboardProbe />
    </KeyboardProvider>,
  );
  const [keyboard] = captureKeyboard.mock.lastCall;
  keyboard.height.set(-KEYBOARD_HEIGHT);
  keyboard.progress.set(1);

  screen.rerender(
    <KeyboardProvider>
      <Dialog title="New dresser" />
    </KeyboardProvider>,
  );
  const [view] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } } });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(getAnimatedStyle(view).paddingBottom).toBe(KEYBOARD_HEIGHT);
});

describe('a FormScrollView above a footer', () => {
  const FOOTER_HEIGHT = 120;
  const getScrollProps = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props;

  beforeEach(async () => {
    const ref = createRef();
    await renderControls(
      <KeyboardProvider>
        <FormScrollView ref={ref} />
      </KeyboardProvider>,
    );
    const viewportHeight = WINDOW.height - KEYBOARD_HEIGHT - FOOTER_HEIGHT;
    ref.current.measureInWindow = (report) => report(0, 0, WINDOW.width, viewportHeight);
    await emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);
  });

  test('does not scroll while it is still moving with the keyboard', () => {
    expect(getScrollProps().enabled).toBe(false);
  });

  test('keeps the caret above the footer once the keyboard is up', async () => {
    await emitKeyboardEvent('keyboardDidShow', KEYBOARD_HEIGHT);
    expect(getScrollProps()).toMatchObject({ enabled: true, bottomOffset: FOOTER_HEIGHT + CARET_MARGIN });
  });

  test('adds no second inset for the keyboard', () => {
    expect(getScrollProps().extraKeyboardSpace).toBe(-KEYBOARD_HEIGHT);
  });
});

test('a number pad has the return key hint from which iOS builds a Done bar', async () => {
  await renderControls(<ClockField label="Window start" />);
  expect(screen.getByLabelText('Window start').props).toMatchObject({
    inputMode: 'numeric',
    enterKeyHint: 'done',
  });
});

test('a tap on an input with selectTextOnFocus selects its text', async () => {
  const ref = createRef();
  await renderControls(<Input ref={ref} label="Seconds" value="120" selectTextOnFocus />);
  const input = screen.getByLabelText('Seconds');
  // On a tap, ReactEditText.kt honors the prop, and RCTTextInputComponentView.mm only emits the focus event.
  let selection = Platform.OS === 'android' && input.props.selectTextOnFocus ? [0, 3] : [3, 3];
  ref.current.setSelection = (...range) => (selection = range);
  fireEvent(input, 'focus');
  expect(selection).toEqual([0, 3]);
});

test('line breaks pasted into a WrappingInput become spaces', async () => {
  const onChangeText = jest.fn();
  await renderControls(<WrappingInput label="Step" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Step'), 'Wig off\r\nHat on');
  expect(onChangeText).toHaveBeenCalledWith('Wig off Hat on');
});
