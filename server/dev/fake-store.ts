import { randomUUID } from "node:crypto";

import { addDays } from "date-fns";

import type { Context } from "../src/context.ts";
import type { BillingEvent } from "../src/features/billing/schemas.ts";

export const PURCHASE_OUTCOMES = [
  "purchased",
  "pending",
  "cancelled",
  "failed",
  "unavailable",
] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

type Product = BillingEvent["product"];

export type Subscription = Pick<BillingEvent, "product" | "state" | "expiresAt">;

const ENTERPRISE_SEAT_COUNT = 10;
const PRODUCT_DAYS: Record<Product, number> = { pro_monthly: 30, pro_yearly: 365, enterprise: 365 };
const STATE_DAYS = { trial: 7, grace: 16, expired: 0 };

/** An app store and subscription service in memory. Each user has one store account. */
export interface FakeStore {
  /** How the next purchases end. */
  outcome: PurchaseOutcome;
  subscriptions: Map<string, Subscription>;
  /** Posts a billing event to the server, as the real service does. */
  setSubscription(userId: string, product: Product, state: Subscription["state"]): Promise<void>;
  purchase(userId: string, product: Product): Promise<PurchaseOutcome>;
}

export function createFakeStore({ config, clock }: Context): FakeStore {
  const storeId = randomUUID();

  const store: FakeStore = {
    outcome: "purchased",
    subscriptions: new Map(),

    async setSubscription(userId, product, state) {
      const expiresAt = addDays(
        clock.now(),
        state === "active" ? PRODUCT_DAYS[product] : STATE_DAYS[state],
      );
      const event: BillingEvent = {
        eventId: randomUUID(),
        userId,
        storeAccountId: `${storeId}:${userId}`,
        product,
        state,
        expiresAt,
        occurredAt: clock.now(),
        seats: product === "enterprise" ? ENTERPRISE_SEAT_COUNT : null,
      };
      const response = await fetch(`http://127.0.0.1:${config.PORT}/billing/events`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${config.BILLING_WEBHOOK_SECRET}`,
          "content-type": "application/json",
        },
        body: JSON.stringify(event),
      });
      if (!response.ok) throw new Error(`POST /billing/events answered ${response.status}`);
      store.subscriptions.set(userId, { product, state, expiresAt });
    },

    async purchase(userId, product) {
      if (store.outcome === "purchased") {
        await store.setSubscription(
          userId,
          product,
          store.subscriptions.has(userId) ? "active" : "trial",
        );
      }
      return store.outcome;
    },
  };
  return store;
}
