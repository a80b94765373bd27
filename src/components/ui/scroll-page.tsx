import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { OfflineBanner } from "@/components/ui/offline-banner";
import { useBottomPadding } from "@/components/ui/screen-insets";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { useIsOnline } from "@/hooks/use-is-online";

interface ScrollPageProps {
  children: ReactNode;
  /** The page shows server data, which is marked as a saved copy while offline. */
  hasServerData?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Overrides the content's layout, for example its `gap` or `justifyContent`. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_OFFSET = 56;

/** A scrolling page with gutters that stays clear of the bars and the keyboard. */
export function ScrollPage({
  children,
  hasServerData = false,
  onRefresh,
  contentStyle,
}: ScrollPageProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isOnline = useIsOnline();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={{ flexGrow: 1 }}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View style={[styles.content(bottomPadding), contentStyle]}>
        {hasServerData && !isOnline && <OfflineBanner />}
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (paddingBottom: number) => ({
    flexGrow: 1,
    gap: theme.spacing.sectionGap,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 4,
    paddingBottom,
  }),
}));
