import { router } from "expo-router";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import { CheckoutNotice } from "@/components/paywall/checkout-notice";
import { PaywallLinks } from "@/components/paywall/paywall-links";
import { PLAN_OPTION_HEIGHT } from "@/components/paywall/plan-option";
import { PlanPicker } from "@/components/paywall/plan-picker";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import type { Checkout } from "@/hooks/billing/use-checkout";
import { usePlans } from "@/hooks/billing/use-plans";

export function PlansSkeleton(): ReactElement {
  const { radius } = useUnistyles().theme;
  return (
    <SkeletonGroup>
      <Skeleton height={PLAN_OPTION_HEIGHT} radius={radius.list} />
      <Skeleton height={PLAN_OPTION_HEIGHT} radius={radius.list} />
      <Skeleton height={52} radius={radius.control} />
    </SkeletonGroup>
  );
}

/** The plans and the purchase, or the reason that no plan is available. */
export function ProCheckout({ checkout }: { checkout: Checkout }): ReactElement {
  const { data: plans, isPending, refetch } = usePlans();
  const { status } = checkout;

  if (status === "pending" || status === "delayed") {
    return (
      <>
        <CheckoutNotice status={status} />
        <Button label="Done" onPress={router.back} />
        <PaywallLinks />
      </>
    );
  }
  if (isPending) return <PlansSkeleton />;
  if (!plans) {
    return (
      <>
        <Banner
          tone="high"
          icon="warning"
          title="The plans didn't load"
          message="The store can't be reached. Check your connection."
        />
        <Button label="Try again" onPress={() => void refetch()} />
        <PaywallLinks />
      </>
    );
  }

  const [defaultPlan] = plans;
  if (!defaultPlan) {
    return (
      <>
        <Banner
          tone="neutral"
          icon="payment"
          title="Purchases are unavailable"
          message="This version of Sevline can't sell subscriptions. If you already have one, it works here when you sign in."
        />
        <Button label="Continue with Free" variant="secondary" onPress={router.back} />
        <PaywallLinks />
      </>
    );
  }

  return (
    <>
      <PlanPicker plans={plans} defaultPlan={defaultPlan} checkout={checkout} />
      <PaywallLinks>
        <Button
          label="Restore purchases"
          variant="plain"
          size="small"
          isDisabled={checkout.isBusy}
          onPress={checkout.restorePurchases}
        />
      </PaywallLinks>
    </>
  );
}
