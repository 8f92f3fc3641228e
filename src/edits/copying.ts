import { difference } from 'es-toolkit/array';
import { pickChangeFields } from '../production/changeFields';
import { listPerformerLooks } from '../production/looks';
import { findRecord, findRecordByName } from '../production/records';
import type { ChangeFields, Look, Production, QuickChange, Step } from '../production/schema';
import { createStep } from '../production/steps';
import { saveChange } from './changes';
import { getNextCueOrder } from './cueOrder';
import type { EditContext } from './edit';

export function copySteps(steps: readonly Step[], createId: EditContext['createId']): Step[] {
  return steps.map((step) => createStep(step, createId));
}

/** Returns the fields of a new last change that equals `source`, without its status and attempts. */
export function copyChangeFields(
  production: Production,
  source: QuickChange,
  createId: EditContext['createId'],
): ChangeFields {
  return {
    ...pickChangeFields(source),
    id: createId(),
    cueOrder: getNextCueOrder(production),
    steps: copySteps(source.steps, createId),
  };
}

/** Lists the performers who have a change with the cue label and start of `source`, its own included. */
export function listPerformersAtCue(production: Production, source: QuickChange): string[] {
  return production.changes.flatMap(({ cueLabel, windowStartSec, performerId }) =>
    cueLabel === source.cueLabel && windowStartSec === source.windowStartSec ? (performerId ?? []) : [],
  );
}

/**
 * Inserts a copy of `source` after it for each performer who has no change at that cue yet. A look that
 * the performer lacks is copied with its garment notes.
 */
export function copyToPerformers(
  production: Production,
  source: QuickChange,
  performerIds: readonly string[],
  context: EditContext,
): Production {
  const newLooks: Look[] = [];
  function resolveLookId(sourceLookId: string | null, performerId: string): string | null {
    const sourceLook = findRecord(production, 'look', sourceLookId);
    if (!sourceLook) return null;
    const ownLook = findRecordByName(listPerformerLooks(production, performerId), sourceLook.name);
    if (ownLook) return ownLook.id;
    const newLook = { ...sourceLook, id: context.createId(), performerId };
    newLooks.push(newLook);
    return newLook.id;
  }
  const copies = difference(performerIds, listPerformersAtCue(production, source)).map(
    (performerId, index) => ({
      ...copyChangeFields(production, source, context.createId),
      cueOrder: source.cueOrder + index + 1,
      performerId,
      fromLookId: resolveLookId(source.fromLookId, performerId),
      toLookId: resolveLookId(source.toLookId, performerId),
    }),
  );
  const withLooks =
    newLooks.length > 0 ? { ...production, looks: [...production.looks, ...newLooks] } : production;
  return copies.reduce((next, fields) => saveChange(next, fields, context), withLooks);
}
