import { subHours } from "date-fns/subHours";
import { between, type SQL, sql } from "drizzle-orm";

import type { ItemRow } from "../items/tables.ts";
import { type FrameworkMatch, matchTypeSchema } from "./schemas.ts";
import { frameworkItems } from "./tables.ts";

const INCIDENT_TAGS = ["data-breach", "ransomware"];

/** For example `gdpr/direct`. */
export function formatMatchKey({
  id,
  matchType,
}: Pick<FrameworkMatch, "id" | "matchType">): string {
  return `${id}/${matchType}`;
}

export function listMatchKeys(
  frameworkIds: string[],
  matchTypes: FrameworkMatch["matchType"][] = matchTypeSchema.options,
): string[] {
  return frameworkIds.flatMap((id) =>
    matchTypes.map((matchType) => formatMatchKey({ id, matchType })),
  );
}

/**
 * An article without a CVE or a product is treated as news, because its affected products are
 * unknown.
 */
function isFlaw({ kind, cveIds, products, tags, frameworkMatches }: ItemRow): boolean {
  if (kind !== "article") return true;
  const isRegulation = frameworkMatches.some(({ matchType }) => matchType === "direct");
  const isIncident = tags.some((tag) => INCIDENT_TAGS.includes(tag));
  return (cveIds.length > 0 || products.length > 0) && !isRegulation && !isIncident;
}

export function toFrameworkItemRow(item: ItemRow): typeof frameworkItems.$inferInsert {
  return {
    itemId: item.id,
    publishedAt: item.publishedAt,
    matchKeys: item.frameworkMatches.map(formatMatchKey),
    kevDueDate: item.kevDueDate,
    isFlaw: isFlaw(item),
    productIds: item.products.map(({ id }) => id),
    cveIds: item.cveIds,
  };
}

export function hasAnyMatch(matchKeys: string[]): SQL {
  return sql`${frameworkItems.matchKeys} && ${sql.param(matchKeys)}::text[]`;
}

export function isPublishedWithin(days: number, now: Date): SQL {
  return between(frameworkItems.publishedAt, subHours(now, days * 24), now);
}
