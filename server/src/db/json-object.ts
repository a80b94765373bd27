import { type Column, type GetColumnData, type SQL, sql } from "drizzle-orm";

export type Fields = Record<string, Column | SQL | SQL.Aliased>;

export type FieldValues<Selection extends Fields> = {
  [Key in keyof Selection]: Selection[Key] extends Column
    ? GetColumnData<Selection[Key]>
    : Selection[Key] extends SQL<infer Value> | SQL.Aliased<infer Value>
      ? Value
      : never;
};

/**
 * Selects `fields` as one object. On large results this is several times faster than parsing array
 * columns in the driver. `fields` must have no timestamp column, which would be returned as a
 * string.
 */
export function selectJsonObject<Selection extends Fields>(
  fields: Selection,
): SQL<FieldValues<Selection>> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${key}::text, ${field}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
