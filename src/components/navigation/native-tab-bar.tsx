import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { TabBarInsetContext } from "@/components/ui/screen-insets";
import { ICONS } from "@/constants/icons";
import { FONT_FAMILIES } from "@/constants/typography";
import { formatBadgeCount } from "@/lib/format/counts";
import type { TabsProps } from "@/services/navigation-chrome";

export function NativeTabBar({ tabs }: TabsProps): ReactElement {
  const { theme } = useUnistyles();
  // Android would otherwise take these colours from the wallpaper.
  const androidAppearance = {
    backgroundColor: theme.colors.card,
    indicatorColor: theme.tints.accent,
    rippleColor: theme.tints.accent,
    iconColor: { default: theme.colors.secondaryText, selected: theme.colors.accent },
    labelStyle: {
      default: { color: theme.colors.secondaryText, fontFamily: FONT_FAMILIES.medium },
      selected: { color: theme.colors.accent, fontFamily: FONT_FAMILIES.medium },
    },
    labelVisibilityMode: "labeled" as const,
  };
  return (
    // Android ends the content above the bar, and iOS insets it; both include the safe area.
    <TabBarInsetContext value={0}>
      <NativeTabs
        tintColor={theme.colors.accent}
        badgeBackgroundColor={theme.colors.critical}
        badgeTextColor={theme.colors.card}
        // Before iOS 26, the bar would stay transparent over a list that it cannot observe.
        disableTransparentOnScrollEdge
        {...(Platform.OS === "android" && androidAppearance)}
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
    </TabBarInsetContext>
  );
}
