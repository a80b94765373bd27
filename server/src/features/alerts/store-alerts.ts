import { type SQL, sql } from "drizzle-orm";
import { partition, uniq } from "es-toolkit";

import { toUuidArray } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import type { NewAlert } from "./recipients.ts";
import type { UserAlerts } from "./schedule-pushes.ts";
import { alertDeliveries, alerts } from "./tables.ts";

/**
 * A UUIDv7 for each row. Time-ordered ids confine the writes to both primary keys to few index
 * pages.
 */
function generateAlertId(now: Date): SQL {
  const prefix = `${now.getTime().toString(16).padStart(12, "0")}7`;
  // The last 21 characters of a UUID follow its version digit.
  return sql`(${prefix}::text || right(gen_random_uuid()::text, 21))::uuid`;
}

function toInputTable(batch: NewAlert[]): SQL {
  const rows = batch.map((alert) => ({
    ruleId: alert.rule.id,
    itemId: alert.itemId,
    userId: alert.userId,
    teamId: alert.rule.orgTeamId,
    name: alert.rule.name,
    reason: alert.matchReason,
    isProductMatch: alert.isProductMatch,
    escalation: alert.escalation,
    changedAt: alert.changedAt,
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as input("ruleId" uuid, "itemId" uuid, "userId" uuid, "teamId" uuid, name text, reason text,
             "isProductMatch" boolean, escalation text, "changedAt" timestamptz)`;
}

/**
 * Inserts the first matches that have no alert yet, and renews the alerts that escalate. Returns
 * those that their rule pushes. Storing `batch` again changes nothing.
 */
export async function storeAlerts(
  tx: Transaction,
  batch: NewAlert[],
  now: Date,
): Promise<UserAlerts[]> {
  const [firstMatches, renewals] = partition(batch, ({ isFirstMatch }) => isFirstMatch);
  const pushRuleIds = uniq(batch.map(({ rule }) => rule))
    .filter(({ channels }) => channels.includes("push"))
    .map(({ id }) => id);
  const hasPushRule = sql`rule_id = any(${toUuidArray(pushRuleIds)})`;
  const { rows } = await tx.execute<UserAlerts>(sql`
    with inserted as (
      insert into ${alerts}
        (rule_id, item_id, user_id, org_team_id, rule_name, match_reason, is_product_match,
         escalation, changed_at, id, created_at)
      select *, ${generateAlertId(now)}, ${now}::timestamptz
      from ${toInputTable(firstMatches)}
      on conflict (item_id, user_id, rule_id) do nothing
      returning id, rule_id, item_id, user_id
    ), renewed as (
      update ${alerts}
      set match_reason = reason, is_product_match = "isProductMatch", escalation = input.escalation,
          changed_at = "changedAt", read = false, is_deleted = false, created_at = ${now}
      from ${toInputTable(renewals)}
      where (item_id, user_id, rule_id) = ("itemId", "userId", "ruleId") and match_reason <> reason
        -- A burst's changes are matched seconds later than the single changes that follow them.
        and (changed_at > "changedAt") is not true
      returning id, rule_id, item_id, user_id
    ), first_pushes as (
      insert into ${alertDeliveries} (alert_id, user_id, item_id, channel)
      select id, user_id, item_id, 'push' from inserted where ${hasPushRule}
    ), missing_pushes as (
      -- The rule can have gained the push channel since the alert was created.
      insert into ${alertDeliveries} (alert_id, user_id, item_id, channel)
      select id, user_id, item_id, 'push' from renewed where ${hasPushRule} on conflict do nothing
    )
    select user_id as "userId", json_agg(id) as "alertIds"
    from (table inserted union all table renewed) as stored where ${hasPushRule} group by user_id`);
  return rows;
}
