import * as v from 'valibot';
import { attemptSchema } from './attemptSchema';
import { fieldSchemas } from './fieldSchemas';
import { LIMIT_MESSAGES, MAX_ATTEMPT_COUNT, MAX_STEP_COUNT } from './limits';

// `serializeDocument` omits null, false, '' and [], so a field that can be empty needs that default.

export const SCHEMA_VERSION = 2;

/** The `ownerId` of a step that the performer does. */
export const SELF_OWNER_ID = 'self';

const id = v.string();
const optionalId = v.nullish(id, null);
const flag = v.optional(v.boolean(), false);

export const recordSchemas = {
  performer: v.strictObject({ id, name: fieldSchemas.name, role: v.optional(fieldSchemas.role, '') }),
  look: v.strictObject({
    id,
    name: fieldSchemas.name,
    performerId: v.pipe(id, v.nonEmpty('Choose a performer')),
    garmentNotes: v.optional(fieldSchemas.garmentNotes, ''),
  }),
  station: v.strictObject({
    id,
    name: fieldSchemas.stationName,
    locationNote: v.optional(fieldSchemas.locationNote, ''),
    areaId: optionalId,
    /** How many changes it takes at once ("Holds" in the UI). */
    capacity: v.optional(fieldSchemas.capacity, 1),
  }),
  dresser: v.strictObject({
    id,
    // The CSV export joins dresser names with a semicolon.
    name: v.pipe(fieldSchemas.name, v.excludes(';', 'A dresser’s name cannot contain ;')),
    /** A dresser who is out is on no team. */
    isOut: flag,
  }),
  /** A "side" in the UI. */
  area: v.strictObject({ id, name: fieldSchemas.areaName }),
};

/** The time between two areas, in either direction. */
export const walkSchema = v.strictObject({
  areaIds: v.strictTuple([id, id]),
  durationSec: fieldSchemas.walkSec,
});

export const stepSchema = v.strictObject({
  /** Unique within its change. */
  id,
  description: fieldSchemas.stepDescription,
  durationSec: v.nullish(fieldSchemas.stepDurationSec, null),
  /** A dresser of the team, SELF_OWNER_ID, or null for nobody in particular. */
  ownerId: optionalId,
  /** Joins the step to the group of the step before it. */
  isWithPrevious: flag,
});

/** The part of a change that a user edits. The rules derive the rest. */
export const changeFieldsSchema = v.object({
  id,
  cueLabel: fieldSchemas.cueLabel,
  cueOrder: fieldSchemas.cueOrder,
  section: v.optional(fieldSchemas.section, ''),
  windowStartSec: v.nullish(fieldSchemas.windowStartSec, null),
  windowLengthSec: v.nullish(fieldSchemas.windowLengthSec, null),
  /** The performer is on again in the same scene or the next one. */
  isBackToBack: flag,
  exitAreaId: optionalId,
  entranceAreaId: optionalId,
  /** The turn: seconds from reaching the station to the first step. Null books the whole window. */
  waitSec: v.nullish(fieldSchemas.waitSec, null),
  performerId: optionalId,
  fromLookId: optionalId,
  toLookId: optionalId,
  stationId: optionalId,
  dresserIds: v.optional(v.array(id), () => []),
  /** How many dressers the change was planned with. Never below the length of `dresserIds`. */
  teamSize: v.pipe(v.number(), v.safeInteger()),
  isSelfChange: flag,
  /** A cover has taken over the change. */
  isUnrehearsed: flag,
  notes: v.optional(fieldSchemas.notes, ''),
  steps: v.optional(
    v.pipe(v.array(stepSchema), v.maxLength(MAX_STEP_COUNT, LIMIT_MESSAGES.stepCount)),
    () => [],
  ),
});

export const changeSchema = v.strictObject({
  ...changeFieldsSchema.entries,
  attempts: v.optional(v.pipe(v.array(attemptSchema), v.maxLength(MAX_ATTEMPT_COUNT)), () => []),
  status: v.picklist(['draft', 'approved']),
  updatedAt: fieldSchemas.timestamp,
});

/** The scalar fields of a production. */
export const productionHeaderSchema = v.strictObject({
  schemaVersion: v.literal(SCHEMA_VERSION),
  id,
  title: fieldSchemas.title,
  venue: fieldSchemas.venue,
  createdAt: fieldSchemas.timestamp,
  updatedAt: fieldSchemas.timestamp,
  lastBackupAt: v.nullable(fieldSchemas.timestamp),
});

export type RecordType = keyof typeof recordSchemas;
export type RecordOfType<Type extends RecordType> = v.InferOutput<(typeof recordSchemas)[Type]>;
export type NamedRecord = RecordOfType<RecordType>;
export type Look = RecordOfType<'look'>;
export type Station = RecordOfType<'station'>;
export type Dresser = RecordOfType<'dresser'>;
export type Walk = v.InferOutput<typeof walkSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type ChangeFields = v.InferOutput<typeof changeFieldsSchema>;
export type QuickChange = v.InferOutput<typeof changeSchema>;

export type Production = v.InferOutput<typeof productionHeaderSchema> & {
  performers: RecordOfType<'performer'>[];
  looks: Look[];
  stations: Station[];
  dressers: Dresser[];
  areas: RecordOfType<'area'>[];
  walks: Walk[];
  /** Sorted by ascending `cueOrder`. */
  changes: QuickChange[];
};
