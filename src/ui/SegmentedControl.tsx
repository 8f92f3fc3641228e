import type { ReactElement } from 'react';
import { Row } from './layout';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps gap="none" role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(labelsByValue) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          label={labelsByValue[option]}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="label" color={option === value ? 'onAccent' : 'text'}>
            {labelsByValue[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control - 1,
  },
  selected: { backgroundColor: colors.accentFill },
}));
