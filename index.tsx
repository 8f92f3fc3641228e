import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { createDeviceServices } from './src/device/deviceServices';
import { triggerWarningHaptic } from './src/device/haptics';
import type { Services } from './src/services';

const services: Services = { ...createDeviceServices(), triggerWarningHaptic };

registerRootComponent(() => <App services={services} />);
