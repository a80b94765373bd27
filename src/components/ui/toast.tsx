import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import {
  createContext,
  Fragment,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api/errors";

interface Toast {
  message: string;
  isError: boolean;
}

interface ToastControls {
  showToast: (message: string) => void;
  /** Says why an action was not carried out. */
  showWarningToast: (message: string) => void;
  /** Shows the reader's wording of a caught error. */
  showErrorToast: (error: unknown) => void;
}

const VISIBLE_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 96;

const ToastContext = createContext<ToastControls | null>(null);

// iOS presents modal screens above the root view, so a toast needs its own window there.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    void notificationAsync(
      toast.isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
    );
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls: ToastControls = {
    showToast: (message) => setToast({ message, isError: false }),
    showWarningToast: (message) => setToast({ message, isError: true }),
    showErrorToast: (error) => setToast({ message: getErrorMessage(error), isError: true }),
  };

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Overlay>
          <View pointerEvents="none" style={styles.container(insets.bottom + TAB_BAR_CLEARANCE)}>
            <Animated.View entering={FadeInDown}>
              <View role="status" style={styles.toast}>
                <Icon name={toast.isError ? "error" : "checkCircle"} color="page" />
                <Text variant="callout" weight="medium" color="page" style={styles.message}>
                  {toast.message}
                </Text>
              </View>
            </Animated.View>
          </View>
        </Overlay>
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error("useToast must be called inside ToastProvider.");
  return controls;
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
}));
