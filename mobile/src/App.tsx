import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/providers/ServicesContext';
import type { AppServices } from '@/services/appServices';

const routes = require.context('./app');

// The root layout hides the splash screen when the fonts and the database are ready.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
