import { formatDistanceStrict } from "date-fns";

import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import type { OrgInvite, OrgRole, Schemas, Team, TeamWebhook } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatRelativeTime } from "@/lib/format/dates";
import { getServiceNames, getStoppedChannels } from "@/lib/orgs/routing";

export const ROLE_LABELS: Record<OrgRole, string> = { admin: "Admin", member: "Member" };

export const ROLE_DESCRIPTIONS: Record<OrgRole, string> = {
  admin: "Admins also manage people, teams, webhooks and routing, and can delete the organisation.",
  member: "Members get every Pro feature, their teams' alerts and the compliance dashboard.",
};

/** Returns the initials of an address's local part: "SO" for "security.ops@example.com". */
export function getInitials(email: string): string {
  const [localPart = ""] = email.split(/[@+]/);
  const words = localPart.split(/[._-]/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join("");
}

export function describeSeatAvailability(seats: Schemas["OrgSeats"]): string {
  if (seats.used > seats.total) return `${seats.used - seats.total} over`;
  const availability = seats.available > 0 ? `${seats.available} free` : "None free";
  return seats.invited > 0 ? `${seats.invited} invited · ${availability}` : availability;
}

export function describeInvite(invite: OrgInvite, now: Date): string {
  const status = {
    pending: "Sending the email…",
    sent: `Expires in ${formatDistanceStrict(invite.expiresAt, now)}`,
    failed: "The email wasn't delivered",
  }[invite.mailStatus];
  return `${ROLE_LABELS[invite.role]} · ${status}`;
}

export function describeTeam(team: Team): string {
  return `${formatCount(team.memberIds.length, "member")} · ${formatCount(team.rules.length, "rule")}`;
}

export function isWebhookFailing({ stoppedAt, lastResult }: TeamWebhook): boolean {
  return stoppedAt !== null || lastResult?.status === "failed";
}

/** Returns null unless one of the rule's channels is a webhook of `team` that has stopped. */
export function describeStoppedPosts(
  { channels }: { channels: string[] },
  team: Team,
): string | null {
  const names = getServiceNames(getStoppedChannels(team).filter((name) => channels.includes(name)));
  return names.length > 0 ? `Posts to ${names.join(" and ")} have stopped.` : null;
}

export function describeWebhook({ state, lastResult }: TeamWebhook, now: Date): string {
  if (state === "not_configured") return "Not connected";
  if (lastResult === null) return "Nothing posted yet";
  const time = formatRelativeTime(lastResult.at, now);
  return lastResult.status === "sent" ? `Last posted ${time}` : `Last tried ${time}`;
}

export function describeDelivery(delivery: Schemas["FailedDelivery"], now: Date): string {
  const { shortName } = WEBHOOK_SERVICES[delivery.channel];
  return `${shortName} · ${formatRelativeTime(delivery.createdAt, now)}`;
}

export function describeAttempts(delivery: Schemas["FailedDelivery"], now: Date): string {
  const { attemptCount, nextAttemptAt } = delivery;
  const attempts = attemptCount === 0 ? "Not attempted" : formatCount(attemptCount, "attempt");
  if (nextAttemptAt === null) return attempts;
  const isDue = new Date(nextAttemptAt) <= now;
  return `${attempts}, next ${isDue ? "shortly" : `in ${formatDistanceStrict(nextAttemptAt, now)}`}`;
}
