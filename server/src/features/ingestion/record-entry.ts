import { omit } from "es-toolkit";

import { truncateText } from "../../lib/plain-text.ts";
import type { RecordOrigin } from "../cves/cve-record.ts";
import type { CveRow } from "../cves/tables.ts";
import { buildCveTitle, type Entry } from "../items/entry.ts";

const PAGE_URL_PREFIXES: Record<RecordOrigin, string> = {
  cve_list: "https://www.cve.org/CVERecord?id=",
  nvd: "https://nvd.nist.gov/vuln/detail/",
};

/** Builds the entry that the publication of `cve` by `origin` creates. */
export function buildRecordEntry(cve: CveRow, origin: RecordOrigin, now: Date): Entry {
  const { id, headline, description, publishedAt } = cve;
  return {
    externalId: id,
    kind: "cve_record",
    ...buildCveTitle(headline ?? "", id),
    summary: truncateText(description),
    url: PAGE_URL_PREFIXES[origin] + id,
    alternateUrls: Object.values(omit(PAGE_URL_PREFIXES, [origin])).map((prefix) => prefix + id),
    publishedAt: publishedAt && publishedAt <= now ? publishedAt : null,
    cveIds: [id],
    statedSeverity: null,
  };
}
