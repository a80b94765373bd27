import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { setUpTestServer } from "./test-server.ts";
import { createTestUser } from "./test-users.ts";

const server = setUpTestServer();

test.each([
  ["get", "/items/search"],
  ["get", "/items/export"],
  ["get", "/searches"],
  ["post", "/rules/preview"],
  ["get", "/frameworks"],
  ["get", "/compliance/dashboard"],
  ["get", "/compliance/items"],
  ["get", "/compliance/export"],
] as const)("a flood of %s %s is rejected for its sender only", async (method, path) => {
  const user = await createTestUser(server, { tier: "enterprise" });
  const otherUser = await createTestUser(server, { tier: "enterprise" });

  const responses = await Promise.all(range(301).map(() => user.api[method](path)));

  expect(countBy(responses, (response) => response.status)).toHaveProperty("429");
  expect((await otherUser.api[method](path)).status).not.toBe(429);
});

test("aborted requests neither fill the user's queue nor are logged as server errors", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  const lock = await server.context.db.$client.connect();
  await lock.query("begin; lock table items");
  for (let count = 0; count < 10; count += 1) {
    await expect(user.api.post("/rules/preview").timeout(100)).rejects.toThrow("Timeout");
  }

  await lock.query("rollback");
  lock.release();

  await user.api.post("/rules/preview").expect(200);
  expect(server.logLines.filter((line) => line.includes("Request failed"))).toEqual([]);
});

test("a 429 explains the limit and has a retry time", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  for (let count = 0; count < 20; count += 1) await user.api.get("/items/export").expect(200);

  const response = await user.api.get("/items/export").expect(429);

  expect(response.body.detail).toBe(
    "Too many exports in a short time. Wait a moment, then try again.",
  );
  expect(response.headers).toHaveProperty("retry-after");
});
