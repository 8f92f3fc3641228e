import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './Button';
import { KeyboardInsetView } from './KeyboardInsetView';
import { acceptTap } from './tapGuard';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** `onDismiss` handles a tap outside the dialog, Android's Back and the screen reader's escape gesture. */
type Props = { title: string; onDismiss?: () => void; buttons?: ReactNode; children?: ReactNode };

export function Dialog({ title, onDismiss, buttons, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onDismiss?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
  useAnnouncement(title);

  return (
    <KeyboardInsetView style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => acceptTap(event) && onDismiss?.()}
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
