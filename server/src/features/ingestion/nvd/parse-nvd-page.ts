import { setImmediate } from "node:timers/promises";

import { chunk, uniqBy } from "es-toolkit";
import { z } from "zod";

import type { CveRecord } from "../../cves/cve-record.ts";
import { parseJsonDocument, parseValidElements } from "../json-document.ts";
import { nvdRecordSchema } from "./nvd-record.ts";

/** Records for each turn of the event loop. A whole page would block requests for 300 ms. */
const RECORDS_PER_TURN = 200;

const elementSchema = z.object({ cve: nvdRecordSchema });

const pageSchema = z.object({
  totalResults: z.int().min(0),
  vulnerabilities: z.array(z.unknown()),
});

export interface NvdPage {
  /** The number of records that match the query, on all pages. */
  totalResults: number;
  /** The number of records on this page, malformed ones included. */
  recordCount: number;
  records: CveRecord[];
}

/** Parses elements of a response's `vulnerabilities`. A malformed one is left out. */
export function parseNvdRecords(elements: unknown[]): CveRecord[] {
  return parseValidElements(elements, elementSchema).map(({ cve }) => cve);
}

/** Throws when `body` is not a response of NVD's CVE API 2.0. */
export async function parseNvdPage(body: Buffer): Promise<NvdPage> {
  const { totalResults, vulnerabilities } = parseJsonDocument(body, pageSchema, "NVD response");
  const records: CveRecord[] = [];
  for (const elements of chunk(vulnerabilities, RECORDS_PER_TURN)) {
    await setImmediate();
    records.push(...parseNvdRecords(elements));
  }
  return {
    totalResults,
    recordCount: vulnerabilities.length,
    records: uniqBy(records, ({ id }) => id),
  };
}
