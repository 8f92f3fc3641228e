import * as v from 'valibot';
import { findRecord, getRecordName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getResourceIds } from '../schedule/schedule';

/** Null selects everyone. */
export const sheetFilterSchema = v.nullable(
  v.object({ type: v.picklist(['dresser', 'performer']), id: v.string() }),
);
export type SheetFilter = v.InferOutput<typeof sheetFilterSchema>;

/** The changes that a filter selects, each list in cue order. */
export type SheetScope = {
  filter: SheetFilter;
  label: string;
  approved: QuickChange[];
  drafts: QuickChange[];
  /** Changes with an empty team. A dresser filter includes all of them, since they are on no track. */
  unstaffed: QuickChange[];
};

export const SAFETY_REMINDER =
  'Rehearse every change under show conditions. Before performance, verify garments, fasteners, routes, assignments, mic cables and emergency releases.';

/** A `requestedFilter` whose record has been deleted selects everyone. */
export function getSheetScope(production: Production, requestedFilter: SheetFilter): SheetScope {
  const filter =
    requestedFilter && findRecord(production, requestedFilter.type, requestedFilter.id)
      ? requestedFilter
      : null;
  const changes = filter
    ? production.changes.filter((change) => getResourceIds(change, filter.type).includes(filter.id))
    : production.changes;
  return {
    filter,
    label: filter
      ? `${filter.type === 'dresser' ? 'Dresser' : 'Performer'}: ${getRecordName(production, filter.type, filter.id)}`
      : 'Everyone',
    approved: changes.filter((change) => change.status === 'approved'),
    drafts: changes.filter((change) => change.status === 'draft'),
    unstaffed: (filter?.type === 'dresser' ? production.changes : changes).filter(
      (change) => change.dresserIds.length === 0,
    ),
  };
}

export function describeCounts({ approved, drafts }: SheetScope): string {
  return `${approved.length} approved, ${drafts.length} still draft`;
}
