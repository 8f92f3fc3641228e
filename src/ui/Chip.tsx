import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useGutter } from './layout';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACE } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** With `isSelected` the chip is an option (a radio unless `role` says otherwise); without it, a button. */
type Props = TouchableProps & { isSelected?: boolean; icon?: IconName; warning?: string };

export function Chip({ label, isSelected, icon, warning, ...props }: Props): ReactElement {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const unselectedColor = isOption ? 'text' : 'accent';
  const color = isSelected ? 'onAccent' : unselectedColor;
  const iconName = isSelected && props.role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      label={warning ? `${label}, ${warning}` : label}
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, !isOption && styles.action, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} color={color} size={16} />}
        <Text variant="chip" color={color}>
          {label}
          {warning ? (
            <Text variant="label" color={isSelected ? 'onAccent' : 'danger'}>
              {' '}
              · {warning}
            </Text>
          ) : null}
        </Text>
      </View>
    </Touchable>
  );
}

/** A full-width line of chips that scrolls horizontally. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={useStyles().bar}
      contentContainerStyle={{ gap: 6, paddingHorizontal: useGutter() }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 34,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  bar: { flexGrow: 0, flexShrink: 0 },
}));
