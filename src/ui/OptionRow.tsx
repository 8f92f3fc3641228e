import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { SPACE, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { detail?: string; icon?: IconName; color?: ColorName; isHeading?: boolean };

export function OptionRow({ label, detail, icon, color, isHeading, style, ...props }: Props): ReactElement {
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} {...props} style={[styles.row, style]}>
      {icon && <Icon name={icon} color={color} size={24} />}
      <Column grows gap="none">
        <Text variant={isHeading ? 'heading' : 'input'} color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function getCheckboxIcon(isChecked: boolean): IconName {
  return isChecked ? 'checkbox' : 'square-outline';
}

export function CheckboxRow({ isChecked, ...props }: Props & { isChecked: boolean }): ReactElement {
  return <OptionRow role="checkbox" aria-checked={isChecked} icon={getCheckboxIcon(isChecked)} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 48, paddingVertical: 6 },
});
