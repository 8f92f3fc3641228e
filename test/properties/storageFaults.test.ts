import * as fc from 'fast-check';
import { applyEdit, flushWrites } from '../../src/store/editThunks';
import { addProduction, deleteProduction, openProduction } from '../../src/store/libraryThunks';
import { editUndone, workspaceUpdated } from '../../src/store/openProductionSlice';
import { summarizeProduction } from '../../src/store/persistence/productionIndex';
import { selectHasFailedWrite } from '../../src/store/selectors';
import { commandArbitrary, createEdit, defineProduction } from '../support/arbitraries';
import { buildProduction } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { createMemoryStorage } from '../support/memoryServices';

/** Restarts on a copy of `entries` and returns the production with `id`, checking the index on the way. */
async function readAfterRestart(entries, id) {
  const app = await launchStore(createMemoryStorage(entries));
  const entry = app.getState().library.entries[id];
  if (!entry) {
    expect([...app.storage.values].join()).not.toContain(`"${id}"`);
    expect(app.storage.values.has(`workspace:${id}`)).toBe(false);
    return null;
  }
  const production = await app.dispatch(openProduction(id));
  expect(entry).toEqual({ id, summary: summarizeProduction(production) });
  return production;
}

/**
 * Creates, edits and deletes a production while write number `failingIndex` rejects. With no failing
 * write, it restarts from the storage as it was before every write instead. Returns the write count.
 */
async function runScenario(initial, commands, failingIndex) {
  const app = await launchStore();
  const unrelated = buildProduction();
  app.dispatch(addProduction(() => unrelated));
  await app.dispatch(flushWrites());

  let writeCount = 0;
  let snapshots = [];
  app.storage.beforeWrite = async () => {
    if (failingIndex === null) snapshots.push([...app.storage.values]);
    writeCount += 1;
    if (writeCount - 1 === failingIndex) throw new Error('Simulated write failure');
  };
  const actions = [
    addProduction(() => initial),
    workspaceUpdated({ wingsChangeId: initial.changes[0].id }),
    ...commands.map((command) => applyEdit(command.name, createEdit(command))),
    editUndone(),
    deleteProduction(initial.id),
  ];
  for (const action of actions) {
    const before = action === actions[0] ? null : app.getPresent();
    snapshots = [];
    await app.dispatch(action);
    if (action.type) await app.dispatch(flushWrites());
    await new Promise(setImmediate);
    const after = app.getPresent();
    for (const snapshot of snapshots)
      expect([before, after]).toContainEqual(await readAfterRestart(snapshot, initial.id));
    const allowedStates = selectHasFailedWrite(app.getState()) ? [before, after] : [after];
    expect(allowedStates).toContainEqual(await readAfterRestart(app.storage.values, initial.id));
    expect(await app.dispatch(flushWrites())).toBe(true);
  }
  expect(await readAfterRestart(app.storage.values, unrelated.id)).toEqual(unrelated);
  return writeCount;
}

test('a stop or a failure at any write leaves the state from before or after the edit', () =>
  fc.assert(
    fc.asyncProperty(
      defineProduction(4),
      fc.array(commandArbitrary, { minLength: 4, maxLength: 8 }),
      async (initial, commands) => {
        const writeCount = await runScenario(initial, commands, null);
        expect(writeCount).toBeGreaterThan(5);
        for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1)
          await runScenario(initial, commands, failingIndex);
      },
    ),
    { numRuns: 15 },
  ));
