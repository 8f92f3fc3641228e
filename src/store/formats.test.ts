import { readFileSync } from 'node:fs';
import { launchStore, openAfterLaunch, relaunchStore } from '../../test/support/launchStore';
import { createMemoryStorage } from '../../test/support/memoryServices';
import { readBackup } from './backupFile';
import { applyEdit, flushWrites } from './editThunks';
import { shareBackup } from './libraryThunks';
import { workspaceUpdated } from './openProductionSlice';

const readFixture = (path) => readFileSync(`test/fixtures/${path}`);

/** Returns the JSON of a format's fixtures, whose backup and stored document are of the same production. */
function readFixtures(version) {
  const backupBytes = readFixture(`schema-${version}/backup.json`);
  const { workspace, ...document } = JSON.parse(backupBytes);
  return {
    backupBytes,
    document,
    workspace,
    entries: JSON.parse(readFixture(`schema-${version}/storage.json`)),
  };
}

const openStored = (entries) => openAfterLaunch(launchStore(createMemoryStorage(Object.entries(entries))));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('format 1', () => {
  const { backupBytes, document, entries } = readFixtures(1);
  const { sheetFilter, wingsChangeId, runThrough } = JSON.parse(entries[`workspace:${document.id}`]);
  const expectedWorkspace = { sheetFilter, runThrough, wingsPositions: { [sheetFilter.id]: wingsChangeId } };
  const [firstStep, secondStep] = document.changes[0].steps;
  const expectedProduction = JSON.parse(
    JSON.stringify({ ...document, schemaVersion: 2 })
      .replaceAll(firstStep.id, '000000000001')
      .replaceAll(secondStep.id, '000000000002'),
  );

  test('opens whole as a backup', () => {
    expect(readBackup(backupBytes).production).toMatchObject(expectedProduction);
  });

  test('opens whole from storage, with its unfinished run-through', async () => {
    const app = await openStored(entries);
    expect([app.getPresent(), app.getWorkspace()]).toMatchObject([expectedProduction, expectedWorkspace]);
  });

  test('gets a replica at the first launch', async () => {
    const app = await launchStore(createMemoryStorage(Object.entries(entries)));
    app.storage.values.clear();
    const restarted = await openAfterLaunch(relaunchStore(app));
    expect([restarted.getPresent(), restarted.getWorkspace()]).toMatchObject([
      expectedProduction,
      expectedWorkspace,
    ]);
  });

  test('is stored as format 2 after an edit', async () => {
    const app = await openStored(entries);
    app.dispatch(applyEdit('Renamed', (current) => ({ ...current, title: 'New' })));
    await app.dispatch(flushWrites());
    expect(JSON.parse(app.storage.values.get(`production:${document.id}`)).schemaVersion).toBe(2);
  });

  test('keeps its other workspace fields when one is updated', async () => {
    const app = await openStored(entries);
    app.dispatch(workspaceUpdated({ runThrough: null }));
    await app.dispatch(flushWrites());
    const restarted = await openAfterLaunch(relaunchStore(app));
    expect(restarted.getWorkspace()).toMatchObject({ ...expectedWorkspace, runThrough: null });
  });

  test('puts its run-through into a new backup', async () => {
    const app = await openStored(entries);
    await app.dispatch(shareBackup());
    const [{ text }] = app.services.files.shareTextFile.mock.lastCall;
    expect(readBackup(Buffer.from(text)).workspace).toMatchObject({ runThrough });
  });
});

describe('format 2', () => {
  const { backupBytes, document, workspace, entries } = readFixtures(2);

  test('opens whole as a backup', () => {
    expect(readBackup(backupBytes)).toMatchObject({ production: document, workspace });
  });

  test('opens whole from storage', async () => {
    expect((await openStored(entries)).getPresent()).toMatchObject(document);
  });

  test.each(['runThrough', 'revisionLog', 'sheetFilter', 'wingsPositions'])(
    'opens with its stored %s',
    async (field) => {
      const expected = JSON.parse(entries[`workspace:${document.id}:${field}`]);
      expect((await openStored(entries)).getWorkspace()[field]).toMatchObject(expected);
    },
  );
});
