import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import {
  buildUnrelatedEntries,
  changeCve,
  listAllAlerts,
  createSubscriber,
  createTestRule,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { startSession } from "../auth/sessions.ts";
import type { Entry } from "../items/entry.ts";
import { deliverPushesJob } from "./jobs.ts";
import { matchItems } from "./match-items.ts";
import { devices } from "./tables.ts";

const { server, pushGateway } = setUpAlertServer();

const CVE_ID = "CVE-2027-1001";
const CVE_ARTICLE = { cveIds: [CVE_ID] };

const listPushTitles = () => pushGateway.sends.map(({ payload }) => payload.title);

describe("grouping", () => {
  it("sends one push for an item that matches two rules", async () => {
    const user = await createSubscriber(server);
    await createTestRule(user);
    await publishEntries(server, [{}]);

    expect(pushGateway.sends).toHaveLength(1);
    expect(await listAllAlerts(user)).toMatchObject(
      range(2).map(() => ({ deliveries: [{ status: "sent" }] })),
    );
  });

  it("sends no second push when another rule matches the item days later", async () => {
    const user = await createSubscriber(server);
    await createTestRule(user, { severities: ["medium"] });
    await publishEntries(server, [CVE_ARTICLE]);
    server.clock.advance({ days: 3 });
    await changeCve(server, { id: CVE_ID, cvssScore: 5.3 });

    expect(pushGateway.sends).toHaveLength(1);
    expect((await listInbox(user))[0].deliveries).toMatchObject([
      { status: "skipped", reason: "You were already notified about this item." },
    ]);
  });

  it.each<[string, number, Partial<Entry>, number]>([
    ["skips another story with the same CVE within 24 hours", 23, CVE_ARTICLE, 1],
    ["pushes another story with the same CVE after 24 hours", 25, CVE_ARTICLE, 2],
    ["pushes an item that adds a CVE", 1, { cveIds: [CVE_ID, "CVE-2027-1002"] }, 2],
    ["pushes an item without CVEs", 1, {}, 2],
    [
      "skips the KEV listing of a CVE that was pushed as exploited",
      1,
      { ...CVE_ARTICLE, kind: "kev_listing" },
      1,
    ],
    ["pushes an EPSS increase of the same CVE", 1, { ...CVE_ARTICLE, kind: "epss_increase" }, 2],
  ])("%s", async (_, hours, entry, expectedPushCount) => {
    await createSubscriber(server);
    await changeCve(server, { id: CVE_ID, kev: true });
    await publishEntries(server, [CVE_ARTICLE]);
    server.clock.advance({ hours });
    await storeTestEntries(server, [entry]);
    // Without assignment, each item is a separate story.
    await matchItems(server.context, await takeItemChanges(server));
    await server.runJobs();

    expect(pushGateway.sends).toHaveLength(expectedPushCount);
  });

  it("sends 5 pushes separately", async () => {
    await createSubscriber(server);
    await publishEntries(server, buildUnrelatedEntries(5));

    expect(pushGateway.sends).toHaveLength(5);
  });

  it("sends 6 pushes as one summary and keeps all in the inbox", async () => {
    const user = await createSubscriber(server);
    await publishEntries(server, [
      ...buildUnrelatedEntries(5),
      { title: "Worst", statedSeverity: "critical" },
    ]);

    expect(pushGateway.sends).toMatchObject([
      { payload: { title: "6 new alerts, 1 Critical", body: "Worst\nand 5 more", badge: 6 } },
    ]);
    expect(await listInbox(user)).toHaveLength(6);
  });

  it("never merges a KEV listing into the summary", async () => {
    await createSubscriber(server, { name: "All" });
    await changeCve(server, { id: CVE_ID, kev: true });
    await publishEntries(server, [
      ...buildUnrelatedEntries(6),
      { ...CVE_ARTICLE, kind: "kev_listing" },
    ]);

    expect(listPushTitles()).toEqual(["Known exploited · All", "6 new alerts"]);
  });

  it("sends KEV listings as a separate summary", async () => {
    await createSubscriber(server);
    const cveIds = range(6).map((index) => `CVE-2027-200${index}`);
    for (const id of cveIds) await changeCve(server, { id, kev: true });
    await publishEntries(server, [
      ...buildUnrelatedEntries(2),
      ...cveIds.map((id) => ({ kind: "kev_listing" as const, cveIds: [id] })),
    ]);

    expect(listPushTitles()).toEqual(["6 newly known exploited", "2 new alerts"]);
  });

  it("sends items that KEV listings escalated as that summary", async () => {
    await createSubscriber(server);
    const cveIds = range(6).map((index) => `CVE-2027-200${index}`);
    await publishEntries(
      server,
      cveIds.map((id) => ({ title: id, cveIds: [id] })),
    );
    await changeCve(server, ...cveIds.map((id) => ({ id, kev: true })));

    expect(listPushTitles()).toEqual(["6 new alerts", "6 newly known exploited"]);
  });

  it("keeps a payload under 4 KB", async () => {
    const keyword = "漢".repeat(80);
    await createSubscriber(server, { name: "漢".repeat(60), keywords: [keyword] });
    await publishEntries(server, [{ title: keyword + "🔥".repeat(2000) }]);

    expect(Buffer.byteLength(JSON.stringify(pushGateway.sends[0]!.payload))).toBeLessThan(2048);
  });

  it("sends nothing for a rule without the push channel", async () => {
    const user = await createSubscriber(server, { channels: ["email"] });
    await publishEntries(server, [{}]);

    expect(pushGateway.attemptCount).toBe(0);
    expect(await listInbox(user)).toMatchObject([{ deliveries: [] }]);
  });
});

it("measures the time from an item's change to its push", async () => {
  const { fetchToPushDuration } = server.context.metrics;
  fetchToPushDuration.reset();
  await createSubscriber(server);
  await storeTestEntries(server, [{}]);
  server.clock.advance({ seconds: 3 });
  await server.runJobs();

  expect((await fetchToPushDuration.get()).values).toContainEqual(
    expect.objectContaining({ metricName: "sevline_fetch_to_push_seconds_sum", value: 3 }),
  );
});

describe("failures", () => {
  it("retries 3 times, then records the failure in the inbox", async () => {
    const user = await createSubscriber(server);
    pushGateway.isFailing = true;
    await storeTestEntries(server, [{}]);
    await server.runJobs({ withRetries: true });

    expect(pushGateway.attemptCount).toBe(4);
    expect(await listInbox(user)).toMatchObject([
      {
        deliveries: [
          { status: "failed", reason: "The notification service did not accept the push." },
        ],
      },
    ]);
  });

  it("configures a backoff between the retries", async () => {
    expect(await server.context.jobQueue.getQueue(deliverPushesJob.name)).toMatchObject({
      retryDelay: 15,
      retryBackoff: true,
    });
  });

  it("waits before a retry, and sends once the gateway recovers", async () => {
    const user = await createSubscriber(server);
    pushGateway.isFailing = true;
    await storeTestEntries(server, [{}]);
    await expect(server.runJobs()).rejects.toThrow("rejected 1 due items");
    pushGateway.isFailing = false;
    await server.runJobs();
    expect(await listInbox(user)).toMatchObject([{ deliveries: [{ status: "pending" }] }]);

    await server.runJobs({ withRetries: true });
    expect(await listInbox(user)).toMatchObject([{ deliveries: [{ status: "sent" }] }]);
  });

  it("does not repeat the pushes that succeeded", async () => {
    const reachableUser = await createSubscriber(server);
    pushGateway.failingTokens.add((await createSubscriber(server)).token);
    await storeTestEntries(server, [{}]);
    await server.runJobs({ withRetries: true });

    expect(pushGateway.sends).toMatchObject([{ userId: reachableUser.id }]);
  });

  it("does not mark an item as a duplicate of a push that failed", async () => {
    const user = await createSubscriber(server);
    pushGateway.isFailing = true;
    await storeTestEntries(server, buildUnrelatedEntries(2, CVE_ARTICLE));
    await server.runJobs({ withRetries: true });

    expect(await listAllAlerts(user)).toMatchObject(
      range(2).map(() => ({ deliveries: [{ status: "failed" }] })),
    );
  });

  it("removes an unregistered token and still pushes to the user's other device", async () => {
    const user = await createSubscriber(server);
    const { accessToken } = await startSession(server.context, user.id);
    await server.api
      .post("/devices")
      .auth(accessToken, { type: "bearer" })
      .send({ token: "tablet", platform: "android" });
    pushGateway.unregisteredTokens.add(user.token);
    await publishEntries(server, [{}]);

    expect(pushGateway.sends).toMatchObject([{ token: "tablet" }]);
    expect(await server.context.db.select().from(devices)).toMatchObject([{ token: "tablet" }]);
  });

  it("creates an alert for a user who denied the permission", async () => {
    const user = await createTestUser(server, { tier: "pro" });
    await createTestRule(user);
    await publishEntries(server, [{}]);

    expect(await listInbox(user)).toMatchObject([
      {
        deliveries: [{ status: "failed", reason: expect.stringContaining("None of your devices") }],
      },
    ]);
  });

  it("creates an alert for a user who disabled push", async () => {
    const user = await createSubscriber(server);
    await user.api.patch("/me").send({ pushEnabled: false });
    await publishEntries(server, [{}]);

    expect(pushGateway.attemptCount).toBe(0);
    expect(await listInbox(user)).toMatchObject([
      { deliveries: [{ status: "failed", reason: expect.stringContaining("switched off") }] },
    ]);
  });
});
