import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/constants/theme";
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/constants/typography";

type Typeface = "sans" | "serif" | "mono";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  typeface?: Typeface;
  /** Gives digits equal widths, for scores and counts. */
  isTabular?: boolean;
  align?: "left" | "center" | "right";
}

function getFontFamily(typeface: Typeface, weight: FontWeight): string {
  if (typeface === "serif") return FONT_FAMILIES.serif;
  if (typeface === "sans") return FONT_FAMILIES[weight];
  return weight === "regular" ? FONT_FAMILIES.mono : FONT_FAMILIES.monoSemibold;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  typeface = "sans",
  isTabular = false,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { weight: variantWeight, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text(color, {
          ...metrics,
          fontFamily: getFontFamily(typeface, weight ?? variantWeight),
        }),
        variant === "label" && styles.uppercase,
        isTabular && styles.tabular,
        align && styles.alignment(align),
        style,
      ]}
      {...textProps}
    />
  );
}

interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

const styles = StyleSheet.create((theme) => ({
  text: (color: ColorName, font: Font) => ({ ...font, color: theme.colors[color] }),
  uppercase: { textTransform: "uppercase" },
  tabular: { fontVariant: ["tabular-nums"] },
  alignment: (textAlign: TextProps["align"]) => ({ textAlign }),
}));
