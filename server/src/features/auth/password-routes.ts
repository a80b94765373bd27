import { z } from "zod";

import { definePublicRoute, defineRoute, type Route } from "../../http/route.ts";
import { limitRequestsByAddress } from "./address-limit.ts";
import { continueSignIn } from "./challenge.ts";
import { requirePassword } from "./credentials.ts";
import { changePassword, requestPasswordReset, resetPassword } from "./password-reset.ts";
import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  signInResultSchema,
} from "./schemas.ts";

const requestResetRoute = definePublicRoute({
  method: "post",
  path: "/auth/reset/request",
  operationId: "requestPasswordReset",
  summary: "Email a reset code if the address has an account",
  body: z.object({ email: emailSchema }),
  async handle({ context, request, body }) {
    await limitRequestsByAddress(context, request);
    await requestPasswordReset(context, body.email);
  },
});

const confirmResetRoute = definePublicRoute({
  method: "post",
  path: "/auth/reset/confirm",
  operationId: "confirmPasswordReset",
  summary: "Set a new password with a reset code, end every session, and continue as a sign-in",
  body: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
  response: signInResultSchema,
  async handle({ context, request, body }) {
    await limitRequestsByAddress(context, request);
    return continueSignIn(context, await resetPassword(context, body));
  },
});

const changePasswordRoute = defineRoute({
  method: "post",
  path: "/me/password",
  operationId: "changePassword",
  summary: "Change the password and end the other sessions",
  body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
  async handle({ context, user, body }) {
    await requirePassword(context, user.id, body.password);
    await changePassword(context, user, body.newPassword);
  },
});

export const passwordRoutes: Route[] = [requestResetRoute, confirmResetRoute, changePasswordRoute];
