import { ActionSheetIOS, Alert, Platform } from "react-native";

import type { ActionMenuOptions, ConfirmOptions, Dialogs, PromptOptions } from "@/services/dialogs";
import { inAppDialogs } from "@/services/in-app-dialogs";

function showConfirmAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function showNativeMenu({ title, items }: ActionMenuOptions): void {
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [
        ...items.map((item) => (item.isChecked ? `${item.label} ✓` : item.label)),
        "Cancel",
      ],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
    },
    (index) => items[index]?.onPress(),
  );
}

function showPromptAlert({
  title,
  message,
  confirmLabel,
  initialValue,
  isPassword,
}: PromptOptions): Promise<string | null> {
  return new Promise((resolve) => {
    Alert.prompt(
      title,
      message,
      [
        { text: "Cancel", style: "cancel", onPress: () => resolve(null) },
        { text: confirmLabel, isPreferred: true, onPress: (text = "") => resolve(text) },
      ],
      isPassword ? "secure-text" : "plain-text",
      initialValue,
    );
  });
}

/** React Native has no action sheet and no text prompt on Android, so the app draws those two. */
export const deviceDialogs: Dialogs =
  Platform.OS === "ios"
    ? { confirm: showConfirmAlert, showActionMenu: showNativeMenu, promptText: showPromptAlert }
    : { ...inAppDialogs, confirm: showConfirmAlert };
