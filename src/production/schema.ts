import * as v from 'valibot';
import {
  isInRange,
  LIMIT_MESSAGES,
  MAX_ATTEMPT_COUNT,
  MAX_LENGTH,
  MAX_STEP_COUNT,
  STEP_DURATION_RANGE,
  WINDOW_LENGTH_RANGE,
  WINDOW_START_RANGE,
  type TimeRange,
} from './limits';

export const SCHEMA_VERSION = 1;

function defineOptionalText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength, `Use at most ${maxLength} characters`));
}

function defineRequiredText(maxLength: number, emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(defineOptionalText(maxLength), v.nonEmpty(emptyMessage));
}

function defineSeconds(range: TimeRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(range.message),
    v.check((seconds) => isInRange(seconds, range), range.message),
  );
}

const CUE_ORDER_MESSAGE = 'Use a whole number from 1';
const id = v.string();
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const fieldSchemas = {
  title: defineRequiredText(MAX_LENGTH.title, 'Enter a title'),
  venue: defineOptionalText(MAX_LENGTH.venue),
  name: defineRequiredText(MAX_LENGTH.name, 'Enter a name'),
  cueLabel: defineRequiredText(MAX_LENGTH.cueLabel, 'Enter a cue label'),
  cueOrder: v.pipe(
    v.number(CUE_ORDER_MESSAGE),
    v.safeInteger(CUE_ORDER_MESSAGE),
    v.minValue(1, CUE_ORDER_MESSAGE),
  ),
  windowStartSec: defineSeconds(WINDOW_START_RANGE),
  windowLengthSec: defineSeconds(WINDOW_LENGTH_RANGE),
  notes: defineOptionalText(MAX_LENGTH.notes),
  stepDescription: defineRequiredText(MAX_LENGTH.stepDescription, 'Describe the step'),
  stepDurationSec: defineSeconds(STEP_DURATION_RANGE),
};

export const recordSchemas = {
  performer: v.strictObject({ id, name: fieldSchemas.name, role: defineOptionalText(MAX_LENGTH.role) }),
  look: v.strictObject({
    id,
    name: fieldSchemas.name,
    performerId: v.pipe(id, v.nonEmpty('Choose a performer')),
    garmentNotes: defineOptionalText(MAX_LENGTH.garmentNotes),
  }),
  station: v.strictObject({
    id,
    name: defineRequiredText(MAX_LENGTH.stationName, 'Enter a name'),
    locationNote: defineOptionalText(MAX_LENGTH.locationNote),
  }),
  dresser: v.strictObject({
    id,
    // The CSV export joins dresser names with a semicolon.
    name: v.pipe(fieldSchemas.name, v.excludes(';', 'A dresser’s name cannot contain ;')),
  }),
};

const stepSchema = v.strictObject({
  id,
  description: fieldSchemas.stepDescription,
  durationSec: v.nullable(fieldSchemas.stepDurationSec),
});

/** One timed rehearsal (a "try" in the UI). It copies the plan it was measured against. */
const attemptSchema = v.strictObject({
  recordedAt: timestamp,
  windowLengthSec: v.nullable(fieldSchemas.windowLengthSec),
  steps: v.pipe(
    v.array(
      v.strictObject({
        /** Null once the step has been deleted from the change. */
        stepId: v.nullable(id),
        description: fieldSchemas.stepDescription,
        plannedSec: v.nullable(fieldSchemas.stepDurationSec),
        /** Unbounded, because an out-of-range measurement is stored and flagged. */
        measuredMs: v.pipe(v.number(), v.safeInteger()),
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_STEP_COUNT),
  ),
});

export const changeSchema = v.strictObject({
  id,
  cueLabel: fieldSchemas.cueLabel,
  cueOrder: fieldSchemas.cueOrder,
  windowStartSec: v.nullable(fieldSchemas.windowStartSec),
  windowLengthSec: v.nullable(fieldSchemas.windowLengthSec),
  performerId: v.nullable(id),
  fromLookId: v.nullable(id),
  toLookId: v.nullable(id),
  stationId: v.nullable(id),
  dresserIds: v.array(id),
  notes: fieldSchemas.notes,
  steps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEP_COUNT, LIMIT_MESSAGES.stepCount)),
  attempts: v.pipe(v.array(attemptSchema), v.maxLength(MAX_ATTEMPT_COUNT)),
  status: v.picklist(['draft', 'approved']),
  updatedAt: timestamp,
});

/** The scalar fields of a production. */
export const productionHeaderSchema = v.strictObject({
  schemaVersion: v.literal(SCHEMA_VERSION),
  id,
  title: fieldSchemas.title,
  venue: fieldSchemas.venue,
  createdAt: timestamp,
  updatedAt: timestamp,
  lastBackupAt: v.nullable(timestamp),
});

export type RecordType = keyof typeof recordSchemas;
export type RecordOfType<Type extends RecordType> = v.InferOutput<(typeof recordSchemas)[Type]>;
export type NamedRecord = RecordOfType<RecordType>;
export type Look = RecordOfType<'look'>;
export type Step = v.InferOutput<typeof stepSchema>;
export type Attempt = v.InferOutput<typeof attemptSchema>;
export type QuickChange = v.InferOutput<typeof changeSchema>;

/** The part of a change that a user edits. The rules derive the rest. */
export type ChangeFields = Omit<QuickChange, 'attempts' | 'status' | 'updatedAt'>;

export type Production = v.InferOutput<typeof productionHeaderSchema> & {
  performers: RecordOfType<'performer'>[];
  looks: Look[];
  stations: RecordOfType<'station'>[];
  dressers: RecordOfType<'dresser'>[];
  /** Sorted by ascending `cueOrder`. */
  changes: QuickChange[];
};

/** The impure inputs of an edit. `now` is an ISO timestamp. */
export type EditContext = { now: string; createId: () => string };

/** Returns the next production, or the same object if nothing differs. May throw ValidationError. */
export type Edit = (production: Production, context: EditContext) => Production;
