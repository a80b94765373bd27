import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { applyBillingEvent } from "../../src/features/billing/apply-event.ts";
import { alertRules } from "../../src/features/rules/tables.ts";
import { deriveKeys, hashSecret } from "../../src/lib/secrets.ts";
import { getTier } from "../test-orgs.ts";
import { createTestUser, setTier, TEST_PASSWORD } from "../test-users.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const FREE_ID = "eaa82b22-7eb6-4d82-bab0-96322f4a949d";
const PRO_ID = "4d7c4e0a-3050-4efb-907c-4a7046ed0d0a";
const ADMIN_ID = "d5700c16-1f69-4875-a539-8fe39600a080";
const MEMBER_ID = "497c56cf-6488-4b51-a6bb-9ad2f2fe2162";
const TEAM_ID = "6a158a57-c305-4ddf-a2d3-7924cff72a5a";
const POSTED_ITEM_ID = "73f4538d-1327-481a-851c-e94fdf0a69d6";
const OTHER_ITEM_ID = "9f56e395-d40d-4cf4-be5b-01884abf43e1";
const KEYS = deriveKeys("test-secret-test-secret-test-secret");

const { server, signInAs } = setUpUpgradedServer(`
  insert into alert_rules (owner_id, org_team_id, name, channels, enabled, created_at) values
    ('${FREE_ID}', null, 'Switched off', '{push}', false, '2027-01-09 07:00Z'),
    ('${FREE_ID}', null, 'Second', '{push}', true, '2027-01-09 08:00Z'),
    ('${FREE_ID}', null, 'Over the limit', '{push}', false, '2027-01-09 09:00Z'),
    ('${MEMBER_ID}', '${TEAM_ID}', 'Of a demoted admin', '{push,slack}', true, '2027-01-09 07:00Z'),
    ('${ADMIN_ID}', '${TEAM_ID}', 'Push only', '{push}', true, '2027-01-09 07:00Z');
  insert into alerts (rule_id, item_id, user_id, org_team_id, rule_name, match_reason, created_at)
    select id, '${POSTED_ITEM_ID}', '${MEMBER_ID}', org_team_id, name, 'Critical', created_at
    from alert_rules where name = 'Push only';
  insert into alerts (item_id, user_id, org_team_id, rule_name, match_reason, created_at) values
    ('${OTHER_ITEM_ID}', '${MEMBER_ID}', '${TEAM_ID}', 'Falcon', '“Falcon”', '2027-01-09 07:00Z');
  insert into webhook_deliveries (team_id, item_id, channel, rule_name, match_reason, status, created_at)
    values ('${TEAM_ID}', '${OTHER_ITEM_ID}', 'slack', 'Falcon', '“Falcon”', 'failed', '2027-01-09 07:00Z');
  update team_webhooks set is_disabled = true, last_error = 'The Slack channel is archived.';
  insert into store_trials values ('${hashSecret(KEYS, "pro-store")}', '${PRO_ID}', '2026-01-01Z');
`);

function sendEvent(userId: string, product: "pro_yearly" | "enterprise", storeAccountId: string) {
  return applyBillingEvent(server.context, {
    eventId: randomUUID(),
    userId,
    storeAccountId,
    product,
    state: "active",
    occurredAt: server.clock.now(),
    expiresAt: new Date("2029-01-01Z"),
    seats: product === "enterprise" ? 40 : null,
  });
}

async function deleteFounder() {
  const admin = await signInAs("admin");
  await admin.api.post("/me/delete").send({ password: TEST_PASSWORD }).expect(204);
}

describe("plans", () => {
  test("an upgrade resumes only the rules that are newer than the two enabled ones", async () => {
    await setTier(server, FREE_ID, "pro");

    const { items } = await (await signInAs("free")).getBody("/rules");

    expect(items.map((rule) => rule.enabled)).toEqual([true, false, true, true]);
  });

  test("a subscription that began with a trial moves to the user who restores it", async () => {
    const restoringUser = await createTestUser(server);

    await sendEvent(restoringUser.id, "pro_yearly", "pro-store");

    expect(await getTier(restoringUser)).toBe("pro");
    expect((await (await signInAs("pro")).getBody("/me")).tier).toBe("free");
  });

  test("an organisation receives its deleted founder's next event", async () => {
    await deleteFounder();

    await sendEvent(ADMIN_ID, "enterprise", "invoice-account");

    expect(await (await signInAs("member")).getBody("/orgs/current")).toMatchObject({
      isEntitlementInForce: true,
      seats: { total: 40 },
    });
  });
});

describe("routed rules", () => {
  test("a routed rule is kept after its author is deleted", async () => {
    await deleteFounder();

    const { items } = await (await signInAs("member")).getBody("/rules");

    expect(items[0]).toMatchObject({ name: "Card data", orgTeamId: TEAM_ID, enabled: true });
  });

  test("a demoted admin's rule is personal", async () => {
    const rules = await server.context.db.select().from(alertRules);

    expect(rules.filter(({ ownerId }) => ownerId === MEMBER_ID)).toMatchObject([
      { orgTeamId: null, channels: ["push"] },
    ]);
  });

  test("a post is shown only for the rule that has its channel", async () => {
    const { items } = await (await signInAs("member")).getBody("/alerts");

    const postedAlerts = items.filter(
      ({ itemId, deliveries }) =>
        itemId === POSTED_ITEM_ID && deliveries.some(({ channel }) => channel === "slack"),
    );
    expect(postedAlerts).toMatchObject([{ ruleName: "Card data" }]);
  });

  test("the rule of an account that was deleted earlier is named nowhere", async () => {
    const [admin, member] = [await signInAs("admin"), await signInAs("member")];

    const inbox = await member.getBody("/alerts");
    const failures = await admin.getBody(`/orgs/current/teams/${TEAM_ID}/failed-deliveries`);

    expect(failures.items).toMatchObject([{ ruleName: "Deleted rule" }]);
    expect(JSON.stringify(inbox)).not.toContain("Falcon");
  });
});

test("a disabled webhook is stopped and counts its missed posts", async () => {
  const { teams } = await (await signInAs("admin")).getBody("/orgs/current");

  expect(teams[0].webhooks[0]).toMatchObject({
    stoppedAt: "2027-01-09T15:00:00.000Z",
    missedPostCount: 1,
  });
});
