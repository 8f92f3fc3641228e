import { findLookError } from '../production/looks';
import { findChange } from '../production/records';
import type { Attempt, ChangeFields, EditContext, Production, QuickChange, Step } from '../production/schema';
import { ValidationError } from '../production/validationError';
import { isSamePlan } from './approval';
import { getNextCueOrder, insertInCueOrder } from './cueOrder';

export type ChangePatch = Pick<ChangeFields, 'id'> & Partial<Omit<ChangeFields, 'cueOrder'>>;

export function createBlankChange(production: Production, id: string): ChangeFields {
  return {
    id,
    cueLabel: '',
    cueOrder: getNextCueOrder(production),
    windowStartSec: null,
    windowLengthSec: null,
    performerId: null,
    fromLookId: null,
    toLookId: null,
    stationId: null,
    dresserIds: [],
    notes: '',
    steps: [],
  };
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

function unlinkDeletedSteps(previous: QuickChange, steps: readonly Step[]): Attempt[] {
  if (previous.steps === steps) return previous.attempts;
  return remapAttemptSteps(previous.attempts, new Map(steps.map((step) => [step.id, step.id])));
}

/** A literal gives every change one hidden class. With a spread, each pass over the changes is twice as slow. */
function createDraft(fields: ChangeFields, attempts: Attempt[], context: EditContext): QuickChange {
  return {
    id: fields.id,
    cueLabel: fields.cueLabel,
    cueOrder: fields.cueOrder,
    windowStartSec: fields.windowStartSec,
    windowLengthSec: fields.windowLengthSec,
    performerId: fields.performerId,
    fromLookId: fields.fromLookId,
    toLookId: fields.toLookId,
    stationId: fields.stationId,
    dresserIds: fields.dresserIds,
    notes: fields.notes,
    steps: fields.steps,
    attempts,
    status: 'draft',
    updatedAt: context.now,
  };
}

/** Every created or edited change is built here. Returns `previous` when nothing differs. */
function buildChange(
  production: Production,
  previous: QuickChange | undefined,
  fields: ChangeFields,
  context: EditContext,
): QuickChange {
  const lookError = findLookError(production, fields);
  if (lookError) throw new ValidationError(lookError);
  if (!previous) return createDraft(fields, [], context);
  if (!isSamePlan(previous, fields)) {
    return createDraft(fields, unlinkDeletedSteps(previous, fields.steps), context);
  }
  const { cueLabel, cueOrder, notes } = fields;
  if (cueLabel === previous.cueLabel && cueOrder === previous.cueOrder && notes === previous.notes)
    return previous;
  return { ...previous, cueLabel, cueOrder, notes, updatedAt: context.now };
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
