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
import { uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { describeFailure } from '../format/failureText';
import type { Services } from '../services';
import { librarySlice } from './librarySlice';
import {
  backupSaved,
  editRedone,
  editUndone,
  openProductionSlice,
  productionEdited,
  workspaceUpdated,
} from './openProductionSlice';
import { Repository } from './persistence/repository';
import { failedWritesChanged, productionRecovered, storageStatusSlice } from './storageStatusSlice';

const rootReducer = combineSlices(librarySlice, openProductionSlice, storageStatusSlice);

type ThunkExtra = { services: Services; repository: Repository };
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const repository = new Repository(services, {
    onFlushed(failures) {
      const failedWrites = uniqBy(failures, ({ id }) => id).map(({ id, error }) => ({
        id,
        cause: describeFailure(error),
      }));
      if (!isEqual(failedWrites, store.getState().storageStatus.failedWrites))
        store.dispatch(failedWritesChanged(failedWrites));
    },
    onRecovered: (id) => store.dispatch(productionRecovered(id)),
  });

  const autosave = createListenerMiddleware<RootState>();
  autosave.startListening({
    matcher: isAnyOf(productionEdited, editUndone, editRedone, backupSaved),
    effect: (_, { getState }) => {
      const { present } = getState().openProduction;
      if (present) repository.saveProduction(present);
    },
  });
  autosave.startListening({
    actionCreator: workspaceUpdated,
    effect: ({ payload: fields }, { getState }) => {
      const { present } = getState().openProduction;
      if (!present) return;
      repository.saveWorkspaceFields(present.id, fields);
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
