import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { ComplianceCounts, ComplianceDashboard, Schemas } from "@/lib/api/types";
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

/** Returns "PCI DSS", "PCI DSS and GDPR" or "PCI DSS, GDPR and 3 more". */
export function formatFrameworkNames(frameworks: { shortName: string }[]): string {
  const names = frameworks.map(({ shortName }) => shortName);
  if (names.length <= 2) return names.join(" and ");
  const remainder = names.length === 3 ? names[2] : `${names.length - 2} more`;
  return `${names[0]}, ${names[1]} and ${remainder}`;
}

/** Lists the frameworks that the dashboard's totals include. */
export function formatCoverage({ frameworks }: ComplianceDashboard): string {
  return formatFrameworkNames(frameworks.filter(({ isPinned }) => isPinned)) || "All frameworks";
}

export function describeTaskEffect(linkedTaskCount: number): string {
  if (linkedTaskCount === 0) return "";
  return `Anything but Reviewed also resolves ${formatCount(linkedTaskCount, "task")} on your to-do list.`;
}

/** Returns "CVE-2027-1001 in FortiOS" or "3 tasks". Undefined for an event of the item itself. */
export function formatEventSubject({ tasks }: Schemas["ItemEvent"]): string | undefined {
  const [task] = tasks;
  if (task === undefined) return undefined;
  return tasks.length === 1
    ? `${task.cveId} in ${task.productName}`
    : formatCount(tasks.length, "task");
}

/** Describes the scope of the past-due count, and the action that reduces it. */
export function describeOverdueCount(followedCount: number | undefined, isScoped: boolean): string {
  if (isScoped)
    return "Exploited flaws of any age in your products. Acknowledge those you have already fixed, many at a time.";
  const nextStep = followedCount === 0 ? "Add the products you run" : "Turn on “Only my products”";
  return `Exploited flaws of any age, in every product. ${nextStep} to count just yours.`;
}
