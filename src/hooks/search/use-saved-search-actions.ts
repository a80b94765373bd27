import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useNamePrompt } from "@/hooks/search/use-name-prompt";
import { useRenameSearch } from "@/hooks/search/use-rename-search";
import type { SavedSearch } from "@/hooks/search/use-saved-searches";
import { useAllowedCriteria, useSearch } from "@/hooks/search/use-search";
import { useSearchQueryOptions } from "@/hooks/search/use-search-query-options";
import { useApi } from "@/hooks/use-api";
import { useRunAction } from "@/hooks/use-run-action";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";

interface SavedSearchActions {
  runSavedSearch: () => void;
  renameSearch: () => void;
  deleteSearch: () => void;
}

export function useSavedSearchActions(savedSearch: SavedSearch): SavedSearchActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const { replaceSearch } = useSearch();
  const promptForName = useNamePrompt();
  const sendName = useRenameSearch();
  const resultsQuery = useSearchQueryOptions(useAllowedCriteria(savedSearch));
  const params = { path: { id: savedSearch.id } };

  function reloadList(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.search.saved });
  }

  // A failure leaves the new-match count unchanged. The results screen shows its own error.
  const runMutation = useMutation({
    mutationFn: async () => {
      await queryClient.fetchInfiniteQuery(resultsQuery);
      await unwrapData(api.POST("/searches/{id}/run", { params }));
    },
    onSuccess: reloadList,
  });
  const deleteMutation = useMutation({
    mutationFn: () => unwrapData(api.DELETE("/searches/{id}", { params })),
    onSuccess: () => void reloadList(),
  });

  function runSavedSearch(): void {
    // Cached results could lack the matches that the count includes.
    void queryClient.invalidateQueries({ queryKey: queryKeys.search.allResults });
    replaceSearch({ query: savedSearch.query, filters: savedSearch.filters });
    runMutation.mutate();
  }

  function deleteSearch(): void {
    void runAction({
      confirmation: {
        title: `Delete “${savedSearch.name}”?`,
        message: "Sevline will stop counting its new matches.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      sendRequest: deleteMutation.mutateAsync,
      successMessage: "Saved search deleted",
    });
  }

  function renameSearch(): void {
    const saveName = createRetrySafeSave<string, SavedSearch>((name, storedSearch = savedSearch) =>
      sendName(storedSearch, name),
    );
    void promptForName({ title: "Rename search", initialValue: savedSearch.name }, saveName);
  }

  return { runSavedSearch, renameSearch, deleteSearch };
}
