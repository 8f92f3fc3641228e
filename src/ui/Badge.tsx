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
      variant={isLarge ? 'heading' : 'label'}
      color={foreground}
      style={[styles.badge, { backgroundColor: useColors()[background] }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
