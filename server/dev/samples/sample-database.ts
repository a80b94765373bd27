import { Client, escapeIdentifier } from "pg";

import { getDatabaseName } from "../databases.ts";

/** An empty schema whose presence marks that the sample loader owns the database. */
export const SAMPLE_MARKER_SCHEMA = "sevline_samples";

/**
 * Marks a database that has no tables as the sample loader's own. Throws, having changed nothing,
 * for any other database without `SAMPLE_MARKER_SCHEMA`.
 */
export async function claimSampleDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const marker = await client.query("select from pg_namespace where nspname = $1", [
      SAMPLE_MARKER_SCHEMA,
    ]);
    if (marker.rowCount === 1) return;

    const tables = await client.query("select from pg_stat_user_tables");
    if (tables.rowCount !== 0) {
      const name = escapeIdentifier(getDatabaseName(databaseUrl));
      throw new Error(
        `Database ${name} is not marked as a sample database, and loading samples deletes its items and alerts. ` +
          `Set DATABASE_URL to a new database name. If ${name} holds only samples, keep it by running this SQL in it: CREATE SCHEMA ${SAMPLE_MARKER_SCHEMA};`,
      );
    }
    await client.query(`create schema ${SAMPLE_MARKER_SCHEMA}`);
  } finally {
    await client.end();
  }
}
