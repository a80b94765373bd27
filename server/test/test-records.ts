import { buildMinimalRecord } from "../dev/samples/sample-records.ts";
import type { CveRecord, RecordOrigin } from "../src/features/cves/cve-record.ts";
import { saveRecords } from "../src/features/ingestion/save-cves.ts";
import type { TestServer } from "./test-server.ts";

export function buildCveRecord(fields: Partial<CveRecord> = {}): CveRecord {
  const publishedAt = new Date("2027-01-09T12:00:00Z");
  return {
    ...buildMinimalRecord("CVE-2027-0001", publishedAt, "A parser mishandles long input."),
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
