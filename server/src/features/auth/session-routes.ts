import { z } from "zod";

import { definePublicRoute, type Route } from "../../http/route.ts";
import { limitRequestsByAddress } from "./address-limit.ts";
import { continueSignIn } from "./challenge.ts";
import { createUser, requireCredentials } from "./credentials.ts";
import {
  emailSchema,
  newEmailSchema,
  newPasswordSchema,
  passwordSchema,
  signInResultSchema,
  timezoneSchema,
  tokensSchema,
} from "./schemas.ts";
import { endSession, refreshSession, startSession } from "./sessions.ts";

const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

const signUpRoute = definePublicRoute({
  method: "post",
  path: "/auth/signup",
  operationId: "signUp",
  summary: "Create an account and start a session",
  body: z.object({ email: newEmailSchema, password: newPasswordSchema, timezone: timezoneSchema }),
  response: tokensSchema,
  status: 201,
  async handle({ context, request, body }) {
    await limitRequestsByAddress(context, request);
    const user = await createUser(context, body);
    return startSession(context, user.id);
  },
});

const signInRoute = definePublicRoute({
  method: "post",
  path: "/auth/signin",
  operationId: "signIn",
  summary: "Start a session, or a challenge when two-factor sign-in is on",
  body: z.object({ email: emailSchema, password: passwordSchema }),
  response: signInResultSchema,
  async handle({ context, request, body }) {
    await limitRequestsByAddress(context, request);
    return continueSignIn(context, await requireCredentials(context, body));
  },
});

const refreshRoute = definePublicRoute({
  method: "post",
  path: "/auth/refresh",
  operationId: "refreshSession",
  summary: "Exchange a refresh token for new tokens",
  body: refreshTokenBodySchema,
  response: tokensSchema,
  handle: ({ context, body }) => refreshSession(context, body.refreshToken),
});

const signOutRoute = definePublicRoute({
  method: "post",
  path: "/auth/signout",
  operationId: "signOut",
  summary: "End a session and remove its push token",
  body: refreshTokenBodySchema,
  handle: ({ context, body }) => endSession(context, body.refreshToken),
});

export const sessionRoutes: Route[] = [signUpRoute, signInRoute, refreshRoute, signOutRoute];
