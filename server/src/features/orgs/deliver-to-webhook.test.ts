import type { Duration } from "date-fns";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { startChatMocks } from "../../../dev/chat-mocks.ts";
import { insertItem } from "../../../test/test-items.ts";
import {
  createTestOrg,
  createTestTeam,
  dumpJobs,
  getOrg,
  setUpChatMocks,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { deliverToWebhook, resumeWebhookDeliveries } from "./deliver-to-webhook.ts";
import { routeToWebhooks } from "./route-to-webhooks.ts";
import { webhookDeliveries, type WebhookChannel } from "./tables.ts";
import { leaseWebhook } from "./webhook-posts.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);

async function setUpTeam(channel: WebhookChannel = "slack") {
  const { admin } = await createTestOrg(server);
  const { teamId, teamPath } = await createTestTeam(admin);
  const url = chat.getWebhookUrl(channel, "confidential");
  await admin.api.put(`${teamPath}/webhooks/${channel}`).send({ url }).expect(200);
  const buildPost = (itemId: string) => ({
    teamId,
    itemId,
    ruleName: "Edge",
    matchReason: "Critical",
    channels: [channel],
  });

  return {
    admin,
    teamPath,
    key: { teamId, channel },
    buildPost,
    async routeItems(itemCount = 1) {
      const items = await Promise.all(
        range(itemCount).map((index) => insertItem(server, { title: `Article ${index}.` })),
      );
      await routeToWebhooks(
        server.context,
        items.map(({ id }) => buildPost(id)),
      );
    },
    listFailures: async () => (await admin.api.get(`${teamPath}/failed-deliveries`)).body.items,
  };
}

/** Advances the clock and runs the deferred jobs. */
async function runJobsAfter(duration: Duration) {
  server.clock.advance(duration);
  await server.runJobs({ withRetries: true });
}

/** Like `runJobsAfter`, for a test that has already consumed the deferred jobs. */
async function resumeDeliveriesAfter(duration: Duration) {
  server.clock.advance(duration);
  await resumeWebhookDeliveries(server.context);
  await server.runJobs();
}

test("an item is posted once however many rules match", async () => {
  const { buildPost } = await setUpTeam();
  const post = buildPost((await insertItem(server)).id);

  await routeToWebhooks(server.context, [post, { ...post, ruleName: "Second" }]);
  await server.runJobs();
  await routeToWebhooks(server.context, [{ ...post, ruleName: "Third" }]);
  await runJobsAfter({ minutes: 1 });

  expect(chat.posts).toHaveLength(1);
});

test("servers that run the same job concurrently post once", async () => {
  const { key, routeItems } = await setUpTeam("teams");
  await routeItems();

  await Promise.all(range(4).map(() => deliverToWebhook(server.context, key)));

  expect(chat.posts).toHaveLength(1);
});

test("a post for a deleted team is dropped", async () => {
  const { admin, teamPath, routeItems } = await setUpTeam();
  await admin.api.delete(teamPath).expect(204);

  await routeItems();

  expect(await server.context.db.$count(webhookDeliveries)).toBe(0);
});

test("a delivery resumes after the lease of a crashed server expires", async () => {
  const { key, routeItems } = await setUpTeam();
  await routeItems();
  await server.context.db.transaction((tx) => leaseWebhook(tx, key, server.clock.now()));
  await server.runJobs();
  expect(chat.posts).toEqual([]);

  await resumeDeliveriesAfter({ minutes: 1 });

  expect(chat.posts).toHaveLength(1);
});

describe("rate limits", () => {
  test("a burst is grouped into messages one second apart", async () => {
    const { routeItems } = await setUpTeam();
    await routeItems(20);

    await server.runJobs();
    expect(chat.posts).toHaveLength(1);
    await runJobsAfter({ seconds: 1 });

    const titles = chat.posts.map(({ text }) => text.match(/Article \d+\./g)!);
    expect(titles.map(({ length }) => length)).toEqual([12, 8]);
    expect(new Set(titles.flat()).size).toBe(20);
  });

  test("Teams gets at most one post in 12 seconds", async () => {
    const { routeItems } = await setUpTeam("teams");
    await routeItems();
    await server.runJobs();
    await routeItems();

    await resumeDeliveriesAfter({ seconds: 11 });
    expect(chat.posts).toHaveLength(1);
    await runJobsAfter({ seconds: 1 });

    expect(chat.posts).toHaveLength(2);
  });

  test("Retry-After also delays newer items", async () => {
    const { routeItems } = await setUpTeam();
    chat.scriptedResponses.slack.push({ status: 429, headers: { "Retry-After": "120" } });
    await routeItems();
    await server.runJobs();
    await routeItems();

    await resumeDeliveriesAfter({ seconds: 119 });
    expect(chat.posts).toEqual([]);
    await runJobsAfter({ seconds: 1 });

    expect(chat.posts).toMatchObject([{ text: expect.stringContaining("2 new Sevline alerts") }]);
  });
});

describe("failures", () => {
  test("a transient failure is listed until its retry succeeds", async () => {
    const { routeItems, listFailures } = await setUpTeam();
    chat.scriptedResponses.slack.push({ status: 503 });
    await routeItems();
    await server.runJobs();
    expect(await listFailures()).toMatchObject([
      {
        itemTitle: "Article 0.",
        error: "Slack is unavailable (HTTP 503).",
        nextAttemptAt: expect.any(String),
      },
    ]);

    await runJobsAfter({ seconds: 5 });

    expect(chat.posts).toHaveLength(1);
    expect(await listFailures()).toEqual([]);
  });

  test("retries are at most 90 seconds apart and end after 120 attempts", async () => {
    const { routeItems, listFailures } = await setUpTeam();
    chat.scriptedResponses.slack.push(...range(121).map(() => ({ status: 500 })));
    await routeItems();

    for (const _attempt of range(120)) await resumeDeliveriesAfter({ seconds: 90 });

    expect(await listFailures()).toMatchObject([{ attemptCount: 120, nextAttemptAt: null }]);
  });

  test("a rejected message is not retried and leaves the webhook active", async () => {
    const { admin, routeItems, listFailures } = await setUpTeam();
    chat.scriptedResponses.slack.push({ status: 400, body: "invalid_payload" });

    await routeItems();
    await server.runJobs();

    expect(await listFailures()).toMatchObject([{ nextAttemptAt: null }]);
    expect((await getOrg(admin)).teams[0].webhooks[0].state).toBe("active");
  });

  test.each([403, 404, 410])("status %i disables the webhook", async (status) => {
    const { admin, routeItems, listFailures } = await setUpTeam();
    chat.scriptedResponses.slack.push({ status });
    await routeItems();
    await server.runJobs();

    await routeItems();
    await runJobsAfter({ minutes: 1 });

    expect((await getOrg(admin)).teams[0].webhooks[0].state).toBe("disabled");
    expect(await listFailures()).toHaveLength(2);
    expect(chat.posts).toEqual([]);
  });

  test("a channel without a webhook is recorded as failed", async () => {
    const { admin, teamPath, routeItems, listFailures } = await setUpTeam();
    await admin.api.delete(`${teamPath}/webhooks/slack`).expect(204);

    await routeItems();
    await server.runJobs();

    expect(await listFailures()).toMatchObject([{ error: "This team has no Slack webhook." }]);
  });

  test("a refused connection is retried and does not expose the URL", async () => {
    const { admin, teamPath, routeItems, listFailures } = await setUpTeam();
    const closedMocks = await startChatMocks();
    await closedMocks.close();
    await admin.api
      .put(`${teamPath}/webhooks/slack`)
      .send({ url: closedMocks.getWebhookUrl("slack", "confidential") });

    await routeItems();
    await server.runJobs();

    const failures = await listFailures();
    expect(failures).toMatchObject([{ nextAttemptAt: expect.any(String) }]);
    expect(JSON.stringify([failures, server.logLines, await dumpJobs(server)])).not.toContain(
      "confidential",
    );
  });
});
