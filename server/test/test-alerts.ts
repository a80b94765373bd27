import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { beforeEach } from "vitest";

import { createFakePushGateway } from "../dev/fake-push-gateway.ts";
import { cves } from "../src/features/cves/tables.ts";
import type { Tier } from "../src/features/entitlements/tier-limits.ts";
import type { Entry } from "../src/features/items/entry.ts";
import { withItemWriteLock } from "../src/features/items/item-lock.ts";
import { refreshItemsForCves } from "../src/features/items/refresh-items.ts";
import type { RuleChanges } from "../src/features/rules/schemas.ts";
import { storeTestEntries } from "./test-items.ts";
import { setUpTestServer, type TestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

/** A test server whose pushes go to a fake gateway that is reset before each test. */
export function setUpAlertServer() {
  const pushGateway = createFakePushGateway({ now: () => server.clock.now() });
  const server: TestServer = setUpTestServer({ gateways: { push: pushGateway } });
  beforeEach(() => {
    pushGateway.reset();
  });
  return { server, pushGateway };
}

export async function createTestRule(user: TestUser, fields: RuleChanges = {}) {
  const { body } = await user.api
    .post("/rules")
    .send({ name: "My rule", ...fields })
    .expect(201);
  return body;
}

export async function registerTestDevice(user: TestUser, token: string = randomUUID()) {
  await user.api.post("/devices").send({ token, platform: "ios" }).expect(204);
  return token;
}

/** Creates a user who has one device and one rule. */
export async function createSubscriber(
  server: TestServer,
  ruleFields: RuleChanges = {},
  tier: Tier = "pro",
) {
  const user = await createTestUser(server, { tier });
  const token = await registerTestDevice(user);
  return { ...user, token, rule: await createTestRule(user, ruleFields) };
}

export async function listInbox(user: TestUser) {
  return (await user.api.get("/alerts?limit=100").expect(200)).body.items;
}

/** Every alert in the inbox, also the earlier ones of a story. */
export async function listAllAlerts(user: TestUser) {
  return (await listInbox(user)).flatMap((entry) => [entry, ...entry.earlierAlerts]);
}

/** Entries that share no word, so that each is a separate story. */
export function buildUnrelatedEntries(count: number, fields: Partial<Entry> = {}) {
  return range(count).map(() => ({ title: randomUUID(), summary: "", ...fields }));
}

/** Stores entries through the real pipeline and runs the dependent jobs. */
export async function publishEntries(
  server: TestServer,
  entries: Partial<Entry>[],
  options?: Parameters<typeof storeTestEntries>[2],
) {
  await storeTestEntries(server, entries, options);
  await server.runJobs();
}

/** Changes CVEs the way an importer does and runs the dependent jobs. */
export async function changeCve(server: TestServer, ...changes: (typeof cves.$inferInsert)[]) {
  await withItemWriteLock(server.context, async (tx) => {
    for (const fields of changes) {
      await tx.insert(cves).values(fields).onConflictDoUpdate({ target: cves.id, set: fields });
    }
    const cveIds = changes.map(({ id }) => id);
    await refreshItemsForCves(server.context, tx, cveIds, { shouldAlert: true });
  });
  await server.runJobs();
}
