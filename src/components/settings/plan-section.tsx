import { router } from "expo-router";
import type { ReactElement } from "react";

import { ManageSubscriptionRow } from "@/components/settings/manage-subscription-row";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useNow } from "@/hooks/use-now";
import { getPlanStatus, hasStoreSubscription } from "@/lib/account/plan-status";
import type { Me } from "@/lib/api/types";

const ROLE_LABELS = { admin: "Admin", member: "Member" };

export function PlanSection({ me }: { me: Me }): ReactElement {
  const { title, detail, tone } = getPlanStatus(me, useNow());
  const setupLabel = me.tier === "enterprise" ? "Set up" : "Join";
  return (
    <ListSection title="Plan">
      <ListRow
        title={title}
        subtitle={detail}
        icon={tone === "critical" ? "warning" : "upgrade"}
        iconTone={tone}
        trailing={
          me.tier === "free" && (
            <Button label="Upgrade" size="small" onPress={() => openPaywall()} />
          )
        }
      />
      {hasStoreSubscription(me) && <ManageSubscriptionRow />}
      <ListRow
        title="Organisation"
        value={me.orgRole ? ROLE_LABELS[me.orgRole] : setupLabel}
        icon="organisation"
        iconTone="medium"
        onPress={() => router.push("/organisation")}
      />
    </ListSection>
  );
}
