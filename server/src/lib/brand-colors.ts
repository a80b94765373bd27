/** The app's light palette, for email and public pages. */
export const BRAND_COLORS = {
  page: "#F3F1EC",
  card: "#FFFFFF",
  mutedFill: "#ECE9E2",
  text: "#1B1C1A",
  secondaryText: "#62645E",
  accent: "#0A6B62",
  critical: "#B3261E",
  high: "#A34700",
  medium: "#7A5C00",
  low: "#2F5FA8",
};
