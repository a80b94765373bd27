import { useQueryClient, type QueryClient, type UseMutationResult } from "@tanstack/react-query";

import type { ComplianceItemPages } from "@/hooks/compliance/use-compliance";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { updatePageItems } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Acknowledgement, ComplianceDashboard, ItemSummary, Me } from "@/lib/api/types";
import { applyStatusChange } from "@/lib/compliance/dashboard-counts";
import type { Decision } from "@/lib/compliance/decision-form";

type AcknowledgementChange =
  | { kind: "acknowledge"; items: ItemSummary[]; decision: Decision }
  | { kind: "edit"; items: [ItemSummary]; decision: Decision }
  | { kind: "reopen"; items: [ItemSummary] };

type AcknowledgementRecord = Omit<Acknowledgement, "itemId">;

/** Resolves to the number of changed items. "acknowledge" never replaces another member's record. */
async function sendChange(api: ApiClient, change: AcknowledgementChange): Promise<number> {
  if (change.kind === "acknowledge") {
    const body = { ...change.decision, itemIds: change.items.map(({ id }) => id) };
    return (await unwrapData(api.POST("/compliance/acknowledgements", { body }))).acknowledgedCount;
  }
  const path = "/compliance/items/{id}/acknowledgement";
  const params = { path: { id: change.items[0].id } };
  if (change.kind === "edit") await unwrapData(api.PUT(path, { params, body: change.decision }));
  else await unwrapData(api.DELETE(path, { params }));
  return 1;
}

/** Returns null when the item becomes open. */
function buildNextRecord(
  change: AcknowledgementChange,
  me: Me | undefined,
): AcknowledgementRecord | null {
  if (change.kind === "reopen") return null;
  const author = { userId: me?.id ?? null, userEmail: me?.email ?? null };
  return { ...change.decision, ...author, at: new Date().toISOString() };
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
  if (change.kind === "edit") return;

  const status = record ? "acknowledged" : "open";
  queryClient.setQueriesData<ComplianceDashboard>(
    { queryKey: queryKeys.compliance.dashboards },
    (dashboard) => dashboard && applyStatusChange(dashboard, change.items, status, new Date()),
  );
}

/** Updates lists and counts at once, and restores them if the server refuses. */
export function useChangeAcknowledgements(): UseMutationResult<
  number,
  Error,
  AcknowledgementChange
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    queueName: "changeAcknowledgements",
    queryKeys: [queryKeys.compliance.all],
    sendChange: (change: AcknowledgementChange) => sendChange(api, change),
    updateCache: (change) => updateCache(queryClient, change),
  });
}
