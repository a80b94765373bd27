import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

import { ADVISORY_LOCK_KEYS } from "./advisory-locks.ts";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

/** Applies pending migrations. The lock serialises servers that start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCK_KEYS.migrations]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
