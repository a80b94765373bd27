import { router } from "expo-router";
import type { ReactElement } from "react";

import { PermissionRow } from "@/components/settings/permission-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Spinner } from "@/components/ui/spinner";
import { SwitchRow } from "@/components/ui/switch-row";
import { useUpdateMe } from "@/hooks/account/use-account";
import { useDigest } from "@/hooks/digest/use-digest";
import { useSendTestNotification } from "@/hooks/rules/use-test-notification";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Me } from "@/lib/api/types";
import { formatDigestSchedule } from "@/lib/format/digest";

export function NotificationsSection({ me }: { me: Me }): ReactElement {
  const updateMe = useUpdateMe();
  const sendTestNotification = useSendTestNotification();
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
      <PermissionRow />
      <ListRow
        title="Send a test notification"
        icon="send"
        hasChevron={false}
        trailing={sendTestNotification.isPending && <Spinner />}
        isDisabled={!me.pushEnabled || sendTestNotification.isPending}
        onPress={() => sendTestNotification.mutate()}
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
