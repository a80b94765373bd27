import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";

import type { Services } from "@/services/services";

export interface ThunkDependencies {
  services: Services;
  queryClient: QueryClient;
}

export type AppThunk = ThunkAction<Promise<void>, unknown, ThunkDependencies, UnknownAction>;
