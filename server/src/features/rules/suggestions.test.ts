import { describe, expect, it } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { cves } from "../cves/tables.ts";
import { refreshSuggestions } from "./suggestions.ts";

const server = setUpTestServer();

/** Replaces the stored CVEs with one for each vendor and product pair. */
async function storeProducts(...products: [string, string][]) {
  const { db } = server.context;
  await db.delete(cves);
  await db.insert(cves).values(
    products.map(([vendor, product], index) => ({
      id: `CVE-2026-100${index}`,
      affectedProducts: [{ vendor, product, versions: [] }],
    })),
  );
  await refreshSuggestions(db);
}

async function getSuggestions(q: string) {
  const user = await createTestUser(server);
  return (await user.api.get("/rules/suggestions").query({ q }).expect(200)).body.items;
}

describe("GET /rules/suggestions", () => {
  it("lists vendors and products by prefix, those with the most CVEs first", async () => {
    await storeProducts(["Fortinet", "FortiOS"], ["fortinet", "fortiweb"], ["acme", "comfort"]);

    expect(await getSuggestions("FORT")).toEqual([
      { name: "Fortinet", cveCount: 2 },
      { name: "FortiOS", cveCount: 1 },
      { name: "fortiweb", cveCount: 1 },
    ]);
  });

  it("shows CPE underscores as spaces", async () => {
    await storeProducts(["apache", "http_server"]);

    expect(await getSuggestions("http s")).toMatchObject([{ name: "http server" }]);
  });

  it("includes the product of a KEV listing", async () => {
    const kevProduct = { vendor: "Acme", product: "Gateway", versions: [] };
    await server.context.db.insert(cves).values({ id: "CVE-2026-1000", kevProduct });
    await refreshSuggestions(server.context.db);

    expect(await getSuggestions("gate")).toMatchObject([{ name: "Gateway" }]);
  });

  it("follows changes to the CVE data", async () => {
    await storeProducts(["acme", "alpha"]);
    await storeProducts(["acme", "beta"], ["acme", "gamma"]);

    expect(await getSuggestions("a")).toEqual([{ name: "acme", cveCount: 2 }]);
  });

  it.each(["", "%", "_", "\\", "n/"])("suggests nothing for “%s”", async (q) => {
    await storeProducts(["n/a", "gateway"]);

    expect(await getSuggestions(q)).toEqual([]);
  });
});
