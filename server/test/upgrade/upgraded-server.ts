import { readFile } from "node:fs/promises";

import { Client } from "pg";
import supertest from "supertest";
import { afterEach, beforeEach } from "vitest";

import { dropDatabase, ensureDatabase } from "../../dev/databases.ts";
import { createFakePushGateway } from "../../dev/fake-push-gateway.ts";
import {
  createTestServer,
  generateDatabaseName,
  startTestServer,
  stopTestServer,
} from "../test-server.ts";
import { signIn } from "../test-users.ts";

/** One minute after the last write to release-1.sql. */
const UPGRADE_TIME = "2027-01-10T08:01:00Z";

/**
 * The credentials of the users in release-1.sql. The database stores only digests and ciphertexts.
 */
export const RELEASE_1_SECRETS = {
  totpSecret: "KZEPSERZ36FJ6RPURCED33RKAQRGW467",
  usedBackupCode: "DNQ5P-PE8Z4",
  unusedBackupCode: "QA5KJ-3NCEK",
  inviteCode: "WUKFN-R5QVK",
  proRefreshToken:
    "eyJhbGciOiJIUzI1NiJ9.eyJzZXNzaW9uSWQiOiJhYWJkY2E3OS1mYzgxLTQyZGMtYmU0Ny1kMTEyMWUyYTJjNDEiLCJnZW5lcmF0aW9uIjowLCJhdWQiOiJyZWZyZXNoIiwiaWF0IjoxNzk5NDc0NDAwLCJleHAiOjE4MDcyNTA0MDB9.7dUFhI6_YQ5RLvGVvamDYkeaqs2nQqPIm1zpE_6RwnE",
};

async function restoreDatabase(databaseUrl: string, extraSql: string) {
  const dump = await readFile(new URL("release-1.sql", import.meta.url), "utf8");
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`${dump}; reset search_path; ${extraSql}`);
  await client.end();
}

/**
 * Starts the current server on a new copy of a release 1 database before each test. `extraSql`
 * runs on release 1's schema, before the migrations.
 */
export function setUpUpgradedServer(extraSql = "") {
  const databaseName = generateDatabaseName();
  const server = createTestServer();
  const pushGateway = createFakePushGateway(server.clock);

  beforeEach(async () => {
    const databaseUrl = await ensureDatabase(databaseName);
    await restoreDatabase(databaseUrl, extraSql);
    pushGateway.reset();
    server.clock.set(UPGRADE_TIME);
    await startTestServer(server, databaseUrl, { gateways: { push: pushGateway } });
  });

  afterEach(async () => {
    await stopTestServer(server);
    await dropDatabase(databaseName);
  });

  async function signInAs(accountName: "free" | "pro" | "admin" | "member") {
    const { body } = await signIn(server, `${accountName}@example.com`).expect(200);
    const api = supertest.agent(server.httpServer).auth(body.accessToken, { type: "bearer" });
    return { api, getBody: async (path: string) => (await api.get(path).expect(200)).body };
  }

  return { server, pushGateway, signInAs };
}
