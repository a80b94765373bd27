import { max } from "date-fns/max";
import { and, desc, eq, not, sql } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { timestampSchema } from "../../http/request-schemas.ts";
import { items } from "../items/tables.ts";
import { buildInboxEntries, loadAlerts } from "./inbox-entries.ts";
import type { Alert, InboxEntry } from "./inbox-schemas.ts";
import { listStoryAlerts, type StoryAlert } from "./story-alerts.ts";
import { alerts } from "./tables.ts";

/** The previous page's last position, then the time of the first page. */
const inboxCursorSchema = z.tuple([timestampSchema, z.uuid(), timestampSchema]);

type AlertPosition = Pick<StoryAlert, "id" | "createdAt" | "storyId">;

interface InboxScope {
  userId: string;
  isUnreadOnly: boolean;
}

/** Lists the alerts after `lastKey`, newest first, without those of `skippedStoryIds`. */
function listPositions(
  executor: Executor,
  { userId, isUnreadOnly }: InboxScope,
  options: { lastKey: [Date, string] | null; skippedStoryIds: string[]; limit: number },
): Promise<AlertPosition[]> {
  const { lastKey, skippedStoryIds, limit } = options;
  return executor
    .select({ id: alerts.id, createdAt: alerts.createdAt, storyId: items.storyId })
    .from(alerts)
    .innerJoin(items, eq(items.id, alerts.itemId))
    .where(
      and(
        eq(alerts.userId, userId),
        eq(alerts.isDeleted, false),
        isUnreadOnly ? eq(alerts.read, false) : undefined,
        lastKey
          ? sql`(${alerts.createdAt}, ${alerts.id}) < (${lastKey[0]}, ${lastKey[1]})`
          : undefined,
        not(equalsAny(items.storyId, skippedStoryIds)),
      ),
    )
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit);
}

/**
 * Lists one entry for each story, by the time of its newest alert. Later pages ignore alerts
 * created after the first page, so that a story keeps its position.
 */
export async function listInboxEntries(
  context: Context,
  scope: InboxScope,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxEntry>> {
  const cursorKey = decodeCursor(cursor, inboxCursorSchema);
  const stories: { position: AlertPosition; storyAlerts: StoryAlert[] }[] = [];
  const skippedStoryIds: string[] = [];
  let lastKey: [Date, string] | null = cursorKey && [cursorKey[0], cursorKey[1]];
  const snapshotTime = cursorKey?.[2];

  // An escalation overwrites `createdAt`, so an escalated alert is included: an earlier page may
  // have listed it.
  function isInSnapshot({ createdAt, escalation }: StoryAlert): boolean {
    return snapshotTime === undefined || createdAt <= snapshotTime || escalation !== null;
  }

  while (stories.length <= limit) {
    const options = { lastKey, skippedStoryIds, limit: limit + 1 };
    const positions = await listPositions(context.db, scope, options);
    const lastPosition = positions.at(-1);
    if (lastPosition === undefined) break;

    const storyIds = uniq(positions.map(({ storyId }) => storyId));
    const batchAlerts = await listStoryAlerts(context.db, scope.userId, storyIds);
    const alertsByStoryId = groupBy(batchAlerts.filter(isInSnapshot), ({ storyId }) => storyId);
    for (const position of positions) {
      const storyAlerts = alertsByStoryId[position.storyId] ?? [];
      const newestAlert = storyAlerts.find(({ read }) => !scope.isUnreadOnly || !read);
      if (newestAlert?.id === position.id) stories.push({ position, storyAlerts });
    }
    if (positions.length <= limit) break;
    skippedStoryIds.push(...storyIds);
    lastKey = [lastPosition.createdAt, lastPosition.id];
  }

  // With clock skew between servers, the newest alert's time can be later than this server's.
  const firstPageTime =
    snapshotTime ?? max([context.clock.now(), stories[0]?.position.createdAt ?? 0]);
  const page = buildPage(stories, limit, ({ position }) => [
    position.createdAt,
    position.id,
    firstPageTime,
  ]);
  const pageStories = page.items.map(({ storyAlerts }) => storyAlerts);
  return { ...page, items: await buildInboxEntries(context, pageStories) };
}

/** Throws a 404 error unless the alert is the user's. */
export async function getAlertPosition(
  executor: Executor,
  userId: string,
  alertId: string,
): Promise<AlertPosition> {
  const [position] = await executor
    .select({ id: alerts.id, createdAt: alerts.createdAt, storyId: items.storyId })
    .from(alerts)
    .innerJoin(items, eq(items.id, alerts.itemId))
    .where(and(eq(alerts.id, alertId), eq(alerts.userId, userId)));
  if (position === undefined) throw createNotFoundError("alert");
  return position;
}

export async function getInboxEntry(
  context: Context,
  userId: string,
  storyId: string,
): Promise<InboxEntry> {
  const storyAlerts = await listStoryAlerts(context.db, userId, [storyId]);
  const [entry] = await buildInboxEntries(context, [storyAlerts]);
  if (entry === undefined) throw createNotFoundError("alert");
  return entry;
}

/** Lists the alerts of the same story that are older than the alert `alertId`, newest first. */
export async function listEarlierAlerts(
  context: Context,
  userId: string,
  alertId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Alert>> {
  const position = await getAlertPosition(context.db, userId, alertId);
  const [lastTime, lastId] = decodeCursor(cursor, timeKeySchema) ?? [
    position.createdAt,
    position.id,
  ];
  const storyAlerts = await listStoryAlerts(context.db, userId, [position.storyId]);
  const earlierAlerts = storyAlerts.filter(
    ({ createdAt, id }) =>
      createdAt < lastTime || (createdAt.getTime() === lastTime.getTime() && id < lastId),
  );
  const page = buildPage(earlierAlerts, limit, ({ createdAt, id }) => [createdAt, id]);
  const alertIds = page.items.map(({ id }) => id);
  return { ...page, items: await loadAlerts(context, alertIds) };
}
