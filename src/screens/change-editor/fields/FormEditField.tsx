import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ChangeFormValues, FormEdit } from '../../../edits/change-form/formValues';
import { ClockField } from '../../../ui/ClockField';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useChangeForm } from '../formContext';

type Props = TextFieldProps & {
  name: 'cueOrder' | 'section' | 'windowStartSec';
  createEdit: (text: string) => FormEdit;
};

/** A text field whose edits also affect other fields. */
export function FormEditField({ name, createEdit, ...props }: Props): ReactElement {
  const { editForm } = useChangeForm();
  const {
    field: { ref, value },
    fieldState,
  } = useController<ChangeFormValues, typeof name>({ name });
  const Component = name === 'windowStartSec' ? ClockField : TextField;
  return (
    <Component
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => editForm(createEdit(text))}
      error={fieldState.error?.message}
    />
  );
}
