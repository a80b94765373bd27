import { uniqBy } from "es-toolkit";
import { z } from "zod";

import type { CveRecord } from "../../cves/cve-record.ts";
import { parseJson, parseJsonDocument, parseValidElements } from "../json-document.ts";
import { type ByteStream, splitJsonDocument } from "../json-stream.ts";
import { nvdRecordSchema } from "./nvd-record.ts";

const DOCUMENT_NAME = "NVD response";
/** Inside the response object and its `vulnerabilities`. */
const RECORD_DEPTH = 2;

const elementSchema = z.object({ cve: nvdRecordSchema });

const envelopeSchema = z.object({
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

/** Throws when `body` is not a complete response of NVD's CVE API 2.0. */
export async function parseNvdPage(body: ByteStream): Promise<NvdPage> {
  const records: CveRecord[] = [];
  let envelope: Buffer = Buffer.alloc(0);
  for await (const { kind, bytes } of splitJsonDocument(body, RECORD_DEPTH)) {
    if (kind === "element") records.push(...parseNvdRecords([parseJson(bytes, DOCUMENT_NAME)]));
    else envelope = bytes;
  }
  const { totalResults, vulnerabilities } = parseJsonDocument(
    envelope,
    envelopeSchema,
    DOCUMENT_NAME,
  );
  return {
    totalResults,
    recordCount: vulnerabilities.length,
    records: uniqBy(records, ({ id }) => id),
  };
}
