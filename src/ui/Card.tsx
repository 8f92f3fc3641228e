import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, RADIUS, SPACE } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.card, props['aria-checked'] === true && styles.checked, style]} />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent },
}));
