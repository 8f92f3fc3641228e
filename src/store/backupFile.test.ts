import { buildProduction } from '../../test/support/builders';
import { launchStore } from '../../test/support/launchStore';
import { startRunThrough } from '../rehearsal/runThrough';
import { isBackupFile, readBackup, serializeBackup } from './backupFile';
import { addProduction, shareBackup } from './libraryThunks';
import { workspaceUpdated } from './openProductionSlice';
import { EMPTY_WORKSPACE } from './workspace';

const production = buildProduction();
const runThrough = startRunThrough(null, 0, 1000);
const sheetFilter = { type: 'dresser', id: production.dressers[0].id };
const text = serializeBackup(production, { ...EMPTY_WORKSPACE, runThrough, sheetFilter });
const encodeBackup = (entries) => Buffer.from(JSON.stringify({ ...JSON.parse(text), ...entries }));

test('a backup carries the run-through, but not the filter', () => {
  expect(JSON.parse(text).workspace).toEqual({ runThrough });
});

test('a backup reads back whole', () => {
  expect(readBackup(Buffer.from(text))).toEqual({ production, workspace: { runThrough }, damagedFields: [] });
});

test('a backup has the run-through that a full store could not save', async () => {
  const app = await launchStore();
  app.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  app.dispatch(addProduction(() => production));
  app.dispatch(workspaceUpdated({ runThrough }));
  await app.dispatch(shareBackup());
  const [file] = app.services.files.shareTextFile.mock.lastCall;
  expect(readBackup(Buffer.from(file.text)).workspace).toEqual({ runThrough });
});

test('a damaged run-through is named, and the production is read', () => {
  expect(readBackup(encodeBackup({ workspace: { runThrough: { marks: 7 } } }))).toEqual({
    production,
    workspace: {},
    damagedFields: ['runThrough'],
  });
});

test('a filter in a backup is ignored', () => {
  expect(readBackup(encodeBackup({ workspace: { sheetFilter } })).workspace).toEqual({});
});

test.each([
  ['is empty', Buffer.from('')],
  ['is truncated', Buffer.from(text.slice(0, -1))],
  ['is an array', Buffer.from('[]')],
  ['is not UTF-8', Buffer.from([0xff, 0xfe, 0x7b])],
  ['has a number as its title', encodeBackup({ title: 7 })],
  ['has an unknown key', encodeBackup({ extra: true })],
  ['refers to a missing dresser', encodeBackup({ dressers: [] })],
])('a file that %s is refused in plain words', (_, bytes) => {
  expect(() => readBackup(bytes)).toThrow('This file is damaged or is not a Quick Change backup.');
});

test('a backup of a newer version asks for an update', () => {
  expect(() => readBackup(encodeBackup({ schemaVersion: 99 }))).toThrow('Update the app');
});

test.each([
  ['a backup', text, true],
  ['an indented backup with a byte-order mark', '\uFEFF{\r\n  "schemaVersion": 1', true],
  ['a CSV', 'Cue,Performer', false],
  ['a CSV that starts with a brace', '{Draft} plot,,', false],
  ['a workbook', 'PK\u0003\u0004', false],
])('isBackupFile classifies %s', (_, content, expected) => {
  expect(isBackupFile(Buffer.from(content))).toBe(expected);
});
