import { expect, test } from "vitest";

import { chunkBySize } from "./chunk-by-size.ts";

test.each([
  ["no values", [], []],
  ["values that fill a chunk exactly", [2, 3, 1], [[2, 3], [1]]],
  ["a value above the limit", [1, 9, 1], [[1], [9], [1]]],
])("chunkBySize splits %s", (_, sizes: number[], expectedChunks) => {
  expect(chunkBySize(sizes, (size) => size, 5)).toEqual(expectedChunks);
});
