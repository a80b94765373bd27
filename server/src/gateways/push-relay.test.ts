import { delay, range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { buildRelayConfig } from "../../dev/relay-config.ts";
import { setUpLoopbackHost } from "../../test/loopback-host.ts";
import type { PushMessage } from "./push-gateway.ts";
import { createPushRelay } from "./push-relay.ts";

const host = setUpLoopbackHost();

function buildMessage(token: string, platform: PushMessage["platform"] = "ios"): PushMessage {
  const data = { type: "item" as const, itemId: "item-1" };
  return {
    userId: "user-1",
    token,
    platform,
    payload: { title: "Title", body: "Body", badge: 3, collapseId: "item-1", data },
  };
}

function sendToRelay(
  messages: PushMessage[],
  reply: Parameters<typeof host.serve>[1],
  timeoutMs?: number,
) {
  const config = {
    PUSH_RELAY_URL: host.serve("/api/push", reply),
    PUSH_IOS_TOPIC: "app.sevline",
    CONTACT_EMAIL: "support@sevline.example",
  };
  return createPushRelay(config, timeoutMs)!.send(messages);
}

const listBatches = () =>
  host.requests
    .filter(({ method }) => method === "POST")
    .map(({ body }) => JSON.parse(body).notifications);

const ACCEPTED = { body: { counts: 100, logs: [] } };

beforeEach(() => {
  host.serve("/api/config", { body: buildRelayConfig() });
});

describe("requests", () => {
  it("gives an iOS notification the topic, the badge and data that the app can read", async () => {
    const results = await sendToRelay([buildMessage("a")], { body: { counts: 1, logs: [] } });

    expect(results).toMatchObject([{ status: "sent" }]);
    expect(listBatches()[0]).toMatchObject([
      {
        tokens: ["a"],
        platform: 1,
        topic: "app.sevline",
        title: "Title",
        message: "Body",
        badge: 3,
        data: { body: { itemId: "item-1", badge: 3 } },
      },
    ]);
  });

  it("gives an Android notification no topic", async () => {
    await sendToRelay([buildMessage("a", "android")], { body: { counts: 1 } });

    expect(listBatches()[0][0]).toMatchObject({ platform: 2 });
    expect(JSON.stringify(listBatches())).not.toContain("topic");
  });

  it("gives an iOS notification a collapse id", async () => {
    await sendToRelay([buildMessage("a")], ACCEPTED);

    expect(listBatches().flat()).toMatchObject([{ collapse_id: "item-1" }]);
  });

  it("gives an Android notification a tag and no notification_count", async () => {
    await sendToRelay([buildMessage("a", "android")], ACCEPTED);

    const notification = listBatches()
      .flat()
      .find(({ title }) => title === "Title");
    expect(notification.android).toEqual({ notification: { tag: "item-1" } });
  });

  it("requests the background task in an iOS notification", async () => {
    await sendToRelay([buildMessage("a")], ACCEPTED);

    expect(listBatches().flat()).toMatchObject([{ content_available: true }]);
  });

  it("sends an Android device one message without text, for the background task", async () => {
    await sendToRelay([buildMessage("a", "android"), buildMessage("a", "android")], ACCEPTED);

    expect(
      listBatches()
        .flat()
        .filter(({ title }) => title === undefined),
    ).toEqual([
      {
        tokens: ["a"],
        platform: 2,
        priority: "normal",
        data: { body: { badge: 3 } },
        android: { collapse_key: "background" },
      },
    ]);
  });

  it("keeps at most 8 requests in flight", async () => {
    let inFlightCount = 0;
    let maxInFlightCount = 0;
    await sendToRelay(
      range(2000).map((index) => buildMessage(`t${index}`)),
      async () => {
        inFlightCount += 1;
        maxInFlightCount = Math.max(maxInFlightCount, inFlightCount);
        await delay(20);
        inFlightCount -= 1;
        return ACCEPTED;
      },
    );

    expect(maxInFlightCount).toBeLessThanOrEqual(8);
  });

  it("sends at most 100 notifications a request", async () => {
    await sendToRelay(
      range(101).map((index) => buildMessage(`t${index}`)),
      { body: { counts: 100 } },
    );

    expect(
      listBatches()
        .map((batch) => batch.length)
        .toSorted(),
    ).toEqual([1, 100]);
  });
});

describe("the relay's settings", () => {
  it.each([
    ["core.sync is false", { body: buildRelayConfig({ sync: false }) }],
    ["the queue is not local", { body: buildRelayConfig({ engine: "nsq" }) }],
    ["they are not served", { status: 404 }],
    ["they are not YAML", { body: "<html>: {: ]" }],
  ])("make an accepted push be reported as queued when %s", async (_, reply) => {
    host.serve("/api/config", reply);

    expect(await sendToRelay([buildMessage("a")], ACCEPTED)).toMatchObject([{ status: "queued" }]);
  });

  it("fail a push without posting it when the relay does not respond", async () => {
    host.serve("/api/config", () => {});

    expect(await sendToRelay([buildMessage("a")], ACCEPTED, 200)).toMatchObject([
      { status: "failed" },
    ]);
    expect(listBatches()).toEqual([]);
  });
});

describe("responses", () => {
  it.each([
    ["no response", () => {}],
    ["a proxy's 504", { status: 504 }],
  ])("reports %s as a timeout, not as a failure", async (_, reply) => {
    expect(await sendToRelay([buildMessage("a")], reply, 2000)).toMatchObject([
      { status: "timedOut" },
    ]);
  });

  it("assigns the failures in a 200 response by notif_id", async () => {
    const logs = [
      { type: "failed-push", notif_id: "1", token: "***", error: "Unregistered" },
      { type: "failed-push", notif_id: "2", token: "***", error: "BadDeviceToken: t2" },
    ];
    const messages = range(3).map((index) => buildMessage(`t${index}`));

    expect(await sendToRelay(messages, { body: { counts: 3, logs } })).toMatchObject([
      { status: "sent" },
      { status: "unregistered" },
      { status: "failed", error: "BadDeviceToken: [token]" },
    ]);
  });

  it.each([
    ["an error status", { status: 503 }],
    ["a page that is not JSON", { body: "<html>" }],
    ["a platform that the relay dropped", { body: { counts: 0, logs: [] } }],
    [
      "a failure that names no notification",
      { body: { counts: 1, logs: [{ type: "failed-push" }] } },
    ],
  ])("fails the batch on %s", async (_, reply) => {
    expect(await sendToRelay([buildMessage("a")], reply)).toMatchObject([{ status: "failed" }]);
  });
});
