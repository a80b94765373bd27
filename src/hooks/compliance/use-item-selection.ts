import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { useToast } from "@/components/ui/toast";
import type { ComplianceItemPages } from "@/hooks/compliance/use-compliance";
import { flattenPages } from "@/lib/api/pagination";
import type { ItemSummary } from "@/lib/api/types";

export interface ItemSelection {
  isActive: boolean;
  selectedItems: ItemSummary[];
  isAllSelected: boolean;
  isLoadingAll: boolean;
  startSelection: () => void;
  endSelection: () => void;
  toggleItem: (itemId: string) => void;
  /** Clears the selection, or loads the remaining pages and selects every open item. */
  toggleAll: () => void;
}

/** The server's limit for one bulk acknowledgement. */
const MAX_SELECTION_SIZE = 500;
const LIMIT_MESSAGE = `You can acknowledge ${MAX_SELECTION_SIZE} items at a time.`;

function listOpenItems(data: ComplianceItemPages | undefined): ItemSummary[] {
  return (flattenPages(data) ?? [])
    .filter((entry) => !entry.acknowledgement)
    .map(({ item }) => item);
}

export function useItemSelection(
  query: UseInfiniteQueryResult<ComplianceItemPages>,
): ItemSelection {
  const { showWarningToast, showErrorToast } = useToast();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isLoadingAll, setIsLoadingAll] = useState(false);
  const openItems = listOpenItems(query.data);
  const selectedItems = openItems.filter(({ id }) => selectedIds?.includes(id));
  const isFull = selectedItems.length === MAX_SELECTION_SIZE;
  const isAllSelected =
    isFull ||
    (!query.hasNextPage && openItems.length > 0 && selectedItems.length === openItems.length);

  // Back leaves the selection mode before it leaves the screen.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  async function selectAll(): Promise<void> {
    let result = query;
    while (result.hasNextPage && listOpenItems(result.data).length < MAX_SELECTION_SIZE) {
      result = await query.fetchNextPage({ throwOnError: true });
    }
    const itemIds = listOpenItems(result.data).map(({ id }) => id);
    if (result.hasNextPage || itemIds.length > MAX_SELECTION_SIZE) showWarningToast(LIMIT_MESSAGE);
    // The user may have left the selection mode while the pages loaded.
    setSelectedIds((currentIds) => currentIds && itemIds.slice(0, MAX_SELECTION_SIZE));
  }

  function toggleAll(): void {
    if (isAllSelected) return setSelectedIds([]);
    setIsLoadingAll(true);
    void selectAll()
      .catch(showErrorToast)
      .finally(() => setIsLoadingAll(false));
  }

  function toggleItem(itemId: string): void {
    const currentIds = selectedItems.map(({ id }) => id);
    if (currentIds.includes(itemId)) setSelectedIds(currentIds.filter((id) => id !== itemId));
    else if (isFull) showWarningToast(LIMIT_MESSAGE);
    else setSelectedIds([...currentIds, itemId]);
  }

  return {
    isActive: selectedIds !== null,
    selectedItems,
    isAllSelected,
    isLoadingAll,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleItem,
    toggleAll,
  };
}
