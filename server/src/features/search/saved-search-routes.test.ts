import { countBy, range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { getTimeDaysAgo, insertManyItems, updateItem } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

function postSearch(fields: object = {}) {
  return user.api.post("/searches").send({ name: "Gateways", query: "gateway", ...fields });
}

async function saveSearch(fields: object = {}) {
  return (await postSearch(fields).expect(201)).body;
}

async function listSearches() {
  return (await user.api.get("/searches").expect(200)).body.items;
}

test("a saved search is listed with its query and filters", async () => {
  const filters = { severity: ["critical", "high"], days: 7, sort: "epss" };
  await saveSearch({ name: "  Edge devices ", filters });

  expect(await listSearches()).toMatchObject([
    { name: "Edge devices", query: "gateway", filters, newMatchCount: 0, isReadOnly: false },
  ]);
});

test.each(["", "   ", "a".repeat(61)])("the name %j is rejected", async (name) => {
  const response = await postSearch({ name }).expect(400);

  expect(response.body.fieldErrors).toHaveProperty("name");
});

test("a misspelt filter is rejected instead of being dropped", async () => {
  const response = await postSearch({ filters: { severities: ["high"] } }).expect(400);

  expect(response.body.detail).toContain("severities");
});

test("an exclusion that ends in an unpaired surrogate is saved without it", async () => {
  const search = await saveSearch({ filters: { excludeKeyword: ["php\uD83D"] } });

  expect(search.filters.excludeKeyword).toEqual(["php"]);
});

test("matches fetched after the last run are new, whenever they were published", async () => {
  await insertItem(server);
  await saveSearch();
  server.clock.advance({ hours: 1 });
  await insertItem(server, { publishedAt: getTimeDaysAgo(3) });
  await insertItem(server, { title: "Unrelated" });

  expect(await listSearches()).toMatchObject([{ newMatchCount: 1 }]);
});

describe("an item that changes after the last run", () => {
  test.each([
    [{ filters: { minEpss: 0.1 } }, { epss: 0.4 }],
    [{ filters: { severity: ["critical"] } }, { severity: "critical" }],
    [{ filters: { tag: ["cloud"] } }, { tags: ["cloud"] }],
    [{ query: "acme" }, { productNames: ["Acme Portal"] }],
  ])("is new to the search %j once it has %j", async (searchFields, itemFields) => {
    const item = await insertItem(server);
    await saveSearch(searchFields);
    server.clock.advance({ hours: 1 });

    await updateItem(server, item.id, itemFields);

    expect(await listSearches()).toMatchObject([{ newMatchCount: 1 }]);
  });

  test("is not new if it matched already", async () => {
    const item = await insertItem(server, { epss: 0.2 });
    await saveSearch({ filters: { minEpss: 0.1 } });
    server.clock.advance({ hours: 1 });

    await updateItem(server, item.id, { epss: 0.4 });

    expect(await listSearches()).toMatchObject([{ newMatchCount: 0 }]);
  });
});

test("the new-match count stops at 100", async () => {
  await saveSearch();
  server.clock.advance({ hours: 1 });
  await insertManyItems(server, 101);

  expect(await listSearches()).toMatchObject([{ newMatchCount: 100 }]);
});

test("running a search resets its new-match count", async () => {
  const { id } = await saveSearch();
  server.clock.advance({ hours: 1 });
  await insertItem(server);

  await user.api.post(`/searches/${id}/run`).expect(200);

  expect(await listSearches()).toMatchObject([{ newMatchCount: 0 }]);
});

test("a relative range moves with the clock", async () => {
  await saveSearch({ filters: { days: 7 } });
  server.clock.advance({ hours: 1 });
  await insertItem(server);
  server.clock.advance({ days: 20 });
  await insertItem(server);

  expect(await listSearches()).toMatchObject([{ newMatchCount: 1 }]);
});

test("a search can be renamed", async () => {
  const { id } = await saveSearch();

  await user.api.patch(`/searches/${id}`).send({ name: "Edge" }).expect(200);

  expect((await user.api.get(`/searches/${id}`)).body.name).toBe("Edge");
});

test("a rename does not overwrite a name that the caller has not seen", async () => {
  const { id, name } = await saveSearch();
  await user.api.patch(`/searches/${id}`).send({ name: "Edge" }).expect(200);

  const response = await user.api
    .patch(`/searches/${id}`)
    .send({ name: "VPNs", expected: { name } });

  expect(response.body).toMatchObject({ code: "edit_conflict", currentValues: { name: "Edge" } });
});

test("the eleventh search is rejected with a message about the limit", async () => {
  await Promise.all(range(10).map(() => saveSearch()));

  const response = await postSearch().expect(409);

  expect(response.body.code).toBe("saved_search_limit");
  expect(response.body.detail).toContain("Limit reached");
});

test("concurrent requests cannot exceed the limit", async () => {
  const responses = await Promise.all(range(25).map(() => postSearch()));

  expect(countBy(responses, (response) => response.status)).toEqual({ 201: 10, 409: 15 });
});

test.each([
  ["get", ""],
  ["patch", ""],
  ["delete", ""],
  ["post", "/run"],
] as const)("%s /searches/{id}%s gives another user a 404", async (method, suffix) => {
  const { id } = await saveSearch();
  const otherUser = await createTestUser(server, { tier: "pro" });

  const response = await otherUser.api[method](`/searches/${id}${suffix}`).send({ name: "Edge" });

  expect(response.status).toBe(404);
});

describe("after a downgrade", () => {
  async function saveAndDowngrade(fields: object = {}) {
    const search = await saveSearch(fields);
    await setTier(server, user.id, "free");
    server.clock.advance({ hours: 1 });
    return search;
  }

  test("a search is listed as read-only", async () => {
    await saveAndDowngrade();

    expect(await listSearches()).toMatchObject([{ isReadOnly: true, lockedFeatureId: null }]);
  });

  test("a search can be deleted", async () => {
    const { id } = await saveAndDowngrade();

    await user.api.delete(`/searches/${id}`).expect(204);

    expect(await listSearches()).toEqual([]);
  });

  test("renaming is rejected", async () => {
    const { id } = await saveAndDowngrade();

    const response = await user.api.patch(`/searches/${id}`).send({ name: "Edge" }).expect(403);

    expect(response.body.featureId).toBe("saved_searches");
  });

  test("saving is rejected", async () => {
    await saveAndDowngrade();

    expect((await postSearch().expect(403)).body.featureId).toBe("saved_searches");
  });

  test("the new-match count is limited to Free's window", async () => {
    await saveAndDowngrade({ filters: { days: 90 } });
    await insertItem(server, { publishedAt: getTimeDaysAgo(10) });
    await insertItem(server, { publishedAt: getTimeDaysAgo(40) });

    expect(await listSearches()).toMatchObject([{ newMatchCount: 1 }]);
  });

  test("an upgrade after a run does not make older items new", async () => {
    await insertItem(server, { publishedAt: getTimeDaysAgo(40) });
    const { id } = await saveAndDowngrade();
    await user.api.post(`/searches/${id}/run`).expect(200);

    await setTier(server, user.id, "pro");

    expect(await listSearches()).toMatchObject([{ newMatchCount: 0 }]);
  });

  test("a search with a Pro filter names the feature and counts nothing", async () => {
    await saveAndDowngrade({ filters: { minEpss: 0.5 } });
    await insertItem(server, { epss: 0.9 });

    expect(await listSearches()).toMatchObject([{ lockedFeatureId: "min_epss", newMatchCount: 0 }]);
  });
});
