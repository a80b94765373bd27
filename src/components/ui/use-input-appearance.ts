import { Platform, type TextInputProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { MAX_FONT_SCALE } from "@/constants/typography";

/** Hex alpha for 30% opacity. */
const SELECTION_ALPHA = "4D";

/** Returns the props that give a `TextInput` the theme's colours and the app's font scale limit. */
export function useInputAppearance(): TextInputProps {
  const { accent, secondaryText } = useUnistyles().theme.colors;
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: secondaryText,
    // iOS derives a translucent highlight from this colour; Android fills the selection with it.
    selectionColor: Platform.OS === "android" ? accent + SELECTION_ALPHA : accent,
    cursorColor: accent,
    selectionHandleColor: accent,
  };
}
