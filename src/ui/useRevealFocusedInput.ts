import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ViewInstance } from 'react-native';

/** Leaves room for an error message or suggestions below the input. */
const BOTTOM_MARGIN = 56;

/**
 * Calls `scrollBy` when the keyboard has shrunk a scroll view so that its focused input is hidden.
 * Returns the props of a view that has the bounds of the scroll view.
 */
export function useRevealFocusedInput(scrollBy: (distance: number) => void): {
  ref: RefObject<ViewInstance | null>;
  onLayout: () => void;
} {
  const viewportRef = useRef<ViewInstance>(null);

  function revealInput(): void {
    if (!Keyboard.isVisible()) return;
    viewportRef.current?.measureInWindow((_left, viewportTop, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_inputLeft, inputTop, _inputWidth, inputHeight) => {
          const hiddenHeight = inputTop + inputHeight + BOTTOM_MARGIN - (viewportTop + viewportHeight);
          if (hiddenHeight > 0) scrollBy(Math.min(hiddenHeight, inputTop - viewportTop));
        },
      );
    });
  }

  // The viewport shrinks before keyboardDidShow on iOS and after it on Android, so both trigger a check.
  const handleKeyboardShown = useEffectEvent(revealInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);
  return { ref: viewportRef, onLayout: revealInput };
}
