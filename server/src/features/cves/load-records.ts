import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import type { CveRecord, RecordCopies } from "./cve-record.ts";
import { mergeRecords } from "./merge-records.ts";
import { cveRecords } from "./tables.ts";

/** Returns each source's copy, by CVE id. An id without any is omitted. */
export async function loadRecordCopies(
  executor: Executor,
  cveIds: string[],
): Promise<Map<string, RecordCopies>> {
  const rows = await executor.select().from(cveRecords).where(equalsAny(cveRecords.cveId, cveIds));
  const copiesById = new Map<string, RecordCopies>();
  for (const { cveId, origin, content } of rows) {
    copiesById.set(cveId, { ...copiesById.get(cveId), [origin]: content });
  }
  return copiesById;
}

/** Returns the merged records, by CVE id. An id without any is omitted. */
export async function loadMergedRecords(
  executor: Executor,
  cveIds: string[],
): Promise<Map<string, CveRecord>> {
  const copiesById = await loadRecordCopies(executor, cveIds);
  const records = [...copiesById.values()].flatMap((copies) => mergeRecords(copies) ?? []);
  return new Map(records.map((record) => [record.id, record]));
}
