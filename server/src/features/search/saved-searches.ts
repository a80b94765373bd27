import { and, eq, type SQL } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import {
  featureIdSchema,
  hasFeature,
  TIER_LIMITS,
  type Tier,
} from "../entitlements/tier-limits.ts";
import { findLockedFeatureId } from "./check-filters.ts";
import { countNewMatches, storeSnapshot } from "./new-matches.ts";
import { searchFiltersSchema } from "./schemas.ts";
import { type SavedSearchRow, savedSearches } from "./tables.ts";

export const savedSearchSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    query: z.string(),
    filters: searchFiltersSchema.meta({ id: "SearchFilters" }),
    createdAt: z.date(),
    lastRunAt: z.date(),
    newMatchCount: z
      .int()
      .describe(
        "Items that match but did not at `lastRunAt`, at most 100. It is 0 while a filter is locked.",
      ),
    isReadOnly: z.boolean().describe("True after a downgrade: it can be run and deleted."),
    lockedFeatureId: featureIdSchema
      .nullable()
      .describe("A feature that the filters use and the tier lacks, so running it is refused."),
  })
  .meta({ id: "SavedSearch" });

type SavedSearch = z.infer<typeof savedSearchSchema>;

export function isOwnedSearch(userId: string, searchId: string): SQL | undefined {
  return and(eq(savedSearches.userId, userId), eq(savedSearches.id, searchId));
}

export async function toSavedSearch(
  context: Context,
  tier: Tier,
  row: SavedSearchRow,
): Promise<SavedSearch> {
  const lockedFeatureId = findLockedFeatureId(row.filters, tier);
  return {
    ...row,
    newMatchCount: lockedFeatureId === null ? await countNewMatches(context, tier, row) : 0,
    isReadOnly: !hasFeature(tier, "saved_searches"),
    lockedFeatureId,
  };
}

export function createSavedSearch(
  context: Context,
  user: CurrentUser,
  fields: Pick<SavedSearchRow, "name" | "query" | "filters">,
): Promise<SavedSearchRow> {
  const { maxSavedSearches } = TIER_LIMITS[user.tier];
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    // The row lock serialises one user's requests, so that concurrent ones cannot exceed the limit.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for("no key update");
    if ((await tx.$count(savedSearches, eq(savedSearches.userId, user.id))) >= maxSavedSearches) {
      const detail = `Limit reached: you can keep ${maxSavedSearches} saved searches. Delete one to save another.`;
      throw new ApiError(409, "saved_search_limit", detail);
    }
    const values = { ...fields, userId: user.id, createdAt: now, lastRunAt: now };
    const row = getOnlyRow(await tx.insert(savedSearches).values(values).returning());
    await storeSnapshot(context, tx, row);
    return row;
  });
}

export function renameSavedSearch(
  context: Context,
  userId: string,
  searchId: string,
  { name, expected }: { name: string; expected?: ExpectedValues },
): Promise<SavedSearchRow> {
  const isTarget = isOwnedSearch(userId, searchId);
  return context.db.transaction(async (tx) => {
    const rows = await tx.select().from(savedSearches).where(isTarget).for("no key update");
    requireExpectedValues(requireSavedSearchRow(rows), { name }, expected);
    return getOnlyRow(await tx.update(savedSearches).set({ name }).where(isTarget).returning());
  });
}

export function markSavedSearchRun(
  context: Context,
  userId: string,
  searchId: string,
): Promise<SavedSearchRow> {
  return context.db.transaction(async (tx) => {
    const rows = await tx
      .update(savedSearches)
      .set({ lastRunAt: context.clock.now() })
      .where(isOwnedSearch(userId, searchId))
      .returning();
    const row = requireSavedSearchRow(rows);
    await storeSnapshot(context, tx, row);
    return row;
  });
}

/** Throws a 404 if `rows`, the result of a statement on one user's saved search, is empty. */
export function requireSavedSearchRow(rows: SavedSearchRow[]): SavedSearchRow {
  const [row] = rows;
  if (row === undefined) throw createNotFoundError("saved search");
  return row;
}
