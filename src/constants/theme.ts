import { mapValues } from "es-toolkit";

import type { MonogramHue } from "@/lib/monogram";

const lightColors = {
  page: "#F3F1EC",
  card: "#FFFFFF",
  mutedFill: "#ECE9E2",
  text: "#1B1C1A",
  secondaryText: "#62645E",
  accent: "#0A6B62",
  textOnAccent: "#FFFFFF",
  critical: "#B3261E",
  high: "#A34700",
  medium: "#7A5C00",
  low: "#2F5FA8",
  separator: "#E4E1D9",
  scrim: "#00000066",
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  page: "#131514",
  card: "#202422",
  mutedFill: "#2B302D",
  text: "#EFEEE8",
  secondaryText: "#A3A79F",
  accent: "#56D0BE",
  textOnAccent: "#06211D",
  critical: "#FF8A7D",
  high: "#FFA65C",
  medium: "#E3C34F",
  low: "#8DB8FF",
  separator: "#323734",
  scrim: "#00000099",
};

/** The semantic colours of badges, tiles, banners and bars. */
export type Tone = "neutral" | "accent" | "critical" | "high" | "medium" | "low";

export function getToneColorName(tone: Tone): ColorName {
  return tone === "neutral" ? "secondaryText" : tone;
}

/** Hex alpha for 12% opacity, at which each tone keeps a 4.5:1 contrast on its own tint. */
const TINT_ALPHA = "1F";

function createTints(colors: Record<ColorName, string>): Record<Tone, string> {
  return {
    neutral: colors.mutedFill,
    accent: colors.accent + TINT_ALPHA,
    critical: colors.critical + TINT_ALPHA,
    high: colors.high + TINT_ALPHA,
    medium: colors.medium + TINT_ALPHA,
    low: colors.low + TINT_ALPHA,
  };
}

/** Cool hues only, because warm ones mean severity. */
const MONOGRAM_COLORS: Record<MonogramHue, { light: string; dark: string }> = {
  green: { light: "#26692F", dark: "#86D28F" },
  teal: { light: "#0A6B62", dark: "#56D0BE" },
  cyan: { light: "#086583", dark: "#6CCBEA" },
  blue: { light: "#2F5FA8", dark: "#8DB8FF" },
  indigo: { light: "#4A4FB5", dark: "#AAAEFF" },
  violet: { light: "#7443A8", dark: "#CBA6F7" },
};

function createMonograms(
  scheme: "light" | "dark",
): Record<MonogramHue, { text: string; fill: string }> {
  return mapValues(MONOGRAM_COLORS, (hue) => ({
    text: hue[scheme],
    fill: hue[scheme] + TINT_ALPHA,
  }));
}

const sharedTokens = {
  radius: { card: 24, list: 20, control: 14, tile: 9, pill: 999 },
  spacing: { gutter: 16, cardGap: 8, sectionGap: 20 },
  minTouchSize: 44,
};

export const themes = {
  light: {
    ...sharedTokens,
    colors: lightColors,
    tints: createTints(lightColors),
    monograms: createMonograms("light"),
  },
  dark: {
    ...sharedTokens,
    colors: darkColors,
    tints: createTints(darkColors),
    monograms: createMonograms("dark"),
  },
};
