import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';

import { browserServices } from './browser/browserServices';
import { DEV_SERVER_PORT } from './devServerPort';
import { openDemoDatabase } from './sample-data/demoDatabase';

const isBrowser = Platform.OS === 'web';

// The dev server runs on the computer that serves the bundle.
const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const services: AppServices = {
  ...createDeviceServices(`http://${host}:${DEV_SERVER_PORT}`),
  ...(isBrowser && browserServices),
  ...(process.env.EXPO_PUBLIC_DEMO === '1' && { openDatabase: openDemoDatabase }),
};

function DevApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(DevApp);
