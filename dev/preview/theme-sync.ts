import { UnistylesRuntime } from "react-native-unistyles";

/** Gives the style sheets' CSS variables and every `useUnistyles` caller the same theme. */
export function syncPreviewTheme(): void {
  const { themeName = "light" } = UnistylesRuntime;
  // Unistyles selects the CSS variables by this class, and does not remove it after a fixed theme.
  document.documentElement.className = themeName;
  UnistylesRuntime.updateTheme(themeName, (theme) => theme);
}

/**
 * Chromium drops a media query's change event if `matches` is read before the next frame, and
 * Unistyles reads its own query on every render. Nothing reads this query, so its event arrives.
 */
export function watchColorScheme(): void {
  matchMedia("(prefers-color-scheme: dark)").addEventListener("change", syncPreviewTheme);
}
