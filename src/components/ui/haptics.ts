import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** On Android, `selectionAsync` drives the vibrator and ignores the touch feedback setting. */
export function playSelectionHaptic(): void {
  void (Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : selectionAsync());
}
