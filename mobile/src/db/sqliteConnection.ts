import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './database';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const nativeDatabase = await openDatabaseAsync(fileName);
  return {
    async execute(statement, parameters) {
      const preparedStatement = await nativeDatabase.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
  };
}
