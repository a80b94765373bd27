import { inArray } from "drizzle-orm";
import { compact, groupBy, memoize, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { routeToWebhooksJob, type TeamPost } from "../orgs/jobs.ts";
import { teamMembers, WEBHOOK_CHANNELS } from "../orgs/tables.ts";
import type { FiredRule } from "./find-fired-rules.ts";

export type NewAlert = FiredRule & { userId: string };

/** A rule alerts its `ownerId`, if it has one, and each member of its team. */
export async function addRecipients(
  executor: Executor,
  firedRules: FiredRule[],
): Promise<NewAlert[]> {
  const teamIds = uniq(firedRules.flatMap(({ rule }) => rule.orgTeamId ?? []));
  const members = await executor
    .select()
    .from(teamMembers)
    .where(inArray(teamMembers.teamId, teamIds));
  const membersByTeamId = groupBy(members, ({ teamId }) => teamId);

  const listUserIds = memoize(({ ownerId, orgTeamId }: FiredRule["rule"]) => {
    const memberIds = (membersByTeamId[orgTeamId ?? ""] ?? []).map(({ userId }) => userId);
    return uniq(compact([ownerId, ...memberIds]));
  });

  const alertsOfEachRule = await mapInSlices(firedRules, (firedRule) =>
    listUserIds(firedRule.rule).map((userId) => ({ userId, ...firedRule })),
  );
  return alertsOfEachRule.flat();
}

function buildTeamPosts(firedRules: FiredRule[]): TeamPost[] {
  return firedRules.flatMap(({ rule, itemId, matchReason, isFirstMatch }) => {
    if (rule.orgTeamId === null) return [];
    const channels = WEBHOOK_CHANNELS.filter((channel) => rule.channels.includes(channel));
    if (channels.length === 0) return [];
    const { orgTeamId: teamId, id: ruleId, name: ruleName } = rule;
    return [{ teamId, itemId, ruleId, ruleName, matchReason, channels, isRenewal: !isFirstMatch }];
  });
}

/** A rule posts even if its team has no members. The job drops a post that would be a duplicate. */
export async function scheduleTeamPosts(
  context: Context,
  tx: Transaction,
  firedRules: FiredRule[],
): Promise<void> {
  const posts = buildTeamPosts(firedRules);
  if (posts.length === 0) return;
  await enqueueJobs(context.jobQueue, tx, routeToWebhooksJob, [{ data: { posts } }]);
}
