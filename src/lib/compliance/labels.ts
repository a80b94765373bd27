import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { ComplianceCounts } from "@/lib/api/types";
import type { Decision } from "@/lib/decisions/decision-form";
import { formatCount } from "@/lib/format/counts";

export function formatOpenCount({ open, total }: ComplianceCounts): string {
  if (total === 0) return "No items";
  return open === 0 ? "None open" : formatCount(open, "open", "open");
}

/** Returns "35 of 47 acknowledged". */
export function formatProgress({ acknowledged, total }: ComplianceCounts): string {
  return `${acknowledged.toLocaleString("en")} of ${total.toLocaleString("en")} acknowledged`;
}

/** Returns "Remediated: “Patched”". A null `decision` is an open item. */
export function describeDecision(decision: Decision | null): string {
  if (decision === null) return "Open, with no acknowledgement";
  const { label } = RESOLUTION_DETAILS[decision.resolution];
  return decision.note ? `${label}: “${decision.note}”` : label;
}

/** `savedCount` is below `requestedCount` when another member acknowledged some items first. */
export function formatAcknowledgedMessage(savedCount: number, requestedCount: number): string {
  if (savedCount === 0) return "Already acknowledged by a colleague, whose record was kept";
  const message = `${formatCount(savedCount, "item")} acknowledged`;
  if (savedCount === requestedCount) return message;
  return `${message}. A colleague had already done ${requestedCount - savedCount}.`;
}
