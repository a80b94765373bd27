import { skipToken, useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/lib/api/query-keys";
import type { ItemSummary } from "@/lib/api/types";
import {
  addReadEntry,
  hasReadEntry,
  removeReadEntry,
  toReadEntry,
  type ReadEntry,
} from "@/lib/stories/read-history";

interface ReadState {
  isRead: boolean;
  setIsRead: (isRead: boolean) => void;
}

function storeReadState(queryClient: QueryClient, entry: ReadEntry, isRead: boolean): void {
  queryClient.setQueryData<ReadEntry[]>(queryKeys.readHistory, (history = []) =>
    isRead ? addReadEntry(history, entry) : removeReadEntry(history, entry),
  );
}

/** The read state of `entry` on this device. The caller renders only when that one changes. */
export function useReadState(entry: ReadEntry): ReadState {
  const queryClient = useQueryClient();
  const { data: isRead = false } = useQuery({
    queryKey: queryKeys.readHistory,
    queryFn: skipToken,
    select: (history: ReadEntry[]) => hasReadEntry(history, entry),
  });
  return { isRead, setIsRead: (value) => storeReadState(queryClient, entry, value) };
}

/** Marks `item` and its story read, once `item` is defined. */
export function useMarkItemRead(item: ItemSummary | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!item) return;
    storeReadState(queryClient, toReadEntry(item, null), true);
    storeReadState(queryClient, toReadEntry(item, item.story), true);
  }, [queryClient, item]);
}
