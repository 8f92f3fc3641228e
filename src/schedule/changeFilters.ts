import { weakMapMemoize } from 'reselect';
import { normalizeSearchText } from '../format/text';
import { getRecords, RECORD_TYPES } from '../production/records';
import type { NamedRecord, Production, QuickChange } from '../production/schema';
import { getConflicts } from './conflicts';
import { getSchedule } from './schedule';

export const CHANGE_FILTERS = ['All', 'Overrun', 'Conflicted', 'Draft', 'Approved'] as const;
export type ChangeFilter = (typeof CHANGE_FILTERS)[number];

export function filterChanges(production: Production, filter: ChangeFilter): QuickChange[] {
  switch (filter) {
    case 'All':
      return production.changes;
    case 'Overrun':
      return getSchedule(production).overruns;
    case 'Conflicted': {
      const { groupsByChangeId } = getConflicts(production);
      return production.changes.filter((change) => groupsByChangeId.has(change.id));
    }
    case 'Draft':
      return production.changes.filter((change) => change.status === 'draft');
    case 'Approved':
      return production.changes.filter((change) => change.status === 'approved');
  }
}

const getRecordSearchText = weakMapMemoize((record: NamedRecord) => normalizeSearchText(record.name));
const getChangeSearchText = weakMapMemoize((change: QuickChange) =>
  normalizeSearchText(
    [change.cueLabel, change.notes, ...change.steps.map((step) => step.description)].join('|'),
  ),
);

/** Matches `query` against cue labels, notes, steps and the names of referenced records. */
export function searchChanges(production: Production, changes: QuickChange[], query: string): QuickChange[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return changes;
  const records = RECORD_TYPES.flatMap((type) => getRecords(production, type));
  const matchingIds = new Set<string | null>(
    records.filter((record) => getRecordSearchText(record).includes(searchText)).map((record) => record.id),
  );
  return changes.filter(
    (change) =>
      getChangeSearchText(change).includes(searchText) ||
      [change.performerId, change.fromLookId, change.toLookId, change.stationId, ...change.dresserIds].some(
        (id) => matchingIds.has(id),
      ),
  );
}
