import { joinParts } from '../format/text';
import { SELF_OWNER_ID } from '../production/schema';
import { listStepLanes } from '../schedule/stepLanes';
import { groupSteps } from '../schedule/stepTimes';
import type { SheetStep } from './sheetEntry';
import type { TrackOwner } from './tracks/trackOrder';

/** `isOwn` marks the steps that name the reader. */
type StepPhrase = { text: string; isOwn: boolean };

function joinDescriptions(steps: readonly SheetStep[]): string {
  return steps.map((step) => step.description).join(', ');
}

/** Formats "Ana: Coat on, Hat on; Freya: Gloves on". */
function describeByOwner(steps: readonly SheetStep[]): string {
  return listStepLanes(steps)
    .map(({ stepIndexes }) => stepIndexes.map((index) => steps[index]))
    .map((ownerSteps) => `${ownerSteps[0].ownerName}: ${joinDescriptions(ownerSteps)}`)
    .join('; ');
}

/** Runs `steps` together as the phrases of one paragraph, with other people's steps in parentheses. */
export function summarizeSteps(steps: readonly SheetStep[], readerId: string): StepPhrase[] {
  const phrases: StepPhrase[] = [];
  const appendPhrase = (separator: string, text: string, isOwn = false): void => {
    if (text !== '') phrases.push({ text: phrases.length === 0 ? text : separator + text, isOwn });
  };
  for (const group of groupSteps(steps)) {
    const ownText = joinDescriptions(group.filter((step) => step.ownerId === readerId));
    const othersText = describeByOwner(
      group.filter(({ ownerId }) => ownerId !== null && ownerId !== readerId),
    );
    appendPhrase(', ', ownText, true);
    if (ownText) appendPhrase(' ', othersText && `(meanwhile ${othersText})`);
    else appendPhrase(', ', othersText && `(${othersText})`);
    appendPhrase(', ', joinDescriptions(group.filter((step) => step.ownerId === null)));
  }
  return phrases;
}

/** Formats "Ana, with previous". The owner is "You" if it is `readerId`. */
export function describeStepOwner(step: SheetStep, readerId: string | null): string {
  if (step.ownerId === null) return step.isWithPrevious ? 'after the others' : '';
  const owner = step.ownerId === readerId ? 'You' : step.ownerName;
  return joinParts([owner, step.isWithPrevious && 'with previous'], ', ');
}

/** Returns the `ownerId` that the steps of `owner` have, or null if no step can be theirs. */
export function getReaderId(owner: TrackOwner | null): string | null {
  if (owner?.type === 'performer') return SELF_OWNER_ID;
  return owner?.type === 'dresser' ? owner.id : null;
}
