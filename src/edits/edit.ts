import { assertStorable } from '../production/integrity';
import type { Production } from '../production/schema';
import { catchValidationError, type Result } from '../production/validationError';

/** The impure inputs of an edit. `now` is an ISO timestamp. */
export type EditContext = { now: string; createId: () => string };

/** Returns the next production, or the same object if nothing differs. May throw ValidationError. */
export type Edit = (production: Production, context: EditContext) => Production;

/** Runs `edit` and rejects it whole unless the result can be stored. */
export function runEdit(production: Production, edit: Edit, context: EditContext): Result<Production> {
  return catchValidationError(() => {
    const edited = edit(production, context);
    if (edited === production) return production;
    const next = { ...edited, updatedAt: context.now };
    assertStorable(next);
    return next;
  });
}

const UUID_LENGTH = 36;

/** Runs `edit` with no impure input, so it is safe during rendering. The result must not be stored. */
export function previewEdit(production: Production, edit: Edit): Result<Production> {
  let idCount = 0;
  // As long as real ids, so that the size limit gives the same answer.
  const createId = (): string => String((idCount += 1)).padStart(UUID_LENGTH, 'p');
  return runEdit(production, edit, { now: production.updatedAt, createId });
}
