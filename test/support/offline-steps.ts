import { screen } from "@testing-library/react-native";

import { renderApp, type RenderAppOptions } from "./render-app";
import { advanceTime } from "./user-steps";

/** Runs the app until its cache is written, then closes it. */
export async function runAndCloseApp(options: RenderAppOptions): Promise<void> {
  await renderApp(options);
  await advanceTime(1500);
  screen.unmount();
}

export function startOffline(route = "/feed") {
  return renderApp({ route, seed: (api) => api.setOffline(true) });
}
