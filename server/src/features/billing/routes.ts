import type { Request } from "express";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { getBearerToken } from "../../http/bearer-token.ts";
import { definePublicRoute, type Route } from "../../http/route.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { applyBillingEvent } from "./apply-event.ts";
import { billingEventSchema, billingOutcomeSchema } from "./schemas.ts";

/** Compares keyed hashes, so that timing does not leak the secret. */
function requireWebhookSecret({ config, keys }: Context, request: Request): void {
  const secret = config.BILLING_WEBHOOK_SECRET;
  if (
    secret === undefined ||
    hashSecret(keys, secret) !== hashSecret(keys, getBearerToken(request))
  ) {
    throw new ApiError(401, "unauthenticated", "The bearer token must be BILLING_WEBHOOK_SECRET.");
  }
}

const receiveEventRoute = definePublicRoute({
  method: "post",
  path: "/billing/events",
  operationId: "receiveBillingEvent",
  summary:
    "Apply an event of the subscription service, whose bearer token is BILLING_WEBHOOK_SECRET",
  authorize: requireWebhookSecret,
  body: billingEventSchema,
  response: z.object({ outcome: billingOutcomeSchema }),
  handle: async ({ context, body }) => ({ outcome: await applyBillingEvent(context, body) }),
});

export const billingRoutes: Route[] = [receiveEventRoute];
