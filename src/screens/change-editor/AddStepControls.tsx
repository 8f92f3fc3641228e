import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePicker } from '../../components/usePicker';
import { copySteps } from '../../edits/copying';
import type { ChangeFormValues } from '../../edits/forms';
import { formatList, joinParts } from '../../format/text';
import { findChange, getRecordName } from '../../production/records';
import type { Production, Step } from '../../production/schema';
import { createStep } from '../../production/steps';
import { suggestSteps } from '../../schedule/stepSuggestions';
import { useServices } from '../../store/useServices';
import { Button, ButtonRow } from '../../ui/Button';
import { SuggestionChips } from './SuggestionChips';

export function AddStepControls({
  production,
  onAdd,
}: {
  production: Production;
  onAdd: (steps: Step[]) => void;
}): ReactElement {
  const picker = usePicker();
  const { createId } = useServices();
  const { control, getValues } = useFormContext<ChangeFormValues>();
  const suggestions = useWatch({
    control,
    name: 'steps',
    compute: (steps) =>
      suggestSteps(
        production,
        '',
        steps.map((step) => step.description),
      ),
  });

  async function copyFromChange(): Promise<void> {
    const changeId = getValues('id');
    const options = production.changes
      .filter((change) => change.steps.length > 0 && change.id !== changeId)
      .map((change) => ({
        id: change.id,
        label: joinParts([change.cueLabel, getRecordName(production, 'performer', change.performerId)]),
        detail: formatList(change.steps, (step) => step.description),
      }));
    const source = findChange(production, await picker.pickOption({ title: 'Copy steps from', options }));
    if (source) onAdd(copySteps(source.steps, createId));
  }

  return (
    <>
      <ButtonRow>
        <Button
          grows
          icon="add"
          label="Add step"
          onPress={() => onAdd([createStep({ description: '', durationSec: null }, createId)])}
        />
        <Button grows icon="copy-outline" label="Copy steps" onPress={copyFromChange} />
      </ButtonRow>
      <SuggestionChips
        verb="Add"
        suggestions={suggestions}
        onSelect={(suggestion) => onAdd([createStep(suggestion, createId)])}
      />
    </>
  );
}
