import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  useKeyboardState,
  useWindowDimensions,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Leaves room for an error message or suggestions below the caret. */
export const CARET_MARGIN = 56;

type Instance = KeyboardAwareScrollViewRef | null;

/**
 * A scroll view that keeps the caret above the keyboard and above any footer between the two.
 * It must be inside a KeyboardInsetView, as it is in every screen and dialog.
 */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<Instance> }): ReactElement {
  const scrollRef = useRef<Instance>(null);
  useImperativeHandle<Instance, Instance>(ref, () => scrollRef.current);
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  /** Null until the keyboard has settled, because this view moves and shrinks with it. */
  const [footerHeight, setFooterHeight] = useState<number | null>(null);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', (keyboard) =>
        scrollRef.current?.measureInWindow((_left, top, _width, height) =>
          setFooterHeight(Math.max(0, windowHeight - keyboard.height - top - height)),
        ),
      ),
      KeyboardEvents.addListener('keyboardWillHide', () => setFooterHeight(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [windowHeight]);

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      enabled={footerHeight !== null}
      bottomOffset={footerHeight === null ? 0 : footerHeight + CARET_MARGIN}
      // Cancels the library's content inset, because KeyboardInsetView has already made that room.
      extraKeyboardSpace={-keyboardHeight}
      disableScrollOnKeyboardHide
    />
  );
}
