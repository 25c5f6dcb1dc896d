import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './database';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  // A retry or a recreated Android activity opens the file again. With the default shared
  // connection, garbage collection of the first handle would close the second.
  const nativeDatabase = await openDatabaseAsync(fileName, { useNewConnection: true });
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
