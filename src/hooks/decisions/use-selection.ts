import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { useToast } from "@/components/ui/toast";

export interface Selection<Item> {
  isActive: boolean;
  selectedItems: Item[];
  isAllSelected: boolean;
  isLoadingAll: boolean;
  startSelection: () => void;
  endSelection: () => void;
  toggleItem: (itemId: string) => void;
  /** Clears the selection, or loads the remaining pages and selects every selectable item. */
  toggleAll: () => void;
}

interface SelectionOptions<Data, Item> {
  query: UseInfiniteQueryResult<Data>;
  listSelectableItems: (data: Data | undefined) => Item[];
  /** The server's limit for one bulk request. */
  maxSize: number;
  limitMessage: string;
}

/** The selection mode of a paged list. */
export function useSelection<Data, Item extends { id: string }>({
  query,
  listSelectableItems,
  maxSize,
  limitMessage,
}: SelectionOptions<Data, Item>): Selection<Item> {
  const { showWarningToast, showErrorToast } = useToast();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isLoadingAll, setIsLoadingAll] = useState(false);
  const selectableItems = listSelectableItems(query.data);
  const selectedItems = selectableItems.filter(({ id }) => selectedIds?.includes(id));
  const isFull = selectedItems.length === maxSize;
  const isAllSelected =
    isFull ||
    (!query.hasNextPage &&
      selectableItems.length > 0 &&
      selectedItems.length === selectableItems.length);

  // Back exits the selection mode instead of the screen.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  async function selectAll(): Promise<void> {
    let result = query;
    while (result.hasNextPage && listSelectableItems(result.data).length < maxSize) {
      result = await query.fetchNextPage({ throwOnError: true });
    }
    const itemIds = listSelectableItems(result.data).map(({ id }) => id);
    if (result.hasNextPage || itemIds.length > maxSize) showWarningToast(limitMessage);
    // The user may have left the selection mode while the pages loaded.
    setSelectedIds((currentIds) => currentIds && itemIds.slice(0, maxSize));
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
    else if (isFull) showWarningToast(limitMessage);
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
