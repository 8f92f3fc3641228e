import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, useGutter } from '../ui/layout';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE, TONE_COLORS, useColors } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';

/** `children` are its buttons. */
type Props = { tone: 'warning' | 'danger'; title: string; message: string; children: ReactNode };

/** A full-width message about stored data. It does not scroll, so its text scales like a bar's. */
export function StorageBanner({ tone, title, message, children }: Props): ReactElement {
  const colors = useColors();
  const gutter = useGutter();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Column
      role="alert"
      gap="xs"
      style={[styles.banner, { paddingHorizontal: gutter, backgroundColor: colors[background] }]}
    >
      <Row>
        <Text grows variant="heading" color={foreground} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {children}
      </Row>
      <Text variant="caption" color={foreground} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
