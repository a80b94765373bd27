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

/**
 * Inserts `rows`, or updates the rows that have the same `conflictKeys`. Only the columns that the
 * first row names are written. The rows travel as one JSON parameter, which is several times
 * faster than the query builder's multi-row `VALUES`.
 */
export async function upsertRows<Table extends PgTable>(
  executor: Executor,
  table: Table,
  conflictKeys: (keyof Table["$inferInsert"] & string)[],
  rows: Table["$inferInsert"][],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;

  const quoteName = (key: string) => `"${toSnakeCase(key)}"`;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key]) => quoteName(key));
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const conflictNames = conflictKeys.map(quoteName);
  const assignments = names
    .filter((name) => !conflictNames.includes(name))
    .map((name) => `${name} = excluded.${name}`);
  const action = assignments.length === 0 ? "nothing" : `update set ${assignments.join()}`;

  await executor.execute(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as input(${sql.raw(definitions.join())})
    on conflict (${sql.raw(conflictNames.join())}) do ${sql.raw(action)}`);
}
