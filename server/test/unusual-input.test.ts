import { beforeEach, expect, test } from "vitest";

import { encodeCursor } from "../src/http/pagination.ts";
import { insertItem } from "./test-items.ts";
import { setUpTestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const UNSTORABLE_TIMES = ["0000-01-01T00:00:00Z", "0001-01-01T00:00:00+02:00"];
const BILLING_SECRET = "billing-secret-billing-secret-billing";

const server = setUpTestServer({ environment: { BILLING_WEBHOOK_SECRET: BILLING_SECRET } });
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

test.each(["/items", "/items/search", "/alerts"])("%s rejects a cursor in year 0", async (path) => {
  const cursor = encodeCursor(["0000-01-01T00:00:00.000Z", user.id]);
  expect((await user.api.get(path).query({ cursor })).status).toBe(400);
});

test.each(UNSTORABLE_TIMES)("a billing event that expires at %s is rejected", async (expiresAt) => {
  const { body } = await server.api
    .post("/billing/events")
    .auth(BILLING_SECRET, { type: "bearer" })
    .send({
      eventId: "event",
      userId: user.id,
      storeAccountId: "store",
      product: "pro_monthly",
      state: "active",
      expiresAt,
      occurredAt: server.clock.now(),
    });
  expect(body.fieldErrors).toEqual({ expiresAt: "Use a date between the years 1 and 9999." });
});

test.each(["from=0000-01-01", "to=0000-01-01", "to=9999-12-31", "from=9999-12-31"])(
  "a search with %s causes no server error",
  async (query) => {
    expect((await user.api.get(`/items/search?${query}`)).status).toBeLessThan(500);
  },
);

test.each(["CVE-2027–90001", "cve‑2027‑90001", " CVE−2027—90001 "])(
  "the id %j opens its CVE",
  async (id) => {
    await insertItem(server, { cveIds: ["CVE-2027-90001"] });
    const { body } = await user.api.get(`/cves/${encodeURIComponent(id)}`);
    expect(body.id).toBe("CVE-2027-90001");
  },
);
