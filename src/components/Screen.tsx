import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../commands/routes';
import { IconButton } from '../ui/Button';
import { KeyboardInsetView } from '../ui/KeyboardInsetView';
import { Column, Row, useGutter } from '../ui/layout';
import { MessageHost } from '../ui/MessageSlot';
import { useIsWide } from '../ui/SplitView';
import { Text } from '../ui/Text';
import { ColorSchemeContext, createStyleHook, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '../ui/theme';
import { NotSavedBanner } from './NotSavedBanner';

const MAX_LARGE_TITLE_LENGTH = 20;

type Props = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shown with the toast, where it neither covers nor moves a control. */
  banners?: ReactNode;
  isRoot?: boolean;
  children: ReactNode;
};

/** The frame of every screen. Its last child should be a Footer or the tab bar, which pad the bottom inset. */
export function Screen({ title, subtitle, actions, banners, isRoot, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const isWide = useIsWide();
  const navigation = useRootNavigation();
  const colorScheme = useContext(ColorSchemeContext);
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <KeyboardInsetView
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Row
        gap="none"
        style={[
          styles.header,
          isWide && styles.wideHeader,
          isRoot && { paddingHorizontal: gutter - SPACE.md },
        ]}
      >
        {!isRoot && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
        <Column grows gap="none" style={isRoot && styles.rootTitle}>
          <Text
            role="heading"
            variant={isRoot ? 'display' : titleVariant}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      <MessageHost
        banner={
          <>
            {banners}
            <NotSavedBanner />
          </>
        }
      >
        {children}
      </MessageHost>
    </KeyboardInsetView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, paddingHorizontal: SPACE.xs },
  wideHeader: { minHeight: MIN_TARGET_SIZE },
  rootTitle: { paddingLeft: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
}));
