import { pick } from 'es-toolkit/object';
import type { Attempt } from '../production/attemptSchema';
import {
  diffChange,
  EMPTY_CHANGE_FIELDS,
  isApprovalReverted,
  pickChangeFields,
} from '../production/changeFields';
import { LIMIT_MESSAGES, MAX_TEAM_SIZE } from '../production/limits';
import { findLookError } from '../production/looks';
import { findChange, findRecord } from '../production/records';
import type { ChangeFields, Production, QuickChange } from '../production/schema';
import { canTakeTurn, mapStepOwners } from '../production/steps';
import { ValidationError } from '../production/validationError';
import { getNextCueOrder, insertInCueOrder } from './cueOrder';
import type { EditContext } from './edit';

export type ChangePatch = Pick<ChangeFields, 'id'> & Partial<Omit<ChangeFields, 'cueOrder'>>;

export function createBlankChange(production: Production, id: string): ChangeFields {
  return { ...EMPTY_CHANGE_FIELDS, id, cueOrder: getNextCueOrder(production) };
}

/** Rewrites each `stepId` in `attempts` through `stepIdMap`. An id that is not in the map becomes null. */
export function remapAttemptSteps(
  attempts: readonly Attempt[],
  stepIdMap: ReadonlyMap<string | null, string>,
): Attempt[] {
  return attempts.map((attempt) => ({
    ...attempt,
    steps: attempt.steps.map((step) => ({ ...step, stepId: stepIdMap.get(step.stepId) ?? null })),
  }));
}

/** Settles the fields that depend on others, so that no caller has to. */
function normalizeFields(production: Production, fields: ChangeFields): ChangeFields {
  const dresserIds = fields.dresserIds.filter((id) => !findRecord(production, 'dresser', id)?.isOut);
  const isSelfChange = fields.isSelfChange && fields.dresserIds.length === 0;
  const steps = mapStepOwners(fields.steps, (id) => (dresserIds.includes(id) ? id : null));
  if (steps[0]?.isWithPrevious) steps[0] = { ...steps[0], isWithPrevious: false };
  return {
    ...fields,
    dresserIds,
    isSelfChange,
    teamSize: isSelfChange ? 0 : Math.max(fields.teamSize, fields.dresserIds.length),
    waitSec: canTakeTurn(fields) ? fields.waitSec : null,
    steps,
  };
}

/** Every created or edited change is built here. Returns `previous` when nothing differs. */
function buildChange(
  production: Production,
  previous: QuickChange | undefined,
  input: ChangeFields,
  context: EditContext,
): QuickChange {
  const fields = normalizeFields(production, input);
  const lookError = findLookError(production, fields);
  if (lookError) throw new ValidationError(lookError);
  if (fields.teamSize > Math.max(MAX_TEAM_SIZE, previous?.teamSize ?? 0))
    throw new ValidationError(LIMIT_MESSAGES.teamSize);
  if (!previous)
    return { ...pickChangeFields(fields), attempts: [], status: 'draft', updatedAt: context.now };

  const changedFields = diffChange(previous, fields);
  if (changedFields.length === 0) return previous;
  return {
    ...previous,
    ...pick(fields, changedFields),
    attempts: changedFields.includes('steps')
      ? remapAttemptSteps(previous.attempts, new Map(fields.steps.map((step) => [step.id, step.id])))
      : previous.attempts,
    status: isApprovalReverted(changedFields) ? 'draft' : previous.status,
    updatedAt: context.now,
  };
}

/** Creates or replaces one change. A duplicate cue order shifts later cues by 1. */
export function saveChange(production: Production, fields: ChangeFields, context: EditContext): Production {
  const previous = findChange(production, fields.id);
  const change = buildChange(production, previous, fields, context);
  return change === previous
    ? production
    : { ...production, changes: insertInCueOrder(production.changes, change) };
}

/** Edits many existing changes in one pass, under the rules of `saveChange`. */
export function patchChanges(
  production: Production,
  patches: readonly ChangePatch[],
  context: EditContext,
): Production {
  const patchesById = new Map(patches.map((patch) => [patch.id, patch]));
  const changes = production.changes.map((change) => {
    const patch = patchesById.get(change.id);
    return patch ? buildChange(production, change, { ...change, ...patch }, context) : change;
  });
  return changes.every((change, index) => change === production.changes[index])
    ? production
    : { ...production, changes };
}

/** Appends drafts. Their cue orders must ascend from `getNextCueOrder(production)` or above. */
export function appendChanges(
  production: Production,
  additions: readonly ChangeFields[],
  context: EditContext,
): Production {
  if (additions.length === 0) return production;
  const drafts = additions.map((fields) => buildChange(production, undefined, fields, context));
  return { ...production, changes: [...production.changes, ...drafts] };
}

export function deleteChanges(production: Production, changeIds: readonly string[]): Production {
  const deletedIds = new Set(changeIds);
  const changes = production.changes.filter((change) => !deletedIds.has(change.id));
  return changes.length === production.changes.length ? production : { ...production, changes };
}
