import type { Step } from '../../production/schema';
import { groupSteps } from '../../schedule/stepTimes';
import { replaceTeam } from '../teams';
import type { StepFormFields } from './formSchema';
import { toPreviewChange, toStepFormFields, type FormEdit } from './formValues';

type StepPatch = Partial<Omit<StepFormFields, 'id'>>;

export function patchStep(stepId: string, patch: StepPatch): FormEdit {
  return (values) => ({
    ...values,
    steps: values.steps.map((step) => (step.id === stepId ? { ...step, ...patch } : step)),
    // An owner is chosen from the present team, so later replacements start from that team.
    previousTeam: 'ownerId' in patch ? null : values.previousTeam,
  });
}

/** Appends `steps`. The team inherits the steps of any owner who is not on it. */
export function appendSteps(steps: Step[], sourceDresserIds: string[] = []): FormEdit {
  return (values) => {
    const source = { ...toPreviewChange(values), dresserIds: sourceDresserIds, steps };
    const added = replaceTeam(source, values.dresserIds).steps.map(toStepFormFields);
    return { ...values, steps: [...values.steps, ...added], previousTeam: null };
  };
}

/** If the removed step began a group, the next one begins it, so that the group does not merge with the one before. */
function removeStepAt(steps: readonly StepFormFields[], index: number): StepFormFields[] {
  const remaining = steps.filter((_, otherIndex) => otherIndex !== index);
  if (!steps[index].isWithPrevious && index < remaining.length)
    remaining[index] = { ...remaining[index], isWithPrevious: false };
  return remaining;
}

export function deleteStep(index: number): FormEdit {
  return (values) => ({ ...values, steps: removeStepAt(values.steps, index) });
}

/** The moved step is in a group only if it lands inside one, or next to a step of its own group. */
export function moveStep(fromIndex: number, toIndex: number): FormEdit {
  return (values) => {
    const moved = values.steps[fromIndex];
    const ownGroup = groupSteps(values.steps).find((group) => group.includes(moved)) ?? [];
    const isInOwnGroup = (step?: StepFormFields): boolean => ownGroup.some(({ id }) => id === step?.id);
    const steps = removeStepAt(values.steps, fromIndex);
    const isWithPrevious = isInOwnGroup(steps[toIndex - 1]) || (steps.at(toIndex)?.isWithPrevious ?? false);
    if (isInOwnGroup(steps.at(toIndex))) steps[toIndex] = { ...steps[toIndex], isWithPrevious: true };
    steps.splice(toIndex, 0, { ...moved, isWithPrevious });
    return { ...values, steps };
  };
}
