import { createSlice } from "@reduxjs/toolkit";

import { clearOfflineCache, restoreOfflineCache } from "@/lib/offline/offline-cache";
import { clearRecentQueries } from "@/lib/search/recent-queries";
import type { Tokens } from "@/services/token-store";
import type { AppThunk } from "@/store/thunk";

/** The tokens stay in the `TokenStore`; the store only records whether a session exists. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { isSignedIn: false },
  reducers: {
    sessionStarted: () => ({ isSignedIn: true }),
    sessionEnded: () => ({ isSignedIn: false }),
  },
});

const { sessionStarted, sessionEnded } = sessionSlice.actions;

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    if (!(await services.tokenStore.loadTokens())) return;
    await restoreOfflineCache(queryClient);
    dispatch(sessionStarted());
  };
}

export function startSession({ accessToken, refreshToken }: Tokens): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await clearOfflineCache();
    await services.tokenStore.saveTokens({ accessToken, refreshToken });
    // Screens that were still mounted at the previous sign-out may have cached a 401.
    queryClient.removeQueries();
    dispatch(sessionStarted());
  };
}

/** Removes the session and the account's cached data from this device. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await services.tokenStore.clearTokens();
    dispatch(sessionEnded());
    queryClient.clear();
    await clearOfflineCache();
    await services.notifications.clearNotifications();
    await clearRecentQueries();
  };
}
