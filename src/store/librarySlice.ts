import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { productionDeleted } from './openProductionSlice';
import type { ProductionSummary } from './persistence/productionIndex';
import type { LoadFailure } from './persistence/repository';

export type LibraryEntry = { id: string; summary: ProductionSummary | null; failure?: LoadFailure };

type LibraryState = {
  status: 'loading' | 'ready' | 'failed';
  entries: Record<string, LibraryEntry>;
  hasFailedWrite: boolean;
};

const initialState: LibraryState = { status: 'loading', entries: {}, hasFailedWrite: false };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded: (draft, { payload }: PayloadAction<LibraryEntry[]>) => {
      draft.status = 'ready';
      for (const entry of payload) draft.entries[entry.id] = entry;
    },
    libraryLoadFailed: (draft) => {
      draft.status = 'failed';
    },
    summaryUpdated: (draft, { payload: summary }: PayloadAction<ProductionSummary>) => {
      draft.entries[summary.id] = { id: summary.id, summary };
    },
    productionLoadFailed: (draft, { payload }: PayloadAction<{ id: string; failure: LoadFailure }>) => {
      if (payload.id in draft.entries) draft.entries[payload.id].failure = payload.failure;
    },
    writesFlushed: (draft, { payload }: PayloadAction<{ isSaved: boolean }>) => {
      draft.hasFailedWrite = !payload.isSaved;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(productionDeleted, (draft, { payload: id }) => {
      delete draft.entries[id];
    });
  },
});

export const { libraryLoaded, libraryLoadFailed, summaryUpdated, productionLoadFailed, writesFlushed } =
  librarySlice.actions;
