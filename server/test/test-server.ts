import { randomBytes } from "node:crypto";
import { once } from "node:events";
import type { Server } from "node:http";

import supertest from "supertest";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";

import { dropDatabase, ensureDatabase } from "../dev/databases.ts";
import { type SmtpSink, startSmtpSink } from "../dev/smtp-sink.ts";
import { parseConfig } from "../src/config.ts";
import type { Context } from "../src/context.ts";
import type { SourceDefinition } from "../src/features/sources/source-definition.ts";
import { syncCatalogue } from "../src/features/sources/sync-catalogue.ts";
import { createGateways, type Gateways } from "../src/gateways/gateways.ts";
import { createApp } from "../src/http/app.ts";
import { createLogger } from "../src/lib/logger.ts";
import { closeContext, openContext } from "../src/open-context.ts";
import { routes } from "../src/routes.ts";
import { runJobs } from "./run-jobs.ts";
import { createTestClock, TEST_START_TIME } from "./test-clock.ts";
import { TEST_SOURCES } from "./test-sources.ts";

export interface TestServer {
  context: Context;
  httpServer: Server;
  /** A client without a token. */
  api: supertest.Agent;
  clock: ReturnType<typeof createTestClock>;
  smtpSink: SmtpSink;
  logLines: string[];
  runJobs(options?: { withRetries: boolean }): Promise<void>;
  /** Replaces the catalogue for the rest of the test. */
  setSources(catalogue: SourceDefinition[]): Promise<void>;
}

interface TestServerOptions {
  environment?: Record<string, string>;
  gateways?: Partial<Gateways>;
}

async function deleteAllRows({ db, jobQueue }: Context) {
  const { rows } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = rows.map(({ tablename }, index) => `d${index} as (delete from ${tablename})`);
  await db.$client.query(`with ${deletions.join(", ")} select`);
  await jobQueue.deleteAllJobs();
}

export function createTestServer(): TestServer {
  const server = {
    clock: createTestClock(),
    logLines: [] as string[],
    runJobs: (options) => runJobs(server.context, options),
    async setSources(catalogue) {
      server.context.sources = await syncCatalogue(server.context.db, catalogue);
    },
  } as TestServer;
  return server;
}

export function generateDatabaseName() {
  return `${inject("templateDatabaseName")}_${randomBytes(4).toString("hex")}`;
}

/** Migrates the database as production does and serves the real routes on it. */
export async function startTestServer(
  server: TestServer,
  databaseUrl: string,
  { environment, gateways }: TestServerOptions,
) {
  server.smtpSink = await startSmtpSink();
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    APP_SECRET: "test-secret-test-secret-test-secret",
    PUBLIC_URL: "https://sevline.example",
    CONTACT_EMAIL: "support@sevline.example",
    SMTP_URL: server.smtpSink.url,
    OUTBOUND_ALLOWED_HOSTS: "127.0.0.1",
    ...environment,
  });
  server.context = await openContext({
    config,
    clock: server.clock,
    logger: createLogger("info", { write: (line) => server.logLines.push(line) }),
    gateways: { ...createGateways(config), ...gateways },
    catalogue: TEST_SOURCES,
  });
  server.httpServer = createApp(server.context, routes).listen(0, "127.0.0.1");
  await once(server.httpServer, "listening");
  server.api = supertest.agent(server.httpServer);
}

export async function stopTestServer(server: TestServer) {
  server.httpServer.close();
  await server.smtpSink.close();
  await closeContext(server.context);
}

/**
 * Gives a test file the real routes on a database of its own, emptied before each test. No worker
 * or schedule runs: a test calls `runJobs`.
 */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const databaseName = generateDatabaseName();
  const server = createTestServer();

  beforeAll(async () => {
    const databaseUrl = await ensureDatabase(databaseName, inject("templateDatabaseName"));
    await startTestServer(server, databaseUrl, options);
  });

  beforeEach(async () => {
    await deleteAllRows(server.context);
    await server.setSources(TEST_SOURCES);
    server.clock.set(TEST_START_TIME);
    server.logLines.length = 0;
    server.smtpSink.messages.length = 0;
    server.smtpSink.failureCode = null;
  });

  afterAll(async () => {
    await stopTestServer(server);
    await dropDatabase(databaseName);
  });

  return server;
}
