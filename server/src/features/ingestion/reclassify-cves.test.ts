import { beforeEach, describe, expect, it } from "vitest";

import { listStoredItems, storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { cves } from "../cves/tables.ts";
import { withItemWriteLock } from "../items/item-lock.ts";
import { refreshItemsForCves } from "../items/refresh-items.ts";
import { reclassifications } from "../items/tables.ts";
import { reclassifyCvesWorker } from "./reclassify-cves.ts";

const CVE_ID = "CVE-2027-0001";
const METRIC = { scorer: "acme", version: "3.1", vector: "CVSS:3.1/AV:N", score: 9.8 };

const server = setUpTestServer();

async function startWorker() {
  const attempt = { retryCount: 0, signal: new AbortController().signal };
  await reclassifyCvesWorker.prepare?.(server.context);
  await reclassifyCvesWorker.handle(server.context, {}, attempt);
}

describe("a CVE with outdated columns", () => {
  beforeEach(async () => {
    await startWorker();
    await saveTestRecord(server, { id: CVE_ID, metrics: [METRIC] });
    await storeTestEntries(server, [{ cveIds: [CVE_ID] }], { shouldAlert: false });
    await withItemWriteLock(server.context, async (tx) => {
      await tx.update(cves).set({ cvssScore: 1 });
      await refreshItemsForCves(server.context, tx, [CVE_ID], { shouldAlert: false });
    });
  });

  it("is derived again with its items, and without alerts, when the version changes", async () => {
    await server.context.db.update(reclassifications).set({ version: "earlier" });

    await startWorker();

    expect(await listStoredItems(server)).toMatchObject([{ cvssScore: 9.8 }]);
    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("is not read again at a restart with the same version", async () => {
    await startWorker();

    expect(await server.context.db.select().from(cves)).toMatchObject([{ cvssScore: 1 }]);
  });
});
