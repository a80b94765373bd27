import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { createSubscriber, publishEntries, setUpAlertServer } from "../../../test/test-alerts.ts";
import { pruneAlerts } from "./prune-alerts.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const { server } = setUpAlertServer();

async function createAlertAged(days: number) {
  await createSubscriber(server);
  await publishEntries(server, [{}]);
  server.clock.advance({ days });
}

test.each([
  ["keeps", 365, 1],
  ["deletes", 366, 0],
])("pruning %s an alert of %i days, with its delivery", async (_, days, expectedCount) => {
  await createAlertAged(days);
  await pruneAlerts(server.context);

  expect(await server.context.db.$count(alerts)).toBe(expectedCount);
  expect(await server.context.db.$count(alertDeliveries)).toBe(expectedCount);
});

test("pruning deletes 5,000 alerts in one job, and the rest in the next", async () => {
  const { db } = server.context;
  await createAlertAged(366);
  await db.execute(sql`
    insert into alerts (item_id, user_id, rule_name, match_reason, created_at)
    select item_id, user_id, rule_name, match_reason, created_at from alerts, generate_series(1, 5001)`);

  await pruneAlerts(server.context);
  expect(await db.$count(alerts)).toBe(2);
  await server.runJobs();
  expect(await db.$count(alerts)).toBe(0);
});
