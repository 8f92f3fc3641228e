import * as v from 'valibot';
import { getChangeName } from './changeNames';
import { describeApprovalBlock, isApprovable } from './completeness';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT, MAX_DOCUMENT_BYTES } from './limits';
import { findLookError } from './looks';
import { memoizeByIdentity, memoizeByLists } from './memoize';
import {
  findRecord,
  getUniqueNameKey,
  indexChangesById,
  RECORD_LISTS,
  RECORD_TYPES,
  type RecordLists,
} from './records';
import { listReferencedIds } from './references';
import {
  changeSchema,
  productionHeaderSchema,
  recordSchemas,
  SELF_OWNER_ID,
  walkSchema,
  type NamedRecord,
  type Production,
  type QuickChange,
} from './schema';
import { countDocumentBytes } from './serialization';
import { canTakeTurn } from './steps';
import { ValidationError } from './validationError';

function hasUniqueValues(values: readonly string[]): boolean {
  return values.length < 2 || new Set(values).size === values.length;
}

function parseOrThrow<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Value {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new ValidationError(result.issues[0].message);
  return result.output;
}

/** Remembers valid objects by identity, so an edit revalidates only what it replaced. */
function createCachedParser<Value extends object>(
  schema: v.GenericSchema<unknown, Value>,
): (input: unknown) => Value {
  const validObjects = new WeakSet<Value>();
  return (input) => {
    const candidate = input as Value;
    if (validObjects.has(candidate)) return candidate;
    const output = parseOrThrow(schema, input);
    validObjects.add(candidate).add(output);
    return output;
  };
}

function createRecordListParser<Item extends NamedRecord>(
  schema: v.GenericSchema<unknown, Item>,
): (input: unknown) => Item[] {
  return createCachedParser(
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

function isConsistent(change: QuickChange): boolean {
  const { dresserIds, teamSize, steps, attempts } = change;
  const stepIds = steps.map((step) => step.id);
  return (
    hasUniqueValues(dresserIds) &&
    hasUniqueValues(stepIds) &&
    teamSize >= dresserIds.length &&
    !(change.isSelfChange && teamSize > 0) &&
    (change.waitSec === null || canTakeTurn(change)) &&
    steps.every(
      ({ ownerId }) => ownerId === null || ownerId === SELF_OWNER_ID || dresserIds.includes(ownerId),
    ) &&
    attempts.every((attempt) =>
      attempt.steps.every(({ stepId }) => stepId === null || stepIds.includes(stepId)),
    )
  );
}

const parsePerformers = createRecordListParser(recordSchemas.performer);
const parseLooks = createRecordListParser(recordSchemas.look);
const parseStations = createRecordListParser(recordSchemas.station);
const parseDressers = createRecordListParser(recordSchemas.dresser);
const parseAreas = createRecordListParser(recordSchemas.area);
const parseWalks = createCachedParser(
  v.pipe(
    v.array(walkSchema),
    v.check(
      (walks) =>
        hasUniqueValues(
          walks.flatMap(({ areaIds: [first, second] }) => [`${first} ${second}`, `${second} ${first}`]),
        ),
      'A walk must join two different sides, once',
    ),
  ),
);
const parseChange = createCachedParser(
  v.pipe(
    changeSchema,
    v.check(isConsistent, 'A change’s team, steps and tries do not agree'),
    // An object that valibot builds key by key is slow to read. A copy gets the same fixed shape as every other change.
    v.transform((change) => ({ ...change })),
  ),
);

const unparsedList = v.custom<unknown[]>(Array.isArray);
const outlineSchema = v.strictObject({
  ...productionHeaderSchema.entries,
  ...v.entriesFromList([...RECORD_LISTS, 'walks'], unparsedList),
  changes: v.pipe(unparsedList, v.maxLength(MAX_CHANGE_COUNT, LIMIT_MESSAGES.changeCount)),
});

function findChangeError(records: RecordLists, change: QuickChange): string | null {
  const isResolved = RECORD_TYPES.every((type) =>
    listReferencedIds(change, type).every((id) => findRecord(records, type, id)),
  );
  if (!isResolved) return `${change.cueLabel} uses a person, look or place that does not exist`;
  if (change.dresserIds.some((id) => findRecord(records, 'dresser', id)?.isOut))
    return `${getChangeName(records, change)} has a dresser who is out`;
  if (change.status === 'approved' && !isApprovable(change)) return describeApprovalBlock(records, change);
  return findLookError(records, change);
}

const getChangeValidator = memoizeByLists(RECORD_LISTS, (records) =>
  memoizeByIdentity((change: QuickChange) => findChangeError(records, change)),
);

const findRecordError = memoizeByLists([...RECORD_LISTS, 'walks'], (production): string | null => {
  if (!production.looks.every((look) => findRecord(production, 'performer', look.performerId)))
    return 'A look has no performer';
  const areaIds = [
    ...production.stations.flatMap((station) => station.areaId ?? []),
    ...production.walks.flatMap((walk) => walk.areaIds),
  ];
  return areaIds.every((id) => findRecord(production, 'area', id))
    ? null
    : 'A station or walk uses a side that does not exist';
});

function findReferenceError(production: Production): string | null {
  if (indexChangesById(production).size !== production.changes.length) return 'Two changes have the same id';
  const validateChange = getChangeValidator(production);
  let previousCueOrder = 0;
  for (const change of production.changes) {
    if (change.cueOrder <= previousCueOrder)
      return `Cue order ${change.cueOrder} is repeated or out of sequence`;
    previousCueOrder = change.cueOrder;
    const error = validateChange(change);
    if (error) return error;
  }
  return findRecordError(production);
}

function parseStructure(value: unknown): Production {
  const outline = parseOrThrow(outlineSchema, value);
  return {
    ...outline,
    performers: parsePerformers(outline.performers),
    looks: parseLooks(outline.looks),
    stations: parseStations(outline.stations),
    dressers: parseDressers(outline.dressers),
    areas: parseAreas(outline.areas),
    walks: parseWalks(outline.walks),
    changes: outline.changes.map(parseChange),
  };
}

function assertReferences(production: Production): void {
  const error = findReferenceError(production);
  if (error) throw new ValidationError(error);
}

/** Turns the JSON of a current document into a production. Throws ValidationError. */
export function validateProduction(json: unknown): Production {
  const production = parseStructure(json);
  assertReferences(production);
  return production;
}

/** Throws ValidationError unless `production` can be written and loaded again. */
export function assertStorable(production: Production): void {
  parseStructure(production);
  assertReferences(production);
  if (countDocumentBytes(production) > MAX_DOCUMENT_BYTES)
    throw new ValidationError(LIMIT_MESSAGES.documentBytes);
}
