import { customType, type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/**
 * Millisecond precision, so that a value is unchanged by a round trip through `Date` and cursors.
 */
export function timestampColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const tsvectorColumn = customType<{ data: string }>({ dataType: () => "tsvector" });
