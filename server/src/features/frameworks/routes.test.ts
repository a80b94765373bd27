import { expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { buildFrameworkMatch, getTimeDaysAgo } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

async function getFramework(user: TestUser, frameworkId: string) {
  return (await user.api.get(`/frameworks/${frameworkId}`).expect(200)).body;
}

test("Free gets all 15 frameworks without item counts", async () => {
  const user = await createTestUser(server);

  const { items } = (await user.api.get("/frameworks").expect(200)).body;

  expect(items).toHaveLength(15);
  expect(items[0]).toMatchObject({ id: "nist-csf", isPinned: false, itemCounts: null });
});

test("Pro gets a framework's counts by period and match type", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  for (const [dayCount, frameworkId, matchType] of [
    [1, "gdpr", "direct"],
    [31, "gdpr", "direct"],
    [89, "gdpr", "scope"],
    [91, "gdpr", "scope"],
    [1, "hipaa", "scope"],
  ] as const) {
    await insertItem(server, {
      publishedAt: getTimeDaysAgo(dayCount),
      frameworkMatches: [buildFrameworkMatch(frameworkId, matchType)],
    });
  }

  expect((await getFramework(user, "gdpr")).itemCounts).toEqual({
    total: { last30Days: 1, last90Days: 3 },
    direct: { last30Days: 1, last90Days: 2 },
    scope: { last30Days: 0, last90Days: 1 },
    control: { last30Days: 0, last90Days: 0 },
  });
});

test("hidden items are not counted", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  const frameworkMatches = [buildFrameworkMatch("gdpr", "direct")];
  await insertItem(server, { frameworkMatches, isHidden: true });

  expect((await getFramework(user, "gdpr")).itemCounts.total.last90Days).toBe(0);
});

test("pinning twice leaves the framework pinned", async () => {
  const user = await createTestUser(server, { tier: "pro" });

  await user.api.put("/frameworks/gdpr/pin").expect(204);
  await user.api.put("/frameworks/gdpr/pin").expect(204);

  expect((await getFramework(user, "gdpr")).isPinned).toBe(true);
});

test("unpinning removes only the user's own pin", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  const otherUser = await createTestUser(server, { tier: "pro" });
  await user.api.put("/frameworks/gdpr/pin");
  await otherUser.api.put("/frameworks/gdpr/pin");

  await user.api.delete("/frameworks/gdpr/pin").expect(204);

  expect((await getFramework(user, "gdpr")).isPinned).toBe(false);
  expect((await getFramework(otherUser, "gdpr")).isPinned).toBe(true);
});

test("a Free user's pin is rejected", async () => {
  const user = await createTestUser(server);

  const response = await user.api.put("/frameworks/gdpr/pin").expect(403);

  expect(response.body).toMatchObject({ code: "tier_limit", featureId: "frameworks" });
});

test("an unknown framework is a 404", async () => {
  const user = await createTestUser(server, { tier: "pro" });

  const response = await user.api.put("/frameworks/unknown/pin");

  expect(response.status).toBe(404);
});
