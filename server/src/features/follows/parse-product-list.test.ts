import { expect, it } from "vitest";

import { splitEntries } from "./parse-product-list.ts";

it("accepts an entry of 500 characters", () => {
  expect(splitEntries("a".repeat(500))).toHaveLength(1);
});

it.each([
  ["in one column", `${":1".repeat(24_000)})x`],
  ["joined from columns of versions", `nginx${",1.2".repeat(200)}`],
])("rejects a longer entry %s", (_, text) => {
  expect(() => splitEntries(text)).toThrow("An entry can have up to 500 characters");
});
