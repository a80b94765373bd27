import { sql } from "drizzle-orm";
import { groupBy, sortBy } from "es-toolkit";

import type { Database } from "../../db/database.ts";
import type { FieldValues } from "../../db/json-object.ts";
import { type Partitions, refreshPartitions } from "../../db/query-cache.ts";
import { followedProducts } from "./tables.ts";

/** When each product of a list was followed, in epoch ms, by its id. The oldest comes first. */
export type FollowTimes = ReadonlyMap<string, number>;

export type CachedLists = Partitions<[listId: string, FollowTimes]>;

const FOLLOW_INPUTS = {
  listId: followedProducts.listId,
  productId: followedProducts.productId,
  sequenceNumber: followedProducts.sequenceNumber,
  followTime: sql<number>`date_part('epoch', ${followedProducts.createdAt}) * 1000`,
};

function toLists(rows: FieldValues<typeof FOLLOW_INPUTS>[]): [string, FollowTimes][] {
  const rowsByListId = groupBy(sortBy(rows, ["sequenceNumber"]), ({ listId }) => listId);
  return Object.entries(rowsByListId).map(([listId, listRows]) => [
    listId,
    new Map(listRows.map(({ productId, followTime }) => [productId, Math.round(followTime)])),
  ]);
}

/** Returns all follow lists, without applying tier limits, or `cached` if none has changed. */
export function refreshCachedLists(db: Database, cached: CachedLists): Promise<CachedLists> {
  const query = {
    fields: FOLLOW_INPUTS,
    source: sql`${followedProducts}`,
    partitionKey: sql`${followedProducts.listId}`,
  };
  return refreshPartitions(db, query, toLists, cached);
}
