import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { joinParts } from '../../format/text';
import { Text } from '../../ui/Text';
import { createStyleHook, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** With less room than this for the name, as under large text, the controls move to a second line. */
const MIN_NAME_WIDTH = 130;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        label={label ?? joinParts([title, detail], ', ')}
        onPress={onPress}
        style={[styles.main, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        <View style={styles.names}>
          <Text variant="input">{title}</Text>
          {detail !== '' && (
            <Text variant="caption" color="muted" numberOfLines={2}>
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  names: { flex: 1 },
}));
