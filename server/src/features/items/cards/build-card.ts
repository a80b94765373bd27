import { orderBy, uniq, uniqBy, words } from "es-toolkit";

import { findHighestExploitation } from "../../../lib/exploitation.ts";
import { SEVERITIES, type Severity } from "../../../lib/severity.ts";
import { findCuratedProduct } from "../../products/curated-products.ts";
import { MAX_LISTED_PRODUCT_COUNT, type ProductRef } from "../../products/schemas.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { ESTIMATED_BASIS, findHighest } from "../derive-item.ts";
import type { ItemRow } from "../tables.ts";
import type { StorySignals, StoryTotals } from "./schemas.ts";
import type { StoryCardRow } from "./tables.ts";

const TOTALS_FIELD_NAMES = [
  "sourceIds",
  "cveIds",
  "severity",
  "feedViews",
  "kev",
  "kevDueDates",
  "exploitation",
  "cvssScore",
  "epss",
  "products",
] as const;

export const MEMBER_FIELD_NAMES = [
  ...TOTALS_FIELD_NAMES,
  "id",
  "storyId",
  "kind",
  "sourceId",
  "title",
  "publishedAt",
  "severityBasis",
  "isPromotional",
  "tags",
  "frameworks",
] as const;

type TotalsFields = Pick<ItemRow, (typeof TOTALS_FIELD_NAMES)[number]>;

/** A visible item of a story. */
export type StoryMember = Pick<ItemRow, (typeof MEMBER_FIELD_NAMES)[number]>;

export type CardContent = Omit<StoryCardRow, "validFrom" | "validTo"> & { productIds: string[] };

export type HeadlineFields = Pick<
  StoryMember,
  "kind" | "sourceId" | "title" | "products" | "feedViews"
>;

export type Sources = ReadonlyMap<
  string,
  Pick<SourceDefinition, "type" | "name" | "shortName" | "publisher">
>;

/** Sorted by how suitable the headline is for a card, best first. */
const LEAD_ORDER = [
  "news",
  "advisory",
  "kev_listing",
  "generic_advisory",
  "cve_record",
  "epss_increase",
] as const;

const ATTACK_TAG_IDS = ["exploited", "zero-day"];

export function getPublisherName(sources: Sources, sourceId: string): string {
  const source = sources.get(sourceId);
  return source?.publisher ?? source?.shortName ?? source?.name ?? sourceId;
}

function isRecord(member: Pick<StoryMember, "feedViews">): boolean {
  return member.feedViews.includes("all_cves");
}

function isInLatest(member: StoryMember): boolean {
  return member.feedViews.includes("latest");
}

/** Returns the members that satisfy `predicate`, or all of them if none does. */
function preferMembers(
  members: StoryMember[],
  predicate: (member: StoryMember) => boolean,
): StoryMember[] {
  return members.some(predicate) ? members.filter(predicate) : members;
}

/** The worst scored or stated severity, else the worst estimate. */
function decideSeverity(members: StoryMember[]): Severity {
  const ratedMembers = preferMembers(
    members,
    ({ severity, severityBasis }) => severity !== "unknown" && severityBasis !== ESTIMATED_BASIS,
  );
  const severities = new Set(ratedMembers.map((member) => member.severity));
  return SEVERITIES.find((severity) => severities.has(severity)) ?? "unknown";
}

/** False for a generic title, such as "Agency adds one flaw to its catalogue". */
function hasSpecificTitle({ title, products }: HeadlineFields): boolean {
  const titleWords = new Set(words(title.toLowerCase()));
  const nameWords = products.flatMap(({ name }) => words(name.toLowerCase()));
  return products.length === 0 || nameWords.some((word) => titleWords.has(word));
}

function classifyLead(member: HeadlineFields, sources: Sources): (typeof LEAD_ORDER)[number] {
  if (isRecord(member)) return "cve_record";
  if (member.kind !== "article") return member.kind;
  if (sources.get(member.sourceId)?.type === "industry") return "news";
  return hasSpecificTitle(member) ? "advisory" : "generic_advisory";
}

/** A lower rank is a better headline for a story. */
export function rankHeadline(member: HeadlineFields, sources: Sources): number {
  return LEAD_ORDER.indexOf(classifyLead(member, sources));
}

/** The first is the lead item. It has the story's severity, so its card and its detail agree. */
function sortLeadFirst(
  members: StoryMember[],
  severity: Severity,
  sources: Sources,
): StoryMember[] {
  return orderBy(
    members,
    [
      (member) => member.severity === severity,
      (member) => !member.isPromotional,
      (member) => -rankHeadline(member, sources),
      (member) => (isRecord(member) ? (member.cvssScore ?? 0) : 0),
      (member) => member.publishedAt.getTime(),
      "id",
    ],
    ["desc"],
  );
}

function listProducts(members: TotalsFields[]): ProductRef[] {
  const products = uniqBy(
    members.flatMap((member) => member.products),
    ({ id }) => id,
  );
  return orderBy(products, [({ id }) => findCuratedProduct(id) === undefined], ["asc"]);
}

/** `members` starts with the lead item. */
export function computeTotals(members: TotalsFields[]): StoryTotals {
  const criticalRecords = members.filter((item) => isRecord(item) && item.severity === "critical");
  const products = listProducts(members);
  return {
    itemCount: members.length,
    sourceIds: uniq(members.flatMap((member) => member.sourceIds)),
    cveCount: uniq(members.flatMap((member) => member.cveIds)).length,
    criticalCveCount: uniq(criticalRecords.flatMap((record) => record.cveIds)).length,
    isRecordGroup: members.length > 1 && members.every(isRecord),
    kev: members.some((member) => member.kev),
    kevDueDates: uniq(members.flatMap((member) => member.kevDueDates)).toSorted(),
    exploitation: findHighestExploitation(members.map((member) => member.exploitation)),
    cvssScore: findHighest(members.map((member) => member.cvssScore)),
    epss: findHighest(members.map((member) => member.epss)),
    products: products.slice(0, MAX_LISTED_PRODUCT_COUNT),
    productIds: products.map(({ id }) => id),
  };
}

function computeSignals(members: StoryMember[], sources: Sources): StorySignals | null {
  const news = members.filter((item) => !item.isPromotional && item.kind !== "epss_increase");
  if (news.length === 0) return null;
  const listings = news.filter((item) => item.kind === "kev_listing");
  // Every KEV listing matches the same frameworks, so its matches are not specific to its story.
  const otherItems = news.filter((item) => item.kind !== "kev_listing");
  const attackReports = news.filter(
    (item) => item.cveIds.length > 0 && item.tags.some((tag) => ATTACK_TAG_IDS.includes(tag)),
  );
  const attackNews = attackReports.filter((item) => classifyLead(item, sources) === "news");
  const publisherSourceIds = otherItems.flatMap((item) => (isRecord(item) ? [] : item.sourceIds));
  return {
    exploitation: findHighestExploitation(news.map((item) => item.exploitation)),
    kev: news.some((item) => item.kev),
    kevListedAtMs: findHighest(listings.map((listing) => listing.publishedAt.getTime())),
    isReportedExploited: attackReports.length > 0,
    attackNewsAtMs: findHighest(attackNews.map((item) => item.publishedAt.getTime())),
    publisherCount: uniqBy(publisherSourceIds, (id) => getPublisherName(sources, id)).length,
    frameworks: uniq(otherItems.flatMap((item) => item.frameworks)),
  };
}

/** Builds the card of the story whose visible items are `members`; null if there are none. */
export function buildCard(members: StoryMember[], sources: Sources): CardContent | null {
  const severity = decideSeverity(members);
  const sortedMembers = sortLeadFirst(members, severity, sources);
  const [lead] = sortedMembers;
  if (lead === undefined) return null;
  // An item that Latest omits does not change its story's position.
  const times = preferMembers(members, isInLatest).map((member) => member.publishedAt.getTime());
  return {
    storyId: lead.storyId,
    leadItemId: lead.id,
    severity,
    updatedAt: new Date(Math.max(...times)),
    isInLatest: members.some(isInLatest),
    totals: members.length > 1 ? computeTotals(sortedMembers) : null,
    signals: computeSignals(sortedMembers, sources),
    productIds: uniq(members.flatMap(({ products }) => products.map(({ id }) => id))).toSorted(),
  };
}
