import { uniq, uniqBy } from "es-toolkit";

import { findHighestExploitation } from "../../lib/exploitation.ts";
import { truncateText } from "../../lib/plain-text.ts";
import { decideRating, type Rating, UNRATED } from "../cves/rating.ts";
import { matchFrameworks } from "../frameworks/match-frameworks.ts";
import { findCuratedProduct } from "../products/curated-products.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import { stripBoilerplate } from "./boilerplate.ts";
import { deriveArticleSummary } from "./change-notes.ts";
import type { CveFacts } from "./cve-facts.ts";
import { buildCveTitle } from "./entry.ts";
import { estimateSeverity } from "./estimate-severity.ts";
import { STORED_FEED_VIEWS, type StoredFeedView } from "./feed-views.ts";
import { buildIncreaseText, type ItemText } from "./increase-text.ts";
import { listItemProducts } from "./item-products.ts";
import { isPromotionalItem } from "./promotional.ts";
import type { ItemRow } from "./tables.ts";
import { findTags } from "./tags.ts";

/**
 * Increase it with every change to the results of `deriveItem` or `buildCard`, the classifiers' data files or the search
 * tokeniser. Stored items are then updated, and never by a worker of a lower revision.
 */
export const DERIVATION_REVISION = 6;

export const ESTIMATED_BASIS = "Estimated from the text";

export type DerivedFields = Pick<
  ItemRow,
  | "severity"
  | "severityBasis"
  | "cvssScore"
  | "epss"
  | "fixedVersion"
  | "exploitation"
  | "kev"
  | "kevDueDates"
  | "kevDueDate"
  | "productNames"
  | "products"
  | "tags"
  | "frameworks"
  | "frameworkMatches"
  | "isPromotional"
  | "feedViews"
  | "isHidden"
>;

type ItemContent = Pick<ItemRow, "kind" | "title" | "summary" | "cveIds" | "statedSeverity"> &
  Partial<Pick<ItemRow, "statingSourceId" | "epssChange" | "flawStatements">>;

export function findHighest(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : Math.max(...numbers);
}

function getDisplayName(source: SourceDefinition): string {
  return source.shortName ?? source.name;
}

/**
 * The text of an EPSS increase and of a CVE record is derived from its CVE. An article keeps its
 * title.
 */
function deriveText(
  { kind, summary, cveIds: [cveId], epssChange }: ItemContent,
  cves: CveFacts[],
): Partial<ItemText> | null {
  if (kind === "article") return { summary: deriveArticleSummary(stripBoilerplate(summary), cves) };
  const [cve] = cves;
  if (cveId === undefined) return null;
  if (epssChange) return buildIncreaseText(cveId, epssChange, cve?.productNames[0]);
  if (kind !== "cve_record" || cve === undefined || cve.headline === null) return null;
  return { ...buildCveTitle(cve.headline, cveId), summary: truncateText(cve.description) };
}

function getUnscoredRating(item: ItemContent, sources: SourceDefinition[]): Rating {
  const source = sources.find(({ id }) => id === item.statingSourceId) ?? sources[0];
  // The text of an EPSS increase describes its probability, and EPSS never changes severity.
  if (source === undefined || item.kind === "epss_increase") return UNRATED;

  const { title, summary, statedSeverity } = item;
  if (statedSeverity !== null && statedSeverity !== "unknown") {
    const publisher = source.vendor ?? getDisplayName(source);
    return { severity: statedSeverity, severityBasis: `Stated by ${publisher}` };
  }
  const severity = estimateSeverity({ title, summary, sourceType: source.type });
  return severity === "unknown" ? UNRATED : { severity, severityBasis: ESTIMATED_BASIS };
}

function isItemHidden({ kind }: ItemContent, cves: CveFacts[]): boolean {
  if (cves.length === 0) return false;
  if (kind === "kev_listing") return cves.every((cve) => cve.hasRecord && !cve.kev);
  return kind !== "article" && cves.every((cve) => cve.isRejected);
}

function listTags(item: ItemContent, sources: SourceDefinition[], cves: CveFacts[]): string[] {
  const isRansomwareListing =
    item.kind === "kev_listing" && cves.some((cve) => cve.kevRansomware === "known");
  return uniq([
    ...findTags(item),
    ...sources.flatMap((source) => source.tags),
    ...(item.kind === "kev_listing" || cves.some((cve) => cve.kev) ? ["exploited"] : []),
    ...(isRansomwareListing ? ["ransomware"] : []),
  ]);
}

function findRegulator(
  sources: SourceDefinition[],
): { sourceName: string; frameworkIds: string[] } | null {
  const source = sources.find(({ frameworks }) => frameworks.length > 0);
  return source ? { sourceName: getDisplayName(source), frameworkIds: source.frameworks } : null;
}

function listFeedViews(
  { kind }: ItemContent,
  sources: SourceDefinition[],
  fields: Pick<DerivedFields, "severity" | "tags" | "products" | "exploitation" | "isPromotional">,
): StoredFeedView[] {
  const { severity, tags, products, exploitation, isPromotional } = fields;
  const isNotableRecord =
    exploitation === "active" ||
    (severity === "critical" && products.some(({ id }) => findCuratedProduct(id) !== undefined));
  const isPerCveOnly = sources.every((source) => source.isPerCveFeed);
  const isInView: Record<StoredFeedView, boolean> = {
    latest: isPerCveOnly ? isNotableRecord : kind !== "epss_increase" && !isPromotional,
    all_cves: kind === "cve_record" || sources.some((source) => source.isPerCveFeed),
    exploited: kind === "kev_listing",
    rising_epss: kind === "epss_increase",
    regulatory:
      sources.some((source) => source.type === "compliance") ||
      (kind === "article" && !isPerCveOnly && tags.includes("regulation")),
  };
  return STORED_FEED_VIEWS.filter((feedView) => isInView[feedView]);
}

/**
 * Computes every derived field from an item's content, its sources and its CVEs. No other function
 * derives them. `sources` starts with the first publisher.
 */
export function deriveItem(
  content: ItemContent,
  sources: SourceDefinition[],
  cves: CveFacts[],
): DerivedFields & Partial<ItemText> {
  const text = deriveText(content, cves);
  const item = { ...content, ...text };
  const isHidden = isItemHidden(item, cves);
  const isKevListing = item.kind === "kev_listing" && !isHidden;
  const kev = isKevListing || cves.some((cve) => cve.kev);
  const cvssScore = findHighest(cves.map((cve) => cve.cvssScore));
  const { severity, severityBasis } = decideRating({ cvssScore, kev }, () =>
    getUnscoredRating(item, sources),
  );

  const productNames = uniqBy(
    [...cves.flatMap((cve) => cve.productNames), ...sources.flatMap(({ vendor }) => vendor ?? [])],
    (name) => name.toLowerCase(),
  );
  const tags = listTags(item, sources, cves);
  const frameworkMatches = matchFrameworks({
    title: item.title,
    summary: item.summary,
    productNames,
    regulator: findRegulator(sources),
    isKevListing,
  });
  const kevDueDates = uniq(cves.flatMap((cve) => cve.kevDueDate ?? [])).toSorted();
  const products = listItemProducts(item, sources, cves);
  const exploitation = kev
    ? "active"
    : findHighestExploitation(cves.map((cve) => cve.exploitation));
  const isPromotional = isPromotionalItem(item, sources);
  const viewFields = { severity, tags, products, exploitation, isPromotional };

  return {
    severity,
    severityBasis,
    cvssScore,
    epss: findHighest(cves.map((cve) => cve.epss)),
    fixedVersion: cves.length === 1 ? (cves[0]?.fixedVersion ?? null) : null,
    exploitation,
    kev,
    kevDueDates,
    kevDueDate: kevDueDates.at(-1) ?? null,
    productNames,
    products,
    tags,
    frameworks: frameworkMatches.map((match) => match.id),
    frameworkMatches,
    isPromotional,
    feedViews: isHidden ? [] : listFeedViews(item, sources, viewFields),
    isHidden,
    ...text,
  };
}
