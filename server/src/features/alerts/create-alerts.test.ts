import { subDays, subHours } from "date-fns";
import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import {
  changeCve,
  createSubscriber,
  createTestRule,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { epssScores } from "../epss/tables.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import type { RuleChanges } from "../rules/schemas.ts";
import { matchItems } from "./match-items.ts";

const { server, pushGateway } = setUpAlertServer();

const CVE_ID = "CVE-2027-1001";
const ARTICLE = { externalId: "article", title: "OpenSSL advisory", cveIds: [CVE_ID] };

describe("a new item", () => {
  it("creates an alert and a push for a user whose keyword it contains", async () => {
    const user = await createSubscriber(server, { name: "TLS", keywords: ["openssl"] });
    await publishEntries(server, [{ ...ARTICLE, statedSeverity: "critical" }, { title: "Other" }]);

    const inbox = await listInbox(user);
    expect(inbox).toMatchObject([
      {
        ruleId: user.rule.id,
        ruleName: "TLS",
        item: { title: "OpenSSL advisory" },
        matchReason: "“openssl” in the title",
        read: false,
        deliveries: [{ channel: "push", status: "sent", reason: null }],
      },
    ]);
    expect(pushGateway.sends).toMatchObject([
      {
        userId: user.id,
        payload: { title: "Critical · TLS", badge: 1, data: { itemId: inbox[0].item.id } },
      },
    ]);
  });

  it.each<[RuleChanges, string]>([
    [{ keywords: ['"acme"'] }, "“acme” in the affected products"],
    [{ keywords: [CVE_ID] }, `“${CVE_ID}” among the CVEs`],
    [{ kevOnly: true }, "Known exploited"],
    [{ frameworks: ["gdpr"] }, "Relevant to GDPR"],
    [{ sourceIds: ["vendor"] }, "From Acme PSIRT"],
    [{ severities: ["critical"] }, "Critical: CVSS 9.8"],
  ])("explains a match of %j as “%s”", async (fields, matchReason) => {
    const user = await createSubscriber(server, fields);
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8, kev: true });
    await publishEntries(server, [{ ...ARTICLE, title: "GDPR notice" }], { sourceId: "vendor" });

    expect(await listInbox(user)).toMatchObject([{ matchReason }]);
  });
});

describe("a later change", () => {
  it("fires a critical rule once when an unscored CVE scores 9.8", async () => {
    const user = await createSubscriber(server, { severities: ["critical"] }, "free");
    await publishEntries(server, [ARTICLE]);
    expect(await listInbox(user)).toEqual([]);

    server.clock.advance({ days: 10 });
    for (const cvssScore of [9.8, 10, 7.5, 9.1]) await changeCve(server, { id: CVE_ID, cvssScore });

    expect(await listInbox(user)).toMatchObject([{ matchReason: "Now Critical: CVSS 9.8" }]);
    expect(pushGateway.sends).toHaveLength(1);
  });

  it("fires when the EPSS passes the minimum", async () => {
    const user = await createSubscriber(server, { minEpss: 0.1 });
    await publishEntries(server, [ARTICLE]);
    const score = { cveId: CVE_ID, score: 0.3, percentile: 0.9, scoreDate: "2027-01-10" };
    await server.context.db.insert(epssScores).values(score);
    await changeCve(server, { id: CVE_ID });

    expect(await listInbox(user)).toMatchObject([{ matchReason: "EPSS passed 10%" }]);
  });

  it.each<[RuleChanges, string]>([
    [{ kevOnly: true }, "Now known exploited"],
    [{ severities: ["high"] }, "Now High"],
    [{ keywords: ["router"] }, "Updated: “router” in the affected products"],
  ])("explains a KEV listing to %j as “%s”", async (fields, matchReason) => {
    const user = await createSubscriber(server, fields);
    await publishEntries(server, [ARTICLE]);
    const kevProduct = { vendor: "Acme", product: "Router", versions: [] };
    await changeCve(server, { id: CVE_ID, cvssScore: 5, kev: true, kevProduct });

    expect(await listInbox(user)).toMatchObject([{ matchReason }]);
  });

  it("fires nothing for an item fetched more than 30 days ago", async () => {
    const user = await createSubscriber(server, { severities: ["critical"] });
    await publishEntries(server, [ARTICLE]);
    server.clock.advance({ days: 31 });
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(await listInbox(user)).toEqual([]);
  });

  it("fires nothing for an item fetched before the rule was created", async () => {
    await publishEntries(server, [ARTICLE]);
    server.clock.advance({ minutes: 1 });
    const user = await createSubscriber(server, { severities: ["critical"] });
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(await listInbox(user)).toEqual([]);
  });
});

describe("suppression", () => {
  it("fires nothing for a first import, then or when it is polled again", async () => {
    const user = await createSubscriber(server);
    await publishEntries(server, [ARTICLE], { shouldAlert: false });
    await publishEntries(server, [ARTICLE]);

    expect(await listInbox(user)).toEqual([]);
  });

  it("fires once across repeated polls and an edited entry", async () => {
    const user = await createSubscriber(server);
    for (const entry of [ARTICLE, ARTICLE, { ...ARTICLE, title: "Update" }])
      await publishEntries(server, [entry]);

    expect(await listInbox(user)).toHaveLength(1);
  });

  it.each<[string, RuleChanges]>([
    ["editing", { keywords: ["kernel"] }],
    ["re-enabling", { enabled: false }],
  ])("fires nothing after %s a rule, even when the item changes", async (_, fields) => {
    const user = await createSubscriber(server, fields);
    await publishEntries(server, [ARTICLE]);
    await user.api.patch(`/rules/${user.rule.id}`).send({ keywords: ["openssl"], enabled: true });
    await changeCve(server, { id: CVE_ID, cvssScore: 9.8 });

    expect(await listInbox(user)).toEqual([]);
  });

  it("allows publication up to 24 hours before the rule was created", async () => {
    const user = await createSubscriber(server);
    const now = server.clock.now();
    await publishEntries(
      server,
      [24, 25].map((age) => ({ title: `${age}h`, publishedAt: subHours(now, age) })),
    );

    expect(await listInbox(user)).toMatchObject([{ item: { title: "24h" } }]);
  });

  it("allows publication up to 7 days before the fetch", async () => {
    const user = await createSubscriber(server);
    server.clock.advance({ days: 20 });
    const now = server.clock.now();
    await publishEntries(
      server,
      [7, 8].map((age) => ({ title: `${age}d`, publishedAt: subDays(now, age) })),
    );

    expect(await listInbox(user)).toMatchObject([{ item: { title: "7d" } }]);
  });
});

describe("workers", () => {
  it("create one alert and one push when they race on the same job", async () => {
    const user = await createSubscriber(server);
    await storeTestEntries(server, [ARTICLE]);
    const changes = await takeItemChanges(server);
    await Promise.all(range(4).map(() => matchItems(server.context, changes)));
    await server.runJobs();

    expect(await listInbox(user)).toHaveLength(1);
    expect(pushGateway.sends).toHaveLength(1);
  });

  it("store no alert when its delivery cannot be enqueued", async () => {
    const user = await createSubscriber(server);
    await storeTestEntries(server, [ARTICLE]);
    vi.spyOn(server.context.jobQueue, "insert").mockRejectedValueOnce(new Error("Queue is down"));

    await expect(matchItems(server.context, await takeItemChanges(server))).rejects.toThrow(
      "Queue is down",
    );
    expect(await listInbox(user)).toEqual([]);
  });

  it("reuse the matcher until a rule changes", async () => {
    const user = await createSubscriber(server);
    const matcher = await getActiveRuleMatcher(server.context);
    await publishEntries(server, [ARTICLE]);
    await user.api.get("/rules");
    expect(await getActiveRuleMatcher(server.context)).toBe(matcher);

    await createTestRule(user);
    expect(await getActiveRuleMatcher(server.context)).not.toBe(matcher);
  });
});
