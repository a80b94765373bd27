import { describe, expect, it } from "vitest";

import { buildAffected } from "../../../test/test-fixes.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import type { AffectedVersion } from "../cves/cve-record.ts";
import { cves } from "../cves/tables.ts";

const server = setUpTestServer();
const CVE_ID = "CVE-2027-0001";
const UNFIXED = { version: "7.4.0", lessThanOrEqual: "7.4.2" };
const FIXED = { ...UNFIXED, changes: [{ at: "7.4.3", status: "unaffected" }] };

function saveVersions(entry: AffectedVersion) {
  return saveTestRecord(server, { id: CVE_ID, affected: [buildAffected([entry])] });
}

async function getResponseBody(path: string) {
  const { api } = await createTestUser(server);
  return (await api.get(path)).body;
}

describe("a CVE's fixes", () => {
  it("come from its record", async () => {
    await saveVersions(FIXED);

    expect((await getResponseBody(`/cves/${CVE_ID}`)).fixes).toEqual([
      {
        productId: "acme.gateway",
        productName: "Gateway",
        affectedRange: "7.4.0 to 7.4.2",
        fixedVersion: "7.4.3",
      },
    ]);
  });

  it("come from its stored versions until it has a record", async () => {
    const versions = [">= 1.0, <= 1.4", ">= 2.0, < 2.15.0"];
    await server.context.db
      .insert(cves)
      .values({ id: CVE_ID, affectedProducts: [{ vendor: "Acme", product: "Gateway", versions }] });

    expect((await getResponseBody(`/cves/${CVE_ID}`)).fixes).toMatchObject([
      { affectedRange: "2.0 before 2.15.0", fixedVersion: "2.15.0" },
      { affectedRange: "1.0 to 1.4", fixedVersion: null },
    ]);
  });
});

describe("an item's fixed version", () => {
  it("follows its CVE", async () => {
    await saveVersions(UNFIXED);
    await storeTestEntries(server, [{ cveIds: [CVE_ID] }]);

    await saveVersions(FIXED);

    expect((await getResponseBody("/items")).items).toMatchObject([{ fixedVersion: "7.4.3" }]);
  });

  it("changes without being matched to rules", async () => {
    await saveVersions(UNFIXED);
    await storeTestEntries(server, [{ cveIds: [CVE_ID] }], { shouldAlert: false });

    await saveVersions(FIXED);

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("is null when the item names another CVE too", async () => {
    await saveVersions(FIXED);

    await storeTestEntries(server, [{ cveIds: [CVE_ID, "CVE-2027-0002"] }]);

    expect((await getResponseBody("/items")).items).toMatchObject([{ fixedVersion: null }]);
  });
});
