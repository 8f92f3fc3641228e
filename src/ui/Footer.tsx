import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, useGutter } from './layout';
import { MessageSlot } from './MessageSlot';
import { createStyleHook, SPACE } from './theme';

/** The bottom of a screen: its messages, the main actions if any, and the safe-area inset. */
export function Footer({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <>
      <MessageSlot position="actions" />
      {children ? (
        <Column style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: bottom + SPACE.md }]}>
          {children}
        </Column>
      ) : (
        <View style={{ height: bottom }} />
      )}
    </>
  );
}

/** The main actions of a tab, directly above the tab bar. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  return (
    <>
      <MessageSlot position="actions" />
      <Column style={[styles.footer, { paddingHorizontal: gutter }]}>{children}</Column>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
