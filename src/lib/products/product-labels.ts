import { format, parseISO } from "date-fns";
import { upperFirst } from "es-toolkit";

import type {
  FollowedProduct,
  Product,
  ProductCve,
  ProductDetail,
  VersionCheck,
} from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import type { ProductChoice } from "@/lib/products/product-choices";
import { foldText } from "@/lib/text";

type MonthlyCount = ProductDetail["monthlyCounts"][number];

const MAX_ALIAS_COUNT = 3;

/** Returns the lines "Network edge" and "Also called FortiGate". An uncurated product has its vendor. */
export function describeProduct({ categoryName, vendor, aliases }: Product): string {
  const aliasText = aliases.slice(0, MAX_ALIAS_COUNT).join(", ");
  return [categoryName ?? vendor, aliasText && `Also called ${aliasText}`]
    .filter(Boolean)
    .join("\n");
}

/** Returns "Path traversal" for "FortiOS: path traversal" on the screen of FortiOS. */
export function shortenCveTitle(title: string, productName: string): string {
  const prefix = `${productName}: `;
  return title.startsWith(prefix) ? upperFirst(title.slice(prefix.length)) : title;
}

/** Returns "Fortinet · also called FortiGate", to distinguish the products in a list. */
export function describeOption(product: Product, matchedAlias: string | null): string {
  const detail = matchedAlias
    ? `also called ${matchedAlias}`
    : formatCount(product.cveCount, "CVE");
  return [product.vendor, detail].filter(Boolean).join(" · ");
}

/** Returns a version's status in lower case, such as "affected by 3 CVEs". */
export function describeVersionCheck(check: VersionCheck): string {
  const { affectedCount, unknownCount, uncheckedCount } = check;
  if (affectedCount > 0) return `affected by ${formatCount(affectedCount, "CVE")}`;
  if (unknownCount > 0) return `may be affected by ${formatCount(unknownCount, "CVE")}`;
  return uncheckedCount > 0 ? "not in recent CVEs" : "not listed as affected";
}

/** Returns "7.4.2 · 2 to act on now" or "No version set". */
export function describeFollow(follow: FollowedProduct, actNowCount: number): string {
  if (follow.isBeyondLimit) return "Paused by your plan";
  const versionText = follow.version ?? "No version set";
  return actNowCount > 0 ? `${versionText} · ${actNowCount} to act on now` : versionText;
}

export function describeVersion(version: string | null | undefined): string {
  return version ? `Version ${version}` : "No version";
}

/** Returns "Fixes all 3 flaws" or "Fixes 2 of 3 flaws". */
export function describeFixCoverage({ fixedCount, affectedCount }: VersionCheck): string {
  const flawText = formatCount(affectedCount, "flaw");
  if (fixedCount < affectedCount) return `Fixes ${fixedCount.toLocaleString("en")} of ${flawText}`;
  return affectedCount === 1 ? "Fixes the flaw" : `Fixes all ${flawText}`;
}

/** Describes the CVEs whose status `check` could not determine, or returns null. */
export function describeUndecidedCves(check: VersionCheck): string | null {
  const { unknownCount, uncheckedCount } = check;
  const sentences = [
    unknownCount > 0 && `${formatCount(unknownCount, "CVE")} can't be compared and may affect it.`,
    uncheckedCount > 0 &&
      `${formatCount(uncheckedCount, "older CVE isn't", "older CVEs aren't")} counted.`,
  ];
  return sentences.filter(Boolean).join(" ") || null;
}

/** Returns a CVE's status for the user's version, or null without a version. */
export function describeVersionStatus({
  versionStatus,
  fixedVersion,
}: Pick<ProductCve, "versionStatus" | "fixedVersion">): string | null {
  if (versionStatus === null) return null;
  if (versionStatus === "not_listed") return "Doesn't list your version";
  if (versionStatus === "unknown") return "May affect your version";
  return fixedVersion ? `Affected · fixed in ${fixedVersion}` : "Affected · no fix stated";
}

/** Formats a month such as "2027-01" with a date-fns `pattern`. */
export function formatMonth(month: string, pattern: string): string {
  return format(parseISO(month), pattern);
}

/** Returns the text equivalent of the monthly bars. */
export function describeMonthlyCounts(monthlyCounts: MonthlyCount[]): string {
  const sentences = monthlyCounts
    .filter(({ cveCount }) => cveCount > 0)
    .map(({ month, cveCount, exploitedCount }) => {
      const exploitedText = exploitedCount > 0 ? `, ${exploitedCount} exploited` : "";
      return `${formatMonth(month, "MMMM yyyy")}: ${formatCount(cveCount, "CVE")}${exploitedText}.`;
    });
  return sentences.join(" ") || "No CVEs in any of the last 12 months.";
}

/** Returns "Version 7.4.2 · from “fortigate 7.4.2”". The source is omitted if it is the name. */
export function describeChoice(choice: ProductChoice, isFollowed: boolean): string {
  const { name, version, typedText } = choice;
  const isRenamed = typedText !== null && !foldText(typedText).includes(foldText(name));
  const parts = [
    isFollowed && "already followed",
    version && `version ${version}`,
    isRenamed && `from “${typedText}”`,
  ];
  return upperFirst(parts.filter(Boolean).join(" · "));
}

/** Returns "WordPress and Confluence won't fit." or "The last 5 you chose won't fit." */
export function describeExcess(excessChoices: ProductChoice[]): string {
  const subject =
    excessChoices.length > 2
      ? `The last ${excessChoices.length.toLocaleString("en")} you chose`
      : excessChoices.map(({ name }) => name).join(" and ");
  return `${subject} won't fit.`;
}

/** Returns "Follow 6 products", or "Follow 10 of 12 products" when not all fit. */
export function formatFollowAction(fittingCount: number, chosenCount: number): string {
  if (fittingCount === 0) return "Follow products";
  if (fittingCount === chosenCount) return `Follow ${formatCount(chosenCount, "product")}`;
  return `Follow ${fittingCount.toLocaleString("en")} of ${formatCount(chosenCount, "product")}`;
}
