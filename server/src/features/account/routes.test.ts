import { expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

test.each([
  ["free", 2, 30],
  ["pro", 10, 90],
  ["enterprise", 10, 90],
] as const)(
  "a %s user gets %i rules and %i days of search",
  async (tier, maxRules, searchWindowDays) => {
    const user = await createTestUser(server, { tier });

    const response = await user.api.get("/me");

    expect(response.body).toMatchObject({ tier, limits: { maxRules, searchWindowDays } });
  },
);

test("another user's entitlement does not change the tier", async () => {
  await createTestUser(server, { tier: "enterprise" });
  const user = await createTestUser(server);

  const response = await user.api.get("/me");

  expect(response.body.tier).toBe("free");
});

test("an entitlement stops applying at its expiry, without an event", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  server.clock.advance({ years: 2 });

  const response = await user.api.get("/me");

  expect(response.body).toMatchObject({ tier: "free", entitlement: null });
});

test("the password hash is not in the response", async () => {
  const user = await createTestUser(server);

  const response = await user.api.get("/me");

  expect(response.text).not.toContain("argon2");
});

test("changing the time zone leaves the push setting unchanged", async () => {
  const user = await createTestUser(server);

  const response = await user.api.patch("/me").send({ timezone: "Asia/Kolkata" });

  expect(response.body).toMatchObject({ timezone: "Asia/Kolkata", pushEnabled: true });
});

test("a time zone that the caller has not seen is not overwritten", async () => {
  const user = await createTestUser(server, { timezone: "Asia/Tokyo" });

  const response = await user.api
    .patch("/me")
    .send({ timezone: "Europe/Paris", expected: { timezone: "UTC" } });

  expect(response.body).toMatchObject({
    code: "edit_conflict",
    currentValues: { timezone: "Asia/Tokyo" },
  });
});
