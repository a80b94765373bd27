import { EventEmitter, once } from "node:events";
import { connect } from "node:net";

import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { ACCOUNT, createInstallation, DELIVERED_ONCE } from "./installation.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

test("SIGTERM lets a request in progress finish", async () => {
  const installation = await createInstallation(host);
  const server = await installation.startServer({ SERVER_ROLE: "api" });
  const lock = await installation.database.lockTable("users");
  const status = server.api
    .post("/auth/signup")
    .send(ACCOUNT)
    .then((response) => response.status);
  await lock.waitForWriters();

  const exitCode = server.stop("SIGTERM");
  await server.waitForLog("Server stopping");
  await lock.release();

  expect({ status: await status, exitCode: await exitCode }).toEqual({ status: 201, exitCode: 0 });
});

test("SIGTERM lets a push in progress finish", async () => {
  const installation = await createInstallation(host);
  const server = await installation.startServer();
  await installation.createSubscriber(server);
  const relayGate = new EventEmitter();
  installation.serveRelay(once(relayGate, "open"));
  installation.publishArticles();
  await waitUntil(installation.countRelayRequests).toBe(1);

  const exitCode = server.stop("SIGTERM");
  await server.waitForLog("Server stopping");
  relayGate.emit("open");

  expect(await exitCode).toBe(0);
  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});

test("SIGTERM cancels an NVD sync and leaves it to be retried", async () => {
  const url = host.serve("/nvd", () => {});
  const installation = await createInstallation(host, [{ parserId: "nvd", url }]);
  const server = await installation.startServer();
  await waitUntil(() => host.requests).toHaveLength(1);

  expect(await server.stop("SIGTERM")).toBe(0);

  expect(server.logLines.join()).toContain("Download cancelled");
  expect(
    await installation.database.selectValues(
      "select state from pgboss.job where name = 'poll-source'",
    ),
  ).toEqual(["retry"]);
});

test("SIGTERM closes idle connections", async () => {
  const installation = await createInstallation(host);
  const server = await installation.startServer({ SERVER_ROLE: "api" });
  const unusedSocket = connect(server.port, "127.0.0.1").resume();
  const keepAliveSocket = connect(server.port, "127.0.0.1");
  keepAliveSocket.write("GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n");
  await once(keepAliveSocket, "data");
  const closeEvents = [unusedSocket, keepAliveSocket].map((socket) => once(socket, "close"));

  expect(await server.stop("SIGTERM")).toBe(0);

  await Promise.all(closeEvents);
});
