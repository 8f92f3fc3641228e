import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './Button';
import { KeyboardInsetView } from './KeyboardInsetView';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

/** `onDismiss` handles a tap outside the dialog, Android's Back and the screen reader's escape gesture. */
type Props = { title: string; onDismiss?: () => void; buttons?: ReactNode; children?: ReactNode };

export function Dialog({ title, onDismiss, buttons, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onDismiss);
  useAnnouncement(title);

  return (
    <KeyboardInsetView style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
      <Touchable
        aria-hidden
        label="Close"
        tabIndex={-1}
        onPress={() => onDismiss?.()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onDismiss?.()}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <View style={styles.section}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        </View>
        {children}
        {buttons ? (
          <View style={styles.section}>
            <ButtonRow>{buttons}</ButtonRow>
          </View>
        ) : null}
      </View>
    </KeyboardInsetView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    gap: SPACE.sm,
    paddingTop: 20,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  section: { paddingHorizontal: SPACE.lg },
}));
