import { getPushItemId } from "@/lib/alerts/push-data";

const ITEM_ID = "0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10";

test("an item push yields its item id", () => {
  expect(getPushItemId({ type: "item", itemId: ITEM_ID, badge: 2 })).toBe(ITEM_ID);
});

test.each([
  ["a summary", { type: "summary" }],
  ["an id that is a path", { type: "item", itemId: "../settings" }],
  ["an id that is not a string", { type: "item", itemId: 7 }],
  ["null", null],
  ["undefined", undefined],
  ["a string", ITEM_ID],
])("%s yields no item id", (_description, data) => {
  expect(getPushItemId(data)).toBeNull();
});
