import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { selectListId } from "../follows/effective-follows.ts";
import { orgMembers } from "../orgs/tables.ts";
import { frameworkPins } from "./tables.ts";

/** The pins that apply to a user: their organisation's, else their own. */
export async function loadPinnedFrameworkIds(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ frameworkId: frameworkPins.frameworkId })
    .from(frameworkPins)
    .where(eq(frameworkPins.listId, selectListId(userId)));
  return rows.map(({ frameworkId }) => frameworkId);
}

export async function pinFramework(
  executor: Executor,
  userId: string,
  frameworkId: string,
): Promise<void> {
  const [membership] = await executor
    .select()
    .from(orgMembers)
    .where(eq(orgMembers.userId, userId));
  const owner = membership ? { orgId: membership.orgId } : { userId };
  await executor
    .insert(frameworkPins)
    .values({ ...owner, frameworkId })
    .onConflictDoNothing();
}

export async function unpinFramework(
  executor: Executor,
  userId: string,
  frameworkId: string,
): Promise<void> {
  await executor
    .delete(frameworkPins)
    .where(
      and(
        eq(frameworkPins.listId, selectListId(userId)),
        eq(frameworkPins.frameworkId, frameworkId),
      ),
    );
}

/**
 * Copies the founder's pins to a new organisation. The personal pins are kept, and apply again if
 * the founder leaves.
 */
export async function copyPinsToOrganisation(
  executor: Executor,
  userId: string,
  orgId: string,
): Promise<void> {
  await executor.execute(sql`
    insert into ${frameworkPins} (org_id, framework_id)
    select ${orgId}, framework_id from ${frameworkPins} where list_id = ${userId}`);
}
