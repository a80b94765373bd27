import { WEBHOOK_CHANNELS, WEBHOOK_SERVICES } from "@/constants/webhook-services";
import type { Schemas, Team, WebhookChannel } from "@/lib/api/types";

type Routing = Pick<Schemas["AlertRule"], "orgTeamId" | "channels">;

export function getActiveChannels(team: Team): WebhookChannel[] {
  return team.webhooks.filter(({ state }) => state === "active").map(({ channel }) => channel);
}

export function getStoppedChannels(team: Team): WebhookChannel[] {
  return team.webhooks.filter(({ stoppedAt }) => stoppedAt !== null).map(({ channel }) => channel);
}

/** Replaces a rule's team and webhook channels, and keeps its push and email channels. */
export function buildRouting(
  rule: Pick<Routing, "channels">,
  orgTeamId: string | null,
  webhookChannels: WebhookChannel[],
): Routing {
  const personalChannels = rule.channels.filter((channel) => !(channel in WEBHOOK_SERVICES));
  return { orgTeamId, channels: [...personalChannels, ...webhookChannels] };
}

/** Returns the names of the chat services among `channels`. */
export function getServiceNames(channels: string[]): string[] {
  return WEBHOOK_CHANNELS.filter((channel) => channels.includes(channel)).map(
    (channel) => WEBHOOK_SERVICES[channel].shortName,
  );
}
