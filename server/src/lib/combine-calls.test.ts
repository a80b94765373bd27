import { expect, test, vi } from "vitest";

import { combineCalls } from "./combine-calls.ts";

function setUpDoubling(maxValueCount: number) {
  const handleValues = vi.fn(async (values: number[]) => {
    if (values.some((value) => value < 0)) throw new Error("Negative value");
    return values.map((value) => value * 2);
  });
  return { handleValues, doubleValues: combineCalls(handleValues, maxValueCount) };
}

test("gives each of the combined calls its own results", async () => {
  const { doubleValues } = setUpDoubling(10);

  expect(await Promise.all([[1, 2], [3]].map(doubleValues))).toEqual([[2, 4], [6]]);
});

test("combines concurrent calls up to maxValueCount", async () => {
  const { handleValues, doubleValues } = setUpDoubling(3);

  await Promise.all([[1, 2], [3], [4]].map(doubleValues));

  expect(handleValues.mock.calls).toEqual([[[1, 2, 3]], [[4]]]);
});

test("rejects only the call that made its batch fail", async () => {
  const { doubleValues } = setUpDoubling(10);

  const outcomes = await Promise.allSettled([[1], [-1], [3]].map(doubleValues));

  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});
