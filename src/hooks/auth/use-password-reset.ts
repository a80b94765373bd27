import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useRef } from "react";

import { useToast } from "@/components/ui/toast";
import {
  useSignInStep,
  type Credentials,
  type SignInResult,
  type SignInStep,
} from "@/hooks/auth/use-sign-in";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { hasErrorCode, isOutcomeUnknown } from "@/lib/api/errors";
import { challengeSlice } from "@/store/challenge-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

type ResetConfirmation = Credentials & { code: string };

export function useHasResetPassword(): boolean {
  return useAppSelector((state) => state.challenge.resetEmail !== null);
}

export function useRequestPasswordReset(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => unwrapData(api.POST("/auth/reset/request", { body: { email } })),
  });
}

/** The next screen replaces the form, because the reset code is single-use. */
export function useConfirmPasswordReset(): SignInStep<ResetConfirmation> {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const hasUnconfirmedAttempt = useRef(false);

  /** An attempt whose response was lost may have used the code. Its password then signs in. */
  async function sendConfirmation(body: ResetConfirmation): Promise<SignInResult> {
    try {
      return await unwrapData(api.POST("/auth/reset/confirm", { body }));
    } catch (error) {
      hasUnconfirmedAttempt.current ||= isOutcomeUnknown(error);
      if (!hasUnconfirmedAttempt.current || !hasErrorCode(error, "invalid_request")) throw error;
      const { email, password } = body;
      return unwrapData(api.POST("/auth/signin", { body: { email, password } })).catch(
        (signInError: unknown) => {
          throw hasErrorCode(signInError, "invalid_credentials") ? error : signInError;
        },
      );
    }
  }

  return useSignInStep(async (body: ResetConfirmation) => {
    const passwordReset = challengeSlice.actions.passwordReset(body.email);
    try {
      const result = await sendConfirmation(body);
      if ("accessToken" in result) showToast("Password changed");
      else dispatch(passwordReset);
      return result;
    } catch (error) {
      // An account lock rejects only the sign-in that follows the reset, not the reset.
      if (hasErrorCode(error, "account_locked")) dispatch(passwordReset);
      throw error;
    }
  }, router.replace);
}
