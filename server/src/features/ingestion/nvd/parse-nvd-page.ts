import { setImmediate } from "node:timers/promises";

import { chunk, uniqBy } from "es-toolkit";
import { z } from "zod";

import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import type { CveRow } from "../../cves/tables.ts";
import { getWeaknessName } from "../../cves/weaknesses.ts";
import { buildCveTitle, type Entry } from "../../items/entry.ts";
import { parseJsonDocument, parseValidElements } from "../json-document.ts";
import { buildHeadline } from "./build-headline.ts";
import { type NvdRecord, nvdRecordSchema } from "./nvd-record.ts";
import { isWordPressExtension, readProducts, readStatedProducts } from "./read-products.ts";
import { selectScore } from "./select-score.ts";

/** Records for each turn of the event loop. A whole page would block requests for 300 ms. */
const RECORDS_PER_TURN = 200;

const elementSchema = z.object({ cve: nvdRecordSchema });

const pageSchema = z.object({
  totalResults: z.int().min(0),
  vulnerabilities: z.array(z.unknown()),
});

/** A record as the columns that NVD owns, and as the entry that its publication creates. */
export interface ParsedRecord {
  cve: Omit<CveRow, `kev${string}` | "nvdCheckedAt"> & { publishedAt: Date };
  entry: Entry;
}

export interface NvdPage {
  /** The number of records that match the query, on all pages. */
  totalResults: number;
  /** The number of records on this page, malformed ones included. */
  recordCount: number;
  records: ParsedRecord[];
}

function selectWeaknessId({ weaknesses }: NvdRecord): string | null {
  const weaknessIds = weaknesses
    .flatMap(({ description }) => description.map(({ value }) => value))
    .filter((value) => /^CWE-\d+$/.test(value));
  return weaknessIds.find((id) => getWeaknessName(id) !== null) ?? weaknessIds[0] ?? null;
}

function convertRecord(record: NvdRecord, now: Date): ParsedRecord {
  const { id, descriptions, published } = record;
  const english = descriptions.find(({ lang }) => lang.startsWith("en"));
  const rawDescription = (english ?? descriptions[0])?.value ?? "";
  const description = cleanText(rawDescription);
  const isRejected = record.vulnStatus === "Rejected";
  const weaknessId = selectWeaknessId(record);
  const statedProducts = readStatedProducts(record);
  const affectedProducts = readProducts(record, statedProducts, description);
  const headline = buildHeadline({
    rawDescription,
    weaknessId,
    // The author lists the flawed product first; CPEs add whatever bundles it.
    products: statedProducts.length > 0 ? statedProducts : affectedProducts,
    isWordPressExtension: isWordPressExtension(record),
  });

  return {
    cve: {
      id,
      description,
      isRejected,
      ...selectScore(record, isRejected),
      weaknessId,
      affectedProducts,
      publishedAt: published,
    },
    entry: {
      externalId: id,
      kind: "cve_record",
      ...buildCveTitle(headline, id),
      summary: truncateText(description),
      url: `https://nvd.nist.gov/vuln/detail/${id}`,
      publishedAt: published > now ? null : published,
      cveIds: [id],
      statedSeverity: null,
    },
  };
}

/** Parses elements of a response's `vulnerabilities`. A malformed one is left out. */
export function parseNvdRecords(elements: unknown[], now: Date): ParsedRecord[] {
  return parseValidElements(elements, elementSchema).map(({ cve }) => convertRecord(cve, now));
}

/** Throws when `body` is not a response of NVD's CVE API 2.0. */
export async function parseNvdPage(body: Buffer, now: Date): Promise<NvdPage> {
  const { totalResults, vulnerabilities } = parseJsonDocument(body, pageSchema, "NVD response");
  const records: ParsedRecord[] = [];
  for (const elements of chunk(vulnerabilities, RECORDS_PER_TURN)) {
    await setImmediate();
    records.push(...parseNvdRecords(elements, now));
  }
  return {
    totalResults,
    recordCount: vulnerabilities.length,
    records: uniqBy(records, ({ cve }) => cve.id),
  };
}
