import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { compareSeverities } from "../../lib/severity.ts";
import { buildShareUrl } from "../../lib/share-url.ts";
import { alerts } from "../alerts/tables.ts";
import { type ItemSummary, itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { getCoveredRules } from "./covered-rules.ts";

export interface DigestEntry {
  item: ItemSummary;
  shareUrl: string;
  ruleNames: string[];
  alertIds: string[];
}

function compareWorstFirst({ item: first }: DigestEntry, { item: second }: DigestEntry): number {
  return (
    compareSeverities(first.severity, second.severity) ||
    Number(second.kev) - Number(first.kev) ||
    (second.epss ?? 0) - (first.epss ?? 0) ||
    (second.cvssScore ?? 0) - (first.cvssScore ?? 0)
  );
}

/** Lists each item for which a covered rule alerted the user in the period once, worst first. */
export async function listDigestEntries(
  context: Context,
  userId: string,
  period: { start: Date; end: Date },
): Promise<DigestEntry[]> {
  const { coveredRules } = await getCoveredRules(context, userId);
  const rows = await context.db
    .select({
      item: itemSummaryColumns,
      ruleNames: sql<string[]>`array_agg(distinct ${alerts.ruleName})`,
      alertIds: sql<string[]>`array_agg(${alerts.id})`,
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
    .groupBy(items.id);
  return rows
    .map((row) => ({
      ...row,
      item: toItemSummary(context, row.item),
      shareUrl: buildShareUrl(context.config.PUBLIC_URL, { collection: "items", id: row.item.id }),
    }))
    .sort(compareWorstFirst);
}
