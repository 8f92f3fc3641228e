import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../format/text';
import { Text } from '../../ui/Text';
import { createStyleHook, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** `value` is shown at the end of the tappable part, and `children` are further controls after it. */
type Props = {
  title: string;
  detail: string;
  value?: ReactNode;
  label?: string;
  isSelected?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

/** One full-width row of a Setup list. */
export function SetupRow({
  title,
  detail,
  value,
  label,
  isSelected,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable label={label ?? joinParts([title, detail], ', ')} onPress={onPress} style={styles.main}>
        <View style={styles.names}>
          <Text variant="input">{title}</Text>
          {detail !== '' && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {value}
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  names: { flex: 1 },
}));
