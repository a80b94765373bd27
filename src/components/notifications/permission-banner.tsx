import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";

/** Says that pushes cannot reach this device, and offers the way to allow them. */
export function PermissionBanner(): ReactElement | null {
  const { status, openSettings } = useNotificationPermission();
  if (status !== "denied") return null;
  return (
    <Banner
      tone="high"
      icon="alertsOff"
      title="Notifications are off"
      message="Alerts still reach your inbox."
      action={{ label: "Open Settings", onPress: () => void openSettings() }}
    />
  );
}
