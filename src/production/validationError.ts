/** Thrown when a rule rejects an edit or a file. `message` is written for the user. */
export class ValidationError extends Error {}

export type Result<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Returns the user-facing message of a ValidationError and rethrows any other error. */
export function getValidationMessage(error: unknown): string {
  if (error instanceof ValidationError) return error.message;
  throw error;
}

export function catchValidationError<Value>(compute: () => Value): Result<Value> {
  try {
    return { ok: true, value: compute() };
  } catch (error) {
    return { ok: false, message: getValidationMessage(error) };
  }
}
