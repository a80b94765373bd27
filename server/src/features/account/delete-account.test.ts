import { describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { enableTwoFactor } from "../../../test/test-two-factor.ts";
import { createTestUser, TEST_PASSWORD, type TestUser } from "../../../test/test-users.ts";
import { alerts } from "../alerts/tables.ts";

const server = setUpTestServer();

async function listTablesContaining(text: string) {
  const pool = server.context.db.$client;
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const matches = await pool.query(`select from ${tablename} t where strpos(t::text, $1) > 0`, [
      text,
    ]);
    if (matches.rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

async function createUserWithData() {
  const user = await createTestUser(server, { tier: "enterprise" });
  await enableTwoFactor(server, user);
  await user.api.post("/orgs").send({ name: "Example Corp" }).expect(201);
  await user.api.post("/rules").send({ name: "Everything" }).expect(201);
  await user.api.post("/searches").send({ name: "VPN", query: "vpn" }).expect(201);
  await user.api.put("/digest").send({ frequency: "daily" }).expect(200);
  const item = await insertItem(server);
  const alert = { ruleName: "Everything", matchReason: "Matched", createdAt: server.clock.now() };
  await server.context.db.insert(alerts).values({ ...alert, userId: user.id, itemId: item.id });
  return user;
}

const hasAccount = async (user: TestUser) => (await user.api.get("/me")).ok;

describe("in the app", () => {
  test("no table keeps the user's id or address", async () => {
    const user = await createUserWithData();

    await user.api.post("/me/delete").send({ password: TEST_PASSWORD });

    expect(await listTablesContaining(user.id)).toEqual([]);
    expect(await listTablesContaining(user.email)).toEqual([]);
  });

  test("a wrong password deletes nothing", async () => {
    const user = await createTestUser(server);

    await user.api.post("/me/delete").send({ password: "wrong password" });

    expect(await hasAccount(user)).toBe(true);
  });
});

describe("on the web", () => {
  const submitForm = (fields: object) =>
    server.api
      .post("/account/delete")
      .type("form")
      .send({ password: TEST_PASSWORD, ...fields });

  test("the address and password delete the account", async () => {
    const user = await createTestUser(server);

    await submitForm({ email: user.email });

    expect(await hasAccount(user)).toBe(false);
  });

  test("the password alone does not delete an account with two-factor sign-in", async () => {
    const user = await createTestUser(server);
    await enableTwoFactor(server, user);

    await submitForm({ email: user.email });

    expect(await hasAccount(user)).toBe(true);
  });

  test("the authenticator's code completes the deletion", async () => {
    const user = await createTestUser(server);
    const { generateCode } = await enableTwoFactor(server, user);

    await submitForm({ email: user.email, code: generateCode() });

    expect(await hasAccount(user)).toBe(false);
  });

  test("a validation error is shown on the form, with the typed address as text", async () => {
    const response = await submitForm({ email: '"><b>' });

    expect(response.text).toContain("The email address or password is not right.");
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
