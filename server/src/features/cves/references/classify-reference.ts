export const REFERENCE_KINDS = ["advisory", "patch", "mitigation", "exploit", "other"] as const;

export type ReferenceKind = (typeof REFERENCE_KINDS)[number];

export interface ReferenceFacts {
  url: URL;
  name?: string;
  tags: string[];
  isOnVendorSite: boolean;
}

const CODE_CHANGE_PATTERN =
  /\/(?:commits?|pull|merge_requests|compare|changeset|releases\/tag|stable\/c)(?:\/|$)|\/\+\/[\da-f]+\/?$|\.(?:patch|diff)$/;
const CODE_OR_TICKET_PATTERN = /\/(?:blob|tree|browser?|issues|show_bug\.cgi)(?:\/|$)/;
const HOME_PAGE_PATTERN = /^\/(?:[a-z]{2}(?:[-_][a-z]{2})?\/?)?$/i;

/** A repository's maintainers publish these, unless the repository collects research. */
const FORGE_ADVISORY_PATTERN = /^\/[^/]+\/([^/]+)\/security\/advisories\/GHSA-/i;
const RESEARCH_REPOSITORY_PATTERN = /research|disclosure|\b(?:pocs?|cves?|vulns?)\b/i;

/** Tags that describe a page's content. The others describe its author or its accessibility. */
const CONTENT_TAGS = [
  "exploit",
  "patch",
  "mitigation",
  "product",
  "issue-tracking",
  "not-applicable",
];

function isForgeAdvisory({ hostname, pathname }: URL): boolean {
  const repository = FORGE_ADVISORY_PATTERN.exec(pathname)?.[1];
  return (
    hostname === "github.com" &&
    repository !== undefined &&
    !RESEARCH_REPOSITORY_PATTERN.test(repository)
  );
}

function isHomePage({ pathname, search, hash }: URL): boolean {
  return HOME_PAGE_PATTERN.test(pathname) && search === "" && hash === "";
}

function isAdvisory({ url, tags, isOnVendorSite }: ReferenceFacts): boolean {
  if (isForgeAdvisory(url)) return true;
  if (isHomePage(url)) return false;
  if (tags.includes("vendor-advisory")) return true;
  return (
    isOnVendorSite &&
    !CODE_OR_TICKET_PATTERN.test(url.pathname) &&
    !tags.some((tag) => CONTENT_TAGS.includes(tag))
  );
}

export function classifyReference(reference: ReferenceFacts): ReferenceKind {
  const { url, name = "", tags } = reference;
  const isExploit = tags.includes("exploit");
  if (CODE_CHANGE_PATTERN.test(url.pathname) && (!isExploit || tags.includes("patch"))) {
    return "patch";
  }
  if (isAdvisory(reference)) return "advisory";
  if (isExploit) return "exploit";
  if (tags.includes("patch")) return "patch";
  return tags.includes("mitigation") || /\bmitigation/i.test(name) ? "mitigation" : "other";
}

/** A lower rank is more likely to be the advisory of the product's own vendor. */
export function getAdvisoryRank({ url, tags, isOnVendorSite }: ReferenceFacts): number {
  const isFirstParty = isOnVendorSite || isForgeAdvisory(url);
  const isSecurityPage = /secur|advisor|psirt|bulletin|vuln|cve-/i.test(url.href);
  return (
    (isFirstParty ? 0 : 4) + (isSecurityPage ? 0 : 2) + (tags.includes("vendor-advisory") ? 0 : 1)
  );
}
