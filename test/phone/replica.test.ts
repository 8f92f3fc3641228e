import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../src/device/deviceServices';
import { flushWrites } from '../../src/store/editThunks';
import { addProduction, deleteProduction, openProduction } from '../../src/store/libraryThunks';
import { buildProduction } from '../support/builders';
import { launchStore } from '../support/launchStore';

const { storage, replicaStorage, files } = createDeviceServices();
const production = buildProduction();
const key = `production:${production.id}`;
const launchOnDevice = () => launchStore(storage, replicaStorage);
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  app = await launchOnDevice();
  app.dispatch(addProduction(() => production));
  await app.dispatch(flushWrites());
});

test('the replica is in a directory that no cloud backup takes', () => {
  const expectedParent = Platform.select({ ios: Paths.cache, android: Paths.document });
  expect(new Directory(expectedParent, 'replica').list()).toHaveLength(1);
});

test('clearCache leaves the replica', async () => {
  files.clearCache();
  expect(await replicaStorage.getAllKeys()).toEqual([key]);
});

test('a production survives the deletion of the database, as after a failed open on Android', async () => {
  await AsyncStorage.clear();
  expect(await (await launchOnDevice()).dispatch(openProduction(production.id))).toEqual(production);
});

test('a key that a failed read drops, as on iOS, is written back', async () => {
  const text = await AsyncStorage.getItem(key);
  async function dropKey(readKey) {
    await AsyncStorage.removeItem(readKey);
    throw new Error('Failed to read storage file.');
  }
  await launchStore({ ...storage, getItem: dropKey }, replicaStorage);
  expect(await AsyncStorage.getItem(key)).toBe(text);
});

test('deleting a production deletes its file', async () => {
  await app.dispatch(deleteProduction(production.id));
  expect(await replicaStorage.getAllKeys()).toEqual([]);
});

test('a write that fails halfway leaves the previous value', async () => {
  await replicaStorage.setItem(key, 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function (text) {
    this.writeSync(text.slice(0, 2));
    throw new Error('ENOSPC');
  });
  await expect(replicaStorage.setItem(key, 'next')).rejects.toThrow('ENOSPC');
  expect(await replicaStorage.getItem(key)).toBe('previous');
});

describe('a move that stops after deleting its destination', () => {
  beforeEach(async () => {
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (destination) => destination.delete());
    await replicaStorage.setItem(key, 'next');
  });

  test('leaves the new value readable', async () => {
    expect([await replicaStorage.getAllKeys(), await replicaStorage.getItem(key)]).toEqual([[key], 'next']);
  });

  test('leaves nothing after a removal', async () => {
    await replicaStorage.removeItem(key);
    expect(await replicaStorage.getAllKeys()).toEqual([]);
  });
});
