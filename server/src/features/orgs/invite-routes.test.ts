import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import {
  addTestMember,
  createTestOrg,
  dumpJobs,
  expireEntitlement,
  getLastMailedCode,
  getOrg,
  getTier,
  inviteUser,
} from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";
import { orgInvites } from "./tables.ts";

const server = setUpTestServer();

function sendInvite(admin: TestUser, email = "analyst@example.com") {
  return admin.api.post("/orgs/current/invites").send({ email });
}

function acceptInvite(user: TestUser, code: string) {
  return user.api.post("/orgs/join").send({ code });
}

async function setUpInvite() {
  const { admin } = await createTestOrg(server);
  const invitee = await createTestUser(server);
  return { admin, invitee, ...(await inviteUser(server, admin, invitee.email.toUpperCase())) };
}

describe("accepting", () => {
  test("a Free user joins with the mailed code and gets the Enterprise tier", async () => {
    const { invitee, code } = await setUpInvite();

    const response = await acceptInvite(invitee, code);

    expect(response.body).toMatchObject({ role: "member", seats: { used: 2, invited: 0 } });
    expect(await getTier(invitee)).toBe("enterprise");
  });

  test("the code's case and spacing are ignored", async () => {
    const { invitee, code } = await setUpInvite();

    const response = await acceptInvite(invitee, ` ${code.toLowerCase().replace("-", " ")} `);

    expect(response.status).toBe(200);
  });

  test("the code does not work for another address", async () => {
    const { code } = await setUpInvite();

    expect((await acceptInvite(await createTestUser(server), code)).status).toBe(400);
  });

  test("the code works once", async () => {
    const { invitee, code } = await setUpInvite();
    await acceptInvite(invitee, code).expect(200);
    await invitee.api.post("/orgs/current/leave").expect(204);

    expect((await acceptInvite(invitee, code)).status).toBe(400);
  });

  test("after 7 days the code expires and its seat is free", async () => {
    const { admin, invitee, code } = await setUpInvite();

    server.clock.advance({ days: 7 });

    expect((await acceptInvite(invitee, code)).status).toBe(400);
    expect((await getOrg(admin)).seats.invited).toBe(0);
  });

  test("a revoked code does not work", async () => {
    const { admin, invitee, code, invitePath } = await setUpInvite();

    await admin.api.delete(invitePath).expect(204);

    expect((await acceptInvite(invitee, code)).status).toBe(400);
  });

  test("resending replaces the code", async () => {
    const { admin, invitee, code, invitePath } = await setUpInvite();

    await admin.api.post(`${invitePath}/resend`).expect(200);
    await server.runJobs();

    expect((await acceptInvite(invitee, code)).status).toBe(400);
    expect((await acceptInvite(invitee, getLastMailedCode(server))).status).toBe(200);
  });

  test("a code rejected during a lapse works after renewal", async () => {
    const { admin, invitee, code } = await setUpInvite();
    await expireEntitlement(server, admin);
    await acceptInvite(invitee, code).expect(409);

    await setTier(server, admin.id, "enterprise");

    expect((await acceptInvite(invitee, code)).status).toBe(200);
  });

  test("wrong codes are rate-limited", async () => {
    const { invitee, code } = await setUpInvite();
    await Promise.all(range(10).map(() => acceptInvite(invitee, "AAAAA-AAAAA")));

    expect((await acceptInvite(invitee, code)).status).toBe(429);
  });
});

describe("seats", () => {
  test("concurrent invites reserve the last seat once", async () => {
    const { admin } = await createTestOrg(server, { seats: 2 });

    const responses = await Promise.all(
      range(4).map((index) => sendInvite(admin, `analyst${index}@example.com`)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409, 409, 409]);
  });

  test("concurrent acceptances take the last seat once", async () => {
    const { admin } = await createTestOrg(server);
    const invites = [];
    for (const invitee of await Promise.all(range(4).map(() => createTestUser(server)))) {
      invites.push({ invitee, ...(await inviteUser(server, admin, invitee.email)) });
    }
    await setTier(server, admin.id, "enterprise", 2);

    const responses = await Promise.all(
      invites.map(({ invitee, code }) => acceptInvite(invitee, code)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409, 409, 409]);
  });

  test("the invite that holds the last seat can be resent", async () => {
    const { admin } = await createTestOrg(server, { seats: 2 });
    const { invitePath } = await inviteUser(server, admin, "analyst@example.com");

    expect((await admin.api.post(`${invitePath}/resend`)).status).toBe(200);
  });

  test("a plan with fewer seats than members keeps them and rejects invites", async () => {
    const { orgId, admin } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);

    await setTier(server, admin.id, "enterprise", 1);

    expect((await getOrg(admin)).seats).toEqual({ total: 1, used: 2, invited: 0, available: 0 });
    expect(await getTier(member)).toBe("enterprise");
    expect((await sendInvite(admin)).body.code).toBe("no_seats");
  });
});

describe("sending", () => {
  test("a member's address is rejected", async () => {
    const { admin } = await createTestOrg(server);

    expect((await sendInvite(admin, admin.email)).body.fieldErrors).toHaveProperty("email");
  });

  test("invites to one address are rate-limited", async () => {
    const { admin } = await createTestOrg(server);
    await Promise.all(range(5).map(() => sendInvite(admin).expect(201)));

    expect((await sendInvite(admin)).status).toBe(429);
  });

  test("the code is not stored or logged in plain text", async () => {
    const { code } = await setUpInvite();

    const invites = await server.context.db.select().from(orgInvites);
    const storedText = JSON.stringify([invites, await dumpJobs(server), server.logLines]);

    expect(storedText).toContain("send-invite-mail");
    expect(storedText).not.toMatch(new RegExp(code.replace("-", "-?")));
  });

  test("the admin sees that the mail was rejected", async () => {
    const { admin } = await createTestOrg(server);
    server.smtpSink.failureCode = 550;

    await sendInvite(admin);
    await server.runJobs();

    expect((await getOrg(admin)).invites).toMatchObject([{ mailStatus: "failed" }]);
  });
});
