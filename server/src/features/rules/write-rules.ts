import { and, eq } from "drizzle-orm";
import { difference, isEqual, pickBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { type Tier, TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { disableExcessRules } from "./enforce-limits.ts";
import type { RuleChanges, RuleInput } from "./schemas.ts";
import { alertRules, type RuleRow } from "./tables.ts";
import { requireTeamAdmin } from "./team-routing.ts";
import { hasWebhookChannel, requireRuleFeatures, restrictSeverities } from "./tier-restrictions.ts";

/** Serialises one user's rule writes, so that concurrent requests cannot exceed a limit. */
function withOwnRules<Result>(
  { db, clock }: Context,
  userId: string,
  write: (tx: Transaction, rules: RuleRow[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    await disableExcessRules(tx, clock.now(), userId);
    return write(tx, await tx.select().from(alertRules).where(eq(alertRules.ownerId, userId)));
  });
}

function requireRuleCapacity(tier: Tier, ruleCount: number): void {
  const { maxRules } = TIER_LIMITS[tier];
  if (ruleCount < maxRules) return;
  requireFeature(tier, "more_rules");
  const detail = `You have reached the limit of ${maxRules} rules. Delete one to add another.`;
  throw new ApiError(409, "limit_reached", detail);
}

export function requireKnownSources(context: Context, sourceIds: string[] = []): void {
  const unknownId = sourceIds.find((id) => !context.sources.has(id));
  if (unknownId === undefined) return;
  throw createFieldError("sourceIds", `“${unknownId}” is not a source that Sevline follows.`);
}

async function requireValidRouting(
  tx: Transaction,
  userId: string,
  changes: RuleChanges,
  teamId: string | null,
): Promise<void> {
  if (!changes.orgTeamId && !hasWebhookChannel(changes)) return;
  if (teamId === null) {
    throw createFieldError("orgTeamId", "Choose a team to send alerts to Slack or Teams.");
  }
  await requireTeamAdmin(tx, userId, teamId);
}

/** Returns the new rule's id. */
export function createRule(context: Context, user: CurrentUser, input: RuleInput): Promise<string> {
  requireKnownSources(context, input.sourceIds);
  return withOwnRules(context, user.id, async (tx, rules) => {
    requireRuleCapacity(user.tier, rules.length);
    requireRuleFeatures(user.tier, input);
    await requireValidRouting(tx, user.id, input, input.orgTeamId ?? null);

    const rows = await tx
      .insert(alertRules)
      .values({
        ...input,
        severities: restrictSeverities(user.tier, input.severities ?? []),
        ownerId: user.id,
        createdAt: context.clock.now(),
      })
      .returning({ id: alertRules.id });
    return getOnlyRow(rows).id;
  });
}

/** Only values that differ are checked against the tier, so a downgraded rule stays editable. */
export function updateRule(
  context: Context,
  user: CurrentUser,
  ruleId: string,
  input: RuleChanges,
  expected: ExpectedValues,
): Promise<void> {
  return withOwnRules(context, user.id, async (tx, rules) => {
    const rule = rules.find(({ id }) => id === ruleId);
    if (rule === undefined) throw createNotFoundError("rule");
    requireExpectedValues(rule, input, expected);
    const changes: RuleChanges = pickBy(input, (value, field) => !isEqual(value, rule[field]));
    if (Object.keys(changes).length === 0) return;

    const enabledRuleCount = rules.filter(({ enabled }) => enabled).length;
    if (changes.enabled) requireRuleCapacity(user.tier, enabledRuleCount);
    requireKnownSources(context, changes.sourceIds);
    // A stored paid channel must not stop a downgraded user from switching push on or off.
    const additions = { ...changes, channels: difference(changes.channels ?? [], rule.channels) };
    requireRuleFeatures(user.tier, additions);
    await requireValidRouting(tx, user.id, additions, { ...rule, ...changes }.orgTeamId);
    await tx.update(alertRules).set(changes).where(eq(alertRules.id, ruleId));
  });
}

export function deleteRule(context: Context, user: CurrentUser, ruleId: string): Promise<void> {
  return withOwnRules(context, user.id, async (tx) => {
    const deletedRows = await tx
      .delete(alertRules)
      .where(and(eq(alertRules.id, ruleId), eq(alertRules.ownerId, user.id)))
      .returning({ id: alertRules.id });
    if (deletedRows.length === 0) throw createNotFoundError("rule");
  });
}
