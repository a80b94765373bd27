import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { receiveMailedCode } from "../../../test/test-mail.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, signIn, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

const NEW_EMAIL = "new@example.com";

const requestChange = (user: TestUser, email = NEW_EMAIL, password = TEST_PASSWORD) =>
  user.api.post("/me/email/change").send({ email, password });
const confirmCode = (user: TestUser, code: string) =>
  user.api.post("/me/email/confirm").send({ code });
const getMe = async (user: TestUser) => (await user.api.get("/me")).body;

async function receiveChangeCode(user: TestUser, email = NEW_EMAIL) {
  await requestChange(user, email);
  return receiveMailedCode(server, email);
}

async function receiveConfirmationCode(user: TestUser) {
  await user.api.post("/me/email/code");
  return receiveMailedCode(server, user.email);
}

describe("an incomplete address", () => {
  test.each(["someone@gmail", "someone@gmail.c", "someone@gmail.", "someone@gmail,com"])(
    "%s is rejected at sign-up",
    async (email) => {
      const response = await server.api
        .post("/auth/signup")
        .send({ email, password: TEST_PASSWORD, timezone: "UTC" });

      expect(response.body.fieldErrors).toEqual({ email: expect.any(String) });
    },
  );

  test.each(["o'neil+soc@mail.example.co.uk", "a@example.xn--p1ai"])(
    "%s is not incomplete",
    async (email) => {
      expect((await requestChange(await createTestUser(server), email)).status).toBe(204);
    },
  );

  test("is rejected as a new address", async () => {
    const response = await requestChange(await createTestUser(server), "someone@gmail");

    expect(response.body.fieldErrors.email).toContain("whole address");
  });

  test("of an existing account signs in", async () => {
    await createTestUser(server, { email: "someone@gmail" });

    expect((await signIn(server, "someone@gmail")).status).toBe(200);
  });

  test("of an existing account can be corrected", async () => {
    const user = await createTestUser(server, { email: "someone@gmail" });

    await confirmCode(user, await receiveChangeCode(user));

    expect((await signIn(server, NEW_EMAIL)).status).toBe(200);
  });
});

describe("confirmation", () => {
  test("a new account is unconfirmed", async () => {
    expect(await getMe(await createTestUser(server))).toMatchObject({ isEmailConfirmed: false });
  });

  test("the mailed code confirms the address, regardless of its formatting", async () => {
    const user = await createTestUser(server);
    const code = await receiveConfirmationCode(user);

    const response = await confirmCode(user, ` ${code.toLowerCase().replace("-", " ")} `);

    expect(response.body).toMatchObject({ email: user.email, isEmailConfirmed: true });
  });

  test("an earlier code works after a new one was sent", async () => {
    const user = await createTestUser(server);
    const earlierCode = await receiveConfirmationCode(user);
    await receiveConfirmationCode(user);

    expect((await confirmCode(user, earlierCode)).status).toBe(200);
  });

  test("a code expires after 30 minutes", async () => {
    const user = await createTestUser(server);
    const code = await receiveConfirmationCode(user);

    server.clock.advance({ minutes: 30 });

    expect((await confirmCode(user, code)).body.fieldErrors.code).toContain("expired");
  });

  test("a code does not work for another account", async () => {
    const code = await receiveConfirmationCode(await createTestUser(server));

    expect((await confirmCode(await createTestUser(server), code)).status).toBe(400);
  });

  test("the eleventh code attempt is rate-limited", async () => {
    const user = await createTestUser(server);
    await Promise.all(range(10).map(() => confirmCode(user, "AAAAA-AAAAA")));

    expect((await confirmCode(user, "AAAAA-AAAAA")).status).toBe(429);
  });

  test("the sixth code for an address is rate-limited", async () => {
    const user = await createTestUser(server);
    await Promise.all(range(5).map(() => user.api.post("/me/email/code")));

    expect((await user.api.post("/me/email/code")).status).toBe(429);
  });

  test("a password reset confirms the address", async () => {
    const { email } = await createTestUser(server);
    await server.api.post("/auth/reset/request").send({ email });
    const code = await receiveMailedCode(server, email);

    const { body } = await server.api
      .post("/auth/reset/confirm")
      .send({ email, code, password: TEST_PASSWORD });

    const response = await server.api.get("/me").auth(body.accessToken, { type: "bearer" });
    expect(response.body.isEmailConfirmed).toBe(true);
  });
});

describe("change", () => {
  test("needs the password", async () => {
    const response = await requestChange(await createTestUser(server), NEW_EMAIL, "wrong password");

    expect(response.body.fieldErrors).toEqual({ password: "This password is not right." });
  });

  test("keeps the old address until the code is entered", async () => {
    const user = await createTestUser(server);

    await receiveChangeCode(user);

    expect((await getMe(user)).email).toBe(user.email);
  });

  test("the code sets and confirms the new address", async () => {
    const user = await createTestUser(server);

    await confirmCode(user, await receiveChangeCode(user));

    expect(await getMe(user)).toMatchObject({ email: NEW_EMAIL, isEmailConfirmed: true });
  });

  test("the old address gets a notice that does not reveal the new one", async () => {
    const user = await createTestUser(server);

    await confirmCode(user, await receiveChangeCode(user));
    await server.runJobs();

    const notice = server.smtpSink.messages.at(-1)!;
    expect(notice).toMatchObject({
      to: { text: user.email },
      subject: "Your Sevline email address was changed",
    });
    expect(`${notice.text}${notice.html}`).not.toContain(NEW_EMAIL);
  });

  test("another account's address is rejected", async () => {
    await createTestUser(server, { email: NEW_EMAIL });

    const response = await requestChange(await createTestUser(server), " New@Example.com ");

    expect(response.body).toMatchObject({ status: 409, code: "email_taken" });
  });

  test("an address that was taken after its code was sent is rejected", async () => {
    const user = await createTestUser(server);
    const code = await receiveChangeCode(user);
    await createTestUser(server, { email: NEW_EMAIL });

    expect((await confirmCode(user, code)).body.code).toBe("email_taken");
  });

  test("a request for another address invalidates the earlier code", async () => {
    const user = await createTestUser(server);
    const earlierCode = await receiveChangeCode(user, "mistyped@example.com");
    await receiveChangeCode(user);

    expect((await confirmCode(user, earlierCode)).status).toBe(400);
  });

  test("a password change invalidates the code", async () => {
    const user = await createTestUser(server);
    const code = await receiveChangeCode(user);

    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: "another password" });

    expect((await confirmCode(user, code)).status).toBe(400);
  });

  test("invalidates a reset code that the old address received", async () => {
    const user = await createTestUser(server);
    await server.api.post("/auth/reset/request").send({ email: user.email });
    const resetCode = await receiveMailedCode(server, user.email);
    await confirmCode(user, await receiveChangeCode(user));

    const response = await server.api
      .post("/auth/reset/confirm")
      .send({ email: NEW_EMAIL, code: resetCode, password: "another password" });

    expect(response.status).toBe(400);
  });
});
