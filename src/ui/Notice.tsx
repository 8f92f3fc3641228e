import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, TONE_COLORS, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

/** With `isAlert`, a screen reader speaks `text` as soon as it appears. */
type Props = { text: string; tone: Tone; isAlert?: boolean };

export function Notice({ text, tone, isAlert }: Props): ReactElement {
  const colors = useColors();
  useAnnouncement(isAlert ? text : undefined);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={TONE_ICONS[tone]} color={foreground} size={18} />
      <Text color={foreground}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
});
