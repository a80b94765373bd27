import { describe, expect, test } from "vitest";

import {
  addTestMember,
  createTestOrg,
  createTestTeam,
  dumpJobs,
  expireEntitlement,
  getOrg,
  setUpChatMocks,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { teamWebhooks } from "./tables.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);

async function setUpWebhook(channel: "slack" | "teams" = "slack") {
  const { admin } = await createTestOrg(server);
  const { teamPath } = await createTestTeam(admin);
  const webhookPath = `${teamPath}/webhooks/${channel}`;
  const url = chat.getWebhookUrl(channel, "confidential");
  await admin.api.put(webhookPath).send({ url }).expect(200);
  return { admin, webhookPath, url, sendTest: () => admin.api.post(`${webhookPath}/test`) };
}

describe("teams", () => {
  test("an update replaces the name and the members", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    const { teamPath } = await createTestTeam(admin, [admin]);

    const response = await admin.api
      .patch(teamPath)
      .send({ name: "Network", memberIds: [member.id, member.id] });

    expect(response.body).toMatchObject({ name: "Network", memberIds: [member.id] });
  });

  test("names are unique regardless of case", async () => {
    const { admin } = await createTestOrg(server);
    await createTestTeam(admin, [], "SOC");

    const response = await admin.api.post("/orgs/current/teams").send({ name: "soc" });

    expect(response.body.fieldErrors).toHaveProperty("name");
  });

  test("a team lists the rules that are routed to it", async () => {
    const { admin } = await createTestOrg(server);
    const { teamId } = await createTestTeam(admin);
    await admin.api.post("/rules").send({ name: "Private" }).expect(201);
    await admin.api.post("/rules").send({ name: "Routed", orgTeamId: teamId }).expect(201);

    expect((await getOrg(admin)).teams).toMatchObject([{ rules: [{ name: "Routed" }] }]);
  });

  test("deleting a team keeps its rules", async () => {
    const { admin } = await createTestOrg(server);
    const { teamId, teamPath } = await createTestTeam(admin);
    await admin.api.post("/rules").send({ name: "Routed", orgTeamId: teamId }).expect(201);

    await admin.api.delete(teamPath).expect(204);

    expect((await admin.api.get("/rules")).body.items).toMatchObject([{ orgTeamId: null }]);
  });

  test("a lapsed organisation cannot create a team", async () => {
    const { admin } = await createTestOrg(server);
    await expireEntitlement(server, admin);

    const response = await admin.api.post("/orgs/current/teams").send({ name: "SOC" });

    expect(response.body.code).toBe("tier_limit");
  });
});

describe("webhooks", () => {
  test.each(["slack", "teams"] as const)("a %s test is posted and recorded", async (channel) => {
    const { sendTest } = await setUpWebhook(channel);

    const response = await sendTest();

    expect(chat.posts).toMatchObject([{ channel, text: expect.stringContaining("SOC") }]);
    expect(response.body.webhooks).toContainEqual({
      channel,
      state: "active",
      connectedAt: server.clock.now().toISOString(),
      stoppedAt: null,
      missedPostCount: 0,
      lastResult: { status: "sent", at: server.clock.now().toISOString(), error: null },
    });
  });

  test("a test respects the service's rate limit", async () => {
    const { sendTest } = await setUpWebhook("teams");
    await sendTest();

    expect((await sendTest()).status).toBe(429);
  });

  test("a successful test enables a disabled webhook", async () => {
    const { sendTest } = await setUpWebhook();
    chat.scriptedResponses.slack.push({ status: 410, body: "channel_is_archived" });
    expect((await sendTest()).body.webhooks[0].state).toBe("disabled");
    server.clock.advance({ seconds: 1 });

    expect((await sendTest()).body.webhooks[0].state).toBe("active");
  });

  test("a deleted webhook is no longer configured", async () => {
    const { admin, webhookPath } = await setUpWebhook();

    await admin.api.delete(webhookPath).expect(204);

    expect((await getOrg(admin)).teams[0].webhooks[0].state).toBe("not_configured");
  });

  test("the URL is in no response, log, job or column, even if the service quotes it", async () => {
    const { admin, webhookPath, url, sendTest } = await setUpWebhook();
    chat.scriptedResponses.slack.push({ status: 404, body: `Cannot POST ${url}` });

    const responses = [
      await admin.api.put(webhookPath).send({ url }).expect(200),
      await admin.api
        .put(webhookPath)
        .send({ url: "https://example.com/confidential" })
        .expect(400),
      await sendTest().expect(200),
      await admin.api.get("/orgs/current").expect(200),
    ];

    const rows = await server.context.db.select().from(teamWebhooks);
    const exposedValues = [
      responses.map(({ text }) => text),
      server.logLines,
      await dumpJobs(server),
      rows,
    ];
    expect(JSON.stringify(exposedValues)).not.toContain("confidential");
  });
});

describe("an edit from a stale screen", () => {
  async function setUpEditedTeam() {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    const { teamPath } = await createTestTeam(admin, [admin]);
    const editTeam = (body: object) => admin.api.patch(teamPath).send(body);
    await editTeam({ memberIds: [member.id] }).expect(200);
    return { admin, member, editTeam };
  }

  test("does not replace members that it has not seen", async () => {
    const { admin, member, editTeam } = await setUpEditedTeam();

    const response = await editTeam({ memberIds: [], expected: { memberIds: [admin.id] } });

    expect(response.body).toMatchObject({ status: 409, currentValues: { memberIds: [member.id] } });
  });

  test("renames the team and keeps its newer members", async () => {
    const { member, editTeam } = await setUpEditedTeam();

    const response = await editTeam({ name: "CSIRT", expected: { name: "SOC" } });

    expect(response.body).toMatchObject({ name: "CSIRT", memberIds: [member.id] });
  });
});
