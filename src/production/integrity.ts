import { weakMapMemoize } from 'reselect';
import * as v from 'valibot';
import { describeApprovalBlock, isApprovable } from '../edits/approval';
import { getUniqueNameKey } from '../edits/peopleAndPlaces';
import { countUtf8Bytes } from '../format/text';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT, MAX_DOCUMENT_BYTES } from './limits';
import { findLookError } from './looks';
import { indexChangesById } from './records';
import {
  changeSchema,
  productionHeaderSchema,
  recordSchemas,
  type NamedRecord,
  type Production,
  type QuickChange,
} from './schema';
import { ValidationError } from './validationError';

function hasUniqueValues(values: readonly string[]): boolean {
  return values.length < 2 || new Set(values).size === values.length;
}

/** Caches the result of `schema` by object identity, so an edit revalidates only what it replaced. */
function cacheValidation<Value>(schema: v.GenericSchema<Value>): v.GenericSchema<Value> {
  const findError = weakMapMemoize(
    (value: unknown) => v.safeParse(schema, value, { abortEarly: true }).issues?.[0].message,
  );
  return v.custom<Value>(
    (value) => findError(value) === undefined,
    (issue) => findError(issue.input) ?? issue.message,
  );
}

function defineRecordList<Item extends NamedRecord>(schema: v.GenericSchema<Item>): v.GenericSchema<Item[]> {
  return cacheValidation(
    v.pipe(
      v.array(schema),
      v.check(
        (records) => hasUniqueValues(records.map((record) => record.id)),
        'Two records have the same id',
      ),
      v.check((records) => hasUniqueValues(records.map(getUniqueNameKey)), 'Two records have the same name'),
    ),
  );
}

function hasConsistentIds({ dresserIds, steps, attempts }: QuickChange): boolean {
  const stepIds = steps.map((step) => step.id);
  return (
    hasUniqueValues(dresserIds) &&
    hasUniqueValues(stepIds) &&
    attempts.every((attempt) =>
      attempt.steps.every(({ stepId }) => stepId === null || stepIds.includes(stepId)),
    )
  );
}

const productionSchema: v.GenericSchema<Production> = v.strictObject({
  ...productionHeaderSchema.entries,
  performers: defineRecordList(recordSchemas.performer),
  looks: defineRecordList(recordSchemas.look),
  stations: defineRecordList(recordSchemas.station),
  dressers: defineRecordList(recordSchemas.dresser),
  changes: v.pipe(
    v.array(
      cacheValidation(
        v.pipe(changeSchema, v.check(hasConsistentIds, 'A change has a repeated or missing id')),
      ),
    ),
    v.maxLength(MAX_CHANGE_COUNT, LIMIT_MESSAGES.changeCount),
  ),
});

function collectIds(records: readonly NamedRecord[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function findReferenceError(production: Production): string | null {
  const [performerIds, stationIds, dresserIds] = [
    production.performers,
    production.stations,
    production.dressers,
  ].map(collectIds);
  if (!production.looks.every((look) => performerIds.has(look.performerId))) return 'A look has no performer';
  if (indexChangesById(production).size !== production.changes.length) return 'Two changes have the same id';
  let previousCueOrder = 0;
  for (const change of production.changes) {
    if (change.cueOrder <= previousCueOrder)
      return `Cue order ${change.cueOrder} is repeated or out of sequence`;
    previousCueOrder = change.cueOrder;
    const isResolved =
      (change.performerId === null || performerIds.has(change.performerId)) &&
      (change.stationId === null || stationIds.has(change.stationId)) &&
      change.dresserIds.every((id) => dresserIds.has(id));
    if (!isResolved) return `${change.cueLabel} uses a performer, station or dresser that does not exist`;
    if (change.status === 'approved' && !isApprovable(change)) return describeApprovalBlock(change);
    const lookError = findLookError(production, change);
    if (lookError) return lookError;
  }
  return null;
}

/** The one definition of a valid production, shared by loading and saving. Throws ValidationError. */
export function validateProduction(value: unknown): Production {
  const result = v.safeParse(productionSchema, value, { abortEarly: true });
  if (!result.success) throw new ValidationError(result.issues[0].message);
  const referenceError = findReferenceError(result.output);
  if (referenceError) throw new ValidationError(referenceError);
  return result.output;
}

const countJsonBytes = weakMapMemoize((value: object) => countUtf8Bytes(JSON.stringify(value)));

/** Computes the stored size from cached parts. `lastBackupAt` always counts, so a backup never exceeds the limit. */
export function countDocumentBytes(production: Production): number {
  const { performers, looks, stations, dressers, changes, createdAt } = production;
  const skeleton = {
    ...production,
    lastBackupAt: createdAt,
    performers: [],
    looks: [],
    stations: [],
    dressers: [],
    changes: [],
  };
  const commaCount = Math.max(0, changes.length - 1);
  let byteCount = countJsonBytes(skeleton) + commaCount;
  for (const records of [performers, looks, stations, dressers])
    byteCount += countJsonBytes(records) - '[]'.length;
  for (const change of changes) byteCount += countJsonBytes(change);
  return byteCount;
}

/** Throws ValidationError unless `production` can be written and loaded again. */
export function assertStorable(production: Production): void {
  validateProduction(production);
  if (countDocumentBytes(production) > MAX_DOCUMENT_BYTES)
    throw new ValidationError(LIMIT_MESSAGES.documentBytes);
}
