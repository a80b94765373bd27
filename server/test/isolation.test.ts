import { beforeEach, describe, expect, test } from "vitest";

import { insertItem, storeTestEntries } from "./test-items.ts";
import {
  addTestMember,
  createTestOrg,
  createTestTeam,
  getOrg,
  inviteUser,
  setUpChatMocks,
} from "./test-orgs.ts";
import { saveProductCve } from "./test-products.ts";
import { setUpTestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);
let owner: TestUser;
let ownerOrgId: string;
let otherOrgAdmin: TestUser;

beforeEach(async () => {
  ({ admin: owner, orgId: ownerOrgId } = await createTestOrg(server));
  ({ admin: otherOrgAdmin } = await createTestOrg(server, { name: "Other Bank" }));
});

async function listItems(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body.items;
}

describe.each(["another organisation's admin", "an admin colleague"])("%s", (relation) => {
  let otherUser: TestUser;

  beforeEach(async () => {
    otherUser =
      relation === "an admin colleague"
        ? await addTestMember(server, ownerOrgId, "admin")
        : otherOrgAdmin;
  });

  test("cannot read or change a rule", async () => {
    const { body: rule } = await owner.api.post("/rules").send({ name: "Edge" }).expect(201);
    const path = `/rules/${rule.id}`;

    await otherUser.api.get(path).expect(404);
    await otherUser.api.patch(path).send({ name: "Changed" }).expect(404);
    await otherUser.api.put(path).send({ name: "Changed" }).expect(404);
    await otherUser.api.delete(path).expect(404);

    expect(await listItems(otherUser, "/rules")).toEqual([]);
    expect(await listItems(owner, "/rules")).toEqual([rule]);
  });

  test("cannot read or change an alert", async () => {
    await owner.api.post("/rules").send({ name: "Everything" }).expect(201);
    server.clock.advance({ minutes: 1 });
    await storeTestEntries(server, [{}]);
    await server.runJobs();
    const [alert] = await listItems(owner, "/alerts");

    await otherUser.api.patch(`/alerts/${alert.id}`).send({ read: true }).expect(404);
    await otherUser.api.get(`/alerts/${alert.id}/earlier`).expect(404);
    await otherUser.api.delete(`/alerts/${alert.id}`).expect(404);
    await otherUser.api.post("/alerts/read-all").expect(204);

    expect(await listItems(otherUser, "/alerts")).toEqual([]);
    expect(await listItems(owner, "/alerts")).toMatchObject([{ read: false }]);
  });

  test("cannot read or remove a bookmark", async () => {
    const path = `/me/bookmarks/items/${(await insertItem(server)).id}`;
    await owner.api.put(path).expect(204);

    await otherUser.api.delete(path).expect(204);

    expect(await listItems(otherUser, "/me/bookmarks")).toEqual([]);
    expect(await listItems(owner, "/me/bookmarks")).toHaveLength(1);
  });

  test("cannot read or change a saved search", async () => {
    const { body: search } = await owner.api.post("/searches").send({ name: "VPN" }).expect(201);
    const path = `/searches/${search.id}`;

    await otherUser.api.get(path).expect(404);
    await otherUser.api.patch(path).send({ name: "Changed" }).expect(404);
    await otherUser.api.post(`${path}/run`).expect(404);
    await otherUser.api.delete(path).expect(404);

    expect(await listItems(otherUser, "/searches")).toEqual([]);
    expect(await listItems(owner, "/searches")).toEqual([search]);
  });
});

describe("another organisation's admin", () => {
  test("cannot read or change a team or its webhooks", async () => {
    const { teamPath } = await createTestTeam(owner);
    const webhookPath = `${teamPath}/webhooks/slack`;
    const url = chat.getWebhookUrl("slack");
    const { body: team } = await owner.api.put(webhookPath).send({ url }).expect(200);

    await otherOrgAdmin.api.patch(teamPath).send({ name: "Changed" }).expect(404);
    await otherOrgAdmin.api.get(`${teamPath}/failed-deliveries`).expect(404);
    await otherOrgAdmin.api.put(webhookPath).send({ url }).expect(404);
    await otherOrgAdmin.api.post(`${webhookPath}/test`).expect(404);
    await otherOrgAdmin.api.post(`${webhookPath}/missed-posts`).expect(404);
    await otherOrgAdmin.api.delete(`${webhookPath}/missed-posts`).expect(404);
    await otherOrgAdmin.api.delete(webhookPath).expect(404);
    await otherOrgAdmin.api.delete(teamPath).expect(404);

    expect((await getOrg(otherOrgAdmin)).teams).toEqual([]);
    expect((await getOrg(owner)).teams).toEqual([team]);
  });

  test("cannot read or change a team's rule", async () => {
    const { teamId } = await createTestTeam(owner);
    const { body: rule } = await owner.api.post("/rules").send({ name: "Edge", orgTeamId: teamId });

    await otherOrgAdmin.api.get(`/rules/${rule.id}`).expect(404);
    await otherOrgAdmin.api.patch(`/rules/${rule.id}`).send({ name: "Changed" }).expect(404);
    await otherOrgAdmin.api.delete(`/rules/${rule.id}`).expect(404);
  });

  test("cannot route a rule to a team", async () => {
    const { teamId } = await createTestTeam(owner);

    const response = await otherOrgAdmin.api
      .post("/rules")
      .send({ name: "Edge", orgTeamId: teamId });

    expect(response.status).toBe(404);
  });

  test("cannot put a member in a team of their own", async () => {
    const response = await otherOrgAdmin.api
      .post("/orgs/current/teams")
      .send({ name: "SOC", memberIds: [owner.id] });

    expect(response.body.fieldErrors).toHaveProperty("memberIds");
  });

  test("cannot change members or invites", async () => {
    const memberPath = `/orgs/current/members/${(await addTestMember(server, ownerOrgId)).id}`;
    const { invitePath } = await inviteUser(server, owner, "analyst@example.com");
    const expected = await getOrg(owner);

    await otherOrgAdmin.api.patch(memberPath).send({ role: "admin" }).expect(404);
    await otherOrgAdmin.api.delete(memberPath).expect(404);
    await otherOrgAdmin.api.post(`${invitePath}/resend`).expect(404);
    await otherOrgAdmin.api.delete(invitePath).expect(404);

    expect(await getOrg(owner)).toEqual(expected);
  });
});

describe("another organisation's acknowledgement", () => {
  let path: string;

  beforeEach(async () => {
    const item = await insertItem(server, {
      frameworks: ["gdpr"],
      frameworkMatches: [{ id: "gdpr", matchType: "direct", evidence: "GDPR", control: null }],
    });
    path = `/compliance/items/${item.id}/acknowledgement`;
    await owner.api.put(path).send({ resolution: "risk_accepted", note: "Internal" }).expect(200);
  });

  test("is in no count, list or export", async () => {
    expect((await otherOrgAdmin.api.get(path)).body).toEqual({ acknowledgement: null });
    expect((await otherOrgAdmin.api.get("/compliance/dashboard")).body.totals.open).toBe(1);
    expect(await listItems(otherOrgAdmin, "/compliance/items")).toMatchObject([
      { acknowledgement: null },
    ]);
    expect((await otherOrgAdmin.api.get("/compliance/export").expect(200)).text).not.toContain(
      "Internal",
    );
  });

  test("cannot be replaced or reopened", async () => {
    await otherOrgAdmin.api.put(path).send({ resolution: "reviewed" }).expect(200);
    await otherOrgAdmin.api.delete(path).expect(204);

    expect((await owner.api.get(path)).body.acknowledgement.note).toBe("Internal");
  });
});

test("a member cannot route a rule to their team", async () => {
  const member = await addTestMember(server, ownerOrgId);
  const { teamId } = await createTestTeam(owner, [member]);

  const response = await member.api.post("/rules").send({ name: "Edge", orgTeamId: teamId });

  expect(response.body.code).toBe("admin_only");
});

describe.each(["a user's", "an organisation's"])("%s followed product", (listOwner) => {
  const path = "/me/products/fortios";
  let follower: TestUser;

  beforeEach(async () => {
    follower = listOwner === "a user's" ? await createTestUser(server) : owner;
    await saveProductCve(server);
    await follower.api.put(path).send({ version: "7.4.2" }).expect(200);
  });

  test("is hidden from a user of another organisation", async () => {
    expect(await listItems(otherOrgAdmin, "/me/products")).toEqual([]);
    expect(await listItems(otherOrgAdmin, "/cves/CVE-2027-0001/followed-products")).toEqual([]);
    expect((await otherOrgAdmin.api.get("/products/fortios")).body.follow).toBeNull();
  });

  test("cannot be changed or removed by a user of another organisation", async () => {
    await otherOrgAdmin.api.put(path).send({ version: "1.0" }).expect(200);
    await otherOrgAdmin.api.delete(path).expect(204);

    expect(await listItems(follower, "/me/products")).toMatchObject([{ version: "7.4.2" }]);
  });
});
