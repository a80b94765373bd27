import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { users } from "../auth/tables.ts";
import { releaseMembership } from "../orgs/members.ts";

/** Every table that holds a user's rows cascades from `users`. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.db.transaction(async (tx) => {
    await releaseMembership(context, tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
