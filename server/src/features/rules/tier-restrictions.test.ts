import { countBy, range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { createTestRule, listAllAlerts, publishEntries } from "../../../test/test-alerts.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";
import { enforceRuleLimitsJob } from "./jobs.ts";
import type { RuleChanges } from "./schemas.ts";
import { alertRules } from "./tables.ts";

const server = setUpTestServer();

async function createRules(user: TestUser, ruleCount: number, fields: RuleChanges = {}) {
  const rules = [];
  for (const index of range(ruleCount)) {
    rules.push(await createTestRule(user, { name: `Rule ${index}`, ...fields }));
  }
  return rules;
}

/** A user whose Pro subscription has just lapsed, without a billing event or a job run. */
async function createLapsedUser(fields: RuleChanges = {}) {
  const user = await createTestUser(server, { tier: "pro" });
  const rules = await createRules(user, 6, fields);
  await publishEntries(server, [{ title: "Caches the matcher" }], { sourceId: "cert" });
  server.clock.advance({ days: 370 });
  return { user, rules };
}

async function listEnabledStates(user: TestUser) {
  const { body } = await user.api.get("/rules");
  return body.items.map((rule: { enabled: boolean }) => rule.enabled);
}

describe("limits", () => {
  it.each([
    [{ severities: ["high"] }, "rule_severities"],
    [{ severities: [] }, "rule_severities"],
    [{ excludeKeywords: ["webinar"] }, "exclusions"],
    [{ productsOnly: true }, "product_keywords"],
    [{ minEpss: 0 }, "min_epss"],
    [{ minExploitation: "poc" }, "min_exploitation"],
    [{ kevOnly: true }, "kev_only"],
    [{ frameworks: ["gdpr"] }, "frameworks"],
    [{ channels: ["email"] }, "digests"],
    [{ channels: ["slack"] }, "team_routing"],
  ])("locks %j on the Free tier", async (fields, featureId) => {
    const user = await createTestUser(server);
    const rule = await createTestRule(user);
    const createResponse = await user.api.post("/rules").send({ name: "Rule", ...fields });
    const update = await user.api.patch(`/rules/${rule.id}`).send(fields);

    expect(createResponse.body).toMatchObject({ status: 403, code: "tier_limit", featureId });
    expect(update.body).toEqual(createResponse.body);
  });

  it("creates only 2 of a Free user's concurrent rules", async () => {
    const user = await createTestUser(server);
    const responses = await Promise.all(
      range(8).map(() => user.api.post("/rules").send({ name: "Rule" })),
    );

    expect(countBy(responses, ({ status, body }) => body.featureId ?? status)).toEqual({
      201: 2,
      more_rules: 6,
    });
  });

  it("rejects a Pro user's 11th rule without opening the Paywall", async () => {
    const user = await createTestUser(server, { tier: "pro" });
    await createRules(user, 10);
    const response = await user.api.post("/rules").send({ name: "Rule" });

    expect(response.body).toMatchObject({ status: 409, code: "limit_reached" });
  });
});

describe("downgrade", () => {
  const OLDEST_TWO = [true, true, false, false, false, false];

  it("shows the two oldest rules on and the rest off on the next request", async () => {
    const { user } = await createLapsedUser();

    expect(await listEnabledStates(user)).toEqual(OLDEST_TWO);
  });

  it("disables the excess rules of Free users only, in the job", async () => {
    await createLapsedUser();
    await createRules(await createTestUser(server, { tier: "pro" }), 3);
    await server.context.jobQueue.send(enforceRuleLimitsJob.name, {});
    await server.runJobs();

    const rows = await server.context.db
      .select()
      .from(alertRules)
      .orderBy(alertRules.sequenceNumber);
    expect(rows.map((row) => row.enabled)).toEqual([...OLDEST_TWO, true, true, true]);
  });

  it("keeps the oldest rules among those that were on", async () => {
    const user = await createTestUser(server, { tier: "pro" });
    await createRules(user, 1, { enabled: false });
    await createRules(user, 3);
    await setTier(server, user.id, "free");

    expect(await listEnabledStates(user)).toEqual([false, true, true, false]);
  });

  it("keeps a rule as it was stored and marks it as limited", async () => {
    const { user, rules } = await createLapsedUser({ severities: ["high"], keywords: ["vpn"] });

    expect((await user.api.get(`/rules/${rules[0].id}`)).body).toEqual({
      ...rules[0],
      isLimited: true,
    });
  });

  it("matches only two rules, and only critical items, before the job runs", async () => {
    const { user } = await createLapsedUser({ keywords: ["vpn"] });
    await publishEntries(server, [
      { title: "VPN flaw", statedSeverity: "high" },
      { title: "VPN takeover", statedSeverity: "critical" },
    ]);

    const inbox = await listAllAlerts(user);
    expect(inbox.map((alert: { ruleName: string }) => alert.ruleName).toSorted()).toEqual([
      "Rule 0",
      "Rule 1",
    ]);
    expect(inbox[0].item.severity).toBe("critical");
  });

  it("lets the user rename a limited rule by sending all its fields back", async () => {
    const { user, rules } = await createLapsedUser({ severities: ["high"], kevOnly: true });
    const response = await user.api.put(`/rules/${rules[0].id}`).send({ ...rules[0], name: "VPN" });

    expect(response.body).toMatchObject({ name: "VPN", severities: ["high"] });
  });

  it("lets the user disable push on a rule that keeps its email channel", async () => {
    const { user, rules } = await createLapsedUser({ channels: ["push", "email"] });
    const response = await user.api.patch(`/rules/${rules[0].id}`).send({ channels: ["email"] });

    expect(response.body).toMatchObject({ channels: ["email"] });
  });

  it("enables only as many rules concurrently as were disabled", async () => {
    const { user, rules } = await createLapsedUser();
    await user.api.patch(`/rules/${rules[0].id}`).send({ enabled: false }).expect(200);
    const responses = await Promise.all(
      rules.slice(2).map(({ id }) => user.api.patch(`/rules/${id}`).send({ enabled: true })),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 403: 3 });
  });

  it("distinguishes the rules that it paused from one that the user disabled", async () => {
    const { user, rules } = await createLapsedUser();
    await user.api.patch(`/rules/${rules[0].id}`).send({ enabled: false }).expect(200);
    const { body } = await user.api.get("/rules");

    expect(body.items.slice(0, 3)).toMatchObject([
      { enabled: false, isPausedByPlan: false },
      { enabled: true, isPausedByPlan: false },
      { enabled: false, isPausedByPlan: true },
    ]);
  });
});

describe("a restored plan", () => {
  it("resumes the paused rules in the job, without their restrictions", async () => {
    const { user } = await createLapsedUser({ keywords: ["vpn"] });
    await listEnabledStates(user);
    await setTier(server, user.id, "pro");
    await server.context.jobQueue.send(enforceRuleLimitsJob.name, {});
    await server.runJobs();
    await publishEntries(server, [{ title: "VPN flaw", statedSeverity: "low" }]);

    expect(await listAllAlerts(user)).toHaveLength(6);
  });

  it.each([
    ["a running rule", 0],
    ["a paused rule", 4],
  ])("leaves off %s that the user disabled", async (_, ruleIndex) => {
    const { user, rules } = await createLapsedUser();
    await user.api.patch(`/rules/${rules[ruleIndex].id}`).send({ enabled: false }).expect(200);
    await setTier(server, user.id, "pro");

    expect(await listEnabledStates(user)).toEqual(range(6).map((index) => index !== ruleIndex));
  });

  it("resumes a paused rule that was renamed by sending all its fields back", async () => {
    const { user, rules } = await createLapsedUser();
    const path = `/rules/${rules[5].id}`;
    const { body: pausedRule } = await user.api.get(path);
    await user.api
      .put(path)
      .send({ ...pausedRule, name: "VPN" })
      .expect(200);
    await setTier(server, user.id, "pro");

    expect((await user.api.get(path)).body.enabled).toBe(true);
  });
});
