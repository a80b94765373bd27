import { defineJob } from "../../jobs/job.ts";

export interface TeamPost {
  teamId: string;
  itemId: string;
  ruleName: string;
  matchReason: string;
  channels: ("slack" | "teams")[];
}

export const routeToWebhooksJob = defineJob<{ posts: TeamPost[] }>({ name: "route-to-webhooks" });
