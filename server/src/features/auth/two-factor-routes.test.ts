import { describe, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { enableTwoFactor } from "../../../test/test-two-factor.ts";
import { createTestUser, signIn, TEST_PASSWORD } from "../../../test/test-users.ts";
import { backupCodes, totpCredentials } from "./tables.ts";

const server = setUpTestServer();

const WRONG_CODE = "12345";

async function startChallenge() {
  const user = await createTestUser(server);
  const twoFactor = await enableTwoFactor(server, user);
  const { challengeToken } = (await signIn(server, user.email)).body;
  const sendTotp = (code: string) => server.api.post("/auth/totp").send({ challengeToken, code });
  const sendBackupCode = (code = twoFactor.backupCodes[0]) =>
    server.api.post("/auth/backup").send({ challengeToken, code });
  const sendWrongCodes = (count: number) =>
    Promise.all(Array.from({ length: count }, () => sendTotp(WRONG_CODE)));
  return { ...twoFactor, user, challengeToken, sendTotp, sendBackupCode, sendWrongCodes };
}

describe("setup", () => {
  test("confirming gives ten distinct backup codes", async () => {
    const twoFactor = await enableTwoFactor(server, await createTestUser(server));

    expect(new Set(twoFactor.backupCodes).size).toBe(10);
  });

  test("an unconfirmed secret does not change sign-in", async () => {
    const user = await createTestUser(server);
    await user.api.post("/me/totp/setup");

    expect((await signIn(server, user.email)).body).toHaveProperty("accessToken");
  });

  test("a repeated setup keeps the secret", async () => {
    const user = await createTestUser(server);
    const { body: firstSetup } = await user.api.post("/me/totp/setup");

    expect((await user.api.post("/me/totp/setup")).body).toEqual(firstSetup);
  });

  test("a password change discards an unconfirmed secret", async () => {
    const user = await createTestUser(server);
    const { secret } = (await user.api.post("/me/totp/setup")).body;

    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: "another password" });

    expect((await user.api.post("/me/totp/setup")).body.secret).not.toBe(secret);
  });

  test("a wrong code does not confirm the secret", async () => {
    const user = await createTestUser(server);
    await user.api.post("/me/totp/setup");

    await user.api.post("/me/totp/confirm").send({ code: WRONG_CODE });

    expect((await user.api.get("/me")).body.totpEnabled).toBe(false);
  });

  test("a confirmed secret cannot be replaced by a new setup", async () => {
    const { user } = await startChallenge();

    expect((await user.api.post("/me/totp/setup")).status).toBe(409);
  });

  test("neither the secret nor a backup code is stored in plain text", async () => {
    const challenge = await startChallenge();
    const { db } = server.context;

    const storedText = JSON.stringify([
      await db.select().from(totpCredentials),
      await db.select().from(backupCodes),
    ]);

    expect(storedText).not.toContain(challenge.secret);
    expect(storedText).not.toContain(challenge.backupCodes[0]!.slice(0, 5));
  });

  test.each(["/me/totp/disable", "/me/backup-codes"])("%s needs the password", async (path) => {
    const { user } = await startChallenge();

    const response = await user.api.post(path).send({ password: "wrong password" });

    expect(response.body).toMatchObject({
      status: 400,
      fieldErrors: { password: expect.any(String) },
    });
  });

  test("disabling it removes the challenge from sign-in", async () => {
    const { user } = await startChallenge();

    await user.api.post("/me/totp/disable").send({ password: TEST_PASSWORD });

    expect((await signIn(server, user.email)).body).toHaveProperty("accessToken");
  });

  test("regenerating invalidates the previous backup codes", async () => {
    const { user, sendBackupCode } = await startChallenge();

    await user.api.post("/me/backup-codes").send({ password: TEST_PASSWORD });

    expect((await sendBackupCode()).status).toBe(401);
  });
});

describe("challenge", () => {
  test("the challenge token is not an access token", async () => {
    const { challengeToken } = await startChallenge();

    expect((await server.api.get("/me").auth(challengeToken, { type: "bearer" })).status).toBe(401);
  });

  test("the current code starts a session", async () => {
    const { sendTotp, generateCode } = await startChallenge();

    expect((await sendTotp(generateCode())).body).toHaveProperty("accessToken");
  });

  test("an accepted code cannot be used again", async () => {
    const { sendTotp, generateCode } = await startChallenge();
    await sendTotp(generateCode());

    expect((await sendTotp(generateCode())).status).toBe(401);
  });

  test("a backup code works in lower case with a space for its hyphen", async () => {
    const challenge = await startChallenge();

    const response = await challenge.sendBackupCode(
      challenge.backupCodes[0]!.toLowerCase().replace("-", " "),
    );

    expect(response.status).toBe(200);
  });

  test("one backup code sent twice concurrently works once", async () => {
    const { sendBackupCode } = await startChallenge();

    const responses = await Promise.all([sendBackupCode(), sendBackupCode()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  test("a password change invalidates an open challenge", async () => {
    const { user, sendTotp, generateCode } = await startChallenge();

    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: "another password" });

    expect((await sendTotp(generateCode())).body.code).toBe("challenge_expired");
  });
});

describe("lock", () => {
  test("the fifth failure returns 423 with a retry time 15 minutes ahead", async () => {
    const { sendWrongCodes, sendBackupCode } = await startChallenge();
    await sendWrongCodes(4);

    const response = await sendBackupCode("WRONG-WRONG");

    expect(response.body).toMatchObject({ status: 423, retryAt: "2027-01-10T12:15:30.000Z" });
  });

  test("twenty wrong codes sent concurrently get five attempts", async () => {
    const { sendWrongCodes } = await startChallenge();

    const statuses = (await sendWrongCodes(20)).map((response) => response.status);

    expect(statuses.sort()).toEqual([...Array(4).fill(401), ...Array(16).fill(423)]);
  });

  test("a correct code is rejected while locked", async () => {
    const { sendWrongCodes, sendTotp, generateCode } = await startChallenge();
    await sendWrongCodes(5);

    expect((await sendTotp(generateCode())).status).toBe(423);
  });

  test("signing in again does not clear the lock", async () => {
    const { user, sendWrongCodes } = await startChallenge();
    await sendWrongCodes(5);

    expect((await signIn(server, user.email)).status).toBe(423);
  });

  test("the lock ends after 15 minutes", async () => {
    const { sendWrongCodes, sendTotp, generateCode } = await startChallenge();
    await sendWrongCodes(5);

    server.clock.advance({ minutes: 15 });

    expect((await sendTotp(generateCode())).status).toBe(200);
  });

  test("a correct code resets the failure count", async () => {
    const { sendWrongCodes, sendBackupCode, sendTotp } = await startChallenge();
    await sendWrongCodes(4);

    await sendBackupCode();

    expect((await sendTotp(WRONG_CODE)).body.detail).toContain("4 tries left");
  });
});
