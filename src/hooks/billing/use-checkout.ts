import { useEffect, useState } from "react";

import { useMe } from "@/hooks/session/use-me";
import type { PlanId } from "@/services/billing-service";
import { useServices } from "@/services/services";

export type CheckoutStatus =
  | "idle"
  | "purchasing"
  | "restoring"
  /** The store reported a subscription that the server has not confirmed yet. */
  | "confirming"
  /** As "confirming", after `CONFIRMATION_TIMEOUT_MS`. */
  | "delayed"
  /** The store awaits an approval or a payment. */
  | "pending"
  | "cancelled"
  | "purchaseFailed"
  | "restoreFailed"
  | "nothingToRestore";

export interface Checkout {
  status: CheckoutStatus;
  /** True while a flow runs and another must not start. */
  isBusy: boolean;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

const CONFIRMATION_TIMEOUT_MS = 8000;

const POLL_INTERVALS_MS: Partial<Record<CheckoutStatus, number>> = {
  confirming: 1000,
  delayed: 5000,
  pending: 5000,
};

/** Runs the store's flows, then polls `GET /me`, which is the only source of the tier. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const { refetch: refetchMe } = useMe();
  const [status, setStatus] = useState<CheckoutStatus>("idle");

  useEffect(() => {
    const intervalMs = POLL_INTERVALS_MS[status];
    if (intervalMs === undefined) return undefined;
    void refetchMe();
    const interval = setInterval(() => void refetchMe({ cancelRefetch: false }), intervalMs);
    return () => clearInterval(interval);
  }, [status, refetchMe]);

  useEffect(() => {
    if (status !== "confirming") return undefined;
    const timer = setTimeout(() => setStatus("delayed"), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function runPurchase(planId: PlanId): Promise<CheckoutStatus> {
    const result = await billing.purchase(planId);
    return result === "purchased" ? "confirming" : result;
  }

  async function runRestore(): Promise<CheckoutStatus> {
    await billing.restore();
    const entitlement = await billing.getEntitlement();
    return entitlement && entitlement.state !== "expired" ? "confirming" : "nothingToRestore";
  }

  return {
    status,
    isBusy: status === "purchasing" || status === "restoring" || status === "confirming",
    purchasePlan(planId) {
      setStatus("purchasing");
      runPurchase(planId).then(setStatus, () => setStatus("purchaseFailed"));
    },
    restorePurchases() {
      setStatus("restoring");
      runRestore().then(setStatus, () => setStatus("restoreFailed"));
    },
  };
}
