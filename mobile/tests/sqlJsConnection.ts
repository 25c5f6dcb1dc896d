import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/db/database';

/** Opens real SQLite, compiled to WebAssembly, for tests and the benchmark. */
export async function openSqlJsConnection(
  fileBytes?: Uint8Array,
): Promise<SqlConnection & { sqlite: SqlJsDatabase }> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  return {
    sqlite,
    async execute(statement, parameters) {
      const preparedStatement = sqlite.prepare(statement, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.get() as SqlValue[]);
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
  };
}
