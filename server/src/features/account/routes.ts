import { eq } from "drizzle-orm";
import { pick } from "es-toolkit";
import { z } from "zod";

import { getOnlyRow } from "../../db/database.ts";
import { expectedValuesSchema, requireExpectedValues } from "../../http/edit-conflict.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { requirePassword } from "../auth/credentials.ts";
import { passwordSchema, timezoneSchema } from "../auth/schemas.ts";
import { users } from "../auth/tables.ts";
import { updateDigest } from "../digests/settings.ts";
import { deleteAccount } from "./delete-account.ts";
import { deletionPageRoutes } from "./deletion-page.ts";
import { emailRoutes } from "./email-routes.ts";
import { getMe, meSchema } from "./me.ts";

const getMeRoute = defineRoute({
  method: "get",
  path: "/me",
  operationId: "getMe",
  summary: "Get the signed-in user, with their tier and its limits",
  response: meSchema,
  handle: ({ context, user }) => getMe(context, user),
});

const updateMeRoute = defineRoute({
  method: "patch",
  path: "/me",
  operationId: "updateMe",
  summary: "Change the time zone or the push switch, or record that the product picker was shown",
  body: z
    .object({
      timezone: timezoneSchema.optional(),
      pushEnabled: z.boolean().optional(),
      hasSeenProductPicker: z.boolean().optional(),
      expected: expectedValuesSchema,
    })
    .refine(
      ({ timezone, pushEnabled, hasSeenProductPicker }) =>
        (timezone ?? pushEnabled ?? hasSeenProductPicker) !== undefined,
      "There is nothing to change.",
    ),
  response: meSchema,
  async handle({ context, user, body: { expected, ...changes } }) {
    await context.db.transaction(async (tx) => {
      const isUser = eq(users.id, user.id);
      const account = getOnlyRow(await tx.select().from(users).where(isUser).for("no key update"));
      requireExpectedValues(pick(account, ["timezone", "pushEnabled"]), changes, expected);
      await tx.update(users).set(changes).where(isUser);
    });
    if (changes.timezone !== undefined) await updateDigest(context, user.id, {});
    return getMe(context, user);
  },
});

const deleteMeRoute = defineRoute({
  method: "post",
  path: "/me/delete",
  operationId: "deleteMe",
  summary: "Delete the account and everything that belongs to it",
  body: z.object({ password: passwordSchema }),
  async handle({ context, user, body }) {
    await requirePassword(context, user.id, body.password);
    await deleteAccount(context, user.id);
  },
});

export const accountRoutes: Route[] = [
  getMeRoute,
  updateMeRoute,
  deleteMeRoute,
  ...emailRoutes,
  ...deletionPageRoutes,
];
