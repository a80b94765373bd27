import { beforeEach, describe, expect, test } from "vitest";

import { getDashboard, insertFrameworkItem } from "../../../test/test-compliance.ts";
import { addTestMember, createTestOrg } from "../../../test/test-orgs.ts";
import { followProducts, FORTIOS, JENKINS, listAllPages } from "../../../test/test-products.ts";
import { buildFrameworkMatch } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let admin: TestUser;
let orgId: string;

beforeEach(async () => {
  ({ admin, orgId } = await createTestOrg(server));
});

async function listTitles(path: string, query: object = {}): Promise<string[]> {
  const entries = await listAllPages(admin, path, query);
  return entries.map((entry) => (entry.item ?? entry).title).toSorted();
}

describe("product scope", () => {
  beforeEach(async () => {
    await insertFrameworkItem(server, {
      title: "Followed",
      kind: "cve_record",
      products: [FORTIOS],
    });
    await insertFrameworkItem(server, { title: "Other", kind: "cve_record", products: [JENKINS] });
  });

  test("every flaw counts while no product is followed", async () => {
    expect((await getDashboard(admin)).totals.total).toBe(2);
  });

  describe("with a followed product", () => {
    beforeEach(() => followProducts(admin, [FORTIOS.id]));

    test("the dashboard and its list hold only that product's flaws", async () => {
      expect((await getDashboard(admin)).totals.total).toBe(1);
      expect(await listTitles("/compliance/items")).toEqual(["Followed"]);
    });

    test("the scope `all` counts every flaw", async () => {
      expect((await getDashboard(admin, { productScope: "all" })).totals.total).toBe(2);
    });

    test("a framework's count and its items follow the scope", async () => {
      const { body } = await admin.api.get("/frameworks/gdpr");
      const query = { framework: "gdpr", productScope: "followed" };

      expect(body.itemCounts.total.last30Days).toBe(1);
      expect(await listTitles("/items/search", query)).toEqual(["Followed"]);
    });

    test.each(["/compliance/export", "/items/export"])("%s follows the scope", async (path) => {
      const { headers } = await admin.api
        .get(path)
        .query({ framework: "gdpr", productScope: "followed" });

      expect(headers["x-row-count"]).toBe("1");
    });

    test("a search is not narrowed unless it sets productScope", async () => {
      expect(await listTitles("/items/search", { framework: "gdpr" })).toEqual([
        "Followed",
        "Other",
      ]);
    });

    test.each([
      ["an article without a CVE or product", {}, 2],
      ["a breach through another product", { products: [JENKINS], tags: ["data-breach"] }, 2],
      [
        "a regulator's note on another product",
        { products: [JENKINS], frameworkMatches: [buildFrameworkMatch("gdpr", "direct")] },
        2,
      ],
      ["an article on another product's flaw", { products: [JENKINS] }, 1],
    ])("%s", async (_name, fields, expectedTotal) => {
      await insertFrameworkItem(server, fields);

      expect((await getDashboard(admin)).totals.total).toBe(expectedTotal);
    });
  });
});

describe("pins", () => {
  test("the totals and their list cover only the pinned frameworks", async () => {
    await insertFrameworkItem(server, { title: "Pinned", frameworks: ["gdpr", "nis2"] });
    await insertFrameworkItem(server, { frameworks: ["hipaa"], kevDueDate: "2027-01-01" });
    await admin.api.put("/frameworks/nis2/pin");

    expect(await getDashboard(admin)).toMatchObject({ totals: { total: 1 }, overdueCount: 0 });
    expect(await listTitles("/compliance/items")).toEqual(["Pinned"]);
  });

  test("a member can remove a colleague's pin", async () => {
    await admin.api.put("/frameworks/nis2/pin");

    await (await addTestMember(server, orgId)).api.delete("/frameworks/nis2/pin");

    expect((await admin.api.get("/frameworks/nis2")).body.isPinned).toBe(false);
  });

  test("another organisation does not have them", async () => {
    await admin.api.put("/frameworks/nis2/pin");

    const { admin: otherOrgAdmin } = await createTestOrg(server);

    expect((await otherOrgAdmin.api.get("/frameworks/nis2")).body.isPinned).toBe(false);
  });

  test("a new organisation starts with its founder's", async () => {
    const founder = await createTestUser(server, { tier: "enterprise" });
    await founder.api.put("/frameworks/dora/pin");

    await founder.api.post("/orgs").send({ name: "Bank" });

    expect((await getDashboard(founder)).frameworks[0]).toMatchObject({
      id: "dora",
      isPinned: true,
    });
  });
});

describe("an overdue item that is older than every period", () => {
  beforeEach(() =>
    insertFrameworkItem(server, { title: "Old", ageDays: 200, kevDueDate: "2026-08-01" }),
  );

  test("is in the past-due counts and in no total", async () => {
    const dashboard = await getDashboard(admin, { days: 30 });

    expect(dashboard).toMatchObject({ totals: { total: 0 }, overdueCount: 1 });
    expect(dashboard.frameworks).toContainEqual(
      expect.objectContaining({ id: "gdpr", overdueCount: 1 }),
    );
  });

  test("is in the past-due list", async () => {
    expect(await listTitles("/compliance/items", { status: "overdue", days: 30 })).toEqual(["Old"]);
  });
});
