import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType } from "react";

import type { IconName } from "@/constants/icons";
import type { MenuItem } from "@/services/dialogs";

export interface Tab {
  /** The directory in `src/app/(tabs)`. */
  name: string;
  label: string;
  icon: IconName;
  role?: "search";
  /** Hidden when 0 or undefined. */
  badgeCount?: number;
}

export interface TabsProps {
  tabs: Tab[];
}

export type HeaderAction =
  | { kind: "icon"; label: string; icon: IconName; onPress: () => void; isDisabled?: boolean }
  | { kind: "text"; label: string; onPress: () => void }
  | { kind: "prominent"; label: string; onPress: () => void; isDisabled?: boolean }
  /** Without an `icon`, the button shows its `label`. */
  | { kind: "menu"; label: string; icon?: IconName; items: MenuItem[] };

export interface ToolbarProps {
  placement: "left" | "right";
  actions: HeaderAction[];
}

export interface SearchBarProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** The bars around a screen. */
export interface NavigationChrome {
  Tabs: ComponentType<TabsProps>;
  Toolbar: ComponentType<ToolbarProps>;
  SearchBar: ComponentType<SearchBarProps>;
  /** Replaces the native stack header when defined. */
  renderHeader?: NativeStackNavigationOptions["header"];
}
