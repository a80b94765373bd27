import { subDays } from "date-fns";
import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { conditionsArbitrary, itemArbitrary } from "../../../test/rule-arbitraries.ts";
import { insertItem, storeTestEntries } from "../../../test/test-items.ts";
import { insertManyItems } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { createRuleMatcher } from "./rule-matcher.ts";

const server = setUpTestServer();

async function getPreview(user: TestUser, conditions: object) {
  return (await user.api.post("/rules/preview").send(conditions).expect(200)).body;
}

describe("POST /rules/preview", () => {
  it("counts the visible matches of the last 30 days and lists the latest three", async () => {
    for (const age of [3, 0, 29, 1, 30]) {
      await insertItem(server, {
        title: `VPN ${age}`,
        publishedAt: subDays(server.clock.now(), age),
      });
    }
    await insertItem(server, { title: "VPN rejected", isHidden: true });
    await insertItem(server, { title: "Kernel" });
    const user = await createTestUser(server, { tier: "pro" });

    expect(await getPreview(user, { keywords: ["vpn"] })).toMatchObject({
      count: 4,
      isNoisy: false,
      latestItems: [{ title: "VPN 0" }, { title: "VPN 1" }, { title: "VPN 3" }],
    });
  });

  it("counts days in the user's time zone", async () => {
    await insertItem(server, { publishedAt: new Date("2027-01-10T10:59:00Z") });
    await insertItem(server, { publishedAt: new Date("2027-01-10T11:00:00Z") });
    const user = await createTestUser(server, { tier: "pro", timezone: "Pacific/Auckland" });
    const { dailyCounts } = await getPreview(user, {});

    expect(dailyCounts).toHaveLength(30);
    expect(dailyCounts.slice(-3)).toEqual([
      { date: "2027-01-09", count: 0 },
      { date: "2027-01-10", count: 1 },
      { date: "2027-01-11", count: 1 },
    ]);
  });

  it("warns above 10 matches a day", async () => {
    await storeTestEntries(
      server,
      range(301).map(() => ({})),
    );
    const user = await createTestUser(server, { tier: "pro" });

    expect(await getPreview(user, {})).toMatchObject({ count: 301, isNoisy: true });
  });

  it("counts each item once when several batches share one publication time", async () => {
    await insertManyItems(server, 2100);
    const user = await createTestUser(server, { tier: "pro" });

    expect(await getPreview(user, { keywords: ["gateway"] })).toMatchObject({ count: 2100 });
  });

  it("shows a Free user only the critical items that would alert", async () => {
    await insertItem(server, { severity: "critical" });
    await insertItem(server, { severity: "high" });

    expect(await getPreview(await createTestUser(server), { severities: [] })).toMatchObject({
      count: 1,
    });
  });

  it.each([
    ["firewall", "Ｆirewall"],
    ["firewall", "Fire\u00adwall"],
    ["100%", "100% CPU"],
    ["勒索", "勒索软件"],
    ["++", "C++"],
  ])("finds %s in “%s”", async (keyword, title) => {
    await insertItem(server, { title });
    const user = await createTestUser(server, { tier: "pro" });

    expect(await getPreview(user, { keywords: [keyword] })).toMatchObject({ count: 1 });
  });

  it("counts the same items as the matcher that sends alerts", async () => {
    const sampledItems = fc.sample(itemArbitrary, { seed: 1, numRuns: 100 });
    for (const item of sampledItems) await insertItem(server, item);
    const user = await createTestUser(server, { tier: "pro" });

    for (const rule of fc.sample(conditionsArbitrary, { seed: 2, numRuns: 100 })) {
      const matchRules = createRuleMatcher([rule]);
      const expectedCount = sampledItems.filter((item) => matchRules(item).size > 0).length;
      expect((await getPreview(user, rule)).count, JSON.stringify(rule)).toBe(expectedCount);
    }
  });
});
