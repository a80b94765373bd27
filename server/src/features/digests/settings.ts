import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { getUser } from "../auth/credentials.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { hasFeature } from "../entitlements/tier-limits.ts";
import { getCoveredRules } from "./covered-rules.ts";
import { getNextSendTime } from "./schedule.ts";
import type { Digest, DigestInput } from "./schemas.ts";
import { digestSettings } from "./tables.ts";

const DEFAULT_SETTING = { frequency: "off", hour: 8, weekday: 1, nextSendAt: null } as const;

export async function getDigest(context: Context, user: CurrentUser): Promise<Digest> {
  const [setting = DEFAULT_SETTING] = await context.db
    .select()
    .from(digestSettings)
    .where(eq(digestSettings.userId, user.id));
  const { timezone } = await getUser(context, user.id);
  const nextSendAt = hasFeature(user.tier, "digests") ? setting.nextSendAt : null;
  return {
    ...setting,
    ...(await getCoveredRules(context, user.id)),
    timezone,
    nextSendAt,
    nextSendDate: nextSendAt && format(new TZDate(nextSendAt, timezone), "yyyy-MM-dd"),
  };
}

/** Applies `changes`, which may be empty, and recomputes the send time in the user's time zone. */
export async function updateDigest(
  context: Context,
  userId: string,
  changes: Partial<DigestInput>,
): Promise<void> {
  const { timezone } = await getUser(context, userId);
  const isUser = eq(digestSettings.userId, userId);

  await context.db.transaction(async (tx) => {
    await tx
      .insert(digestSettings)
      .values({ ...DEFAULT_SETTING, userId })
      .onConflictDoNothing();
    const storedSetting = getOnlyRow(
      await tx.select().from(digestSettings).where(isUser).for("update"),
    );
    const setting = { ...storedSetting, ...changes };
    const nextSendAt = getNextSendTime(setting, timezone, context.clock.now());
    // A digest that is switched on again starts with one period, not with everything since.
    const coveredUntil = setting.frequency === "off" ? null : setting.coveredUntil;
    await tx
      .update(digestSettings)
      .set({ ...changes, nextSendAt, coveredUntil })
      .where(isUser);
  });
}
