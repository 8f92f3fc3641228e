import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';
import { productionDeleted } from './openProductionSlice';
import type { LoadFailure } from './persistence/replicatedStorage';
import type { ProductionSummary } from './productionSummary';

export type LibraryEntry = { id: string; summary: ProductionSummary | null; failure?: LoadFailure };

type LibraryState = {
  status: 'loading' | 'ready' | 'failed';
  /** A sentence for the user. Read only while `status` is "failed". */
  failureCause: string;
  entries: Record<string, LibraryEntry>;
};

const initialState: LibraryState = { status: 'loading', failureCause: '', entries: {} };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded: (draft, { payload }: PayloadAction<LibraryEntry[]>) => {
      draft.status = 'ready';
      for (const entry of payload) draft.entries[entry.id] = entry;
    },
    libraryLoadFailed: (draft, { payload: cause }: PayloadAction<string>) => {
      draft.failureCause = cause;
      draft.status = 'failed';
    },
    summaryUpdated: (draft, { payload: summary }: PayloadAction<ProductionSummary>) => {
      const entry = { id: summary.id, summary };
      // An equal entry keeps its identity, so that opening a production does not re-render the list.
      if (!isEqual(draft.entries[summary.id], entry)) draft.entries[summary.id] = entry;
    },
    productionLoadFailed: (draft, { payload }: PayloadAction<{ id: string; failure: LoadFailure }>) => {
      if (payload.id in draft.entries) draft.entries[payload.id].failure = payload.failure;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(productionDeleted, (draft, { payload }) => {
      delete draft.entries[payload.id];
    });
  },
});

export const { libraryLoaded, libraryLoadFailed, summaryUpdated, productionLoadFailed } =
  librarySlice.actions;
