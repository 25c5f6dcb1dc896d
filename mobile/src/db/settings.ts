import { getTableColumns } from 'drizzle-orm';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Orm } from './database';
import { settings, SETTINGS_ROW_ID } from './schema';

const { id: idColumn, ...valueColumns } = getTableColumns(settings);

export async function getSettings(orm: Orm): Promise<Settings> {
  return (await orm.select(valueColumns).from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(orm: Orm, changes: Partial<Settings>): Promise<void> {
  await orm
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: idColumn, set: changes });
}
