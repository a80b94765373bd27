import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import {
  addTestMember,
  createTestOrg,
  createTestTeam,
  expireEntitlement,
  getOrg,
  getTier,
  inviteUser,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";
import { alertRules } from "../rules/tables.ts";
import { maintainOrganisationsJob } from "./jobs.ts";
import { releaseMembership } from "./members.ts";
import { organisations } from "./tables.ts";

const server = setUpTestServer();

function setRole(admin: TestUser, member: TestUser, role: string) {
  return admin.api.patch(`/orgs/current/members/${member.id}`).send({ role });
}

function releaseUser({ id }: TestUser) {
  return server.context.db.transaction((tx) => releaseMembership(server.context, tx, id));
}

describe("creating", () => {
  test("the buyer becomes the admin and takes one seat", async () => {
    const { admin } = await createTestOrg(server, { name: "  Example \n Bank " });

    expect(await getOrg(admin)).toMatchObject({
      name: "Example Bank",
      role: "admin",
      isEntitlementInForce: true,
      seats: { total: 5, used: 1, invited: 0, available: 4 },
      members: [{ email: admin.email, role: "admin", isEntitlementHolder: true }],
    });
  });

  test("a Pro user gets the tier limit error", async () => {
    const user = await createTestUser(server, { tier: "pro" });

    const response = await user.api.post("/orgs").send({ name: "Example Bank" });

    expect(response.body).toMatchObject({ code: "tier_limit", featureId: "organisation" });
  });

  test("a member cannot create a second organisation", async () => {
    const { orgId } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    const response = await member.api.post("/orgs").send({ name: "Second" });

    expect(response.body.code).toBe("already_member");
  });

  test("concurrent requests create one organisation", async () => {
    const user = await createTestUser(server, { tier: "enterprise" });

    const responses = await Promise.all(
      ["A", "B"].map((name) => user.api.post("/orgs").send({ name })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
  });
});

test("an admin renames the organisation", async () => {
  const { admin } = await createTestOrg(server);

  const response = await admin.api.patch("/orgs/current").send({ name: "Example Trust" });

  expect(response.body.name).toBe("Example Trust");
});

test("a rename from a stale screen does not replace a newer name", async () => {
  const { admin } = await createTestOrg(server, { name: "Newer" });

  const response = await admin.api
    .patch("/orgs/current")
    .send({ name: "Mine", expected: { name: "Older" } });

  expect(response.body).toMatchObject({ code: "edit_conflict", currentValues: { name: "Newer" } });
});

test("a member sees the members but no invites", async () => {
  const { orgId, admin } = await createTestOrg(server);
  const member = await addTestMember(server, orgId);
  await inviteUser(server, admin, "analyst@example.com");

  expect(await getOrg(member)).toMatchObject({
    members: [{ id: admin.id }, { id: member.id }],
    invites: [],
  });
});

describe("downgrading", () => {
  test("members lose the tier when the entitlement lapses", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    await expireEntitlement(server, admin);

    expect(await getTier(member)).toBe("free");
    expect((await getOrg(member)).isEntitlementInForce).toBe(false);
  });

  test("members lose the tier when the organisation is deleted", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    await admin.api.delete("/orgs/current").expect(204);

    expect(await getTier(member)).toBe("free");
  });

  test("a removed member keeps two enabled rules", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    for (const name of ["A", "B", "C"]) await member.api.post("/rules").send({ name }).expect(201);
    await server.runJobs();

    await admin.api.delete(`/orgs/current/members/${member.id}`).expect(204);
    await server.runJobs();

    expect(await server.context.db.$count(alertRules, eq(alertRules.enabled, true))).toBe(2);
  });
});

describe("leaving", () => {
  test("a member can leave after the entitlement lapses", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    await expireEntitlement(server, admin);

    await member.api.post("/orgs/current/leave").expect(204);

    expect((await member.api.get("/orgs/current")).body.code).toBe("no_organisation");
  });

  test("leaving ends team membership", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    await createTestTeam(admin, [member]);

    await member.api.post("/orgs/current/leave").expect(204);

    expect((await getOrg(admin)).teams).toMatchObject([{ memberIds: [] }]);
  });

  test("the last member's leaving deletes the organisation", async () => {
    const { admin } = await createTestOrg(server);

    await admin.api.post("/orgs/current/leave").expect(204);

    expect(await server.context.db.$count(organisations)).toBe(0);
  });

  test("the last admin cannot leave while other members remain", async () => {
    const { orgId, admin } = await createTestOrg(server);
    await addTestMember(server, orgId);

    expect((await admin.api.post("/orgs/current/leave")).body.code).toBe("last_admin");
  });
});

describe("the plan", () => {
  async function createOrgWithSuccessor() {
    const { orgId, admin: buyer } = await createTestOrg(server);
    return { buyer, successor: await addTestMember(server, orgId, "admin") };
  }

  test.each<[string, (buyer: TestUser, successor: TestUser) => Promise<{ ok: boolean }>]>([
    ["is demoted", (buyer) => setRole(buyer, buyer, "member")],
    ["leaves", (buyer) => buyer.api.post("/orgs/current/leave")],
    ["is removed", (buyer, successor) => successor.api.delete(`/orgs/current/members/${buyer.id}`)],
    [
      "deletes their account",
      (buyer) => buyer.api.post("/me/delete").send({ password: TEST_PASSWORD }),
    ],
  ])("stays with the organisation when its buyer %s", async (_, removeBuyer) => {
    const { buyer, successor } = await createOrgWithSuccessor();

    expect((await removeBuyer(buyer, successor)).ok).toBe(true);

    expect(await getOrg(successor)).toMatchObject({
      isEntitlementInForce: true,
      seats: { total: 5 },
    });
  });

  test("gives no tier to a buyer who has left", async () => {
    const { buyer } = await createOrgWithSuccessor();

    await buyer.api.post("/orgs/current/leave").expect(204);

    expect(await getTier(buyer)).toBe("free");
  });

  test("returns to its buyer when the organisation is deleted", async () => {
    const { buyer, successor } = await createOrgWithSuccessor();

    await successor.api.delete("/orgs/current").expect(204);

    expect([await getTier(buyer), await getTier(successor)]).toEqual(["enterprise", "free"]);
  });

  test("transfers to the admin who deletes the organisation after its buyer has left", async () => {
    const { buyer, successor } = await createOrgWithSuccessor();
    await buyer.api.post("/orgs/current/leave").expect(204);

    await successor.api.delete("/orgs/current").expect(204);

    expect(await getTier(successor)).toBe("enterprise");
  });
});

test("an admin's new entitlement restores a lapsed organisation", async () => {
  const { orgId, admin } = await createTestOrg(server);
  const successor = await addTestMember(server, orgId, "admin");
  await expireEntitlement(server, admin);
  await setTier(server, successor.id, "enterprise");

  await server.context.jobQueue.send(maintainOrganisationsJob.name, {});
  await server.runJobs();

  expect(await getTier(admin)).toBe("enterprise");
});

describe("roles", () => {
  test("an admin promotes a member", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    await setRole(admin, member, "admin").expect(200);

    expect((await getOrg(member)).role).toBe("admin");
  });

  test("two admins who demote themselves concurrently leave one admin", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const otherAdmin = await addTestMember(server, orgId, "admin");
    await expireEntitlement(server, admin);

    const responses = await Promise.all(
      [admin, otherAdmin].map((user) => setRole(user, user, "member")),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});

describe("releaseMembership", () => {
  test("promotes the earliest member when the last admin is removed", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const earlierMember = await addTestMember(server, orgId);
    server.clock.advance({ days: 1 });
    const laterMember = await addTestMember(server, orgId);

    await releaseUser(admin);

    expect((await getOrg(laterMember)).members).toMatchObject([
      { id: earlierMember.id, role: "admin" },
      { id: laterMember.id, role: "member" },
    ]);
  });

  test("mails the member that it promotes", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    await releaseUser(admin);
    await server.runJobs();

    expect(server.smtpSink.messages).toMatchObject([
      { to: { text: member.email }, subject: "You’re now your organisation’s admin" },
    ]);
  });

  test("deletes the invites to the user's address", async () => {
    const { admin } = await createTestOrg(server);
    const invitee = await createTestUser(server);
    await inviteUser(server, admin, invitee.email);

    await releaseUser(invitee);

    expect((await getOrg(admin)).invites).toEqual([]);
  });
});
