import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { and, eq, lte } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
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
  changes: DigestInput,
  expected?: ExpectedValues,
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
    requireExpectedValues(storedSetting, changes, expected);
    const setting = { ...storedSetting, ...changes };
    const nextSendAt = getNextSendTime(setting, timezone, context.clock.now());
    // A digest that is re-enabled covers one period, not the whole time since the last digest.
    const coveredUntil = setting.frequency === "off" ? null : setting.coveredUntil;
    await tx
      .update(digestSettings)
      .set({ ...changes, nextSendAt, coveredUntil })
      .where(isUser);
  });
}

/**
 * Releases the day of the digest that ended at `periodEnd` and mailed nothing, so that the user can
 * still get one by choosing a later hour. Does nothing once a later digest has been enqueued.
 */
export async function releaseDigestDay(
  tx: Transaction,
  { userId, timezone, periodEnd }: { userId: string; timezone: string; periodEnd: Date },
): Promise<void> {
  const isUser = eq(digestSettings.userId, userId);
  const [setting] = await tx
    .update(digestSettings)
    .set({ lastScheduledAt: null })
    .where(and(isUser, lte(digestSettings.lastScheduledAt, periodEnd)))
    .returning();
  if (setting === undefined) return;
  await tx
    .update(digestSettings)
    .set({ nextSendAt: getNextSendTime(setting, timezone, periodEnd) })
    .where(isUser);
}
