import { beforeEach, describe, expect, it } from "vitest";

import { addTestMember, createTestOrg, expireEntitlement } from "../../../test/test-orgs.ts";
import {
  CURATED_IDS,
  followProducts,
  getFollowList,
  listFollowedIds,
  saveProductCve,
} from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";
import { orgMembers } from "../orgs/tables.ts";

const server = setUpTestServer();
const PATH = "/me/products/fortios";

describe("a user's list", () => {
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser(server);
  });

  it("has each followed product with its version and CVE count", async () => {
    await saveProductCve(server);
    await saveProductCve(server, { id: "CVE-2020-0001", publishedAt: "2020-01-01T00:00:00.000Z" });

    await user.api.put(PATH).send({ version: " 7.4.2\u200b " }).expect(200);

    expect(await getFollowList(user)).toMatchObject({
      items: [{ id: "fortios", name: "FortiOS", version: "7.4.2", cveCount: 2 }],
      limit: 10,
      isShared: false,
    });
  });

  it.each([
    [{}, "7.4.2"],
    [{ version: "7.4.3" }, "7.4.3"],
    [{ version: null }, null],
    [{ version: " " }, null],
  ])("after a second PUT of %j has the version %s", async (body, version) => {
    await user.api.put(PATH).send({ version: "7.4.2" }).expect(200);
    await user.api.put(PATH).send(body).expect(200);

    expect((await getFollowList(user)).items).toMatchObject([{ version }]);
  });

  it("rejects a version edit that would overwrite an unseen one", async () => {
    await user.api.put(PATH).send({ version: "7.4.3" }).expect(200);

    const edit = { version: "7.4.2", expected: { version: null } };
    const { body } = await user.api.put(PATH).send(edit).expect(409);

    expect(body).toMatchObject({ code: "edit_conflict", currentValues: { version: "7.4.3" } });
  });

  it("does not undo a removal with a version edit", async () => {
    const edit = { version: "7.4.2", expected: { version: "7.4.1" } };
    await user.api.put(PATH).send(edit).expect(404);

    expect(await listFollowedIds(user)).toEqual([]);
  });

  it("removes a product on DELETE, which can be repeated", async () => {
    await followProducts(user, ["fortios", "jenkins"]).expect(200);

    await user.api.delete(PATH).expect(204);
    await user.api.delete(PATH).expect(204);

    expect(await listFollowedIds(user)).toEqual(["jenkins"]);
  });

  it("accepts an uncurated product that a CVE names", async () => {
    const cve = await saveProductCve(server, { vendor: "Exämple", product: "网关" });
    const path = `/me/products/${encodeURIComponent(cve.products[0]!.id)}`;

    const { body } = await user.api.put(path).expect(200);

    expect(body).toMatchObject({ name: "网关", isCurated: false });
  });

  it("rejects an unknown product", async () => {
    await user.api.put("/me/products/nobody.nothing").expect(404);
    await followProducts(user, ["fortios", "nobody.nothing"]).expect(400);

    expect(await listFollowedIds(user)).toEqual([]);
  });

  it("keeps a stored version when many are followed in one request", async () => {
    await user.api.put(PATH).send({ version: "7.4.2" }).expect(200);
    const products = [
      { id: "fortios", version: null },
      { id: "jenkins", version: "2.4" },
    ];

    const { body } = await user.api.post("/me/products").send({ products }).expect(200);

    expect(body.items).toMatchObject([{ version: "7.4.2" }, { version: "2.4" }]);
  });

  it("does not block the account's deletion", async () => {
    await followProducts(user, ["fortios"]).expect(200);

    await user.api.post("/me/delete").send({ password: TEST_PASSWORD }).expect(204);
  });

  it("records that the picker was shown", async () => {
    expect((await user.api.get("/me")).body.hasSeenProductPicker).toBe(false);

    await user.api.patch("/me").send({ hasSeenProductPicker: true }).expect(200);

    expect((await user.api.get("/me")).body.hasSeenProductPicker).toBe(true);
  });
});

describe("limits", () => {
  it("offers Free an upgrade for an 11th product, and follows none of that request", async () => {
    const user = await createTestUser(server);

    const { body } = await followProducts(user, CURATED_IDS.slice(0, 11)).expect(403);

    expect(body).toMatchObject({ code: "tier_limit", featureId: "more_products" });
    expect(await listFollowedIds(user)).toEqual([]);
  });

  it("limits Pro to 200 products", async () => {
    const user = await createTestUser(server, { tier: "pro" });
    await followProducts(user, CURATED_IDS.slice(0, 200)).expect(200);

    const { body } = await user.api.put(`/me/products/${CURATED_IDS[200]}`).expect(409);

    expect(body.code).toBe("limit_reached");
  });

  it("are enforced for concurrent requests", async () => {
    const user = await createTestUser(server);

    await Promise.all(CURATED_IDS.slice(0, 16).map((id) => user.api.put(`/me/products/${id}`)));

    expect(await listFollowedIds(user)).toHaveLength(10);
  });

  it("are enforced for concurrent requests of different members", async () => {
    const { admin, orgId } = await createTestOrg(server);
    const members = [admin, await addTestMember(server, orgId), await addTestMember(server, orgId)];
    await expireEntitlement(server, admin);

    await Promise.all(
      members.map((member, index) =>
        followProducts(member, CURATED_IDS.slice(index * 6, index * 6 + 6)),
      ),
    );

    expect(await listFollowedIds(admin)).toHaveLength(6);
  });

  describe("after a downgrade", () => {
    let user: TestUser;

    beforeEach(async () => {
      user = await createTestUser(server, { tier: "pro" });
      await followProducts(user, CURATED_IDS.slice(0, 12)).expect(200);
      await setTier(server, user.id, "free");
    });

    it("keeps the list and marks all but the oldest 10", async () => {
      const { items } = await getFollowList(user);

      const beyondLimitIds = items.filter((item) => item.isBeyondLimit).map(({ id }) => id);
      expect(beyondLimitIds).toEqual(CURATED_IDS.slice(10, 12));
    });

    it("still edits a version", async () => {
      await user.api.put(`/me/products/${CURATED_IDS[0]}`).send({ version: "1.0" }).expect(200);
    });
  });
});

describe("an organisation's list", () => {
  let admin: TestUser;
  let orgId: string;
  let member: TestUser;

  beforeEach(async () => {
    ({ admin, orgId } = await createTestOrg(server));
    await followProducts(admin, ["jenkins"]).expect(200);
    member = await createTestUser(server);
    await member.api.put(PATH).send({ version: "7.4.2" }).expect(200);
    await server.context.db
      .insert(orgMembers)
      .values({ orgId, userId: member.id, role: "member", joinedAt: server.clock.now() });
  });

  it("replaces a member's own, with an offer to copy that", async () => {
    expect(await getFollowList(member)).toMatchObject({
      items: [{ id: "jenkins" }],
      limit: 1000,
      isShared: true,
      copyableCount: 1,
    });
  });

  it("gains a member's products and versions when they copy them", async () => {
    const { body } = await member.api.post("/me/products/copy").expect(200);

    expect(body.copyableCount).toBe(0);
    expect((await getFollowList(admin)).items).toMatchObject([
      { id: "jenkins" },
      { id: "fortios", version: "7.4.2" },
    ]);
  });

  it("is replaced by a member's personal list when they leave", async () => {
    await member.api.post("/orgs/current/leave").expect(204);

    expect(await listFollowedIds(member)).toEqual(["fortios"]);
  });

  it("lets a member remove only what they added", async () => {
    await followProducts(member, ["openssl"]).expect(200);

    await member.api.delete("/me/products/jenkins").expect(403);
    await member.api.delete("/me/products/openssl").expect(204);

    expect((await getFollowList(member)).items).toMatchObject([
      { id: "jenkins", canRemove: false },
    ]);
  });

  it("lets an admin remove what a member added", async () => {
    await followProducts(member, ["openssl"]).expect(200);

    await admin.api.delete("/me/products/openssl").expect(204);

    expect(await listFollowedIds(member)).toEqual(["jenkins"]);
  });

  it("keeps what a deleted account added", async () => {
    await followProducts(member, ["openssl"]).expect(200);

    await member.api.post("/me/delete").send({ password: TEST_PASSWORD }).expect(204);

    expect(await listFollowedIds(admin)).toEqual(["jenkins", "openssl"]);
  });
});
