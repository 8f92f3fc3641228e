import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { librarySlice, summaryUpdated, writesFlushed } from './librarySlice';
import {
  backupCreated,
  editRedone,
  editUndone,
  openProductionSlice,
  productionEdited,
  workspaceUpdated,
} from './openProductionSlice';
import { summarizeProduction } from './persistence/productionIndex';
import { Repository } from './persistence/repository';

const rootReducer = combineSlices(librarySlice, openProductionSlice);

type ThunkExtra = { services: Services; repository: Repository };
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const repository = new Repository(services.storage, (isSaved) =>
    store.dispatch(writesFlushed({ isSaved })),
  );

  const autosave = createListenerMiddleware<RootState>();
  autosave.startListening({
    matcher: isAnyOf(productionEdited, editUndone, editRedone, backupCreated),
    effect: (_, { getState, dispatch }) => {
      const { present } = getState().openProduction;
      if (!present) return;
      repository.saveProduction(present);
      dispatch(summaryUpdated(summarizeProduction(present)));
    },
  });
  autosave.startListening({
    actionCreator: workspaceUpdated,
    effect: (_, { getState }) => {
      const { present, workspace } = getState().openProduction;
      if (!present) return;
      repository.saveWorkspace(present.id, workspace);
      // Not debounced: a run-through tap must survive the app being killed.
      void repository.flush();
    },
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The development checks traverse the whole state, undo history included, on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, repository } },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(autosave.middleware),
    devTools: false,
  });
  return store;
}
