import { normalizeName } from '../format/text';
import { EMPTY_CHANGE_FIELDS, pickChangeFields, type ChangeField } from '../production/changeFields';
import { SELF_NAME, type ChangeNames } from '../production/changeNames';
import {
  SELF_OWNER_ID,
  type ChangeFields,
  type Production,
  type RecordType,
  type Step,
} from '../production/schema';
import { createStep } from '../production/steps';
import { appendChanges } from './changes';
import { getNextCueOrder } from './cueOrder';
import type { EditContext } from './edit';
import { createRecordResolver, type RecordResolver } from './recordResolver';

export type NamedStep = Pick<Step, 'description' | 'durationSec'> & {
  /** The name of a dresser of the team, or SELF_NAME for the performer. */
  by?: string;
  /** Makes `by` a dresser even if that name is SELF_NAME. */
  isByDresser?: boolean;
  isWithPrevious?: boolean;
};

type ReferenceField = Extract<ChangeField, `${string}Id` | `${string}Ids`>;

/** A change that refers to records by name. What is left out is empty. */
export type NamedChange = Partial<
  Omit<ChangeFields, 'id' | 'steps' | ReferenceField> & ChangeNames & { steps: NamedStep[] }
>;

/** Returns an empty string for a step that is the performer's or nobody's. */
export function getStepDresser({ by = '', isByDresser }: NamedStep): string {
  return by === SELF_NAME && !isByDresser ? '' : by;
}

/** Turns names into ids. `resolver` creates the records that do not exist. */
export function resolveNamedChange(
  named: NamedChange,
  resolver: RecordResolver,
  context: EditContext,
): ChangeFields {
  const resolveOptionalId = (type: RecordType, name = '', performerId?: string | null): string | null =>
    name === '' ? null : resolver.resolveId(type, name, performerId ?? undefined);
  const dresserIdsByName = new Map(
    (named.dressers ?? []).map((name) => [normalizeName(name), resolver.resolveId('dresser', name)]),
  );
  const resolveOwnerId = (step: NamedStep): string | null => {
    if (!step.by) return null;
    return getStepDresser(step) ? (dresserIdsByName.get(normalizeName(step.by)) ?? null) : SELF_OWNER_ID;
  };
  const performerId = resolveOptionalId('performer', named.performer);
  return pickChangeFields({
    ...EMPTY_CHANGE_FIELDS,
    ...named,
    id: context.createId(),
    performerId,
    fromLookId: resolveOptionalId('look', named.fromLook, performerId),
    toLookId: resolveOptionalId('look', named.toLook, performerId),
    stationId: resolveOptionalId('station', named.station),
    exitAreaId: resolveOptionalId('area', named.exitArea),
    entranceAreaId: resolveOptionalId('area', named.entranceArea),
    dresserIds: [...dresserIdsByName.values()],
    teamSize: named.teamSize ?? dresserIdsByName.size,
    steps: (named.steps ?? []).map((step) =>
      createStep({ ...step, ownerId: resolveOwnerId(step) }, context.createId),
    ),
  });
}

/** Appends `changes` as drafts, in the order given. Their own cue orders are used only in an empty production. */
export function appendNamedChanges(
  production: Production,
  changes: readonly NamedChange[],
  context: EditContext,
): Production {
  const resolver = createRecordResolver(production, context);
  const firstCueOrder = getNextCueOrder(production);
  const additions = changes.map((change, index) => ({
    ...resolveNamedChange(change, resolver, context),
    cueOrder: (production.changes.length === 0 ? change.cueOrder : undefined) ?? firstCueOrder + index,
  }));
  return appendChanges(resolver.getProduction(), additions, context);
}
