import { defineJob } from "../../jobs/job.ts";
import type { WebhookChannel } from "./tables.ts";

export interface TeamPost {
  teamId: string;
  itemId: string;
  /** Absent from a job that release 1 enqueued. */
  ruleId?: string;
  ruleName: string;
  matchReason: string;
  channels: WebhookChannel[];
  /** True for the escalation of an item that the rule already matched. */
  isRenewal?: boolean;
}

export const routeToWebhooksJob = defineJob<{ posts: TeamPost[] }>({ name: "route-to-webhooks" });

export interface WebhookKey {
  teamId: string;
  channel: WebhookChannel;
}

export const deliverToWebhookJob = defineJob<WebhookKey>({
  name: "deliver-to-webhook",
});

export const resumeWebhookDeliveriesJob = defineJob({
  name: "resume-webhook-deliveries",
  policy: "stately",
});

export interface InviteMailRequest {
  inviteId: string;
  encryptedCode: string;
}

/** Retried each minute for half a day, so that mail resumes promptly after an SMTP outage. */
export const sendInviteMailJob = defineJob<InviteMailRequest>({
  name: "send-invite-mail",
  retryLimit: 720,
});

export const maintainOrganisationsJob = defineJob({
  name: "maintain-organisations",
  policy: "stately",
});
