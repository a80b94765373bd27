import { useHeaderHeight } from "expo-router/react-navigation";
import { createContext, use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/services/services";

/** The padding that a tab's content needs to clear the tab bar, or null outside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** Reserves space for a field's error message between the field and the keyboard. */
export const KEYBOARD_OFFSET = 56;

export const CONTENT_END_PADDING = 24;

/** Returns the padding that keeps the end of scrolling content clear of the bars below it. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  // iOS adds the safe area itself through `contentInsetAdjustmentBehavior`.
  const safeAreaPadding = Platform.OS === "ios" ? 0 : insets.bottom;
  return (use(TabBarInsetContext) ?? safeAreaPadding) + CONTENT_END_PADDING;
}

/** Content extends beneath the native iOS header, because only iOS insets a scroll view for it. */
export function useHasTransparentHeader(): boolean {
  const { renderHeader } = useServices().chrome;
  return Platform.OS === "ios" && !renderHeader;
}

/** Returns the scroll offset of the content's start, which is negative under a transparent header. */
export function useTopScrollOffset(): number {
  const headerHeight = useHeaderHeight();
  return useHasTransparentHeader() ? -headerHeight : 0;
}
