import type { InfiniteData } from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `useInfiniteQuery` for a list route; pass `pageParam` as the route's `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }): string | null => lastPage.nextCursor,
};

/** Returns the items of all loaded pages, or undefined before the first page has loaded. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}

/** Returns `data` with `updateItems` applied to the items of each loaded page. */
export function updatePageItems<Item, PageParam>(
  data: InfiniteData<Page<Item>, PageParam> | undefined,
  updateItems: (items: Item[]) => Item[],
): InfiniteData<Page<Item>, PageParam> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
    }
  );
}

/** Whether `data` is that of an infinite query. */
export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
