import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { createTestRule, listInbox, publishEntries } from "../../../test/test-alerts.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier } from "../../../test/test-users.ts";
import { getOnlyRow } from "../../db/database.ts";
import {
  organisations,
  orgMembers,
  teamMembers,
  teams,
  webhookDeliveries,
} from "../orgs/tables.ts";

const server = setUpTestServer();

/** An admin and a member who are in one team, and a colleague who is not. */
async function createTeam() {
  const { db, clock } = server.context;
  const admin = await createTestUser(server, { tier: "enterprise" });
  const member = await createTestUser(server);
  const colleague = await createTestUser(server);
  const org = { name: "Example", entitlementHolderId: admin.id, createdAt: clock.now() };
  const { id: orgId } = getOnlyRow(await db.insert(organisations).values(org).returning());
  await db.insert(orgMembers).values(
    [admin, member, colleague].map((user) => ({
      orgId,
      userId: user.id,
      role: user === admin ? ("admin" as const) : ("member" as const),
      joinedAt: clock.now(),
    })),
  );
  const { id: teamId } = getOnlyRow(
    await db.insert(teams).values({ orgId, name: "SOC" }).returning(),
  );
  await db.insert(teamMembers).values([admin, member].map(({ id }) => ({ teamId, userId: id })));
  return { admin, member, colleague, teamId };
}

async function createRoutedTeam() {
  const team = await createTeam();
  const fields = { orgTeamId: team.teamId, keywords: ["vpn"] };
  const rule = await createTestRule(team.admin, { ...fields, channels: ["push", "slack"] });
  return { ...team, rule };
}

const publishMatch = () => publishEntries(server, [{ title: "VPN", statedSeverity: "critical" }]);

describe("setting a rule's team", () => {
  it("is refused to a member who is not an admin", async () => {
    const { member, teamId } = await createTeam();
    const response = await member.api.post("/rules").send({ name: "Rule", orgTeamId: teamId });

    expect(response.body).toMatchObject({ status: 403, code: "admin_only" });
  });

  it("does not find another organisation's team", async () => {
    const { admin } = await createTeam();
    const { teamId } = await createTeam();

    await admin.api.post("/rules").send({ name: "Rule", orgTeamId: teamId }).expect(404);
  });

  it("is required for Slack and Teams", async () => {
    const { admin } = await createTeam();
    const response = await admin.api.post("/rules").send({ name: "Rule", channels: ["teams"] });

    expect(response.body.fieldErrors).toHaveProperty("orgTeamId");
  });
});

describe("a routed rule", () => {
  it("alerts each team member once, and no one else", async () => {
    const { admin, member, colleague } = await createRoutedTeam();
    await publishMatch();

    expect(await listInbox(admin)).toHaveLength(1);
    expect(await listInbox(member)).toHaveLength(1);
    expect(await listInbox(colleague)).toEqual([]);
  });

  it("posts once and shows the post's state to the members", async () => {
    const { member, teamId } = await createRoutedTeam();
    await publishMatch();

    const posts = await server.context.db.select().from(webhookDeliveries);
    expect(posts).toMatchObject([{ teamId, channel: "slack", matchReason: "“vpn” in the title" }]);
    expect(await listInbox(member)).toMatchObject([
      { deliveries: [{ channel: "push" }, { channel: "slack", status: posts[0]!.status }] },
    ]);
  });

  it.each<[string, (ownerId: string) => Promise<unknown>]>([
    ["loses the tier", (ownerId) => setTier(server, ownerId, "pro")],
    [
      "loses the admin role",
      (ownerId) =>
        server.context.db
          .update(orgMembers)
          .set({ role: "member" })
          .where(eq(orgMembers.userId, ownerId)),
    ],
    [
      "leaves",
      (ownerId) => server.context.db.delete(orgMembers).where(eq(orgMembers.userId, ownerId)),
    ],
    ["deletes the team", () => server.context.db.delete(teams)],
  ])("alerts only its owner after the owner %s", async (_, changeOwner) => {
    const { admin, member, rule } = await createRoutedTeam();
    await publishEntries(server, [{ title: "Caches the matcher" }]);
    await changeOwner(admin.id);
    await publishMatch();

    expect(await listInbox(admin)).toMatchObject([{ deliveries: [{ channel: "push" }] }]);
    expect(await listInbox(member)).toEqual([]);
    expect((await admin.api.get(`/rules/${rule.id}`)).body.isRouted).toBe(false);
  });
});
