import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch, type Resolver } from 'react-hook-form';
import { getChangeFormSchema } from '../../edits/change-form/formSchema';
import {
  toFormValues,
  toPreviewChange,
  type ChangeFormValues,
  type FormEdit,
} from '../../edits/change-form/formValues';
import { dropStaleReferences, listEditedFields, rebaseValues } from '../../edits/change-form/rebase';
import { diffChange, isApprovalReverted } from '../../production/changeFields';
import { findChange } from '../../production/records';
import type { ChangeFields } from '../../production/schema';
import { selectProduction } from '../../store/selectors';
import { useAppStore, useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { createInitialValues, type EditorTarget } from './editorTarget';
import { ChangeFormContext, FormStatusContext } from './formContext';

const resolveForm: Resolver<ChangeFormValues, unknown, ChangeFields> = (values, context, { fields }) =>
  valibotResolver(getChangeFormSchema(values))(values, context, { fields, shouldUseNativeValidation: false });

type Props = {
  target: EditorTarget;
  /** Called when an edit outside the form has deleted the change, unless the form has unsaved edits. */
  onDeleted: () => void;
  children: ReactNode;
};

/** Holds the form of one change, and keeps it in step with the store without overwriting unsaved edits. */
export function ChangeFormProvider({ target, onDeleted, children }: Props): ReactElement {
  const store = useAppStore();
  const production = useProduction();
  const { createId } = useServices();
  const stored = findChange(production, target.changeId);
  const [initialValues] = useState(() => createInitialValues(production, target, createId));
  const form = useForm({ defaultValues: initialValues, resolver: resolveForm, shouldFocusError: false });
  const values = useWatch({ control: form.control, compute: (current: ChangeFormValues) => current });

  function editForm(edit: FormEdit): void {
    // Read from the store, because a record may have been created since the last render.
    const current = selectProduction(store.getState());
    form.setValues(dropStaleReferences(edit(form.getValues(), current), current));
    if (Object.keys(form.getErrors()).length > 0) void form.trigger();
  }

  const previousStoredRef = useRef(stored);
  const followStore = useEffectEvent(() => {
    const previous = previousStoredRef.current;
    previousStoredRef.current = stored;
    const isDeleted = previous && !stored;
    if (isDeleted && listEditedFields(toFormValues(previous), form.getValues()).length === 0) onDeleted();
    else editForm((current) => (previous && stored ? rebaseValues(current, previous, stored) : current));
  });
  useEffect(() => followStore(), [production]);

  const isUnsavedDuplicate = !stored && target.sourceId !== undefined;
  const hasUnsavedEdits =
    isUnsavedDuplicate || listEditedFields(stored ? toFormValues(stored) : initialValues, values).length > 0;
  const revertsApproval =
    stored?.status === 'approved' &&
    hasUnsavedEdits &&
    isApprovalReverted(diffChange(stored, toPreviewChange(values)));

  return (
    <FormProvider {...form}>
      <ChangeFormContext value={{ production, stored, form, editForm }}>
        <FormStatusContext value={{ hasUnsavedEdits, revertsApproval }}>{children}</FormStatusContext>
      </ChangeFormContext>
    </FormProvider>
  );
}
