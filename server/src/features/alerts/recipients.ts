import { randomUUID } from "node:crypto";

import { inArray } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { routeToWebhooksJob, type TeamPost } from "../orgs/jobs.ts";
import { teamMembers, WEBHOOK_CHANNELS } from "../orgs/tables.ts";
import type { FiredRule } from "./find-fired-rules.ts";

export type NewAlert = FiredRule & { id: string; userId: string };

/** A rule alerts its owner and, if it is routed, each member of its team. */
export async function addRecipients(tx: Transaction, firedRules: FiredRule[]): Promise<NewAlert[]> {
  const teamIds = uniq(firedRules.flatMap(({ rule }) => rule.orgTeamId ?? []));
  const members = await tx.select().from(teamMembers).where(inArray(teamMembers.teamId, teamIds));
  const membersByTeamId = groupBy(members, ({ teamId }) => teamId);

  return firedRules.flatMap((firedRule) => {
    const { ownerId, orgTeamId } = firedRule.rule;
    const memberIds = (membersByTeamId[orgTeamId ?? ""] ?? []).map(({ userId }) => userId);
    return uniq([ownerId, ...memberIds]).map((userId) => ({
      ...firedRule,
      id: randomUUID(),
      userId,
    }));
  });
}

function buildTeamPosts(newAlerts: NewAlert[]): TeamPost[] {
  return newAlerts.flatMap(({ rule, userId, itemId, matchReason }) => {
    // The owner's alert stands for the rule, which posts once however many members it alerts.
    if (rule.orgTeamId === null || userId !== rule.ownerId) return [];
    const channels = WEBHOOK_CHANNELS.filter((channel) => rule.channels.includes(channel));
    if (channels.length === 0) return [];
    return [{ teamId: rule.orgTeamId, itemId, ruleName: rule.name, matchReason, channels }];
  });
}

export async function scheduleTeamPosts(
  context: Context,
  tx: Transaction,
  newAlerts: NewAlert[],
): Promise<void> {
  const posts = buildTeamPosts(newAlerts);
  if (posts.length === 0) return;
  await enqueueJobs(context.jobQueue, tx, routeToWebhooksJob, [{ data: { posts } }]);
}
