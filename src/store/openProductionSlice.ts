import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object';
import type { Production } from '../production/schema';
import type { LoadedWorkspace } from './persistence/workspaceStorage';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';

const MAX_UNDO_COUNT = 100;

/** `description` names the edit between `production` and its neighbour in the history. */
type Snapshot = { production: Production; description: string };
type History = { past: Snapshot[]; future: Snapshot[] };

type OpenProductionState = History & {
  present: Production | null;
  workspace: Workspace;
  /** The histories of the productions that were open earlier, by production id. */
  suspendedHistories: Record<string, History | undefined>;
};

const initialState: OpenProductionState = {
  past: [],
  present: null,
  future: [],
  workspace: EMPTY_WORKSPACE,
  suspendedHistories: {},
};

export const productionDeleted = createAction<{ id: string; title: string }>('productionDeleted');

/** Makes the last snapshot of `source` the present and pushes the old present onto `target`. */
function restoreSnapshot(
  state: OpenProductionState,
  source: keyof History,
  target: keyof History,
): OpenProductionState {
  const snapshot = state[source].at(-1);
  if (!snapshot || !state.present) return state;
  return {
    ...state,
    present: snapshot.production,
    [source]: state[source].slice(0, -1),
    [target]: [...state[target], { production: state.present, description: snapshot.description }],
  };
}

export const openProductionSlice = createSlice({
  name: 'openProduction',
  initialState,
  reducers: {
    productionOpened: (draft, { payload }: PayloadAction<LoadedWorkspace & { production: Production }>) => {
      const { past, present, future, suspendedHistories } = original(draft) ?? draft;
      const { production, workspace } = payload;
      const histories = present
        ? { ...suspendedHistories, [present.id]: { past, future } }
        : suspendedHistories;
      return {
        ...initialState,
        ...histories[production.id],
        present: production,
        workspace,
        suspendedHistories: omit(histories, [production.id]),
      };
    },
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
    /** Saving a backup is not an edit, so its date goes into every snapshot and is not undone. */
    backupSaved: (draft, { payload }: PayloadAction<{ id: string; createdAt: string }>) => {
      if (draft.present?.id !== payload.id) return;
      draft.present.lastBackupAt = payload.createdAt;
      for (const { production } of [...draft.past, ...draft.future])
        production.lastBackupAt = payload.createdAt;
    },
    workspaceUpdated: (draft, { payload }: PayloadAction<Partial<Workspace>>) => {
      Object.assign(draft.workspace, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(productionDeleted, (draft, { payload: { id } }) => {
      const state = original(draft) ?? draft;
      const suspendedHistories = omit(state.suspendedHistories, [id]);
      return { ...(state.present?.id === id ? initialState : state), suspendedHistories };
    });
  },
});

export const { productionOpened, productionEdited, editUndone, editRedone, backupSaved, workspaceUpdated } =
  openProductionSlice.actions;
