import { z } from "zod";

import type { CveRecord } from "../../cves/cve-record.ts";
import { parseJson, parseJsonDocument, parseValidElements } from "../json-document.ts";
import { type ByteStream, splitJsonDocument } from "../json-stream.ts";
import { nvdRecordSchema } from "./nvd-record.ts";

const DOCUMENT_NAME = "NVD response";
/** Inside the response object and its `vulnerabilities`. */
const RECORD_DEPTH = 2;

/** Compiled, because the history load validates 400,000 records. */
const elementSchema = z.compile(z.object({ cve: nvdRecordSchema }), { strict: true });

const envelopeSchema = z.object({
  totalResults: z.int().min(0),
  vulnerabilities: z.array(z.unknown()),
});

export type RecordListener = (record: CveRecord) => Promise<void> | void;

export interface NvdPageCounts {
  /** The number of records that match the query, on all pages. */
  totalResults: number;
  /** The number of records on this page, malformed ones included. */
  recordCount: number;
}

export interface NvdPage extends NvdPageCounts {
  records: CveRecord[];
}

/** Parses elements of a response's `vulnerabilities`. A malformed one is omitted. */
export function parseNvdRecords(elements: unknown[]): CveRecord[] {
  return parseValidElements(elements, elementSchema).map(({ cve }) => cve);
}

/**
 * Throws when `body` is not a complete response of NVD's CVE API 2.0. `onRecord` receives each
 * record as it arrives, and the download waits for it.
 */
export async function streamNvdPage(
  body: ByteStream,
  onRecord: RecordListener,
): Promise<NvdPageCounts> {
  const recordIds = new Set<string>();
  let envelope: Buffer = Buffer.alloc(0);
  for await (const { kind, bytes } of splitJsonDocument(body, RECORD_DEPTH)) {
    if (kind === "envelope") {
      envelope = bytes;
      break;
    }
    for (const record of parseNvdRecords([parseJson(bytes, DOCUMENT_NAME)])) {
      if (recordIds.has(record.id)) continue;
      recordIds.add(record.id);
      await onRecord(record);
    }
  }
  const { totalResults, vulnerabilities } = parseJsonDocument(
    envelope,
    envelopeSchema,
    DOCUMENT_NAME,
  );
  return { totalResults, recordCount: vulnerabilities.length };
}

/** Runs `streamPage`, and keeps every record that it delivers. */
export async function collectNvdPage(
  streamPage: (onRecord: RecordListener) => Promise<NvdPageCounts>,
): Promise<NvdPage> {
  const records: CveRecord[] = [];
  const counts = await streamPage((record) => {
    records.push(record);
  });
  return { ...counts, records };
}

export function parseNvdPage(body: ByteStream): Promise<NvdPage> {
  return collectNvdPage((onRecord) => streamNvdPage(body, onRecord));
}
