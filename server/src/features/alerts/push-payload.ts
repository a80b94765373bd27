import { truncateText } from "../../lib/plain-text.ts";
import { SEVERITY_LABELS } from "../../lib/severity.ts";
import type { DueItem, PushItem } from "./plan-pushes.ts";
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

function getHeadline({ item }: DueItem): string {
  if (item.kind === "kev_listing") return "Known exploited";
  return item.kind === "epss_increase" ? "Rising EPSS" : SEVERITY_LABELS[item.severity];
}

function buildItemPayload(dueItem: DueItem): Push["payload"] {
  const { item, ruleName, matchReason } = dueItem;
  return {
    title: `${getHeadline(dueItem)} · ${ruleName}`,
    body: `${truncateText(item.title, MAX_ITEM_TITLE_LENGTH)}\n${truncateText(matchReason, MAX_REASON_LENGTH)}`,
    collapseId: item.id,
    data: { type: "item", itemId: item.id },
  };
}

function buildSummaryPayload(worstItem: PushItem, dueItems: DueItem[]): Push["payload"] {
  const criticalCount = dueItems.filter(({ item }) => item.severity === "critical").length;
  const subject = worstItem.kind === "kev_listing" ? "newly known exploited" : "new alerts";
  const worstTitle = truncateText(worstItem.title, MAX_ITEM_TITLE_LENGTH);
  return {
    title: `${dueItems.length} ${subject}${criticalCount > 0 ? `, ${criticalCount} Critical` : ""}`,
    body: `${worstTitle}\nand ${dueItems.length - 1} more`,
    collapseId: `summary-${worstItem.id}`,
    data: { type: "summary" },
  };
}

/** `group` is ordered worst first. */
export function buildPushPayload(group: DueItem[]): Push["payload"] {
  const [worst] = group;
  if (worst === undefined) throw new Error("Expected at least one due item in group, received 0");
  return group.length === 1 ? buildItemPayload(worst) : buildSummaryPayload(worst.item, group);
}
