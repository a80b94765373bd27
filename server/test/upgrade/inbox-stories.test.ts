import { expect, test } from "vitest";

import { setUpUpgradedServer } from "./upgraded-server.ts";

const { signInAs } = setUpUpgradedServer(`
  insert into alerts (item_id, user_id, rule_name, match_reason, created_at)
  select item_id, user_id, 'Deleted rule', match_reason, created_at from alerts
  where rule_name = 'Gateways' and read`);

test("an item's alerts from before the upgrade become one entry", async () => {
  const user = await signInAs("pro");

  expect((await user.getBody("/alerts")).items).toContainEqual(
    expect.objectContaining({ alertCount: 2, ruleCount: 2, read: false }),
  );
});
