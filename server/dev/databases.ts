import { Client, escapeIdentifier } from "pg";

/** The database of development and tests. Production has no default. */
export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/sevline";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of another database on the PostgreSQL server of `DATABASE_URL`. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminQuery(text: string, values: string[] = []): Promise<unknown[]> {
  const client = new Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = "template1",
): Promise<string> {
  const rows = await runAdminQuery("select from pg_database where datname = $1", [databaseName]);
  if (rows.length === 0) {
    await runAdminQuery(
      `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)}`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
}
