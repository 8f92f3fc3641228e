import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { formatList } from '../format/text';
import type { Production } from '../production/schema';
import { summarizeProduction } from './productionSummary';
import type { RootState } from './store';

export function selectProduction(state: RootState): Production {
  const { present } = state.openProduction;
  if (!present)
    throw new Error('selectProduction requires an open production, but openProduction.present is null');
  return present;
}

/** Most recently edited first. The open production is summarized here, on demand, to keep that out of Save. */
export const selectLibraryEntries = createSelector(
  [(state: RootState) => state.library.entries, (state: RootState) => state.openProduction.present],
  (entries, present) =>
    orderBy(
      Object.values(entries).map((entry) =>
        entry.id === present?.id ? { ...entry, summary: summarizeProduction(present) } : entry,
      ),
      [(entry) => entry.summary?.updatedAt ?? '', 'id'],
      ['desc', 'asc'],
    ),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export function selectUndoDescription(state: RootState): string | undefined {
  return state.openProduction.past.at(-1)?.description;
}

export function selectRedoDescription(state: RootState): string | undefined {
  return state.openProduction.future.at(-1)?.description;
}

export function selectHasFailedWrite(state: RootState): boolean {
  return state.storageStatus.failedWrites.length > 0;
}

/** Names a production that cannot be read and is not in the index. */
export const UNKNOWN_TITLE = 'Unnamed production';

export function selectTitle({ openProduction, library, storageStatus }: RootState, id: string): string {
  if (openProduction.present?.id === id) return openProduction.present.title;
  return library.entries[id]?.summary?.title ?? storageStatus.deletedTitles[id] ?? UNKNOWN_TITLE;
}

export const selectTitles = lruMemoize(
  (state: RootState) => Object.keys(state.library.entries).map((id) => selectTitle(state, id)),
  { resultEqualityCheck: isEqual },
);

/** Formats the titles of the productions `ids` as “A” and “B”. */
function selectQuotedTitles(state: RootState, ids: readonly string[]): string {
  return formatList(ids, (id) => `“${selectTitle(state, id)}”`);
}

export function selectUnsavedTitles(state: RootState): string {
  return selectQuotedTitles(
    state,
    state.storageStatus.failedWrites.map(({ id }) => id),
  );
}

export function selectRecoveredTitles(state: RootState): string {
  return selectQuotedTitles(state, state.storageStatus.recoveredIds);
}
