import { randomUUID } from "node:crypto";

import { and, eq, inArray, sql } from "drizzle-orm";
import { chunk, compact, difference, groupBy, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { type DeliverableItem, filterDue, sortWorstFirst } from "../alerts/story-history.ts";
import { listRelatedItemIds, loadStoryHistories, snapshotItems } from "../alerts/story-queries.ts";
import type { TeamPost } from "./jobs.ts";
import { teams, WEBHOOK_CHANNELS, type WebhookChannel, webhookDeliveries } from "./tables.ts";
import { enqueueDeliveries } from "./webhook-posts.ts";

const INSERT_BATCH_SIZE = 1000;

type StoredDelivery = typeof webhookDeliveries.$inferSelect;

/** The posts that have one team, item and channel. The first one provides the text. */
interface MergedPost {
  item: DeliverableItem;
  fields: Pick<
    StoredDelivery,
    "teamId" | "itemId" | "channel" | "ruleIds" | "ruleName" | "matchReason"
  >;
}

function getKey({ teamId, itemId }: Pick<TeamPost, "teamId" | "itemId">): string {
  return `${teamId} ${itemId}`;
}

/** Omits the escalation of an item that was never routed to the channel. */
function mergePosts(
  channel: WebhookChannel,
  posts: TeamPost[],
  itemsById: Map<string, DeliverableItem>,
  storedDeliveries: StoredDelivery[],
): MergedPost[] {
  const storedByKey = new Map(storedDeliveries.map((delivery) => [getKey(delivery), delivery]));
  const routedPosts = posts.filter((post) => !post.isRenewal || storedByKey.has(getKey(post)));
  return Object.entries(groupBy(routedPosts, getKey)).flatMap(([key, group]) => {
    const { teamId, itemId, ruleName, matchReason } = getOnlyRow(group);
    const item = itemsById.get(itemId);
    if (item === undefined) return [];
    const storedRuleIds = storedByKey.get(key)?.ruleIds ?? [];
    const ruleIds = uniq([...compact(group.map(({ ruleId }) => ruleId)), ...storedRuleIds]);
    return [{ item, fields: { teamId, itemId, channel, ruleIds, ruleName, matchReason } }];
  });
}

/**
 * Replaces an earlier delivery of the item. Its new `id` prevents a running post from overwriting
 * it with its result.
 */
function queuePosts(tx: Transaction, posts: MergedPost[], now: Date): Promise<void> {
  const rows = posts.map(({ item, fields }) => ({
    ...fields,
    id: randomUUID(),
    snapshotId: item.snapshot.id,
    status: "pending" as const,
    error: null,
    attemptCount: 0,
    isDismissed: false,
    nextAttemptAt: now,
    createdAt: now,
  }));
  return upsertRows(tx, webhookDeliveries, ["teamId", "itemId", "channel"], rows);
}

/** An earlier delivery of the item is kept, and the rule ids are added to it. */
async function skipPosts(tx: Transaction, posts: MergedPost[], now: Date): Promise<void> {
  const { teamId, itemId, channel, ruleIds } = webhookDeliveries;
  for (const batch of chunk(posts, INSERT_BATCH_SIZE)) {
    await tx
      .insert(webhookDeliveries)
      .values(
        batch.map(({ fields }) => ({ ...fields, status: "skipped" as const, createdAt: now })),
      )
      .onConflictDoUpdate({
        target: [teamId, itemId, channel],
        set: {
          ruleIds: sql`${ruleIds} || array(
          select unnest(excluded.rule_ids) except select unnest(${ruleIds}))`,
        },
        setWhere: sql`not ${ruleIds} @> excluded.rule_ids`,
      });
  }
}

async function routeToChannel(
  context: Context,
  tx: Transaction,
  channel: WebhookChannel,
  posts: TeamPost[],
): Promise<void> {
  const now = context.clock.now();
  const itemsById = await snapshotItems(
    tx,
    posts.map(({ itemId }) => itemId),
  );
  const items = [...itemsById.values()];
  const storedDeliveries = await tx
    .select()
    .from(webhookDeliveries)
    .where(
      and(
        equalsAny(webhookDeliveries.teamId, uniq(posts.map(({ teamId }) => teamId))),
        equalsAny(webhookDeliveries.itemId, listRelatedItemIds(items)),
        eq(webhookDeliveries.channel, channel),
      ),
    );
  // A post that is still being attempted is treated as sent.
  const sentSnapshots = storedDeliveries.flatMap(
    ({ teamId, snapshotId, status, nextAttemptAt, createdAt }) =>
      snapshotId !== null && (status === "sent" || nextAttemptAt !== null)
        ? [{ recipientId: teamId, snapshotId, sentTime: createdAt.getTime() }]
        : [],
  );
  const getHistory = await loadStoryHistories(tx, sentSnapshots, items, now);

  const mergedPosts = sortWorstFirst(mergePosts(channel, posts, itemsById, storedDeliveries));
  const duePosts = Object.entries(groupBy(mergedPosts, ({ fields }) => fields.teamId)).flatMap(
    ([teamId, teamPosts]) => filterDue(getHistory(teamId), teamPosts),
  );
  await queuePosts(tx, duePosts, now);
  await skipPosts(tx, difference(mergedPosts, duePosts), now);
  const webhookKeys = duePosts.map(({ fields }) => fields);
  await enqueueDeliveries(
    context,
    tx,
    uniqBy(webhookKeys, ({ teamId }) => teamId),
  );
}

/** Queues one post for each story and escalation. Posts for a deleted team are dropped. */
export async function routeToWebhooks(context: Context, posts: TeamPost[]): Promise<void> {
  await context.db.transaction(async (tx) => {
    // One job at a time routes for a team, so each reads the posts that the previous job queued.
    const teamRows = await tx
      .select({ id: teams.id })
      .from(teams)
      .where(inArray(teams.id, uniq(posts.map((post) => post.teamId))))
      .orderBy(teams.id)
      .for("no key update");
    const teamIds = new Set(teamRows.map((team) => team.id));
    for (const channel of WEBHOOK_CHANNELS) {
      const channelPosts = posts.filter(
        ({ teamId, channels }) => teamIds.has(teamId) && channels.includes(channel),
      );
      if (channelPosts.length > 0) await routeToChannel(context, tx, channel, channelPosts);
    }
  });
}
