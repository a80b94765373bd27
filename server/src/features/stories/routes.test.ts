import { randomUUID } from "node:crypto";

import { subHours } from "date-fns";
import { beforeEach, describe, expect, it } from "vitest";

import { insertItem, storeTestEntries } from "../../../test/test-items.ts";
import { addTestMember, createTestOrg } from "../../../test/test-orgs.ts";
import { followProducts, FORTIOS, listAllPages } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import type { ItemRow } from "../items/tables.ts";

const RECORD: Partial<ItemRow> = { kind: "cve_record", sourceId: "nvd", feedViews: ["all_cves"] };

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

function insertAgedItem(title: string, ageHours: number, fields: Partial<ItemRow> = {}) {
  const publishedAt = subHours(server.clock.now(), ageHours);
  return insertItem(server, { title, publishedAt, ...fields });
}

async function listTitles(path: string, reader = user) {
  return (await listAllPages(reader, path, { limit: 2 })).map(({ title }) => title);
}

describe("GET /briefing", () => {
  it("is empty on a new installation", async () => {
    const { body } = await user.api.get("/briefing").expect(200);

    expect(body).toMatchObject({ items: [], nextCursor: null });
  });

  it.each([
    [24, ["Today"]],
    [168, ["Today", "This week"]],
  ])("covers the last %i hours", async (hours, titles) => {
    await insertAgedItem("Today", 23);
    await insertAgedItem("This week", 25);
    await insertAgedItem("Older", 169);

    expect(await listTitles(`/briefing?hours=${hours}`)).toEqual(titles);
  });

  it.each(["hours=48", "hours=day", "cursor=abc"])("rejects %s", async (query) => {
    await user.api.get(`/briefing?${query}`).expect(400);
  });

  it("lists a story once, with its reasons", async () => {
    const { storyId } = await insertAgedItem("Breach", 2, { tags: ["data-breach"] });
    await insertAgedItem("Notice", 1, { storyId, sourceId: "cert" });

    const { body } = await user.api.get("/briefing");

    expect(body.items).toMatchObject([
      { title: "Breach", reasons: [{ kind: "topic" }, { label: "2 publishers" }] },
    ]);
  });

  it("puts a followed product's record first for its follower only", async () => {
    await insertAgedItem("News", 1, { severity: "critical" });
    await insertAgedItem("Record", 2, { ...RECORD, products: [FORTIOS] });
    await followProducts(user, [FORTIOS.id]);

    expect(await listTitles("/briefing")).toEqual(["Record", "News"]);
    expect(await listTitles("/briefing", await createTestUser(server))).toEqual(["News"]);
  });

  it("ranks by the pins of the user's organisation", async () => {
    await insertAgedItem("Other", 1);
    await insertAgedItem("Pinned", 2, { frameworks: ["hipaa"] });
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    await admin.api.put("/frameworks/hipaa/pin").expect(204);

    expect(await listTitles("/briefing", member)).toEqual(["Pinned", "Other"]);
  });

  it.each([
    ["a promotional piece", { isPromotional: true }],
    ["an EPSS increase", { kind: "epss_increase" }],
  ] as const)("omits %s about a followed product", async (_name, fields) => {
    await insertAgedItem("Left out", 1, { ...fields, feedViews: [], products: [FORTIOS] });
    await followProducts(user, [FORTIOS.id]);

    expect(await listTitles("/briefing")).toEqual([]);
  });

  it("totals the period", async () => {
    await insertAgedItem("New listing", 1, { kind: "kev_listing", kev: true });
    await insertAgedItem("Mention of an old listing", 1, { kev: true });
    await insertAgedItem("Followed record", 1, { ...RECORD, products: [FORTIOS] });
    await insertAgedItem("Other record", 1, RECORD);
    await insertAgedItem("Old record", 25, RECORD);
    await followProducts(user, [FORTIOS.id]);

    const { body } = await user.api.get("/briefing?limit=1");

    expect(body.totals).toEqual({ newlyExploitedCount: 1, followedCount: 1, newCveCount: 2 });
  });

  it("keeps the first page's ranking when a story's rank increases", async () => {
    await insertAgedItem("First", 1);
    const { storyId } = await insertAgedItem("Second", 2);
    const { body: firstPage } = await user.api.get("/briefing?limit=1");

    await insertAgedItem("Listing", 0, { storyId, kind: "kev_listing", kev: true });
    const { body } = await user.api.get(`/briefing?cursor=${firstPage.nextCursor}`);

    expect(body.items).toMatchObject([{ title: "Second" }]);
  });
});

describe("GET /items/{id}/coverage", () => {
  it("pages through the story's other visible items, newest first", async () => {
    const { id, storyId } = await insertAgedItem("Own", 2);
    for (const ageHours of [3, 1, 4])
      await insertAgedItem(`Age ${ageHours}`, ageHours, { storyId });
    await insertAgedItem("Hidden", 1, { storyId, isHidden: true });
    await insertAgedItem("Another story", 1);

    expect(await listTitles(`/items/${id}/coverage`)).toEqual(["Age 1", "Age 3", "Age 4"]);
  });

  it("returns 404 for an unknown item", async () => {
    await user.api.get(`/items/${randomUUID()}/coverage`).expect(404);
  });
});

it("three publishers' articles about one flaw become one card", async () => {
  for (const sourceId of ["news", "cert", "vendor"])
    await storeTestEntries(server, [{ title: "Gateway flaw", cveIds: ["CVE-2027-1001"] }], {
      sourceId,
    });

  await server.runJobs();

  expect(await listAllPages(user, "/items")).toMatchObject([{ story: { itemCount: 3 } }]);
});

it("search finds a promotional piece that Latest omits", async () => {
  await storeTestEntries(server, [{ title: "Webinar: calm patching" }]);

  expect(await listTitles("/items")).toEqual([]);
  expect(await listTitles("/items/search?q=patching")).toEqual(["Webinar: calm patching"]);
});
