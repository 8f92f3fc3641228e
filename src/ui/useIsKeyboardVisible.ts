import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(notify: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
