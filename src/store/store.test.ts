import { buildProduction, editChange } from '../../test/support/builders';
import { launchStore, relaunchStore } from '../../test/support/launchStore';
import { startRunThrough } from '../rehearsal/runThrough';
import { applyEdit, flushWrites } from './editThunks';
import { addProduction, deleteProduction, openProduction, shareBackup } from './libraryThunks';
import { backupSaved, editUndone, workspaceUpdated } from './openProductionSlice';
import { selectHasFailedWrite, selectLibraryEntries, selectTitle } from './selectors';

const production = buildProduction([{}, {}]);
const documentKey = `production:${production.id}`;
let app;

const renameTo = (title, options?) =>
  app.dispatch(applyEdit('Renamed', (current) => ({ ...current, title }), options));
const readStoredTitle = () => JSON.parse(app.storage.values.get(documentKey)).title;
const listTitles = (store) => selectLibraryEntries(store.getState()).map((entry) => entry.summary.title);
const rejectCall = () => Promise.reject(new Error('Simulated storage failure'));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchStore();
  app.dispatch(addProduction(() => production));
  await app.dispatch(flushWrites());
});

afterEach(() => jest.useRealTimers());

describe('writing', () => {
  test('an edit is written at once, the document before the index', async () => {
    app.storage.beforeWrite = jest.fn();
    renameTo('New');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.storage.beforeWrite.mock.calls.map(([key]) => key)).toEqual([
      documentKey,
      'productions:index',
    ]);
  });

  test('debounced edits are written 500 ms after the last one', async () => {
    renameTo('First', { isDebounced: true });
    await jest.advanceTimersByTimeAsync(400);
    renameTo('Second', { isDebounced: true });
    await jest.advanceTimersByTimeAsync(499);
    expect(readStoredTitle()).toBe('Test show');
    await jest.advanceTimersByTimeAsync(1);
    expect(readStoredTitle()).toBe('Second');
  });

  test('edits that keep restarting the debounce are written after 1 s', async () => {
    for (const title of ['First', 'Second', 'Third', 'Fourth']) {
      renameTo(title, { isDebounced: true });
      await jest.advanceTimersByTimeAsync(300);
    }
    expect(readStoredTitle()).toBe('Fourth');
  });

  test('a slow write is not overtaken by a later one', async () => {
    app.storage.beforeWrite = jest
      .fn()
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2000)));
    renameTo('Slow');
    await jest.advanceTimersByTimeAsync(1);
    renameTo('Fast');
    await jest.runAllTimersAsync();
    expect(readStoredTitle()).toBe('Fast');
  });

  test('a pending write never revives a deleted production', async () => {
    renameTo('Pending', { isDebounced: true });
    await app.dispatch(deleteProduction(production.id));
    await jest.runAllTimersAsync();
    expect([...app.storage.values]).toEqual([['productions:index', '[]']]);
  });

  test('an edit that could not be loaded again is rejected whole', () => {
    expect(renameTo('x'.repeat(81))).toEqual({ ok: false, message: 'Use at most 80 characters' });
    expect(app.getState().openProduction).toMatchObject({ present: production, past: [] });
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    app.storage.beforeWrite = rejectCall;
    renameTo('Unsaved');
    await jest.runAllTimersAsync();
  });

  test('is reported until a retry succeeds', async () => {
    expect(selectHasFailedWrite(app.getState())).toBe(true);
    app.storage.beforeWrite = jest.fn();
    await app.dispatch(flushWrites());
    expect([selectHasFailedWrite(app.getState()), readStoredTitle()]).toEqual([false, 'Unsaved']);
  });

  test('names its production and its cause', () => {
    expect(app.getState().storageStatus.failedWrites).toEqual([
      { id: production.id, cause: 'The device reported “Simulated storage failure”.' },
    ]);
  });

  test('of a deletion can still name its production', async () => {
    await app.dispatch(deleteProduction(production.id));
    const [{ id }] = app.getState().storageStatus.failedWrites;
    expect(selectTitle(app.getState(), id)).toBe('Unsaved');
  });

  test('keeps the work in memory while another production is open', async () => {
    app.dispatch(addProduction(() => buildProduction()));
    expect((await app.dispatch(openProduction(production.id))).title).toBe('Unsaved');
  });
});

test('deleting a production from a full store lets the pending write through', async () => {
  app.storage.beforeWrite = (_, value) =>
    value !== null && app.storage.values.has(documentKey) ? rejectCall() : undefined;
  app.dispatch(addProduction(() => buildProduction([], 'Second show')));
  await app.dispatch(flushWrites());
  await app.dispatch(deleteProduction(production.id));
  expect(listTitles(await launchStore(app.storage))).toEqual(['Second show']);
});

describe('the index', () => {
  test.each([null, '{', '[1]', '[]'])('is rebuilt when it is %p', async (text) => {
    app.storage.values.set('productions:index', text);
    expect(listTitles(await launchStore(app.storage))).toEqual(['Test show']);
    expect(app.storage.values.get('productions:index')).toContain('Test show');
  });

  test('is rebuilt when it is stale, even if the document kept its length', async () => {
    const staleIndex = app.storage.values.get('productions:index');
    renameTo('Best show');
    await app.dispatch(flushWrites());
    app.storage.values.set('productions:index', staleIndex);
    expect(listTitles(await launchStore(app.storage))).toEqual(['Best show']);
  });
});

describe('a document that cannot be opened', () => {
  test.each([
    ['damaged', '{"schemaVersion":1'],
    ['damaged', '{"schemaVersion":1}'],
    ['damaged', JSON.stringify(production)],
    ['newerVersion', '{"schemaVersion":99}'],
  ])('is flagged as %s and left intact, while others load', async (failure, text) => {
    app.storage.values.set('production:other', text);
    const restarted = await launchStore(app.storage);
    expect(restarted.getState().library.entries.other.failure).toBe(failure);
    expect(await restarted.dispatch(openProduction(production.id))).toEqual(production);
    expect(app.storage.values.get('production:other')).toBe(text);
  });

  test('is flagged as unreadable after a rejected read, and opens on retry', async () => {
    const getItem = jest.spyOn(app.storage, 'getItem').mockImplementation(rejectCall);
    const restarted = await launchStore(app.storage);
    expect(restarted.getState().library.entries[production.id].failure).toBe('unreadable');
    getItem.mockRestore();
    expect(await restarted.dispatch(openProduction(production.id))).toEqual(production);
  });
});

test('a run-through is deleted with its production', async () => {
  app.dispatch(workspaceUpdated({ runThrough: startRunThrough(null, 0, 0) }));
  await app.dispatch(deleteProduction(production.id));
  expect([...app.storage.values.keys()]).toEqual(['productions:index']);
});

test('exported files are cleared at launch and on deletion', async () => {
  expect(app.services.files.clearCache).toHaveBeenCalledTimes(1);
  await app.dispatch(deleteProduction(production.id));
  expect(app.services.files.clearCache).toHaveBeenCalledTimes(2);
});

describe('after another production is opened', () => {
  beforeEach(() => {
    renameTo('New');
    app.dispatch(addProduction(() => buildProduction([], 'Second show')));
  });

  test('the first is listed as last edited', () => {
    expect(listTitles(app)).toEqual(['New', 'Second show']);
  });

  test('the second has no undo history', () => {
    expect(app.getState().openProduction.past).toEqual([]);
  });

  test('the first keeps its undo history', async () => {
    await app.dispatch(openProduction(production.id));
    app.dispatch(editUndone());
    await app.dispatch(flushWrites());
    expect(listTitles(await relaunchStore(app)).sort()).toEqual(['Second show', 'Test show']);
  });
});

test('undo keeps the date of the last backup', async () => {
  renameTo('New');
  app.dispatch(backupSaved(await app.dispatch(shareBackup())));
  app.dispatch(editUndone());
  expect(app.getPresent()).toMatchObject({ title: 'Test show', lastBackupAt: expect.any(String) });
});

test('sharing a backup records no date by itself', async () => {
  await app.dispatch(shareBackup());
  expect(app.getPresent().lastBackupAt).toBeNull();
});

test.each([
  ['an overrun', [{ windowLengthSec: 5 }], 1],
  ['a conflict', [{ windowStartSec: 700 }], 1],
  ['no problem', [{ windowLengthSec: 30 }], 0],
  ['a conflict and then a note', [{ windowStartSec: 700 }, { notes: 'Known' }], 1],
])('saving %s triggers the expected number of warning haptics', (_, edits, expectedCount) => {
  for (const fields of edits) app.dispatch(applyEdit('Edited', (current) => editChange(current, 0, fields)));
  expect(app.services.triggerWarningHaptic).toHaveBeenCalledTimes(expectedCount);
});
