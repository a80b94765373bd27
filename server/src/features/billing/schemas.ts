import { z } from "zod";

import { timestampSchema } from "../../http/request-schemas.ts";
import { ENTITLEMENT_STATES, PRODUCTS } from "../entitlements/tables.ts";

export const billingEventSchema = z.object({
  eventId: z.string().min(1).max(200),
  userId: z.uuid(),
  storeAccountId: z.string().min(1).max(200),
  product: z.enum(PRODUCTS),
  state: z.enum(ENTITLEMENT_STATES),
  expiresAt: timestampSchema,
  occurredAt: timestampSchema,
  seats: z.int().min(1).max(100_000).nullish().describe("Without it, the seat count is unchanged."),
});

export type BillingEvent = z.output<typeof billingEventSchema>;

export const billingOutcomeSchema = z.enum(["applied", "duplicate", "superseded", "trial_refused"]);

export type BillingOutcome = z.infer<typeof billingOutcomeSchema>;
