import { and, eq, type SQL } from "drizzle-orm";
import { differenceBy, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { users } from "../auth/tables.ts";
import { lockOrganisationOfUser } from "../entitlements/organisation-lock.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { syncFollowTasksJob } from "../tasks/jobs.ts";
import type { Follower } from "./effective-follows.ts";
import {
  canRemoveFollow,
  type FollowList,
  loadCopyableFollows,
  loadFollowList,
} from "./follow-list.ts";
import { getCurrentProductId, requireKnownProductIds } from "./load-products.ts";
import { followedProducts } from "./tables.ts";

interface FollowInput {
  productId: string;
  /** Undefined keeps a stored version. */
  version?: string | null;
}

/** Runs `write` with the user's list, and excludes every other write to that list. */
export function withFollowList<Result>(
  { db }: Context,
  user: Follower,
  write: (tx: Transaction, list: FollowList) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockOrganisationOfUser(tx, user.id);
    await tx.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for("no key update");
    return write(tx, await loadFollowList(tx, user));
  });
}

function isFollowOf(list: FollowList, productId: string): SQL | undefined {
  return and(eq(followedProducts.listId, list.id), eq(followedProducts.productId, productId));
}

function requireCapacity({ user, follows, limit }: FollowList, addedCount: number): void {
  if (follows.length + addedCount <= limit) return;
  requireFeature(user.tier, "more_products");
  const freeCount = Math.max(limit - follows.length, 0);
  const hint =
    freeCount === 0 ? "Remove one to add another." : `There is room for ${freeCount} more.`;
  const detail = `You can follow up to ${limit.toLocaleString("en")} products. ${hint}`;
  throw new ApiError(409, "limit_reached", detail);
}

/** Adds the products that `list` lacks, and sets the given versions of the others. */
async function saveFollows(
  context: Context,
  tx: Transaction,
  list: FollowList,
  inputs: FollowInput[],
): Promise<void> {
  const additions = differenceBy(inputs, list.follows, ({ productId }) => productId);
  if (additions.length > 0) {
    requireCapacity(list, additions.length);
    const owner = list.membership
      ? { orgId: list.membership.orgId, addedById: list.user.id }
      : { userId: list.user.id };
    const createdAt = context.clock.now();
    await tx
      .insert(followedProducts)
      .values(
        additions.map(({ productId, version }) => ({ productId, version, createdAt, ...owner })),
      );
  }
  const versionsById = new Map(inputs.map(({ productId, version }) => [productId, version]));
  for (const follow of list.follows) {
    const version = versionsById.get(follow.productId);
    if (version === undefined || version === follow.version) continue;
    await tx
      .update(followedProducts)
      .set({ version, versionChangeId: null, areTasksOutdated: true })
      .where(isFollowOf(list, follow.productId));
  }
  await enqueueJobs(context.jobQueue, tx, syncFollowTasksJob, [{ data: {} }]);
}

/** With `expected`, it edits an existing follow only, so that it cannot undo a removal. */
export function followProduct(
  context: Context,
  user: Follower,
  input: FollowInput,
  expected: ExpectedValues,
): Promise<void> {
  return withFollowList(context, user, async (tx, list) => {
    const follow = list.follows.find(({ productId }) => productId === input.productId);
    if (follow === undefined && expected !== undefined) {
      throw createNotFoundError("followed product");
    }
    requireExpectedValues({ version: follow?.version }, { version: input.version }, expected);
    await saveFollows(context, tx, list, [input]);
  });
}

/** Follows all of `inputs`, or none if they exceed the limit. */
export async function followProducts(
  context: Context,
  user: Follower,
  inputs: FollowInput[],
): Promise<void> {
  const currentInputs = uniqBy(
    inputs.map((input) => ({ ...input, productId: getCurrentProductId(input.productId) })),
    ({ productId }) => productId,
  );
  const productIds = currentInputs.map(({ productId }) => productId);
  await requireKnownProductIds(context.db, "products", productIds);
  await withFollowList(context, user, (tx, list) => saveFollows(context, tx, list, currentInputs));
}

/** Adds a member's own follows to the shared list. Their own list stays as it is. */
export function copyOwnFollows(context: Context, user: Follower): Promise<void> {
  return withFollowList(context, user, async (tx, list) => {
    if (list.membership === null) {
      throw new ApiError(404, "no_organisation", "You are not in an organisation.");
    }
    await saveFollows(context, tx, list, await loadCopyableFollows(tx, list));
  });
}

/** Does nothing if the product is not on the list. */
export function unfollowProduct(
  context: Context,
  user: Follower,
  productId: string,
): Promise<void> {
  const productIds = [productId, getCurrentProductId(productId)];
  return withFollowList(context, user, async (tx, list) => {
    for (const follow of list.follows.filter((row) => productIds.includes(row.productId))) {
      if (!canRemoveFollow(list, follow)) {
        const detail = "Only an admin, or whoever added this product, can remove it.";
        throw new ApiError(403, "admin_only", detail);
      }
      await tx.delete(followedProducts).where(isFollowOf(list, follow.productId));
    }
  });
}
