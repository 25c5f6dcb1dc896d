import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { check, type CheckBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

interface Range {
  min: number;
  max: number;
}

// A CHECK constraint cannot have bound parameters, so its constants are written as raw SQL.
function buildBetween(expression: SQLWrapper, { min, max }: Range): SQL {
  return sql`${expression} between ${sql.raw(`${min} and ${max}`)}`;
}

export function checkRange(column: SQLiteColumn, range: Range): CheckBuilder {
  const isInteger = sql`${column} = round(${column})`;
  return check(`${column.name}_range`, sql`${buildBetween(column, range)} and ${isInteger}`);
}

export function checkLength(column: SQLiteColumn, maxLength: number): CheckBuilder {
  const length = sql`length(${column})`;
  return check(`${column.name}_length`, buildBetween(length, { min: 1, max: maxLength }));
}

export function checkEnum(column: SQLiteColumn, values: readonly string[]): CheckBuilder {
  const valueList = sql.raw(values.map((value) => `'${value}'`).join(', '));
  return check(`${column.name}_enum`, sql`${column} in (${valueList})`);
}
