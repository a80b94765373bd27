import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router, type Href } from "expo-router";

import { useStartSession } from "@/hooks/session/use-session";
import { useApi } from "@/hooks/use-api";
import { getDeviceTimeZone } from "@/lib/account/time-zones";
import { unwrapData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { challengeSlice } from "@/store/challenge-slice";
import { useAppDispatch } from "@/store/store";

export type SignInResult = Schemas["Tokens"] | Schemas["TotpChallenge"];
export type SignInStep<Variables> = UseMutationResult<void, Error, Variables>;

export interface Credentials {
  email: string;
  password: string;
}

/** Runs one step of a sign-in, then starts the session or opens the challenge or the lock screen. */
export function useSignInStep<Variables>(
  sendRequest: (variables: Variables) => Promise<SignInResult>,
  navigate: (href: Href) => void,
): SignInStep<Variables> {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();

  async function continueSignIn(result: SignInResult): Promise<void> {
    if ("accessToken" in result) return startSession(result);
    dispatch(challengeSlice.actions.challengeStarted(result.challengeToken));
    navigate("/challenge");
  }

  function openLockScreen(error: unknown): void {
    if (!hasErrorCode(error, "account_locked")) throw error;
    navigate({ pathname: "/locked", params: { retryAt: error.retryAt } });
  }

  return useMutation({
    mutationFn: (variables) => sendRequest(variables).then(continueSignIn, openLockScreen),
  });
}

export function useSignIn(): SignInStep<Credentials> {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useSignInStep((body: Credentials) => {
    dispatch(challengeSlice.actions.signInStarted(body.email));
    return unwrapData(api.POST("/auth/signin", { body }));
  }, router.push);
}

export function useSignUp(): SignInStep<Credentials> {
  const api = useApi();
  return useSignInStep(
    (credentials: Credentials) =>
      unwrapData(
        api.POST("/auth/signup", { body: { ...credentials, timezone: getDeviceTimeZone() } }),
      ),
    router.push,
  );
}

interface ChallengeSubmission {
  path: "/auth/totp" | "/auth/backup";
  challengeToken: string;
  code: string;
}

export function useSubmitChallengeCode(): SignInStep<ChallengeSubmission> {
  const api = useApi();
  return useSignInStep(
    ({ path, ...body }: ChallengeSubmission) => unwrapData(api.POST(path, { body })),
    router.replace,
  );
}
