import { randomUUID } from "node:crypto";

import { subDays } from "date-fns";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { addTestMember, createTestOrg, expireEntitlement } from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { users } from "../auth/tables.ts";
import type { FrameworkMatch } from "../frameworks/schemas.ts";

const server = setUpTestServer();
let admin: TestUser;
let orgId: string;

beforeEach(async () => {
  ({ admin, orgId } = await createTestOrg(server));
});

function insertMatchedItem(
  frameworks: string[],
  { ageDays = 0, matchType = "scope" as FrameworkMatch["matchType"], fields = {} } = {},
) {
  return insertItem(server, {
    publishedAt: subDays(server.clock.now(), ageDays),
    frameworks,
    frameworkMatches: frameworks.map((id) => ({
      id,
      matchType,
      evidence: "breach",
      control: null,
    })),
    ...fields,
  });
}

function acknowledgeItem(user: TestUser, itemId: string, note = "") {
  return user.api
    .put(`/compliance/items/${itemId}/acknowledgement`)
    .send({ resolution: "remediated", note })
    .expect(200);
}

async function getAcknowledgement(itemId: string) {
  return (await admin.api.get(`/compliance/items/${itemId}/acknowledgement`)).body.acknowledgement;
}

async function getDashboard(days = 30) {
  return (await admin.api.get("/compliance/dashboard").query({ days }).expect(200)).body;
}

/** Reads every page, two items at a time. */
async function listAllItems(query: object, cursor?: string): Promise<{ item: { id: string } }[]> {
  const { body } = await admin.api
    .get("/compliance/items")
    .query({ ...query, cursor, limit: 2 })
    .expect(200);
  return body.nextCursor === null
    ? body.items
    : [...body.items, ...(await listAllItems(query, body.nextCursor))];
}

describe("dashboard", () => {
  test("each framework has 30 and 90-day counts of visible items", async () => {
    const recentItem = await insertMatchedItem(["gdpr"], { ageDays: 29 });
    await insertMatchedItem(["gdpr"], { ageDays: 31 });
    await insertMatchedItem(["gdpr"], { ageDays: 91 });
    await insertMatchedItem(["gdpr"], { fields: { isHidden: true } });
    await acknowledgeItem(admin, recentItem.id);

    const { frameworks } = await getDashboard();

    expect(frameworks).toHaveLength(15);
    expect(frameworks).toContainEqual(
      expect.objectContaining({
        id: "gdpr",
        last30Days: { total: 1, acknowledged: 1, open: 0 },
        last90Days: { total: 2, acknowledged: 1, open: 1 },
      }),
    );
  });

  test("the totals count an item of several frameworks once", async () => {
    await insertMatchedItem(["gdpr", "hipaa"]);
    await insertMatchedItem([]);

    expect((await getDashboard()).totals).toEqual({ total: 1, acknowledged: 0, open: 1 });
  });

  test("only open items whose due date has passed are overdue", async () => {
    const overdueFields = { kevDueDate: "2027-01-09" };
    await insertMatchedItem(["soc-2", "dora"], { fields: overdueFields });
    await insertMatchedItem(["soc-2"], { fields: { kevDueDate: "2027-01-10" } });
    await acknowledgeItem(
      admin,
      (await insertMatchedItem(["soc-2"], { fields: overdueFields })).id,
    );

    expect((await getDashboard()).overdueCount).toBe(1);
    expect(await listAllItems({ status: "overdue" })).toHaveLength(1);
  });

  test("a framework that a colleague pinned comes first", async () => {
    const member = await addTestMember(server, orgId);
    await member.api.put("/frameworks/hipaa/pin").expect(204);

    const { frameworks } = await getDashboard();

    expect(frameworks.slice(0, 2)).toMatchObject([
      { id: "hipaa", isPinned: true },
      { isPinned: false },
    ]);
  });

  test("a Pro user gets the tier limit error", async () => {
    const user = await createTestUser(server, { tier: "pro" });

    expect((await user.api.get("/compliance/dashboard")).body.featureId).toBe(
      "compliance_dashboard",
    );
  });

  test("a lapsed organisation gets the tier limit error", async () => {
    await expireEntitlement(server, admin);

    expect((await admin.api.get("/compliance/dashboard")).body.code).toBe("tier_limit");
  });
});

describe("drill-down", () => {
  test.each([30, 90])("every %i-day count equals the length of its list", async (days) => {
    for (const index of range(14)) {
      const frameworks = index % 2 === 0 ? ["gdpr", "nis2"] : ["gdpr"];
      const item = await insertMatchedItem(frameworks, { ageDays: (index % 5) * 30 });
      if (index % 3 === 0) await acknowledgeItem(admin, item.id);
    }
    const countListedItems = async (framework?: string) => ({
      total: (await listAllItems({ days, framework })).length,
      open: (await listAllItems({ days, framework, status: "open" })).length,
      acknowledged: (await listAllItems({ days, framework, status: "acknowledged" })).length,
    });

    const { totals, frameworks } = await getDashboard(days);

    expect(totals.total).toBe(days === 30 ? 6 : 12);
    expect(await countListedItems()).toEqual(totals);
    for (const framework of frameworks) {
      expect(await countListedItems(framework.id)).toEqual(framework[`last${days}Days`]);
    }
  });

  test("an item includes the match of the chosen framework only", async () => {
    await insertMatchedItem(["gdpr", "nis2"]);

    expect(await listAllItems({ framework: "nis2" })).toMatchObject([
      { matches: [{ id: "nis2", evidence: "breach" }], acknowledgement: null },
    ]);
  });

  test("the match type narrows the list", async () => {
    const { id } = await insertMatchedItem(["gdpr"], { matchType: "direct" });
    await insertMatchedItem(["gdpr"], { matchType: "scope" });

    expect(await listAllItems({ framework: "gdpr", matchType: "direct" })).toMatchObject([
      { item: { id } },
    ]);
  });
});

describe("acknowledgements", () => {
  test("colleagues see who acknowledged an item and when, in every framework", async () => {
    const member = await addTestMember(server, orgId);
    const item = await insertMatchedItem(["gdpr", "nis2"]);

    await acknowledgeItem(member, item.id, " Patched ");

    const acknowledgement = {
      resolution: "remediated",
      note: "Patched",
      userEmail: member.email,
      at: server.clock.now().toISOString(),
    };
    expect(await listAllItems({ framework: "gdpr" })).toMatchObject([{ acknowledgement }]);
    expect(await listAllItems({ framework: "nis2" })).toMatchObject([{ acknowledgement }]);
  });

  test("acknowledging again replaces the note", async () => {
    const item = await insertMatchedItem(["gdpr"]);
    await acknowledgeItem(admin, item.id, "First");

    await acknowledgeItem(admin, item.id, "Second");

    expect((await getAcknowledgement(item.id)).note).toBe("Second");
  });

  test("a bulk acknowledgement keeps an existing note", async () => {
    const [first, second] = [await insertMatchedItem(["gdpr"]), await insertMatchedItem(["gdpr"])];
    await acknowledgeItem(admin, first.id, "Patched");

    const response = await admin.api
      .post("/compliance/acknowledgements")
      .send({ itemIds: [first.id, second.id, second.id], resolution: "reviewed" });

    expect(response.body).toMatchObject({ acknowledgedCount: 1 });
    expect((await getAcknowledgement(first.id)).note).toBe("Patched");
  });

  test("a bulk acknowledgement with an unknown item changes nothing", async () => {
    const item = await insertMatchedItem(["gdpr"]);

    await admin.api
      .post("/compliance/acknowledgements")
      .send({ itemIds: [item.id, randomUUID()], resolution: "reviewed" })
      .expect(404);

    expect(await getAcknowledgement(item.id)).toBeNull();
  });

  test("a reopened item counts as open", async () => {
    const item = await insertMatchedItem(["gdpr"]);
    await acknowledgeItem(admin, item.id);

    await admin.api.delete(`/compliance/items/${item.id}/acknowledgement`).expect(204);

    expect((await getDashboard()).totals.open).toBe(1);
  });

  test("an acknowledgement is kept after its author's account is deleted, without the address", async () => {
    const member = await addTestMember(server, orgId);
    const item = await insertMatchedItem(["gdpr"]);
    await acknowledgeItem(member, item.id, "Patched");

    await server.context.db.delete(users).where(eq(users.id, member.id));

    expect(await getAcknowledgement(item.id)).toMatchObject({
      note: "Patched",
      userId: null,
      userEmail: null,
    });
    expect((await admin.api.get("/compliance/export")).text).toContain("Patched,Deleted account");
  });
});
