import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { useBottomPadding } from "@/components/ui/screen-insets";
import { useRefreshControl } from "@/components/ui/use-refresh-control";

interface ScrollScreenProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Overrides the content's layout, for example its `gap` or `justifyContent`. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_OFFSET = 56;

/** A scrolling page with gutters that stays clear of the bars and the keyboard. */
export function ScrollScreen({
  children,
  onRefresh,
  contentStyle,
}: ScrollScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={{ flexGrow: 1 }}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View style={[styles.content(bottomPadding), contentStyle]}>{children}</View>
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
