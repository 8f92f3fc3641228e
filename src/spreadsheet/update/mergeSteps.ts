import type { Step } from '../../production/schema';
import type { StepField } from '../importContent';

/** Pairs steps by description. In lists of equal length, a reworded step pairs with the one at its index. */
function findStoredSteps(stored: readonly Step[], incoming: readonly Step[]): (Step | undefined)[] {
  const unmatched = new Set(stored);
  const takeStep = (step: Step | undefined): Step | undefined =>
    step && unmatched.delete(step) ? step : undefined;
  const matches = incoming.map(({ description }) =>
    takeStep(
      stored.find(
        (step) => unmatched.has(step) && step.description.toLowerCase() === description.toLowerCase(),
      ),
    ),
  );
  return stored.length === incoming.length
    ? matches.map((step, index) => step ?? takeStep(stored[index]))
    : matches;
}

/** Returns the `incoming` steps with the ids, which tries refer to, and the unprovided fields of their `stored` versions. */
export function mergeSteps(stored: Step[], incoming: Step[], providedFields: readonly StepField[]): Step[] {
  // A sheet with only a total time says nothing about the individual steps.
  if (!providedFields.includes('description') && stored.length > incoming.length) return stored;
  const storedSteps = findStoredSteps(stored, incoming);
  return incoming.map((step, index) => {
    const storedStep = storedSteps[index];
    if (!storedStep) return step;
    const getSource = (field: StepField): Step => (providedFields.includes(field) ? step : storedStep);
    return {
      id: storedStep.id,
      description: getSource('description').description,
      durationSec: getSource('durationSec').durationSec,
      ownerId: getSource('by').ownerId,
      isWithPrevious: getSource('isWithPrevious').isWithPrevious,
    };
  });
}
