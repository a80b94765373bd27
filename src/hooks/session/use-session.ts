import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/services/services";
import type { Tokens } from "@/services/token-store";
import { endSession, startSession } from "@/store/session-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.isSignedIn);
}

/** Returns a function that stores the tokens; the root stack then shows the tabs. */
export function useStartSession(): (tokens: Tokens) => Promise<void> {
  const dispatch = useAppDispatch();
  return (tokens) => dispatch(startSession(tokens));
}

/** Revokes the refresh token, and ends the session on this device even if the server is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { tokenStore } = useServices();
  return useMutation({
    mutationFn: async () => {
      const tokens = await tokenStore.loadTokens();
      if (tokens) await api.POST("/auth/signout", { body: { refreshToken: tokens.refreshToken } });
    },
    onSettled: () => dispatch(endSession()),
  });
}
