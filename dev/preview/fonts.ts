import { loadAsync } from "expo-font";

import { FONT_FAMILIES } from "@/constants/typography";

/** A phone build embeds the fonts through the expo-font plugin; a browser has to load them. */
export function loadPreviewFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [FONT_FAMILIES.medium]: require("../../assets/fonts/Inter-Medium.ttf"),
    [FONT_FAMILIES.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
    [FONT_FAMILIES.bold]: require("../../assets/fonts/Inter-Bold.ttf"),
    [FONT_FAMILIES.serif]: require("../../assets/fonts/SourceSerif4-Bold.ttf"),
    [FONT_FAMILIES.mono]: require("../../assets/fonts/JetBrainsMono-Regular.ttf"),
    [FONT_FAMILIES.monoSemibold]: require("../../assets/fonts/JetBrainsMono-SemiBold.ttf"),
  });
}
