import { expect, test } from "vitest";

import { buildEntry, listStoredItems, storeTestEntries } from "../test-items.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const URL = "https://news.example/0";

const { server } = setUpUpgradedServer(`
  insert into item_entries
  select 'cert', 'merged', item_id, false, 'fingerprint', 'other text', url_hash, url, cve_ids, null
  from item_entries where url = '${URL}'`);

async function republishArticle(sourceId: string, title?: string) {
  const item = (await listStoredItems(server)).find(({ url }) => url === URL)!;
  const entry = buildEntry({ url: URL, title: title ?? item.title, summary: "Follow us." });
  return storeTestEntries(server, [entry], { sourceId });
}

test("a stored entry is recognised under a new guid", async () => {
  expect(await republishArticle("news")).toMatchObject({ stored: 0, updated: 1 });
});

test("another article at a stored entry's link is a new item", async () => {
  expect(await republishArticle("news", "Another article")).toMatchObject({ stored: 1 });
});

test("a merged entry, whose title was not stored, is recognised by its link", async () => {
  expect(await republishArticle("cert", "Another headline")).toMatchObject({
    stored: 0,
    updated: 1,
  });
});
