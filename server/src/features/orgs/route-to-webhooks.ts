import { inArray, sql } from "drizzle-orm";
import { chunk, compact, groupBy, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { TeamPost } from "./jobs.ts";
import { teams, webhookDeliveries } from "./tables.ts";
import { enqueueDeliveries } from "./webhook-posts.ts";

const INSERT_BATCH_SIZE = 1000;

type NewDelivery = typeof webhookDeliveries.$inferInsert;

/** Merges the posts that have the same team, item and channel. The first one provides the text. */
function buildDeliveries(posts: TeamPost[], now: Date): NewDelivery[] {
  const channelPosts = posts.flatMap(({ channels, ...post }) =>
    channels.map((channel) => ({ ...post, channel })),
  );
  const getKey = ({ teamId, itemId, channel }: (typeof channelPosts)[number]): string =>
    `${teamId} ${itemId} ${channel}`;
  const postsByKey = groupBy(channelPosts, getKey);
  return uniqBy(channelPosts, getKey).map((post) => ({
    ...post,
    ruleIds: uniq(compact((postsByKey[getKey(post)] ?? []).map(({ ruleId }) => ruleId))),
    nextAttemptAt: now,
    createdAt: now,
  }));
}

/** Records one delivery per team, item and channel. Posts for a deleted team are dropped. */
export async function routeToWebhooks(context: Context, posts: TeamPost[]): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const teamRows = await tx
      .select({ id: teams.id })
      .from(teams)
      .where(inArray(teams.id, uniq(posts.map((post) => post.teamId))))
      .for("key share");
    const teamIds = new Set(teamRows.map((team) => team.id));
    const deliveries = buildDeliveries(
      posts.filter((post) => teamIds.has(post.teamId)),
      now,
    );

    const { teamId, itemId, channel, ruleIds } = webhookDeliveries;
    for (const batch of chunk(deliveries, INSERT_BATCH_SIZE)) {
      await tx
        .insert(webhookDeliveries)
        .values(batch)
        .onConflictDoUpdate({
          target: [teamId, itemId, channel],
          set: { ruleIds: sql`${ruleIds} || excluded.rule_ids` },
          setWhere: sql`not ${ruleIds} @> excluded.rule_ids`,
        });
    }
    const webhookKeys = uniqBy(deliveries, (key) => `${key.teamId} ${key.channel}`);
    await enqueueDeliveries(context, tx, webhookKeys);
  });
}
