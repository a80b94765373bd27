import { createContext, use } from "react";

import type { ApiClient } from "@/lib/api/client";

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error("useApi must be called inside AppProviders.");
  return api;
}
