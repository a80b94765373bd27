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

type SignInResult = Schemas["Tokens"] | Schemas["TotpChallenge"];
type SignInStep<Variables> = UseMutationResult<void, Error, Variables>;

interface Credentials {
  email: string;
  password: string;
}

/** Runs one step of a sign-in, then starts the session or opens the challenge or the lock screen. */
function useSignInStep<Variables>(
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
  return useSignInStep(
    (body: Credentials) => unwrapData(api.POST("/auth/signin", { body })),
    router.push,
  );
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

export function useRequestPasswordReset(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => unwrapData(api.POST("/auth/reset/request", { body: { email } })),
  });
}

/** The next screen replaces the form, because the reset code works only once. */
export function useConfirmPasswordReset(): SignInStep<Credentials & { code: string }> {
  const api = useApi();
  return useSignInStep(
    (body: Credentials & { code: string }) => unwrapData(api.POST("/auth/reset/confirm", { body })),
    router.replace,
  );
}

interface ChallengeAnswer {
  path: "/auth/totp" | "/auth/backup";
  challengeToken: string;
  code: string;
}

export function useAnswerChallenge(): SignInStep<ChallengeAnswer> {
  const api = useApi();
  return useSignInStep(
    ({ path, ...body }: ChallengeAnswer) => unwrapData(api.POST(path, { body })),
    router.replace,
  );
}
