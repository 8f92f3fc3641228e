import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array';
import type { Production } from '../production/schema';
import type { RootState } from './store';

export function selectProduction(state: RootState): Production {
  const { present } = state.openProduction;
  if (!present)
    throw new Error('selectProduction requires an open production, but openProduction.present is null');
  return present;
}

/** Most recently edited first. */
export const selectLibraryEntries = createSelector([(state: RootState) => state.library.entries], (entries) =>
  orderBy(Object.values(entries), [(entry) => entry.summary?.updatedAt ?? '', 'id'], ['desc', 'asc']),
);

export function selectUndoDescription(state: RootState): string | undefined {
  return state.openProduction.past.at(-1)?.description;
}

export function selectRedoDescription(state: RootState): string | undefined {
  return state.openProduction.future.at(-1)?.description;
}

export function selectHasFailedWrite(state: RootState): boolean {
  return state.library.hasFailedWrite;
}

export const selectTitles = createSelector([selectLibraryEntries], (entries) =>
  entries.flatMap((entry) => entry.summary?.title ?? []),
);
