import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { addPendingSignOut, finishSignOuts } from "@/lib/auth/pending-sign-outs";
import { clearOfflineCache, restoreOfflineCache } from "@/lib/offline/offline-cache";
import { clearRecentQueries } from "@/lib/search/recent-queries";
import type { Tokens } from "@/services/token-store";
import type { AppThunk } from "@/store/thunk";

interface SessionState {
  isSignedIn: boolean;
  /** Why the server ended the last session, as user-facing text. Null after a sign-out. */
  endReason: string | null;
}

const initialState: SessionState = { isSignedIn: false, endReason: null };

/** The tokens stay in the `TokenStore`; the store only records whether a session exists. */
export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: () => ({ isSignedIn: true, endReason: null }),
    sessionEnded: (_state, action: PayloadAction<string | null>) => ({
      isSignedIn: false,
      endReason: action.payload,
    }),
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

/**
 * Removes the session and the account's data from this device. A failed step does not abort the
 * others.
 */
export function endSession(endReason: string | null = null): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await services.tokenStore.clearTokens();
    dispatch(sessionEnded(endReason));
    queryClient.clear();
    await Promise.allSettled([
      services.notifications.unregisterDevice(),
      services.notifications.clearNotifications(),
      services.sharing.deleteSharedFiles(),
      clearOfflineCache(),
      clearRecentQueries(),
    ]);
  };
}

/** Ends the session on this device immediately, and on the server as soon as it can be reached. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // A keychain that cannot be written must not keep the user signed in.
    await addPendingSignOut(services.tokenStore).catch(() => {});
    await Promise.all([dispatch(endSession()), finishSignOuts(services)]);
  };
}
