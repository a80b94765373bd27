import { describe, expect, it } from "vitest";

import { insertItem, storeTestEntries } from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { epssScores } from "../epss/tables.ts";
import { cves } from "./tables.ts";

const server = setUpTestServer();
const CVE_ID = "CVE-2027-0001";

async function requestCve(id: string) {
  const { api } = await createTestUser(server);
  return api.get(`/cves/${id}`);
}

describe("GET /cves/{id}", () => {
  it("spells a CPE's vendor as KEV does", async () => {
    await server.context.db.insert(cves).values({
      id: CVE_ID,
      affectedProducts: [{ vendor: "Microfocus", product: "Access Manager", versions: ["< 5.0"] }],
      kevProduct: { vendor: "Micro Focus", product: "Micro Focus Access Manager", versions: [] },
    });

    const { body } = await requestCve(CVE_ID);

    expect(body.affectedProducts).toEqual([
      { vendor: "Micro Focus", product: "Access Manager", versions: ["< 5.0"] },
    ]);
  });

  it("returns a stored record, regardless of the id's case", async () => {
    const record = { id: CVE_ID, cvssScore: 7.5, cvssScorer: "NVD", weaknessId: "CWE-787" };
    await server.context.db.insert(cves).values(record);

    const { body } = await requestCve(CVE_ID.toLowerCase());

    expect(body).toMatchObject({
      id: CVE_ID,
      cvssScore: 7.5,
      cvssSeverity: "high",
      cvssScorer: "NVD",
      weakness: { id: "CWE-787", name: "Out-of-bounds write" },
      epss: null,
    });
  });

  it("returns the record's solution, workaround and weaknesses", async () => {
    await saveTestRecord(server, {
      solutions: ["Update.", "Then restart."],
      workarounds: ["Close port 443."],
      weaknessIds: ["CWE-74", "CWE-89", "CWE-99999"],
    });

    expect((await requestCve(CVE_ID)).body).toMatchObject({
      solution: "Update.\n\nThen restart.",
      workaround: "Close port 443.",
      weaknesses: [
        { id: "CWE-89", name: "SQL injection" },
        { id: "CWE-74", name: "Injection" },
        { id: "CWE-99999", name: null },
      ],
    });
  });

  it("takes the title and advisory from KEV while there is no record", async () => {
    await server.context.db.insert(cves).values({
      id: CVE_ID,
      kevProduct: { vendor: "Acme", product: "Gateway", versions: [] },
      kevNotes: `https://acme.com/psirt/1 ; https://nvd.nist.gov/vuln/detail/${CVE_ID}`,
      kevWeaknessIds: ["CWE-22"],
    });

    expect((await requestCve(CVE_ID)).body).toMatchObject({
      title: "Acme Gateway: path traversal",
      references: [{ url: "https://acme.com/psirt/1", kind: "advisory" }],
      kevLinks: [{ url: "https://acme.com/psirt/1" }],
    });
  });

  it("does not use a bundling vendor's page as the advisory", async () => {
    await saveTestRecord(server, {
      affected: [{ vendor: "Acme", product: "parser", versions: [] }],
      cpeMatches: [{ criteria: "cpe:2.3:a:globex:suite:1.0:*:*:*:*:*:*:*" }],
      references: [{ url: "https://globex.com/security/1", tags: [] }],
    });

    expect((await requestCve(CVE_ID)).body.references).toMatchObject([{ kind: "other" }]);
  });

  it("returns a CVE that occurs only in EPSS", async () => {
    const score = { cveId: CVE_ID, score: 0.842, percentile: 0.994, scoreDate: "2027-01-09" };
    await server.context.db.insert(epssScores).values(score);

    const { body } = await requestCve(CVE_ID);

    expect(body).toMatchObject({ epss: 0.842, epssPercentile: 0.994, epssDate: "2027-01-09" });
  });

  it("returns a CVE that occurs only in an item", async () => {
    await insertItem(server, { cveIds: [CVE_ID] });

    const { body } = await requestCve(CVE_ID);

    expect(body).toMatchObject({
      id: CVE_ID,
      cvssScore: null,
      cvssSeverity: "unknown",
      kev: false,
    });
  });

  it("returns 404 for an unknown id", async () => {
    expect((await requestCve(CVE_ID)).status).toBe(404);
  });

  it("returns 400 for text that is not a CVE id", async () => {
    expect((await requestCve("log4j")).status).toBe(400);
  });
});

describe("a CVE's severity", () => {
  it.each([[5.3], [null]])("is High in KEV with a score of %s", async (cvssScore) => {
    await server.context.db.insert(cves).values({ id: CVE_ID, cvssScore, kev: true });

    const { body } = await requestCve(CVE_ID);

    expect(body).toMatchObject({
      severity: "high",
      severityBasis: "Raised to High: known exploited",
    });
  });

  it("is that of its record's item while it has no score", async () => {
    await insertItem(server, { kind: "cve_record", cveIds: [CVE_ID], severity: "medium" });
    await insertItem(server, { kind: "article", cveIds: [CVE_ID], severity: "critical" });

    expect((await requestCve(CVE_ID)).body.severity).toBe("medium");
  });

  it("is a stated severity before an estimate", async () => {
    await insertItem(server, { kind: "cve_record", cveIds: [CVE_ID], severity: "high" });
    await storeTestEntries(server, [{ cveIds: [CVE_ID], statedSeverity: "low" }], {
      sourceId: "vendor",
    });

    const { body } = await requestCve(CVE_ID);

    expect(body).toMatchObject({ severity: "low", severityBasis: "Stated by Acme" });
  });

  it("is not taken from an item that also names another CVE", async () => {
    await insertItem(server, { cveIds: [CVE_ID, "CVE-2027-0002"], severity: "critical" });

    expect((await requestCve(CVE_ID)).body.severity).toBe("unknown");
  });
});
