import type { ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export interface Toast {
  message: string;
  isError: boolean;
  /** A button after the message, such as Undo. */
  action?: { label: string; onPress: () => void };
}

const TAB_BAR_CLEARANCE = 96;
const KEYBOARD_CLEARANCE = 16;

/** Draws a toast above the tab bar, or above the keyboard while that is open. */
export function ToastView({ message, isError, action }: Toast): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(insets.bottom + TAB_BAR_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);
  return (
    <View pointerEvents={action ? "box-none" : "none"} style={styles.container(bottom)}>
      <Animated.View entering={FadeInDown} pointerEvents="box-none">
        <View role="status" style={styles.toast}>
          <Icon name={isError ? "error" : "checkCircle"} color="page" />
          <Text variant="callout" weight="medium" color="page" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
              <Text variant="callout" weight="bold" color="page">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (bottom: number) => ({
    position: "absolute",
    bottom,
    left: theme.spacing.gutter,
    right: theme.spacing.gutter,
  }),
  toast: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: theme.radius.list,
    borderCurve: "continuous",
    backgroundColor: theme.colors.text,
  },
  message: { flexShrink: 1 },
  action: {
    justifyContent: "center",
    minHeight: theme.minTouchSize,
    marginVertical: -12,
    marginRight: -12,
    paddingHorizontal: 12,
  },
}));
