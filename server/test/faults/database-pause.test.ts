import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { createInstallation, DELIVERED_ONCE } from "./installation.ts";
import { startTcpProxy } from "./tcp-proxy.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

const POSTGRESQL_PORT = 5432;
/** Longer than a job's heartbeat timeout, a push lease and the idle transaction timeout. */
const PAUSE_MS = 90_000;

test("a push that the relay accepts during a 90-second database pause is sent once", async () => {
  const installation = await createInstallation(host);
  const proxy = await startTcpProxy(installation.database.url, POSTGRESQL_PORT);
  await installation.createSubscriber(await installation.startServer({ DATABASE_URL: proxy.url }));
  const relayGate = new EventEmitter();
  installation.serveRelay(once(relayGate, "open"));
  installation.publishArticles();
  await waitUntil(installation.countRelayRequests).toBe(1);

  proxy.pause();
  relayGate.emit("open");
  await setTimeout(PAUSE_MS);
  proxy.resume();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});
