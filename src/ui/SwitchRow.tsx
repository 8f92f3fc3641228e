import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { SPACE, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'label' | 'disabled' | 'style'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row takes the touch, because the platform's switch is under 44 points tall and has no tap guard. */
export function SwitchRow({ value, onChange, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Text grows>{props.label}</Text>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.onAccent}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  indicator: { pointerEvents: 'none' },
});
