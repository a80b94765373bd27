import { subMinutes } from "date-fns";
import { expect, test } from "vitest";

import { buildEntry, insertItem, storeTestEntries } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

async function syncItems(storedVersions: string[] = []) {
  const user = await createTestUser(server);
  return (await user.api.post("/items/offline").send({ storedVersions })).body;
}

test("lists the 200 newest items and sends the newest 40 of them", async () => {
  for (let age = 0; age < 201; age += 1) {
    const publishedAt = subMinutes(server.clock.now(), age);
    await insertItem(server, { title: `Item ${age}`, publishedAt, feedViews: ["latest"] });
  }

  const { versions, items } = await syncItems();

  expect(new Set(versions).size).toBe(200);
  expect(items.map((item) => item.title)).toEqual(
    Array.from({ length: 40 }, (_, age) => `Item ${age}`),
  );
});

test("an item includes its detail and the fields that a local search filters by", async () => {
  await storeTestEntries(server, [{ cveIds: ["CVE-2027-1000"] }], { sourceId: "vendor" });

  const { items } = await syncItems();

  expect(items[0]).toMatchObject({
    cves: [{ id: "CVE-2027-1000" }],
    sourceTypes: ["vendor"],
    productNames: ["Acme"],
  });
});

test("a stored item is not sent again", async () => {
  await storeTestEntries(server, [buildEntry()]);
  const { versions } = await syncItems();

  expect(await syncItems(versions)).toEqual({ versions, items: [] });
});

test("an edited item is sent again", async () => {
  const entry = buildEntry();
  await storeTestEntries(server, [entry]);
  const { versions } = await syncItems();

  await storeTestEntries(server, [{ ...entry, title: "Edited title" }]);

  expect((await syncItems(versions)).items).toMatchObject([{ title: "Edited title" }]);
});

test("a story is sent again when it gains an item", async () => {
  const { id, storyId } = await insertItem(server);
  const { versions } = await syncItems();

  await insertItem(server, { storyId, sourceId: "cert" });

  expect((await syncItems(versions)).items).toMatchObject([{ id, story: { itemCount: 2 } }]);
});

test("a KEV listing is kept after the article that is its story's lead item", async () => {
  const { storyId } = await insertItem(server);
  await insertItem(server, { storyId, kind: "kev_listing", feedViews: ["latest", "exploited"] });

  expect((await syncItems()).items).toMatchObject([{ kind: "article" }, { kind: "kev_listing" }]);
});
