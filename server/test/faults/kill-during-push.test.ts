import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { createInstallation, DELIVERED_ONCE } from "./installation.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

test("pushes that a killed worker was sending are sent by the next worker", async () => {
  const installation = await createInstallation(host);
  const server = await installation.startServer();
  await installation.createSubscriber(server);
  installation.serveRelay(new Promise(() => {}));
  installation.publishArticles();
  await waitUntil(installation.countRelayRequests).toBe(1);

  await server.stop("SIGKILL");
  installation.serveRelay();
  await installation.startServer({ SERVER_ROLE: "worker" });

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});
