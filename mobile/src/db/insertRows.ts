import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './database';

/**
 * Inserts any number of rows through one JSON parameter. With a parameter for each value, building
 * and binding the statement would cost several times as much as running it.
 */
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;

  const columns = Object.entries(getTableColumns(table));
  const values = rows.map((row) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  await orm
    .insert(table)
    .select(sql`select ${selection} from json_each(${JSON.stringify(values)})`);
}
