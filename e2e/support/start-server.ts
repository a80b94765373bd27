import { spawn } from "node:child_process";
import { once } from "node:events";

import { Client, escapeIdentifier } from "pg";

import { API_PORT, DATABASE_NAME } from "./environment";

const POSTGRES_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@127.0.0.1:5432/sevline";

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(): Promise<void> {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  await client.query(`drop database if exists ${escapeIdentifier(DATABASE_NAME)} with (force)`);
  await client.end();
}

/** Runs the dev server on a new database, which the server creates, and drops it afterwards. */
async function runServer(): Promise<void> {
  await dropDatabase();
  const server = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: "server",
    stdio: "inherit",
    env: { ...process.env, PORT: API_PORT, DATABASE_URL: getDatabaseUrl(DATABASE_NAME) },
  });
  // The data is disposable, so the server need not finish its jobs.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill("SIGKILL"));
  const [exitCode] = await once(server, "exit");
  await dropDatabase();
  process.exitCode = exitCode ?? 0;
}

void runServer();
