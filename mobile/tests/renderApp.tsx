import { join } from 'node:path';

import { renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createDatabase } from '@/db/database';
import { ServicesContext } from '@/providers/ServicesContext';
import { createDeviceServices } from '@/services/deviceServices';

import { advanceTime, fillMealForm } from './interactions';
import { createTestDatabase, type SeedData, type TestDatabase } from './testDatabase';

/** Starts the real routes and device services on `database`. */
export async function launchApp(database: TestDatabase, initialUrl = '/') {
  const services = {
    ...createDeviceServices('https://api.example.com'),
    openDatabase: () => createDatabase(database.connection),
  };
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );

  renderRouter(join(__dirname, '../src/app'), { initialUrl, wrapper });
  await advanceTime();
}

export async function renderApp({ url, ...seedData }: SeedData & { url?: string } = {}) {
  const database = await createTestDatabase(seedData);
  await launchApp(database, url);
  return database;
}

export async function restartApp(database: TestDatabase) {
  screen.unmount();
  await launchApp(database);
}

export async function renderFilledForm(overrides?: Record<string, string>) {
  const database = await renderApp({ url: '/meals/new' });
  await fillMealForm(overrides);
  return database;
}
