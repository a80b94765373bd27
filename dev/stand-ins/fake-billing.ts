import type {
  BillingService,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from "@/services/billing-service";

import type { CallDevServer } from "./dev-server";

interface StoreAccount {
  isAvailable: boolean;
  hasUsedTrial: boolean;
  subscription: StoreEntitlement | null;
}

const TRIAL_DAYS = 7;

export function buildPlans(trialDays: number = TRIAL_DAYS): Plan[] {
  return [
    { id: "pro_monthly", price: 4.99, displayPrice: "$4.99", trialDays },
    { id: "pro_yearly", price: 49.99, displayPrice: "$49.99", trialDays },
  ];
}

/** Buys from the dev server's fake store, whose `/dev` page sets outcomes and subscription states. */
export function createFakeBilling(callDevServer: CallDevServer): BillingService {
  const getAccount = () => callDevServer<StoreAccount>("/dev/store");
  return {
    async getPlans() {
      const { isAvailable, hasUsedTrial } = await getAccount();
      return isAvailable ? buildPlans(hasUsedTrial ? 0 : TRIAL_DAYS) : [];
    },
    async purchase(product) {
      const { outcome } = await callDevServer<{
        outcome: PurchaseResult | "failed" | "unavailable";
      }>("/dev/store/purchases", { product });
      if (outcome === "failed" || outcome === "unavailable") {
        throw new Error(`The purchase of ${product} ended with outcome "${outcome}".`);
      }
      return outcome;
    },
    async restore() {
      await callDevServer("/dev/store/restorations", {});
    },
    getEntitlement: async () => (await getAccount()).subscription,
  };
}
