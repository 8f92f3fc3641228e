import { pick } from 'es-toolkit/object';
import { createContext, useContext } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { toPreviewChange, type ChangeFormValues, type FormEdit } from '../../edits/change-form/formValues';
import type { ChangeFields, Production, QuickChange } from '../../production/schema';

type ChangeForm = {
  production: Production;
  /** Undefined for a change that has not been saved. */
  stored: QuickChange | undefined;
  form: UseFormReturn<ChangeFormValues, unknown, ChangeFields>;
  editForm: (edit: FormEdit) => void;
};

type FormStatus = {
  hasUnsavedEdits: boolean;
  /** True when the change is approved and saving the form would return it to draft. */
  revertsApproval: boolean;
};

export const ChangeFormContext = createContext<ChangeForm | null>(null);
export const FormStatusContext = createContext<FormStatus>({
  hasUnsavedEdits: false,
  revertsApproval: false,
});

/** Unlike `useFormContext`, this does not re-render its caller on a keystroke. */
export function useChangeForm(): ChangeForm {
  const changeForm = useContext(ChangeFormContext);
  if (!changeForm) throw new Error('useChangeForm must be called inside a ChangeFormProvider');
  return changeForm;
}

/** Re-renders only when one of the values `names` differs. */
export function useFormValues<Name extends keyof ChangeFormValues>(
  ...names: Name[]
): Pick<ChangeFormValues, Name> {
  return useWatch({ compute: (values: ChangeFormValues) => pick(values, names) });
}

/** Returns the change as typed so far. It re-renders on every edit. */
export function usePreviewChange(): QuickChange {
  return useWatch({ compute: (values: ChangeFormValues) => toPreviewChange(values) });
}
