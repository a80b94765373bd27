import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { DialogHost } from "@/components/dialogs/dialog-host";
import { LinkResumer } from "@/components/navigation/link-resumer";
import { RootStack } from "@/components/navigation/root-stack";
import { SystemTheme } from "@/components/navigation/system-theme";
import { ToastProvider } from "@/components/ui/toast";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

/** Puts the tabs beneath a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SystemTheme>
      <ToastProvider>
        <RootStack />
        <LinkResumer />
        <DialogHost />
      </ToastProvider>
    </SystemTheme>
  );
}
