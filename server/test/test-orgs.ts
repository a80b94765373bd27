import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { type ChatMocks, startChatMocks } from "../dev/chat-mocks.ts";
import { entitlements } from "../src/features/entitlements/tables.ts";
import { orgMembers } from "../src/features/orgs/tables.ts";
import type { TestServer } from "./test-server.ts";
import { createTestUser, setTier, type TestUser } from "./test-users.ts";

export async function createTestOrg(server: TestServer, { seats = 5, name = "Example Bank" } = {}) {
  const admin = await createTestUser(server);
  await setTier(server, admin.id, "enterprise", seats);
  const response = await admin.api.post("/orgs").send({ name }).expect(201);
  return { orgId: response.body.id as string, admin };
}

/** Adds a new user without an invite. */
export async function addTestMember(
  server: TestServer,
  orgId: string,
  role: "admin" | "member" = "member",
) {
  const user = await createTestUser(server);
  await server.context.db
    .insert(orgMembers)
    .values({ orgId, userId: user.id, role, joinedAt: server.clock.now() });
  return user;
}

export async function createTestTeam(admin: TestUser, members: TestUser[] = [], name = "SOC") {
  const memberIds = members.map((member) => member.id);
  const response = await admin.api
    .post("/orgs/current/teams")
    .send({ name, memberIds })
    .expect(201);
  return {
    teamId: response.body.id as string,
    teamPath: `/orgs/current/teams/${response.body.id}`,
  };
}

export async function getOrg(user: TestUser) {
  const response = await user.api.get("/orgs/current").expect(200);
  return response.body;
}

export async function getTier(user: TestUser) {
  const response = await user.api.get("/me").expect(200);
  return response.body.tier;
}

export async function expireEntitlement({ context }: TestServer, user: TestUser) {
  await context.db
    .update(entitlements)
    .set({ state: "expired" })
    .where(eq(entitlements.userId, user.id));
}

export function getLastMailedCode(server: TestServer) {
  return server.smtpSink.messages.at(-1)!.text!.match(/\w{5}-\w{5}/)![0];
}

export async function inviteUser(server: TestServer, admin: TestUser, email: string) {
  const response = await admin.api.post("/orgs/current/invites").send({ email }).expect(201);
  await server.runJobs();
  return {
    invitePath: `/orgs/current/invites/${response.body.id}`,
    code: getLastMailedCode(server),
  };
}

/** Every stored job, with its data and output, as one string. */
export async function dumpJobs({ context }: TestServer) {
  const { rows } = await context.db.$client.query("select name, data, output from pgboss.job");
  return JSON.stringify(rows);
}

/** Gives a test file Slack and Teams mocks that follow the server's clock, reset before each test. */
export function setUpChatMocks(server: TestServer) {
  const chat = {} as ChatMocks;
  beforeAll(async () => {
    Object.assign(chat, await startChatMocks({ clock: server.clock }));
  });
  beforeEach(() => {
    chat.posts.length = 0;
    chat.scriptedResponses.slack.length = 0;
    chat.scriptedResponses.teams.length = 0;
  });
  afterAll(() => chat.close());
  return chat;
}
