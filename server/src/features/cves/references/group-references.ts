import { sortBy, union } from "es-toolkit";

import { truncateText } from "../../../lib/plain-text.ts";
import type { ResolvedProduct } from "../../products/resolve-product.ts";
import type { RecordReference } from "../cve-record.ts";
import {
  classifyReference,
  getAdvisoryRank,
  REFERENCE_KINDS,
  type ReferenceFacts,
  type ReferenceKind,
} from "./classify-reference.ts";
import { createVendorSiteTest } from "./vendor-sites.ts";

export interface LabelledLink {
  url: string;
  label: string;
}

type Reference = LabelledLink & { kind: ReferenceKind };

const MAX_REFERENCE_COUNT = 200;
const MAX_LABEL_LENGTH = 100;

/** The CVE's own page at NVD, in the CVE List or in KEV, and CISA's general directives. */
const CATALOGUE_PAGE_PATTERN =
  /^(?:nvd\.nist\.gov\/vuln\/detail\/|cve\.org\/CVERecord|cisa\.gov\/(?:known-exploited-vulnerabilities-catalog|news-events\/directives\/bod-))/;

function getHost({ hostname }: URL): string {
  return hostname.replace(/^www\./, "");
}

/** Equal for equivalent URLs of one page. */
function getPageKey(url: URL): string {
  return getHost(url) + url.pathname.replace(/\/$/, "") + url.search;
}

/** Many records repeat the URL as its name. */
export function toLabelledLink({ url, name = "" }: Omit<RecordReference, "tags">): LabelledLink {
  const hasOwnName = name !== "" && !name.includes("://");
  return { url, label: hasOwnName ? truncateText(name, MAX_LABEL_LENGTH) : getHost(new URL(url)) };
}

function mergePages(references: RecordReference[]): RecordReference[] {
  const referencesByKey = new Map<string, RecordReference>();
  for (const reference of references) {
    const key = getPageKey(new URL(reference.url));
    if (CATALOGUE_PAGE_PATTERN.test(key)) continue;
    const first = referencesByKey.get(key) ?? reference;
    referencesByKey.set(key, {
      url: first.url.startsWith("https:") ? first.url : reference.url,
      name: first.name ?? reference.name,
      tags: union(first.tags, reference.tags),
    });
  }
  return [...referencesByKey.values()];
}

/**
 * Returns each page once, in the order of `REFERENCE_KINDS`, with the likeliest advisory first.
 * `ownProducts` are those of the flaw's vendor, without other vendors' that bundle them.
 */
export function groupReferences(
  references: RecordReference[],
  ownProducts: ResolvedProduct[],
): Reference[] {
  const isVendorSite = createVendorSiteTest(ownProducts);
  const classifiedReferences = mergePages(references)
    .filter(({ tags }) => !tags.includes("broken-link"))
    .map((reference) => {
      const url = new URL(reference.url);
      const facts: ReferenceFacts = { ...reference, url, isOnVendorSite: isVendorSite(url) };
      const kind = classifyReference(facts);
      return { reference, kind, rank: kind === "advisory" ? getAdvisoryRank(facts) : 0 };
    });
  return sortBy(classifiedReferences, [({ kind }) => REFERENCE_KINDS.indexOf(kind), "rank"])
    .slice(0, MAX_REFERENCE_COUNT)
    .map(({ reference, kind }) => ({ ...toLabelledLink(reference), kind }));
}
