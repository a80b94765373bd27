import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";

import { ApiContext } from "@/hooks/use-api";
import { syncQueryFocus } from "@/lib/api/query-client";
import { retryFailedQueries } from "@/lib/api/query-retries";
import { watchPendingSignOuts } from "@/lib/auth/pending-sign-outs";
import { persistQueries } from "@/lib/offline/offline-cache";
import { watchOnlineState } from "@/lib/offline/online-state";
import type { Runtime } from "@/runtime";
import { ServicesContext } from "@/services/services";
import { restoreAppearance } from "@/store/appearance-slice";
import { restoreSession } from "@/store/session-slice";

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the services, store and API client, and renders `children` once stored state is restored. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { services, queryClient, store, api } = runtime;
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => syncQueryFocus(), []);
  useEffect(() => watchPendingSignOuts(services), [services]);
  useEffect(() => retryFailedQueries(queryClient), [queryClient]);
  useEffect(
    () => watchOnlineState(api, queryClient, services.watchNetwork),
    [api, queryClient, services],
  );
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
