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
};

const sharedTokens = {
  radius: { card: 24, list: 20, control: 14, tile: 9, pill: 999 },
  spacing: { gutter: 16, cardGap: 8, sectionGap: 20 },
  minTouchSize: 44,
};

export const themes = {
  light: { ...sharedTokens, colors: lightColors },
  dark: { ...sharedTokens, colors: darkColors },
};
