import type { QueryClient } from "@tanstack/react-query";

import { openPaywall } from "@/hooks/session/use-feature-gate";
import { createApiClient, type ApiClient } from "@/lib/api/client";
import { createQueryClient } from "@/lib/api/query-client";
import { retainOfflineQueries } from "@/lib/offline/offline-cache";
import type { Services } from "@/services/services";
import { endSession } from "@/store/session-slice";
import { createStore } from "@/store/store";

/**
 * The state shared by the screens and the background task, so that one client refreshes the tokens.
 */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  store: ReturnType<typeof createStore>;
  api: ApiClient;
}

export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient({ onTierLimit: openPaywall });
  retainOfflineQueries(queryClient);
  const store = createStore({ services, queryClient });
  const api = createApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    tokenStore: services.tokenStore,
    onSessionExpired: (reason) => store.dispatch(endSession(reason)),
  });
  return { services, queryClient, store, api };
}
