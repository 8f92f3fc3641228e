import { readFileSync } from 'node:fs';
import { launchStore } from '../../test/support/launchStore';
import { createMemoryStorage } from '../../test/support/memoryServices';
import { readBackupFile } from '../spreadsheet/import/importFile';
import { openProduction } from '../store/libraryThunks';

// These fixtures were written by schema version 1. Every later version must open them, so never edit them.
const storedValues = JSON.parse(readFileSync('test/fixtures/schema-1/storage.json', 'utf8'));
const backupBytes = readFileSync('test/fixtures/schema-1/backup.json');
const expected = JSON.parse(backupBytes.toString());

test('a version 1 backup file opens whole', () => {
  expect(readBackupFile(backupBytes)).toEqual(expected);
});

test('version 1 storage opens whole', async () => {
  const app = await launchStore(createMemoryStorage(Object.entries(storedValues)));
  await app.dispatch(openProduction(expected.id));
  expect(app.getState().openProduction).toMatchObject({
    present: expected,
    workspace: JSON.parse(storedValues[`workspace:${expected.id}`]),
  });
});

test('a backup from a newer version says so', () => {
  expect(() => readBackupFile(Buffer.from(JSON.stringify({ ...expected, schemaVersion: 2 })))).toThrow(
    'made by a newer version',
  );
});
