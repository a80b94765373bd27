import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { TabBarInsetContext } from "@/components/ui/screen-insets";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatBadgeCount } from "@/lib/format/counts";
import type { Tab, TabsProps } from "@/services/navigation-chrome";

const BAR_HEIGHT = 62;
const BAR_MARGIN = 18;

function FloatingTabBar({ tabs, state, navigation }: TabsProps & BottomTabBarProps): ReactElement {
  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The tab's stack pops to its first screen when the selected tab is pressed again.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (state.routes[state.index]?.name !== name) navigation.navigate(name);
  }

  function renderTab({ name, label, icon, role, badgeCount }: Tab): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? "accent" : "text";
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        aria-label={badgeCount ? `${label}, ${badgeCount} unread` : label}
        onPress={() => selectTab(name)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <Icon name={icon} size={26} color={color} />
        {role !== "search" && (
          <Text weight="semibold" color={color} style={styles.label}>
            {label}
          </Text>
        )}
        {badgeCount ? (
          <Text weight="semibold" color="card" align="center" style={[styles.label, styles.badge]}>
            {formatBadgeCount(badgeCount)}
          </Text>
        ) : null}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.bar}>
      <View style={styles.edgeFade} />
      <View style={[styles.pill, styles.mainPill]}>
        {tabs.filter((tab) => !tab.role).map(renderTab)}
      </View>
      <View style={[styles.pill, styles.searchPill]}>
        {tabs.filter((tab) => tab.role).map(renderTab)}
      </View>
    </View>
  );
}

export function FloatingTabs({ tabs }: TabsProps): ReactElement {
  return (
    <TabBarInsetContext value={BAR_HEIGHT + BAR_MARGIN}>
      <Tabs
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <FloatingTabBar tabs={tabs} {...tabBarProps} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarInsetContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    position: "absolute",
    bottom: BAR_MARGIN,
    left: theme.spacing.gutter,
    right: theme.spacing.gutter,
    height: BAR_HEIGHT,
    flexDirection: "row",
    gap: 8,
  },
  // Fades the content that scrolls under the bar, as iOS does.
  edgeFade: {
    position: "absolute",
    top: BAR_HEIGHT + BAR_MARGIN,
    left: -theme.spacing.gutter,
    right: -theme.spacing.gutter,
    boxShadow: `0 0 32px 64px ${theme.colors.page}`,
  },
  pill: {
    flexDirection: "row",
    padding: 4,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
    boxShadow: `0 0 0 1px ${theme.colors.separator}, 0 4px 20px rgba(0, 0, 0, 0.16)`,
  },
  mainPill: { flex: 1 },
  searchPill: { width: BAR_HEIGHT },
  tab: {
    flex: 1,
    minWidth: "auto",
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
  },
  selectedTab: { backgroundColor: theme.colors.mutedFill },
  label: { fontSize: 10, lineHeight: 16 },
  badge: {
    position: "absolute",
    top: 3,
    left: "55%",
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: 8,
    backgroundColor: theme.colors.critical,
  },
}));
