import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { ICONS } from "@/constants/icons";
import { formatBadgeCount } from "@/lib/format/counts";
import type { TabsProps } from "@/services/navigation-chrome";

export function NativeTabBar({ tabs }: TabsProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <NativeTabs
      tintColor={theme.colors.accent}
      indicatorColor={theme.tints.accent}
      badgeBackgroundColor={theme.colors.critical}
      badgeTextColor={theme.colors.card}
      backgroundColor={Platform.OS === "android" ? theme.colors.card : undefined}
      labelVisibilityMode="labeled"
    >
      {tabs.map(({ name, label, icon, role, badgeCount }) => (
        <NativeTabs.Trigger key={name} name={name} role={role}>
          <NativeTabs.Trigger.Icon sf={ICONS[icon].ios} md={ICONS[icon].android} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Badge hidden={!badgeCount}>
            {badgeCount ? formatBadgeCount(badgeCount) : undefined}
          </NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
