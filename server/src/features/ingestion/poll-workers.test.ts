import type { ServerResponse } from "node:http";

import { range } from "es-toolkit";
import { afterEach, expect, it } from "vitest";

import { setUpLoopbackHost } from "../../../test/loopback-host.ts";
import { buildRss, buildRssItem } from "../../../test/test-feeds.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { startWorkers } from "../../jobs/start-workers.ts";
import { systemClock } from "../../lib/clock.ts";
import { items } from "../items/tables.ts";
import { enqueueDuePollsWorker, pollSourceWorker } from "./poll-workers.ts";

const WAIT_OPTIONS = { timeout: 15_000 };

const server = setUpTestServer();
const host = setUpLoopbackHost();
const pollWorkers = [pollSourceWorker, enqueueDuePollsWorker];

afterEach(async () => {
  for (const { job } of pollWorkers) await server.context.jobQueue.offWork(job.name);
});

function serveSource(fields: Parameters<typeof buildSource>[0]) {
  const url = host.serve(`/${fields.id}`, { body: buildRss(buildRssItem()) });
  return buildSource({ url, ...fields });
}

async function runDuePolls(runCount = 1) {
  const attempt = { retryCount: 0, signal: new AbortController().signal };
  for (const _ of range(runCount)) await enqueueDuePollsWorker.handle(server.context, {}, attempt);
  await server.runJobs();
}

it("polls only active sources", async () => {
  await server.setSources([serveSource({ id: "on" }), serveSource({ id: "off", active: false })]);

  await runDuePolls();

  expect(host.requests.map(({ url }) => url.pathname)).toEqual(["/on"]);
});

it("polls a source again only when its interval has passed", async () => {
  await server.setSources([serveSource({ id: "news", pollIntervalSeconds: 300 })]);
  await runDuePolls();

  server.clock.advance({ seconds: 299 });
  await runDuePolls();
  expect(host.requests).toHaveLength(1);

  server.clock.advance({ seconds: 1 });
  await runDuePolls();
  expect(host.requests).toHaveLength(2);
});

it("polls a source once when two servers find it due", async () => {
  await server.setSources([serveSource({ id: "news" })]);

  await runDuePolls(2);

  expect(host.requests).toHaveLength(1);
});

it("polls a source immediately after its definition changes", async () => {
  await server.setSources([serveSource({ id: "news" })]);
  await runDuePolls();

  await server.setSources([serveSource({ id: "news", timeZone: "Europe/Paris" })]);
  await runDuePolls();

  expect(host.requests).toHaveLength(2);
});

it("repeats a poll whose interval is shorter than the one-minute schedule", async () => {
  await server.setSources([serveSource({ id: "news", pollIntervalSeconds: 1 })]);

  await startWorkers({ ...server.context, clock: systemClock }, pollWorkers);

  await expect.poll(() => host.requests.length, WAIT_OPTIONS).toBeGreaterThanOrEqual(3);
});

it("stores a source's entries while many other sources hang", async () => {
  const openResponses: ServerResponse[] = [];
  const url = host.serve("/hanging", (_, response) => void openResponses.push(response));
  const hangingSources = range(40).map((index) => buildSource({ id: `hanging-${index}`, url }));
  await server.setSources([...hangingSources, serveSource({ id: "news" })]);

  await startWorkers(server.context, pollWorkers);

  await expect.poll(() => openResponses.length, WAIT_OPTIONS).toBe(40);
  await expect.poll(() => server.context.db.$count(items), WAIT_OPTIONS).toBe(1);
  for (const response of openResponses) response.destroy();
});
