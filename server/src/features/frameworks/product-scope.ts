import { type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { type Follower, loadEffectiveFollows } from "../follows/effective-follows.ts";
import type { ProductScope } from "./schemas.ts";
import { frameworkItems } from "./tables.ts";

/**
 * The condition on `framework_items` that omits flaws in products that `user` does not follow.
 * Undefined for the scope `all`, and for a user who follows nothing.
 */
export async function loadScopeCondition(
  executor: Executor,
  user: Follower,
  productScope: ProductScope,
): Promise<SQL | undefined> {
  const follows = productScope === "all" ? [] : await loadEffectiveFollows(executor, user);
  if (follows.length === 0) return undefined;
  const followedIds = sql.param(follows.map(({ productId }) => productId));
  // PostgreSQL hashes the list for `= any`, whereas `&&` would compare every pair of ids.
  return sql`(not ${frameworkItems.isFlaw} or exists (
    select from (select unnest(${frameworkItems.productIds}) as id) as affected
    where id = any(${followedIds}::text[])))`;
}
