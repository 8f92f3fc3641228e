import { listChangesUsing } from '../production/records';
import type { Production, QuickChange, RecordType } from '../production/schema';
import { searchChanges } from './changeSearch';
import { getConflicts } from './conflicts';
import { getSchedule } from './schedule';
import { getStaffingProblem } from './staffing';

const PERMANENT_FILTERS = ['All', 'Overrun', 'Conflicted', 'Draft', 'Approved'] as const;
/** Offered only while some change has that mark. */
const MARK_FILTERS = ['No dresser', 'Short-handed', 'Back to back', 'Not rehearsed'] as const;
type ChangeFilter = (typeof PERMANENT_FILTERS | typeof MARK_FILTERS)[number];

/** Everything that narrows the list of changes. */
export type ChangeCriteria = {
  filter: ChangeFilter;
  query: string;
  usedRecord?: { type: RecordType; id: string };
};

export const ALL_CHANGES: ChangeCriteria = { filter: 'All', query: '' };

export function isNarrowed({ filter, query, usedRecord }: ChangeCriteria): boolean {
  return filter !== 'All' || query.trim() !== '' || usedRecord !== undefined;
}

function createPredicates(production: Production): Record<ChangeFilter, (change: QuickChange) => boolean> {
  const overruns = new Set(getSchedule(production).overruns);
  const { groupsByChangeId } = getConflicts(production);
  return {
    All: () => true,
    Overrun: (change) => overruns.has(change),
    Conflicted: (change) => groupsByChangeId.has(change.id),
    Draft: (change) => change.status === 'draft',
    Approved: (change) => change.status === 'approved',
    'No dresser': (change) => getStaffingProblem(change) === 'noDresser',
    'Short-handed': (change) => getStaffingProblem(change) === 'shortHanded',
    'Back to back': (change) => change.isBackToBack,
    'Not rehearsed': (change) => change.isUnrehearsed,
  };
}

/** Applies every criterion but the filter. */
function listCandidates(production: Production, { query, usedRecord }: ChangeCriteria): QuickChange[] {
  const changes = usedRecord
    ? listChangesUsing(production, usedRecord.type, usedRecord.id)
    : production.changes;
  return searchChanges(production, changes, query);
}

export function listMatchingChanges(production: Production, criteria: ChangeCriteria): QuickChange[] {
  return listCandidates(production, criteria).filter(createPredicates(production)[criteria.filter]);
}

export type FilterOption = { filter: ChangeFilter; count: number };

/** Lists the filters on offer, each with the number of changes that choosing it would show. */
export function listFilterOptions(production: Production, criteria: ChangeCriteria): FilterOption[] {
  const candidates = listCandidates(production, criteria);
  const predicates = createPredicates(production);
  const createOption = (filter: ChangeFilter): FilterOption => ({
    filter,
    count: candidates.filter(predicates[filter]).length,
  });
  return [
    ...PERMANENT_FILTERS.map(createOption),
    ...MARK_FILTERS.map(createOption).filter(({ filter, count }) => count > 0 || filter === criteria.filter),
  ];
}

/** Returns the first change that followed `changeId` in `previous` and meets `criteria` in `saved`. */
export function findNextChange(
  previous: Production,
  saved: Production,
  changeId: string,
  criteria: ChangeCriteria,
): QuickChange | undefined {
  const index = previous.changes.findIndex((change) => change.id === changeId);
  const followingIds = new Set(previous.changes.slice(index + 1).map((change) => change.id));
  return listMatchingChanges(saved, criteria).find((change) => followingIds.has(change.id));
}
