import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ChangeFormValues } from '../../edits/change-form/formValues';
import { CHANGE_FIELD_NAMES, type ChangeField } from '../../production/changeFields';
import { SAME_LOOK_MESSAGE } from '../../production/looks';
import { useSetToast } from '../../ui/Toast';
import { waitForPaint } from '../../ui/waitForPaint';
import { useChangeForm } from './formContext';

export type FieldGroup = 'Cue' | 'Window' | 'Who' | 'Where' | 'Dressers';
export type StepInput = { stepId: string; field: 'description' | 'durationSec' };

/** The group that shows the error of each field that can have one. */
const ERROR_GROUPS: Partial<Record<ChangeField, FieldGroup>> = {
  cueLabel: 'Cue',
  cueOrder: 'Cue',
  section: 'Cue',
  windowStartSec: 'Window',
  windowLengthSec: 'Window',
  toLookId: 'Who',
  waitSec: 'Dressers',
};

/** The one group of fields and the one step whose inputs are mounted. */
export type EditorFocus = {
  openGroup: FieldGroup | null;
  activeStepInput: StepInput | null;
  toggleGroup: (group: FieldGroup) => void;
  setActiveStepInput: (input: StepInput) => void;
  revealError: (errors: FieldErrors<ChangeFormValues>) => Promise<void>;
};

export function useEditorFocus(initialGroup: FieldGroup | null): EditorFocus {
  const { form } = useChangeForm();
  const setToast = useSetToast();
  const [openGroup, setOpenGroup] = useState(initialGroup);
  const [activeStepInput, setActiveStepInput] = useState<StepInput | null>(null);

  function toggleGroup(group: FieldGroup): void {
    setOpenGroup((current) => (current === group ? null : group));
    setActiveStepInput(null);
  }

  async function revealError(errors: FieldErrors<ChangeFormValues>): Promise<void> {
    const field = CHANGE_FIELD_NAMES.find((name) => errors[name]);
    if (field === 'steps') {
      const { steps } = form.getValues();
      const index = steps.findIndex((_, stepIndex) => errors.steps?.[stepIndex]);
      setActiveStepInput({
        stepId: steps[index].id,
        field: errors.steps?.[index]?.description ? 'description' : 'durationSec',
      });
    } else if (field) {
      setOpenGroup(ERROR_GROUPS[field] ?? null);
      // An input scrolls into view by taking focus. A look picker cannot, so its error is repeated in a toast.
      setToast(field === 'toLookId' ? { text: SAME_LOOK_MESSAGE } : null);
      await waitForPaint();
      form.setFocus(field);
    }
  }

  return { openGroup, activeStepInput, toggleGroup, setActiveStepInput, revealError };
}
