import { beforeEach, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { buildFrameworkMatch, getSearchPage, searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

test("several severities are combined with OR", async () => {
  for (const severity of ["critical", "high", "low"] as const) {
    await insertItem(server, { title: severity, severity });
  }

  const titles = await searchTitles(user, { severity: ["critical", "low"] });

  expect(titles.toSorted()).toEqual(["critical", "low"]);
});

test("different filters must all match", async () => {
  await insertItem(server, { title: "Both", severity: "high", tags: ["cloud"] });
  await insertItem(server, { title: "Severity only", severity: "high" });
  await insertItem(server, { title: "Tag only", tags: ["cloud"] });

  expect(await searchTitles(user, { severity: "high", tag: "cloud" })).toEqual(["Both"]);
});

test("a merged item matches the type of any of its sources", async () => {
  await insertItem(server, { title: "Merged", sourceIds: ["news", "vendor"] });
  await insertItem(server, { title: "News only" });

  expect(await searchTitles(user, { sourceType: "vendor" })).toEqual(["Merged"]);
});

test("a source type that no source has matches nothing", async () => {
  await insertItem(server);
  server.context.sources = new Map();

  expect(await searchTitles(user, { sourceType: "vendor" })).toEqual([]);
});

test("a minimum EPSS is inclusive and omits unscored items", async () => {
  await insertItem(server, { title: "Equal", epss: 0.1 });
  await insertItem(server, { title: "Lower", epss: 0.099 });
  await insertItem(server, { title: "Unscored" });

  expect(await searchTitles(user, { minEpss: 0.1 })).toEqual(["Equal"]);
});

test("the match type narrows the chosen framework, not another one", async () => {
  await insertItem(server, {
    title: "Names GDPR",
    frameworkMatches: [buildFrameworkMatch("gdpr", "direct")],
  });
  await insertItem(server, {
    title: "Names HIPAA",
    frameworkMatches: [
      buildFrameworkMatch("hipaa", "direct"),
      buildFrameworkMatch("gdpr", "scope"),
    ],
  });

  const titles = await searchTitles(user, { framework: "gdpr", matchType: "direct" });

  expect(titles).toEqual(["Names GDPR"]);
});

test("a result includes the matches of the filtered framework", async () => {
  const gdprMatch = buildFrameworkMatch("gdpr", "scope");
  await insertItem(server, {
    frameworkMatches: [buildFrameworkMatch("hipaa", "direct"), gdprMatch],
  });

  const page = await getSearchPage(user, { framework: "gdpr" });

  expect(page.items[0].frameworkMatches).toEqual([gdprMatch]);
});

test("a hidden item is never found", async () => {
  await insertItem(server, { isHidden: true });

  expect(await searchTitles(user)).toEqual([]);
});

test.each([
  [{ severity: ["critical", "high"] }, "multiple_severities"],
  [{ excludeKeyword: "php" }, "exclusions"],
  [{ framework: "gdpr" }, "frameworks"],
  [{ matchType: "direct" }, "frameworks"],
  [{ minEpss: 0.5 }, "min_epss"],
  [{ minExploitation: "poc" }, "min_exploitation"],
])("a Free user's filter %j is rejected", async (query, featureId) => {
  const freeUser = await createTestUser(server);

  const response = await freeUser.api.get("/items/search").query(query).expect(403);

  expect(response.body).toMatchObject({ code: "tier_limit", featureId });
});

test("Free may use one severity, source types, tags and the EPSS order", async () => {
  const freeUser = await createTestUser(server);
  await insertItem(server, { title: "Expected", severity: "high", tags: ["cloud"] });
  const query = { severity: "high", sourceType: "industry", tag: ["cloud", "ics"], sort: "epss" };

  expect(await searchTitles(freeUser, query)).toEqual(["Expected"]);
});

test.each([
  [{ tag: "unknown-tag" }, "tag"],
  [{ framework: "unknown-framework" }, "framework"],
  [{ minEpss: 50 }, "minEpss"],
  [{ from: "2027-02-30" }, "from"],
  [{ from: "2027-01-09", to: "2027-01-08" }, "to"],
  [{ cursor: "not-a-cursor" }, "cursor"],
])("%j is rejected with the field's name", async (query, field) => {
  const response = await user.api.get("/items/search").query(query).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});
