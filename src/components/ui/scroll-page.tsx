import type { ReactElement, ReactNode } from "react";
import { Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import {
  CONTENT_END_PADDING,
  KEYBOARD_OFFSET,
  useBottomPadding,
} from "@/components/ui/screen-insets";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { useStaleDataBanner } from "@/components/ui/use-stale-data-banner";

interface ScrollPageProps {
  children: ReactNode;
  /** Enables the stale-data banner. By default, a refreshable page has one. */
  hasServerData?: boolean;
  /** The page has no header or tab bar, and its content fills the safe area. */
  isFullScreen?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Overrides the content's layout, for example its `gap` or `justifyContent`. */
  contentStyle?: StyleProp<ViewStyle>;
}

const CONTENT_START_PADDING = 4;

/** A scrolling page with gutters that stays clear of the bars and the keyboard. */
export function ScrollPage({
  children,
  isFullScreen = false,
  onRefresh,
  hasServerData,
  contentStyle,
}: ScrollPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const staleDataBanner = useStaleDataBanner();
  // iOS adds automatic insets to the content's height, so stretched content would always overflow.
  const hasAutomaticInsets = Platform.OS === "ios" && !isFullScreen;
  const paddingStyle = isFullScreen
    ? styles.padding(insets.top, insets.bottom + CONTENT_END_PADDING)
    : styles.padding(CONTENT_START_PADDING, bottomPadding);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={{ flexGrow: hasAutomaticInsets ? 0 : 1 }}
      contentInsetAdjustmentBehavior={hasAutomaticInsets ? "automatic" : "never"}
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
      keyboardShouldPersistTaps="handled"
      // Automatic insets make the resting offset negative, which `scrollTo` would clamp to 0.
      scrollToOverflowEnabled={hasAutomaticInsets}
      // The "insets" mode ignores automatic insets when it scrolls back after the keyboard closes.
      mode={hasAutomaticInsets ? "layout" : "insets"}
      refreshControl={refreshControl}
    >
      <View style={[styles.content, paddingStyle, contentStyle]}>
        {(hasServerData ?? onRefresh !== undefined) && staleDataBanner}
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    flexGrow: 1,
    gap: theme.spacing.sectionGap,
    paddingHorizontal: theme.spacing.gutter,
  },
  padding: (paddingTop: number, paddingBottom: number) => ({ paddingTop, paddingBottom }),
}));
