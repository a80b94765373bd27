import { subDays } from "date-fns";
import { and, lt, ne, sql } from "drizzle-orm";

import type { Context } from "../src/context.ts";
import type { CurrentUser } from "../src/features/auth/current-user.ts";
import { acknowledgeOpenItems } from "../src/features/compliance/acknowledgements.ts";
import { items } from "../src/features/items/tables.ts";
import { addMember, requireMembership } from "../src/features/orgs/membership.ts";
import { createOrganisation } from "../src/features/orgs/organisation.ts";
import { orgMembers } from "../src/features/orgs/tables.ts";
import { createTeam } from "../src/features/orgs/teams.ts";
import { setWebhook } from "../src/features/orgs/webhooks.ts";
import { createRule } from "../src/features/rules/write-rules.ts";
import { tasks } from "../src/features/tasks/tables.ts";
import type { ChatMocks } from "./chat-mocks.ts";

const DECISIONS = [
  { resolution: "reviewed", note: "" },
  { resolution: "remediated", note: "Patched in the weekly maintenance window." },
  { resolution: "not_applicable", note: "We do not run this product." },
] as const;

export async function seedOrganisation(
  context: Context,
  admin: CurrentUser,
  memberId: string,
  chatMocks: ChatMocks,
): Promise<void> {
  await createOrganisation(context, admin, "Example Corp");
  const { orgId } = await requireMembership(context.db, admin.id);
  await context.db.transaction((tx) =>
    addMember(context, tx, { orgId, userId: memberId, role: "member" }),
  );

  await createTeam(context, admin.id, { name: "Compliance", memberIds: [admin.id] });
  const team = await createTeam(context, admin.id, {
    name: "Security operations",
    memberIds: [admin.id, memberId],
  });
  for (const channel of ["slack", "teams"] as const) {
    await setWebhook(
      context,
      admin.id,
      { teamId: team.id, channel },
      { url: chatMocks.getWebhookUrl(channel) },
    );
  }
  await createRule(context, admin, {
    name: "Exploited and critical",
    severities: ["critical"],
    kevOnly: true,
    channels: ["push", "slack", "teams"],
    orgTeamId: team.id,
  });
}

/**
 * Acknowledges three in four of the framework items that are more than two days old. Items with
 * tasks are omitted, because acknowledging them would change the sample tasks.
 */
export async function seedAcknowledgements(context: Context): Promise<void> {
  const [membership] = await context.db
    .select()
    .from(orgMembers)
    .orderBy(orgMembers.joinedAt, orgMembers.role);
  if (membership === undefined) return;

  const hasNoTask = sql`not exists (select from ${tasks}
    where ${tasks.listId} = ${membership.orgId} and ${tasks.cveId} = any(${items.cveIds}))`;
  const rows = await context.db
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        ne(items.frameworks, []),
        hasNoTask,
        lt(items.publishedAt, subDays(context.clock.now(), 2)),
      ),
    )
    .orderBy(items.publishedAt);

  for (const [decisionIndex, decision] of DECISIONS.entries()) {
    const itemIds = rows.filter((_, index) => index % 4 === decisionIndex).map(({ id }) => id);
    await acknowledgeOpenItems(
      context,
      { id: membership.userId, tier: "enterprise" },
      itemIds,
      decision,
    );
  }
}
