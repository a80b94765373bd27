import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { CheckoutStatus } from "@/hooks/billing/use-checkout";

const NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof Banner>>> = {
  delayed: {
    icon: "clock",
    title: "Sevline Pro is on its way",
    message:
      "The store has your purchase. Pro unlocks as soon as it reaches us, so there's no need to buy again.",
  },
  pending: {
    tone: "medium",
    icon: "clock",
    title: "Waiting for approval",
    message: "The store is still completing your purchase. Pro unlocks when it goes through.",
  },
  cancelled: { tone: "neutral", message: "Purchase cancelled. You weren't charged." },
  purchaseFailed: {
    tone: "critical",
    title: "The purchase didn't go through",
    message: "Check your connection and payment method, then try again.",
  },
  restoreFailed: {
    tone: "critical",
    title: "Purchases couldn't be restored",
    message: "Check your connection, then try again.",
  },
  nothingToRestore: {
    tone: "neutral",
    message: "This store account has no active Sevline subscription.",
  },
};

export function CheckoutNotice({ status }: { status: CheckoutStatus }): ReactElement | null {
  const notice = NOTICES[status];
  return notice ? <Banner {...notice} /> : null;
}
