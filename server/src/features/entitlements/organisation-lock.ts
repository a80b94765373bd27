import { eq, inArray } from "drizzle-orm";

import type { Transaction } from "../../db/database.ts";
import { organisations, orgMembers } from "../orgs/tables.ts";

/** Serialises changes to the seats, roles, teams, rules and products of the user's organisation. */
export async function lockOrganisationOfUser(tx: Transaction, userId: string): Promise<void> {
  const orgId = tx
    .select({ id: orgMembers.orgId })
    .from(orgMembers)
    .where(eq(orgMembers.userId, userId));
  await tx
    .select()
    .from(organisations)
    .where(inArray(organisations.id, orgId))
    .for("no key update");
}
