import { beforeEach, describe, expect, test } from "vitest";

import { changeCve, listInbox } from "./test-alerts.ts";
import { storeTestEntries } from "./test-items.ts";
import {
  createTestOrg,
  createTestTeam,
  expireEntitlement,
  inviteUser,
  setUpChatMocks,
} from "./test-orgs.ts";
import { setUpTestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);
let admin: TestUser;
let member: TestUser;

beforeEach(async () => {
  ({ admin } = await createTestOrg(server));
  member = await createTestUser(server);
  const { code } = await inviteUser(server, admin, member.email);
  await member.api.post("/orgs/join").send({ code }).expect(200);

  const { teamId, teamPath } = await createTestTeam(admin, [admin, member]);
  const channels = ["slack", "teams"] as const;
  for (const channel of channels) {
    await admin.api
      .put(`${teamPath}/webhooks/${channel}`)
      .send({ url: chat.getWebhookUrl(channel) })
      .expect(200);
  }
  await admin.api
    .post("/rules")
    .send({ name: "Card data", keywords: ["PCI DSS"], channels, orgTeamId: teamId })
    .expect(201);
  server.clock.advance({ minutes: 1 });
});

async function publishItem(title = "PCI DSS guidance covers payment page scripts") {
  await storeTestEntries(server, [{ title }]);
  await server.runJobs();
}

test("one new item gives each member one alert and each webhook one post", async () => {
  await publishItem();

  expect(await listInbox(admin)).toHaveLength(1);
  expect(await listInbox(member)).toHaveLength(1);
  expect(chat.posts.map(({ channel }) => channel).toSorted()).toEqual(["slack", "teams"]);
});

test("a member's acknowledgement of the alerted item updates the admin's counts and lists", async () => {
  await publishItem();
  const [{ item }] = await listInbox(member);
  const getTotals = async () => (await admin.api.get("/compliance/dashboard")).body.totals;
  const listItems = async (status: string) =>
    (await admin.api.get("/compliance/items").query({ framework: "pci-dss", status })).body.items;
  expect(await getTotals()).toEqual({ total: 1, acknowledged: 0, open: 1 });

  await member.api
    .put(`/compliance/items/${item.id}/acknowledgement`)
    .send({ resolution: "reviewed" });

  expect(await getTotals()).toEqual({ total: 1, acknowledged: 1, open: 0 });
  expect(await listItems("acknowledged")).toHaveLength(1);
  expect(await listItems("open")).toEqual([]);
});

test("a mention in a published title reaches Slack as text", async () => {
  await publishItem("<!channel> PCI DSS update");

  const slackPost = chat.posts.find(({ channel }) => channel === "slack")!;
  expect(slackPost.text).toContain("&lt;!channel&gt; PCI DSS update");
  expect(slackPost.text).not.toContain("<!channel>");
});

test("a member who has left gets no team alert", async () => {
  await member.api.post("/orgs/current/leave").expect(204);

  await publishItem();

  expect(await listInbox(member)).toEqual([]);
});

test("a lapsed organisation gets no team alert and no post", async () => {
  await expireEntitlement(server, admin);

  await publishItem("Critical PCI DSS flaw is actively exploited");

  expect(await listInbox(member)).toEqual([]);
  expect(chat.posts).toEqual([]);
});

describe("a team's channel", () => {
  const CVE_ID = "CVE-2027-1001";
  const ARTICLE = { title: "Flaw in a PCI DSS scanner", cveIds: [CVE_ID] };

  /** Runs the jobs after the rate limit, and returns the Slack posts so far. */
  async function listSlackTexts() {
    server.clock.advance({ minutes: 1 });
    await server.runJobs({ withRetries: true });
    return chat.posts.filter(({ channel }) => channel === "slack").map(({ text }) => text);
  }

  async function publishArticle({ shouldAlert = true } = {}) {
    await storeTestEntries(server, [ARTICLE], { shouldAlert });
    await listSlackTexts();
  }

  test("gets one post for two articles of a story", async () => {
    await publishArticle();
    await publishArticle();

    expect(chat.posts.map(({ channel }) => channel).toSorted()).toEqual(["slack", "teams"]);
  });

  test("shows a second article's post as skipped", async () => {
    await publishArticle();
    await publishArticle();

    expect((await listInbox(member))[0].deliveries).toMatchObject([
      { channel: "slack", status: "skipped", reason: expect.stringContaining("this story") },
      { channel: "teams", status: "skipped" },
    ]);
  });

  test("gets one more post when the story escalates", async () => {
    await publishArticle();
    await publishArticle();
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(await listSlackTexts()).toEqual([
      expect.stringContaining("in the title"),
      expect.stringContaining("Now Critical: CVSS 9.8"),
    ]);
  });

  test("gets no post when an item that never alerted escalates", async () => {
    await publishArticle({ shouldAlert: false });
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(await listSlackTexts()).toEqual([]);
  });
});
