import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, TONE_COLORS, useColors, type Tone } from './theme';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

export function Notice({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon name={TONE_ICONS[tone]} color={foreground} size={18} />
      <Text color={foreground}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
});
