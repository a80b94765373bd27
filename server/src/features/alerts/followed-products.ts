import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { equalsAny, toUuidArray } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { selectListId } from "../follows/effective-follows.ts";
import { followedProducts } from "../follows/tables.ts";
import { teams } from "../orgs/tables.ts";
import { alertRules } from "../rules/tables.ts";

/**
 * Returns those of `productIds` that each recipient follows or names in a rule. A recipient is a
 * user, or a team, which follows its organisation's list.
 */
export async function loadFollowedProductIds(
  executor: Executor,
  recipientIds: string[],
  productIds: string[],
): Promise<Map<string, string[]>> {
  if (recipientIds.length === 0 || productIds.length === 0) return new Map();
  const recipientId = sql`recipients.id`;
  const { rows } = await executor.execute<{ id: string; productIds: string[] }>(sql`
    select ${recipientId}, json_agg(product_id) as "productIds"
    from unnest(${toUuidArray(uniq(recipientIds))}) as recipients(id), lateral (
      select ${followedProducts.productId} from ${followedProducts}
      where ${followedProducts.listId} = coalesce(
        (select ${teams.orgId} from ${teams} where ${teams.id} = ${recipientId}),
        ${selectListId(recipientId)})
      union
      select unnest(${alertRules.productIds}) from ${alertRules}
      where ${alertRules.enabled}
        and (${alertRules.ownerId} = ${recipientId} or ${alertRules.orgTeamId} = ${recipientId})
    ) as products(product_id)
    where ${equalsAny(sql`product_id`, uniq(productIds))} group by 1`);
  return new Map(rows.map((row) => [row.id, row.productIds]));
}
