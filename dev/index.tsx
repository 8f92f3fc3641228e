import { registerRootComponent } from 'expo';
import { Platform, Vibration } from 'react-native';
import './browser.css';
import { App } from '../src/app/App';
import { createDeviceServices } from '../src/device/deviceServices';
import type { Services } from '../src/services';
import { browserFileService } from './browserFileService';
import { indexedDbStorage } from './indexedDbStorage';
import { remeasureDraggedList } from './remeasureDraggedList';

const WARNING_VIBRATION_MS = 40;

const services: Services = {
  ...createDeviceServices(),
  // Neither Expo Go nor a browser has the native module of react-native-haptic-feedback.
  triggerWarningHaptic: () => Vibration.vibrate(WARNING_VIBRATION_MS),
  ...(Platform.OS === 'web' && { files: browserFileService, replicaStorage: indexedDbStorage }),
};

if (Platform.OS === 'web') document.addEventListener('pointerdown', remeasureDraggedList, { capture: true });

registerRootComponent(() => <App services={services} />);
