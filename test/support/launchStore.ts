import { loadLibrary, verifyLibrary } from '../../src/store/libraryThunks';
import { createStore } from '../../src/store/store';
import { createMemoryServices } from './memoryServices';

/** Starts a store on `storage` as a launch of the app does. */
export async function launchStore(storage?) {
  const services = createMemoryServices(storage);
  const store = createStore(services);
  await store.dispatch(loadLibrary());
  await store.dispatch(verifyLibrary());
  return {
    ...store,
    services,
    storage: services.storage,
    getPresent: () => store.getState().openProduction.present,
  };
}
