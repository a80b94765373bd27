import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { createInstallation, DELIVERED_ONCE } from "./installation.ts";

const host = setUpLoopbackHost();

test("two servers that start together on an empty database store, alert and push each article once", async () => {
  // Both sources publish the same articles, so the servers also race to merge them.
  const installation = await createInstallation(host, [{}, {}]);
  const [server] = await Promise.all([installation.startServer(), installation.startServer()]);
  await installation.createSubscriber(server);

  installation.publishArticles();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});

test("an API server and a worker deliver together", async () => {
  const installation = await createInstallation(host);
  const [apiServer] = await Promise.all([
    installation.startServer({ SERVER_ROLE: "api" }),
    installation.startServer({ SERVER_ROLE: "worker" }),
  ]);
  await installation.createSubscriber(apiServer);

  installation.publishArticles();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});
