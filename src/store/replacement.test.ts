import { buildProduction, context, editChange } from '../../test/support/builders';
import { launchStore, relaunchStore } from '../../test/support/launchStore';
import { duplicateProduction, restoreProduction } from '../edits/productions';
import { startRunThrough } from '../rehearsal/runThrough';
import { flushWrites } from './editThunks';
import { addProduction, openProduction } from './libraryThunks';
import { planReplacement } from './replacement';
import { loadLocalCopies, replaceOpenProduction } from './replacementThunks';
import { EMPTY_WORKSPACE } from './workspace';

const getTimestamp = (hour) => `2027-01-09T${hour}:00:00.000Z`;
const laterContext = { ...context, now: getTimestamp(11) };
const original = { ...buildProduction([{}, {}]), lastBackupAt: getTimestamp(10) };
const edited = { ...editChange(original, 1, { windowStartSec: 900 }), updatedAt: getTimestamp(15) };
const restored = restoreProduction(original, [], context);
const restoredByFormat1 = {
  ...duplicateProduction(original, original.title, laterContext),
  createdAt: original.createdAt,
};

function buildReplacement({
  local = restored,
  localFields = {},
  backup = edited,
  backupFields = {},
  titles = [local.title],
}) {
  const workspace = { ...EMPTY_WORKSPACE, ...localFields };
  return planReplacement(
    { production: local, workspace },
    { production: backup, workspace: backupFields },
    titles,
  );
}

function buildDeviceFields({ dressers, changes }) {
  return {
    sheetFilter: { type: 'dresser', id: dressers[0].id },
    wingsPositions: { [dressers[0].id]: changes[1].id },
  };
}

describe.each([
  ['a restored copy', restored],
  ['a copy that format 1 restored', restoredByFormat1],
])('%s', (_, local) => {
  test('is the same show as a later backup', async () => {
    const app = await launchStore();
    app.dispatch(addProduction(() => local));
    expect(await app.dispatch(loadLocalCopies(edited))).toEqual([local]);
  });

  test('keeps its filter and Wings position when replaced', async () => {
    const app = await launchStore();
    app.dispatch(addProduction(() => local, buildDeviceFields(local)));
    const { production, workspace } = buildReplacement({ local, localFields: app.getWorkspace() });
    app.dispatch(replaceOpenProduction(production, workspace));
    await app.dispatch(flushWrites());
    const restarted = await relaunchStore(app);
    expect(await restarted.dispatch(openProduction(local.id))).toEqual({ ...edited, id: local.id });
    expect(restarted.getWorkspace()).toMatchObject(buildDeviceFields(edited));
  });

  test('keeps its run-through if the backup has none', () => {
    const { workspace } = buildReplacement({
      local,
      localFields: { runThrough: startRunThrough(local.changes[1].id, 0, 0) },
    });
    expect(workspace.runThrough).toEqual(startRunThrough(edited.changes[1].id, 0, 0));
  });
});

test('a duplicate is not the same show', async () => {
  const app = await launchStore();
  app.dispatch(addProduction(() => duplicateProduction(original, original.title, laterContext)));
  expect(await app.dispatch(loadLocalCopies(original))).toEqual([]);
});

test.each([
  [null, original.updatedAt],
  ['unshared', getTimestamp(12)],
  ['newer', getTimestamp(16)],
])('localEdits is %p for a copy edited at %s', (expected, updatedAt) => {
  expect(buildReplacement({ local: { ...restored, updatedAt } }).localEdits).toBe(expected);
});

test.each([
  [true, 3000],
  [false, 1000],
])('localRun.isNewer is %p for a run started at %p ms', (isNewer, startMs) => {
  const runThrough = startRunThrough(null, 0, startMs);
  const { localRun } = buildReplacement({
    localFields: { runThrough },
    backupFields: { runThrough: startRunThrough(null, 0, 2000) },
  });
  expect(localRun).toEqual({ runThrough, isNewer });
});

test.each([
  ['follows the backup', restored, { revisionLog: { revision: 4 } }, { revision: 4 }],
  ['is not rewound by an older backup', restored, { revisionLog: { revision: 1 } }, { revision: 2 }],
  ['is kept if the backup has none', restored, {}, { revision: 2 }],
  ['is dropped if every id changes', restoredByFormat1, {}, null],
])('the revision log %s', (_, local, backupFields, expected) => {
  const { workspace } = buildReplacement({
    local,
    localFields: { revisionLog: { revision: 2 } },
    backupFields,
  });
  expect(workspace.revisionLog).toEqual(expected);
});

test('the title follows the backup', () => {
  expect(buildReplacement({ backup: { ...edited, title: 'Tour' } }).production.title).toBe('Tour');
});

test('the local title stays if another production has that of the backup', () => {
  const { production } = buildReplacement({
    local: { ...restored, title: 'Mine' },
    titles: ['Mine', 'Test show'],
  });
  expect(production.title).toBe('Mine');
});
