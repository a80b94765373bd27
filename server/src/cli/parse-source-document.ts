import type { CveRecord, RecordOrigin } from "../features/cves/cve-record.ts";
import { buildEmptyCve, deriveCve } from "../features/cves/derive-cve.ts";
import {
  type FeedDocument,
  parseFeedDocument,
} from "../features/ingestion/feeds/parse-feed-document.ts";
import type { ImportCounts } from "../features/ingestion/importer.ts";
import { parseKevCatalogue } from "../features/ingestion/kev/parse-kev-catalogue.ts";
import {
  type IndexedModule,
  parseModuleIndex,
} from "../features/ingestion/metasploit/parse-module-index.ts";
import { parseNvdPage } from "../features/ingestion/nvd/parse-nvd-page.ts";
import { buildRecordEntry } from "../features/ingestion/record-entry.ts";
import { buildCveFacts, type CveFacts } from "../features/items/cve-facts.ts";
import type { Entry } from "../features/items/entry.ts";
import type { SourceDefinition } from "../features/sources/source-definition.ts";
import { readListRecords, type RelativeReader } from "./read-list-records.ts";

export interface ParsedDocument {
  /** Each entry with the CVE data that the document contains. */
  entries: { entry: Entry; cves: CveFacts[] }[];
  /** The document's entries that are not in `entries`. */
  counts: Partial<ImportCounts>;
  warnings?: string[];
  /** The modules of a Metasploit index, which are printed instead of entries. */
  modules?: IndexedModule[];
}

function describeRecords(
  records: CveRecord[],
  { origin, recordCount, now }: { origin: RecordOrigin; recordCount: number; now: Date },
): ParsedDocument {
  const cves = records
    .filter(({ isRejected }) => !isRejected)
    .map((record) => deriveCve({ cve: buildEmptyCve(record.id), record }));
  return {
    entries: cves.map((cve) => ({
      entry: buildRecordEntry(cve, origin, now),
      cves: [buildCveFacts(cve, null)],
    })),
    counts: { rejected: recordCount - records.length, filtered: records.length - cves.length },
  };
}

/** Runs the parser that a poll of `source` runs. */
export async function parseSourceDocument(
  document: FeedDocument,
  source: SourceDefinition,
  now: Date,
  readRelative: RelativeReader,
): Promise<ParsedDocument> {
  switch (source.parserId) {
    case "feed": {
      const { entries, counts, warnings } = parseFeedDocument(document, source, now);
      return { entries: entries.map((entry) => ({ entry, cves: [] })), counts, warnings };
    }
    case "kev": {
      const { listings, rejectedCount } = parseKevCatalogue(document.body, now);
      return {
        entries: listings.map(({ entry, cve }) => ({
          entry,
          cves: [
            buildCveFacts(
              deriveCve({ cve: { ...buildEmptyCve(cve.id), ...cve }, record: null }),
              null,
            ),
          ],
        })),
        counts: { rejected: rejectedCount },
      };
    }
    case "nvd": {
      const { records, recordCount } = await parseNvdPage([document.body]);
      return describeRecords(records, { origin: "nvd", recordCount, now });
    }
    case "cve_list": {
      const { records, warnings } = await readListRecords(document.body, readRelative);
      const recordCount = records.length + warnings.length;
      return { ...describeRecords(records, { origin: "cve_list", recordCount, now }), warnings };
    }
    case "metasploit": {
      const { modules, filteredCount, rejectedCount } = await parseModuleIndex([document.body]);
      return { entries: [], modules, counts: { filtered: filteredCount, rejected: rejectedCount } };
    }
    case "epss":
      throw new Error(`Source "${source.id}" publishes scores, not entries`);
  }
}
