import { compact, pick } from "es-toolkit";

import type { ItemSummary, Story } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

/** Returns "Tidemarq File Transfer: 12 flaws, 3 Critical". */
export function formatRecordGroupTitle({ products, cveCount, criticalCveCount }: Story): string {
  const counts = compact([
    formatCount(cveCount, "flaw"),
    criticalCveCount > 0 && `${criticalCveCount} Critical`,
  ]);
  return compact([products[0]?.name, counts.join(", ")]).join(": ");
}

/**
 * Returns `leadItem` as its story's card shows it: with the aggregated fields of the whole `story`.
 */
export function applyStory(leadItem: ItemSummary, story: Story | null): ItemSummary {
  if (!story || story.itemCount === 1) return leadItem;
  return {
    ...leadItem,
    ...pick(story, [
      "sources",
      "kev",
      "kevDueDates",
      "exploitation",
      "cvssScore",
      "epss",
      "products",
      "productIds",
    ]),
    publishedAt: story.updatedAt,
    publishedDate: null,
    ...(story.isRecordGroup && {
      title: formatRecordGroupTitle(story),
      headline: null,
      titleCveId: null,
      fixedVersion: null,
    }),
  };
}
