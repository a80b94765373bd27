import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { deliverPushes } from "../../src/features/alerts/deliver-pushes.ts";
import { items } from "../../src/features/items/tables.ts";
import { routeToWebhooks } from "../../src/features/orgs/route-to-webhooks.ts";
import { webhookDeliveries } from "../../src/features/orgs/tables.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const { server, pushGateway } = setUpUpgradedServer();

const PUSHED_ALERT_ID = "3cc5f17a-cf49-45e1-8365-0a7937ff0641";
const PUSHED_ITEM_ID = "0a58681e-b17b-44e9-9ec9-e786e2a0b0d0";
const POSTED_ITEM_ID = "73f4538d-1327-481a-851c-e94fdf0a69d6";
const TEAM_ID = "6a158a57-c305-4ddf-a2d3-7924cff72a5a";

const runPushJob = () =>
  deliverPushes(server.context, { alertIds: [PUSHED_ALERT_ID] }, { retryCount: 0 });

test("an item that was pushed before the upgrade is not pushed again", async () => {
  await runPushJob();

  expect(pushGateway.sends).toEqual([]);
});

test("an item that was pushed before the upgrade is pushed when it escalates", async () => {
  await server.context.db
    .update(items)
    .set({ cveIds: ["CVE-2027-9999"] })
    .where(eq(items.id, PUSHED_ITEM_ID));
  await runPushJob();

  expect(pushGateway.sends).toHaveLength(1);
});

test("an item that was posted before the upgrade is not posted again", async () => {
  const post = { teamId: TEAM_ID, itemId: POSTED_ITEM_ID, ruleName: "Second", matchReason: "New" };
  await routeToWebhooks(server.context, [{ ...post, channels: ["slack"] }]);

  expect(
    await server.context.db
      .select()
      .from(webhookDeliveries)
      .where(eq(webhookDeliveries.itemId, POSTED_ITEM_ID)),
  ).toMatchObject([{ status: "sent" }]);
});
