import { createContext, use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of a tab bar that floats over the content without adding to the safe area. */
export const FloatingBarHeightContext = createContext(0);

/** Leaves room for a field's error message between the field and the keyboard. */
export const KEYBOARD_OFFSET = 56;

export const CONTENT_END_PADDING = 24;

/** Returns the padding that keeps the end of scrolling content clear of the bars below it. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  // iOS adds the safe area itself through `contentInsetAdjustmentBehavior`.
  const safeAreaPadding = Platform.OS === "ios" ? 0 : insets.bottom;
  return use(FloatingBarHeightContext) + safeAreaPadding + CONTENT_END_PADDING;
}
