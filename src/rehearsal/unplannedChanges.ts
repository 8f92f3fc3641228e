import { createBlankChange } from '../edits/changes';
import { findChange, findRecordByName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { addMarks } from './runMarks';
import type { RunThrough, UnplannedChange } from './runThrough';

/** Builds the draft that represents `unplanned` until it is applied. */
export function createUnplannedDraft(production: Production, unplanned: UnplannedChange): QuickChange {
  return {
    ...createBlankChange(production, unplanned.changeId),
    cueLabel: `Unplanned ${unplanned.number}`,
    performerId: findRecordByName(production.performers, unplanned.performerName)?.id ?? null,
    attempts: [],
    status: 'draft',
    updatedAt: production.updatedAt,
  };
}

/** Omits the unplanned changes that have been applied, which are now changes of `production`. */
export function listUnappliedChanges(
  production: Production,
  { unplannedChanges }: Pick<RunThrough, 'unplannedChanges'>,
): UnplannedChange[] {
  return unplannedChanges.filter(({ changeId }) => !findChange(production, changeId));
}

/** Adds an unplanned change and marks its exit. Its performer can be named later. */
export function addUnplannedChange(
  production: Production,
  run: RunThrough,
  fields: Pick<UnplannedChange, 'changeId' | 'sortSec'>,
  nowMs: number,
): RunThrough {
  const unplanned = { ...fields, number: (run.unplannedChanges.at(-1)?.number ?? 0) + 1, performerName: '' };
  const next = { ...run, unplannedChanges: [...run.unplannedChanges, unplanned] };
  return addMarks(next, [createUnplannedDraft(production, unplanned)], 'exit', nowMs);
}

export function setUnplannedPerformer(run: RunThrough, changeId: string, performerName: string): RunThrough {
  const unplannedChanges = run.unplannedChanges.map((unplanned) =>
    unplanned.changeId === changeId ? { ...unplanned, performerName } : unplanned,
  );
  return { ...run, unplannedChanges };
}
