import { valibotResolver } from '@hookform/resolvers/valibot';
import { mapValues } from 'es-toolkit/object';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { useCommitEdit } from '../commands/useCommitEdit';
import type { Edit } from '../edits/edit';
import {
  createRecord,
  describeUsage,
  findDuplicateNameError,
  isLookReassigned,
  saveRecord,
} from '../edits/recordEdits';
import { findRecord, listChangesUsing, RECORD_NOUNS } from '../production/records';
import { recordSchemas, type NamedRecord, type RecordType } from '../production/schema';
import { selectProduction } from '../store/selectors';
import { useAppSelector } from '../store/storeHooks';
import { useServices } from '../store/useServices';
import { Button } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { useDialogs } from '../ui/useDialogs';
import { useConfirmNewProblems } from './useConfirmNewProblems';

type Props = {
  type: RecordType;
  record: NamedRecord;
  /** Offers to keep the dialog open for another record. */
  canAddAnother?: boolean;
  /** Extra fields, shown after the name. */
  children?: ReactNode;
  /** Shown after the last field. */
  footer?: ReactNode;
  onClose: (saved?: NamedRecord) => void;
};

function createResolver(type: RecordType): Resolver<NamedRecord> {
  const schema: GenericSchema<NamedRecord> = recordSchemas[type];
  return (values, context, options) =>
    valibotResolver(schema)(
      mapValues(values, (value) => (typeof value === 'string' ? value.trim() : value)),
      context,
      options,
    );
}

export function RecordDialog({
  type,
  record,
  canAddAnother,
  children,
  footer,
  onClose,
}: Props): ReactElement {
  const production = useAppSelector(selectProduction);
  const commitEdit = useCommitEdit();
  const dialogs = useDialogs();
  const confirmNewProblems = useConfirmNewProblems();
  const { createId } = useServices();
  const [isNew] = useState(() => findRecord(production, type, record.id) === undefined);
  const [lastAddedName, setLastAddedName] = useState('');
  const form = useForm<NamedRecord>({ defaultValues: record, resolver: createResolver(type) });

  async function confirmReassignment(values: NamedRecord): Promise<boolean> {
    const changeCount = isLookReassigned(production, values)
      ? listChangesUsing(production, 'look', values.id).length
      : 0;
    if (changeCount === 0) return true;
    const message =
      'Moving this look to another performer removes it from those changes, and they return to draft.';
    return dialogs.confirm({
      title: describeUsage(changeCount),
      message,
      confirmLabel: 'Move',
      variant: 'danger',
    });
  }

  async function saveValues(values: NamedRecord): Promise<boolean> {
    const message = findDuplicateNameError(production, type, values);
    if (message) {
      form.setError('name', { message }, { shouldFocus: true });
      return false;
    }
    const edit: Edit = (current, context) => saveRecord(current, type, values, context);
    const isConfirmed = await (type === 'station'
      ? confirmNewProblems(edit, 'Save anyway')
      : confirmReassignment(values));
    return isConfirmed && commitEdit(`${isNew ? 'Added' : 'Edited'} ${values.name}`, edit) !== null;
  }

  const saveAndClose = form.handleSubmit(async (values) => {
    if (await saveValues(values)) onClose(values);
  });

  const saveAndContinue = form.handleSubmit(async (values) => {
    if (!(await saveValues(values))) return;
    setLastAddedName(values.name);
    form.reset(createRecord(type, createId(), '', 'performerId' in values ? values.performerId : undefined));
  });

  return (
    <FormDialog
      title={`${isNew ? 'New' : 'Edit'} ${RECORD_NOUNS[type]}`}
      form={form}
      onCancel={onClose}
      buttons={
        <>
          {canAddAnother && <Button grows label="Save and next" onPress={() => saveAndContinue()} />}
          <Button grows variant="primary" label="Save" onPress={() => saveAndClose()} />
        </>
      }
    >
      {lastAddedName !== '' && <Notice tone="accent" text={`Added ${lastAddedName}`} />}
      <FormTextField
        key={lastAddedName}
        name="name"
        label="Name"
        placeholder={type === 'area' ? 'Such as SL or Downstairs' : undefined}
        autoFocus={isNew}
        autoCorrect={false}
        onSubmitEditing={() => saveAndClose()}
      />
      {children}
      {type === 'performer' && (
        <FormTextField name="role" label="Role or character" onSubmitEditing={() => saveAndClose()} />
      )}
      {type === 'station' && (
        <FormTextField name="locationNote" label="Location note" onSubmitEditing={() => saveAndClose()} />
      )}
      {type === 'look' && (
        <FormTextField
          name="garmentNotes"
          label="Garment notes"
          multiline
          placeholder="One item a line, for the preset checklist"
        />
      )}
      {footer}
    </FormDialog>
  );
}
