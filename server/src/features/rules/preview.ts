import { setImmediate } from "node:timers/promises";

import { TZDate } from "@date-fns/tz";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { desc, eq, inArray } from "drizzle-orm";
import { chunk, countBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { loadPreviewCandidates, type PreviewCandidate } from "./preview-candidates.ts";
import { createRuleMatcher, EMPTY_CONDITIONS, type RuleConditions } from "./rule-matcher.ts";
import { restrictSeverities } from "./tier-restrictions.ts";

const PREVIEW_DAY_COUNT = 30;
const LATEST_ITEM_COUNT = 3;
const NOISY_MATCHES_PER_DAY = 10;
const MATCH_BATCH_SIZE = 500;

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

/** Yields between batches, so that a broad rule does not block other requests. */
async function filterMatches(
  rule: RuleConditions,
  candidates: PreviewCandidate[],
): Promise<PreviewCandidate[]> {
  const matchRules = createRuleMatcher([rule]);
  const matches: PreviewCandidate[] = [];
  for (const batch of chunk(candidates, MATCH_BATCH_SIZE)) {
    matches.push(...batch.filter((item) => matchRules(item).size > 0));
    await setImmediate();
  }
  return matches;
}

export async function previewRule(
  context: Context,
  user: Pick<CurrentUser, "id" | "tier">,
  conditions: Partial<RuleConditions>,
): Promise<z.infer<typeof rulePreviewSchema>> {
  const { db, clock } = context;
  const severities = restrictSeverities(user.tier, conditions.severities ?? []);
  const rule = { ...EMPTY_CONDITIONS, ...conditions, severities };
  const { timezone } = getOnlyRow(await db.select().from(users).where(eq(users.id, user.id)));
  const now = new TZDate(clock.now(), timezone);
  const start = startOfDay(subDays(now, PREVIEW_DAY_COUNT - 1));
  const days = eachDayOfInterval({ start, end: now });

  const from = new Date(start.getTime());
  const matches = await filterMatches(rule, await loadPreviewCandidates(db, rule, from));

  const dayStartTimes = days.map((day) => day.getTime());
  const countsByDayIndex = countBy(matches, ({ publishedAt }) =>
    dayStartTimes.findLastIndex((startTime) => startTime <= publishedAt.getTime()),
  );
  const latestIds = matches.slice(0, LATEST_ITEM_COUNT).map(({ id }) => id);
  const latestRows = await db
    .select(itemSummaryColumns)
    .from(items)
    .where(inArray(items.id, latestIds))
    .orderBy(desc(items.publishedAt), desc(items.id));

  return {
    count: matches.length,
    dailyCounts: days.map((day, dayIndex) => ({
      date: format(day, "yyyy-MM-dd"),
      count: countsByDayIndex[dayIndex] ?? 0,
    })),
    latestItems: latestRows.map((row) => toItemSummary(context, row)),
    isNoisy: matches.length > NOISY_MATCHES_PER_DAY * PREVIEW_DAY_COUNT,
  };
}
