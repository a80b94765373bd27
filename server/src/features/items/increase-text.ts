import { formatEpss } from "../../lib/format-epss.ts";
import { buildCveTitle, type EpssChange } from "./entry.ts";
import type { ItemRow } from "./tables.ts";

export type ItemText = Pick<ItemRow, "title" | "headline" | "summary">;

/** Builds the text of an EPSS-increase item. `productName` is undefined until its CVE has one. */
export function buildIncreaseText(
  cveId: string,
  { previousScore, score, scoreDate }: EpssChange,
  productName?: string,
): ItemText {
  const change = `from ${formatEpss(previousScore)} to ${formatEpss(score)}`;
  const subject = productName === undefined ? cveId : `${cveId} in ${productName}`;
  const summary = `The estimated chance that ${subject} is used in an attack within 30 days rose ${change} in one day. Scored on ${scoreDate}.`;
  return productName === undefined
    ? { title: `${cveId}: EPSS rose ${change}`, headline: null, summary }
    : { ...buildCveTitle(`${productName}: EPSS rose ${change}`, cveId), summary };
}
