import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

// app.config.ts validates this value when the app is built.
const { apiBaseUrl } = Constants.expoConfig?.extra as { apiBaseUrl: string };
const services = createDeviceServices(apiBaseUrl);

function ReleaseApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ReleaseApp);
