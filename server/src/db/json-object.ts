import { type Column, type InferColumnsDataTypes, type SQL, sql } from "drizzle-orm";

/**
 * Selects `columns` as one object. On large results this is several times faster than parsing
 * array columns in the driver. Timestamp columns do not belong in it: they would arrive as strings.
 */
export function selectJsonObject<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const pairs = Object.entries(columns).map(([key, column]) => sql`${key}::text, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
