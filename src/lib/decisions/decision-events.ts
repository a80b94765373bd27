import { upperFirst } from "es-toolkit";

import type { IconName } from "@/constants/icons";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { Tone } from "@/constants/theme";
import type { DecisionEvent } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";

interface EventAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface EventDescription extends Omit<EventAppearance, "label"> {
  title: string;
  detail: string;
}

const TYPE_APPEARANCES: Record<DecisionEvent["type"], EventAppearance> = {
  opened: { label: "Opened", icon: "add", tone: "neutral" },
  resolved: { label: "Resolved", icon: "checkCircle", tone: "accent" },
  reopened: { label: "Reopened", icon: "undo", tone: "high" },
  withdrawn: { label: "Set aside", icon: "exclude", tone: "neutral" },
  assigned: { label: "Assigned to", icon: "person", tone: "low" },
  unassigned: { label: "Unassigned from", icon: "person", tone: "neutral" },
};

function describeReason({ reason, version }: DecisionEvent): string | null {
  const versionText = version ?? "your version";
  switch (reason) {
    case "critical":
      return "rated Critical";
    case "high":
      return "rated High";
    case "exploited":
      return "known exploited";
    case "added_by_hand":
      return "added by hand";
    case "version_update":
      return `updated to ${versionText}`;
    case "version_listed":
      return `${versionText} may be affected`;
    case "version_not_listed":
      return `${versionText} isn't listed as affected`;
    case "acknowledgement":
      return "through a compliance item";
    case "undo":
      return "a change was undone";
    case "cve_rejected":
      return "the CVE was rejected";
    case "product_not_affected":
      return "the CVE no longer names the product";
    case "low_score":
      return "its score was lowered";
    case "assignee_left":
      return "they left the organisation";
    case null:
      return null;
  }
}

/** Returns a row of the history, such as "Remediated: updated to 7.4.5", with who and when. */
export function describeDecisionEvent(event: DecisionEvent, subject?: string): EventDescription {
  const { type, resolution, reason, assignee, author, isAutomatic, at } = event;
  const { label, icon, tone } = resolution
    ? RESOLUTION_DETAILS[resolution]
    : TYPE_APPEARANCES[type];
  const isAssignment = type === "assigned" || type === "unassigned";
  const action = isAssignment ? `${label} ${assignee?.email ?? "a former member"}` : label;
  const actor = isAutomatic ? "automatically" : `by ${author?.email ?? "a former member"}`;
  return {
    ...(reason === "exploited" ? { icon: "exploited", tone: "critical" } : { icon, tone }),
    title: [action, describeReason(event)].filter(Boolean).join(": "),
    detail: [subject, upperFirst(actor), formatDateTime(at)].filter(Boolean).join(" · "),
  };
}
