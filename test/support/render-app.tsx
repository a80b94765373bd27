import { userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";

import { AppProviders } from "@/components/app-providers";
import type { Tier } from "@/lib/api/types";
import { createRuntime } from "@/runtime";
import type { Services } from "@/services/services";

import { SAMPLE_TOKENS } from "../../dev/in-memory-api/features/session";
import { createInMemoryApi, type InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { createMe } from "./account-samples";
import { createTestServices } from "./test-services";
import { advanceTime } from "./user-steps";

export interface RenderAppOptions {
  route?: string;
  tier?: Tier;
  isSignedIn?: boolean;
  /** Fills the API's state and scripts its errors before the app starts. */
  seed?: (api: InMemoryApi) => void;
  services?: Partial<Services>;
  /** Routes to add to those in `src/app`, by name. */
  extraRoutes?: Record<string, ComponentType>;
}

/** Starts the real routes on the in-memory API, under Jest's fake timers. */
export async function renderApp({
  route = "/feed",
  tier = "free",
  isSignedIn = true,
  seed,
  services: serviceOverrides,
  extraRoutes = {},
}: RenderAppOptions = {}) {
  const api = createInMemoryApi();
  api.state.me = createMe(tier);
  seed?.(api);
  const services = {
    ...createTestServices(api, isSignedIn ? SAMPLE_TOKENS : null),
    ...serviceOverrides,
  };

  const runtime = createRuntime(services);
  const overrides = Object.fromEntries(
    Object.entries(extraRoutes).map(([name, Route]) => [name, () => <Route />]),
  );
  const { getPathname, getSearchParams } = renderRouter(
    { appDir: "src/app", overrides },
    {
      initialUrl: route,
      wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
    },
  );
  // The first pass restores the session and mounts the route; the second settles its queries.
  await advanceTime(0);
  await advanceTime(50);

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { api, services, user, getPathname, getSearchParams };
}

/** Renders `Component` as a screen of the running app. */
export function renderScreen(Component: ComponentType, options?: RenderAppOptions) {
  return renderApp({ ...options, route: "/under-test", extraRoutes: { "under-test": Component } });
}
