import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { alertRules } from "../rules/tables.ts";
import type { Digest } from "./schemas.ts";

/** A digest covers the rules with the email channel, or all rules when none has it. */
export async function getCoveredRules(
  context: Context,
  userId: string,
): Promise<Pick<Digest, "coversAllRules" | "coveredRules">> {
  const enabledRules = await context.db
    .select()
    .from(alertRules)
    .where(and(eq(alertRules.ownerId, userId), eq(alertRules.enabled, true)))
    .orderBy(alertRules.sequenceNumber);
  const emailRules = enabledRules.filter((rule) => rule.channels.includes("email"));
  const coversAllRules = emailRules.length === 0;
  return { coversAllRules, coveredRules: coversAllRules ? enabledRules : emailRules };
}
