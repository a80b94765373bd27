import type { ReactElement } from "react";

import { DigestRow } from "@/components/digest/digest-row";
import { QuietHoursRow } from "@/components/quiet-hours/quiet-hours-row";
import { PermissionRow } from "@/components/settings/permission-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Spinner } from "@/components/ui/spinner";
import { SwitchRow } from "@/components/ui/switch-row";
import { useUpdateMe } from "@/hooks/account/use-account";
import { useSendTestNotification } from "@/hooks/notifications/use-send-test-notification";
import type { Me } from "@/lib/api/types";

export function NotificationsSection({ me }: { me: Me }): ReactElement {
  const updateMe = useUpdateMe();
  const sendTestNotification = useSendTestNotification();
  return (
    <ListSection title="Notifications" footer="Alerts always reach your inbox, even with push off.">
      <SwitchRow
        title="Push notifications"
        icon="alerts"
        iconTone="critical"
        isOn={me.pushEnabled}
        onChange={(pushEnabled) => updateMe.mutate({ original: me, edited: { pushEnabled } })}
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
      <QuietHoursRow />
      <DigestRow />
    </ListSection>
  );
}
