import { uniq } from "es-toolkit";

import type { CveRecord } from "../features/cves/cve-record.ts";
import { getRecordPath, readLogBatches } from "../features/ingestion/cve-list/change-log.ts";
import { parseListRecord } from "../features/ingestion/cve-list/list-record.ts";
import { getErrorMessage } from "../lib/error-message.ts";

const MAX_RECORD_COUNT = 20;

/** Reads the document at a path relative to the one that is being checked. */
export type RelativeReader = (relativePath: string) => Promise<Buffer>;

async function listNewestIds(log: Buffer): Promise<string[]> {
  let cveIds: string[] = [];
  for await (const { changes } of readLogBatches([log])) {
    cveIds = uniq([...cveIds, ...changes.map(({ cveId }) => cveId)]);
    if (cveIds.length >= MAX_RECORD_COUNT) break;
  }
  return cveIds.slice(0, MAX_RECORD_COUNT);
}

/** `body` is one record of the CVE List, or its change log, whose newest records are then read. */
export async function readListRecords(
  body: Buffer,
  readRelative: RelativeReader,
): Promise<{ records: CveRecord[]; warnings: string[] }> {
  const isLog = body.subarray(0, 100).toString().trimStart().startsWith("[");
  if (!isLog) return { records: [parseListRecord(body)], warnings: [] };

  const records: CveRecord[] = [];
  const warnings: string[] = [];
  for (const cveId of await listNewestIds(body)) {
    try {
      records.push(parseListRecord(await readRelative(getRecordPath(cveId))));
    } catch (error) {
      warnings.push(`${cveId}: ${getErrorMessage(error)}`);
    }
  }
  if (records.length === 0 && warnings.length > 0) {
    throw new Error(`No record of the change log is readable. ${warnings[0]}`);
  }
  return { records, warnings };
}
