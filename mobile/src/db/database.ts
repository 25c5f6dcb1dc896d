import { Mutex } from 'async-mutex';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import migrations from './migrations/migrations';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}

/** The handle that query functions take. It is valid only inside `read` or `write`. */
export type Orm = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/**
 * Serializes access to one connection. Without that, a rollback would also discard the statements
 * of a concurrent caller. Calling `read` or `write` from inside either one deadlocks.
 */
export interface Database {
  /** Runs `operation` with exclusive access, outside a transaction. */
  read: <Result>(operation: (orm: Orm) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` with exclusive access, in a transaction that rolls back if it throws. */
  write: <Result>(operation: (orm: Orm) => Promise<Result>) => Promise<Result>;
}

/** Applies pending migrations. If one fails, this rejects and the stored data is unchanged. */
export async function createDatabase(connection: SqlConnection): Promise<Database> {
  // Drizzle's Expo driver is synchronous and blocks the JS thread; the proxy driver does not.
  const orm = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.execute(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  // With foreign keys on, a migration that rebuilds a table would cascade into its children.
  await orm.run('pragma foreign_keys = off');
  // The Expo migrator uses only `dialect` and `session`, which both drivers have.
  await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);
  await orm.run('pragma foreign_keys = on');
  // Overwrites the text of a deleted meal, which would otherwise stay in the file.
  await orm.run('pragma secure_delete = on');

  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(orm)),
    write: (operation) => mutex.runExclusive(() => orm.transaction(operation)),
  };
}
