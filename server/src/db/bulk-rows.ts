import { getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Executor } from "./database.ts";

/** Like `inArray`, but binds one array parameter, so its cost does not grow with `values`. */
export function equalsAny(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Binds `ids` as one `uuid[]`. It skips the driver's escaping, which is slow on many values. */
export function toUuidArray(ids: string[]): SQL {
  return sql`${`{${ids.join()}}`}::uuid[]`;
}

function quoteName(key: string): string {
  return `"${toSnakeCase(key)}"`;
}

/**
 * Writes only the columns that the first row names. `rows` are bound as one JSON parameter, which
 * is several times faster than the query builder's multi-row `VALUES`.
 */
function buildInsert(table: PgTable, rows: object[]): { statement: SQL; names: string[] } {
  const [firstRow = {}] = rows;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key]) => quoteName(key));
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const statement = sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as input(${sql.raw(definitions.join())})`;
  return { statement, names };
}

/** Inserts any number of `rows`, in their order. All must name the same columns. */
export async function insertRows<Table extends PgTable>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length > 0) await executor.execute(buildInsert(table, rows).statement);
}

/** Like `insertRows`, but omits the rows whose key exists. */
export async function insertMissingRows<Table extends PgTable>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  await executor.execute(sql`${buildInsert(table, rows).statement} on conflict do nothing`);
}

/** Like `insertRows`, but updates the rows that have the same `conflictKeys`. */
export async function upsertRows<Table extends PgTable>(
  executor: Executor,
  table: Table,
  conflictKeys: (keyof Table["$inferInsert"] & string)[],
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const { statement, names } = buildInsert(table, rows);
  const conflictNames = conflictKeys.map(quoteName);
  const assignments = names
    .filter((name) => !conflictNames.includes(name))
    .map((name) => `${name} = excluded.${name}`);
  const action = assignments.length === 0 ? "nothing" : `update set ${assignments.join()}`;
  await executor.execute(
    sql`${statement} on conflict (${sql.raw(conflictNames.join())}) do ${sql.raw(action)}`,
  );
}
