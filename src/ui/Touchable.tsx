import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { acceptTap, getEventTimeMs } from './tapGuard';
import { MIN_TARGET_SIZE } from './theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Lets quick taps repeat, as on Next, zoom and undo. */
  isRepeatable?: boolean;
};

/** The base of every control: a role, a label, a minimum size, pressed feedback and the double-tap guard. */
export function Touchable({
  label,
  style,
  isRepeatable,
  onPress,
  onPressIn,
  ...props
}: TouchableProps): ReactElement {
  const startMsRef = useRef<number>(undefined);
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPressIn={(event) => {
        startMsRef.current = getEventTimeMs(event);
        onPressIn?.(event);
      }}
      onPress={(event) => acceptTap(event, isRepeatable, startMsRef.current) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
