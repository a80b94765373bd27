import { expect, test } from "vitest";

import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

test("health answers 200 without a token", async () => {
  const response = await server.api.get("/health");

  expect(response.status).toBe(200);
});

test("an unknown address answers with problem details", async () => {
  const response = await server.api.get("/unknown");

  expect(response.type).toBe("application/problem+json");
  expect(response.body).toMatchObject({ status: 404, code: "not_found" });
});

test("malformed JSON is a client error", async () => {
  const response = await server.api.post("/auth/signin").type("json").send('{"email":');

  expect(response.body).toMatchObject({ status: 400, code: "malformed_request" });
});

test("a body over the size limit is refused", async () => {
  const response = await server.api.post("/auth/signin").send({ email: "a".repeat(200_000) });

  expect(response.body).toMatchObject({ status: 413, code: "body_too_large" });
});
