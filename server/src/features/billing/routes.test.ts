import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const WEBHOOK_SECRET = "webhook-secret";

const server = setUpTestServer({ environment: { BILLING_WEBHOOK_SECRET: WEBHOOK_SECRET } });

function postEvent(userId: string, fields = {}, token = WEBHOOK_SECRET) {
  return server.api
    .post("/billing/events")
    .auth(token, { type: "bearer" })
    .send({
      eventId: randomUUID(),
      userId,
      storeAccountId: "store-account-1",
      product: "pro_monthly",
      state: "active",
      occurredAt: server.clock.now(),
      expiresAt: "2027-02-10T12:00:00Z",
      ...fields,
    });
}

const getMe = async (user: TestUser) => (await user.api.get("/me")).body;

test.each([
  ["trial", "pro"],
  ["active", "pro"],
  ["grace", "pro"],
  ["expired", "free"],
])("the %s state gives the %s tier", async (state, expectedTier) => {
  const user = await createTestUser(server);

  await postEvent(user.id, { state });

  expect((await getMe(user)).tier).toBe(expectedTier);
});

test("an event with the wrong secret changes nothing", async () => {
  const user = await createTestUser(server);

  const response = await postEvent(user.id, {}, "wrong-secret");

  expect(response.status).toBe(401);
  expect((await getMe(user)).tier).toBe("free");
});

test("an event for an unknown user is a 404", async () => {
  expect((await postEvent(randomUUID())).status).toBe(404);
});

test("a repeated event does not undo a later one with the same time", async () => {
  const user = await createTestUser(server);
  await postEvent(user.id, { eventId: "first" });
  await postEvent(user.id, { state: "expired" });

  const response = await postEvent(user.id, { eventId: "first" });

  expect(response.body.outcome).toBe("duplicate");
  expect((await getMe(user)).tier).toBe("free");
});

test("an older event that arrives late is superseded", async () => {
  const user = await createTestUser(server);
  await postEvent(user.id);

  const response = await postEvent(user.id, {
    state: "expired",
    occurredAt: "2027-01-09T00:00:00Z",
  });

  expect(response.body.outcome).toBe("superseded");
  expect((await getMe(user)).tier).toBe("pro");
});

test("the monthly plan's expiry does not end the yearly plan that replaced it", async () => {
  const user = await createTestUser(server);
  await postEvent(user.id, { product: "pro_yearly" });

  await postEvent(user.id, { product: "pro_monthly", state: "expired" });

  expect((await getMe(user)).entitlement.product).toBe("pro_yearly");
});

test("a renewal without seats keeps the seat count", async () => {
  const user = await createTestUser(server);
  await postEvent(user.id, { product: "enterprise", seats: 25 });

  await postEvent(user.id, { product: "enterprise" });

  expect((await getMe(user)).entitlement.seats).toBe(25);
});

describe("trial", () => {
  test("lasts at most 7 days", async () => {
    const user = await createTestUser(server);

    await postEvent(user.id, { state: "trial" });

    expect((await getMe(user)).trialEndsAt).toBe("2027-01-17T12:00:00.000Z");
  });

  test("is refused to a second user of the same store account", async () => {
    await postEvent((await createTestUser(server)).id, { state: "trial" });
    const secondUser = await createTestUser(server);

    const response = await postEvent(secondUser.id, { state: "trial" });

    expect(response.body.outcome).toBe("trial_refused");
    expect((await getMe(secondUser)).tier).toBe("free");
  });

  test("is refused to the same user after the first one ended", async () => {
    const user = await createTestUser(server);
    await postEvent(user.id, { state: "trial" });
    server.clock.advance({ days: 8 });

    const response = await postEvent(user.id, { state: "trial", product: "pro_yearly" });

    expect(response.body.outcome).toBe("trial_refused");
  });
});
