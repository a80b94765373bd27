import { uniq } from "es-toolkit";

import { getExploitationLabel } from "@/constants/exploitation";
import { SEVERITY_LABELS } from "@/constants/severities";
import type { ItemSummary, ProductRef } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatCvss, formatEpss } from "@/lib/format/scores";

/** Returns the source's calendar date if it has no time, since that is the same in every zone. */
export function getPublicationDate({ publishedDate, publishedAt }: ItemSummary): string {
  return publishedDate ?? publishedAt;
}

function formatFirstAndCount([firstName = "", ...otherNames]: string[]): string {
  return otherNames.length === 0 ? firstName : `${firstName} +${otherNames.length}`;
}

/** Several feeds of one publisher have one name. */
export function listSourceNames({ sources }: Pick<ItemSummary, "sources">): string[] {
  return uniq(sources.map(({ name }) => name));
}

/** Returns "CERT-EU", or "CERT-EU and 2 more" with `countSpace` between the last three words. */
export function formatSourceLabel(item: ItemSummary, countSpace = " "): string {
  const [firstName = "", ...otherNames] = listSourceNames(item);
  if (otherNames.length === 0) return firstName;
  return `${firstName} ${["and", otherNames.length, "more"].join(countSpace)}`;
}

/** Returns "3 new stories", or "20+ new items". */
export function formatNewItemCount(
  count: number,
  { isCountPartial, isGrouped }: { isCountPartial: boolean; isGrouped: boolean },
): string {
  const [singular, plural] = isGrouped ? ["new story", "new stories"] : ["new item", "new items"];
  return isCountPartial ? `${count}+ ${plural}` : formatCount(count, singular, plural);
}

/** Returns "HIPAA +1". Null for a KEV listing, because every listing matches the same frameworks. */
export function formatFrameworkLabel(item: ItemSummary): string | null {
  if (item.kind === "kev_listing" || item.frameworkNames.length === 0) return null;
  return formatFirstAndCount(item.frameworkNames);
}

/** Returns everything on an item's card as one phrase for screen readers, the title first. */
export function describeItem(
  item: ItemSummary,
  followedProducts: ProductRef[],
  statusLabels: (string | undefined)[],
  now: Date,
): string {
  return [
    item.title,
    SEVERITY_LABELS[item.severity],
    item.kev && "known exploited",
    getExploitationLabel(item),
    followedProducts[0] && `you run ${followedProducts[0].name}`,
    ...statusLabels,
    item.fixedVersion && `fixed in ${item.fixedVersion}`,
    item.cvssScore !== null && `CVSS ${formatCvss(item.cvssScore)}`,
    item.epss !== null && `EPSS ${formatEpss(item.epss)}`,
    formatFrameworkLabel(item),
    formatSourceLabel(item),
    formatRelativeTime(getPublicationDate(item), now),
  ]
    .filter(Boolean)
    .join(", ");
}
