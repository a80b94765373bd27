import { router } from "expo-router";
import type { ReactElement } from "react";

import { PaywallLayout } from "@/components/paywall/paywall-layout";
import { PaywallLinks } from "@/components/paywall/paywall-links";
import { ManageSubscriptionRow } from "@/components/settings/manage-subscription-row";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useNow } from "@/hooks/use-now";
import { getPlanStatus, hasStoreSubscription, TIER_LABELS } from "@/lib/account/plan-status";
import type { Me } from "@/lib/api/types";

/** The paywall of a user whose tier already includes the feature. */
export function CurrentPlan({ me }: { me: Me }): ReactElement {
  const { title, detail, tone } = getPlanStatus(me, useNow());
  return (
    <PaywallLayout
      offer={{
        tier: me.tier === "enterprise" ? "enterprise" : "pro",
        headline: `You have Sevline ${TIER_LABELS[me.tier]}`,
        message: "All of this is already unlocked.",
      }}
    >
      <ListSection>
        <ListRow title={title} subtitle={detail} icon="star" iconTone={tone} />
        {hasStoreSubscription(me) && <ManageSubscriptionRow />}
      </ListSection>
      <Button label="Continue" onPress={router.back} />
      <PaywallLinks />
    </PaywallLayout>
  );
}
