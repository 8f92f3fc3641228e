import type { ReactElement } from 'react';
import { IconButton } from './Button';
import { MessageSlot } from './MessageSlot';
import { createStyleHook, SPACE } from './theme';

const SIZE = 52;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + SPACE.xl;

/** Must be the last child of the column that holds the list. Messages appear beside it, and it stays still. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <MessageSlot position="actions" endInset={SIZE + SPACE.lg} />
      <IconButton label={label} icon="add" color="onAccent" onPress={onPress} style={styles.button} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    end: SPACE.lg,
    bottom: SPACE.sm,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: colors.accentFill,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
}));
