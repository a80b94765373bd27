import { subHours } from "date-fns";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { insertItem, listStoredItems, storeTestEntries } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { cves } from "../cves/tables.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function listTitles(path: string, { api } = user) {
  const { body } = await api.get(path).expect(200);
  return body.items.map((item: { title: string }) => item.title);
}

describe("GET /items", () => {
  it("requires a token", async () => {
    await server.api.get("/items").expect(401);
  });

  it("pages through every severity, newest first, when items share a date", async () => {
    for (const index of range(12)) {
      const publishedAt = subHours(server.clock.now(), Math.floor(index / 4));
      await insertItem(server, { publishedAt, severity: SEVERITIES[index % 5] });
    }

    const { body: firstPage } = await user.api.get("/items?limit=6");
    const { body: lastPage } = await user.api.get(`/items?limit=6&cursor=${firstPage.nextCursor}`);

    const keys = [...firstPage.items, ...lastPage.items].map((item) => item.publishedAt + item.id);
    expect(new Set(keys).size).toBe(12);
    expect(keys).toEqual(keys.toSorted().toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });

  it("gives the short name of each framework", async () => {
    await insertItem(server, { frameworks: ["pci-dss", "hipaa"] });

    const { body } = await user.api.get("/items").expect(200);

    expect(body.items[0].frameworkNames).toEqual(["PCI DSS", "HIPAA"]);
  });

  it("lists only the requested view", async () => {
    await storeTestEntries(server, [{ title: "Article" }]);
    await storeTestEntries(server, [{ title: "Record", kind: "cve_record" }], { sourceId: "nvd" });

    expect(await listTitles("/items")).toEqual(["Article"]);
    expect(await listTitles("/items?feedView=all_cves")).toEqual(["Record"]);
  });

  it("filters by one severity for a Free user", async () => {
    await insertItem(server, { title: "High", severity: "high" });
    await insertItem(server, { title: "Low", severity: "low" });

    expect(await listTitles("/items?severity=high&severity=high")).toEqual(["High"]);
  });

  it("locks several severities for a Free user", async () => {
    const { body } = await user.api.get("/items?severity=high&severity=low").expect(403);

    expect(body).toMatchObject({ code: "tier_limit", featureId: "multiple_severities" });
  });

  it("filters by several severities for a Pro user", async () => {
    for (const severity of SEVERITIES) await insertItem(server, { title: severity, severity });
    const proUser = await createTestUser(server, { tier: "pro" });

    const titles = await listTitles("/items?severity=high&severity=low", proUser);

    expect(titles.toSorted()).toEqual(["high", "low"]);
  });

  it.each(["feedView=popular", "severity=severe", "cursor=abc"])("rejects %s", async (query) => {
    await user.api.get(`/items?${query}`).expect(400);
  });
});

describe("GET /items/{id}", () => {
  it("gives each source of a merged item its own link", async () => {
    await storeTestEntries(server, [{ summary: "Same", url: "https://news.example/a" }]);
    const duplicate = { summary: "Same", url: "https://cert.example/b" };
    await storeTestEntries(server, [duplicate], { sourceId: "cert" });
    const [item] = await listStoredItems(server);

    const { body } = await user.api.get(`/items/${item!.id}`).expect(200);

    expect(body.sources).toEqual([
      { id: "news", name: "Example News", url: "https://news.example/a" },
      { id: "cert", name: "Example CERT", url: "https://cert.example/b" },
    ]);
  });

  it("names each matched framework", async () => {
    await storeTestEntries(server, [{ title: "Regulator issues GDPR fine" }]);
    const [item] = await listStoredItems(server);

    const { body } = await user.api.get(`/items/${item!.id}`);

    expect(body.frameworkMatches).toMatchObject([
      { id: "gdpr", name: expect.stringContaining("GDPR") },
    ]);
  });

  it("lists the visible items of other stories that share a CVE", async () => {
    const item = await insertItem(server, { cveIds: ["CVE-2027-0001", "CVE-2027-0002"] });
    await insertItem(server, { title: "Related", cveIds: item.cveIds });
    await insertItem(server, { cveIds: ["CVE-2027-0001"], isHidden: true });
    await insertItem(server, { cveIds: ["CVE-2027-0003"] });
    await insertItem(server, { cveIds: item.cveIds, storyId: item.storyId });

    const { body } = await user.api.get(`/items/${item.id}`);

    expect(body.relatedItems).toMatchObject([{ title: "Related" }]);
  });

  it("shows the worst of hundreds of CVEs and pages through the rest", async () => {
    const cveIds = range(1000, 1300).map((sequence) => `CVE-2027-${sequence}`);
    await server.context.db.insert(cves).values([
      { id: "CVE-2027-1200", cvssScore: 9.8 },
      { id: "CVE-2027-1250", cvssScore: 6.5, kev: true },
    ]);
    const item = await insertItem(server, { cveIds });

    const { body } = await user.api.get(`/items/${item.id}`);
    const listedCves: { id: string }[] = body.cves;
    for (let cursor = body.cvesNextCursor; cursor !== null;) {
      const page = await user.api.get(`/items/${item.id}/cves?limit=100&cursor=${cursor}`);
      listedCves.push(...page.body.items);
      cursor = page.body.nextCursor;
    }

    const listedIds = listedCves.map((cve) => cve.id);
    expect(body.cveCount).toBe(300);
    expect(listedIds.slice(0, 2)).toEqual(["CVE-2027-1250", "CVE-2027-1200"]);
    expect(listedIds.toSorted()).toEqual(cveIds);
  });

  it("returns 404 for an unknown id", async () => {
    await user.api.get(`/items/${crypto.randomUUID()}`).expect(404);
  });
});

describe("GET /cves/{id}/items", () => {
  it("lists the items that name the CVE, regardless of the id's case", async () => {
    await insertItem(server, { title: "Named", cveIds: ["CVE-2027-0001"] });
    await insertItem(server, { cveIds: ["CVE-2027-00012"] });

    expect(await listTitles("/cves/cve-2027-0001/items")).toEqual(["Named"]);
  });
});

describe("GET /tags", () => {
  it("lists the vocabulary", async () => {
    const { body } = await user.api.get("/tags").expect(200);

    expect(body.items).toContainEqual({ id: "ransomware", name: "Ransomware" });
  });
});
