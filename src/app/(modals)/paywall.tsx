import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";

import { ContactSales } from "@/components/paywall/contact-sales";
import { CurrentPlan } from "@/components/paywall/current-plan";
import { PaywallLayout } from "@/components/paywall/paywall-layout";
import { PlansSkeleton, ProCheckout } from "@/components/paywall/pro-checkout";
import { ErrorState } from "@/components/ui/error-state";
import { useToast } from "@/components/ui/toast";
import { useCheckout } from "@/hooks/billing/use-checkout";
import { useMe } from "@/hooks/session/use-me";
import { getOffer } from "@/lib/billing/offers";

export default function PaywallScreen(): ReactElement {
  const { featureId } = useLocalSearchParams<{ featureId?: string }>();
  const { data: me, error, refetch } = useMe();
  const checkout = useCheckout();
  const { showToast } = useToast();
  const offer = getOffer(featureId);
  const isUnlocked = me?.tier === "enterprise" || me?.tier === offer.tier;
  const hasUpgraded = isUnlocked && checkout.status !== "idle";

  const finishUpgrade = useEffectEvent(() => {
    showToast("Welcome to Sevline Pro");
    router.back();
  });
  useEffect(() => {
    if (hasUpgraded) finishUpgrade();
  }, [hasUpgraded]);

  function renderActions(): ReactElement {
    if (!me)
      return error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <PlansSkeleton />
      );
    return offer.tier === "enterprise" ? (
      <ContactSales me={me} />
    ) : (
      <ProCheckout checkout={checkout} />
    );
  }

  if (isUnlocked && !hasUpgraded) return <CurrentPlan me={me} />;
  return <PaywallLayout offer={offer}>{renderActions()}</PaywallLayout>;
}
