import { compact } from "es-toolkit";

import type { BriefingItem } from "@/lib/api/types";
import { formatDate } from "@/lib/format/dates";
import { buildShareUrl } from "@/lib/share-url";
import { applyStory } from "@/lib/stories/story-labels";

export type BriefingHours = 24 | 168;

export const PERIOD_LABELS: Record<BriefingHours, string> = { 24: "24 hours", 168: "7 days" };

/** Longer messages are truncated by chat apps. */
const SHARED_STORY_COUNT = 10;

/** Returns "You run this · KEV · 7 sources". */
export function formatReasons(reasons: BriefingItem["reasons"]): string {
  return reasons.map(({ label }) => label).join(" · ");
}

/** Returns a ranked story as one phrase for screen readers. */
export function describeBriefingItem(item: BriefingItem, rank: number, isRead: boolean): string {
  return compact([
    `${rank}. ${applyStory(item, item.story).title}`,
    ...item.reasons.map(({ label }) => label),
    isRead && "read",
  ]).join(", ");
}

function formatSharedStory(item: BriefingItem, rank: number, apiUrl: string): string {
  // Followed products and frameworks are private, so they are omitted from the message.
  const reasons = item.reasons.filter(
    ({ kind }) => kind !== "followed_product" && kind !== "framework",
  );
  return compact([
    `${rank}. ${applyStory(item, item.story).title}`,
    formatReasons(reasons),
    buildShareUrl(apiUrl, { collection: "items", id: item.id }),
  ]).join("\n");
}

/** Returns the first of `items` as a message, under the date on which they were loaded. */
export function formatSharedBriefing(
  items: BriefingItem[],
  { hours, loadedAt, apiUrl }: { hours: BriefingHours; loadedAt: Date; apiUrl: string },
): string {
  return [
    `Sevline briefing: ${PERIOD_LABELS[hours]} to ${formatDate(loadedAt)}`,
    ...items
      .slice(0, SHARED_STORY_COUNT)
      .map((item, index) => formatSharedStory(item, index + 1, apiUrl)),
  ].join("\n\n");
}
