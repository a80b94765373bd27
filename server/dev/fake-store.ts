import { randomUUID } from "node:crypto";

import { addDays } from "date-fns";

import type { Context } from "../src/context.ts";
import type { BillingEvent, BillingOutcome } from "../src/features/billing/schemas.ts";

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

/** An app store and subscription service in memory. */
export interface FakeStore {
  /** The outcome of the next purchases. */
  outcome: PurchaseOutcome;
  /** The subscription of the user's store account. */
  getSubscription(userId: string): Subscription | null;
  /** Posts a billing event to the server, as the real service does. */
  setSubscription(userId: string, product: Product, state: Subscription["state"]): Promise<void>;
  purchase(userId: string, product: Product): Promise<PurchaseOutcome>;
  /** Reports the subscription of the user's store account, if it has one, as this user's. */
  restore(userId: string): Promise<void>;
  /** Gives a user the store account of another. By default its id is the user's own id. */
  shareStoreAccount(userId: string, otherUserId: string): void;
}

export function createFakeStore({ config, clock }: Context): FakeStore {
  const storeAccountIdsByUserId = new Map<string, string>();
  const subscriptionsByStoreAccountId = new Map<string, Subscription>();

  function getStoreAccountId(userId: string): string {
    return storeAccountIdsByUserId.get(userId) ?? userId;
  }

  async function postEvent(userId: string, subscription: Subscription): Promise<BillingOutcome> {
    const event: BillingEvent = {
      ...subscription,
      eventId: randomUUID(),
      userId,
      storeAccountId: getStoreAccountId(userId),
      occurredAt: clock.now(),
      seats: subscription.product === "enterprise" ? ENTERPRISE_SEAT_COUNT : null,
    };
    const response = await fetch(`http://127.0.0.1:${config.PORT}/billing/events`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${config.BILLING_WEBHOOK_SECRET}`,
        "content-type": "application/json",
      },
      body: JSON.stringify(event),
    });
    if (!response.ok) throw new Error(`POST /billing/events returned ${response.status}`);
    subscriptionsByStoreAccountId.set(event.storeAccountId, subscription);
    return ((await response.json()) as { outcome: BillingOutcome }).outcome;
  }

  function buildSubscription(product: Product, state: Subscription["state"]): Subscription {
    const dayCount = state === "active" ? PRODUCT_DAYS[product] : STATE_DAYS[state];
    return { product, state, expiresAt: addDays(clock.now(), dayCount) };
  }

  const store: FakeStore = {
    outcome: "purchased",

    getSubscription: (userId) =>
      subscriptionsByStoreAccountId.get(getStoreAccountId(userId)) ?? null,

    async setSubscription(userId, product, state) {
      await postEvent(userId, buildSubscription(product, state));
    },

    async purchase(userId, product) {
      if (store.outcome !== "purchased") return store.outcome;
      const state = store.getSubscription(userId) === null ? "trial" : "active";
      const outcome = await postEvent(userId, buildSubscription(product, state));
      // The database can hold a trial from before this store restarted.
      if (outcome === "trial_refused") await store.setSubscription(userId, product, "active");
      return "purchased";
    },

    async restore(userId) {
      const subscription = store.getSubscription(userId);
      if (subscription !== null) await postEvent(userId, subscription);
    },

    shareStoreAccount(userId, otherUserId) {
      storeAccountIdsByUserId.set(userId, getStoreAccountId(otherUserId));
    },
  };
  return store;
}
