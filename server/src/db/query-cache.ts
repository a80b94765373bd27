import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { Database } from "./database.ts";
import { type Fields, type FieldValues, selectJsonObject } from "./json-object.ts";

export interface CachedQuery<Selection extends Fields> {
  fields: Selection;
  /** Values that change whenever one of `fields` does. The default is `fields`. */
  digestFields?: SQLWrapper[];
  /** Everything after `from`: tables, joins and the `where` clause. */
  source: SQL;
  /** A UUID. Rows with an equal `partitionKey` are in one of the 256 partitions. */
  partitionKey: SQL;
}

export type Partitions<Value> = ReadonlyMap<number, { digest: string; values: Value[] }>;

/**
 * Returns the result of `query`, with the rows of each partition passed through `transformRows`.
 * The database computes a digest of the result itself, so no writer has to invalidate the cache,
 * and only partitions that differ from `cached` are read. Returns `cached` if none differs.
 */
export function refreshPartitions<Selection extends Fields, Value>(
  db: Database,
  { fields, digestFields = Object.values(fields), source, partitionKey }: CachedQuery<Selection>,
  transformRows: (rows: FieldValues<Selection>[]) => Value[],
  cached: Partitions<Value>,
): Promise<Partitions<Value>> {
  const partitionIndex = sql`get_byte(uuid_send(${partitionKey}), 0)`;
  const rowHash = sql`hash_record_extended(row(${sql.join(digestFields, sql`, `)}), 0)`;

  return db.transaction(
    async (tx) => {
      // `rowHash` is linear in the fields' hashes. Without a second hash, two rows could exchange a
      // value and leave the sum unchanged.
      const { rows: digests } = await tx.execute<{ index: number; digest: string }>(sql`
        select ${partitionIndex} as index, sum(hashtextextended(${rowHash}::text, 0)) as digest
        from ${source} group by 1`);
      const staleIndexes = digests
        .filter(({ index, digest }) => cached.get(index)?.digest !== digest)
        .map(({ index }) => index);
      if (staleIndexes.length === 0 && digests.length === cached.size) return cached;

      const { rows } = await tx.execute<{ index: number; row: FieldValues<Selection> }>(sql`
        select * from (
          select ${partitionIndex} as index, ${selectJsonObject(fields)} as row from ${source}
        ) as result where index = any(${sql.param(staleIndexes)})`);
      const rowsByIndex = groupBy(rows, ({ index }) => index);
      return new Map(
        digests.map(({ index, digest }) => {
          const newRows = rowsByIndex[index]?.map(({ row }) => row);
          const values = newRows ? transformRows(newRows) : (cached.get(index)?.values ?? []);
          return [index, { digest, values }];
        }),
      );
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
