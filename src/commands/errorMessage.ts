import { describeFailure } from '../format/failureText';
import { ValidationError } from '../production/validationError';

/** Returns what the user reads about `error`, which a rule or the device threw. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ValidationError ? error.message : describeFailure(error);
}
