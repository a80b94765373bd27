import { and, count, type SQL, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { hasFeature } from "../entitlements/tier-limits.ts";
import { formatMatchKey, isPublishedWithin } from "./framework-items.ts";
import type { FRAMEWORKS } from "./frameworks.ts";
import { loadPinnedFrameworkIds } from "./pins.ts";
import { loadScopeCondition } from "./product-scope.ts";
import { type FrameworkMatch, matchTypeSchema, type ProductScope } from "./schemas.ts";
import { frameworkItems } from "./tables.ts";

const periodCountsSchema = z
  .object({ last30Days: z.int(), last90Days: z.int() })
  .meta({ id: "FrameworkItemCounts" });

export const frameworkSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    subject: z.string(),
    region: z.string(),
    bodies: z.array(z.string()),
    description: z.string(),
    controls: z.array(z.object({ id: z.string(), title: z.string(), topic: z.string() })),
    matchTypes: z
      .array(matchTypeSchema)
      .describe("The kinds of match that the framework can have."),
    isPinned: z.boolean().describe("In an organisation, pins are shared."),
    itemCounts: z
      .object({
        total: periodCountsSchema,
        direct: periodCountsSchema,
        scope: periodCountsSchema,
        control: periodCountsSchema,
      })
      .nullable()
      .describe("In total and by match type. Null for a tier without the `frameworks` feature."),
  })
  .meta({ id: "Framework" });

type Framework = z.infer<typeof frameworkSchema>;
type PeriodCounts = z.infer<typeof periodCountsSchema>;

/** The items that have the same matches. */
interface CountRow extends PeriodCounts {
  matchKeys: string[];
}

function countItems({ db, clock }: Context, scopeCondition: SQL | undefined): Promise<CountRow[]> {
  const now = clock.now();
  return db
    .select({
      matchKeys: frameworkItems.matchKeys,
      last30Days: sql`count(*) filter (where ${isPublishedWithin(30, now)})`.mapWith(Number),
      last90Days: count(),
    })
    .from(frameworkItems)
    .where(and(isPublishedWithin(90, now), scopeCondition))
    .groupBy(frameworkItems.matchKeys);
}

function sumCounts(rows: PeriodCounts[]): PeriodCounts {
  return {
    last30Days: sumBy(rows, (row) => row.last30Days),
    last90Days: sumBy(rows, (row) => row.last90Days),
  };
}

function toItemCounts(rows: CountRow[], id: string): Framework["itemCounts"] {
  function countMatches(matchType: FrameworkMatch["matchType"]): PeriodCounts {
    const matchKey = formatMatchKey({ id, matchType });
    return sumCounts(rows.filter(({ matchKeys }) => matchKeys.includes(matchKey)));
  }
  const counts = {
    direct: countMatches("direct"),
    scope: countMatches("scope"),
    control: countMatches("control"),
  };
  return { total: sumCounts(Object.values(counts)), ...counts };
}

/** Adds the user's pins and, if the tier has the `frameworks` feature, the item counts. */
export async function listFrameworks(
  context: Context,
  user: CurrentUser,
  frameworks: typeof FRAMEWORKS,
  productScope: ProductScope,
): Promise<Framework[]> {
  const pinnedIds = await loadPinnedFrameworkIds(context.db, user.id);
  const countRows = hasFeature(user.tier, "frameworks")
    ? await countItems(context, await loadScopeCondition(context.db, user, productScope))
    : null;
  return frameworks.map((framework) => ({
    ...framework,
    isPinned: pinnedIds.includes(framework.id),
    itemCounts: countRows && toItemCounts(countRows, framework.id),
  }));
}
