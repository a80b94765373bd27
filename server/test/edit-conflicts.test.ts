import { beforeEach, describe, expect, test } from "vitest";

import { createTestRule } from "./test-alerts.ts";
import { insertItem } from "./test-items.ts";
import { addTestMember, createTestOrg } from "./test-orgs.ts";
import { setUpTestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const server = setUpTestServer();

describe("a rule whose keywords another device has changed", () => {
  let patchRule: (body: object) => ReturnType<TestUser["api"]["patch"]>;

  beforeEach(async () => {
    const user = await createTestUser(server);
    const rule = await createTestRule(user, { name: "Old", keywords: ["openssl"] });
    patchRule = (body) => user.api.patch(`/rules/${rule.id}`).send(body);
    await patchRule({ keywords: ["curl"], expected: { keywords: ["openssl"] } }).expect(200);
  });

  test("a rename keeps them", async () => {
    const { body } = await patchRule({ name: "New", expected: { name: "Old" } });
    expect(body).toMatchObject({ name: "New", keywords: ["curl"] });
  });

  test("a change of keywords is rejected with them", async () => {
    const { body } = await patchRule({ keywords: ["nginx"], expected: { keywords: ["openssl"] } });
    expect(body).toMatchObject({ code: "edit_conflict", currentValues: { keywords: ["curl"] } });
  });
});

describe("an item that a colleague has acknowledged", () => {
  const COLLEAGUE_DECISION = { resolution: "remediated", note: "Patched" };
  let admin: TestUser;
  let colleague: TestUser;
  let itemId: string;
  let path: string;

  beforeEach(async () => {
    const org = await createTestOrg(server);
    admin = org.admin;
    colleague = await addTestMember(server, org.orgId);
    itemId = (await insertItem(server)).id;
    path = `/compliance/items/${itemId}/acknowledgement`;
    await colleague.api.put(path).send(COLLEAGUE_DECISION).expect(200);
  });

  const getNote = async () => (await admin.api.get(path)).body.acknowledgement?.note;

  function acknowledgeInBulk(user: TestUser) {
    const replacesAt = server.clock.now();
    return user.api
      .post("/compliance/acknowledgements")
      .send({ itemIds: [itemId], resolution: "reviewed", note: "Corrected", replacesAt });
  }

  test.each([null, { resolution: "reviewed", note: "" }])(
    "a save from a screen that showed %j is rejected with their decision",
    async (decision) => {
      const { body } = await admin.api
        .put(path)
        .send({ resolution: "reviewed", note: "Mine", expected: { decision } });
      expect(body.currentValues).toEqual({ decision: COLLEAGUE_DECISION });
    },
  );

  test("a save from a screen that showed their decision replaces it", async () => {
    const expected = { decision: COLLEAGUE_DECISION };
    await admin.api.put(path).send({ resolution: "reviewed", note: "Mine", expected });
    expect(await getNote()).toBe("Mine");
  });

  test("Reopen from a stale screen keeps their note", async () => {
    await admin.api.delete(path).query({ expectedAt: "2027-01-01T00:00:00Z" }).expect(409);
    expect(await getNote()).toBe("Patched");
  });

  test("Reopen from a current screen reopens it", async () => {
    await admin.api.delete(path).query({ expectedAt: server.clock.now().toISOString() });
    expect(await getNote()).toBeUndefined();
  });

  test("their own corrected bulk request replaces their note", async () => {
    await acknowledgeInBulk(colleague);
    expect(await getNote()).toBe("Corrected");
  });

  test("another member's bulk request keeps their note", async () => {
    await acknowledgeInBulk(admin);
    expect(await getNote()).toBe("Patched");
  });
});
