import { eq, getTableColumns } from "drizzle-orm";
import { compact, groupBy, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { listDeliveries } from "./delivery-state.ts";
import { type Alert, type InboxEntry, MAX_EARLIER_ALERT_COUNT } from "./inbox-schemas.ts";
import { compareLeadItems, listEscalations, type StoryAlert } from "./story-alerts.ts";
import { alerts } from "./tables.ts";

/** Returns the alerts in the order of `alertIds`, without any that was pruned meanwhile. */
export async function loadAlerts(context: Context, alertIds: string[]): Promise<Alert[]> {
  const [rows, deliveries] = await Promise.all([
    context.db
      .select({ ...getTableColumns(alerts), item: itemSummaryColumns })
      .from(alerts)
      .innerJoin(items, eq(items.id, alerts.itemId))
      .where(equalsAny(alerts.id, alertIds)),
    listDeliveries(context, alertIds),
  ]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const deliveriesByAlertId = groupBy(deliveries, ({ alertId }) => alertId);
  return compact(alertIds.map((id) => rowsById.get(id))).map((row) => ({
    ...row,
    item: toItemSummary(context, row.item),
    deliveries: deliveriesByAlertId[row.id] ?? [],
  }));
}

/** The alerts of a story that its entry shows in full. */
interface ShownAlertIds {
  listedIds: string[];
  leadId: string | undefined;
  pushId: string | undefined;
}

function selectShownAlerts({ sources }: Context, storyAlerts: StoryAlert[]): ShownAlertIds {
  const [leadAlert] = storyAlerts.toSorted((first, second) =>
    compareLeadItems(first.item, second.item, sources),
  );
  const pushAlert =
    storyAlerts.find(({ pushStatus }) => pushStatus === "pending") ??
    storyAlerts.find(({ pushStatus }) => pushStatus === "sent" || pushStatus === "failed") ??
    storyAlerts.find(({ pushStatus }) => pushStatus === "skipped");
  return {
    listedIds: storyAlerts.slice(0, MAX_EARLIER_ALERT_COUNT + 1).map(({ id }) => id),
    leadId: leadAlert?.id,
    pushId: pushAlert?.id,
  };
}

/** Builds an entry from each of `stories`, which holds one story's alerts, newest first. */
export async function buildInboxEntries(
  context: Context,
  stories: StoryAlert[][],
): Promise<InboxEntry[]> {
  const selections = stories.map((storyAlerts) => ({
    storyAlerts,
    ...selectShownAlerts(context, storyAlerts),
  }));
  const loadedAlerts = await loadAlerts(
    context,
    compact(selections.flatMap(({ listedIds, leadId, pushId }) => [...listedIds, leadId, pushId])),
  );
  const alertsById = new Map<string | undefined, Alert>(
    loadedAlerts.map((alert) => [alert.id, alert]),
  );

  return selections.flatMap(({ storyAlerts, listedIds, leadId, pushId }) => {
    const [newestAlert, ...earlierAlerts] = compact(listedIds.map((id) => alertsById.get(id)));
    if (newestAlert === undefined) return [];
    const leadAlert = alertsById.get(leadId) ?? newestAlert;
    const pushDeliveries = alertsById.get(pushId)?.deliveries ?? [];
    return {
      ...newestAlert,
      read: storyAlerts.every(({ read }) => read),
      storyId: newestAlert.item.storyId,
      earlierAlerts,
      alertCount: storyAlerts.length,
      itemCount: uniqBy(storyAlerts, ({ itemId }) => itemId).length,
      ruleCount: uniqBy(storyAlerts, ({ ruleId, ruleName }) => ruleId ?? ruleName).length,
      leadAlert: leadAlert.itemId === newestAlert.itemId ? null : leadAlert,
      latestEscalation: listEscalations(storyAlerts)[0] ?? null,
      push: pushDeliveries.find(({ channel }) => channel === "push") ?? null,
    };
  });
}
