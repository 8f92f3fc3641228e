import { pickChangeFields } from '../production/changeFields';
import { getRecordName } from '../production/records';
import type { ChangeFields, Production, QuickChange, Step } from '../production/schema';
import { createStep } from '../production/steps';
import { saveChange } from './changes';
import { getNextCueOrder } from './cueOrder';
import type { EditContext } from './edit';
import { createRecordResolver } from './recordResolver';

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

/** Inserts a copy of `source` after it for each performer. Looks are matched or created by name. */
export function copyToPerformers(
  production: Production,
  source: QuickChange,
  performerIds: readonly string[],
  context: EditContext,
): Production {
  const resolver = createRecordResolver(production, context);
  const resolveLookId = (lookId: string | null, performerId: string): string | null =>
    lookId === null
      ? null
      : resolver.resolveId('look', getRecordName(production, 'look', lookId), performerId);
  const copies = performerIds.map((performerId, index) => ({
    ...copyChangeFields(production, source, context.createId),
    cueOrder: source.cueOrder + index + 1,
    performerId,
    fromLookId: resolveLookId(source.fromLookId, performerId),
    toLookId: resolveLookId(source.toLookId, performerId),
  }));
  return copies.reduce((next, fields) => saveChange(next, fields, context), resolver.getProduction());
}
