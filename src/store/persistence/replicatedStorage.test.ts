import { buildProduction } from '../../../test/support/builders';
import { launchStore, relaunchStore } from '../../../test/support/launchStore';
import { applyEdit, flushWrites } from '../editThunks';
import { addProduction, deleteProduction, openProduction } from '../libraryThunks';
import { selectHasFailedWrite } from '../selectors';
import { getDocumentKey } from './storageKeys';

const production = buildProduction([{}, {}]);
// A launch always loads the latest production, so the tests damage an older one.
const latest = { ...buildProduction([], 'Latest show'), updatedAt: '2027-02-01T00:00:00.000Z' };
const key = getDocumentKey(production.id);
const rejectCall = () => Promise.reject(new Error('Simulated storage failure'));
const listRecoveredIds = (store) => store.getState().storageStatus.recoveredIds;
let app;

const FAULTS = [
  ['wiped', ({ values }) => values.clear()],
  ['missing its key', ({ values }) => values.delete(key)],
  ['one byte short', ({ values }) => values.set(key, values.get(key).slice(0, -1))],
  [
    'damaged at the same length',
    ({ values }) => values.set(key, values.get(key).replace('"steps"', '"stepz"')),
  ],
];

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchStore();
  app.dispatch(addProduction(() => latest));
  app.dispatch(addProduction(() => production));
  await app.dispatch(flushWrites());
});

afterEach(() => jest.useRealTimers());

describe.each(FAULTS)('a primary that is %s', (_, applyFault) => {
  beforeEach(() => void applyFault(app.storage));

  test('opens whole', async () => {
    const restarted = await relaunchStore(app);
    expect(await restarted.dispatch(openProduction(production.id))).toEqual(production);
  });

  test('is reported at launch', async () => {
    expect(listRecoveredIds(await relaunchStore(app))).toContain(production.id);
  });

  test('is repaired at launch', async () => {
    const restarted = await relaunchStore(app);
    expect(restarted.storage.values.get(key)).toBe(app.replicaStorage.values.get(key));
  });
});

test.each(FAULTS)('a replica that is %s is repaired at launch without a report', async (_, applyFault) => {
  applyFault(app.replicaStorage);
  const restarted = await relaunchStore(app);
  expect(restarted.replicaStorage.values.get(key)).toBe(app.storage.values.get(key));
  expect(listRecoveredIds(restarted)).toEqual([]);
});

test('a primary whose reads reject opens from the replica', async () => {
  app.storage.getItem = rejectCall;
  const restarted = await launchStore(app.storage, app.replicaStorage);
  expect(await restarted.dispatch(openProduction(production.id))).toEqual(production);
});

test('a replica that rejects every call does not keep a production from opening', async () => {
  const restarted = await launchStore(app.storage, {
    getAllKeys: rejectCall,
    getItem: rejectCall,
    setItem: rejectCall,
  });
  expect(await restarted.dispatch(openProduction(production.id))).toEqual(production);
  expect(selectHasFailedWrite(restarted.getState())).toBe(false);
});

test('an edit is not saved until the replica has it', async () => {
  app.replicaStorage.beforeWrite = rejectCall;
  app.dispatch(applyEdit('Renamed', (current) => ({ ...current, title: 'New' })));
  expect(await app.dispatch(flushWrites())).toBe(false);
});

test('a launch on consistent storage writes nothing', async () => {
  app.storage.beforeWrite = app.replicaStorage.beforeWrite = jest.fn();
  await launchStore(app.storage, app.replicaStorage);
  expect(app.storage.beforeWrite).not.toHaveBeenCalled();
});

test('a document of a newer version is not overwritten by an older replica', async () => {
  app.storage.values.set(key, '{"schemaVersion":99}');
  const restarted = await relaunchStore(app);
  expect(restarted.getState().library.entries[production.id].failure).toBe('newerVersion');
  expect(restarted.storage.values.get(key)).toBe('{"schemaVersion":99}');
});

test('a document that is damaged in both copies is flagged and left intact', async () => {
  app.storage.values.set(key, '{');
  app.replicaStorage.values.set(key, '[');
  const restarted = await relaunchStore(app);
  expect(restarted.getState().library.entries[production.id].failure).toBe('damaged');
  expect([restarted.storage.values.get(key), restarted.replicaStorage.values.get(key)]).toEqual(['{', '[']);
});

test('a deleted production is not recovered', async () => {
  await app.dispatch(deleteProduction(production.id));
  app.storage.values.clear();
  expect(Object.keys((await relaunchStore(app)).getState().library.entries)).toEqual([latest.id]);
});

test('a production that is deleted while it is being read stays deleted', async () => {
  const restarted = await relaunchStore(app);
  const text = app.storage.values.get(key);
  restarted.storage.getItem = () => new Promise((resolve) => setTimeout(resolve, 100, text));
  const opening = restarted.dispatch(openProduction(production.id));
  await jest.advanceTimersByTimeAsync(50);
  await restarted.dispatch(deleteProduction(production.id));
  await jest.runAllTimersAsync();
  expect(await opening).toBeNull();
  expect(Object.keys((await relaunchStore(restarted)).getState().library.entries)).toEqual([latest.id]);
});
