import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-height view whose content ends above the keyboard. The keyboard covers only the bottom safe-area inset.
 * React Native's own KeyboardAvoidingView misses a keyboard that is already open when it mounts on Android.
 */
export function KeyboardInsetView(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}
