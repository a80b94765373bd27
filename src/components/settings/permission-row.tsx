import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useToast } from "@/components/ui/toast";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import type { PermissionStatus } from "@/services/notification-service";

const STATUS_PROPS: Record<PermissionStatus, Partial<ListRowProps>> = {
  granted: { value: "Allowed" },
  undetermined: { value: "Allow", subtitle: "Needed for push" },
  denied: {
    value: "Blocked",
    subtitle: "Allow it in your phone's settings",
    icon: "alertsOff",
    iconTone: "high",
  },
};

export function PermissionRow(): ReactElement {
  const { status, requestPermission, openSettings } = useNotificationPermission();
  const { showErrorToast } = useToast();
  const changePermission = status === "undetermined" ? requestPermission : openSettings;
  return (
    <ListRow
      title="Permission"
      icon="phone"
      iconTone="neutral"
      onPress={() => void changePermission().catch(showErrorToast)}
      {...(status && STATUS_PROPS[status])}
    />
  );
}
