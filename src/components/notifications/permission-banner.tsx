import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useRules } from "@/hooks/rules/use-rules";

/** The prompt is shown when a rule is saved, which may have happened only on another device. */
function PromptBanner(): ReactElement | null {
  const { requestPermission } = useNotificationPermission();
  const { data: hasPushRule } = useRules((rules) =>
    rules.some(({ enabled, channels }) => enabled && channels.includes("push")),
  );
  if (!hasPushRule) return null;
  return (
    <Banner
      icon="alerts"
      title="Get alerts on this phone"
      message="Allow notifications to hear within minutes."
      action={{ label: "Turn on", onPress: () => void requestPermission() }}
    />
  );
}

/** Warns that pushes are disabled on this device, with an action to enable them. */
export function PermissionBanner(): ReactElement | null {
  const { status, openSettings } = useNotificationPermission();
  if (status === "undetermined") return <PromptBanner />;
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
