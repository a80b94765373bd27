import type { Context } from "../../context.ts";
import { upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { alertDeliveries } from "../alerts/tables.ts";
import type { DigestEntry } from "./digest-entries.ts";

/** Stores a digest's result as the email delivery of each of its alerts. */
export async function recordDigestDeliveries(
  { clock, config }: Context,
  tx: Transaction,
  { userId, entries, isSent }: { userId: string; entries: DigestEntry[]; isSent: boolean },
): Promise<void> {
  const failureCode = config.SMTP_URL === undefined ? "mail_not_configured" : "mail_refused";
  const state = isSent
    ? ({ status: "sent", reasonCode: null, deliveredAt: clock.now() } as const)
    : ({ status: "failed", reasonCode: failureCode, deliveredAt: null } as const);
  const rows = entries.flatMap(({ alerts }) =>
    alerts.map(({ id: alertId, itemId }) => ({
      ...state,
      alertId,
      userId,
      itemId,
      channel: "email" as const,
    })),
  );
  await upsertRows(tx, alertDeliveries, ["alertId", "channel"], rows);
}
