import { inArray } from "drizzle-orm";
import { chunk, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { TeamPost } from "./jobs.ts";
import { teams, webhookDeliveries } from "./tables.ts";
import { enqueueDeliveries } from "./webhook-posts.ts";

const INSERT_BATCH_SIZE = 1000;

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
    const deliveries = posts
      .filter((post) => teamIds.has(post.teamId))
      .flatMap(({ channels, ...post }) =>
        channels.map((channel) => ({ ...post, channel, nextAttemptAt: now, createdAt: now })),
      );

    for (const batch of chunk(deliveries, INSERT_BATCH_SIZE)) {
      await tx.insert(webhookDeliveries).values(batch).onConflictDoNothing();
    }
    const webhookKeys = uniqBy(deliveries, ({ teamId, channel }) => `${teamId} ${channel}`);
    await enqueueDeliveries(context, tx, webhookKeys);
  });
}
