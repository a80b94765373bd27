import type { CveRecord, RecordOrigin } from "../src/features/cves/cve-record.ts";
import { saveRecords } from "../src/features/ingestion/save-cves.ts";
import type { TestServer } from "./test-server.ts";

export function buildCveRecord(fields: Partial<CveRecord> = {}): CveRecord {
  return {
    id: "CVE-2027-0001",
    publishedAt: "2027-01-09T12:00:00.000Z",
    modifiedAt: "2027-01-09T12:00:00.000Z",
    isRejected: false,
    assigner: "cna@vendor.example",
    title: null,
    description: "A parser mishandles long input.",
    metrics: [],
    weaknessIds: [],
    affected: [],
    cpeMatches: [],
    references: [],
    solutions: [],
    workarounds: [],
    ssvc: null,
    ...fields,
  };
}

/** Stores a record as a poll does, without creating an item. Returns its CVE's row. */
export async function saveTestRecord(
  server: TestServer,
  fields: Partial<CveRecord> = {},
  origin: RecordOrigin = "nvd",
) {
  const records = [buildCveRecord(fields)];
  const [cve] = await saveRecords(server.context, origin, records, { shouldAlert: true });
  return cve!;
}
