import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/app-providers";
import type { Runtime } from "@/runtime";

const routeContext = require.context("./app");

/** Starts the app on `runtime`. The root layout hides the splash screen when it mounts. */
export function registerApp(runtime: Runtime): void {
  function App(): ReactElement {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
