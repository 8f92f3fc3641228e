import * as v from 'valibot';
import { fieldSchemas } from './fieldSchemas';
import { MAX_STEP_COUNT } from './limits';

/** Unbounded, because an out-of-range measurement is stored and flagged. */
const measuredMs = v.pipe(v.number(), v.safeInteger());

const measuredStepSchema = v.strictObject({
  /** Null once the step has been deleted from the change. */
  stepId: v.nullish(v.string(), null),
  description: fieldSchemas.stepDescription,
  plannedSec: v.nullish(fieldSchemas.stepDurationSec, null),
  measuredMs,
});

/** One timed rehearsal (a "try" in the UI). It copies the plan it was measured against. */
export const attemptSchema = v.strictObject({
  recordedAt: fieldSchemas.timestamp,
  windowLengthSec: v.nullish(fieldSchemas.windowLengthSec, null),
  steps: v.pipe(v.array(measuredStepSchema), v.nonEmpty(), v.maxLength(MAX_STEP_COUNT)),
});

export type Attempt = v.InferOutput<typeof attemptSchema>;
