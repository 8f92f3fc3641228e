import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { productionDeleted, productionOpened } from './openProductionSlice';
import type { FieldFailure } from './persistence/workspaceStorage';

/** `cause` is a sentence for the user. */
export type FailedWrite = { id: string; cause: string };

type StorageStatusState = {
  /** One item for each production whose last write failed. */
  failedWrites: FailedWrite[];
  /** Names a production whose deletion could not be written. */
  deletedTitles: Record<string, string>;
  /** The productions read from the replica, until the user acknowledges them. */
  recoveredIds: string[];
  /** The fields of the open workspace that could not be loaded, until the user acknowledges them. */
  fieldFailures: FieldFailure[];
};

const initialState: StorageStatusState = {
  failedWrites: [],
  deletedTitles: {},
  recoveredIds: [],
  fieldFailures: [],
};

/** What the user must be told about storage. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    failedWritesChanged: (draft, { payload }: PayloadAction<FailedWrite[]>) => {
      draft.failedWrites = payload;
    },
    productionRecovered: (draft, { payload: id }: PayloadAction<string>) => {
      if (!draft.recoveredIds.includes(id)) draft.recoveredIds.push(id);
    },
    recoveryAcknowledged: (draft) => {
      draft.recoveredIds = [];
    },
    fieldFailuresAcknowledged: (draft) => {
      draft.fieldFailures = [];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(productionOpened, (draft, { payload }) => {
        draft.fieldFailures = payload.failures;
      })
      .addCase(productionDeleted, (draft, { payload }) => {
        draft.deletedTitles[payload.id] = payload.title;
        draft.recoveredIds = draft.recoveredIds.filter((id) => id !== payload.id);
      });
  },
});

export const { failedWritesChanged, productionRecovered, recoveryAcknowledged, fieldFailuresAcknowledged } =
  storageStatusSlice.actions;
