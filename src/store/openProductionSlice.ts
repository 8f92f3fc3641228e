import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Production } from '../production/schema';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';

const MAX_UNDO_COUNT = 100;

/** `description` names the edit between `production` and its neighbour in the history. */
type Snapshot = { production: Production; description: string };

type OpenProductionState = {
  past: Snapshot[];
  present: Production | null;
  future: Snapshot[];
  workspace: Workspace;
};

const initialState: OpenProductionState = { past: [], present: null, future: [], workspace: EMPTY_WORKSPACE };

export const productionDeleted = createAction<string>('productionDeleted');

/** Makes the last snapshot of `source` the present and pushes the old present onto `target`. */
function restoreSnapshot(
  state: OpenProductionState,
  source: 'past' | 'future',
  target: 'past' | 'future',
): OpenProductionState {
  const snapshot = state[source].at(-1);
  if (!snapshot || !state.present) return state;
  return {
    ...state,
    // Making a backup is not an edit, so its date is not undone.
    present: { ...snapshot.production, lastBackupAt: state.present.lastBackupAt },
    [source]: state[source].slice(0, -1),
    [target]: [...state[target], { production: state.present, description: snapshot.description }],
  };
}

export const openProductionSlice = createSlice({
  name: 'openProduction',
  initialState,
  reducers: {
    productionOpened: (_, { payload }: PayloadAction<{ production: Production; workspace: Workspace }>) => ({
      ...initialState,
      present: payload.production,
      workspace: payload.workspace,
    }),
    productionEdited: (draft, { payload }: PayloadAction<Snapshot>) => {
      const state = original(draft) ?? draft;
      if (!state.present) return state;
      const past = [...state.past, { production: state.present, description: payload.description }].slice(
        -MAX_UNDO_COUNT,
      );
      return { ...state, past, present: payload.production, future: [] };
    },
    editUndone: (draft) => restoreSnapshot(original(draft) ?? draft, 'past', 'future'),
    editRedone: (draft) => restoreSnapshot(original(draft) ?? draft, 'future', 'past'),
    backupCreated: (draft, { payload }: PayloadAction<{ id: string; createdAt: string }>) => {
      if (draft.present?.id === payload.id) draft.present.lastBackupAt = payload.createdAt;
    },
    workspaceUpdated: (draft, { payload }: PayloadAction<Partial<Workspace>>) => {
      Object.assign(draft.workspace, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(productionDeleted, (draft, { payload: id }) =>
      draft.present?.id === id ? initialState : draft,
    );
  },
});

export const { productionOpened, productionEdited, editUndone, editRedone, backupCreated, workspaceUpdated } =
  openProductionSlice.actions;
