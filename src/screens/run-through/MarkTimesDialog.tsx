import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import {
  createMarkTimesFormValues,
  markTimesFormSchema,
  type TypedMarkTimes,
} from '../../rehearsal/markTimesForm';
import type { ChangeMarks } from '../../rehearsal/runMarks';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';

type Props = { title: string; marks: ChangeMarks | undefined; onClose: (times?: TypedMarkTimes) => void };

export function MarkTimesDialog({ title, marks, onClose }: Props): ReactElement {
  const form = useForm({
    defaultValues: createMarkTimesFormValues(marks),
    resolver: valibotResolver(markTimesFormSchema, undefined, { raw: true }),
  });
  const submitForm = (): Promise<void> =>
    form.handleSubmit((values) => onClose(v.parse(markTimesFormSchema, values)))();
  return (
    <FormDialog
      title={title}
      form={form}
      onCancel={onClose}
      buttons={<Button grows variant="primary" label="Save" onPress={submitForm} />}
    >
      <FormTextField isClock name="exitSec" label="Exit" onSubmitEditing={submitForm} />
      <FormTextField isClock name="entranceSec" label="Entrance" onSubmitEditing={submitForm} />
      <Text variant="caption" color="muted">
        Times on the show clock. Clear one to take that tap back.
      </Text>
    </FormDialog>
  );
}
