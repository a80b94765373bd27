import type { FlashListProps } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef } from "react";

import type { ListQuery } from "@/lib/api/list-query";

/** The next page is requested once fewer loaded rows than this remain below the viewport. */
const PREFETCH_ROW_COUNT = 6;

type PagingProps<Item> = Pick<FlashListProps<Item>, "onViewableItemsChanged" | "viewabilityConfig">;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/**
 * Returns the list props that load pages until the rows extend past the viewport. Unlike
 * `onEndReached`, this also resumes after a reconnection, and loads the pages up to a scroll
 * position within the stored rows.
 */
export function usePaging<Item>(query: ListQuery, rowCount: number): PagingProps<Item> {
  const lastVisibleIndex = useRef(0);
  const loadedRowCount = rowCount - (query.storedRowCount ?? 0);
  // `fetchNextPage` would cancel a refresh in flight, or hide that one has failed.
  const canFetch = query.hasNextPage === true && !query.isFetching && !query.error;

  function fetchPageIfNeeded(): void {
    if (canFetch && lastVisibleIndex.current + PREFETCH_ROW_COUNT >= loadedRowCount) {
      void query.fetchNextPage?.();
    }
  }

  const resumePaging = useEffectEvent(fetchPageIfNeeded);
  useEffect(() => resumePaging(), [canFetch, loadedRowCount]);

  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged({ viewableItems }) {
      lastVisibleIndex.current = viewableItems.at(-1)?.index ?? 0;
      fetchPageIfNeeded();
    },
  };
}
