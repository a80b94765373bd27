import { STORY_ORDER } from "@/lib/items/list-order";
import { splitStoredItems } from "@/lib/offline/offline-feed";

import { buildItem } from "../../../dev/in-memory-api/features/items";
import { buildLeadItem } from "../../../dev/in-memory-api/features/stories";

const buildItems = (days: number[]) =>
  days.map((day) => buildItem({ id: `${day}`, publishedAt: `2027-01-0${day}T00:00:00.000Z` }));

test("stored items are appended to the loaded ones, without one that the server has removed", () => {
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

test("a stored lead item does not repeat a loaded story that another item now leads", () => {
  const storedLead = buildItem({
    id: "old",
    storyId: "story",
    publishedAt: "2027-01-01T00:00:00Z",
  });
  const loadedLead = buildItem({
    id: "new",
    storyId: "story",
    publishedAt: "2027-01-02T00:00:00Z",
  });

  expect(splitStoredItems([storedLead], [loadedLead], STORY_ORDER).olderItems).toEqual([]);
});

test("stored stories sort by their update, not by their lead item's publication", () => {
  const updatedStory = buildLeadItem(buildItems([1])[0], { updatedAt: "2027-01-03T00:00:00.000Z" });

  expect(splitStoredItems([...buildItems([2]), updatedStory], [], STORY_ORDER)).toMatchObject({
    olderItems: [{ id: "1" }, { id: "2" }],
  });
});
