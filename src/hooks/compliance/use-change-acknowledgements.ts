import { useQueryClient, type QueryClient, type UseMutationResult } from "@tanstack/react-query";

import type { ComplianceItemPages } from "@/hooks/compliance/use-compliance";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { updatePageItems } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Acknowledgement, ComplianceDashboard, ItemSummary, Me } from "@/lib/api/types";
import { applyStatusChange } from "@/lib/compliance/dashboard-counts";
import type { Decision } from "@/lib/decisions/decision-form";

type AcknowledgementChange =
  | { kind: "acknowledge"; items: ItemSummary[]; decision: Decision; replacesAt?: string }
  | { kind: "set"; items: [ItemSummary]; decision: Decision; expected: Decision | null }
  | { kind: "reopen"; items: [ItemSummary]; expectedAt: string }
  | { kind: "undo"; items: ItemSummary[]; at: string };

type AcknowledgementRecord = Omit<Acknowledgement, "itemId">;

export interface SaveResult {
  acknowledgedCount: number;
  at: string;
}

/** Only a new decision has a result. "acknowledge" never replaces another member's record. */
async function sendChange(
  api: ApiClient,
  change: AcknowledgementChange,
): Promise<SaveResult | null> {
  if (change.kind === "acknowledge") {
    const { decision, items, replacesAt } = change;
    const body = { ...decision, itemIds: items.map(({ id }) => id), replacesAt };
    return unwrapData(api.POST("/compliance/acknowledgements", { body }));
  }
  if (change.kind === "undo") {
    const body = { itemIds: change.items.map(({ id }) => id), at: change.at };
    await unwrapData(api.POST("/compliance/undo", { body }));
    return null;
  }
  const route = "/compliance/items/{id}/acknowledgement";
  const path = { id: change.items[0].id };
  if (change.kind === "set") {
    const body = { ...change.decision, expected: { decision: change.expected } };
    const { at } = await unwrapData(api.PUT(route, { params: { path }, body }));
    return { acknowledgedCount: 1, at };
  }
  const query = { expectedAt: change.expectedAt };
  await unwrapData(api.DELETE(route, { params: { path, query } }));
  return null;
}

/** Returns null when the item becomes open. */
function buildNextRecord(
  change: AcknowledgementChange,
  me: Me | undefined,
): AcknowledgementRecord | null {
  if (change.kind === "reopen" || change.kind === "undo") return null;
  const author = { userId: me?.id ?? null, userEmail: me?.email ?? null };
  return {
    ...change.decision,
    ...author,
    taskCount: 0,
    canReopen: true,
    at: new Date().toISOString(),
  };
}

function updateCache(queryClient: QueryClient, change: AcknowledgementChange): void {
  const record = buildNextRecord(change, queryClient.getQueryData<Me>(queryKeys.me));
  const itemIds = new Set(change.items.map(({ id }) => id));

  for (const itemId of itemIds) {
    queryClient.setQueriesData(
      { queryKey: queryKeys.compliance.acknowledgement(itemId) },
      record && { ...record, itemId },
    );
  }
  queryClient.setQueriesData<ComplianceItemPages>(
    { queryKey: queryKeys.compliance.lists },
    (data) =>
      updatePageItems(data, (entries) =>
        entries.map((entry) =>
          itemIds.has(entry.item.id)
            ? { ...entry, acknowledgement: record && { ...record, itemId: entry.item.id } }
            : entry,
        ),
      ),
  );
  if (change.kind === "set" && change.expected !== null) return;

  const status = record ? "acknowledged" : "open";
  queryClient.setQueriesData<ComplianceDashboard>(
    { queryKey: queryKeys.compliance.dashboards },
    (dashboard) => dashboard && applyStatusChange(dashboard, change.items, status, new Date()),
  );
}

/** Updates lists and counts immediately, and restores them if the server rejects. */
export function useChangeAcknowledgements(): UseMutationResult<
  SaveResult | null,
  Error,
  AcknowledgementChange
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    queueName: "changeAcknowledgements",
    queryKeys: [queryKeys.compliance.all],
    dependentQueryKeys: [queryKeys.tasks.all],
    sendChange: (change: AcknowledgementChange) => sendChange(api, change),
    updateCache: (change) => updateCache(queryClient, change),
  });
}
