import { randomBytes } from "node:crypto";

import { Client } from "pg";
import { onTestFinished } from "vitest";

import { dropDatabase, ensureDatabase } from "../../dev/databases.ts";
import { waitUntil } from "./wait-until.ts";

async function connectClient(connectionString: string) {
  const client = new Client({ connectionString });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** An empty database that lasts until the test ends. The server has to migrate it. */
export async function createTestDatabase() {
  const databaseName = `faults_${randomBytes(4).toString("hex")}`;
  const url = await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const client = await connectClient(url);

  /** Returns the first column of each row. */
  async function selectValues(text: string) {
    return (await client.query({ text, rowMode: "array" })).rows.map(([value]) => value);
  }

  /** Returns the process ids of this database's connections that satisfy `condition`. */
  function listBackends(condition: string) {
    return selectValues(`
      select pid from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and ${condition}`);
  }

  /** Blocks writes to the table, which blocks the server in the middle of a transaction. */
  async function lockTable(tableName: string) {
    const lockClient = await connectClient(url);
    await lockClient.query(`begin; lock table ${tableName} in share mode`);
    const countWriters = async () => (await listBackends("wait_event = 'relation'")).length;
    return {
      waitForWriters: (count = 1) => waitUntil(countWriters).toBeGreaterThanOrEqual(count),
      release: () => lockClient.query("rollback"),
    };
  }

  return { url, selectValues, listBackends, lockTable };
}
