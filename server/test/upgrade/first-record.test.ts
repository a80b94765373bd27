import { describe, expect, test } from "vitest";

import { buildAffected } from "../test-fixes.ts";
import { listStoredItems, takeItemChanges } from "../test-items.ts";
import { saveTestRecord } from "../test-records.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const METRIC = { scorer: "nvd@nist.gov", version: "3.1", vector: "CVSS:3.1/AV:N", score: 5.3 };

/** Equals the stored row in all that release 1 kept. */
const RECORD = {
  id: "CVE-2027-1002",
  title: "Acme Billing: account disclosure",
  description: "An SQL injection in Acme Billing 5.2 lets a signed-in user read other accounts.",
  metrics: [METRIC],
  affected: [buildAffected([{ version: "5.2" }], { product: "Billing" })],
};

describe("the unchanged record of a CVE that release 1 stored", () => {
  const { server } = setUpUpgradedServer();

  test("gives its item a new title without a match job", async () => {
    await takeItemChanges(server);

    await saveTestRecord(server, RECORD);

    const headlines = (await listStoredItems(server)).map(({ headline }) => headline);
    expect(headlines).toContain(RECORD.title);
    expect(await takeItemChanges(server)).toEqual([]);
  });
});

describe("the rescored record of a CVE that release 1 stored", () => {
  const { server } = setUpUpgradedServer();

  test("is matched against the rules", async () => {
    await takeItemChanges(server);

    await saveTestRecord(server, { ...RECORD, metrics: [{ ...METRIC, score: 9.8 }] });

    expect(await takeItemChanges(server)).toMatchObject([{ current: { severity: "critical" } }]);
  });
});
