import { splitStoredItems } from "@/lib/offline/offline-feed";

import { buildItem } from "../../../dev/in-memory-api/features/items";

const buildItems = (days: number[]) =>
  days.map((day) => buildItem({ id: `${day}`, publishedAt: `2027-01-0${day}T00:00:00.000Z` }));

test("stored items continue the loaded ones, without one that the server has removed", () => {
  expect(splitStoredItems(buildItems([1, 2, 3, 4, 5, 6]), buildItems([5, 3]))).toMatchObject({
    newerItems: [{ id: "6" }],
    olderItems: [{ id: "2" }, { id: "1" }],
  });
});

test("before a page has loaded, every stored item follows, newest first", () => {
  expect(splitStoredItems(buildItems([1, 2]), [])).toMatchObject({
    newerItems: [],
    olderItems: [{ id: "2" }, { id: "1" }],
  });
});
