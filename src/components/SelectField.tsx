import type { ReactElement } from 'react';
import { joinParts } from '../format/text';
import { Field, type FieldProps } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyleHook, RADIUS, SPACE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { PickerOption } from './PickerDialog';
import { usePicker } from './usePicker';

type Props = FieldProps & {
  options: PickerOption[];
  value: string;
  /** Shows the chosen option's detail too, for labels that are not unique. */
  showsDetail?: boolean;
  onChange: (id: string) => void;
};

export function SelectField({ options, value, showsDetail, onChange, ...fieldProps }: Props): ReactElement {
  const styles = useStyles();
  const picker = usePicker();
  const selected = options.find((option) => option.id === value);
  const valueText = selected ? joinParts([selected.label, showsDetail && selected.detail]) : 'Choose';

  async function pickValue(): Promise<void> {
    const id = await picker.pickOption({ title: fieldProps.label, options, selectedIds: [value] });
    if (id !== undefined) onChange(id);
  }

  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}: ${valueText}`} onPress={pickValue} style={styles.control}>
        <Text grows variant="input">
          {valueText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
