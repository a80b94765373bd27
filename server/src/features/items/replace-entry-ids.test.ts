import { range } from "es-toolkit";
import { expect, test } from "vitest";

import {
  buildEntry,
  listStoredItems,
  storeTestEntries,
  takeItemChanges,
} from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import type { Entry } from "./entry.ts";

const server = setUpTestServer();

const ARTICLE = buildEntry({ externalId: "article" });

function republishEntry(entry: Entry) {
  return {
    ...entry,
    externalId: `new-${entry.externalId}`,
    summary: `${entry.summary} Follow us.`,
  };
}

test("new ids with the same links and titles edit the stored items", async () => {
  const entries = range(300).map(() => buildEntry());
  await storeTestEntries(server, entries);

  const counts = await storeTestEntries(server, entries.map(republishEntry));

  expect(counts).toEqual({ stored: 0, updated: 300, merged: 0, unchanged: 0 });
});

test("an entry with a new id is matched as an edit, not as a new item", async () => {
  await storeTestEntries(server, [ARTICLE], { shouldAlert: false });

  await storeTestEntries(server, [republishEntry(ARTICLE)]);

  expect(await takeItemChanges(server)).toMatchObject([{ previous: { title: ARTICLE.title } }]);
});

test("a later edit under the new id updates the item", async () => {
  await storeTestEntries(server, [ARTICLE]);
  await storeTestEntries(server, [republishEntry(ARTICLE)]);

  await storeTestEntries(server, [{ ...republishEntry(ARTICLE), title: "Update 1" }]);

  expect(await listStoredItems(server)).toMatchObject([{ title: "Update 1" }]);
});

test("an entry that merged under another title keeps its item", async () => {
  const duplicate = { ...ARTICLE, title: "Another headline" };
  await storeTestEntries(server, [ARTICLE]);
  await storeTestEntries(server, [duplicate], { sourceId: "cert" });

  await storeTestEntries(server, [republishEntry(duplicate)], { sourceId: "cert" });

  expect(await listStoredItems(server)).toHaveLength(1);
});

test.each([
  ["title", { title: "Another article" }],
  ["link", { url: "https://news.example/another" }],
])("a new id with another %s is another article", async (_name, fields) => {
  await storeTestEntries(server, [ARTICLE]);

  const counts = await storeTestEntries(server, [{ ...republishEntry(ARTICLE), ...fields }]);

  expect(counts).toMatchObject({ stored: 1 });
});

test("a new id does not replace one that the document still lists", async () => {
  await storeTestEntries(server, [ARTICLE]);

  const counts = await storeTestEntries(server, [republishEntry(ARTICLE), ARTICLE]);

  expect(counts).toMatchObject({ stored: 1, unchanged: 1 });
});
