import { and, eq, getTableColumns, isNull, not, sql } from "drizzle-orm";
import { groupBy, isEqual, omit, pick, uniq } from "es-toolkit";

import type { Context } from "../../../context.ts";
import { equalsAny, upsertRows } from "../../../db/bulk-rows.ts";
import type { Executor, Transaction } from "../../../db/database.ts";
import { items } from "../tables.ts";
import { buildCard, type CardContent, MEMBER_FIELD_NAMES } from "./build-card.ts";
import { advanceSnapshot } from "./snapshots.ts";
import { storyCardProducts, storyCards } from "./tables.ts";

async function loadCurrentCards(
  tx: Transaction,
  storyIds: string[],
): Promise<Map<string, CardContent>> {
  const productIds = tx
    .select({ productId: storyCardProducts.productId })
    .from(storyCardProducts)
    .where(
      and(
        eq(storyCardProducts.storyId, storyCards.storyId),
        eq(storyCardProducts.validFrom, storyCards.validFrom),
      ),
    );
  const cards = await tx
    .select({
      ...omit(getTableColumns(storyCards), ["validFrom", "validTo"]),
      productIds: sql`array(${productIds})`.mapWith((ids: string[]) => ids.toSorted()),
    })
    .from(storyCards)
    .where(and(equalsAny(storyCards.storyId, storyIds), isNull(storyCards.validTo)));
  return new Map(cards.map((card) => [card.storyId, card]));
}

async function closeCards(tx: Transaction, storyIds: string[], validTo: Date): Promise<void> {
  if (storyIds.length === 0) return;
  for (const table of [storyCards, storyCardProducts]) {
    await tx
      .update(table)
      .set({ validTo })
      .where(and(equalsAny(table.storyId, storyIds), isNull(table.validTo)));
  }
}

/** Writes `cards` as the current versions of their stories, which must have none. */
export async function insertCards(
  executor: Executor,
  cards: CardContent[],
  validFrom: Date,
): Promise<void> {
  const cardRows = cards.map((card) => ({ validFrom, ...omit(card, ["productIds"]) }));
  await upsertRows(executor, storyCards, ["storyId", "validFrom"], cardRows);
  const productRows = cards.flatMap(({ storyId, severity, updatedAt, productIds }) =>
    productIds.map((productId) => ({ storyId, validFrom, severity, updatedAt, productId })),
  );
  await upsertRows(executor, storyCardProducts, ["storyId", "validFrom", "productId"], productRows);
}

/**
 * Updates the cards of `storyIds` from their items. Call it inside `withItemWriteLock`, after an
 * item was written, or moved from or to one of these stories.
 */
export async function refreshStories(
  context: Context,
  tx: Transaction,
  storyIds: string[],
): Promise<void> {
  if (storyIds.length === 0) return;
  const members = await tx
    .select(pick(getTableColumns(items), MEMBER_FIELD_NAMES))
    .from(items)
    .where(and(equalsAny(items.storyId, storyIds), not(items.isHidden)));
  const membersByStoryId = groupBy(members, (member) => member.storyId);
  const storedCards = await loadCurrentCards(tx, storyIds);
  const changes = uniq(storyIds)
    .map((storyId) => ({
      previous: storedCards.get(storyId) ?? null,
      current: buildCard(membersByStoryId[storyId] ?? [], context.sources),
    }))
    .filter(({ previous, current }) => !isEqual(previous, current));
  if (changes.length === 0) return;

  const snapshot = await advanceSnapshot(tx, context.clock.now());
  const replacedIds = changes.flatMap(({ previous }) => previous?.storyId ?? []);
  await closeCards(tx, replacedIds, snapshot);
  const newCards = changes.flatMap(({ current }) => current ?? []);
  await insertCards(tx, newCards, snapshot);
}
