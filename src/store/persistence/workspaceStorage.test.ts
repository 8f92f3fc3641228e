import { buildProduction } from '../../../test/support/builders';
import { launchStore, openAfterLaunch, relaunchStore } from '../../../test/support/launchStore';
import { startRunThrough } from '../../rehearsal/runThrough';
import { flushWrites } from '../editThunks';
import { acknowledgeFieldFailures, addProduction, openProduction } from '../libraryThunks';
import { workspaceUpdated } from '../openProductionSlice';
import { getWorkspaceKey } from './storageKeys';

const production = buildProduction();
const runThrough = startRunThrough(null, 0, 1000);
const sheetFilter = { type: 'dresser', id: production.dressers[0].id };
const runKey = getWorkspaceKey(production.id, 'runThrough');
const listFailures = (store) => store.getState().storageStatus.fieldFailures;
let app;

function truncateRun({ values }) {
  values.set(runKey, values.get(runKey).slice(0, -1));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchStore();
  app.dispatch(addProduction(() => production, { runThrough, sheetFilter }));
  await app.dispatch(flushWrites());
});

afterEach(() => jest.useRealTimers());

test('an update writes only its own field, at once', async () => {
  app.storage.beforeWrite = jest.fn();
  app.dispatch(workspaceUpdated({ runThrough: null }));
  await jest.advanceTimersByTimeAsync(0);
  expect(app.storage.beforeWrite.mock.calls).toEqual([[runKey, 'null']]);
});

test('a damaged field is recovered from the replica', async () => {
  truncateRun(app.storage);
  const restarted = await openAfterLaunch(relaunchStore(app));
  expect(restarted.getWorkspace().runThrough).toEqual(runThrough);
  expect(restarted.getState().storageStatus.recoveredIds).toEqual([production.id]);
});

describe('a field that is damaged in both copies', () => {
  beforeEach(async () => {
    truncateRun(app.storage);
    truncateRun(app.replicaStorage);
    app = await openAfterLaunch(relaunchStore(app));
  });

  test('loses only itself', () => {
    expect(app.getPresent()).toEqual(production);
    expect(app.getWorkspace()).toMatchObject({ runThrough: null, sheetFilter });
  });

  test('is reported again after a restart', async () => {
    expect(listFailures(await openAfterLaunch(relaunchStore(app)))).toEqual([
      { field: 'runThrough', reason: 'damaged' },
    ]);
  });

  test('is not reported once acknowledged', async () => {
    app.dispatch(acknowledgeFieldFailures());
    await app.dispatch(flushWrites());
    expect(listFailures(await openAfterLaunch(relaunchStore(app)))).toEqual([]);
  });
});

describe('a field that cannot be read', () => {
  let getItem;

  beforeEach(async () => {
    const { storage } = app;
    getItem = jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (key === runKey) throw new Error('Simulated read failure');
      return storage.values.get(key);
    });
    app = await openAfterLaunch(launchStore(storage));
  });

  test('is reported, and the production opens', () => {
    expect(listFailures(app)).toEqual([{ field: 'runThrough', reason: 'unreadable' }]);
    expect(app.getPresent()).toEqual(production);
  });

  test('is not overwritten, and loads once its read succeeds', async () => {
    app.dispatch(acknowledgeFieldFailures());
    app.dispatch(workspaceUpdated({ sheetFilter: null }));
    await app.dispatch(flushWrites());
    getItem.mockRestore();
    await app.dispatch(openProduction(production.id));
    expect(app.getWorkspace()).toMatchObject({ runThrough, sheetFilter: null });
  });
});
