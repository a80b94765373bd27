import { describe, expect, it } from "vitest";

import {
  buildUnrelatedEntries,
  createSubscriber,
  listInbox,
  publishEntries,
} from "../../../test/test-alerts.ts";
import { storeTestEntries } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

async function createInbox(alertCount: number) {
  const user = await createSubscriber(server);
  await publishEntries(server, buildUnrelatedEntries(alertCount));
  return { user, alerts: await listInbox(user) };
}

const getUnreadCount = async (user: TestUser) =>
  (await user.api.get("/alerts/unread-count")).body.count;

describe("GET /alerts", () => {
  it("lists the newest alert first", async () => {
    const { user } = await createInbox(1);
    server.clock.advance({ minutes: 5 });
    await publishEntries(server, [{ title: "Newest" }]);

    expect((await listInbox(user))[0].item.title).toBe("Newest");
  });

  it("pages through alerts that share a timestamp", async () => {
    const { user, alerts } = await createInbox(3);
    const firstPage = (await user.api.get("/alerts?limit=2")).body;
    const lastPage = (await user.api.get("/alerts").query({ cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...lastPage.items]).toEqual(alerts);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("keeps an alert and its rule's name after the rule is deleted", async () => {
    const { user } = await createInbox(1);
    await user.api.delete(`/rules/${user.rule.id}`).expect(204);

    expect(await listInbox(user)).toMatchObject([{ ruleId: null, ruleName: "My rule" }]);
  });

  it("records the push as failed when no relay is configured", async () => {
    const { alerts } = await createInbox(1);

    expect(alerts[0].deliveries).toMatchObject([
      { status: "failed", reason: "Push notifications are not set up on this server." },
    ]);
  });
});

describe("read state", () => {
  it("leaves a read alert out of the unread list and count", async () => {
    const { user, alerts } = await createInbox(2);
    await user.api.patch(`/alerts/${alerts[0].id}`).send({ read: true }).expect(200);

    expect((await user.api.get("/alerts?unread=true")).body.items).toEqual([alerts[1]]);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it("marks an alert as unread again", async () => {
    const { user, alerts } = await createInbox(1);
    await user.api.post("/alerts/read-all").expect(204);
    await user.api.patch(`/alerts/${alerts[0].id}`).send({ read: false });

    expect(await getUnreadCount(user)).toBe(1);
  });

  it("marks all of the user's own alerts as read", async () => {
    const otherUser = await createSubscriber(server);
    const { user } = await createInbox(2);
    await user.api.post("/alerts/read-all").expect(204);

    expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 2]);
  });

  it("does not mark alerts newer than the newest alert that the list showed", async () => {
    const { user, alerts } = await createInbox(2);
    server.clock.advance({ seconds: 1 });
    await publishEntries(server, [{ title: "Later" }]);
    await user.api.post("/alerts/read-all").query({ newestAlertId: alerts[0].id }).expect(204);

    expect((await user.api.get("/alerts?unread=true")).body.items).toMatchObject([
      { item: { title: "Later" } },
    ]);
  });

  it("counts at most 100 unread stories", async () => {
    const user = await createSubscriber(server);
    await storeTestEntries(server, buildUnrelatedEntries(101));
    await server.runJobs({ withRetries: true });

    expect(await getUnreadCount(user)).toBe(100);
  });

  it("marks the alerts of one item as read", async () => {
    const { user, alerts } = await createInbox(2);
    await user.api.post("/alerts/read-all").query({ itemId: alerts[1].itemId }).expect(204);

    expect(await listInbox(user)).toMatchObject([{ read: false }, { read: true }]);
  });

  it("does not find another user's alert", async () => {
    const { alerts } = await createInbox(1);
    const otherUser = await createTestUser(server);

    await otherUser.api.patch(`/alerts/${alerts[0].id}`).send({ read: true }).expect(404);
  });
});
