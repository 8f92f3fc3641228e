import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ClockField } from './ClockField';
import { TextField, type TextFieldProps } from './TextField';

/** A text field bound to `name` in the enclosing FormProvider. A keystroke re-renders only this field. */
export function FormTextField({
  name,
  isClock,
  ...props
}: TextFieldProps & { name: string; isClock?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const Component = isClock ? ClockField : TextField;
  return (
    <Component {...props} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
