import createClient from "openapi-fetch";

import { createIdempotencyMiddleware } from "@/lib/api/idempotency-keys";
import type { paths } from "@/lib/api/schema";

const rejectWithNetworkError = () => Promise.reject(new TypeError("Network request failed"));
const respondWith = (status: number, code?: string) => async () =>
  new Response(JSON.stringify({ code }), { status });

/** Responds to the first request with `respondFirst` and the others with 200. */
function createRecordingClient(respondFirst: () => Promise<Response>) {
  const keys: (string | null)[] = [];
  const api = createClient<paths>({
    baseUrl: "http://api.test",
    fetch: (request) => {
      keys.push(request.headers.get("idempotency-key"));
      return keys.length === 1 ? respondFirst() : respondWith(200)();
    },
  });
  api.use(createIdempotencyMiddleware());
  const postRule = (name: string) => api.POST("/rules", { body: { name } }).catch(() => null);
  return { api, keys, postRule };
}

test.each([
  ["a lost response", rejectWithNetworkError],
  ["a proxy's 504", respondWith(504)],
  ["request_in_progress", respondWith(409, "request_in_progress")],
])("a write that is repeated after %s keeps its key", async (_name, respondFirst) => {
  const { keys, postRule } = createRecordingClient(respondFirst);
  await postRule("OpenSSL");
  await postRule("OpenSSL");
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each([
  ["a success", respondWith(200)],
  ["a refusal", respondWith(409, "limit_reached")],
])("the same write after %s gets a new key", async (_name, respondFirst) => {
  const { keys, postRule } = createRecordingClient(respondFirst);
  await postRule("OpenSSL");
  await postRule("OpenSSL");
  expect(keys[1]).not.toBe(keys[0]);
});

test("another write to the resource discards the key", async () => {
  const { api, keys, postRule } = createRecordingClient(rejectWithNetworkError);
  await postRule("OpenSSL");
  await api.DELETE("/rules/{id}", { params: { path: { id: "rule-1" } } });
  await postRule("OpenSSL");
  expect(keys[2]).not.toBe(keys[0]);
});

test("a preview between two attempts keeps the key", async () => {
  const { api, keys, postRule } = createRecordingClient(rejectWithNetworkError);
  await postRule("OpenSSL");
  await api.POST("/rules/preview", { body: {} });
  await postRule("OpenSSL");
  expect(keys).toEqual([keys[0], null, keys[0]]);
});
