import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import type { ComplianceItemPages } from "@/hooks/compliance/use-compliance";
import { useSelection, type Selection } from "@/hooks/decisions/use-selection";
import { flattenPages } from "@/lib/api/pagination";
import type { ItemSummary } from "@/lib/api/types";

export type ItemSelection = Selection<ItemSummary>;

const MAX_SELECTION_SIZE = 500;

function listOpenItems(data: ComplianceItemPages | undefined): ItemSummary[] {
  return (flattenPages(data) ?? [])
    .filter((entry) => !entry.acknowledgement)
    .map(({ item }) => item);
}

export function useItemSelection(
  query: UseInfiniteQueryResult<ComplianceItemPages>,
): ItemSelection {
  return useSelection({
    query,
    listSelectableItems: listOpenItems,
    maxSize: MAX_SELECTION_SIZE,
    limitMessage: `You can acknowledge ${MAX_SELECTION_SIZE} items at a time.`,
  });
}
