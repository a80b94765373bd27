import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

/** Applies the app's theme to the navigators, the status bar and the root window. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const { theme, rt } = useUnistyles();
  const { page, text, accent, separator, critical } = theme.colors;
  const isDark = rt.themeName === "dark";

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  return (
    <ThemeProvider
      value={{
        ...(isDark ? DarkTheme : DefaultTheme),
        colors: {
          primary: accent,
          background: page,
          card: page,
          text,
          border: separator,
          notification: critical,
        },
      }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
