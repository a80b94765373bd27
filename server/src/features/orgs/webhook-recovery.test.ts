import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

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
  getOrg,
  setUpChatMocks,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { TEST_PASSWORD } from "../../../test/test-users.ts";
import { resumeWebhookDeliveries } from "./deliver-to-webhook.ts";
import { webhookDeliveries } from "./tables.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);

/** A team of one member, whose rule "Project Falcon" posts to Slack, in an organisation with two admins. */
async function setUpTeam() {
  const { orgId, admin } = await createTestOrg(server);
  const otherAdmin = await addTestMember(server, orgId, "admin");
  const member = await addTestMember(server, orgId);
  const { teamId, teamPath } = await createTestTeam(admin, [member]);
  const webhookPath = `${teamPath}/webhooks/slack`;
  const setUrl = (fields = {}) =>
    admin.api.put(webhookPath).send({ url: chat.getWebhookUrl("slack"), ...fields });
  await setUrl().expect(200);
  const routing = { keywords: ["gateway"], orgTeamId: teamId };
  const rule = await createTestRule(admin, {
    ...routing,
    name: "Project Falcon",
    channels: ["slack"],
  });
  const getWebhook = async () => (await getOrg(admin)).teams[0].webhooks[0];
  return { admin, otherAdmin, member, teamPath, webhookPath, routing, rule, setUrl, getWebhook };
}

async function publishArticle(articleName: string) {
  server.clock.advance({ minutes: 1 });
  await publishEntries(server, [{ title: `Gateway article ${articleName}.` }]);
}

async function setUpStoppedTeam() {
  const team = await setUpTeam();
  chat.scriptedResponses.slack.push({ status: 410, body: "channel_is_archived" });
  await publishArticle("A");
  await publishArticle("B");
  return { ...team, missedPath: `${team.webhookPath}/missed-posts` };
}

const listRecipients = () =>
  server.smtpSink.messages.map(({ to }) => [to].flat()[0]?.text).toSorted();

describe("a webhook that stops", () => {
  test("mails each admin once, and no member", async () => {
    const { admin, otherAdmin } = await setUpStoppedTeam();

    expect(listRecipients()).toEqual([admin.email, otherAdmin.email].toSorted());
  });

  test("names the team and the cause in the mail", async () => {
    await setUpStoppedTeam();

    expect(server.smtpSink.messages[0]).toMatchObject({
      subject: "Slack alerts for SOC have stopped",
      text: expect.stringContaining("The Slack channel is archived."),
    });
  });

  test("mails no one again when a test also fails", async () => {
    const { admin, webhookPath } = await setUpStoppedTeam();
    chat.scriptedResponses.slack.push({ status: 410 });

    await admin.api.post(`${webhookPath}/test`).expect(200);
    await server.runJobs();

    expect(listRecipients()).toHaveLength(2);
  });

  test("is also one whose delivery exhausts its retries", async () => {
    const { getWebhook } = await setUpTeam();
    chat.scriptedResponses.slack.push(...range(2).map(() => ({ status: 503 })));
    await publishArticle("A");
    expect(listRecipients()).toEqual([]);

    await server.context.db.update(webhookDeliveries).set({ attemptCount: 119 });
    server.clock.advance({ minutes: 2 });
    await resumeWebhookDeliveries(server.context);
    await server.runJobs();

    expect(await getWebhook()).toMatchObject({ stoppedAt: expect.any(String), missedPostCount: 1 });
    expect(listRecipients()).toHaveLength(2);
  });
});

describe("missed posts", () => {
  test("are rejected until the webhook is repaired", async () => {
    const { admin, missedPath } = await setUpStoppedTeam();

    expect((await admin.api.post(missedPath)).body.code).toBe("webhook_stopped");
  });

  test("are offered but not sent after a successful test", async () => {
    const { admin, webhookPath, getWebhook } = await setUpStoppedTeam();

    await admin.api.post(`${webhookPath}/test`).expect(200);
    await server.runJobs();

    expect(await getWebhook()).toMatchObject({ stoppedAt: null, missedPostCount: 2 });
    expect(chat.posts).toHaveLength(1);
  });

  test("are sent once, oldest first, after the URL is replaced", async () => {
    const { admin, missedPath, setUrl } = await setUpStoppedTeam();
    await setUrl().expect(200);

    for (const _request of range(2)) {
      await admin.api.post(missedPath).expect(204);
      await server.runJobs();
      server.clock.advance({ minutes: 1 });
    }

    expect(chat.posts.map(({ text }) => text.match(/article \w\./g))).toEqual([
      ["article A.", "article B."],
    ]);
  });

  test("stay listed as failed when they are dismissed", async () => {
    const { admin, teamPath, missedPath, getWebhook } = await setUpStoppedTeam();

    await admin.api.delete(missedPath).expect(204);

    expect((await getWebhook()).missedPostCount).toBe(0);
    expect((await admin.api.get(`${teamPath}/failed-deliveries`)).body.items).toHaveLength(2);
  });
});

test("a test during a Retry-After names the delay", async () => {
  const { admin, webhookPath } = await setUpTeam();
  chat.scriptedResponses.slack.push({ status: 429, headers: { "Retry-After": "3600" } });
  await admin.api.post(`${webhookPath}/test`).expect(200);

  expect((await admin.api.post(`${webhookPath}/test`)).body.detail).toMatch(/again in 1 hour\.$/);
});

test("an alert lists a post only if its own rule has that channel", async () => {
  const { admin, member, routing } = await setUpTeam();
  await createTestRule(admin, { ...routing, name: "Also Slack", channels: ["slack"] });
  await createTestRule(admin, { ...routing, name: "Inbox only", channels: [] });

  await publishArticle("A");

  const inbox = await listAllAlerts(member);
  expect(
    Object.fromEntries(inbox.map((alert) => [alert.ruleName, alert.deliveries.length])),
  ).toEqual({
    "Project Falcon": 1,
    "Also Slack": 1,
    "Inbox only": 0,
  });
});

describe("a rule that was routed and is personal again", () => {
  test.each(["its owner's account", "the rule"])(
    "leaves no name or keyword with colleagues when %s is deleted",
    async (deletedName) => {
      const { admin, member, rule } = await setUpTeam();
      await publishArticle("A");
      await admin.api.patch(`/rules/${rule.id}`).send({ orgTeamId: null }).expect(200);

      await (
        deletedName === "the rule"
          ? admin.api.delete(`/rules/${rule.id}`)
          : admin.api.post("/me/delete").send({ password: TEST_PASSWORD })
      ).expect(204);

      const erased = { ruleName: "Deleted rule", matchReason: "Matched a team’s rule" };
      expect(await listInbox(member)).toMatchObject([erased]);
      expect(await server.context.db.select().from(webhookDeliveries)).toMatchObject([erased]);
    },
  );
});

test("a URL is not set over one that the caller has not seen", async () => {
  const { setUrl } = await setUpTeam();

  const response = await setUrl({ expected: { connectedAt: null } });

  expect(response.body).toMatchObject({
    code: "edit_conflict",
    currentValues: { connectedAt: server.clock.now().toISOString() },
  });
});
