import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useMe } from "@/hooks/session/use-me";
import { queryKeys } from "@/lib/api/query-keys";
import { loadRecentQueries, prependQuery, saveRecentQueries } from "@/lib/search/recent-queries";

interface RecentQueries {
  /** Newest first. */
  queries: string[];
  /** Ignores an empty query. */
  addQuery: (query: string) => void;
  removeQuery: (query: string) => void;
  clearQueries: () => void;
}

/** The signed-in account's recent queries, which are stored only on this device. */
export function useRecentQueries(): RecentQueries {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const userId = useMe().data?.id;
  const queryKey = queryKeys.search.recentQueries(userId);
  const { data: queries = [] } = useQuery({
    queryKey,
    queryFn: userId ? () => loadRecentQueries(userId) : skipToken,
  });
  const { mutate: updateQueries } = useMutation({
    // The scope serialises updates, so that each reads the previous one's result.
    scope: { id: "recentQueries" },
    mutationFn: async (getNextQueries: (storedQueries: string[]) => string[]) => {
      if (userId) await saveRecentQueries(userId, getNextQueries(await loadRecentQueries(userId)));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showErrorToast,
  });

  return {
    queries,
    addQuery: (query) => {
      if (query !== "") updateQueries((storedQueries) => prependQuery(storedQueries, query));
    },
    removeQuery: (query) =>
      updateQueries((storedQueries) => storedQueries.filter((other) => other !== query)),
    clearQueries: () => updateQueries(() => []),
  };
}
