import { createDatabase, type SqlConnection } from '@/db/database';
import { readUserData, replaceUserData } from '@/db/userData';
import type { UserData } from '@/domain/backup/backupFormat';
import { readBackup } from '@/domain/backup/readBackup';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { CREON } from './builders';
import { openSqlJsConnection } from './sqlJsConnection';

export type SeedData = Partial<Omit<UserData, 'settings'> & { settings: Partial<Settings> }>;

/** The first enzyme is the active one. */
export function buildUserData({
  enzymes = [CREON],
  meals = [],
  settings,
}: SeedData = {}): UserData {
  const activeEnzymeId = enzymes[0]?.id ?? null;
  return {
    enzymes,
    meals,
    settings: {
      ...DEFAULT_SETTINGS,
      activeEnzymeId,
      onboarded: activeEnzymeId !== null,
      ...settings,
    },
  };
}

/** Runs the real migrations on real SQLite, and stores `seedData`. */
export async function createTestDatabase(seedData?: SeedData) {
  const { sqlite, execute } = await openSqlJsConnection();
  /** Runs before each statement. A test makes it throw or wait to inject a fault. */
  const onStatement = jest.fn<void | Promise<void>, [statement: string]>();
  const connection: SqlConnection = {
    async execute(statement, parameters) {
      await onStatement(statement);
      return execute(statement, parameters);
    },
  };

  const database = await createDatabase(connection);
  await database.write((orm) => replaceUserData(orm, buildUserData(seedData)));
  onStatement.mockClear();

  return {
    ...database,
    connection,
    sqlite,
    onStatement,
    readAll: () => database.read(readUserData),
    listMeals: async () => (await database.read(readUserData)).meals,
    /** Makes the next statement that matches `pattern` throw. */
    failOnce(pattern: RegExp) {
      onStatement.mockImplementation((statement) => {
        if (!pattern.test(statement)) return;
        onStatement.mockImplementation(undefined);
        throw new Error(`Injected failure: statement=${statement}`);
      });
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

export function readBackupText(text: string) {
  return readBackup({ sizeBytes: text.length, readText: async () => text });
}
