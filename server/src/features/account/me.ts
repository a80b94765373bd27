import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { getTwoFactorStatus } from "../auth/two-factor-setup.ts";
import { ENTITLEMENT_STATES, entitlements, PRODUCTS } from "../entitlements/tables.ts";
import { TIER_LIMITS, tierLimitsSchema, tierSchema } from "../entitlements/tier-limits.ts";
import { isEntitlementInForce } from "../entitlements/tier.ts";
import { ORG_ROLES, orgMembers } from "../orgs/tables.ts";

export const meSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    isEmailConfirmed: z.boolean().describe("No digest is sent while it is false."),
    createdAt: z.date(),
    timezone: z.string(),
    pushEnabled: z.boolean(),
    hasSeenProductPicker: z.boolean().describe("While false, the app asks what the user runs."),
    totpEnabled: z.boolean(),
    backupCodesLeft: z.int(),
    orgId: z.string().nullable(),
    orgRole: z.enum(ORG_ROLES).nullable(),
    tier: tierSchema,
    limits: tierLimitsSchema,
    trialEndsAt: z.date().nullable(),
    entitlement: z
      .object({
        product: z.enum(PRODUCTS),
        state: z.enum(ENTITLEMENT_STATES),
        expiresAt: z.date(),
        seats: z.int().nullable(),
      })
      .nullable()
      .describe("The user's own entitlement in force; null for Free and for members."),
    contactEmail: z.string().describe("The operator's support and sales address."),
  })
  .meta({ id: "Me" });

export async function getMe(
  context: Context,
  user: CurrentUser,
): Promise<z.infer<typeof meSchema>> {
  const rows = await context.db
    .select()
    .from(users)
    .leftJoin(orgMembers, eq(orgMembers.userId, users.id))
    .leftJoin(
      entitlements,
      and(eq(entitlements.userId, users.id), isEntitlementInForce(context.clock.now())),
    )
    .where(eq(users.id, user.id))
    .orderBy(desc(eq(entitlements.product, "enterprise")), desc(entitlements.expiresAt))
    .limit(1);
  const { users: account, org_members: membership, entitlements: entitlement } = getOnlyRow(rows);

  return {
    ...account,
    ...(await getTwoFactorStatus(context, user.id)),
    orgId: membership?.orgId ?? null,
    orgRole: membership?.role ?? null,
    tier: user.tier,
    limits: TIER_LIMITS[user.tier],
    trialEndsAt: entitlement?.state === "trial" ? entitlement.expiresAt : null,
    entitlement,
    contactEmail: context.config.CONTACT_EMAIL,
  };
}
