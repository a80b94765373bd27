import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { createInstallation, DELIVERED_ONCE } from "./installation.ts";

const host = setUpLoopbackHost();

test("a worker killed while it stores items loses and repeats nothing", async () => {
  const installation = await createInstallation(host);
  const server = await installation.startServer();
  await installation.createSubscriber(server);
  // The items and their match job are written before this table, in the same transaction.
  const lock = await installation.database.lockTable("item_entries");
  installation.publishArticles();
  await lock.waitForWriters();

  await server.stop("SIGKILL");
  await lock.release();
  await installation.startServer({ SERVER_ROLE: "worker" });

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});
