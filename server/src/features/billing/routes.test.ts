import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createTestRule } from "../../../test/test-alerts.ts";
import { addTestMember, createTestOrg, getOrg, getTier } from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";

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

describe("without an event after `expiresAt`", () => {
  test.each([
    ["active", 47, "pro"],
    ["active", 48, "free"],
    ["trial", 47, "pro"],
    ["grace", 0, "free"],
  ])("the %s state gives, %i hours later, the %s tier", async (state, hours, expectedTier) => {
    const user = await createTestUser(server);
    await postEvent(user.id, { state, expiresAt: "2027-01-11T12:00:00Z" });

    server.clock.advance({ days: 1, hours });

    expect(await getTier(user)).toBe(expectedTier);
  });

  test("a renewal that is 3 seconds late leaves every rule enabled", async () => {
    const user = await createTestUser(server);
    await postEvent(user.id, { expiresAt: "2027-01-11T12:00:00Z" });
    for (const name of ["A", "B", "C"]) await createTestRule(user, { name });

    server.clock.advance({ days: 1, seconds: 3 });
    await server.runJobs();

    expect((await user.api.get("/rules")).body.items[2].enabled).toBe(true);
  });
});

describe("a store account's subscription", () => {
  async function restoreAsSecondUser(fields = {}) {
    const [firstUser, secondUser] = [await createTestUser(server), await createTestUser(server)];
    await postEvent(firstUser.id);
    server.clock.advance({ hours: 1 });
    await postEvent(secondUser.id, fields);
    return { firstUser, getTiers: () => Promise.all([firstUser, secondUser].map(getTier)) };
  }

  test.each(["pro_monthly", "pro_yearly"])(
    "moves to the user who restores it as %s",
    async (product) => {
      const { getTiers } = await restoreAsSecondUser({ product });

      expect(await getTiers()).toEqual(["free", "pro"]);
    },
  );

  test.each(["pro_monthly", "pro_yearly"])(
    "is not moved back by an older %s event",
    async (product) => {
      const { firstUser, getTiers } = await restoreAsSecondUser();

      await postEvent(firstUser.id, { product, occurredAt: "2027-01-10T12:30:00Z" });

      expect(await getTiers()).toEqual(["free", "pro"]);
    },
  );

  test("has one holder after concurrent restores", async () => {
    const users = await Promise.all([1, 2, 3].map(() => createTestUser(server)));

    await Promise.all(users.map(({ id }) => postEvent(id).expect(200)));

    expect((await Promise.all(users.map(getTier))).toSorted()).toEqual(["free", "free", "pro"]);
  });

  test("does not end when the user's other store account expires", async () => {
    const user = await createTestUser(server);
    await postEvent(user.id);

    await postEvent(user.id, { storeAccountId: "store-account-2", state: "expired" });

    expect(await getTier(user)).toBe("pro");
  });
});

describe.each([
  ["leaves", (buyer: TestUser) => buyer.api.post("/orgs/current/leave")],
  [
    "deletes their account",
    (buyer: TestUser) => buyer.api.post("/me/delete").send({ password: TEST_PASSWORD }),
  ],
])("after an organisation's buyer %s", (_, removeBuyer) => {
  const product = "enterprise";

  async function replaceBuyer({ hasStoreAccount }: { hasStoreAccount: boolean }) {
    const { orgId, admin: buyer } = await createTestOrg(server);
    if (hasStoreAccount) await postEvent(buyer.id, { product });
    const successor = await addTestMember(server, orgId, "admin");
    await removeBuyer(buyer).expect(204);
    return { buyer, successor };
  }

  test.each([true, false])(
    "an event for the buyer applies to it (store account known: %s)",
    async (hasStoreAccount) => {
      const { buyer, successor } = await replaceBuyer({ hasStoreAccount });

      await postEvent(buyer.id, { product, seats: 40 }).expect(200);

      expect((await getOrg(successor)).seats.total).toBe(40);
    },
  );

  test("an expiry ends the members' tier", async () => {
    const { buyer, successor } = await replaceBuyer({ hasStoreAccount: true });

    await postEvent(buyer.id, { product, state: "expired" });

    expect(await getTier(successor)).toBe("free");
  });

  test("another user of the store account does not receive the plan", async () => {
    const { successor } = await replaceBuyer({ hasStoreAccount: true });
    const otherUser = await createTestUser(server);

    await postEvent(otherUser.id, { product });

    expect(await Promise.all([successor, otherUser].map(getTier))).toEqual(["enterprise", "free"]);
  });
});

describe("trial", () => {
  test("lasts at most 7 days", async () => {
    const user = await createTestUser(server);

    await postEvent(user.id, { state: "trial" });

    expect((await getMe(user)).trialEndsAt).toBe("2027-01-17T12:00:00.000Z");
  });

  test("moves to the user who restores it, with its original end", async () => {
    const [firstUser, secondUser] = [await createTestUser(server), await createTestUser(server)];
    await postEvent(firstUser.id, { state: "trial" });
    server.clock.advance({ days: 3 });

    await postEvent(secondUser.id, { state: "trial" });

    expect((await getMe(secondUser)).trialEndsAt).toBe("2027-01-17T12:00:00.000Z");
    expect((await getMe(firstUser)).tier).toBe("free");
  });

  test("is denied to a second user of the store account after it ended", async () => {
    await postEvent((await createTestUser(server)).id, { state: "trial" });
    server.clock.advance({ days: 8 });
    const secondUser = await createTestUser(server);

    const response = await postEvent(secondUser.id, { state: "trial" });

    expect(response.body.outcome).toBe("trial_refused");
    expect((await getMe(secondUser)).tier).toBe("free");
  });

  test("is denied to the same user after the first one ended", async () => {
    const user = await createTestUser(server);
    await postEvent(user.id, { state: "trial" });
    server.clock.advance({ days: 8 });

    const response = await postEvent(user.id, { state: "trial", product: "pro_yearly" });

    expect(response.body.outcome).toBe("trial_refused");
  });
});
