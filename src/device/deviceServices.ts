import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { Services } from '../services';
import { createFileService } from './fileService';
import { fileStorage } from './fileStorage';

/** A refused wake lock is ignored, because both stopwatches stay correct while the screen is off. */
function acquireWakeLock(): () => void {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
}

/** The services whose native modules every Expo host provides. */
export function createDeviceServices(): Omit<Services, 'triggerWarningHaptic'> {
  return {
    storage: AsyncStorage,
    replicaStorage: fileStorage,
    files: createFileService(),
    acquireWakeLock,
    getNowMs: () => Date.now(),
    createId: () => randomUUID(),
    getRegionCode: () => getLocales()[0].regionCode,
  };
}
