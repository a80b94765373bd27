import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/app-providers";
import type { Services } from "@/services/services";

const routeContext = require.context("./app");

/** Starts the app on `services`. The root layout hides the splash screen when it mounts. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
