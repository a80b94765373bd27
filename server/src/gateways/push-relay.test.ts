import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { setUpLoopbackHost } from "../../test/loopback-host.ts";
import { createHttpClient } from "./http-client.ts";
import type { PushMessage } from "./push-gateway.ts";
import { createPushRelay } from "./push-relay.ts";

const host = setUpLoopbackHost();

function buildMessage(token: string, platform: PushMessage["platform"] = "ios"): PushMessage {
  const data = { type: "item" as const, itemId: "item-1" };
  return {
    userId: "user-1",
    token,
    platform,
    payload: { title: "Title", body: "Body", badge: 3, data },
  };
}

function sendToRelay(messages: PushMessage[], reply: Parameters<typeof host.serve>[1]) {
  const config = {
    PUSH_RELAY_URL: host.serve("/api/push", reply),
    PUSH_IOS_TOPIC: "app.sevline",
    CONTACT_EMAIL: "support@sevline.example",
    OUTBOUND_ALLOWED_HOSTS: [],
  };
  return createPushRelay(config, createHttpClient(config))!.send(messages);
}

const listBatches = () => host.requests.map(({ body }) => JSON.parse(body).notifications);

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
    expect(listBatches()[0][0]).not.toHaveProperty("topic");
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

describe("responses", () => {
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
