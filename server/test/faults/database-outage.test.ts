import { EventEmitter, once } from "node:events";

import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { ACCOUNT, createInstallation, DELIVERED_ONCE } from "./installation.ts";
import { startTcpProxy } from "./tcp-proxy.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

const POSTGRESQL_PORT = 5432;

async function startBehindProxy() {
  const installation = await createInstallation(host);
  const proxy = await startTcpProxy(installation.database.url, POSTGRESQL_PORT);
  const server = await installation.startServer({ DATABASE_URL: proxy.url });
  await installation.createSubscriber(server);
  return { installation, proxy, server };
}

test.each([
  ["it stores items", "item_entries"],
  ["it creates alerts", "alert_deliveries"],
])("a server that loses the database while %s loses and repeats nothing", async (_, tableName) => {
  const { installation, proxy, server } = await startBehindProxy();
  const lock = await installation.database.lockTable(tableName);
  installation.publishArticles();
  await lock.waitForWriters();

  proxy.disconnect();
  await server.waitForLog("Job failed");
  await lock.release();
  proxy.reconnect();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});

test("health returns 503 during an outage and 200 after it", async () => {
  const { proxy, server } = await startBehindProxy();

  proxy.disconnect();
  const outageResponse = await server.api.get("/health");
  proxy.reconnect();

  expect(outageResponse.body).toMatchObject({ status: 503, code: "database_unavailable" });
  await waitUntil(async () => (await server.api.get("/health")).status).toBe(200);
});

test("a request gets a 503 while the database is paused, and 200 after it resumes", async () => {
  const { proxy, server } = await startBehindProxy();
  await server.api.get("/health").expect(200);

  proxy.pause();
  const pausedResponse = await server.api.get("/health");
  proxy.resume();

  expect(pausedResponse.body).toMatchObject({ status: 503, code: "request_timeout" });
  await waitUntil(async () => (await server.api.get("/health")).status).toBe(200);
});

test("the job queue listens for notifications again after an outage", async () => {
  const { installation, proxy } = await startBehindProxy();
  const listListeners = () => installation.database.listBackends("query ~ '^LISTEN|listening'");
  await waitUntil(listListeners).toHaveLength(1);

  proxy.disconnect();
  await waitUntil(listListeners).toHaveLength(0);
  proxy.reconnect();

  await waitUntil(listListeners).toHaveLength(1);
});

test("requests are served while ingestion holds every job connection", async () => {
  const installation = await createInstallation(
    host,
    range(20).map(() => ({})),
  );
  const server = await installation.startServer();
  const lock = await installation.database.lockTable("sources");
  await lock.waitForWriters(16);

  const response = await server.api.post("/auth/signup").send(ACCOUNT);

  expect(response.status).toBe(201);
});

test("a server that loses the database during a relay request sends each push once", async () => {
  const { installation, proxy, server } = await startBehindProxy();
  const relayGate = new EventEmitter();
  installation.serveRelay(once(relayGate, "open"));
  installation.publishArticles();
  await waitUntil(installation.countRelayRequests).toBe(1);

  proxy.disconnect();
  relayGate.emit("open");
  installation.serveRelay();
  await server.waitForLog("Push results were not saved");
  proxy.reconnect();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});
