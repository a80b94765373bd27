import { TZDate } from "@date-fns/tz";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { desc, eq, inArray } from "drizzle-orm";
import { sum } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { loadEffectiveFollows } from "../follows/effective-follows.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { loadPreviewCandidates } from "./preview-candidates.ts";
import { createKeywordPredicate, EMPTY_CONDITIONS, type RuleConditions } from "./rule-matcher.ts";
import { restrictSeverities } from "./tier-restrictions.ts";

const PREVIEW_DAY_COUNT = 30;
const LATEST_ITEM_COUNT = 3;
const NOISY_MATCHES_PER_DAY = 10;

export const rulePreviewSchema = z
  .object({
    count: z.int(),
    dailyCounts: z
      .array(z.object({ date: z.iso.date(), count: z.int() }))
      .describe("30 days in the user's time zone, ending today."),
    latestItems: z.array(itemSummarySchema),
    isNoisy: z.boolean().describe("The rule matched more than 10 items a day on average."),
  })
  .meta({ id: "RulePreview" });

/** Counts the matches of each of `days`, and keeps only the ids of the latest ones. */
async function countMatches(
  db: Context["db"],
  rule: RuleConditions,
  days: Date[],
  signal: AbortSignal,
): Promise<{ dayCounts: number[]; latestIds: string[] }> {
  const satisfiesKeywords = createKeywordPredicate(rule);
  const dayStartsMs = days.map((day) => day.getTime());
  const dayCounts = days.map(() => 0);
  const latestIds: string[] = [];
  for await (const batch of loadPreviewCandidates(db, rule, new Date(Math.min(...dayStartsMs)))) {
    signal.throwIfAborted();
    for (const item of batch.filter(satisfiesKeywords)) {
      const dayIndex = dayStartsMs.findLastIndex((startMs) => startMs <= item.publishedAtMs);
      dayCounts[dayIndex] = (dayCounts[dayIndex] ?? 0) + 1;
      if (latestIds.length < LATEST_ITEM_COUNT) latestIds.push(item.id);
    }
  }
  return { dayCounts, latestIds };
}

export async function previewRule(
  context: Context,
  user: Pick<CurrentUser, "id" | "tier">,
  conditions: Partial<RuleConditions>,
  signal: AbortSignal,
): Promise<z.infer<typeof rulePreviewSchema>> {
  const { db, clock } = context;
  const severities = restrictSeverities(user.tier, conditions.severities ?? []);
  const follows = conditions.includesFollowedProducts ? await loadEffectiveFollows(db, user) : [];
  const productIds = [...(conditions.productIds ?? []), ...follows.map((row) => row.productId)];
  const rule = { ...EMPTY_CONDITIONS, ...conditions, severities, productIds };
  const { timezone } = getOnlyRow(await db.select().from(users).where(eq(users.id, user.id)));
  const now = new TZDate(clock.now(), timezone);
  const start = startOfDay(subDays(now, PREVIEW_DAY_COUNT - 1));
  const days = eachDayOfInterval({ start, end: now });

  const { dayCounts, latestIds } = await countMatches(db, rule, days, signal);
  const count = sum(dayCounts);
  const latestRows = await db
    .select(itemSummaryColumns)
    .from(items)
    .where(inArray(items.id, latestIds))
    .orderBy(desc(items.publishedAt), desc(items.id));

  return {
    count,
    dailyCounts: days.map((day, dayIndex) => ({
      date: format(day, "yyyy-MM-dd"),
      count: dayCounts[dayIndex] ?? 0,
    })),
    latestItems: latestRows.map((row) => toItemSummary(context, row)),
    isNoisy: count > NOISY_MATCHES_PER_DAY * PREVIEW_DAY_COUNT,
  };
}
