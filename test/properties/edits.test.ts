import * as fc from 'fast-check';
import { describeProduction } from '../../scripts/describeProduction';
import { importProduction } from '../../scripts/importProduction';
import { restoreProduction } from '../../src/edits/productions';
import { countDocumentBytes } from '../../src/production/serialization';
import { renderCsv } from '../../src/spreadsheet/export/sheetCsv';
import { readBackupFile } from '../../src/store/backupFile';
import { applyEdit, flushWrites } from '../../src/store/editThunks';
import { addProduction, openProduction, shareBackup } from '../../src/store/libraryThunks';
import { backupSaved, editRedone, editUndone } from '../../src/store/openProductionSlice';
import { commandArbitrary, createEdit, defineProduction } from '../support/arbitraries';
import { context, listIds } from '../support/builders';
import { launchStore } from '../support/launchStore';

/** Runs `check(app, history)` after each random sequence of edits. `history` holds every distinct state. */
function checkAfterEdits(check) {
  return fc.assert(
    fc.asyncProperty(
      defineProduction(6),
      fc.array(commandArbitrary, { maxLength: 25, size: 'max' }),
      async (initial, commands) => {
        const app = await launchStore();
        app.dispatch(addProduction(() => initial));
        const history = new Set([initial]);
        for (const command of commands) {
          app.dispatch(applyEdit(command.name, createEdit(command)));
          history.add(app.getPresent());
        }
        await app.dispatch(flushWrites());
        await check(app, [...history]);
        await app.dispatch(flushWrites());
      },
    ),
  );
}

test('any sequence of edits reloads equal', () =>
  checkAfterEdits(async (app) => {
    const restarted = await launchStore(app.storage);
    expect(await restarted.dispatch(openProduction(app.getPresent().id))).toEqual(app.getPresent());
  }));

test('any sequence of edits keeps cue orders unique', () =>
  checkAfterEdits((app) => {
    const { changes } = app.getPresent();
    expect(new Set(changes.map((change) => change.cueOrder)).size).toBe(changes.length);
  }));

test('any sequence of edits leaves no dangling id', () =>
  checkAfterEdits((app) => {
    const { performers, looks, stations, dressers, areas, changes } = app.getPresent();
    const definedIds = listIds([
      app.getPresent(),
      ...performers,
      ...looks,
      ...stations,
      ...dressers,
      ...areas,
      ...changes,
      ...changes.flatMap((change) => change.steps),
    ]);
    expect(new Set(JSON.stringify(app.getPresent()).match(/id-\d+/g))).toEqual(new Set(definedIds));
  }));

test('undo and redo revisit every state', () =>
  checkAfterEdits((app, history) => {
    for (const expected of history.slice(0, -1).reverse()) {
      app.dispatch(editUndone());
      expect(app.getPresent()).toEqual(expected);
    }
    for (const expected of history.slice(1)) {
      app.dispatch(editRedone());
      expect(app.getPresent()).toEqual(expected);
    }
  }));

test('backup then restore changes nothing but the production’s id', () =>
  checkAfterEdits(async (app) => {
    app.dispatch(backupSaved(await app.dispatch(shareBackup())));
    await app.dispatch(flushWrites());
    const [{ text }] = app.services.files.shareTextFile.mock.lastCall;
    const restored = restoreProduction(readBackupFile(Buffer.from(text)), [], context);
    expect(restored).toEqual({ ...app.getPresent(), id: restored.id });
  }));

test('the incremental size equals the size of the stored document', () =>
  checkAfterEdits(async (app) => {
    app.dispatch(backupSaved(await app.dispatch(shareBackup())));
    await app.dispatch(flushWrites());
    expect(countDocumentBytes(app.getPresent())).toBe(
      Buffer.byteLength(app.storage.values.get(`production:${app.getPresent().id}`)),
    );
  }));

test('CSV export then import keeps every column', () =>
  checkAfterEdits(async (app) => {
    const changes = app
      .getPresent()
      .changes.filter((change) => change.steps.length > 0)
      .map((change) => ({
        ...change,
        notes: '',
        status: 'draft',
        attempts: [],
        waitSec: null,
        exitAreaId: null,
        steps: change.steps.map((step) => ({ ...step, ownerId: null, isWithPrevious: false })),
        teamSize: change.dresserIds.length,
      }));
    fc.pre(changes.length > 0);
    const imported = await importProduction(Buffer.from(renderCsv(app.getPresent(), changes)), 'Imported');
    expect(describeProduction(imported.production)).toEqual(
      describeProduction({ ...app.getPresent(), changes }),
    );
    expect(imported.problems).toEqual([]);
  }));
