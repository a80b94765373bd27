import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import {
  createTestRule,
  listAllAlerts,
  listInbox,
  publishEntries,
} from "../../../test/test-alerts.ts";
import {
  addTestMember,
  createTestOrg,
  createTestTeam,
  expireEntitlement,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";
import { entitlements } from "../entitlements/tables.ts";
import { webhookDeliveries } from "../orgs/tables.ts";
import { enforceRuleLimitsJob } from "./jobs.ts";

const server = setUpTestServer();

/** An admin and a member who are in one team, and another admin who is not. */
async function createTeam() {
  const { orgId, admin } = await createTestOrg(server);
  const member = await addTestMember(server, orgId);
  const colleague = await addTestMember(server, orgId, "admin");
  return { admin, member, colleague, ...(await createTestTeam(admin, [admin, member])) };
}

async function createRoutedTeam() {
  const team = await createTeam();
  const fields = { orgTeamId: team.teamId, keywords: ["vpn"] };
  const rule = await createTestRule(team.admin, { ...fields, channels: ["push", "slack"] });
  return { ...team, rule, rulePath: `/rules/${rule.id}` };
}

const publishMatch = () => publishEntries(server, [{ title: "VPN", statedSeverity: "critical" }]);

const listRules = async (user: TestUser) => (await user.api.get("/rules")).body.items;

async function runLimitJob() {
  await server.context.jobQueue.send(enforceRuleLimitsJob.name, {});
  await server.runJobs();
}

describe("setting a rule's team", () => {
  it("is rejected for a member who is not an admin", async () => {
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

  it("posts when its team has no members and its author has left", async () => {
    const { admin, colleague, teamPath } = await createRoutedTeam();
    await admin.api.post("/orgs/current/leave").expect(204);
    await colleague.api.patch(teamPath).send({ memberIds: [] }).expect(200);
    await publishMatch();

    expect(await server.context.db.$count(webhookDeliveries)).toBe(1);
  });

  it.each<[string, (author: TestUser) => Promise<{ ok: boolean }>]>([
    [
      "is demoted",
      ({ id, api }) => api.patch(`/orgs/current/members/${id}`).send({ role: "member" }),
    ],
    ["leaves", ({ api }) => api.post("/orgs/current/leave")],
    [
      "deletes their account",
      ({ api }) => api.post("/me/delete").send({ password: TEST_PASSWORD }),
    ],
  ])("still alerts the team and posts after its author %s", async (_, removeAuthor) => {
    const { admin, member } = await createRoutedTeam();
    await publishEntries(server, [{ title: "Caches the matcher" }]);
    expect((await removeAuthor(admin)).ok).toBe(true);
    await publishMatch();

    expect(await listInbox(member)).toMatchObject([
      { deliveries: [{ channel: "push" }, { channel: "slack" }] },
    ]);
  });

  it("is hidden from an author who has left", async () => {
    const { admin } = await createRoutedTeam();
    await admin.api.post("/orgs/current/leave").expect(204);
    await publishMatch();

    expect([await listRules(admin), await listInbox(admin)]).toEqual([[], []]);
  });

  it("can be edited by another admin", async () => {
    const { colleague, rulePath } = await createRoutedTeam();
    const response = await colleague.api.patch(rulePath).send({ keywords: ["router"] });

    expect(response.body).toMatchObject({ keywords: ["router"], isRouted: true });
  });

  it.each(["get", "patch", "delete"] as const)("returns 404 for a member's %s", async (method) => {
    const { member, rulePath } = await createRoutedTeam();

    await member.api[method](rulePath).expect(404);
  });

  it("becomes the personal rule of the admin who stops its routing", async () => {
    const { colleague, rulePath } = await createRoutedTeam();
    const response = await colleague.api.patch(rulePath).send({ orgTeamId: null });

    expect(response.body).toMatchObject({ ownerId: colleague.id, channels: ["push"] });
  });

  it("loses a channel that is disconnected", async () => {
    const { admin, teamPath } = await createRoutedTeam();
    await admin.api.delete(`${teamPath}/webhooks/slack`).expect(204);

    expect(await listRules(admin)).toMatchObject([{ isRouted: true, channels: ["push"] }]);
  });
});

describe.each(["team", "organisation"])("deleting the %s", (resourceName) => {
  const getPath = (teamPath: string) => (resourceName === "team" ? teamPath : "/orgs/current");

  it("returns a rule to its author, without its webhook channels", async () => {
    const { admin, colleague, teamPath } = await createRoutedTeam();
    await colleague.api.delete(getPath(teamPath)).expect(204);

    expect(await listRules(admin)).toMatchObject([{ orgTeamId: null, channels: ["push"] }]);
  });

  it("gives a rule whose author has left to the deleting admin", async () => {
    const { admin, colleague, teamPath } = await createRoutedTeam();
    await admin.api.post("/orgs/current/leave").expect(204);
    await colleague.api.delete(getPath(teamPath)).expect(204);

    expect(await listRules(colleague)).toMatchObject([{ ownerId: colleague.id, enabled: true }]);
  });
});

describe("limits", () => {
  async function createRules(user: TestUser, ruleCount: number, orgTeamId?: string) {
    for (const _index of range(ruleCount)) await createTestRule(user, { orgTeamId });
  }

  it("gives a team 10 rules, also when two admins write concurrently", async () => {
    const { admin, colleague, teamId } = await createTeam();
    await createRules(admin, 9, teamId);
    const responses = await Promise.all(
      [admin, colleague].map(({ api }) =>
        api.post("/rules").send({ name: "R", orgTeamId: teamId }),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
  });

  it("runs a team's rule in addition to its author's 10 personal rules", async () => {
    const { admin } = await createRoutedTeam();
    await createRules(admin, 10);
    await publishMatch();

    expect(await listAllAlerts(admin)).toHaveLength(11);
  });

  it("rejects to make a rule personal beyond the admin's limit", async () => {
    const { admin, rulePath } = await createRoutedTeam();
    await createRules(admin, 10);

    await admin.api.patch(rulePath).send({ orgTeamId: null }).expect(409);
  });

  it("pauses the rule that a deleted team puts over its author's limit", async () => {
    const { admin, teamPath } = await createRoutedTeam();
    await createRules(admin, 10);
    await admin.api.delete(teamPath).expect(204);

    expect((await listRules(admin)).slice(-2)).toMatchObject([
      { enabled: true },
      { enabled: false, isPausedByPlan: true },
    ]);
  });
});

describe("in a lapsed organisation", () => {
  async function createLapsedTeam() {
    const team = await createRoutedTeam();
    await expireEntitlement(server, team.admin);
    await runLimitJob();
    return team;
  }

  it("a team's rule is paused", async () => {
    const { colleague } = await createLapsedTeam();

    expect(await listRules(colleague)).toMatchObject([{ enabled: false, isPausedByPlan: true }]);
  });

  it("a team's rule cannot be enabled", async () => {
    const { admin, rulePath } = await createLapsedTeam();
    const response = await admin.api.patch(rulePath).send({ enabled: true });

    expect(response.body).toMatchObject({ code: "tier_limit", featureId: "team_routing" });
  });

  it("restoring the plan resumes the team's rule and a member's own", async () => {
    const { admin, member } = await createRoutedTeam();
    for (const name of ["A", "B", "C"]) await createTestRule(member, { name });
    await expireEntitlement(server, admin);
    await runLimitJob();

    await server.context.db.update(entitlements).set({ state: "active" });
    await runLimitJob();
    await publishMatch();

    expect(await listAllAlerts(member)).toHaveLength(4);
  });
});
