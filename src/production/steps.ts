import { SELF_OWNER_ID, type ChangeFields, type Step } from './schema';

/** Step ids are unique only within a change. As UUIDs they would be a third of a stored document. */
export const STEP_ID_LENGTH = 12;

/** The one step of a change that is known only by its total time. */
export const WHOLE_CHANGE_DESCRIPTION = 'Whole change';

export type StepContent = Pick<Step, 'description' | 'durationSec'> & Partial<Step>;

/** Creates a step with a new id. */
export function createStep(
  { description, durationSec, ownerId = null, isWithPrevious = false }: StepContent,
  createId: () => string,
): Step {
  return { id: createId().slice(-STEP_ID_LENGTH), description, durationSec, ownerId, isWithPrevious };
}

/** Replaces each dresser who owns a step. A dresser who maps to null leaves the step with no owner. */
export function mapStepOwners<Item extends Pick<Step, 'ownerId'>>(
  steps: readonly Item[],
  mapDresserId: (id: string) => string | null,
): Item[] {
  return steps.map((step) => {
    if (step.ownerId === null || step.ownerId === SELF_OWNER_ID) return step;
    const ownerId = mapDresserId(step.ownerId);
    return ownerId === step.ownerId ? step : { ...step, ownerId };
  });
}

/** A turn books the total, so the total must be known. */
export function canTakeTurn({ steps }: Pick<ChangeFields, 'steps'>): boolean {
  return steps.length > 0 && steps.every((step) => step.durationSec !== null);
}
