import { truncateText } from "../../lib/plain-text.ts";
import { SEVERITY_LABELS } from "../../lib/severity.ts";
import { isNewKevListing } from "./plan-pushes.ts";
import type { DueItem } from "./push-queries.ts";
import type { Push } from "./send-pushes.ts";

/** With the 60-character rule name, these keep a payload under the 4,096-byte limit of APNs. */
const MAX_ITEM_TITLE_LENGTH = 200;
const MAX_REASON_LENGTH = 120;

export const TEST_PAYLOAD: Push["payload"] = {
  title: "Test notification",
  body: "Sevline alerts will reach you like this.",
  collapseId: "test",
  data: { type: "test" },
};

/** It names exploitation, because a KEV listing that follows is not pushed. */
function getHeadline(dueItem: DueItem): string {
  const { kind, snapshot } = dueItem.item;
  if (isNewKevListing(dueItem)) return "Known exploited";
  if (kind === "epss_increase" || dueItem.alert.escalation === "epss_increase")
    return "Rising EPSS";
  const label = SEVERITY_LABELS[snapshot.severity];
  return snapshot.exploitedCveIds.length > 0 ? `${label}, exploited` : label;
}

function buildItemPayload(dueItem: DueItem): Push["payload"] {
  const { item } = dueItem;
  const { ruleName, matchReason } = dueItem.alert;
  return {
    title: `${getHeadline(dueItem)} · ${ruleName}`,
    body: `${truncateText(item.title, MAX_ITEM_TITLE_LENGTH)}\n${truncateText(matchReason, MAX_REASON_LENGTH)}`,
    collapseId: item.id,
    data: { type: "item", itemId: item.id },
  };
}

function buildSummaryPayload(
  worstItem: DueItem,
  dueItems: DueItem[],
  isQuietHoursSummary: boolean,
): Push["payload"] {
  const criticalCount = dueItems.filter(({ item }) => item.snapshot.severity === "critical").length;
  const newSubject = isNewKevListing(worstItem) ? "newly known exploited" : "new alerts";
  const subject = isQuietHoursSummary ? "alerts during quiet hours" : newSubject;
  const worstTitle = truncateText(worstItem.item.title, MAX_ITEM_TITLE_LENGTH);
  return {
    title: `${dueItems.length} ${subject}${criticalCount > 0 ? `, ${criticalCount} Critical` : ""}`,
    body: `${worstTitle}\nand ${dueItems.length - 1} more`,
    collapseId: `summary-${worstItem.item.id}`,
    data: { type: "summary" },
  };
}

/** `group` is ordered worst first. */
export function buildPushPayload(group: DueItem[], isQuietHoursSummary: boolean): Push["payload"] {
  const [worstItem] = group;
  if (worstItem === undefined)
    throw new Error("Expected at least one due item in group, received 0");
  if (group.length === 1) return buildItemPayload(worstItem);
  return buildSummaryPayload(worstItem, group, isQuietHoursSummary);
}
