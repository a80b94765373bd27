import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useRules } from "@/hooks/rules/use-rules";

/** Saving a rule shows the prompt, which an account with rules from another device never reaches. */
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

/** Says that pushes cannot reach this device, and offers the way to allow them. */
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
