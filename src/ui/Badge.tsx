import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, TONE_COLORS, useColors, type Tone } from './theme';

export function Badge({
  text,
  tone,
  isLarge,
}: {
  text: string;
  tone: Tone;
  isLarge?: boolean;
}): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Text
      variant={isLarge ? 'heading' : 'badge'}
      color={foreground}
      style={[styles.badge, isLarge && styles.large, { backgroundColor: useColors()[background] }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  large: { paddingHorizontal: 10, paddingVertical: SPACE.xs },
});
