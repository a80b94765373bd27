import { lte } from "drizzle-orm";

import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { deliverToWebhook, resumeWebhookDeliveries } from "./deliver-to-webhook.ts";
import { sendInviteMail } from "./invite-mail.ts";
import {
  deliverToWebhookJob,
  maintainOrganisationsJob,
  resumeWebhookDeliveriesJob,
  routeToWebhooksJob,
  sendInviteMailJob,
} from "./jobs.ts";
import { transferAdminEntitlements } from "./org-entitlement.ts";
import { routeToWebhooks } from "./route-to-webhooks.ts";
import { orgInvites } from "./tables.ts";

export const orgWorkers: Worker[] = [
  defineWorker({
    job: routeToWebhooksJob,
    handle: (context, { posts }) => routeToWebhooks(context, posts),
  }),
  defineWorker({ job: deliverToWebhookJob, concurrency: 8, handle: deliverToWebhook }),
  defineWorker({
    job: resumeWebhookDeliveriesJob,
    cron: "* * * * *",
    handle: resumeWebhookDeliveries,
  }),
  defineWorker({ job: sendInviteMailJob, handle: sendInviteMail }),
  defineWorker({
    job: maintainOrganisationsJob,
    cron: "* * * * *",
    async handle({ db, clock }) {
      await transferAdminEntitlements(db, clock.now());
      await db.delete(orgInvites).where(lte(orgInvites.expiresAt, clock.now()));
    },
  }),
];
