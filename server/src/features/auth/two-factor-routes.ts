import { z } from "zod";

import { definePublicRoute, defineRoute, type Route } from "../../http/route.ts";
import { completeChallenge } from "./challenge.ts";
import { requirePassword } from "./credentials.ts";
import { codeSchema, passwordSchema, tokensSchema } from "./schemas.ts";
import {
  beginTotpSetup,
  confirmTotpSetup,
  disableTotp,
  regenerateBackupCodes,
} from "./two-factor-setup.ts";

const challengeResponseSchema = z.object({ challengeToken: z.string(), code: codeSchema });
const backupCodesSchema = z.object({ backupCodes: z.array(z.string()) });
const passwordBodySchema = z.object({ password: passwordSchema });

const completeWithTotpRoute = definePublicRoute({
  method: "post",
  path: "/auth/totp",
  operationId: "answerChallengeWithTotp",
  summary: "Answer a challenge with an authenticator code; the fifth failure is a 423",
  body: challengeResponseSchema,
  response: tokensSchema,
  handle: ({ context, body }) =>
    completeChallenge(context, body.challengeToken, { type: "totp", code: body.code }),
});

const completeWithBackupCodeRoute = definePublicRoute({
  method: "post",
  path: "/auth/backup",
  operationId: "answerChallengeWithBackupCode",
  summary: "Answer a challenge with a backup code; failures count toward the same lock",
  body: challengeResponseSchema,
  response: tokensSchema,
  handle: ({ context, body }) =>
    completeChallenge(context, body.challengeToken, { type: "backup", code: body.code }),
});

const beginSetupRoute = defineRoute({
  method: "post",
  path: "/me/totp/setup",
  operationId: "beginTotpSetup",
  summary: "Get the TOTP secret to confirm; it stays the same until then",
  response: z.object({ secret: z.string(), uri: z.string() }),
  handle: ({ context, user }) => beginTotpSetup(context, user.id),
});

const confirmSetupRoute = defineRoute({
  method: "post",
  path: "/me/totp/confirm",
  operationId: "confirmTotpSetup",
  summary: "Turn two-factor sign-in on and get the backup codes",
  body: z.object({ code: codeSchema }),
  response: backupCodesSchema,
  async handle({ context, user, body }) {
    return { backupCodes: await confirmTotpSetup(context, user.id, body.code) };
  },
});

const disableRoute = defineRoute({
  method: "post",
  path: "/me/totp/disable",
  operationId: "disableTotp",
  summary: "Turn two-factor sign-in off",
  body: passwordBodySchema,
  async handle({ context, user, body }) {
    await requirePassword(context, user.id, body.password);
    await disableTotp(context, user.id);
  },
});

const regenerateBackupCodesRoute = defineRoute({
  method: "post",
  path: "/me/backup-codes",
  operationId: "regenerateBackupCodes",
  summary: "Replace the backup codes",
  body: passwordBodySchema,
  response: backupCodesSchema,
  async handle({ context, user, body }) {
    await requirePassword(context, user.id, body.password);
    return { backupCodes: await regenerateBackupCodes(context, user.id) };
  },
});

export const twoFactorRoutes: Route[] = [
  completeWithTotpRoute,
  completeWithBackupCodeRoute,
  beginSetupRoute,
  confirmSetupRoute,
  disableRoute,
  regenerateBackupCodesRoute,
];
