import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";

import { openPaywall } from "@/hooks/session/use-feature-gate";
import { ApiContext } from "@/hooks/use-api";
import { createApiClient } from "@/lib/api/client";
import { createQueryClient, syncQueryFocus } from "@/lib/api/query-client";
import { persistQueries, retainOfflineQueries } from "@/lib/offline/offline-cache";
import { watchOnlineState } from "@/lib/offline/online-state";
import { ServicesContext, type Services } from "@/services/services";
import { restoreAppearance } from "@/store/appearance-slice";
import { endSession, restoreSession } from "@/store/session-slice";
import { createStore } from "@/store/store";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function createRuntime(services: Services) {
  const queryClient = createQueryClient({ onTierLimit: openPaywall });
  retainOfflineQueries(queryClient);
  const store = createStore({ services, queryClient });
  const api = createApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    tokenStore: services.tokenStore,
    onSessionExpired: () => store.dispatch(endSession()),
  });
  return { queryClient, store, api };
}

/** Provides the services, store and API client, and renders `children` once stored state is restored. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [{ queryClient, store, api }] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => syncQueryFocus(), []);
  useEffect(() => watchOnlineState(api, services.watchNetwork), [api, services]);
  useEffect(
    () => (isRestored ? persistQueries(queryClient) : undefined),
    [isRestored, queryClient],
  );
  useEffect(() => {
    // An unreadable value leaves its slice at the default: signed out, system appearance.
    void Promise.allSettled([
      store.dispatch(restoreSession()),
      store.dispatch(restoreAppearance()),
    ]).then(() => setIsRestored(true));
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ApiContext value={api}>
            <GestureHandlerRootView>
              <KeyboardProvider>{isRestored && children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ApiContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
