/**
 * One family per weight: Android resolves a font by file name and iOS by PostScript name, and the
 * two are equal for these files. Styles therefore never set `fontWeight`.
 */
export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  serif: "SourceSerif4-Bold",
  mono: "JetBrainsMono-Regular",
  monoSemibold: "JetBrainsMono-SemiBold",
} as const;

export const MAX_FONT_SCALE = 2;

export type FontWeight = "regular" | "medium" | "semibold" | "bold";

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 41, letterSpacing: -0.8, weight: "bold" },
  headline: { fontSize: 27, lineHeight: 33, letterSpacing: -0.4, weight: "bold" },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: "bold" },
  storyTitle: { fontSize: 19, lineHeight: 24, letterSpacing: -0.2, weight: "bold" },
  subtitle: { fontSize: 16, lineHeight: 21, letterSpacing: -0.2, weight: "semibold" },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: "regular" },
  callout: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: "regular" },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: "regular" },
  footnote: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: "regular" },
  label: { fontSize: 11, lineHeight: 15, letterSpacing: 0.6, weight: "semibold" },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** From this system font scale on, rows stack or drop content that would truncate their text. */
export const LARGE_FONT_SCALE = 1.4;
