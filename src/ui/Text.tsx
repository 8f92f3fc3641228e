import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { createStyleHook, MAX_BAR_FONT_SCALE, TYPOGRAPHY, type ColorName } from './theme';

type Variant = keyof typeof TYPOGRAPHY;
type Props = TextProps & { variant?: Variant; color?: ColorName; isCentered?: boolean; grows?: boolean };

/** `clock` and `display` are large already, and `small` is used only in bars and charts. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  clock: 1,
  display: MAX_BAR_FONT_SCALE,
  small: MAX_BAR_FONT_SCALE,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  grows,
  style,
  ...props
}: Props): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        colorStyles[color],
        isCentered && styles.centered,
        grows && styles.growing,
        style,
      ]}
    />
  );
}

const useColorStyles = createStyleHook((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  growing: { flex: 1 },
});
