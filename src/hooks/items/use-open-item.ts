import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { queryKeys } from "@/lib/api/query-keys";
import type { ItemSummary } from "@/lib/api/types";

type OpenItem = (item: ItemSummary) => void;

/** The screen at `pathname` shows the cached summary until its own request has ended. */
function useOpenWithSummary(pathname: "/items/[id]" | "/coverage/[id]"): OpenItem {
  const queryClient = useQueryClient();
  return (item) => {
    queryClient.setQueryData(queryKeys.items.summary(item.id), item);
    router.push({ pathname, params: { id: item.id } });
  };
}

/** Returns a function that opens an item's detail. */
export function useOpenItem(): OpenItem {
  return useOpenWithSummary("/items/[id]");
}

/** Returns a function that opens the list of all items in an item's story. */
export function useOpenCoverage(): OpenItem {
  return useOpenWithSummary("/coverage/[id]");
}
