import supertest from "supertest";
import { beforeEach, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { sendResetCodeJob } from "../auth/jobs.ts";
import { sources } from "../sources/tables.ts";
import { createMetricsApp } from "./metrics-app.ts";

const server = setUpTestServer();

beforeEach(() => server.context.metrics.registry.resetMetrics());

async function scrapeMetrics() {
  const { text } = await supertest(createMetricsApp(server.context)).get("/metrics").expect(200);
  return text;
}

test("the API's port serves no metrics", async () => {
  await server.api.get("/metrics").expect(404);
});

test("a request is counted under its route's pattern", async () => {
  const user = await createTestUser(server);
  await user.api.get(`/items/${user.id}`).expect(404);

  expect(await scrapeMetrics()).toContain(
    'sevline_request_duration_seconds_count{method="get",route="/items/{id}",status="404"} 1',
  );
});

test("no metric holds a value of a user's request", async () => {
  const user = await createTestUser(server);
  await user.api.get(`/items/${user.id}`).query({ q: user.email });
  await user.api.get(`/unknown/${user.id}`);

  expect(await scrapeMetrics()).not.toMatch(new RegExp(`${user.id}|${user.email}`));
});

test("a source reports the time of its last successful poll", async () => {
  await server.context.db.update(sources).set({ lastSuccessAt: new Date(1_800_000_000_000) });

  expect(await scrapeMetrics()).toContain(
    'sevline_source_last_success_timestamp_seconds{source="nvd"} 1800000000',
  );
});

test("a failing source is reported as delayed", async () => {
  await server.context.db.update(sources).set({ consecutiveFailureCount: 1 });

  expect(await scrapeMetrics()).toContain('sevline_source_delayed{source="nvd"} 1');
});

test("a queue's depth counts its due jobs and not the delayed ones", async () => {
  await server.context.jobQueue.send(sendResetCodeJob.name, {});
  await server.context.jobQueue.send(sendResetCodeJob.name, {}, { startAfter: 3600 });

  expect(await scrapeMetrics()).toContain('sevline_queue_depth{queue="send-reset-code"} 1');
});
