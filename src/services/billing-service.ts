export type PlanId = "pro_monthly" | "pro_yearly";

export interface Plan {
  id: PlanId;
  /** The billed amount in the store's currency; used only to compare plans. */
  price: number;
  /** The billed amount as the store formats it, for example "$49.99". */
  displayPrice: string;
  /** 0 when the store account has already used its trial. */
  trialDays: number;
}

export type PurchaseResult = "purchased" | "pending" | "cancelled";

export interface StoreEntitlement {
  product: PlanId | "enterprise";
  state: "trial" | "active" | "grace" | "expired";
  expiresAt: string;
}

/**
 * The app store's purchase flow. The store reports purchases to the server, which is the only
 * source of the user's tier; no result of this service unlocks a feature.
 */
export interface BillingService {
  /** Resolves to an empty list when purchases are unavailable in this build. */
  getPlans(): Promise<Plan[]>;
  /** Rejects when the store fails to complete the purchase. */
  purchase(productId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<void>;
  getEntitlement(): Promise<StoreEntitlement | null>;
}
