import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { ToastView, type Toast } from "@/components/ui/toast-view";
import { getErrorMessage } from "@/lib/api/errors";

interface SheetToastState {
  toast: Toast | null;
  setOpenSheetCount: (update: (count: number) => number) => void;
}

interface ToastControls {
  showToast: (message: string) => void;
  /** Confirms a change and offers to revert it. */
  showUndoToast: (message: string, onUndo: () => void) => void;
  /** Shows why an action was not performed. */
  showWarningToast: (message: string) => void;
  /** Shows the user-facing message of a caught error. */
  showErrorToast: (error: unknown) => void;
}

const VISIBLE_DURATION_MS = 4000;
const ACTION_VISIBLE_DURATION_MS = 8000;

const ToastContext = createContext<ToastControls | null>(null);
const SheetToastContext = createContext<SheetToastState>({ toast: null, setOpenSheetCount() {} });

/** iOS presents modal screens above the root view, so the toast needs an overlay there. */
function RootToast(toast: Toast): ReactElement {
  if (Platform.OS !== "ios") return <ToastView {...toast} />;
  return (
    // By default the overlay hides the rest of the app from VoiceOver.
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastView {...toast} />
    </FullWindowOverlay>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    void notificationAsync(
      toast.isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
    );
    const durationMs = toast.action ? ACTION_VISIBLE_DURATION_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function showUndoToast(message: string, onUndo: () => void): void {
    function undoChange(): void {
      setToast(null);
      onUndo();
    }
    setToast({ message, isError: false, action: { label: "Undo", onPress: undoChange } });
  }

  const controls: ToastControls = {
    showToast: (message) => setToast({ message, isError: false }),
    showUndoToast,
    showWarningToast: (message) => setToast({ message, isError: true }),
    showErrorToast: (error) => setToast({ message: getErrorMessage(error), isError: true }),
  };

  return (
    <ToastContext value={controls}>
      <SheetToastContext value={{ toast, setOpenSheetCount }}>{children}</SheetToastContext>
      {toast && openSheetCount === 0 && <RootToast {...toast} />}
    </ToastContext>
  );
}

/** Draws the toast inside a sheet while it is mounted, since the sheet's window covers the root's. */
export function SheetToast(): ReactElement | null {
  const { toast, setOpenSheetCount } = use(SheetToastContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
  return toast && <ToastView {...toast} />;
}

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error("useToast must be called inside ToastProvider.");
  return controls;
}
