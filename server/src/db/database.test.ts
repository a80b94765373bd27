import { sql } from "drizzle-orm";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";

import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

test("a transaction whose connection drops before BEGIN releases the connection", async () => {
  const { db } = server.context;
  db.$client.once("acquire", (client) => client.connection.stream.destroy());

  await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toThrow("Failed query");

  expect(db.$client.totalCount).toBe(db.$client.idleCount);
});

test("session settings apply without start-up options, which PgBouncer rejects", async () => {
  const { rows } = await server.context.db.execute(
    sql`select setting, source from pg_settings where name = 'statement_timeout'`,
  );

  expect(rows).toEqual([{ setting: "60000", source: "session" }]);
});

test("a request gets a 503 when the pool has no connection for it", async () => {
  const pool = server.context.db.$client;
  const clients = await Promise.all(range(pool.options.max).map(() => pool.connect()));
  onTestFinished(() => clients.forEach((client) => client.release()));

  const response = await server.api
    .post("/auth/signin")
    .send({ email: "analyst@example.com", password: "correct horse" });

  expect(response.body).toMatchObject({ status: 503, code: "database_unavailable" });
});
