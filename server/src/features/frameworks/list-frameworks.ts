import { subHours } from "date-fns/subHours";
import { and, between, count, eq, gte, inArray, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { hasFeature } from "../entitlements/tier-limits.ts";
import type { FRAMEWORKS } from "./frameworks.ts";
import type { FrameworkMatch } from "./schemas.ts";
import { frameworkPins, itemFrameworks } from "./tables.ts";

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
    isPinned: z.boolean(),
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

interface CountRow extends PeriodCounts {
  frameworkId: string;
  matchType: FrameworkMatch["matchType"];
}

function countItems(context: Context, frameworkIds: string[]): Promise<CountRow[]> {
  const now = context.clock.now();
  const { frameworkId, matchType, publishedAt } = itemFrameworks;
  const isWithin30Days = gte(publishedAt, subHours(now, 30 * 24));
  return context.db
    .select({
      frameworkId,
      matchType,
      last30Days: sql`count(*) filter (where ${isWithin30Days})`.mapWith(Number),
      last90Days: count(),
    })
    .from(itemFrameworks)
    .where(
      and(inArray(frameworkId, frameworkIds), between(publishedAt, subHours(now, 90 * 24), now)),
    )
    .groupBy(frameworkId, matchType);
}

function sumCounts(rows: CountRow[]): PeriodCounts {
  return {
    last30Days: sumBy(rows, (row) => row.last30Days),
    last90Days: sumBy(rows, (row) => row.last90Days),
  };
}

function toItemCounts(rows: CountRow[]): Framework["itemCounts"] {
  return {
    total: sumCounts(rows),
    direct: sumCounts(rows.filter((row) => row.matchType === "direct")),
    scope: sumCounts(rows.filter((row) => row.matchType === "scope")),
    control: sumCounts(rows.filter((row) => row.matchType === "control")),
  };
}

/** Adds the user's pins and, if the tier has the `frameworks` feature, the item counts. */
export async function listFrameworks(
  context: Context,
  user: CurrentUser,
  frameworks: typeof FRAMEWORKS,
): Promise<Framework[]> {
  const frameworkIds = frameworks.map((framework) => framework.id);
  const [pins, countRows] = await Promise.all([
    context.db.select().from(frameworkPins).where(eq(frameworkPins.userId, user.id)),
    hasFeature(user.tier, "frameworks") ? countItems(context, frameworkIds) : null,
  ]);
  return frameworks.map((framework) => ({
    ...framework,
    isPinned: pins.some((pin) => pin.frameworkId === framework.id),
    itemCounts:
      countRows && toItemCounts(countRows.filter((row) => row.frameworkId === framework.id)),
  }));
}
