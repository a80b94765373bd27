import { arrayContains, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Database, Transaction } from "../../db/database.ts";
import { alertRules } from "../rules/tables.ts";
import { savedSearches } from "../search/tables.ts";
import { tasks } from "../tasks/tables.ts";
import { getCurrentProductId } from "./load-products.ts";
import { followedProducts } from "./tables.ts";

interface ProductMove {
  oldId: string;
  newId: string;
}

const SEARCH_PRODUCT_IDS = sql`array(
  select jsonb_array_elements_text(${savedSearches.filters} -> 'productId'))`;

/** `productIds` after `move`, in their order and without a duplicate. */
function replaceProductId(productIds: SQLWrapper, { oldId, newId }: ProductMove): SQL {
  return sql`array_replace(array_remove(${productIds}, ${newId}), ${oldId}, ${newId})`;
}

/** Where a list has both products, the older follow remains, with whichever version is set. */
async function moveFollows(tx: Transaction, { oldId, newId }: ProductMove): Promise<void> {
  await tx.execute(sql`
    with removed as (
      delete from ${followedProducts} as newer using ${followedProducts} as older
      where newer.list_id = older.list_id and newer.sequence_number > older.sequence_number
        and newer.product_id in (${oldId}, ${newId}) and older.product_id in (${oldId}, ${newId})
      returning older.id as kept_id, newer.version
    )
    update ${followedProducts} as kept
    set version = coalesce(kept.version, removed.version), are_tasks_outdated = true
    from removed where kept.id = removed.kept_id`);
  await tx
    .update(followedProducts)
    .set({ productId: newId })
    .where(eq(followedProducts.productId, oldId));
}

/**
 * Where a list has a task for one CVE in both products, the one under `newId` remains unless only
 * the other has a decision or an assignee. The other task keeps its history under `oldId`.
 */
async function moveTasks(tx: Transaction, { oldId, newId }: ProductMove): Promise<void> {
  const temporaryId = "";
  const isDuplicate = sql`duplicate.list_id = ${tasks.listId} and duplicate.cve_id = ${tasks.cveId}`;
  await tx.execute(sql`
    update ${tasks} set product_id = ${temporaryId} from ${tasks} as duplicate
    where ${tasks.productId} = ${newId} and duplicate.product_id = ${oldId} and ${isDuplicate}
      and ${tasks.changeId} is null and ${tasks.assigneeId} is null
      and (duplicate.change_id is not null or duplicate.assignee_id is not null)`);
  await tx.execute(sql`
    update ${tasks} set product_id = ${newId} where product_id = ${oldId}
      and not exists (select from ${tasks} as duplicate where duplicate.product_id = ${newId} and ${isDuplicate})`);
  await tx.update(tasks).set({ productId: oldId }).where(eq(tasks.productId, temporaryId));
}

async function moveProduct(tx: Transaction, move: ProductMove): Promise<void> {
  await moveFollows(tx, move);
  await moveTasks(tx, move);
  await tx
    .update(alertRules)
    .set({ productIds: replaceProductId(alertRules.productIds, move) })
    .where(arrayContains(alertRules.productIds, [move.oldId]));
  const searchIds = replaceProductId(SEARCH_PRODUCT_IDS, move);
  await tx
    .update(savedSearches)
    .set({
      filters: sql`jsonb_set(${savedSearches.filters}, '{productId}', to_jsonb(${searchIds}))`,
    })
    .where(sql`${move.oldId} = any(${SEARCH_PRODUCT_IDS})`);
}

/** Moves follows, tasks, rules and saved searches from absorbed ids to the curated ones. */
export async function moveAbsorbedProducts(db: Database): Promise<void> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select ${followedProducts.productId} as id from ${followedProducts}
    union select ${tasks.productId} from ${tasks}
    union select unnest(${alertRules.productIds}) from ${alertRules}
    union select unnest(${SEARCH_PRODUCT_IDS}) from ${savedSearches}`);
  for (const { id: oldId } of rows) {
    const newId = getCurrentProductId(oldId);
    if (newId !== oldId) await db.transaction((tx) => moveProduct(tx, { oldId, newId }));
  }
}
