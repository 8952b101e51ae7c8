import { registerRootComponent } from 'expo';

import App from './App';
import { createCameraClient } from './camera';
import { createEntitlements } from './modules/store-billing';
import { createPhoneServices } from './services/phoneServices';
import { createSockets } from './services/sockets';

const CAMERA_ADDRESS = { host: '10.100.1.1', commandPort: 5678, eventPort: 5677 };
const PRO_PRODUCT_ID = 'refocal_pro_yearly';

const phoneServices = createPhoneServices();

const services = {
  ...phoneServices,
  camera: createCameraClient({
    ...createSockets(),
    address: CAMERA_ADDRESS,
    appState: phoneServices.appState,
  }),
  entitlements: createEntitlements({ productId: PRO_PRODUCT_ID }),
};

registerRootComponent(() => <App services={services} />);
