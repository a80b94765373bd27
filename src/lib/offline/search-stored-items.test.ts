import { searchStoredItems } from "@/lib/offline/search-stored-items";
import { EMPTY_FILTERS } from "@/lib/search/filters";

import { buildOfflineItem } from "../../../dev/in-memory-api/features/items";
import table from "../../../server/test/shared-cases/search.json";

const TABLE_ITEMS = table.items.map((item) =>
  buildOfflineItem({
    ...table.itemDefaults,
    ...item,
    productIds: item.products?.map(({ id }) => id) ?? [],
  }),
);

function searchIds(items, query, filters, windowDays = 30) {
  const criteria = { query, filters: { ...EMPTY_FILTERS, sort: "date", ...filters } };
  const page = searchStoredItems(items, criteria, windowDays, new Date(table.now));
  return page.items.map((item) => item.id);
}

// The server's search tests use the same cases.
test.each(table.cases)("%j with the filters %j finds %j", (query, filters, expectedIds) => {
  expect(searchIds(TABLE_ITEMS, query, filters)).toEqual(expectedIds);
});

test("an item matches the type of any of its sources", () => {
  const items = [
    buildOfflineItem({ id: "merged", publishedAt: table.now, sourceTypes: ["industry", "vendor"] }),
    buildOfflineItem({ id: "news", publishedAt: table.now, sourceTypes: ["industry"] }),
  ];

  expect(searchIds(items, "", { sourceType: ["vendor"] })).toEqual(["merged"]);
});

test("the tier's window clamps an earlier start date", () => {
  const items = [buildOfflineItem({ id: "old", publishedAt: "2026-11-20T00:00:00.000Z" })];
  const filters = { from: "2026-01-01T00:00:00Z" };

  expect(searchIds(items, "", filters, 30)).toEqual([]);
  expect(searchIds(items, "", filters, 90)).toEqual(["old"]);
});
