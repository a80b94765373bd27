import { like } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { getClientNetwork } from "./address-limit.ts";
import { rateLimits } from "./tables.ts";

test.each([
  ["2001:db8:0:1::1", "2001:0DB8:0000:0001:ffff:ffff:ffff:ffff"],
  ["::ffff:192.0.2.1", "192.0.2.1"],
])("%s and %s share a limit", (first, second) => {
  expect(getClientNetwork(first)).toBe(getClientNetwork(second));
});

test.each([
  ["2001:db8:0:1::1", "2001:db8:0:2::1"],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2"],
  ["unknown", "192.0.2.1"],
])("%s and %s have separate limits", (first, second) => {
  expect(getClientNetwork(first)).not.toBe(getClientNetwork(second));
});

describe("behind a proxy, with TRUST_PROXY unset", () => {
  const server = setUpTestServer();

  function signInFrom(forwardedFor) {
    const credentials = { email: "reader@example.com", password: "an unknown password" };
    return server.api.post("/auth/signin").set("X-Forwarded-For", forwardedFor).send(credentials);
  }

  async function exhaustLimit(limitName, points, forwardedFor) {
    await signInFrom(forwardedFor);
    const isLimit = like(rateLimits.key, `${limitName}:%`);
    await server.context.db.update(rateLimits).set({ points }).where(isLimit);
  }

  test("a client at its limit does not lock out another", async () => {
    await exhaustLimit("address", 300, "192.0.2.1");

    await signInFrom("192.0.2.2").expect(401);
  });

  test("a client cannot avoid its limit by sending a header of its own", async () => {
    await exhaustLimit("address", 300, "192.0.2.1");

    await signInFrom("198.51.100.7, 192.0.2.1").expect(429);
  });

  test("forged addresses are limited by the total of their sender", async () => {
    await exhaustLimit("proxy", 6000, "192.0.2.1");

    await signInFrom("192.0.2.2").expect(429);
  });
});
