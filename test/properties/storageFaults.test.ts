import * as fc from 'fast-check';
import { startRunThrough } from '../../src/rehearsal/runThrough';
import { applyEdit, flushWrites } from '../../src/store/editThunks';
import { addProduction, deleteProduction, openProduction } from '../../src/store/libraryThunks';
import { editUndone, workspaceUpdated } from '../../src/store/openProductionSlice';
import { summarizeProduction } from '../../src/store/productionSummary';
import { selectHasFailedWrite } from '../../src/store/selectors';
import { commandArbitrary, createEdit, defineProduction } from '../support/arbitraries';
import { buildProduction } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { createMemoryStorage } from '../support/memoryServices';

const EMPTY_STATE = { production: null, runThrough: null };

function copyStorages({ storage, replicaStorage }) {
  return { primary: [...storage.values], replica: [...replicaStorage.values] };
}

function getOpenState(app) {
  return { production: app.getPresent(), runThrough: app.getWorkspace().runThrough };
}

/** Restarts on the given entries and returns what is stored under `id`, checking the index on the way. */
async function readAfterRestart({ primary, replica }, id) {
  const app = await launchStore(createMemoryStorage(primary), createMemoryStorage(replica));
  const entry = app.getState().library.entries[id];
  if (!entry) {
    expect(JSON.stringify(copyStorages(app))).not.toMatch(new RegExp(`\\b${id}\\b`));
    return EMPTY_STATE;
  }
  const production = await app.dispatch(openProduction(id));
  expect(entry).toEqual({ id, summary: summarizeProduction(production) });
  return getOpenState(app);
}

/** Restarts from `storages` as they are, and again with the key-value store wiped. */
async function expectStateAfterRestart(storages, id, allowedStates) {
  expect(allowedStates).toContainEqual(await readAfterRestart(storages, id));
  expect(allowedStates).toContainEqual(await readAfterRestart({ ...storages, primary: [] }, id));
}

/**
 * Creates, edits and deletes a production. `fault` is "reject" or "wipe", and is injected at write number
 * `faultIndex`. Without one, it restarts from the state before every write instead. Returns the write count.
 */
async function runScenario(initial, commands, fault?, faultIndex?) {
  const app = await launchStore();
  const unrelated = buildProduction();
  app.dispatch(addProduction(() => unrelated));
  await app.dispatch(flushWrites());

  let writeCount = 0;
  let snapshots = [];
  app.storage.beforeWrite = app.replicaStorage.beforeWrite = async () => {
    if (!fault) snapshots.push(copyStorages(app));
    writeCount += 1;
    if (writeCount - 1 !== faultIndex) return;
    if (fault === 'reject') throw new Error('Simulated write failure');
    app.storage.values.clear();
  };
  const actions = [
    addProduction(() => initial),
    workspaceUpdated({ runThrough: startRunThrough(initial.changes[0].id, 0, 0) }),
    ...commands.map((command) => applyEdit(command.name, createEdit(command))),
    editUndone(),
    deleteProduction(initial.id),
  ];
  for (const action of actions) {
    const before = action === actions[0] ? EMPTY_STATE : getOpenState(app);
    snapshots = [];
    await app.dispatch(action);
    if (editUndone.match(action)) await app.dispatch(flushWrites());
    await new Promise(setImmediate);
    const after = getOpenState(app);
    for (const snapshot of snapshots) await expectStateAfterRestart(snapshot, initial.id, [before, after]);
    const allowedStates = selectHasFailedWrite(app.getState()) ? [before, after] : [after];
    await expectStateAfterRestart(copyStorages(app), initial.id, allowedStates);
    await app.dispatch(flushWrites());
    await expectStateAfterRestart(copyStorages(app), initial.id, [after]);
  }
  await expectStateAfterRestart(copyStorages(app), unrelated.id, [{ ...EMPTY_STATE, production: unrelated }]);
  return writeCount;
}

test('a kill, a failure or a wiped key-value store at any write loses no saved edit', () =>
  fc.assert(
    fc.asyncProperty(
      defineProduction(4),
      fc.array(commandArbitrary, { minLength: 4, maxLength: 8 }),
      async (initial, commands) => {
        const writeCount = await runScenario(initial, commands);
        expect(writeCount).toBeGreaterThan(5);
        for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
          await runScenario(initial, commands, 'reject', faultIndex);
          await runScenario(initial, commands, 'wipe', faultIndex);
        }
      },
    ),
    { numRuns: 6 },
  ));
