import { eq } from "drizzle-orm";
import { difference, isEqual, pickBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { lockOrganisationOfUser } from "../entitlements/organisation-lock.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { type Tier, TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { requireKnownProductIds } from "../follows/load-products.ts";
import { WEBHOOK_CHANNELS } from "../orgs/tables.ts";
import { enforceRuleLimits } from "./enforce-limits.ts";
import { eraseSharedRuleText } from "./erase-rule-text.ts";
import type { RuleChanges, RuleInput } from "./schemas.ts";
import { alertRules, type RuleRow } from "./tables.ts";
import { isRuleEditableBy, requireRoutableTeam } from "./team-routing.ts";
import { hasWebhookChannel, requireRuleFeatures, restrictSeverities } from "./tier-restrictions.ts";

/**
 * Runs `write` with the rules that the user can edit. It excludes the other rule writes of the user
 * and of their organisation, so that concurrent requests cannot exceed a limit.
 */
function withEditableRules<Result>(
  { db, clock }: Context,
  userId: string,
  write: (tx: Transaction, rules: RuleRow[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockOrganisationOfUser(tx, userId);
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    await enforceRuleLimits(tx, clock.now(), userId);
    return write(tx, await tx.select().from(alertRules).where(isRuleEditableBy(userId)));
  });
}

function getRuleById(rules: RuleRow[], ruleId: string): RuleRow {
  const rule = rules.find(({ id }) => id === ruleId);
  if (rule === undefined) throw createNotFoundError("rule");
  return rule;
}

function isPersonal({ orgTeamId }: RuleRow): boolean {
  return orgTeamId === null;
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

/** Returns `input` with absorbed product ids replaced. Throws for an unknown id. */
export async function requireKnownProducts<Input extends RuleChanges>(
  { db }: Context,
  input: Input,
): Promise<Input> {
  if (input.productIds === undefined) return input;
  return { ...input, productIds: await requireKnownProductIds(db, "productIds", input.productIds) };
}

function requireTeamForWebhooks(changes: RuleChanges, teamId: string | null): void {
  if (teamId !== null || !hasWebhookChannel(changes)) return;
  throw createFieldError("orgTeamId", "Choose a team to send alerts to Slack or Teams.");
}

/** Returns the new rule's id. */
export function createRule(context: Context, user: CurrentUser, input: RuleInput): Promise<string> {
  requireKnownSources(context, input.sourceIds);
  return withEditableRules(context, user.id, async (tx, rules) => {
    const teamId = input.orgTeamId ?? null;
    if (teamId === null) requireRuleCapacity(user.tier, rules.filter(isPersonal).length);
    requireRuleFeatures(user.tier, input);
    requireTeamForWebhooks(input, teamId);
    if (teamId !== null) await requireRoutableTeam(tx, user.id, teamId);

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
function requireAllowedChanges(
  tier: Tier,
  rules: RuleRow[],
  rule: RuleRow,
  changes: RuleChanges,
): void {
  const { orgTeamId } = { ...rule, ...changes };
  const personalRules = rules.filter(isPersonal);
  if (changes.orgTeamId === null) requireRuleCapacity(tier, personalRules.length);
  if (changes.enabled && orgTeamId !== null) requireFeature(tier, "team_routing");
  if (changes.enabled && orgTeamId === null) {
    requireRuleCapacity(tier, personalRules.filter(({ enabled }) => enabled).length);
  }
  // A stored paid channel must not prevent a downgraded user from enabling or disabling push.
  const additions = { ...changes, channels: difference(changes.channels ?? [], rule.channels) };
  requireRuleFeatures(tier, additions);
  requireTeamForWebhooks(additions, orgTeamId);
}

/** A rule that loses its team becomes a personal rule of `user`, without its webhook channels. */
export function updateRule(
  context: Context,
  user: CurrentUser,
  ruleId: string,
  input: RuleChanges,
  expected: ExpectedValues,
): Promise<void> {
  return withEditableRules(context, user.id, async (tx, rules) => {
    const rule = getRuleById(rules, ruleId);
    requireExpectedValues(rule, input, expected);
    const changes: RuleChanges = pickBy(input, (value, field) => !isEqual(value, rule[field]));
    const hasChanges = Object.keys(changes).length > 0;
    // `enabled: false` together with other changes only repeats the state of a rule that the plan
    // paused.
    const isToggled = "enabled" in changes || (input.enabled === false && !hasChanges);
    if (!hasChanges && !isToggled) return;

    requireKnownSources(context, changes.sourceIds);
    requireAllowedChanges(user.tier, rules, rule, changes);
    if (changes.orgTeamId) await requireRoutableTeam(tx, user.id, changes.orgTeamId);

    const personalChannels = difference(changes.channels ?? rule.channels, WEBHOOK_CHANNELS);
    await tx
      .update(alertRules)
      .set({
        ...changes,
        ...(isToggled && { isPausedByPlan: false }),
        ...(changes.orgTeamId === null && { ownerId: user.id, channels: personalChannels }),
      })
      .where(eq(alertRules.id, ruleId));
  });
}

export function deleteRule(context: Context, user: CurrentUser, ruleId: string): Promise<void> {
  return withEditableRules(context, user.id, async (tx, rules) => {
    const rule = getRuleById(rules, ruleId);
    if (isPersonal(rule)) await eraseSharedRuleText(tx, user.id, [rule.id]);
    await tx.delete(alertRules).where(eq(alertRules.id, rule.id));
  });
}
