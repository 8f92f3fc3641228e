import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyleHook, SPACE } from './theme';
import { Touchable } from './Touchable';

/** The whole row is the switch, because the platform switch alone is under 44 points tall. */
export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text grows>{label}</Text>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.track,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.muted },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
