import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { users } from "../auth/tables.ts";
import { releaseMembership } from "../orgs/members.ts";
import { eraseSharedRuleText } from "../rules/erase-rule-text.ts";
import { alertRules } from "../rules/tables.ts";
import { isPersonalRuleOf } from "../rules/team-routing.ts";

/** Every table that holds a user's rows cascades from `users`. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.db.transaction(async (tx) => {
    await releaseMembership(context, tx, userId);
    const rules = await tx.select().from(alertRules).where(isPersonalRuleOf(userId));
    const ruleIds = rules.map(({ id }) => id);
    await eraseSharedRuleText(tx, userId, ruleIds);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
