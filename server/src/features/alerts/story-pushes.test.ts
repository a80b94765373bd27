import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import {
  changeCve,
  createSubscriber,
  createTestRule,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { FORTIOS, followProducts } from "../../../test/test-products.ts";
import type { Entry } from "../items/entry.ts";
import { items } from "../items/tables.ts";
import { matchItems } from "./match-items.ts";
import { alerts } from "./tables.ts";

const { server, pushGateway } = setUpAlertServer();

const CVE_ID = "CVE-2027-1001";
const FLAW = { cveIds: [CVE_ID] };

const listPushTitles = () => pushGateway.sends.map(({ payload }) => payload.title);

it("pushes one flaw once, then once when it is Critical and once when it is in KEV", async () => {
  const user = await createSubscriber(server, { name: "Gateways", keywords: ["norvane"] });
  await createTestRule(user, { name: "Injection", keywords: ["injection"] });
  await changeCve(server, { id: CVE_ID, cvssScore: 5.3 });
  for (const [sourceId, title] of [
    ["vendor", "Norvane VPN Gateway command injection vulnerability"],
    ["news", "Norvane patches command injection in its VPN Gateway"],
    ["cert", "Command injection flaw found in Norvane VPN Gateway"],
  ]) {
    await publishEntries(server, [{ ...FLAW, title }], { sourceId });
  }
  expect(pushGateway.sends).toHaveLength(1);

  server.clock.advance({ days: 2 });
  await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });
  expect(pushGateway.sends).toHaveLength(2);

  server.clock.advance({ days: 1 });
  await changeCve(server, { id: CVE_ID, kev: true });
  const title = "Norvane VPN Gateway Command Injection Vulnerability";
  await publishEntries(server, [{ ...FLAW, kind: "kev_listing", title }], { sourceId: "cisa-kev" });

  expect(listPushTitles()).toEqual([
    "Medium · Gateways",
    "Critical · Gateways",
    "Known exploited · Gateways",
  ]);
  expect(await listInbox(user)).toHaveLength(1);
});

describe("another item of a pushed story", () => {
  const storyId = randomUUID();

  /** Assigns every item to one story, to simulate an incorrect merge. */
  async function publishIntoStory(entry: Partial<Entry>) {
    await storeTestEntries(server, [entry]);
    await server.context.db.update(items).set({ storyId });
    await matchItems(server.context, await takeItemChanges(server));
    await server.runJobs();
  }

  it("is not pushed, regardless of its delay", async () => {
    const user = await createSubscriber(server);
    await publishIntoStory({});
    server.clock.advance({ days: 3 });
    await publishIntoStory({});

    expect(pushGateway.sends).toHaveLength(1);
    expect((await listInbox(user))[0].deliveries).toMatchObject([
      { status: "skipped", reason: "You were already notified about this story." },
    ]);
  });

  it("is pushed if it has a higher severity", async () => {
    await createSubscriber(server, { name: "All" });
    await publishIntoStory({ ...FLAW, statedSeverity: "low" });
    await publishIntoStory({ ...FLAW, statedSeverity: "critical" });

    expect(listPushTitles()).toEqual(["Low · All", "Critical · All"]);
  });

  it("is pushed if it has a new CVE", async () => {
    await createSubscriber(server);
    await publishIntoStory(FLAW);
    await publishIntoStory({ cveIds: ["CVE-2027-1002"] });

    expect(pushGateway.sends).toHaveLength(2);
  });

  it("is pushed only to a user who follows the product that it adds", async () => {
    const follower = await createSubscriber(server);
    await followProducts(follower, [FORTIOS.id]);
    await createSubscriber(server);
    await publishIntoStory({});
    pushGateway.reset();
    await publishIntoStory({ flawStatements: ["FortiOS has a vulnerability"] });

    expect(pushGateway.sends).toMatchObject([{ userId: follower.id }]);
  });

  it("is pushed if the first push failed", async () => {
    await createSubscriber(server);
    pushGateway.isFailing = true;
    await storeTestEntries(server, [FLAW]);
    await server.runJobs({ withRetries: true });
    pushGateway.isFailing = false;
    await publishIntoStory(FLAW);

    expect(pushGateway.sends).toHaveLength(1);
  });
});

describe("an alerted item that escalates", () => {
  async function alertAtMedium(ruleFields: Parameters<typeof createTestRule>[1] = {}) {
    const user = await createSubscriber(server, ruleFields);
    await changeCve(server, { id: CVE_ID, cvssScore: 5.3 });
    await publishEntries(server, [FLAW]);
    await server.context.db.update(alerts).set({ read: true });
    server.clock.advance({ minutes: 5 });
    return user;
  }

  const listAlertRows = () => server.context.db.select().from(alerts);

  it.each([
    [{ cvssScore: 9.8 }, "severity", "Now Critical: CVSS 9.8"],
    [{ kev: true }, "exploited", "Now known exploited"],
    [{ exploitation: "active" }, "exploited", "Now exploited in attacks"],
  ] as const)("renews its alert after %o", async (fields, escalation, matchReason) => {
    await alertAtMedium();
    await changeCve(server, { id: CVE_ID, ...fields });

    expect(await listAlertRows()).toMatchObject([
      { escalation, matchReason, read: false, createdAt: server.clock.now() },
    ]);
  });

  it("is pushed with the new reason", async () => {
    await alertAtMedium();
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(pushGateway.sends[1]?.payload.body).toMatch(/\nNow Critical: CVSS 9.8$/);
  });

  it("is pushed when it rises above the severities of its rule", async () => {
    await alertAtMedium({ severities: ["medium"] });
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(pushGateway.sends).toHaveLength(2);
  });

  it("stays read after a change that is not an escalation", async () => {
    await alertAtMedium();
    await changeCve(server, { id: CVE_ID, cvssScore: 6.5 });

    expect(await listAlertRows()).toMatchObject([{ read: true, escalation: null }]);
  });

  it("is not pushed for a rule that was disabled", async () => {
    const user = await alertAtMedium();
    await user.api.patch(`/rules/${user.rule.id}`).send({ enabled: false }).expect(200);
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(pushGateway.sends).toHaveLength(1);
  });

  it("is not pushed again for a severity that it had before", async () => {
    await alertAtMedium();
    for (const cvssScore of [9.8, 5.3, 9.8]) await changeCve(server, { id: CVE_ID, cvssScore });

    expect(pushGateway.sends).toHaveLength(2);
  });

  it("is pushed if it escalates while its first push is being sent", async () => {
    await createSubscriber(server, { name: "All" });
    await changeCve(server, { id: CVE_ID, cvssScore: 5.3 });
    const send = pushGateway.send;
    vi.spyOn(pushGateway, "send").mockImplementationOnce(async (messages) => {
      await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });
      return send(messages);
    });
    await storeTestEntries(server, [FLAW]);
    await server.runJobs({ withRetries: true });

    expect(listPushTitles()).toEqual(["Medium · All", "Critical · All"]);
  });

  it("names the added CVE", async () => {
    await createSubscriber(server);
    await publishEntries(server, [{ externalId: "advisory" }]);
    await publishEntries(server, [{ externalId: "advisory", ...FLAW }]);

    expect(await listAlertRows()).toMatchObject([{ matchReason: `Now includes ${CVE_ID}` }]);
  });

  it("names the added followed product", async () => {
    const user = await alertAtMedium();
    await followProducts(user, [FORTIOS.id]);
    await changeCve(server, { id: CVE_ID, products: [FORTIOS] });

    expect(pushGateway.sends[1]?.payload.body).toMatch(/\nNow affects FortiOS$/);
  });
});

it("alerts no one when an item that never alerted escalates", async () => {
  await createSubscriber(server);
  await publishEntries(server, [FLAW], { shouldAlert: false });
  await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

  expect(await server.context.db.$count(alerts)).toBe(0);
});

it("pushes an article after a round-up that named its CVE", async () => {
  await createSubscriber(server);
  const cveIds = [CVE_ID, ...range(9).map((index) => `CVE-2027-200${index}`)];
  await publishEntries(server, [{ title: "Weekly recap: this week in security", cveIds }]);
  await publishEntries(server, [{ title: "Norvane patches its VPN Gateway", ...FLAW }]);

  expect(pushGateway.sends).toHaveLength(2);
});
