import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { previewEdit, type Edit } from '../../edits/edit';
import { addRecordsFromText } from '../../edits/recordResolver';
import { formatCount } from '../../format/text';
import { getRecords } from '../../production/records';
import { recordSchemas, type RecordType } from '../../production/schema';
import { selectProduction } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';
import { PerformerField } from './PerformerField';

export function PasteNamesDialog({
  type,
  performerId,
  onClose,
}: {
  type: RecordType;
  performerId: string;
  onClose: () => void;
}): ReactElement {
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const schema = v.object({
    names: v.string(),
    performerId: type === 'look' ? recordSchemas.look.entries.performerId : v.string(),
  });
  const form = useForm({ defaultValues: { names: '', performerId }, resolver: valibotResolver(schema) });

  const addNames = form.handleSubmit((values) => {
    const edit: Edit = (production, context) =>
      addRecordsFromText(production, type, values.names, values.performerId, context);
    const preview = previewEdit(selectProduction(store.getState()), edit);
    if (!preview.ok) return form.setError('names', { message: preview.message });
    const addedCount =
      getRecords(preview.value, type).length - getRecords(selectProduction(store.getState()), type).length;
    if (addedCount === 0) return form.setError('names', { message: 'There are no new names here' });
    commitEdit(`Added ${formatCount(addedCount, type)}`, edit, { hasToast: true });
    onClose();
  });

  return (
    <FormDialog
      title={`Paste ${type}s`}
      form={form}
      onCancel={onClose}
      buttons={<Button grows variant="primary" label="Add" onPress={() => addNames()} />}
    >
      {type === 'look' && <PerformerField />}
      <FormTextField
        name="names"
        label="Names, one on each line"
        placeholder="Names already in the list are skipped"
        multiline
        autoFocus
        autoCorrect={false}
      />
    </FormDialog>
  );
}
