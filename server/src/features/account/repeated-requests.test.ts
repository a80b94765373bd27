import type { Agent } from "supertest";
import { expect, test } from "vitest";

import { receiveMailedCode } from "../../../test/test-mail.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { enableTwoFactor } from "../../../test/test-two-factor.ts";
import { createTestUser, signIn, TEST_PASSWORD } from "../../../test/test-users.ts";

const server = setUpTestServer();

const NEW_PASSWORD = "another password";
const EMAIL_CHANGE = { email: "new@example.com", password: TEST_PASSWORD };

/** Sends a write, discards its response as if it were lost, and returns that of the retry. */
async function postTwice(api: Agent, path: string, body: object) {
  const postOnce = () => api.post(path).set("Idempotency-Key", "key").send(body);
  await postOnce();
  return postOnce();
}

test("a repeated regeneration returns backup codes that work", async () => {
  const user = await createTestUser(server);
  await enableTwoFactor(server, user);

  const { body } = await postTwice(user.api, "/me/backup-codes", { password: TEST_PASSWORD });

  const { challengeToken } = (await signIn(server, user.email)).body;
  const response = await server.api
    .post("/auth/backup")
    .send({ challengeToken, code: body.backupCodes[0] });
  expect(response.status).toBe(200);
});

test("a repeated reset returns a session that works", async () => {
  const { email } = await createTestUser(server);
  await server.api.post("/auth/reset/request").send({ email });
  const reset = { email, code: await receiveMailedCode(server, email), password: NEW_PASSWORD };

  const { body } = await postTwice(server.api, "/auth/reset/confirm", reset);

  const response = await server.api.get("/me").auth(body.accessToken, { type: "bearer" });
  expect(response.status).toBe(200);
});

test("a repeated password change succeeds", async () => {
  const user = await createTestUser(server);
  const change = { password: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  expect((await postTwice(user.api, "/me/password", change)).status).toBe(204);
});

test("a repeated request for an address change mails one code", async () => {
  await postTwice((await createTestUser(server)).api, "/me/email/change", EMAIL_CHANGE);
  await server.runJobs();

  expect(server.smtpSink.messages).toHaveLength(1);
});

test("a repeated address confirmation returns the new address", async () => {
  const user = await createTestUser(server);
  await user.api.post("/me/email/change").send(EMAIL_CHANGE);
  const code = await receiveMailedCode(server, EMAIL_CHANGE.email);

  const { body } = await postTwice(user.api, "/me/email/confirm", { code });

  expect(body.email).toBe(EMAIL_CHANGE.email);
});
