import { z } from "zod";

import { createFieldError } from "../../http/api-error.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { getUser, requirePassword } from "../auth/credentials.ts";
import { confirmEmail, requestEmailCode } from "../auth/email-address.ts";
import { codeSchema, newEmailSchema, passwordSchema } from "../auth/schemas.ts";
import { getMe, meSchema } from "./me.ts";

const requestCodeRoute = defineRoute({
  method: "post",
  path: "/me/email/code",
  operationId: "requestEmailCode",
  summary: "Mail a confirmation code to the account's address",
  async handle({ context, user }) {
    const { email } = await getUser(context, user.id);
    await requestEmailCode(context, user.id, email);
  },
});

const requestChangeRoute = defineRoute({
  method: "post",
  path: "/me/email/change",
  operationId: "requestEmailChange",
  summary: "Mail a confirmation code to a new address; nothing changes until it is entered",
  body: z.object({ email: newEmailSchema, password: passwordSchema }),
  async handle({ context, user, body }) {
    await requirePassword(context, user.id, body.password);
    const { email } = await getUser(context, user.id);
    if (body.email === email) throw createFieldError("email", "This is already your address.");
    await requestEmailCode(context, user.id, body.email);
  },
});

const confirmRoute = defineRoute({
  method: "post",
  path: "/me/email/confirm",
  operationId: "confirmEmail",
  summary: "Make the address that a code was mailed to the account's confirmed address",
  body: z.object({ code: codeSchema }),
  response: meSchema,
  async handle({ context, user, body }) {
    await confirmEmail(context, user.id, body.code);
    return getMe(context, user);
  },
});

export const emailRoutes: Route[] = [requestCodeRoute, requestChangeRoute, confirmRoute];
