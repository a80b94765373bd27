import { and, desc, eq, getTableColumns, gt, inArray, lte } from "drizzle-orm";
import { groupBy, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { compareSeverities } from "../../lib/severity.ts";
import { buildShareUrl } from "../../lib/share-url.ts";
import { compareLeadItems, listEscalations } from "../alerts/story-alerts.ts";
import { alerts } from "../alerts/tables.ts";
import { type ItemSummary, itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { getCoveredRules } from "./covered-rules.ts";

/** A story's alerts in one digest. */
export interface DigestEntry {
  /** The worst of the items that alerted. */
  item: ItemSummary;
  shareUrl: string;
  /** Counts the sources of all of the story's items, as its card in the feed does. */
  sourceCount: number;
  ruleNames: string[];
  /** The latest reason of each kind of escalation, newest first. */
  escalationReasons: string[];
  alerts: { id: string; itemId: string }[];
}

function compareWorstFirst({ item: first }: DigestEntry, { item: second }: DigestEntry): number {
  return (
    compareSeverities(first.severity, second.severity) ||
    Number(second.kev) - Number(first.kev) ||
    (second.epss ?? 0) - (first.epss ?? 0) ||
    (second.cvssScore ?? 0) - (first.cvssScore ?? 0)
  );
}

async function countSources(context: Context, storyIds: string[]): Promise<Map<string, number>> {
  const members = await context.db
    .select({ storyId: items.storyId, sourceIds: items.sourceIds })
    .from(items)
    .where(and(equalsAny(items.storyId, storyIds), eq(items.isHidden, false)));
  return new Map(
    Object.entries(groupBy(members, ({ storyId }) => storyId)).map(([storyId, storyMembers]) => [
      storyId,
      uniq(storyMembers.flatMap(({ sourceIds }) => sourceIds)).length,
    ]),
  );
}

/**
 * Lists each story for which a covered rule alerted the user in the period once, worst first. An
 * escalation renews its alert's time, so that alert is in a digest again.
 */
export async function listDigestEntries(
  context: Context,
  userId: string,
  period: { start: Date; end: Date },
): Promise<DigestEntry[]> {
  const { coveredRules } = await getCoveredRules(context, userId);
  const rows = await context.db
    .select({
      ...getTableColumns(alerts),
      item: { ...itemSummaryColumns, feedViews: items.feedViews },
    })
    .from(alerts)
    .innerJoin(items, eq(items.id, alerts.itemId))
    .where(
      and(
        eq(alerts.userId, userId),
        gt(alerts.createdAt, period.start),
        lte(alerts.createdAt, period.end),
        eq(items.isHidden, false),
        inArray(
          alerts.ruleId,
          coveredRules.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(desc(alerts.createdAt), desc(alerts.id));
  const alertsByStoryId = groupBy(rows, ({ item }) => item.storyId);
  const sourceCounts = await countSources(context, Object.keys(alertsByStoryId));

  return Object.values(alertsByStoryId)
    .flatMap((storyAlerts) => {
      const [leadItem] = storyAlerts
        .map(({ item }) => item)
        .sort((first, second) => compareLeadItems(first, second, context.sources));
      if (leadItem === undefined) return [];
      const escalations = uniqBy(listEscalations(storyAlerts), ({ code }) => code);
      return {
        item: toItemSummary(context, leadItem),
        shareUrl: buildShareUrl(context.config.PUBLIC_URL, {
          collection: "items",
          id: leadItem.id,
        }),
        sourceCount: sourceCounts.get(leadItem.storyId) ?? leadItem.sourceIds.length,
        ruleNames: uniq(storyAlerts.map(({ ruleName }) => ruleName)).sort(),
        escalationReasons: escalations.map(({ reason }) => reason),
        alerts: storyAlerts,
      };
    })
    .sort(compareWorstFirst);
}
