import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { productionFormSchema } from '../../edits/forms';
import type { ProductionDetails } from '../../edits/productions';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';

/** Without `details`, the dialog creates a production. */
type Props = { details?: ProductionDetails; onClose: (details?: ProductionDetails) => void };

export function ProductionDialog({ details, onClose }: Props): ReactElement {
  const form = useForm({
    defaultValues: details ?? { title: '', venue: '' },
    resolver: valibotResolver(productionFormSchema),
  });
  const submitForm = (): Promise<void> => form.handleSubmit((values) => onClose(values))();
  return (
    <FormDialog
      title={details ? 'Rename production' : 'New production'}
      form={form}
      onCancel={onClose}
      buttons={<Button grows variant="primary" label={details ? 'Save' : 'Create'} onPress={submitForm} />}
    >
      <FormTextField
        name="title"
        label="Title"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        name="venue"
        label="Venue (optional)"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
