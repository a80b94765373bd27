import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { DialogHost } from "@/components/dialogs/dialog-host";
import { NavigationTheme } from "@/components/navigation/navigation-theme";
import { RootStack } from "@/components/navigation/root-stack";
import { ToastProvider } from "@/components/ui/toast";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

/** Puts the tabs beneath a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <NavigationTheme>
      <ToastProvider>
        <RootStack />
        <DialogHost />
      </ToastProvider>
    </NavigationTheme>
  );
}
