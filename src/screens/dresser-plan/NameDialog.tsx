import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { findRecordByName } from '../../production/records';
import { recordSchemas, type NamedRecord } from '../../production/schema';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';

/** The names of `unavailablePeople` are refused. */
type Props = {
  type: 'dresser' | 'performer';
  unavailablePeople: readonly NamedRecord[];
  onClose: (name?: string) => void;
};

/** Asks for the name of a new person without saving them, so that they can go into tonight's copy alone. */
export function NameDialog({ type, unavailablePeople, onClose }: Props): ReactElement {
  const schema = v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      recordSchemas[type].entries.name,
      v.check((name) => !findRecordByName(unavailablePeople, name), 'They are out, or covering already'),
    ),
  });
  const form = useForm({ defaultValues: { name: '' }, resolver: valibotResolver(schema) });
  const submitName = form.handleSubmit(({ name }) => onClose(name));
  return (
    <FormDialog
      title={`New ${type}`}
      form={form}
      onCancel={onClose}
      buttons={<Button grows variant="primary" label="Save" onPress={() => submitName()} />}
    >
      <FormTextField
        name="name"
        label="Name"
        autoFocus
        autoCorrect={false}
        onSubmitEditing={() => submitName()}
      />
    </FormDialog>
  );
}
