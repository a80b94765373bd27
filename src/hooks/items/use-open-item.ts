import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { queryKeys } from "@/lib/api/query-keys";
import type { ItemSummary } from "@/lib/api/types";

/** Returns a function that opens an item's detail, which shows the summary until it has loaded. */
export function useOpenItem(): (item: ItemSummary) => void {
  const queryClient = useQueryClient();
  return (item) => {
    queryClient.setQueryData(queryKeys.items.summary(item.id), item);
    router.push({ pathname: "/items/[id]", params: { id: item.id } });
  };
}
