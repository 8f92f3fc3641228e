import * as v from 'valibot';
import { findRecord, getRecordName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { formatCount } from '../format/text';
import { listOwnChanges } from './tracks/trackOrder';

/** Null selects everyone. */
export const sheetFilterSchema = v.nullable(
  v.object({ type: v.picklist(['dresser', 'performer']), id: v.string() }),
);
export type SheetFilter = v.InferOutput<typeof sheetFilterSchema>;

/** The changes that a filter selects, each list in cue order. */
export type SheetScope = {
  filter: SheetFilter;
  label: string;
  changes: QuickChange[];
  approved: QuickChange[];
  drafts: QuickChange[];
};

export const SAFETY_REMINDER =
  'Rehearse every change under show conditions. Before performance, verify garments, fasteners, routes, assignments, mic cables and emergency releases.';

export const NOTHING_APPROVED_MESSAGE = 'Approve at least one change to export';

/** A `requestedFilter` whose record has been deleted selects everyone. */
export function getSheetScope(production: Production, requestedFilter: SheetFilter): SheetScope {
  const filter =
    requestedFilter && findRecord(production, requestedFilter.type, requestedFilter.id)
      ? requestedFilter
      : null;
  const changes = filter ? listOwnChanges(production, filter.id) : production.changes;
  return {
    filter,
    label: filter
      ? `${filter.type === 'dresser' ? 'Dresser' : 'Performer'}: ${getRecordName(production, filter.type, filter.id)}`
      : 'Everyone',
    changes,
    approved: changes.filter((change) => change.status === 'approved'),
    drafts: changes.filter((change) => change.status === 'draft'),
  };
}

export function describeCounts({ approved, drafts }: SheetScope): string {
  return `${approved.length} approved, ${drafts.length} still draft`;
}

export function describeOmittedDrafts({ drafts }: SheetScope): string {
  return `${formatCount(drafts.length, 'draft')} left out`;
}
