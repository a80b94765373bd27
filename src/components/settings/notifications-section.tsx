import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useUpdateMe } from "@/hooks/account/use-account";
import { useDigest } from "@/hooks/digest/use-digest";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Me } from "@/lib/api/types";
import { formatDigestSchedule } from "@/lib/format/digest";

export function NotificationsSection({ me }: { me: Me }): ReactElement {
  const updateMe = useUpdateMe();
  const { data: digest } = useDigest();
  const { isLocked, guardAction } = useFeatureGate("digests");
  return (
    <ListSection title="Notifications" footer="Alerts always reach your inbox, even with push off.">
      <SwitchRow
        title="Push notifications"
        icon="alerts"
        iconTone="critical"
        isOn={me.pushEnabled}
        onChange={(pushEnabled) => updateMe.mutate({ pushEnabled })}
      />
      <ListRow
        title="Email digest"
        value={digest && !isLocked ? formatDigestSchedule(digest) : undefined}
        icon="mail"
        iconTone="low"
        isLocked={isLocked}
        onPress={guardAction(() => router.push("/digest"))}
      />
    </ListSection>
  );
}
