import { eq } from "drizzle-orm";
import { TOTP } from "otpauth";
import { beforeEach, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";
import { users } from "../auth/tables.ts";
import { idempotentRequests } from "./tables.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

function postRule({ api }: TestUser, key: string, fields = {}) {
  return api
    .post("/rules")
    .set("Idempotency-Key", key)
    .send({ name: "OpenSSL", ...fields });
}

async function countRules({ api }: TestUser) {
  return (await api.get("/rules")).body.items.length;
}

test("a repeated write gets the first response", async () => {
  const first = await postRule(user, "key");
  const { status, body } = await postRule(user, "key");
  expect({ status, body }).toEqual({ status: 201, body: first.body });
});

test("concurrent repeats write once", async () => {
  await Promise.all([1, 2, 3, 4].map(() => postRule(user, "key")));
  expect(await countRules(user)).toBe(1);
});

test("the same write with another key runs again", async () => {
  await postRule(user, "first");
  await postRule(user, "second");
  expect(await countRules(user)).toBe(2);
});

test("the same key with another body is another write", async () => {
  await postRule(user, "key");
  expect((await postRule(user, "key", { name: "curl" })).body.name).toBe("curl");
});

test("another user's key returns nothing of theirs", async () => {
  const otherUser = await createTestUser(server);
  await postRule(otherUser, "key");
  expect((await postRule(user, "key")).body.ownerId).toBe(user.id);
});

test("a rejected write runs again", async () => {
  await postRule(user, "key", { severities: ["high"] }).expect(403);
  await setTier(server, user.id, "pro");
  expect((await postRule(user, "key", { severities: ["high"] })).status).toBe(201);
});

test("a repeated deletion succeeds", async () => {
  const { body: rule } = await postRule(user, "create");
  const deleteRule = () => user.api.delete(`/rules/${rule.id}`).set("Idempotency-Key", "delete");
  await deleteRule();
  expect((await deleteRule()).status).toBe(204);
});

test("a repeated sign-up succeeds", async () => {
  const signUp = () =>
    server.api
      .post("/auth/signup")
      .set("Idempotency-Key", "key")
      .send({ email: "new@example.com", password: TEST_PASSWORD, timezone: "UTC" });
  const first = await signUp();
  expect((await signUp()).body.refreshToken).toBe(first.body.refreshToken);
});

test("a repeated two-factor confirmation returns the backup codes", async () => {
  const { secret } = (await user.api.post("/me/totp/setup")).body;
  const code = new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
  const confirmSetup = () =>
    user.api.post("/me/totp/confirm").set("Idempotency-Key", "key").send({ code }).expect(200);
  const first = await confirmSetup();
  expect((await confirmSetup()).body.backupCodes).toEqual(first.body.backupCodes);
});

test("a stored response is encrypted", async () => {
  await postRule(user, "key");
  const [row] = await server.context.db.select().from(idempotentRequests);
  expect(Buffer.from(row.encryptedResponse, "base64").toString()).not.toContain("OpenSSL");
});

test("a write that a crashed server claimed runs after two minutes", async () => {
  await postRule(user, "key");
  await server.context.db
    .update(idempotentRequests)
    .set({ encryptedResponse: null, expiresAt: new Date("2027-01-10T12:02:00Z") });
  await postRule(user, "key").expect(409);
  server.clock.advance({ minutes: 2 });
  expect((await postRule(user, "key")).status).toBe(201);
});

test("stored responses are deleted with their account", async () => {
  await postRule(user, "key");
  await server.context.db.delete(users).where(eq(users.id, user.id));
  expect(await server.context.db.$count(idempotentRequests)).toBe(0);
});
