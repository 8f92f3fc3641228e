import { createBlankChange } from '../edits/changes';
import { findChange, findRecordByName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { addMarks } from './runMarks';
import type { RunThrough, UnplannedChange } from './runThrough';

/** Builds the draft that represents `unplanned` until it is applied. */
export function createUnplannedDraft(production: Production, unplanned: UnplannedChange): QuickChange {
  return {
    ...createBlankChange(production, unplanned.changeId),
    cueLabel: unplanned.cueLabel,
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

function createUnusedLabel(production: Production, run: RunThrough): string {
  const usedLabels = new Set(
    [...production.changes, ...run.unplannedChanges].map(({ cueLabel }) => cueLabel),
  );
  let number = 1;
  while (usedLabels.has(`Unplanned ${number}`)) number += 1;
  return `Unplanned ${number}`;
}

/** Adds an unplanned change and marks its exit. Its performer can be named later. */
export function addUnplannedChange(
  production: Production,
  run: RunThrough,
  fields: Pick<UnplannedChange, 'changeId' | 'rowIndex'>,
  nowMs: number,
): RunThrough {
  const unplanned = { ...fields, cueLabel: createUnusedLabel(production, run), performerName: '' };
  const next = { ...run, unplannedChanges: [...run.unplannedChanges, unplanned] };
  return addMarks(next, [createUnplannedDraft(production, unplanned)], 'exit', nowMs);
}

export function setUnplannedPerformer(run: RunThrough, changeId: string, performerName: string): RunThrough {
  const unplannedChanges = run.unplannedChanges.map((unplanned) =>
    unplanned.changeId === changeId ? { ...unplanned, performerName } : unplanned,
  );
  return { ...run, unplannedChanges };
}
