import { describe, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, signIn, TEST_PASSWORD } from "../../../test/test-users.ts";
import { users } from "./tables.ts";

const server = setUpTestServer();

const signUp = (fields = {}) =>
  server.api
    .post("/auth/signup")
    .send({ email: "analyst@example.com", password: TEST_PASSWORD, timezone: "UTC", ...fields });
const refreshSession = (refreshToken: string) =>
  server.api.post("/auth/refresh").send({ refreshToken });
const getMe = (token: string) => server.api.get("/me").auth(token, { type: "bearer" });

describe("sign-up", () => {
  test("starts a session for a Free account", async () => {
    const { body: tokens } = await signUp();

    const response = await getMe(tokens.accessToken);

    expect(response.body).toMatchObject({ email: "analyst@example.com", tier: "free" });
  });

  test("stores the password as an argon2id hash", async () => {
    await signUp();

    const [user] = await server.context.db.select().from(users);

    expect(user!.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test("rejects an address that differs from an account's only in case", async () => {
    await signUp();

    const response = await signUp({ email: "Analyst@Example.com" });

    expect(response.body).toMatchObject({ status: 409, code: "email_taken" });
  });

  test.each([
    ["email", "not an address"],
    ["password", "short"],
    ["timezone", "Mars/Olympus"],
  ])("names an invalid %s", async (field, value) => {
    const response = await signUp({ [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe("sign-in", () => {
  test("ignores the case of the address and spaces around it", async () => {
    await signUp();

    const response = await signIn(server, "  ANALYST@example.com ");

    expect(response.status).toBe(200);
  });

  test("returns the same response for an unknown address and a wrong password", async () => {
    const user = await createTestUser(server);

    const wrongPassword = await signIn(server, user.email, "wrong password");
    const unknownAddress = await signIn(server, "unknown@example.com");

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test("is rate-limited after ten wrong passwords", async () => {
    const user = await createTestUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () => signIn(server, user.email, "wrong password")),
    );

    const response = await signIn(server, user.email);

    expect(response.body).toMatchObject({ status: 429, retryAt: expect.any(String) });
  });

  test("does not count correct passwords toward the rate limit", async () => {
    const user = await createTestUser(server);
    for (let attempt = 0; attempt < 10; attempt += 1) await signIn(server, user.email);

    const response = await signIn(server, user.email);

    expect(response.status).toBe(200);
  });
});

describe("tokens", () => {
  test("an access token expires after 15 minutes", async () => {
    const { body: tokens } = await signUp();
    server.clock.advance({ minutes: 15 });

    const response = await getMe(tokens.accessToken);

    expect(response.status).toBe(401);
  });

  test("a refresh token is not accepted as an access token", async () => {
    const { body: tokens } = await signUp();

    const response = await getMe(tokens.refreshToken);

    expect(response.status).toBe(401);
  });

  test("a refresh rotates the refresh token", async () => {
    const user = await createTestUser(server);

    const response = await refreshSession(user.refreshToken);

    expect(response.status).toBe(200);
    expect(response.body.refreshToken).not.toBe(user.refreshToken);
  });

  test("a refresh whose response was lost can be repeated", async () => {
    const user = await createTestUser(server);
    await refreshSession(user.refreshToken);

    const { body: tokens } = await refreshSession(user.refreshToken);

    expect((await getMe(tokens.accessToken)).status).toBe(200);
  });

  test("reusing a refresh token after its successor revokes the session", async () => {
    const user = await createTestUser(server);
    const { body: second } = await refreshSession(user.refreshToken);
    const { body: third } = await refreshSession(second.refreshToken);

    const reuseResponse = await refreshSession(user.refreshToken);

    expect(reuseResponse.status).toBe(401);
    expect((await refreshSession(third.refreshToken)).status).toBe(401);
  });

  test("signing out invalidates the access token immediately", async () => {
    const user = await createTestUser(server);

    await server.api.post("/auth/signout").send({ refreshToken: user.refreshToken });

    expect((await user.api.get("/me")).status).toBe(401);
  });
});

describe("a rejected refresh reports why the session ended", () => {
  const getRefreshErrorDetail = async (refreshToken: string) =>
    (await refreshSession(refreshToken)).body.detail;

  test("after a password change", async () => {
    const user = await createTestUser(server);
    const { refreshToken } = (await signIn(server, user.email)).body;

    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: "another password" });

    expect(await getRefreshErrorDetail(refreshToken)).toContain("password was changed");
  });

  test("after the account's deletion", async () => {
    const user = await createTestUser(server);

    await user.api.post("/me/delete").send({ password: TEST_PASSWORD });

    expect(await getRefreshErrorDetail(user.refreshToken)).toContain("account was deleted");
  });

  test("after 90 days without use", async () => {
    const user = await createTestUser(server);

    server.clock.advance({ days: 91 });

    expect(await getRefreshErrorDetail(user.refreshToken)).toContain("expired");
  });

  test("after the reuse of a token that is newer than the password", async () => {
    const user = await createTestUser(server);
    await user.api
      .post("/me/password")
      .send({ password: TEST_PASSWORD, newPassword: "another password" });
    server.clock.advance({ minutes: 1 });
    const { body: first } = await refreshSession(user.refreshToken);
    const { body: second } = await refreshSession(first.refreshToken);
    await refreshSession(second.refreshToken);

    expect(await getRefreshErrorDetail(first.refreshToken)).toContain("used somewhere else");
  });
});
