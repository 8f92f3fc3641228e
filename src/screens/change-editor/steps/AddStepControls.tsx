import { useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { REJECTED_EDIT_TITLE } from '../../../commands/useCommitEdit';
import { SuggestionChips } from '../../../components/SuggestionChips';
import { usePicker } from '../../../components/usePicker';
import type { ChangeFormValues } from '../../../edits/change-form/formValues';
import { appendSteps } from '../../../edits/change-form/stepEdits';
import { copySteps } from '../../../edits/copying';
import { formatList } from '../../../format/text';
import { getChangeName } from '../../../production/changeNames';
import { LIMIT_MESSAGES, MAX_STEP_COUNT } from '../../../production/limits';
import { findChange } from '../../../production/records';
import type { Step } from '../../../production/schema';
import { createStep } from '../../../production/steps';
import { formatSuggestion, suggestSteps } from '../../../schedule/suggestions';
import { useServices } from '../../../store/useServices';
import { Button, ButtonRow } from '../../../ui/Button';
import { useDialogs } from '../../../ui/useDialogs';
import { useChangeForm } from '../formContext';
import type { StepInput } from '../useEditorFocus';

function listDescriptions({ steps }: ChangeFormValues): string[] {
  return steps.map((step) => step.description);
}

export function AddStepControls({ onActivate }: { onActivate: (input: StepInput) => void }): ReactElement {
  const { production, form, editForm } = useChangeForm();
  const dialogs = useDialogs();
  const picker = usePicker();
  const { createId } = useServices();
  const descriptions = useDeferredValue(useWatch({ compute: listDescriptions }));

  function addSteps(steps: Step[], sourceDresserIds?: string[]): void {
    if (form.getValues('steps').length + steps.length > MAX_STEP_COUNT)
      void dialogs.alert(REJECTED_EDIT_TITLE, LIMIT_MESSAGES.stepCount);
    else editForm(appendSteps(steps, sourceDresserIds));
  }

  function addBlankStep(): void {
    const step = createStep({ description: '', durationSec: null }, createId);
    addSteps([step]);
    onActivate({ stepId: step.id, field: 'description' });
  }

  async function copyFromChange(): Promise<void> {
    const changeId = form.getValues('id');
    const options = production.changes
      .filter((change) => change.steps.length > 0 && change.id !== changeId)
      .map((change) => ({
        id: change.id,
        label: getChangeName(production, change),
        detail: formatList(change.steps, (step) => step.description),
      }));
    const source = findChange(production, await picker.pickOption({ title: 'Copy steps from', options }));
    if (source) addSteps(copySteps(source.steps, createId), source.dresserIds);
  }

  return (
    <>
      <ButtonRow>
        <Button grows icon="add" label="Add step" onPress={addBlankStep} />
        <Button grows icon="copy-outline" label="Copy steps" onPress={copyFromChange} />
      </ButtonRow>
      <SuggestionChips
        verb="Add"
        items={suggestSteps(production, '', descriptions)}
        formatItem={formatSuggestion}
        onSelect={(suggestion) => addSteps([createStep(suggestion, createId)])}
      />
    </>
  );
}
