import type { Tokens } from "@/services/token-store";
import { signOut, startSession } from "@/store/session-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.isSignedIn);
}

/** Returns a function that stores the tokens; the root stack then shows the tabs. */
export function useStartSession(): (tokens: Tokens) => Promise<void> {
  const dispatch = useAppDispatch();
  return (tokens) => dispatch(startSession(tokens));
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
