import type { Tone } from "@/constants/theme";
import type { WebhookChannel } from "@/lib/api/types";

interface WebhookService {
  name: string;
  shortName: string;
  tone: Tone;
  urlPlaceholder: string;
  setupSteps: string[];
}

export const WEBHOOK_CHANNELS: WebhookChannel[] = ["slack", "teams"];

export const WEBHOOK_SERVICES: Record<WebhookChannel, WebhookService> = {
  slack: {
    name: "Slack",
    shortName: "Slack",
    tone: "high",
    urlPlaceholder: "https://hooks.slack.com/services/…",
    setupSteps: [
      "At api.slack.com/apps, create an app for your workspace.",
      "Turn on Incoming Webhooks and add one to the team's channel.",
      "Copy its webhook URL and paste it below.",
    ],
  },
  teams: {
    name: "Microsoft Teams",
    shortName: "Teams",
    tone: "low",
    urlPlaceholder: "https://….api.powerplatform.com/…",
    setupSteps: [
      "In Teams, open the channel's menu and choose Workflows.",
      "Choose “Send webhook alerts to a channel” and let anyone trigger it.",
      "Save, copy the workflow's whole URL and paste it below.",
    ],
  },
};
