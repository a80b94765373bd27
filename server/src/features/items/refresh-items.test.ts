import { beforeEach, describe, expect, it } from "vitest";

import { listStoredItems, storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { cves } from "../cves/tables.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { refreshItemsForCves } from "./refresh-items.ts";

const server = setUpTestServer();
const CVE_ID = "CVE-2027-0001";

function insertCve(fields: Partial<typeof cves.$inferInsert>, shouldAlert = true) {
  return withItemWriteLock(server.context, async (tx) => {
    await tx.insert(cves).values({ id: CVE_ID, ...fields });
    await refreshItemsForCves(server.context, tx, [CVE_ID], { shouldAlert });
  });
}

describe("refreshItemsForCves", () => {
  beforeEach(async () => {
    const entry = { kind: "cve_record", statedSeverity: "low" } as const;
    await storeTestEntries(server, [{ ...entry, cveIds: [CVE_ID] }], { shouldAlert: false });
  });

  it("enqueues a changed item with its previous and current values", async () => {
    await insertCve({ cvssScore: 9.8 });

    expect(await takeItemChanges(server)).toMatchObject([
      { previous: { severity: "low" }, current: { severity: "critical" } },
    ]);
  });

  it("updates an item that was fetched over 30 days ago without enqueueing it", async () => {
    server.clock.advance({ days: 31 });

    await insertCve({ cvssScore: 9.8 });

    expect(await listStoredItems(server)).toMatchObject([{ severity: "critical" }]);
    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("enqueues nothing when shouldAlert is false", async () => {
    await insertCve({ cvssScore: 9.8 }, false);

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("enqueues nothing when no match field changes", async () => {
    await insertCve({ description: "A longer description." });

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("enqueues nothing for a hidden item", async () => {
    await insertCve({ isRejected: true, cvssScore: 9.8 });

    expect(await takeItemChanges(server)).toEqual([]);
  });
});
