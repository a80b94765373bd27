import { compact } from "es-toolkit";

import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import type { Alert, InboxEntry, Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

type Delivery = Schemas["AlertDelivery"];

function buildChatLabels(serviceName: string): Record<Delivery["status"], string> {
  return {
    pending: `Posting to ${serviceName}`,
    sent: `Posted to ${serviceName}`,
    failed: `Not posted to ${serviceName}`,
    skipped: `Already in ${serviceName}`,
  };
}

const DELIVERY_LABELS: Record<Delivery["channel"], Record<Delivery["status"], string>> = {
  push: {
    pending: "Sending push",
    sent: "Pushed",
    failed: "Push not delivered",
    skipped: "No second push",
  },
  email: {
    pending: "In your next digest",
    sent: "Sent in a digest",
    failed: "Digest not delivered",
    skipped: "Already in a digest",
  },
  slack: buildChatLabels("Slack"),
  teams: buildChatLabels("Teams"),
};

export function formatDelivery(delivery: Delivery): string {
  if (delivery.heldUntil && delivery.reason) return delivery.reason;
  if (delivery.isUnconfirmed) return "Push not confirmed";
  return DELIVERY_LABELS[delivery.channel][delivery.status];
}

/** The alert whose item the card shows. */
export function getLeadAlert(entry: InboxEntry): Alert {
  return entry.leadAlert ?? entry;
}

/** Returns "3 updates", or null for a story of which one item alerted. */
export function formatUpdateCount({ itemCount }: InboxEntry): string | null {
  return itemCount > 1 ? formatCount(itemCount, "update") : null;
}

interface Reason {
  text: string;
  icon: IconName;
  color: ColorName;
}

function getReasonIcon({ isProductMatch, orgTeamId }: Alert): IconName {
  if (isProductMatch) return "product";
  return orgTeamId ? "team" : "alerts";
}

/** The story's latest escalation, or else its lead alert's match reason. */
export function describeReason(entry: InboxEntry): Reason {
  if (entry.latestEscalation) {
    return { text: entry.latestEscalation.reason, icon: "escalation", color: "critical" };
  }
  const leadAlert = getLeadAlert(entry);
  return { text: leadAlert.matchReason, icon: getReasonIcon(leadAlert), color: "accent" };
}

/** Returns "Pushed" or "2 rules · pushed". A failed delivery takes precedence over the push. */
export function describeOutcome(entry: InboxEntry): { text: string; hasFailed: boolean } {
  const deliveries = compact([
    entry.push,
    ...entry.deliveries.filter(({ channel }) => channel !== "push"),
  ]);
  const delivery = deliveries.find(({ status }) => status === "failed") ?? deliveries[0];
  const label = delivery ? formatDelivery(delivery) : "";
  const hasFailed = delivery?.status === "failed";
  if (entry.ruleCount === 1) return { text: label || entry.ruleName, hasFailed };
  const lowerCaseLabel = label.charAt(0).toLowerCase() + label.slice(1);
  return {
    text: compact([formatCount(entry.ruleCount, "rule"), lowerCaseLabel]).join(" · "),
    hasFailed,
  };
}
