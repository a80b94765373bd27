import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { splitIntoBatches } from "./item-batches.ts";

function listBatchSizes(cveIdCounts: number[]) {
  const batches = splitIntoBatches(cveIdCounts, (count) => range(count).map(String));
  return batches.map((batch) => batch.length);
}

test("a batch holds 250 values", () => {
  expect(listBatchSizes(range(600).map(() => 1))).toEqual([250, 250, 100]);
});

test("a batch ends before it exceeds 5,000 CVE ids", () => {
  expect(listBatchSizes([3000, 2000, 1, 6000, 1])).toEqual([2, 1, 1, 1]);
});
