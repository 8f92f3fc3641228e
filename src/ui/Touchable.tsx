import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

export type TouchableProps = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a label, a minimum size and pressed feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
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
