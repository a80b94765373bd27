import { expect, test } from "vitest";

import { setUpTestServer } from "../../test/test-server.ts";
import { createApp } from "./app.ts";

const server = setUpTestServer();

test("health returns 200 without a token", async () => {
  const response = await server.api.get("/health");

  expect(response.status).toBe(200);
});

test("an unknown path returns problem details", async () => {
  const response = await server.api.get("/unknown");

  expect(response.type).toBe("application/problem+json");
  expect(response.body).toMatchObject({ status: 404, code: "not_found" });
});

test("malformed JSON is a client error", async () => {
  const response = await server.api.post("/auth/signin").type("json").send('{"email":');

  expect(response.body).toMatchObject({ status: 400, code: "malformed_request" });
});

test("a body over the size limit is rejected", async () => {
  const response = await server.api.post("/auth/signin").send({ email: "a".repeat(200_000) });

  expect(response.body).toMatchObject({ status: 413, code: "body_too_large" });
});

test.each([
  ["true", 1],
  ["false", false],
  ["2", 2],
  ["10.0.0.0/8", "10.0.0.0/8"],
])("TRUST_PROXY=%s trusts %s", (TRUST_PROXY, expected) => {
  const app = createApp(
    { ...server.context, config: { ...server.context.config, TRUST_PROXY } },
    [],
  );

  expect(app.get("trust proxy")).toBe(expected);
});
