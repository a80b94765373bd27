import { describe, expect, test } from "vitest";

import { receiveMailedCode } from "../../../test/test-mail.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { enableTwoFactor } from "../../../test/test-two-factor.ts";
import { createTestUser, signIn, TEST_PASSWORD } from "../../../test/test-users.ts";

const server = setUpTestServer();

const NEW_PASSWORD = "a different password";

const requestReset = (email: string) => server.api.post("/auth/reset/request").send({ email });
const confirmReset = (email: string, code: string) =>
  server.api.post("/auth/reset/confirm").send({ email, code, password: NEW_PASSWORD });

async function receiveResetCode(email: string) {
  await requestReset(email);
  return receiveMailedCode(server, email);
}

describe("reset", () => {
  test("the emailed code sets a new password", async () => {
    const user = await createTestUser(server);

    await confirmReset(user.email, await receiveResetCode(user.email));

    expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("a request for an unknown address succeeds and sends nothing", async () => {
    const response = await requestReset("unknown@example.com");
    await server.runJobs();

    expect(response.status).toBe(204);
    expect(server.smtpSink.messages).toEqual([]);
  });

  test("a wrong code and an unknown address get the same response", async () => {
    const user = await createTestUser(server);
    await receiveResetCode(user.email);

    const wrongCode = await confirmReset(user.email, "AAAAA-AAAAA");
    const unknownAddress = await confirmReset("unknown@example.com", "AAAAA-AAAAA");

    expect(wrongCode.status).toBe(400);
    expect(unknownAddress.body).toEqual(wrongCode.body);
  });

  test("a code does not work for another account", async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

    const response = await confirmReset(otherUser.email, await receiveResetCode(user.email));

    expect(response.status).toBe(400);
  });

  test("a code works once", async () => {
    const user = await createTestUser(server);
    const code = await receiveResetCode(user.email);
    await confirmReset(user.email, code);

    expect((await confirmReset(user.email, code)).status).toBe(400);
  });

  test("a code expires after 30 minutes", async () => {
    const user = await createTestUser(server);
    const code = await receiveResetCode(user.email);

    server.clock.advance({ minutes: 30 });

    expect((await confirmReset(user.email, code)).status).toBe(400);
  });

  test("revokes the other sessions", async () => {
    const user = await createTestUser(server);

    await confirmReset(user.email, await receiveResetCode(user.email));

    expect((await user.api.get("/me")).status).toBe(401);
  });

  test("does not bypass two-factor sign-in", async () => {
    const user = await createTestUser(server);
    await enableTwoFactor(server, user);

    const response = await confirmReset(user.email, await receiveResetCode(user.email));

    expect(Object.keys(response.body)).toEqual(["challengeToken"]);
  });

  test("resets the rate limit on wrong passwords", async () => {
    const user = await createTestUser(server);
    await Promise.all(
      Array.from({ length: 11 }, () => signIn(server, user.email, "wrong password")),
    );

    await confirmReset(user.email, await receiveResetCode(user.email));

    expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe("change", () => {
  test("needs the current password", async () => {
    const user = await createTestUser(server);

    await user.api
      .post("/me/password")
      .send({ password: "wrong password", newPassword: NEW_PASSWORD });

    expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(401);
  });

  test("revokes every session except the current one", async () => {
    const user = await createTestUser(server);
    const { accessToken } = (await signIn(server, user.email, TEST_PASSWORD)).body;

    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: NEW_PASSWORD });

    expect((await user.api.get("/me")).status).toBe(200);
    expect((await server.api.get("/me").auth(accessToken, { type: "bearer" })).status).toBe(401);
  });
});
