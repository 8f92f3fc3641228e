import { loadLibrary, openProduction, verifyLibrary } from '../../src/store/libraryThunks';
import { createStore } from '../../src/store/store';
import { createMemoryServices, createMemoryStorage } from './memoryServices';

/** Starts a store on `storage` and `replicaStorage` as a launch of the app does. */
export async function launchStore(storage?, replicaStorage?) {
  const services = createMemoryServices(storage, replicaStorage);
  const store = createStore(services);
  await store.dispatch(loadLibrary());
  await store.dispatch(verifyLibrary());
  return {
    ...store,
    services,
    storage: services.storage,
    replicaStorage: services.replicaStorage,
    getPresent: () => store.getState().openProduction.present,
    getWorkspace: () => store.getState().openProduction.workspace,
  };
}

/** Launches on a copy of what `app` has written so far, as after a kill. */
export function relaunchStore({ storage, replicaStorage }) {
  return launchStore(createMemoryStorage(storage.values), createMemoryStorage(replicaStorage.values));
}

/** Awaits `launch`, opens the only production in its library, and returns the store. */
export async function openAfterLaunch(launch) {
  const app = await launch;
  const [id] = Object.keys(app.getState().library.entries);
  await app.dispatch(openProduction(id));
  return app;
}
