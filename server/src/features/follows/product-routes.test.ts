import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { insertItem, storeTestEntries } from "../../../test/test-items.ts";
import {
  CURATED_IDS,
  followProducts,
  FORTIOS,
  JENKINS,
  listAllPages,
  saveProductCve,
} from "../../../test/test-products.ts";
import { buildCveRecord } from "../../../test/test-records.ts";
import { getTimeDaysAgo, searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";
import { saveCves, saveRecords } from "../ingestion/save-cves.ts";
import { MAX_CHECKED_CVE_COUNT } from "./product-cves.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getBody(path: string) {
  return (await user.api.get(path).expect(200)).body;
}

async function listTitles(path: string, query: object) {
  return (await listAllPages(user, path, query)).map(({ title }) => title);
}

describe("a CVE's products", () => {
  it("are on the CVE and on its items", async () => {
    const { id } = await saveProductCve(server);
    await storeTestEntries(server, [{ cveIds: [id] }]);

    expect((await getBody(`/cves/${id}`)).products).toEqual([FORTIOS]);
    expect((await getBody("/items")).items[0].products).toEqual([FORTIOS]);
  });

  it("move when the record names another", async () => {
    const { id } = await saveProductCve(server);
    await saveProductCve(server, { vendor: "Jenkins", product: "Jenkins" });

    expect(await getBody("/products/fortios")).toMatchObject({ cveCount: 0 });
    expect((await getBody("/products/fortios/cves")).items).toEqual([]);
    expect((await getBody("/products/jenkins/cves")).items).toMatchObject([{ id }]);
  });

  it("are limited to 20 in a list, and complete in an item's productIds", async () => {
    const products = CURATED_IDS.slice(0, 25).map((id) => ({ id, name: id }));
    const { id } = await insertItem(server, { products });

    expect((await getBody("/items")).items[0].products).toHaveLength(20);
    expect((await getBody(`/items/${id}`)).productIds).toHaveLength(25);
  });
});

describe("GET /products/{id}", () => {
  it("counts 12 months of CVEs, with the exploited ones", async () => {
    await saveProductCve(server, { id: "CVE-2026-0001", publishedAt: "2026-01-31T23:59:59.000Z" });
    await saveProductCve(server, { id: "CVE-2026-0002", publishedAt: "2026-02-01T00:00:00.000Z" });
    await saveProductCve(server, { id: "CVE-2027-0001" });
    await saveCves(server.context, [{ id: "CVE-2027-0001", kev: true }], { shouldAlert: false });

    const { monthlyCounts } = await getBody("/products/fortios");

    expect(monthlyCounts).toHaveLength(12);
    expect(monthlyCounts.filter(({ cveCount }) => cveCount > 0)).toEqual([
      { month: "2026-02", cveCount: 1, exploitedCount: 0 },
      { month: "2027-01", cveCount: 1, exploitedCount: 1 },
    ]);
  });

  it("has the caller's follow", async () => {
    await user.api.put("/me/products/fortios").send({ version: "7.4.2" });

    expect((await getBody("/products/fortios")).follow).toMatchObject({ version: "7.4.2" });
    expect((await getBody("/products/jenkins")).follow).toBeNull();
  });

  it("returns 404 for an unknown product", async () => {
    await user.api.get("/products/nobody.nothing").expect(404);
  });
});

describe("with a version", () => {
  beforeEach(async () => {
    await saveProductCve(server, { id: "CVE-2027-0004", fixedIn: "7.4.5" });
    await saveProductCve(server, { id: "CVE-2027-0003", fixedIn: "7.4.1" });
    await saveProductCve(server, { id: "CVE-2027-0002", fixedIn: "7.4.3" });
    const affected = [{ vendor: "Fortinet", product: "FortiOS", versions: [] }];
    await saveProductCve(server, { affected, publishedAt: "2019-01-01T00:00:00.000Z" });
  });

  it("each CVE of any age has its status and fix, newest first", async () => {
    const cves = await listAllPages(user, "/products/fortios/cves", { version: "7.4.2", limit: 3 });

    expect(cves).toMatchObject([
      { id: "CVE-2027-0004", versionStatus: "affected", fixedVersion: "7.4.5" },
      { id: "CVE-2027-0003", versionStatus: "not_listed", fixedVersion: null },
      { id: "CVE-2027-0002", versionStatus: "affected", fixedVersion: "7.4.3" },
      { id: "CVE-2027-0001", versionStatus: "unknown", fixedVersion: null },
    ]);
  });

  it("the CVEs are filtered by status, without gaps between pages", async () => {
    const query = { version: "7.4.2", versionStatus: ["affected", "unknown"], limit: 1 };

    const cves = await listAllPages(user, "/products/fortios/cves", query);

    expect(cves.map(({ id }) => id)).toEqual(["CVE-2027-0004", "CVE-2027-0002", "CVE-2027-0001"]);
  });

  it("the check counts each status and finds one fix for all", async () => {
    expect(await getBody("/products/fortios/version-check?version=7.4.2")).toEqual({
      affectedCount: 2,
      unknownCount: 1,
      notListedCount: 1,
      uncheckedCount: 0,
      fixedVersion: "7.4.5",
      fixedCount: 2,
    });
  });

  it("a CVE reports whether the caller's version is affected", async () => {
    await user.api.put("/me/products/fortios").send({ version: "7.4.2" });
    await user.api.put("/me/products/jenkins");

    expect((await getBody("/cves/CVE-2027-0002/followed-products")).items).toMatchObject([
      { ...FORTIOS, version: "7.4.2", versionStatus: "affected", fixedVersion: "7.4.3" },
    ]);
  });

  describe("when the affected CVEs are older than those that one request checks", () => {
    beforeEach(async () => {
      const versions = [{ version: "8.0.0", lessThan: "8.0.1", status: "affected" }];
      const affected = [
        { vendor: "Fortinet", product: "FortiOS", defaultStatus: "unaffected", versions },
      ];
      const records = range(MAX_CHECKED_CVE_COUNT).map((index) =>
        buildCveRecord({
          id: `CVE-2027-${10_000 + index}`,
          affected,
          publishedAt: "2027-01-10T00:00:00.000Z",
        }),
      );
      await saveRecords(server.context, "nvd", records, { shouldAlert: false });
    });

    it("the filter finds the affected ones on a later page", async () => {
      const query = { version: "7.4.2", versionStatus: "affected" };

      expect(await listAllPages(user, "/products/fortios/cves", query)).toHaveLength(2);
    });

    it("the check reports how many it omitted", async () => {
      const { uncheckedCount } = await getBody("/products/fortios/version-check?version=7.4.2");

      expect(uncheckedCount).toBe(4);
    });
  });
});

describe("items by product", () => {
  const MY_PRODUCTS = { feedView: "my_products", limit: 2 };

  beforeEach(async () => {
    const rows = [
      { title: "Both", products: [FORTIOS, JENKINS], severity: "critical" as const },
      { title: "Jenkins", products: [JENKINS] },
      { title: "Hidden", products: [FORTIOS], isHidden: true },
      { title: "None" },
      { title: "Record", products: [FORTIOS], feedViews: ["all_cves" as const] },
      { title: "Old", products: [FORTIOS], severity: "critical" as const },
    ];
    for (const [index, row] of rows.entries()) {
      await insertItem(server, { publishedAt: getTimeDaysAgo(index), ...row });
    }
  });

  it("My products lists each item of the followed products once", async () => {
    await followProducts(user, ["fortios", "jenkins"]);

    expect(await listTitles("/items", MY_PRODUCTS)).toEqual(["Both", "Jenkins", "Record", "Old"]);
  });

  it("My products pages through items that share a publication time", async () => {
    for (const _ of range(5)) await insertItem(server, { products: [JENKINS, FORTIOS] });
    await followProducts(user, ["fortios", "jenkins"]);

    const items = await listAllPages(user, "/items", MY_PRODUCTS);

    expect(new Set(items.map(({ id }) => id)).size).toBe(9);
    expect(items).toHaveLength(9);
  });

  it("My products applies the severity filter", async () => {
    await followProducts(user, ["fortios", "jenkins"]);

    const titles = await listTitles("/items", { ...MY_PRODUCTS, severity: "critical" });

    expect(titles).toEqual(["Both", "Old"]);
  });

  it("My products is empty without follows", async () => {
    expect(await listTitles("/items", MY_PRODUCTS)).toEqual([]);
  });

  it("My products omits follows beyond the limit", async () => {
    const otherIds = CURATED_IDS.filter((id) => id !== "fortios" && id !== "jenkins").slice(0, 9);
    await setTier(server, user.id, "pro");
    await followProducts(user, [...otherIds, "jenkins", "fortios"]).expect(200);
    await setTier(server, user.id, "free");

    expect(await listTitles("/items", MY_PRODUCTS)).toEqual(["Both", "Jenkins"]);
  });

  it("a product's news omits CVE records", async () => {
    expect(await listTitles("/products/fortios/items", { limit: 1 })).toEqual(["Both", "Old"]);
  });

  it("search filters by product on Free", async () => {
    expect(await searchTitles(user, { productId: "jenkins" })).toEqual(["Both", "Jenkins"]);
  });

  it("an export filters by product", async () => {
    await setTier(server, user.id, "pro");

    const response = await user.api.get("/items/export?productId=fortios").expect(200);

    expect(response.headers["x-row-count"]).toBe("3");
  });
});
