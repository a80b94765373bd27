import { setImmediate } from "node:timers/promises";

import { expect, test } from "vitest";

import { createTestClock } from "../../test/test-clock.ts";
import { defineUsageLimit } from "./usage-limit.ts";

function createRequestSender(overrides = {}) {
  const usageLimit = defineUsageLimit({
    pluralName: "searches",
    maxPerUserPerMinute: 100,
    perUser: { maxRunning: 1, maxWaiting: 1 },
    perProcess: { maxRunning: 2, maxWaiting: 1 },
    ...overrides,
  });
  const clock = createTestClock();

  /** The request's task runs until `finish` is called. */
  return async function sendRequest(userId: string) {
    const controller = new AbortController();
    const request = { state: "waiting", finish: () => {}, abort: () => controller.abort() };
    usageLimit({ userId, clock, signal: controller.signal }, () => {
      request.state = "running";
      return new Promise((resolve) => (request.finish = resolve));
    }).catch((error) => (request.state = error.status === 429 ? "refused" : "skipped"));
    await setImmediate();
    return request;
  };
}

async function listStates(userIds: string[], overrides = {}) {
  const sendRequest = createRequestSender(overrides);
  const states = [];
  for (const userId of userIds) states.push((await sendRequest(userId)).state);
  return states;
}

test("one user's requests run, then wait, then are rejected, while another user's run", async () => {
  expect(await listStates(["a", "a", "a", "b"])).toEqual([
    "running",
    "waiting",
    "refused",
    "running",
  ]);
});

test("the requests of many users share the limit of the process", async () => {
  expect(await listStates(["a", "b", "c", "d"])).toEqual([
    "running",
    "running",
    "waiting",
    "refused",
  ]);
});

test("a request above the user's rate limit is rejected", async () => {
  const states = await listStates(["a", "a", "b"], { maxPerUserPerMinute: 1 });

  expect(states).toEqual(["running", "refused", "running"]);
});

test("aborted requests free their queue slots, and never run", async () => {
  const sendRequest = createRequestSender();
  const first = await sendRequest("a");
  const aborted = await sendRequest("a");
  aborted.abort();
  const latest = await sendRequest("a");

  first.finish();
  await setImmediate();

  expect([aborted.state, latest.state]).toEqual(["skipped", "running"]);
});

test("aborting a running request does not free its slot", async () => {
  const sendRequest = createRequestSender();

  (await sendRequest("a")).abort();

  expect((await sendRequest("a")).state).toBe("waiting");
});
