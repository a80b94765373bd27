import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { createFieldError } from "../../http/api-error.ts";
import { expectedValuesSchema, requireExpectedValues } from "../../http/edit-conflict.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { getUser } from "../auth/credentials.ts";
import { releaseQuietHoursPushes } from "./quiet-hours.ts";
import { quietHours } from "./tables.ts";

const DEFAULT_SETTING = {
  enabled: false,
  startTime: "22:00",
  endTime: "07:00",
  allowsExploited: true,
};

const timeSchema = z.iso.time({ precision: -1, error: "Use a 24-hour time such as 07:00." });

const settingSchema = z.object({
  enabled: z.boolean(),
  startTime: timeSchema.describe("`HH:mm` in the user's time zone."),
  endTime: timeSchema.describe("A time before `startTime` is on the next day."),
  allowsExploited: z.boolean().describe("Pushes about exploited flaws are sent at once."),
});

const quietHoursSchema = settingSchema.extend({ timezone: z.string() }).meta({ id: "QuietHours" });

async function getQuietHours(
  context: Context,
  userId: string,
): Promise<z.infer<typeof quietHoursSchema>> {
  const [setting = DEFAULT_SETTING] = await context.db
    .select()
    .from(quietHours)
    .where(eq(quietHours.userId, userId));
  const { timezone } = await getUser(context, userId);
  return { ...setting, timezone };
}

const getQuietHoursRoute = defineRoute({
  method: "get",
  path: "/me/quiet-hours",
  operationId: "getQuietHours",
  summary: "Get the hours in which pushes are held",
  response: quietHoursSchema,
  handle: ({ context, user }) => getQuietHours(context, user.id),
});

const setQuietHoursRoute = defineRoute({
  method: "put",
  path: "/me/quiet-hours",
  operationId: "setQuietHours",
  summary: "Set quiet hours, also for pushes that are held; an omitted field stays as it is",
  body: settingSchema.partial().extend({ expected: expectedValuesSchema }),
  response: quietHoursSchema,
  async handle({ context, user, body: { expected, ...changes } }) {
    const isUser = eq(quietHours.userId, user.id);
    await context.db.transaction(async (tx) => {
      await tx
        .insert(quietHours)
        .values({ ...DEFAULT_SETTING, userId: user.id })
        .onConflictDoNothing();
      const stored = getOnlyRow(await tx.select().from(quietHours).where(isUser).for("update"));
      requireExpectedValues(stored, changes, expected);
      const setting = { ...stored, ...changes };
      if (setting.startTime === setting.endTime) {
        throw createFieldError("endTime", "Choose different start and end times.");
      }
      await tx.update(quietHours).set(setting).where(isUser);
      await releaseQuietHoursPushes(context, tx, [user.id]);
    });
    return getQuietHours(context, user.id);
  },
});

export const quietHoursRoutes: Route[] = [getQuietHoursRoute, setQuietHoursRoute];
