import { expect, test } from "vitest";

import { sharePendingCalls } from "./share-pending-calls.ts";

function createCounter() {
  let callCount = 0;
  return sharePendingCalls(async (_input: object) => (callCount += 1));
}

test("concurrent calls with equal arguments run once", async () => {
  const count = createCounter();

  expect(await Promise.all([count({ page: 1 }), count({ page: 1 })])).toEqual([1, 1]);
});

test("concurrent calls with different arguments each run", async () => {
  const count = createCounter();

  expect(await Promise.all([count({ page: 1 }), count({ page: 2 })])).toEqual([1, 2]);
});

test("a call after the result has settled runs again", async () => {
  const count = createCounter();
  await count({ page: 1 });

  expect(await count({ page: 1 })).toBe(2);
});

test("a failure is not kept", async () => {
  const outcomes = [() => Promise.reject(new Error("timeout")), async () => "ok"];
  const run = sharePendingCalls((_input: object) => outcomes.shift()!());
  await expect(run({})).rejects.toThrow("timeout");

  expect(await run({})).toBe("ok");
});
