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
export const attemptSchema = v.pipe(
  v.strictObject({
    recordedAt: fieldSchemas.timestamp,
    windowLengthSec: v.nullish(fieldSchemas.windowLengthSec, null),
    /** Empty when only the whole change was timed. */
    steps: v.optional(v.pipe(v.array(measuredStepSchema), v.maxLength(MAX_STEP_COUNT)), () => []),
    /** Null in format 1, where steps never overlap and the total is their sum. */
    totalMs: v.nullish(measuredMs, null),
    /** True when recording the attempt cleared `isUnrehearsed`, which deleting it restores. */
    wasUnrehearsed: v.optional(v.boolean(), false),
  }),
  v.check(({ steps, totalMs }) => steps.length > 0 || totalMs !== null, 'A try has no times'),
);

export type Attempt = v.InferOutput<typeof attemptSchema>;
