import { beforeEach, expect, test } from "vitest";

import { createTestOrg, createTestTeam, setUpChatMocks } from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { enableTwoFactor } from "../../../test/test-two-factor.ts";
import { createTestUser, signIn } from "../../../test/test-users.ts";
import { deriveKeys } from "../../lib/secrets.ts";
import { loadKeys } from "./load-keys.ts";
import { storedKeys } from "./tables.ts";

const server = setUpTestServer();
const chat = setUpChatMocks(server);
const OLD_SECRET = "old-secret-old-secret-old-secret";
const NEW_SECRET = "new-secret-new-secret-new-secret";

async function restartWith(APP_SECRET, PREVIOUS_APP_SECRET = undefined) {
  server.context.keys = await loadKeys(server.context.db, { APP_SECRET, PREVIOUS_APP_SECRET });
}

async function completeRotation() {
  await restartWith(NEW_SECRET, OLD_SECRET);
  await restartWith(NEW_SECRET);
}

async function submitSecondFactor(user, path, code) {
  const { challengeToken } = (await signIn(server, user.email)).body;
  return server.api.post(path).send({ challengeToken, code });
}

beforeEach(() => restartWith(OLD_SECRET));

test("an authenticator's code works after a rotation", async () => {
  const user = await createTestUser(server);
  const { generateCode } = await enableTwoFactor(server, user);

  await completeRotation();

  expect((await submitSecondFactor(user, "/auth/totp", generateCode())).status).toBe(200);
});

test("a backup code works after a rotation", async () => {
  const user = await createTestUser(server);
  const { backupCodes } = await enableTwoFactor(server, user);

  await completeRotation();

  expect((await submitSecondFactor(user, "/auth/backup", backupCodes[0])).status).toBe(200);
});

test("a webhook works after a rotation", async () => {
  const { admin } = await createTestOrg(server);
  const webhookPath = `${(await createTestTeam(admin)).teamPath}/webhooks/slack`;
  await admin.api.put(webhookPath).send({ url: chat.getWebhookUrl("slack", "soc") });
  await completeRotation();
  const { accessToken } = (await signIn(server, admin.email)).body;

  await server.api.post(`${webhookPath}/test`).auth(accessToken, { type: "bearer" });

  expect(chat.posts).toHaveLength(1);
});

test("a session continues while PREVIOUS_APP_SECRET is set", async () => {
  const user = await createTestUser(server);

  await restartWith(NEW_SECRET, OLD_SECRET);

  await user.api.get("/me").expect(200);
});

test("a token of the previous secret is rejected once that is unset", async () => {
  const user = await createTestUser(server);

  await completeRotation();

  await user.api.get("/me").expect(401);
});

test("a job that was queued before a rotation still runs", async () => {
  const user = await createTestUser(server);
  await server.api.post("/auth/reset/request").send({ email: user.email }).expect(204);
  await restartWith(NEW_SECRET, OLD_SECRET);

  await server.runJobs();

  expect(server.smtpSink.messages).toHaveLength(1);
});

test("a rotation during the upgrade keeps the hashing key of release 1.0.0", async () => {
  await server.context.db.delete(storedKeys);

  await completeRotation();

  expect(new Uint8Array(server.context.keys.hashing)).toEqual(deriveKeys(OLD_SECRET).hashing);
});

test("another APP_SECRET without PREVIOUS_APP_SECRET is rejected", async () => {
  await expect(restartWith(NEW_SECRET)).rejects.toThrow("set PREVIOUS_APP_SECRET");
});
